package importer_test

import (
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/importer"
	"rimwise/server/internal/testutil/assert"
)

const requiredProductHeader = "partNumber,name,line,category,boxQty"

func TestNewProductStoresEveryColumn(t *testing.T) {
	sample := openSampleCatalog(t)

	sample.applyLines(t, importer.Products,
		"Part Number;Name;Line;Category;Material;Unit;Weight;Box_Qty;Rim Types;Barcodes;ClipStyleCode;Series;Description;ImageURL;Active",
		"NEW-1;New clip;FORGE;Clip-on;Zinc;Oz;1,75;50;Alloy, Steel;40000000013|box-1;mc;MC new;Text;https://example.com/a.png;No")

	actual := sample.getProduct(t, "NEW-1")
	assert.Equal(t, actual, catalog.Product{
		ID: actual.ID, UpdatedAt: actual.UpdatedAt, Version: 3,
		PartNumber: "NEW-1", Name: "New clip", Line: catalog.LineB, Category: catalog.CategoryClip,
		Material: catalog.MaterialZinc, WeightGrams: new(49.611625), NominalUnit: catalog.UnitOunce, BoxQty: 50,
		RimTypes: []catalog.RimType{catalog.RimSteel, catalog.RimAlloy}, Barcodes: []string{"00040000000013", "BOX-1"},
		ClipStyleCode: "MC", Series: "MC new", Description: "Text", ImageURL: "https://example.com/a.png", ArticleIDs: []string{},
	})
}

func TestAbsentColumnsKeepTheirValuesAndEmptyCellsClearThem(t *testing.T) {
	sample := openSampleCatalog(t)
	expected := sample.getProduct(t, "AZ-MC125")

	sample.applyLines(t, importer.Products, "partNumber,boxQty,series,active", "az-mc125,100,,")

	actual := sample.getProduct(t, "AZ-MC125")
	expected.BoxQty, expected.Series, expected.Version, expected.UpdatedAt = 100, "", 3, actual.UpdatedAt
	assert.Equal(t, actual, expected)
}

func TestProductPreview(t *testing.T) {
	sample := openSampleCatalog(t)

	report := sample.previewLines(t, importer.Products, requiredProductHeader+",clipStyleCode,Price",
		`AZ-MC125,"MC coated  zinc clip-on, 1.25 oz",Apex,clip,50,mc,1`,
		`AZ-MC050,"MC coated zinc clip-on, 0.50 oz",lineA,clip,25,MC,1`,
		"NEW-1,First,Apex,clip,25,zz,1",
		"NEW-2,Second,Apex,clip,25,ZZ,1")

	t.Run("classifies the rows", func(t *testing.T) {
		assert.Equal(t, listStatuses(report), []catalog.Status{"changed", "unchanged", "added", "added"})
	})
	t.Run("lists only the cells that change", func(t *testing.T) {
		assert.Equal(t, report.Rows[0].Changes, []importer.CellChange{{ColumnName: "boxQty", Before: "25", After: "50"}})
	})
	t.Run("lists new clip styles", func(t *testing.T) {
		assert.Equal(t, report.NewClipStyles, []importer.NewClipStyle{{Code: "ZZ", FirstRowNumber: 4, ProductCount: 2}})
	})
	t.Run("lists ignored columns", func(t *testing.T) { assert.Equal(t, report.IgnoredHeaders, []string{"Price"}) })
	t.Run("writes nothing", func(t *testing.T) { assert.Equal(t, sample.getVersionNumber(t), 2) })
}

func TestOneBadRowPreventsTheWholeImport(t *testing.T) {
	sample := openSampleCatalog(t)
	badRows := map[string]string{"parse error": "AZ-MC050,many", "validation error": "AZ-MC050,0", "malformed row": "AZ-MC050,1,2"}
	for name, badRow := range badRows {
		t.Run(name, func(t *testing.T) {
			report := sample.importFile(t, newFile(importer.Products, "partNumber,boxQty", "AZ-MC125,50", badRow), false)

			assertProblems(t, report, "Row 3")
			assert.Equal(t, sample.getVersionNumber(t), 2)
		})
	}
}

func TestProductSpellingsMatchTheStoredValue(t *testing.T) {
	sample := openSampleCatalog(t)
	cases := map[string][]string{
		"decimal comma":           {"partNumber;weight;unit", "AZ-MC050;0,50;OZ"},
		"three decimals":          {"partNumber,weight,unit", "AZ-MC125,1.250,ounces"},
		"integer with decimals":   {"partNumber,boxQty", "AZ-MC050,25.0"},
		"UPC without its zero":    {"partNumber,barcodes", "AZ-MC050,40000100027"},
		"barcode as a float":      {"partNumber,barcodes", "AZ-MC050,40000100027.0"},
		"barcode with apostrophe": {"partNumber,barcodes", "AZ-MC050,'040000100027"},
		"barcodes with commas":    {"partNumber,barcodes", `AZ-MC125,"040000000129, 2100000001255"`},
		"barcodes with spaces":    {"partNumber,barcodes", "AZ-MC125,040000000129 2100000001255"},
		"TRUE":                    {"partNumber,active", "AZ-MC050,TRUE"},
		"1":                       {"partNumber,active", "AZ-MC050,1"},
		"placeholders":            {"partNumber,weight,unit,clipStyleCode,barcodes,series", "AZ-CHART,n/a,-,N/A,none,-"},
		"empty material":          {"partNumber,material", "AZ-GAUGE,"},
	}
	for name, lines := range cases {
		t.Run(name, func(t *testing.T) {
			report := sample.previewLines(t, importer.Products, lines...)

			assertProblems(t, report)
			assert.Equal(t, listStatuses(report), []catalog.Status{catalog.StatusUnchanged})
		})
	}
}

func TestConsoleLabelsAndCommonNamesServeAsProductHeaders(t *testing.T) {
	report := openSampleCatalog(t).previewLines(t, importer.Products,
		"Part #,Pieces per box,UPC,Clip Style,Rim Type", "AZ-MC050,50,40000000013,AW,All")

	assert.Equal(t, report.Rows[0].Changes, []importer.CellChange{
		{ColumnName: "boxQty", Before: "25", After: "50"},
		{ColumnName: "barcodes", Before: "040000100027", After: "040000000013"},
		{ColumnName: "clipStyleCode", Before: "MC", After: "AW"},
		{ColumnName: "rimTypes", Before: "alloy", After: "any"},
	})
}

func TestClipsThatNoRuleCanFindAreCounted(t *testing.T) {
	report := openSampleCatalog(t).previewLines(t, importer.Products, requiredProductHeader+",clipStyleCode,rimTypes,active",
		"NEW-1,Complete,Apex,clip,25,MC,alloy,yes",
		"NEW-2,No rim type,Apex,clip,25,MC,,yes",
		"NEW-3,No clip style,Apex,clip,25,,alloy,yes",
		"NEW-4,Discontinued,Apex,clip,25,,,no",
		"NEW-5,Hammer,Apex,tool,1,,,yes")

	assert.Equal(t, report.UnmatchableClips, importer.UnmatchableClips{Count: 2, FirstRowNumber: 3})
}

func TestFileWithoutAKeyColumnListsItsUnknownHeaders(t *testing.T) {
	report := openSampleCatalog(t).previewLines(t, importer.Products, "Catalog code,name,boxQty", "A-1,New,1")

	assert.Equal(t, report.IgnoredHeaders, []string{"Catalog code"})
}

func TestSpaceGroupsThousands(t *testing.T) {
	report := openSampleCatalog(t).previewLines(t, importer.Products, "partNumber;boxQty", "AZ-MC050;1\u00a0000")

	assert.Equal(t, report.Rows[0].Changes, []importer.CellChange{{ColumnName: "boxQty", Before: "25", After: "1000"}})
}

func TestProductProblemsNameTheirCause(t *testing.T) {
	sample := openSampleCatalog(t)
	cases := map[string]struct{ lines, expected []string }{
		"ambiguous comma": {
			[]string{"partNumber;weight;unit", "AZ-MC050;1,250;g"}, []string{"Row 2, weight: …Write 1.25 or 1250."}},
		"ambiguous point": {
			[]string{"partNumber;weight;unit", "AZ-MC050;1.125;g"}, []string{"Row 2, weight: …Write 1.1250 or 1125."}},
		"ambiguous integer": {
			[]string{"partNumber,boxQty", "AZ-MC050,1.000"}, []string{"Row 2, boxQty: …Write 1 or 1000."}},
		"fractional integer": {
			[]string{"partNumber,boxQty", "AZ-MC050,2.5"}, []string{"Row 2, boxQty: …whole number"}},
		"scientific barcode": {
			[]string{"partNumber,barcodes", "AZ-MC050,1.23457E+11"}, []string{"Row 2, barcodes: …digits are lost"}},
		"scientific barcode with a comma": {
			[]string{"partNumber;barcodes", "AZ-MC050;1,23457E+11"}, []string{"Row 2, barcodes: “1,23457E+11”"}},
		"grouped barcode": {
			[]string{"partNumber;barcodes", "AZ-MC050;40,000,100,027"}, []string{"Row 2, barcodes: …thousands separators"}},
		"barcode of another product": {
			[]string{"partNumber,barcodes", "AZ-MC050,40000000129"}, []string{"Row 2, barcodes: …AZ-MC125"}},
		"barcode on two rows": {
			[]string{"partNumber,barcodes", "AZ-MC050,X1", "AZ-MC075,x1"}, []string{"Row 3, barcodes: …See row 2."}},
		"part number on two rows": {
			[]string{"partNumber,boxQty", "AZ-MC050,1", "", "az-mc050,2"}, []string{"Row 4, partNumber: …row 2 and row 4"}},
		"weight without a unit": {
			[]string{"partNumber,weight", "AZ-MC050,15"}, []string{"Row 2, unit: A weight needs a unit."}},
		"unit without a weight": {
			[]string{"partNumber,unit", "AZ-MC050,g"}, []string{"Row 2, unit: …add a weight column"}},
		"broken formula": {
			[]string{"partNumber,name", "AZ-MC050,#REF!"}, []string{"Row 2, name: …broken formula"}},
		"invalid new clip style": {
			[]string{"partNumber,clipStyleCode", "AZ-MC050,M?"}, []string{"Row 2, clipStyleCode: …letters and digits"}},
		"absent required column": {
			[]string{"partNumber,name,line,category", "NEW-1,New,Apex,tool"}, []string{"Row 2, boxQty: …no such column"}},
		"several problems": {
			[]string{requiredProductHeader, "NEW-1,,Apex,tool,1", "NEW-2,New,Other,gadget,1"},
			[]string{"Row 2, name:", "Row 3, line: “Other” isn’t Apex or Forge.…under Manufacturer", "Row 3, category:"}},
		"no part number column": {[]string{"name,boxQty", "New,1"}, []string{"The header has no partNumber column."}},
		"fitment file":          {[]string{ruleHeader, "Tesla,S,2018,2020,alloy,MC"}, []string{"The header has no…import it as fitment."}},
		"no rows":               {[]string{requiredProductHeader}, []string{"The file has no rows"}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assertProblems(t, sample.previewLines(t, importer.Products, testCase.lines...), testCase.expected...)
		})
	}
}
