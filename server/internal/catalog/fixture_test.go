package catalog_test

import (
	"errors"
	"fmt"
	"testing"

	"rimwise/server/internal/catalog"
)

const storedVersion = 5

// createProduct returns a valid clip-on product after applying edits to it.
func createProduct(id string, edits ...func(*catalog.Product)) catalog.Product {
	product := catalog.Product{
		ID: id, PartNumber: "PN-" + id, Name: "Weight", Line: catalog.LineA, Category: catalog.CategoryClip, BoxQty: 25,
		ClipStyleCode: "FN",
	}
	for _, edit := range edits {
		edit(&product)
	}
	return product
}

// createRule returns a valid rule for the 2018–2022 Honda Accord with alloy rims after applying edits to it.
func createRule(id string, edits ...func(*catalog.FitmentRule)) catalog.FitmentRule {
	rule := catalog.FitmentRule{
		ID: id, Make: "Honda", Model: "Accord", YearFrom: 2018, YearTo: 2022, RimType: catalog.RimAlloy, ClipStyleCode: "FN",
	}
	for _, edit := range edits {
		edit(&rule)
	}
	return rule
}

func withProducts(products ...catalog.Product) catalog.Records {
	return catalog.Records{Products: products}
}

func withRules(rules ...catalog.FitmentRule) catalog.Records {
	return catalog.Records{FitmentRules: rules}
}

func normalizeRecords(t *testing.T, records catalog.Records) catalog.Records {
	t.Helper()
	normalized, err := catalog.NormalizeRecords(records)
	if err != nil {
		t.Fatalf("NormalizeRecords: %v", err)
	}
	return normalized
}

// planBatch plans a batch against stored, to which it adds a manufacturer and the clip styles FN and MC.
func planBatch(t *testing.T, stored, upserts catalog.Records, deletions ...catalog.Deletion) (catalog.Plan, error) {
	t.Helper()
	stored.Manufacturer = &catalog.Manufacturer{Name: "Maker", LineAName: "Apex", LineBName: "Forge", Version: storedVersion}
	stored.ClipStyles = []catalog.ClipStyle{
		{Code: "FN", Name: "Japanese alloy", Version: storedVersion},
		{Code: "MC", Name: "American alloy", Version: storedVersion},
	}
	return catalog.PlanBatch(catalog.Batch{Upserts: normalizeRecords(t, upserts), Deletions: deletions}, normalizeRecords(t, stored))
}

func listFieldErrors(t *testing.T, stored, upserts catalog.Records, deletions ...catalog.Deletion) []catalog.FieldError {
	t.Helper()
	_, err := planBatch(t, stored, upserts, deletions...)
	if validationErr, ok := errors.AsType[*catalog.ValidationError](err); ok {
		return validationErr.Errors
	}
	if err != nil {
		t.Fatalf("PlanBatch: %v", err)
	}
	return nil
}

// formatErrors returns the batch's validation errors as lines of "field: message".
func formatErrors(t *testing.T, stored, upserts catalog.Records, deletions ...catalog.Deletion) string {
	t.Helper()
	var text string
	for index, fieldError := range listFieldErrors(t, stored, upserts, deletions...) {
		if index > 0 {
			text += "\n"
		}
		text += fmt.Sprintf("%s: %s", fieldError.Field, fieldError.Message)
	}
	return text
}
