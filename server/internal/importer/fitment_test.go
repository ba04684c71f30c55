package importer_test

import (
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/importer"
	"rimwise/server/internal/testutil/assert"
)

const (
	ruleHeader   = "make,model,yearFrom,yearTo,rimType,clipStyleCode"
	accordRuleID = "honda-accord-2018-alloy"
)

func (sample sampleCatalog) getRule(t *testing.T, id string) catalog.FitmentRule {
	t.Helper()
	rule, err := sample.GetFitmentRule(t.Context(), id)
	assert.NoError(t, err)
	return rule
}

func TestNewRuleStoresEveryColumn(t *testing.T) {
	sample := openSampleCatalog(t)

	sample.applyLines(t, importer.Fitment, ruleHeader+",trim,tapeRecommended,partNumbers,note",
		"Tesla,Model 3,2018,2024,Alloy,mc,Performance,Yes,az-mc125; FS-ST025,Check the brakes.")

	actual, err := sample.ListVehicleRules(t.Context(), 2020, "Tesla", "Model 3")
	assert.NoError(t, err)
	assert.Equal(t, actual, []catalog.FitmentRule{{
		ID: actual[0].ID, Version: 3, Make: "Tesla", Model: "Model 3", YearFrom: 2018, YearTo: 2024, Trim: "Performance",
		RimType: catalog.RimAlloy, ClipStyleCode: "MC", TapeRecommended: true,
		ProductIDs: []string{"az-mc125", "fs-st025"}, Note: "Check the brakes.",
	}})
}

func TestRowWithAnIDNarrowsItsRule(t *testing.T) {
	sample := openSampleCatalog(t)
	expected := sample.getRule(t, accordRuleID)

	sample.applyLines(t, importer.Fitment, "id,yearTo", accordRuleID+",2022")

	expected.YearTo, expected.Version = 2022, 3
	assert.Equal(t, sample.getRule(t, accordRuleID), expected)
}

func TestRowWithoutAnIDUpdatesTheRuleWithItsKeyInAnySpelling(t *testing.T) {
	sample := openSampleCatalog(t)
	expected := sample.getRule(t, "ford-f-150-2015-alloy")

	sample.applyLines(t, importer.Fitment, ruleHeader, "FORD,f150,2015,2025,alloy,AW")

	expected.ClipStyleCode, expected.Version = "AW", 3
	assert.Equal(t, sample.getRule(t, expected.ID), expected)
}

func TestNewRuleCanTakeTheKeyThatAnotherRowVacates(t *testing.T) {
	report := openSampleCatalog(t).previewLines(t, importer.Fitment, "id,trim,"+ruleHeader,
		",,Honda,Accord,2018,2025,alloy,MC",
		accordRuleID+",Sport,Honda,Accord,2018,2025,alloy,FN")

	assert.Equal(t, listStatuses(report), []catalog.Status{catalog.StatusAdded, catalog.StatusChanged})
}

func TestConsoleLabelsAndCommonNamesServeAsFitmentHeaders(t *testing.T) {
	report := openSampleCatalog(t).previewLines(t, importer.Fitment,
		"Make,Model,Submodel,First year,Last year,Wheel type,Clip style", "Honda,Accord,Sport,2018,2025,Aluminum,MC")

	assert.Equal(t, report.Rows[0].Label, "2018–2025 Honda Accord Sport, alloy rims · MC")
}

func TestTrimCalledAllMeansNoTrim(t *testing.T) {
	report := openSampleCatalog(t).previewLines(t, importer.Fitment, "trim,"+ruleHeader,
		"All,Honda,Accord,2018,2025,alloy,FN",
		"n/a,Honda,Accord,2018,2025,steel,P")

	assert.Equal(t, listStatuses(report), []catalog.Status{catalog.StatusUnchanged, catalog.StatusUnchanged})
}

func TestFitmentProblemsNameTheirCause(t *testing.T) {
	sample := openSampleCatalog(t)
	cases := map[string]struct {
		lines    []string
		expected string
	}{
		"unknown id":          {[]string{"id,note", "17,x"}, "Row 2, id: “17” isn’t the id of any rule."},
		"id on two rows":      {[]string{"id,note", accordRuleID + ",a", accordRuleID + ",b"}, "Row 3: Row 2 and row 3 are the same rule."},
		"unknown clip style":  {[]string{ruleHeader, "Tesla,S,2018,2020,alloy,ZZ"}, "Row 2, clipStyleCode: …ZZ"},
		"reversed years":      {[]string{ruleHeader, "Tesla,S,2020,2018,alloy,MC"}, "Row 2, yearTo: …before"},
		"empty year":          {[]string{ruleHeader, "Tesla,S,2020,,alloy,MC"}, "Row 2, yearTo: Enter a whole number."},
		"model saved as date": {[]string{ruleHeader, "Saab,3-Sep,2003,2011,alloy,IAW"}, "Row 2, model: …into a date"},
		"second clip style":   {[]string{ruleHeader, "Honda,Accord,2020,2021,alloy,MC"}, "Row 2, clipStyleCode: …two clip styles"},
		"absent key column":   {[]string{"make,model", "Tesla,S"}, "The header has no yearFrom column."},
		"unknown part number": {
			[]string{"id,partNumbers", accordRuleID + ",AZ-FN25|NOPE"}, "Row 2, partNumbers: “NOPE” isn’t in the catalog."},
		"stored key on two rows": {
			[]string{ruleHeader, "Honda,Accord,2018,2025,alloy,FN", "honda,accord,2018,2025,alloy,FN"}, "Row 3: Row 2 and row 3"},
		"new key on two rows": {
			[]string{ruleHeader, "Tesla,S,2018,2020,alloy,MC", "TESLA,s,2018,2020,alloy,MC"}, "Row 3…See row 2."},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assertProblems(t, sample.previewLines(t, importer.Fitment, testCase.lines...), testCase.expected)
		})
	}
}
