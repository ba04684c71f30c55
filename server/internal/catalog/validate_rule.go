package catalog

import "strings"

const (
	minModelYear          = 1900
	maxModelYear          = 2100
	maxListedProductCount = 200
)

func (state *planner) validateFitmentRule(validator recordValidator, rule FitmentRule) {
	checkVehicleName(validator, "make", rule.Make)
	checkVehicleName(validator, "model", rule.Model)
	isYearFromValid := checkModelYear(validator, "yearFrom", "first year", rule.YearFrom)
	isYearToValid := checkModelYear(validator, "yearTo", "last year", rule.YearTo)
	if isYearFromValid && isYearToValid && rule.YearFrom > rule.YearTo {
		validator.addError("yearTo", "The last year, %d, is before the first year, %d.", rule.YearTo, rule.YearFrom)
	}
	if rule.Trim != "" {
		checkVehicleName(validator, "trim", rule.Trim)
	}
	checkChoice(validator, "rimType", "rim type", rule.RimType, rimTypeOrder...)
	hasClipStyle := state.checkClipStyleExists(validator, rule.ClipStyleCode)
	validator.checkText("note", "note", rule.Note, maxNoteLength)

	if !validator.checkCount("productIds", "products", len(rule.ProductIDs), maxListedProductCount) {
		return
	}
	for _, productID := range rule.ProductIDs {
		switch product := state.products.findFinal(productID); {
		case product == nil:
			validator.addError("productIds", "A product of this rule has been deleted. Check the list and save again.")
		case hasClipStyle && contradictsClipStyle(product, rule.ClipStyleCode):
			validator.addError("productIds", "%s has clip style %s, but this rule is for clip style %s.",
				product.PartNumber, product.ClipStyleCode, rule.ClipStyleCode)
		}
	}
}

// checkVehicleName rejects a list. It would match no vehicle, so a general rule's clip style would be shown in its place.
func checkVehicleName(validator recordValidator, field, name string) {
	if NormalizeVehicleName(name) == "" {
		name = ""
	}
	if validator.checkRequiredText(field, field, name, maxNameLength) && strings.ContainsAny(name, listSeparators) {
		validator.addError(field, "“%s” is a list. A rule names one %[2]s, so add a rule for each.", name, field)
	}
}

func checkModelYear(validator recordValidator, field, label string, year int) bool {
	isValid := year >= minModelYear && year <= maxModelYear
	if !isValid {
		validator.addError(field, "The %s must have four digits, from %d to %d.", label, minModelYear, maxModelYear)
	}
	return isValid
}

// ruleEntry is a rule in the catalog after the batch. upsertIndex is NoIndex for a stored rule.
type ruleEntry struct {
	rule        *FitmentRule
	upsertIndex int
}

// vehicleKey groups the rules that can collide. Rules with different trims cannot: the more specific one wins.
type vehicleKey struct {
	ModelKey
	trim string
}

// validateRuleCollisions rejects a rule that repeats another's natural key, or that gives a vehicle, trim and rim type
// a second clip style. Its cost is linear in the number of rules.
func (state *planner) validateRuleCollisions() {
	if len(state.rules.upserts) == 0 {
		return
	}
	groups := map[vehicleKey][]ruleEntry{}
	addEntry := func(rule *FitmentRule, upsertIndex int) {
		key := rule.Key()
		hasValidYears := minModelYear <= key.YearFrom && key.YearFrom <= key.YearTo && key.YearTo <= maxModelYear
		if hasValidYears && key.Make != "" && key.Model != "" && rimSlots[key.RimType] != nil && rule.ClipStyleCode != "" {
			groupKey := vehicleKey{key.ModelKey, key.Trim}
			groups[groupKey] = append(groups[groupKey], ruleEntry{rule, upsertIndex})
		}
	}
	for rule := range state.rules.iterateUntouched() {
		addEntry(rule, NoIndex)
	}
	for index := range state.rules.upserts {
		if rule := &state.rules.upserts[index]; state.rules.findFinal(rule.ID) == rule {
			addEntry(rule, index)
		}
	}
	for _, group := range groups {
		if len(group) > 1 {
			state.validateRuleGroup(group)
		}
	}
}

// rimSlots maps a rim type to its columns in a coverageTable.
var rimSlots = map[RimType][]int{RimSteel: {0}, RimAlloy: {1}, RimAny: {0, 1}}

// coverageTable holds, for each model year, the first rule for steel rims and the first for alloy rims.
type coverageTable [maxModelYear - minModelYear + 1][2]*ruleEntry

// addRule records entry, unless an earlier rule gives one of its years and rims another clip style: then it returns
// that rule and year.
func (table *coverageTable) addRule(entry *ruleEntry) (contradicted *ruleEntry, year int) {
	rule := entry.rule
	slots := rimSlots[rule.RimType]
	years := table[rule.YearFrom-minModelYear : rule.YearTo-minModelYear+1]
	for offset := range years {
		for _, slot := range slots {
			if other := years[offset][slot]; other != nil && other.rule.ClipStyleCode != rule.ClipStyleCode {
				return other, rule.YearFrom + offset
			}
		}
	}
	for offset := range years {
		for _, slot := range slots {
			if years[offset][slot] == nil {
				years[offset][slot] = entry
			}
		}
	}
	return nil, 0
}

// validateRuleGroup expects stored rules before upserts, so that each error is attributed to an upsert.
func (state *planner) validateRuleGroup(group []ruleEntry) {
	var coverage coverageTable
	entryByKey := map[RuleKey]*ruleEntry{}
	for index := range group {
		entry := &group[index]
		rule := entry.rule
		key := RuleKey{YearFrom: rule.YearFrom, YearTo: rule.YearTo, RimType: rule.RimType}
		contradicted, year := coverage.addRule(entry)
		duplicate := entryByKey[key]
		if duplicate == nil {
			entryByKey[key] = entry
		}

		validator := recordValidator{errs: &state.errs, kind: KindFitmentRule, index: entry.upsertIndex}
		switch {
		case entry.upsertIndex == NoIndex:
		case contradicted != nil:
			validator.addCollision("clipStyleCode", contradicted.upsertIndex,
				"This would give the %d %s %s two clip styles: %s here, and %s in the rule for %s.", year, rule.Make,
				rule.Model, rule.ClipStyleCode, contradicted.rule.ClipStyleCode, contradicted.rule.Describe())
		case duplicate != nil:
			validator.addCollision("model", duplicate.upsertIndex, "There is already a rule for %s.", duplicate.rule.Describe())
		}
	}
}
