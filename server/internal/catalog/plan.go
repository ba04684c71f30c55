package catalog

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"strings"
)

// kindNouns names each kind for an editor.
var kindNouns = map[Kind]string{
	KindManufacturer: "manufacturer",
	KindClipStyle:    "clip style",
	KindProduct:      "product",
	KindFitmentRule:  "fitment rule",
	KindArticle:      "article",
	KindContact:      "contact",
}

// Plan is the set of writes that a batch amounts to.
type Plan struct {
	Added   Records
	Changed Records
	// Deletions holds the deletions whose record exists.
	Deletions []Deletion
	Outcomes  map[Kind][]Outcome

	// ChangeCount is the number of records added, changed or deleted.
	ChangeCount    int
	summaryClauses []string
}

// Summarize describes the plan's changes for the revision history, as in "Added 3 products, deleted clip style MC".
func (plan Plan) Summarize() string {
	summary := strings.Join(plan.summaryClauses, ", ")
	if summary == "" {
		return ""
	}
	return strings.ToUpper(summary[:1]) + summary[1:]
}

func addSummaryClause[T Record](plan *Plan, verb string, kind Kind, records []T) {
	plan.ChangeCount += len(records)
	switch len(records) {
	case 0:
	case 1:
		plan.summaryClauses = append(plan.summaryClauses, verb+" "+kindNouns[kind]+" "+records[0].Describe())
	default:
		plan.summaryClauses = append(plan.summaryClauses, fmt.Sprintf("%s %d %ss", verb, len(records), kindNouns[kind]))
	}
}

// planner holds the state that results from overlaying a batch on the stored catalog.
type planner struct {
	manufacturer *recordSet[Manufacturer]
	clipStyles   *recordSet[ClipStyle]
	products     *recordSet[Product]
	rules        *recordSet[FitmentRule]
	articles     *recordSet[Article]
	contacts     *recordSet[Contact]
	errs         []FieldError
}

// PlanBatch classifies and validates a batch whose upserts NormalizeRecords returned. It returns a *ConflictError, or a
// *ValidationError together with the plan.
//
// stored may be a subset of the catalog. It must hold the manufacturer, every clip style, and each record that the batch
// writes, refers to or can collide with, or that refers to a record that the batch deletes or gives another clip style.
func PlanBatch(batch Batch, stored Records) (Plan, error) {
	upserts, deletions := batch.Upserts, batch.Deletions
	for index, deletion := range deletions {
		if _, ok := kindNouns[deletion.Kind]; !ok || deletion.Kind == KindManufacturer {
			return Plan{}, fmt.Errorf("deletion %d has kind %q, which cannot be deleted", index, deletion.Kind)
		}
	}
	state := planner{
		manufacturer: newRecordSet(KindManufacturer, toSlice(upserts.Manufacturer), toSlice(stored.Manufacturer), nil),
		clipStyles:   newRecordSet(KindClipStyle, upserts.ClipStyles, stored.ClipStyles, deletions),
		products:     newRecordSet(KindProduct, upserts.Products, stored.Products, deletions),
		rules:        newRecordSet(KindFitmentRule, upserts.FitmentRules, stored.FitmentRules, deletions),
		articles:     newRecordSet(KindArticle, upserts.Articles, stored.Articles, deletions),
		contacts:     newRecordSet(KindContact, upserts.Contacts, stored.Contacts, deletions),
	}
	plan, err := state.classify()
	if err != nil {
		return Plan{}, err
	}
	return plan, state.validate()
}

func (state *planner) classify() (Plan, error) {
	plan := Plan{Outcomes: map[Kind][]Outcome{}}
	var addedManufacturers, changedManufacturers []Manufacturer
	err := errors.Join(
		state.manufacturer.classify(&plan, &addedManufacturers, &changedManufacturers),
		state.clipStyles.classify(&plan, &plan.Added.ClipStyles, &plan.Changed.ClipStyles),
		state.products.classify(&plan, &plan.Added.Products, &plan.Changed.Products),
		state.rules.classify(&plan, &plan.Added.FitmentRules, &plan.Changed.FitmentRules),
		state.articles.classify(&plan, &plan.Added.Articles, &plan.Changed.Articles),
		state.contacts.classify(&plan, &plan.Added.Contacts, &plan.Changed.Contacts),
	)
	if len(changedManufacturers) > 0 {
		plan.Changed.Manufacturer = &changedManufacturers[0]
	}
	return plan, err
}

func (state *planner) validate() error {
	state.manufacturer.validate(&state.errs, validateManufacturer)
	state.clipStyles.validate(&state.errs, validateClipStyle)
	state.products.validate(&state.errs, state.validateProduct)
	state.rules.validate(&state.errs, state.validateFitmentRule)
	state.articles.validate(&state.errs, validateArticle)
	state.contacts.validate(&state.errs, validateContact)
	state.validateProductUniqueness()
	state.validateProductsListedByStoredRules()
	state.validateRuleCollisions()
	state.validateDeletions()
	if len(state.errs) == 0 {
		return nil
	}
	slices.SortStableFunc(state.errs, func(left, right FieldError) int {
		return cmp.Or(cmp.Compare(left.Kind, right.Kind), cmp.Compare(left.Index, right.Index))
	})
	return &ValidationError{Errors: state.errs}
}

func toSlice[T any](value *T) []T {
	if value == nil {
		return nil
	}
	return []T{*value}
}
