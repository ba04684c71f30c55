package spreadsheet

import (
	"archive/zip"
	"bytes"
	"strconv"
	"strings"
	"testing"

	"github.com/xuri/excelize/v2"

	"rimwise/server/internal/testutil/assert"
)

const testSheetName = "Sheet1"

func newWorkbook(t *testing.T, rows ...[]any) *excelize.File {
	t.Helper()
	workbook := excelize.NewFile()
	t.Cleanup(func() { assert.NoError(t, workbook.Close()) })
	addSheet(t, workbook, testSheetName, rows...)
	return workbook
}

func addSheet(t *testing.T, workbook *excelize.File, sheetName string, rows ...[]any) {
	t.Helper()
	_, err := workbook.NewSheet(sheetName)
	assert.NoError(t, err)
	for index, row := range rows {
		assert.NoError(t, workbook.SetSheetRow(sheetName, "A"+strconv.Itoa(index+1), &row))
	}
}

func saveWorkbook(t *testing.T, workbook *excelize.File) []byte {
	t.Helper()
	content, err := workbook.WriteToBuffer()
	assert.NoError(t, err)
	return content.Bytes()
}

func TestXLSXRowsKeepTheirNumbersBelowATitle(t *testing.T) {
	workbook := newWorkbook(t, []any{"Price list"}, nil, []any{nil, "Part Number", "Name"}, nil, []any{nil, "A", "a", "remark"})

	assert.Equal(t, readTable(t, saveWorkbook(t, workbook)).Rows, []Row{{5, []string{"A", "a"}}})
}

func TestNumberFormatsDoNotAlterValues(t *testing.T) {
	cases := map[string]struct {
		value        any
		numberFormat string
		expected     string
	}{
		"rounding":              {1.25, "0.0", "1.25"},
		"thousands separator":   {1000, "#,##0", "1000"},
		"scientific notation":   {2100000001255, "0.00E+00", "2100000001255"},
		"long general number":   {2100000001255, "General", "2100000001255"},
		"binary rounding error": {0.30000000000000004, "General", "0.3"},
		"fraction":              {1.25, "# ?/?", "1.25"},
		"fraction below one":    {0.25, "# ??/??", "0.25"},
		"date like a fraction":  {45661, "m/d", "1/4"},
		"leading zeros":         {125, "00000", "00125"},
		"date":                  {45538, "d-mmm", "3-Sep"},
		"text":                  {"1.50", "0.0", "1.50"},
		"boolean":               {true, "General", "TRUE"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			workbook := newWorkbook(t, []any{"partNumber", "weight"}, []any{"A", testCase.value})
			style, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &testCase.numberFormat})
			assert.NoError(t, err)
			assert.NoError(t, workbook.SetCellStyle(testSheetName, "B2", "B2", style))

			assert.Equal(t, listCells(readTable(t, saveWorkbook(t, workbook))), [][]string{{"A", testCase.expected}})
		})
	}
}

func TestMergedCellAppliesToEachOfItsRows(t *testing.T) {
	workbook := newWorkbook(t, []any{"partNumber", "name"}, []any{"A", "shared"}, []any{"B"}, []any{"C"})
	assert.NoError(t, workbook.MergeCell(testSheetName, "B2", "B3"))

	assert.Equal(t, listCells(readTable(t, saveWorkbook(t, workbook))), [][]string{{"A", "shared"}, {"B", "shared"}, {"C", ""}})
}

func TestCoverAndHiddenSheetsAreSkipped(t *testing.T) {
	workbook := newWorkbook(t, []any{"Read me"})
	addSheet(t, workbook, "Old", []any{"partNumber", "name"}, []any{"OLD", "old"})
	addSheet(t, workbook, "Current", []any{"partNumber", "name"}, []any{"A", "a"})
	assert.NoError(t, workbook.SetSheetVisible("Old", false))

	assert.Equal(t, listCells(readTable(t, saveWorkbook(t, workbook))), [][]string{{"A", "a"}})
}

func TestSheetWithAnIdentifyingColumnRulesOutOtherSheets(t *testing.T) {
	workbook := newWorkbook(t, []any{"name", "weight"}, []any{"Pallet", 20})
	addSheet(t, workbook, "Parts", []any{"partNumber", "name"}, []any{"A", "a"})

	assert.Equal(t, listCells(readTable(t, saveWorkbook(t, workbook))), [][]string{{"A", "a"}})
}

func TestChartSheetIsSkipped(t *testing.T) {
	workbook := newWorkbook(t, []any{"partNumber", "weight"}, []any{"A", 5})
	chart := &excelize.Chart{Type: excelize.Col, Series: []excelize.ChartSeries{{Values: "Sheet1!$B$2:$B$2"}}}
	assert.NoError(t, workbook.AddChartSheet("Chart", chart))

	assert.Equal(t, listCells(readTable(t, saveWorkbook(t, workbook))), [][]string{{"A", "5"}})
}

func TestTwoImportableSheetsAreRefused(t *testing.T) {
	workbook := newWorkbook(t, []any{"partNumber", "name"})
	addSheet(t, workbook, "Forge", []any{"partNumber", "name"})

	assertRefused(t, saveWorkbook(t, workbook), "“Sheet1” and “Forge”")
}

func TestUncalculatedFormulaIsRefused(t *testing.T) {
	workbook := newWorkbook(t, []any{"partNumber", "weight"}, []any{"A"})
	assert.NoError(t, workbook.SetCellFormula(testSheetName, "B2", "2+3"))

	assertRefused(t, saveWorkbook(t, workbook), "never calculated")
}

func TestOnlyFormulasWithoutAResultCountAsUncalculated(t *testing.T) {
	for cellXML, expected := range map[string]bool{
		`<c r="B2" s="1"><f>2+3</f><v /></c>`: true,
		`<c r="B2"><f>2+3</f><v></v></c>`:     true,
		`<c r="B2"><f>2+3</f><v>5</v></c>`:    false,
		`<c r="B2" t="str"><f>""</f><v/></c>`: false,
	} {
		t.Run(cellXML, func(t *testing.T) { assert.Equal(t, uncalculatedFormulaPattern.MatchString(cellXML), expected) })
	}
}

func TestTruncatedWorkbookIsRefused(t *testing.T) {
	content := saveWorkbook(t, newWorkbook(t, []any{"partNumber", "name"}))

	assertRefused(t, content[:len(content)/2], "damaged")
}

func buildArchive(t *testing.T, header *zip.FileHeader, content string) []byte {
	t.Helper()
	var output bytes.Buffer
	archive := zip.NewWriter(&output)
	create := archive.CreateHeader
	if header.UncompressedSize64 > 0 {
		create = archive.CreateRaw
	}
	part, err := create(header)
	assert.NoError(t, err)
	_, err = part.Write([]byte(content))
	assert.NoError(t, err)
	assert.NoError(t, archive.Close())
	return output.Bytes()
}

func TestArchiveWithoutAWorkbookIsRefused(t *testing.T) {
	assertRefused(t, buildArchive(t, &zip.FileHeader{Name: "content.xml"}, "<document/>"), "isn’t an Excel workbook")
}

func TestWorkbookOverTheUnzippedLimitIsRefused(t *testing.T) {
	header := &zip.FileHeader{Name: "xl/worksheets/sheet1.xml", UncompressedSize64: MaxUnzippedBytes + 1}

	assertRefused(t, buildArchive(t, header, ""), "200 MB once unzipped")
}

func TestWorkbookOverTheRowLimitIsRefusedBeforeParsing(t *testing.T) {
	header := &zip.FileHeader{Name: "xl/worksheets/sheet1.xml", Method: zip.Deflate}

	assertRefused(t, buildArchive(t, header, strings.Repeat("<row></row>", MaxRowCount+100)), "more than 200,000 rows")
}
