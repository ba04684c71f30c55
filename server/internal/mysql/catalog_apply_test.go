package mysql_test

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/google/go-cmp/cmp/cmpopts"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/mysql/mysqltest"
	"rimwise/server/internal/testutil/assert"
)

func buildManyRules(count int) []catalog.FitmentRule {
	rules := make([]catalog.FitmentRule, count)
	for index := range rules {
		rules[index] = buildRule(fmt.Sprintf("rule-%05d", index), fmt.Sprintf("Model %d", index), "FN")
	}
	return rules
}

func readSampleCatalog(t *testing.T) catalog.Records {
	t.Helper()
	content, err := os.ReadFile("../../../dev/catalog.json")
	assert.NoError(t, err)
	var records catalog.Records
	assert.NoError(t, json.Unmarshal(content, &records))
	return records
}

func TestEveryFieldIsStored(t *testing.T) {
	t.Parallel()
	expected := catalog.Records{
		Manufacturer: &catalog.Manufacturer{Name: "Müller’s ⚖️", LineAName: "Apex", LineBName: "Forge"},
		ClipStyles:   []catalog.ClipStyle{{Code: "MC", Name: "Alloy", Description: "Most rims", ImageURL: "/images/mc.png"}},
		Products: []catalog.Product{{
			ID: "p1", PartNumber: "az-mc025", Barcodes: []string{"ZZ-1", "00040000000129"}, Line: catalog.LineB,
			Category: catalog.CategoryClip, Name: `¼ oz '); DROP TABLE products; -- \?`, Description: "One\nTwo",
			Material: catalog.MaterialLead, WeightGrams: new(7.087375), NominalUnit: catalog.UnitOunce, BoxQty: 50,
			RimTypes: []catalog.RimType{catalog.RimSteel, catalog.RimAlloy}, ClipStyleCode: "MC", Series: "MC lead",
			ImageURL: "https://example.com/a.png", ArticleIDs: []string{"a1"}, Active: true,
		}},
		FitmentRules: []catalog.FitmentRule{{
			ID: "r1", Make: "Citroën", Model: "C-4", YearFrom: 2010, YearTo: 2012, Trim: "Live", RimType: catalog.RimAny,
			ClipStyleCode: "MC", TapeRecommended: true, ProductIDs: []string{"p1"}, Note: "Check the flange",
		}},
		Articles: []catalog.Article{{
			ID: "a1", Kind: catalog.ArticleKindPolicy, Title: "Returns", BodyMarkdown: "**Soon**", Tags: []string{"z", "a"},
			VideoURL: "https://example.com/v", BodyRich: `<p><strong>Soon</strong></p><iframe src="https://example.com/v"></iframe>`,
		}},
		Contacts: []catalog.Contact{{ID: "c1", Name: "Sales", Region: "West", Email: "a@example.com", Phone: "555-0100"}},
	}
	store := mysql.NewCatalogStore(mysqltest.OpenDatabase(t))
	saveRecords(t, store, expected)

	actual := readSnapshot(t, store).Records
	article, err := store.GetArticle(t.Context(), "a1")
	assert.NoError(t, err)
	actual.Articles = []catalog.Article{article}
	assertNoDiff(t, actual, expected, ignoreStoreFields)
}

func TestValuesOfTheMaximumLengthFitTheSchema(t *testing.T) {
	t.Parallel()
	repeat := func(count int) string { return strings.Repeat("🛞", count) }
	id, code, url := strings.Repeat("i", 64), strings.Repeat("C", 16), "https://example.com/"+repeat(980)
	product := buildProduct(id, code, strings.Repeat("B", 64))
	product.PartNumber, product.Name, product.Series = repeat(64), repeat(200), repeat(200)
	product.Description, product.ImageURL = repeat(4000), url
	rule := buildRule(id, repeat(100), code, id)
	rule.Make, rule.Trim, rule.Note = repeat(100), repeat(100), repeat(1000)

	store := createCatalogStore(t, catalog.Records{
		Manufacturer: &catalog.Manufacturer{Name: repeat(100), LineAName: repeat(100), LineBName: repeat(99) + "B"},
		ClipStyles:   []catalog.ClipStyle{{Code: code, Name: repeat(100), Description: repeat(4000), ImageURL: url}},
		Products:     []catalog.Product{product},
		FitmentRules: []catalog.FitmentRule{rule},
		Articles: []catalog.Article{{
			ID: id, Kind: catalog.ArticleKindArticle, Title: repeat(200), BodyMarkdown: repeat(50_000), VideoURL: url,
			Tags: []string{repeat(50)},
		}},
		Contacts: []catalog.Contact{{ID: id, Name: repeat(100), Region: repeat(100), Phone: strings.Repeat("5", 40)}},
	})

	assertNoDiff(t, getProduct(t, store, id), product, ignoreStoreFields)
}

func TestSavingTheSampleCatalogAgainCreatesNoVersion(t *testing.T) {
	t.Parallel()
	store := mysql.NewCatalogStore(mysqltest.OpenDatabase(t))
	first := saveRecords(t, store, readSampleCatalog(t))

	second := saveRecords(t, store, readSampleCatalog(t))

	assertNoDiff(t, []bool{first.HasChanges, second.HasChanges}, []bool{true, false})
	assertNoDiff(t, getVersion(t, store), first.Version)
}

func TestBatchRecordsOneRevision(t *testing.T) {
	t.Parallel()
	store := createCatalogStore(t, catalog.Records{})

	result := saveRecords(t, store, buildProductRecords(buildProduct("p1", "FN"), buildProduct("p2", "FN")),
		catalog.Deletion{Kind: catalog.KindClipStyle, ID: "MC"})

	revisions, err := store.ListRevisions(t.Context(), catalog.PageQuery{Limit: 1})
	assert.NoError(t, err)
	expected := catalog.Page[catalog.Revision]{TotalCount: 3, Items: []catalog.Revision{{
		Version: catalog.Version{Number: 3, RevisionID: result.Version.RevisionID},
		Editor:  testEditor,
		Summary: "Deleted clip style MC, added 2 products",
	}}}
	assertNoDiff(t, revisions, expected, cmpopts.IgnoreFields(catalog.Revision{}, "CreatedAt"))
}

func TestDryRunClassifiesWithoutWriting(t *testing.T) {
	t.Parallel()
	store := createCatalogStore(t, buildProductRecords(buildProduct("same", "FN"), buildProduct("edited", "FN")))
	before := readSnapshot(t, store)
	upserts := buildProductRecords(buildProduct("same", "FN"), buildProduct("edited", "MC"), buildProduct("new", "FN"))

	result, err := store.ApplyBatch(t.Context(), catalog.Batch{Upserts: upserts}, catalog.ApplyOptions{DryRun: true})

	assert.NoError(t, err)
	assertNoDiff(t, result.Outcomes[catalog.KindProduct], []catalog.Outcome{
		{ID: "same", Status: catalog.StatusUnchanged},
		{ID: "edited", Status: catalog.StatusChanged},
		{ID: "new", Status: catalog.StatusAdded},
	})
	assertNoDiff(t, readSnapshot(t, store), before)
}

func TestOneInvalidRecordFailsTheWholeBatch(t *testing.T) {
	t.Parallel()
	store := createCatalogStore(t, catalog.Records{})
	before := readSnapshot(t, store)

	_, err := tryBatch(t, store, buildProductRecords(buildProduct("valid", "FN"), buildProduct("invalid", "XX")))

	if _, ok := errors.AsType[*catalog.ValidationError](err); !ok {
		t.Fatalf("actual error %v, expected a ValidationError", err)
	}
	assertNoDiff(t, readSnapshot(t, store), before)
}

func TestBatchCancelledWhileWritingLeavesNothing(t *testing.T) {
	t.Parallel()
	store := createCatalogStore(t, catalog.Records{})
	before := readSnapshot(t, store)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()

	_, err := store.ApplyBatch(ctx, catalog.Batch{Upserts: buildRuleRecords(buildManyRules(1500)...)},
		catalog.ApplyOptions{OnProgress: func(int, int) { cancel() }})

	assert.ErrorIs(t, err, context.Canceled)
	assertNoDiff(t, readSnapshot(t, store), before)
	assertNoDiff(t, saveRecords(t, store, buildProductRecords(buildProduct("p1", "FN"))).Version.Number, before.Version.Number+1)
}

func TestProgressCountsWrittenRecords(t *testing.T) {
	t.Parallel()
	store := createCatalogStore(t, catalog.Records{})
	var actual [][2]int

	_, err := store.ApplyBatch(t.Context(), catalog.Batch{Upserts: buildRuleRecords(buildManyRules(2100)...)}, catalog.ApplyOptions{
		OnProgress: func(writtenCount, totalCount int) { actual = append(actual, [2]int{writtenCount, totalCount}) },
	})

	assert.NoError(t, err)
	assertNoDiff(t, actual, [][2]int{{1000, 2100}, {2000, 2100}, {2100, 2100}})
}

func TestProductsCanSwapPartNumbersAndBarcodes(t *testing.T) {
	t.Parallel()
	store := createCatalogStore(t, buildProductRecords(buildProduct("p1", "FN", "ONE"), buildProduct("p2", "FN", "TWO")))
	first, second := buildProduct("p1", "FN", "TWO"), buildProduct("p2", "FN", "ONE")
	first.PartNumber, second.PartNumber = second.PartNumber, first.PartNumber

	saveRecords(t, store, buildProductRecords(first, second))

	assertNoDiff(t, readSnapshot(t, store).Records.Products, []catalog.Product{first, second}, ignoreStoreFields)
}

func TestOneBatchCanReplaceRecordsThatAreInUse(t *testing.T) {
	t.Parallel()
	store := createCatalogStore(t, catalog.Records{
		Products:     []catalog.Product{buildProduct("old", "MC", "CODE")},
		FitmentRules: []catalog.FitmentRule{buildRule("r1", "Accord", "MC", "old")},
	})
	replacement := buildProduct("new", "FN", "CODE")
	replacement.PartNumber = "PN-old"
	expected := catalog.Records{
		Products:     []catalog.Product{replacement},
		FitmentRules: []catalog.FitmentRule{buildRule("r1", "Accord", "FN", "new")},
	}

	saveRecords(t, store, expected,
		catalog.Deletion{Kind: catalog.KindClipStyle, ID: "MC"}, catalog.Deletion{Kind: catalog.KindProduct, ID: "old"})

	actual := readSnapshot(t, store).Records
	expected.Manufacturer, expected.ClipStyles = actual.Manufacturer, buildClipStyles("FN")
	assertNoDiff(t, actual, expected, ignoreStoreFields)
}

func TestSecondEditorIsToldWhoChangedTheRecord(t *testing.T) {
	t.Parallel()
	store := createCatalogStore(t, buildProductRecords(buildProduct("p1", "FN")))
	first, second := getProduct(t, store, "p1"), getProduct(t, store, "p1")
	first.Name, second.Name = "First", "Second"
	saveRecords(t, store, buildProductRecords(first))

	_, err := tryBatch(t, store, buildProductRecords(second))

	stored := getProduct(t, store, "p1")
	actual, _ := errors.AsType[*catalog.ConflictError](err)
	assertNoDiff(t, actual, &catalog.ConflictError{
		Kind: catalog.KindProduct, ID: "p1", CurrentVersion: 3, Editor: testEditor, ChangedAt: stored.UpdatedAt,
	})
	assertNoDiff(t, stored.Name, "First")
}

func TestSecondEditorIsToldWhoDeletedTheRecord(t *testing.T) {
	t.Parallel()
	store := createCatalogStore(t, buildProductRecords(buildProduct("p1", "FN")))
	loaded := getProduct(t, store, "p1")
	saveRecords(t, store, catalog.Records{}, catalog.Deletion{Kind: catalog.KindProduct, ID: "p1"})

	_, err := tryBatch(t, store, buildProductRecords(loaded))

	actual, _ := errors.AsType[*catalog.ConflictError](err)
	expected := &catalog.ConflictError{Kind: catalog.KindProduct, ID: "p1", IsDeleted: true, Editor: testEditor}
	assertNoDiff(t, actual, expected, cmpopts.IgnoreFields(catalog.ConflictError{}, "ChangedAt"))
}

func TestRequiredVersionRejectsABatchAfterAnyOtherChange(t *testing.T) {
	t.Parallel()
	store := createCatalogStore(t, catalog.Records{})
	batch := catalog.Batch{Upserts: buildProductRecords(buildProduct("p1", "FN")), RequiredVersion: getVersion(t, store)}
	_, err := store.ApplyBatch(t.Context(), batch, catalog.ApplyOptions{})
	assert.NoError(t, err)

	_, err = store.ApplyBatch(t.Context(), batch, catalog.ApplyOptions{})

	assert.ErrorIs(t, err, catalog.ErrCatalogChanged)
}

func TestOnlyOneOfConcurrentContradictoryRulesIsSaved(t *testing.T) {
	t.Parallel()
	codes := []string{"AW", "EN", "IAW", "LH", "P", "T"}
	store := createCatalogStore(t, catalog.Records{ClipStyles: buildClipStyles(codes...)})

	var writers sync.WaitGroup
	for _, code := range codes {
		writers.Go(func() {
			_, err := tryBatch(t, store, buildRuleRecords(buildRule("", "Accord", code)))
			if _, isInvalid := errors.AsType[*catalog.ValidationError](err); err != nil && !isInvalid {
				t.Errorf("unexpected error: %v", err)
			}
		})
	}
	writers.Wait()

	assertNoDiff(t, len(readSnapshot(t, store).Records.FitmentRules), 1)
}
