package spreadsheet

import (
	"bytes"
	"slices"
	"testing"

	"rimwise/server/internal/testutil/assert"
)

func writeRows(t *testing.T, format Format, rows [][]string) []byte {
	t.Helper()
	var output bytes.Buffer
	assert.NoError(t, Write(&output, format, Sheet{
		Name:    "Products",
		Columns: []ColumnLayout{{"partNumber", 10, false}, {"name", 10, false}, {"weight", 10, true}},
		Rows:    slices.Values(rows),
	}))
	return output.Bytes()
}

func TestCSVEscapesFormulas(t *testing.T) {
	actual := writeRows(t, CSV, [][]string{{"=1+1", "@SUM(A1)", "5"}, {"+A", "-B", ""}})

	assert.Equal(t, string(actual), "\ufeffpartNumber,name,weight\r\n'=1+1,'@SUM(A1),5\r\n'+A,'-B,\r\n")
}

func TestWrittenCellsReadBackUnchanged(t *testing.T) {
	expected := [][]string{
		{"00125", "=HYPERLINK(\"https://example.com\")", "1.125"},
		{"'=A1", "''-x", ""},
		{"'plain", `="wrapped"`, "5"},
		{"1E5", "two\nlines; \"quoted\", <b>&amp;</b> ñ _x0041_", "0.25"},
		{"1.50", "12345678901234567890", ""},
	}
	for _, format := range []Format{CSV, XLSX} {
		t.Run(string(format), func(t *testing.T) {
			assert.Equal(t, listCells(readTable(t, writeRows(t, format, expected))), expected)
		})
	}
}
