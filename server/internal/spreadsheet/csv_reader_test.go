package spreadsheet

import (
	"bytes"
	"strings"
	"testing"

	"golang.org/x/text/encoding/unicode"

	"rimwise/server/internal/testutil/assert"
)

func TestCSVVariantsReadLikeACleanFile(t *testing.T) {
	const clean = "partNumber,name,weight\nA-1,Póster,\nB-2,Clip,5\n"
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(clean)
	assert.NoError(t, err)
	variants := map[string]string{
		"byte order mark":       "\ufeff" + clean,
		"UTF-16":                utf16,
		"CRLF":                  strings.ReplaceAll(clean, "\n", "\r\n"),
		"CR":                    strings.ReplaceAll(clean, "\n", "\r"),
		"semicolons":            strings.ReplaceAll(clean, ",", ";"),
		"tabs":                  strings.ReplaceAll(clean, ",", "\t"),
		"separator line":        "sep=;\n" + strings.ReplaceAll(clean, ",", ";"),
		"title":                 "Name, spring \"list\"\n\n" + clean,
		"empty rows":            "partNumber,name,weight\n,,\nA-1,Póster,\n\n , ,,,\nB-2,Clip,5",
		"repeated header":       clean + "partNumber,name,weight\n",
		"header spelling":       "PART_NUMBER, Name ,weight*\nA-1,Póster,\nB-2,Clip,5\n",
		"alias":                 "Part #,name,weight\nA-1,Póster,\nPart #,name,weight\nB-2,Clip,5\n",
		"alias beside the name": "SKU,partNumber,name,weight\n1,A-1,Póster,\n2,B-2,Clip,5\n",
		"extra columns":         "price,partNumber,name,,weight\n1,A-1,Póster,,\n2,B-2,Clip,x,5\n",
		"stray spaces":          "partNumber,name,weight\n A-1\u00a0, \"Póster\", \n\u200bB-2,Clip ,5\n",
		"omitted last cell":     "partNumber,name,weight\nA-1,Póster\nB-2,Clip,5\n",
		"text formula wrapper":  "partNumber,name,weight\n=\"A-1\",Póster,\nB-2,Clip,5\n",
	}
	for name, content := range variants {
		t.Run(name, func(t *testing.T) {
			table := readTable(t, []byte(content))

			assert.Equal(t, listCells(table), [][]string{{"A-1", "Póster", ""}, {"B-2", "Clip", "5"}})
			assert.Equal(t, table.Problems, nil)
		})
	}
}

func TestRowNumbersMatchASpreadsheetApplication(t *testing.T) {
	table := readTable(t, []byte("Title\n\npartNumber,name\nA,\"two\n\nlines\"\n\nB,b\n"))

	assert.Equal(t, table.Rows, []Row{{4, []string{"A", "two\n\nlines"}}, {6, []string{"B", "b"}}})
}

func TestQuotationMarkInsideAnUnquotedCellIsText(t *testing.T) {
	table := readTable(t, []byte("partNumber,name\nA,12\" gauge\nB,b\n"))

	assert.Equal(t, listCells(table), [][]string{{"A", `12" gauge`}, {"B", "b"}})
}

func TestUnknownHeadersAreReported(t *testing.T) {
	table := readTable(t, []byte("partNumber,Price,name\nA,1,a\n"))

	assert.Equal(t, table.IgnoredHeaders, []string{"Price"})
}

func TestWindows1252IsDecodedWhenChosen(t *testing.T) {
	table, err := Read([]byte("partNumber,name\nA,P\xf3ster \x96 \xbc\n"), Windows1252, testColumns)

	assert.NoError(t, err)
	assert.Equal(t, listCells(table), [][]string{{"A", "Póster – ¼"}})
}

func TestMalformedRowsAreLocated(t *testing.T) {
	cases := map[string]struct{ content, expectedPrefix string }{
		"invalid UTF-8":               {"partNumber,name\nA,a\nB,P\xf3ster\n", "Row 3, name: This text isn’t valid"},
		"invalid UTF-8 after a BOM":   {"\ufeffpartNumber,name\nA,P\xf3ster\n", "Row 2, name: This text isn’t valid"},
		"unclosed quotation mark":     {"partNumber,name\nA,\"open\nB,b\n", "Row 2: A quotation mark isn’t closed"},
		"unclosed after a bare quote": {"partNumber,name\nA\",\"open\nB,b\n", "Row 2: A quotation mark isn’t closed"},
		"unquoted delimiter":          {"partNumber,weight,name\nA,1,25,\n", "Row 2: This row has 4 cells, but the header has 3"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			actual := readTable(t, []byte(testCase.content)).Problems

			if len(actual) != 1 || !strings.HasPrefix(actual[0].Error(), testCase.expectedPrefix) {
				t.Errorf("actual problems %v, expected one that starts with %q", actual, testCase.expectedPrefix)
			}
		})
	}
}

func TestUnusableFilesAreRefused(t *testing.T) {
	cases := map[string]struct{ content, expectedSubstring string }{
		"empty":            {"", "No header row"},
		"no header":        {"A,a,5\n", "No header row"},
		"duplicate column": {"name,partNumber,Name\n", "Row 1, name: The header has this column twice"},
		"two aliases":      {"Part #,SKU,name\n", "twice, as “Part #” and “SKU”"},
		"legacy workbook":  {"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "old .xls workbook"},
		"too many rows":    {"partNumber,name\n" + strings.Repeat("A,a\n", MaxRowCount+1), "more than 200,000 rows"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) { assertRefused(t, []byte(testCase.content), testCase.expectedSubstring) })
	}
}

func TestFileOverTheSizeLimitIsRefused(t *testing.T) {
	assertRefused(t, bytes.Repeat([]byte("a"), MaxFileBytes+1), "larger than 20 MB")
}

func TestFileAtTheRowLimitIsRead(t *testing.T) {
	table := readTable(t, []byte("partNumber,name\n"+strings.Repeat("A,a\n", MaxRowCount)))

	assert.Equal(t, len(table.Rows), MaxRowCount)
}
