package mysql_test

import (
	"context"
	"errors"
	"iter"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/mysql/mysqltest"
	"rimwise/server/internal/testutil/assert"
)

const testEditor = "editor@example.com"

var firstPage = catalog.PageQuery{Limit: 50}

// ignoreStoreFields compares records by the fields that an editor sets.
var ignoreStoreFields = cmp.FilterPath(func(path cmp.Path) bool {
	return path.Last().String() == ".Version" || path.Last().String() == ".UpdatedAt"
}, cmp.Ignore())

func buildProduct(id, clipStyleCode string, barcodes ...string) catalog.Product {
	return catalog.Product{
		ID: id, PartNumber: "PN-" + id, Name: "Weight " + id, Barcodes: barcodes, Line: catalog.LineA,
		Category: catalog.CategoryClip, Material: catalog.MaterialZinc, BoxQty: 25,
		RimTypes: []catalog.RimType{catalog.RimAlloy}, ClipStyleCode: clipStyleCode, Active: true,
	}
}

func buildRule(id, model, clipStyleCode string, productIDs ...string) catalog.FitmentRule {
	return catalog.FitmentRule{
		ID: id, Make: "Honda", Model: model, YearFrom: 2018, YearTo: 2022, RimType: catalog.RimAlloy,
		ClipStyleCode: clipStyleCode, ProductIDs: productIDs,
	}
}

func buildClipStyles(codes ...string) []catalog.ClipStyle {
	var styles []catalog.ClipStyle
	for _, code := range codes {
		styles = append(styles, catalog.ClipStyle{Code: code, Name: code + " clip"})
	}
	return styles
}

func buildProductRecords(products ...catalog.Product) catalog.Records {
	return catalog.Records{Products: products}
}

func buildRuleRecords(rules ...catalog.FitmentRule) catalog.Records {
	return catalog.Records{FitmentRules: rules}
}

// createCatalogStore returns a store on a new database that holds the clip styles FN and MC, and records.
func createCatalogStore(t testing.TB, records catalog.Records) *mysql.CatalogStore {
	t.Helper()
	store := mysql.NewCatalogStore(mysqltest.OpenDatabase(t))
	records.ClipStyles = append(buildClipStyles("FN", "MC"), records.ClipStyles...)
	saveRecords(t, store, records)
	return store
}

func tryBatch(t testing.TB, store *mysql.CatalogStore, upserts catalog.Records, deletions ...catalog.Deletion) (catalog.BatchResult, error) {
	batch := catalog.Batch{Editor: testEditor, Upserts: upserts, Deletions: deletions}
	return store.ApplyBatch(t.Context(), batch, catalog.ApplyOptions{})
}

func saveRecords(t testing.TB, store *mysql.CatalogStore, upserts catalog.Records, deletions ...catalog.Deletion) catalog.BatchResult {
	t.Helper()
	result, err := tryBatch(t, store, upserts, deletions...)
	assert.NoError(t, err)
	return result
}

// syncResponse is a catalog.Changes with its sequences collected.
type syncResponse struct {
	Version    catalog.Version
	IsSnapshot bool
	Records    catalog.Records
	Deleted    catalog.DeletedIDs
}

func fetchChanges(ctx context.Context, store *mysql.CatalogStore, since catalog.Version) (response syncResponse, err error) {
	err = store.ReadChanges(ctx, since, func(changes catalog.Changes) error {
		response, err = collectChanges(changes)
		return err
	})
	return response, err
}

func collectChanges(changes catalog.Changes) (syncResponse, error) {
	response := syncResponse{Version: changes.Version, IsSnapshot: changes.IsSnapshot, Deleted: changes.Deleted}
	records := &response.Records
	records.Manufacturer = &changes.Manufacturer
	err := errors.Join(
		collectRecords(changes.ClipStyles, &records.ClipStyles),
		collectRecords(changes.Products, &records.Products),
		collectRecords(changes.FitmentRules, &records.FitmentRules),
		collectRecords(changes.Articles, &records.Articles),
		collectRecords(changes.Contacts, &records.Contacts),
	)
	return response, err
}

func collectRecords[T any](sequence iter.Seq2[T, error], records *[]T) error {
	for record, err := range sequence {
		if err != nil {
			return err
		}
		*records = append(*records, record)
	}
	return nil
}

func readChanges(t testing.TB, store *mysql.CatalogStore, since catalog.Version) syncResponse {
	t.Helper()
	response, err := fetchChanges(t.Context(), store, since)
	assert.NoError(t, err)
	return response
}

func readSnapshot(t testing.TB, store *mysql.CatalogStore) syncResponse {
	t.Helper()
	return readChanges(t, store, catalog.Version{})
}

func getVersion(t testing.TB, store *mysql.CatalogStore) catalog.Version {
	t.Helper()
	version, err := store.GetVersion(t.Context())
	assert.NoError(t, err)
	return version
}

func getProduct(t testing.TB, store *mysql.CatalogStore, id string) catalog.Product {
	t.Helper()
	product, err := store.GetProduct(t.Context(), id)
	assert.NoError(t, err)
	return product
}

// assertNoDiff stops the test on a difference, and treats nil and empty slices as equal.
func assertNoDiff[T any](t testing.TB, actual, expected T, options ...cmp.Option) {
	t.Helper()
	if diff := cmp.Diff(expected, actual, append(options, cmpopts.EquateEmpty())...); diff != "" {
		t.Fatalf("mismatch (-expected +actual):\n%s", diff)
	}
}
