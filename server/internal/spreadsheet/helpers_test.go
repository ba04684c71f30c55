package spreadsheet

import (
	"errors"
	"strings"
	"testing"

	"rimwise/server/internal/testutil/assert"
)

var testColumns = []RequestedColumn{
	{Name: "partNumber", Aliases: []string{"Part #", "SKU"}, IdentifiesSheet: true},
	{Name: "name"},
	{Name: "weight"},
}

func readTable(t *testing.T, content []byte) Table {
	t.Helper()
	table, err := Read(content, UTF8, testColumns)
	assert.NoError(t, err)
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
