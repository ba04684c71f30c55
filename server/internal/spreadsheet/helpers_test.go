package spreadsheet

import (
	"errors"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"
)

var testColumns = []RequestedColumn{
	{Name: "partNumber", Aliases: []string{"Part #", "SKU"}, IdentifiesSheet: true},
	{Name: "name"},
	{Name: "weight"},
}

func readTable(t *testing.T, content []byte) Table {
	t.Helper()
	table, err := Read(content, UTF8, testColumns)
	requireNoError(t, err)
	return table
}

func listCells(table Table) (cells [][]string) {
	for _, row := range table.Rows {
		cells = append(cells, row.Cells)
	}
	return cells
}

func assertRefused(t *testing.T, content []byte, expectedSubstring string) {
	t.Helper()
	_, err := Read(content, UTF8, testColumns)
	if actual, isProblem := errors.AsType[Problem](err); !isProblem || !strings.Contains(actual.Error(), expectedSubstring) {
		t.Errorf("actual error %v, expected a Problem that contains %q", err, expectedSubstring)
	}
}

func requireNoError(t *testing.T, err error) {
	t.Helper()
	if err != nil {
		t.Fatalf("unexpected error: %v", err)
	}
}

func assertEqual[T any](t *testing.T, actual, expected T) {
	t.Helper()
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("mismatch (-expected +actual):\n%s", diff)
	}
}
