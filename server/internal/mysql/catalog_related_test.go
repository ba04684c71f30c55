package mysql_test

import (
	"errors"
	"fmt"
	"testing"

	"rimwise/server/internal/catalog"
)

// The store validates against the records that it selects, so each case needs one kind of lookup to find its error.
func TestValidationSeesTheStoredRecordsThatABatchAffects(t *testing.T) {
	t.Parallel()
	listedProduct := buildProduct("p1", "FN", "040000000129")
	listedProduct.ArticleIDs = []string{"a1"}
	store := createCatalogStore(t, catalog.Records{
		Products:     []catalog.Product{listedProduct},
		FitmentRules: []catalog.FitmentRule{buildRule("r1", "CR-V", "FN", "p1")},
		Articles:     []catalog.Article{{ID: "a1", Kind: catalog.ArticleKindArticle, Title: "Gauges", BodyMarkdown: "Text"}},
	})
	duplicate := buildProduct("p2", "FN")
	duplicate.PartNumber = "pn-P1"
	var manyProducts []catalog.Product
	for index := range 2100 {
		manyProducts = append(manyProducts, buildProduct(fmt.Sprint("bulk-", index), "FN"))
	}
	const storedRule = "fitment rule 2018–2022 Honda CR-V, alloy rims"
	const twoStyles = "This would give the 2018 Honda crv two clip styles: MC here, and FN in the rule for " +
		"2018–2022 Honda CR-V, alloy rims."

	cases := []struct {
		name     string
		batch    catalog.Batch
		expected string
	}{
		{"part number", catalog.Batch{Upserts: buildProductRecords(duplicate)}, "This part number already belongs to PN-p1 (Weight p1)."},
		{
			"part number in a large batch", catalog.Batch{Upserts: buildProductRecords(append(manyProducts, duplicate)...)},
			"This part number already belongs to PN-p1 (Weight p1).",
		},
		{
			"barcode", catalog.Batch{Upserts: buildProductRecords(buildProduct("p2", "FN", "0040000000129"))},
			"The barcode 040000000129 already belongs to PN-p1 (Weight p1).",
		},
		{"rule of the same model", catalog.Batch{Upserts: buildRuleRecords(buildRule("r2", "crv", "MC"))}, twoStyles},
		{
			"rule of the same model in a large batch",
			catalog.Batch{Upserts: buildRuleRecords(append(buildManyRules(2100), buildRule("r2", "crv", "MC"))...)}, twoStyles,
		},
		{
			"listed product", catalog.Batch{Upserts: buildRuleRecords(buildRule("r2", "Civic", "MC", "p1"))},
			"PN-p1 has clip style FN, but this rule is for clip style MC.",
		},
		{
			"rule that lists a changed product", catalog.Batch{Upserts: buildProductRecords(buildProduct("p1", "MC"))},
			"This product is listed for another clip style by " + storedRule + ". Remove it there first.",
		},
		{
			"rule that lists a deleted product", catalog.Batch{Deletions: []catalog.Deletion{{Kind: catalog.KindProduct, ID: "p1"}}},
			"This product cannot be deleted while it is used by " + storedRule + ".",
		},
		{
			"product that links a deleted article", catalog.Batch{Deletions: []catalog.Deletion{{Kind: catalog.KindArticle, ID: "a1"}}},
			"This article cannot be deleted while it is used by product PN-p1 (Weight p1).",
		},
		{
			"users of a deleted clip style", catalog.Batch{Deletions: []catalog.Deletion{{Kind: catalog.KindClipStyle, ID: "FN"}}},
			"This clip style cannot be deleted while it is used by product PN-p1 (Weight p1); " + storedRule + ".",
		},
	}
	for _, testCase := range cases {
		for _, isDryRun := range []bool{true, false} {
			t.Run(fmt.Sprintf("%s, dry run %t", testCase.name, isDryRun), func(t *testing.T) {
				_, err := store.ApplyBatch(t.Context(), testCase.batch, catalog.ApplyOptions{DryRun: isDryRun})

				validationErr, ok := errors.AsType[*catalog.ValidationError](err)
				if !ok {
					t.Fatalf("actual error %v, expected a ValidationError", err)
				}
				assertNoDiff(t, len(validationErr.Errors), 1)
				assertNoDiff(t, validationErr.Errors[0].Message, testCase.expected)
			})
		}
	}
}
