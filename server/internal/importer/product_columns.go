package importer

import (
	"cmp"
	"strconv"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/spreadsheet"
)

const (
	partNumberColumn = "partNumber"
	weightColumn     = "weight"
	unitColumn       = "unit"
)

var (
	categories = enumeration[catalog.Category]{choices: "clip, adhesive, tool or other", valuesByKeyword: map[string]catalog.Category{
		"clip": catalog.CategoryClip, "clipon": catalog.CategoryClip,
		"cliponweight": catalog.CategoryClip, "cliponweights": catalog.CategoryClip,
		"adhesive": catalog.CategoryAdhesive, "tape": catalog.CategoryAdhesive, "stickon": catalog.CategoryAdhesive,
		"adhesiveweight": catalog.CategoryAdhesive, "adhesiveweights": catalog.CategoryAdhesive,
		"tool": catalog.CategoryTool, "tools": catalog.CategoryTool,
		"other": catalog.CategoryOther, "otherpart": catalog.CategoryOther,
	}}
	materials = enumeration[catalog.Material]{choices: "zinc, steel, lead or n/a", valuesByKeyword: map[string]catalog.Material{
		"zinc": catalog.MaterialZinc, "steel": catalog.MaterialSteel, "lead": catalog.MaterialLead,
		"na": catalog.MaterialNone, "": catalog.MaterialNone,
	}}
	units = enumeration[catalog.WeightUnit]{choices: "g or oz", valuesByKeyword: map[string]catalog.WeightUnit{
		"g": catalog.UnitGram, "gram": catalog.UnitGram, "grams": catalog.UnitGram,
		"oz": catalog.UnitOunce, "ounce": catalog.UnitOunce, "ounces": catalog.UnitOunce,
		"": "",
	}}
)

// productRow is a product whose weight is in its nominal unit, as in a spreadsheet. A row's cells can come in any order,
// so the conversion to grams follows parsing.
type productRow struct {
	catalog.Product
	weight *float64
}

func newProductRow(product catalog.Product) productRow {
	row := productRow{Product: product}
	if product.WeightGrams != nil {
		row.weight = new(catalog.ConvertFromGrams(*product.WeightGrams, product.NominalUnit))
	}
	return row
}

func (row productRow) buildProduct() catalog.Product {
	product := row.Product
	product.WeightGrams = nil
	if row.weight == nil {
		product.NominalUnit = ""
	} else {
		product.WeightGrams = new(catalog.ConvertToGrams(*row.weight, row.NominalUnit))
	}
	return product
}

func listProductColumns(manufacturer catalog.Manufacturer, usesDecimalPoint bool) []column[productRow] {
	parseRimTypes := func(cell string) ([]catalog.RimType, error) { return parseList(cell, rimTypes.parse) }
	return []column[productRow]{
		newIdentifierColumn(partNumberColumn, 16, func(row *productRow) *string { return &row.PartNumber }),
		newTextColumn("name", 40, func(row *productRow) *string { return &row.Name }),
		newLineColumn(manufacturer),
		newParsedColumn("category", 11, func(row *productRow) *catalog.Category { return &row.Category }, formatText, categories.parse),
		newParsedColumn("material", 10, func(row *productRow) *catalog.Material { return &row.Material }, formatText, materials.parse).
			acceptPlaceholders(),
		newWeightColumn(usesDecimalPoint).acceptPlaceholders(),
		newParsedColumn(unitColumn, 6, func(row *productRow) *catalog.WeightUnit { return &row.NominalUnit }, formatText, units.parse).
			acceptPlaceholders(),
		newIntegerColumn("boxQty", func(row *productRow) *int { return &row.BoxQty }),
		newParsedColumn("rimTypes", 12, func(row *productRow) *[]catalog.RimType { return &row.RimTypes }, formatList, parseRimTypes).
			acceptPlaceholders(),
		newParsedColumn("barcodes", 32, func(row *productRow) *[]string { return &row.Barcodes }, formatBarcodes, parseBarcodes).
			acceptPlaceholders(),
		newTextColumn("clipStyleCode", 14, func(row *productRow) *string { return &row.ClipStyleCode }).acceptPlaceholders(),
		newTextColumn("series", 24, func(row *productRow) *string { return &row.Series }).acceptPlaceholders(),
		newTextColumn("description", 60, func(row *productRow) *string { return &row.Description }),
		newTextColumn("imageUrl", 30, func(row *productRow) *string { return &row.ImageURL }).acceptPlaceholders(),
		newActiveColumn(),
	}
}

// newLineColumn exports display names, and accepts them as well as lineA and lineB.
func newLineColumn(manufacturer catalog.Manufacturer) column[productRow] {
	names := map[catalog.Line]string{
		catalog.LineA: cmp.Or(manufacturer.LineAName, string(catalog.LineA)),
		catalog.LineB: cmp.Or(manufacturer.LineBName, string(catalog.LineB)),
	}
	keywordA, keywordB := spreadsheet.NormalizeKeyword(names[catalog.LineA]), spreadsheet.NormalizeKeyword(names[catalog.LineB])
	lines := enumeration[catalog.Line]{
		hint:            "The lines are named under Manufacturer in the console.",
		valuesByKeyword: map[string]catalog.Line{"linea": catalog.LineA, "lineb": catalog.LineB},
	}
	if keywordA == keywordB || keywordA == "" || keywordB == "" {
		// Names such as "Pro" and "Pro+" have one keyword, so they cannot identify a line.
		names = map[catalog.Line]string{catalog.LineA: string(catalog.LineA), catalog.LineB: string(catalog.LineB)}
	} else {
		lines.valuesByKeyword[keywordA], lines.valuesByKeyword[keywordB] = catalog.LineA, catalog.LineB
	}
	lines.choices = names[catalog.LineA] + " or " + names[catalog.LineB]
	return newParsedColumn("line", 12, func(row *productRow) *catalog.Line { return &row.Line },
		func(line catalog.Line) string { return names[line] }, lines.parse)
}

func newWeightColumn(usesDecimalPoint bool) column[productRow] {
	formatWeight := func(weight *float64) string {
		if weight == nil {
			return ""
		}
		return strconv.FormatFloat(*weight, 'f', -1, 64)
	}
	parseWeight := func(cell string) (*float64, error) {
		if cell == "" {
			return nil, nil
		}
		weight, err := parseDecimal(cell, usesDecimalPoint)
		return &weight, err
	}
	result := newParsedColumn(weightColumn, 9, func(row *productRow) **float64 { return &row.weight }, formatWeight, parseWeight)
	result.IsNumeric = true
	return result
}

// newActiveColumn ignores an empty cell, so that a blank never discontinues a product.
func newActiveColumn() column[productRow] {
	result := newParsedColumn("active", 8, func(row *productRow) *bool { return &row.Active }, formatBoolean, parseBoolean)
	parseFilledCell := result.parse
	result.parse = func(row *productRow, cell string) error {
		if cell == "" {
			return nil
		}
		return parseFilledCell(row, cell)
	}
	return result
}
