package catalog_test

import (
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/testutil/assert"
)

type ruleEdit = func(*catalog.FitmentRule)

func setYears(yearFrom, yearTo int) ruleEdit {
	return func(rule *catalog.FitmentRule) { rule.YearFrom, rule.YearTo = yearFrom, yearTo }
}

func setRimType(rimType catalog.RimType) ruleEdit {
	return func(rule *catalog.FitmentRule) { rule.RimType = rimType }
}

func setTrim(trim string) ruleEdit {
	return func(rule *catalog.FitmentRule) { rule.Trim = trim }
}

func setProductIDs(ids ...string) ruleEdit {
	return func(rule *catalog.FitmentRule) { rule.ProductIDs = ids }
}

func useClipStyleMC(rule *catalog.FitmentRule) { rule.ClipStyleCode = "MC" }

func TestRuleValidation(t *testing.T) {
	stored := withProducts(
		createProduct("mc", func(product *catalog.Product) { product.ClipStyleCode = "MC" }),
		createProduct("gauge", func(product *catalog.Product) { product.ClipStyleCode, product.Category = "MC", catalog.CategoryTool }),
	)
	cases := []struct {
		name     string
		edit     ruleEdit
		expected string
	}{
		{"a single year", setYears(2018, 2018), ""},
		{"a tool of another clip style", setProductIDs("gauge"), ""},
		{"a dash as the model", func(rule *catalog.FitmentRule) { rule.Model = "-" }, "model: Enter the model."},
		{"a trim with a slash", setTrim("R/T"), ""},
		{"a list of trims", setTrim("LX, EX"), "trim: “LX, EX” is a list. A rule names one trim, so add a rule for each."},
		{"reversed years", setYears(2022, 2018), "yearTo: The last year, 2018, is before the first year, 2022."},
		{"a two-digit year", setYears(18, 2022), "yearFrom: The first year must have four digits, from 1900 to 2100."},
		{"no rim type", setRimType(""), "rimType: Choose the rim type."},
		{"no clip style", func(rule *catalog.FitmentRule) { rule.ClipStyleCode = "" }, "clipStyleCode: Choose the clip style."},
		{"an unknown product", setProductIDs("gone"), "productIds: A product of this rule has been deleted. Check the list and save again."},
		{"a clip of another style", setProductIDs("mc"), "productIds: PN-mc has clip style MC, but this rule is for clip style FN."},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, formatErrors(t, stored, withRules(createRule("r1", testCase.edit))), testCase.expected)
		})
	}
}

// The stored rule has clip style FN and the new one MC.
func TestRulesWithDifferentClipStyles(t *testing.T) {
	cases := []struct {
		name            string
		editStored      ruleEdit
		editNew         ruleEdit
		expectedOverlap bool
	}{
		{"one shared year", setYears(2018, 2022), setYears(2022, 2025), true},
		{"years inside the stored range", setYears(2010, 2025), setYears(2015, 2015), true},
		{"adjacent years", setYears(2018, 2022), setYears(2023, 2025), false},
		{"different rims", setRimType(catalog.RimAlloy), setRimType(catalog.RimSteel), false},
		{"a new rule for any rim", setRimType(catalog.RimSteel), setRimType(catalog.RimAny), true},
		{"a stored rule for any rim", setRimType(catalog.RimAny), setRimType(catalog.RimAlloy), true},
		{"a trim that overrides the model", setTrim(""), setTrim("Sport"), false},
		{"different trims", setTrim("EX"), setTrim("EX-L"), false},
		{"two spellings of a trim", setTrim("ex l"), setTrim("EX-L"), true},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := listFieldErrors(t,
				withRules(createRule("stored", testCase.editStored)), withRules(createRule("new", useClipStyleMC, testCase.editNew)))

			assert.Equal(t, len(actual) == 1, testCase.expectedOverlap)
		})
	}
}

func TestContradictionWithinABatchNamesBothRulesAndAYear(t *testing.T) {
	upserts := withRules(createRule("r1"), createRule("r2", useClipStyleMC, setYears(2021, 2025), setRimType(catalog.RimAny)))

	assert.Equal(t, listFieldErrors(t, catalog.Records{}, upserts), []catalog.FieldError{{
		Kind: catalog.KindFitmentRule, Index: 1, OtherIndex: 0, Field: "clipStyleCode",
		Message: "This would give the 2021 Honda Accord two clip styles: MC here, and FN in the rule for " +
			"2018–2022 Honda Accord, alloy rims.",
	}})
}

func TestOverlappingRulesMayShareAClipStyle(t *testing.T) {
	assert.Equal(t, formatErrors(t, withRules(createRule("r1")), withRules(createRule("r2", setYears(2020, 2025)))), "")
}

func TestRuleCannotRepeatAnotherRule(t *testing.T) {
	actual := formatErrors(t, withRules(createRule("r1")), withRules(createRule("r2")))

	assert.Equal(t, actual, "model: There is already a rule for 2018–2022 Honda Accord, alloy rims.")
}

func TestNarrowingARuleFreesItsYearsInTheSameBatch(t *testing.T) {
	upserts := withRules(createRule("r2", useClipStyleMC, setYears(2021, 2022)), createRule("r1", setYears(2018, 2020)))

	assert.Equal(t, formatErrors(t, withRules(createRule("r1")), upserts), "")
}
