package importer_test

import (
	"encoding/json"
	"os"
	"strings"
	"testing"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/importer"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/mysql/mysqltest"
	"rimwise/server/internal/spreadsheet"
	"rimwise/server/internal/testutil/assert"
)

// sampleCatalog is a database that holds the sample catalog at version 2.
type sampleCatalog struct {
	*mysql.CatalogStore
	db *sqlx.DB
}

func openSampleCatalog(t *testing.T) sampleCatalog {
	t.Helper()
	content, err := os.ReadFile("../../../dev/catalog.json")
	assert.NoError(t, err)
	var records catalog.Records
	assert.NoError(t, json.Unmarshal(content, &records))
	db := mysqltest.OpenDatabase(t)
	sample := sampleCatalog{mysql.NewCatalogStore(db), db}
	sample.upsert(t, records)
	return sample
}

func (sample sampleCatalog) upsert(t *testing.T, records catalog.Records) {
	t.Helper()
	_, err := sample.ApplyBatch(t.Context(), catalog.Batch{Editor: "test", Upserts: records}, catalog.ApplyOptions{})
	assert.NoError(t, err)
}

func newFile(subject importer.Subject, lines ...string) importer.File {
	return importer.File{
		Subject: subject, Name: "test.csv", Encoding: spreadsheet.UTF8, Content: []byte(strings.Join(lines, "\n")),
	}
}

func (sample sampleCatalog) importFile(t *testing.T, file importer.File, isDryRun bool) importer.Report {
	t.Helper()
	options := importer.Options{Editor: "test", ApplyOptions: catalog.ApplyOptions{DryRun: isDryRun}}
	report, err := importer.Import(t.Context(), sample, file, options)
	assert.NoError(t, err)
	return report
}

func (sample sampleCatalog) previewLines(t *testing.T, subject importer.Subject, lines ...string) importer.Report {
	t.Helper()
	return sample.importFile(t, newFile(subject, lines...), true)
}

// applyLines fails the test if the file has problems.
func (sample sampleCatalog) applyLines(t *testing.T, subject importer.Subject, lines ...string) importer.Report {
	t.Helper()
	report := sample.importFile(t, newFile(subject, lines...), false)
	if len(report.Problems) > 0 {
		t.Fatalf("unexpected problems: %v", report.Problems)
	}
	return report
}

func (sample sampleCatalog) getProduct(t *testing.T, partNumber string) catalog.Product {
	t.Helper()
	products, err := sample.FindProductsByPartNumber(t.Context(), []string{partNumber})
	if err != nil || len(products) != 1 {
		t.Fatalf("find product %s: %d matches, error %v", partNumber, len(products), err)
	}
	return products[0]
}

func (sample sampleCatalog) getVersionNumber(t *testing.T) int64 {
	t.Helper()
	version, err := sample.GetVersion(t.Context())
	assert.NoError(t, err)
	return version.Number
}

func listStatuses(report importer.Report) (statuses []catalog.Status) {
	for _, row := range report.Rows {
		statuses = append(statuses, row.Status)
	}
	return statuses
}

// assertProblems compares each problem with a pattern in which "…" separates a prefix from a later substring.
func assertProblems(t *testing.T, report importer.Report, expectedPatterns ...string) {
	t.Helper()
	if len(report.Problems) != len(expectedPatterns) {
		t.Fatalf("actual problems %q, expected %q", report.Problems, expectedPatterns)
	}
	for index, expected := range expectedPatterns {
		actual := report.Problems[index].Error()
		if prefix, substring, _ := strings.Cut(expected, "…"); !strings.HasPrefix(actual, prefix) || !strings.Contains(actual, substring) {
			t.Errorf("actual problem %q, expected %q", actual, expected)
		}
	}
}
