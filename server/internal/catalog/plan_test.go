package catalog_test

import (
	"errors"
	"fmt"
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/testutil/assert"
)

func createProductAtVersion(name string, version int64) catalog.Product {
	return createProduct("p1", func(product *catalog.Product) { product.Name, product.Version = name, version })
}

func TestOptimisticConcurrency(t *testing.T) {
	stored := withProducts(createProductAtVersion("Stored", storedVersion))
	conflict := &catalog.ConflictError{Kind: catalog.KindProduct, ID: "p1", CurrentVersion: storedVersion}
	cases := []struct {
		name      string
		upserts   catalog.Records
		deletions []catalog.Deletion
		expected  *catalog.ConflictError
	}{
		{name: "edit of the current version", upserts: withProducts(createProductAtVersion("Edited", storedVersion))},
		{name: "unconditional edit", upserts: withProducts(createProductAtVersion("Edited", 0))},
		{name: "outdated edit that equals the stored record", upserts: withProducts(createProductAtVersion("Stored", 2))},
		{name: "outdated edit", upserts: withProducts(createProductAtVersion("Edited", 2)), expected: conflict},
		{name: "outdated deletion", deletions: []catalog.Deletion{{Kind: catalog.KindProduct, ID: "p1", Version: 2}}, expected: conflict},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := planBatch(t, stored, testCase.upserts, testCase.deletions...)

			actual, _ := errors.AsType[*catalog.ConflictError](err)
			assert.Equal(t, actual, testCase.expected)
		})
	}
}

func TestAnotherSpellingOfTheSameValuesIsUnchanged(t *testing.T) {
	stored := createProduct("p1", func(product *catalog.Product) { product.Barcodes = []string{"00040000000129"} })
	typed := createProduct("p1", func(product *catalog.Product) {
		product.Barcodes, product.ClipStyleCode, product.Name = []string{"40000000129"}, "fn", " Weight "
	})

	plan, err := planBatch(t, withProducts(stored), withProducts(typed))

	assert.Equal(t, err, nil)
	assert.Equal(t, plan.Outcomes[catalog.KindProduct], []catalog.Outcome{{ID: "p1", Status: catalog.StatusUnchanged}})
}

func TestDeletingAnAbsentRecordChangesNothing(t *testing.T) {
	plan, err := planBatch(t, catalog.Records{}, catalog.Records{}, catalog.Deletion{Kind: catalog.KindContact, ID: "gone", Version: 2})

	assert.Equal(t, err, nil)
	assert.Equal(t, plan.ChangeCount, 0)
}

func TestSummaryNamesSingleRecordsAndCountsSeveral(t *testing.T) {
	upserts := catalog.Records{
		Products:     []catalog.Product{createProduct("p1"), createProduct("p2")},
		FitmentRules: []catalog.FitmentRule{createRule("r1", func(rule *catalog.FitmentRule) { rule.Trim = "Sport" })},
	}

	plan, err := planBatch(t, withRules(createRule("r1")), upserts)

	assert.Equal(t, err, nil)
	assert.Equal(t, plan.Summarize(), "Added 2 products, changed fitment rule 2018–2022 Honda Accord Sport, alloy rims")
}

func TestNewClipStyleCannotOverwriteAStoredOne(t *testing.T) {
	upserts := catalog.Records{ClipStyles: []catalog.ClipStyle{{Code: "mc", Name: "Other", Version: catalog.VersionNew}}}

	assert.Equal(t, formatErrors(t, catalog.Records{}, upserts), "code: The clip style MC already exists.")
}

func TestRecordCannotAppearTwiceInABatch(t *testing.T) {
	actual := listFieldErrors(t, catalog.Records{}, withProducts(createProduct("p1"), createProduct("p1")))

	assert.Equal(t, actual, []catalog.FieldError{{
		Kind: catalog.KindProduct, Index: 1, OtherIndex: 0, Field: "id", Message: "The product PN-p1 (Weight) is listed twice.",
	}})
}

func TestRecordCannotBeSavedAndDeletedInOneBatch(t *testing.T) {
	records := withProducts(createProduct("p1"))

	actual := formatErrors(t, records, records, catalog.Deletion{Kind: catalog.KindProduct, ID: "p1"})

	assert.Equal(t, actual, "id: The product PN-p1 (Weight) cannot be saved and deleted at once.")
}

func TestRecordCannotReferToOneThatTheBatchDeletes(t *testing.T) {
	actual := formatErrors(t, catalog.Records{}, withRules(createRule("r1")), catalog.Deletion{Kind: catalog.KindClipStyle, ID: "FN"})

	assert.Equal(t, actual, "clipStyleCode: There is no clip style FN. Check the code, or add the clip style first.")
}

func TestDeletionErrorNamesFiveUsersAndCountsTheRest(t *testing.T) {
	var stored catalog.Records
	for index := range 7 {
		stored.Products = append(stored.Products, createProduct(fmt.Sprint(index)))
	}

	actual := listFieldErrors(t, stored, catalog.Records{}, catalog.Deletion{Kind: catalog.KindClipStyle, ID: "FN"})

	assert.Equal(t, len(actual), 1)
	assert.Equal(t, actual[0].Referrers, []string{
		"product PN-0 (Weight)", "product PN-1 (Weight)", "product PN-2 (Weight)", "product PN-3 (Weight)",
		"product PN-4 (Weight)", "and 2 more",
	})
}
