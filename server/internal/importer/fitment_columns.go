package importer

import (
	"strings"

	"rimwise/server/internal/catalog"
)

const (
	idColumn          = "id"
	partNumbersColumn = "partNumbers"
)

var everyTrimSpellings = []string{"all", "all trims", "any", "*"}

type rule = catalog.FitmentRule

func listFitmentColumns(stored *snapshot) []column[rule] {
	return []column[rule]{
		newTextColumn(idColumn, 12, func(r *rule) *string { return &r.ID }),
		newIdentifierColumn("make", 16, func(r *rule) *string { return &r.Make }),
		newIdentifierColumn("model", 20, func(r *rule) *string { return &r.Model }),
		newIntegerColumn("yearFrom", func(r *rule) *int { return &r.YearFrom }),
		newIntegerColumn("yearTo", func(r *rule) *int { return &r.YearTo }),
		newParsedColumn("trim", 16, func(r *rule) *string { return &r.Trim }, formatText, parseTrim).acceptPlaceholders(),
		newParsedColumn("rimType", 10, func(r *rule) *catalog.RimType { return &r.RimType }, formatText, rimTypes.parse),
		newTextColumn("clipStyleCode", 14, func(r *rule) *string { return &r.ClipStyleCode }),
		newParsedColumn("tapeRecommended", 18, func(r *rule) *bool { return &r.TapeRecommended }, formatBoolean, parseBoolean),
		newPartNumbersColumn(stored).acceptPlaceholders(),
		newTextColumn("note", 60, func(r *rule) *string { return &r.Note }),
	}
}

// parseTrim reads "all" as no trim. As a trim's name it would match no vehicle.
func parseTrim(cell string) (string, error) {
	if containsFold(everyTrimSpellings, cell) {
		return "", nil
	}
	return parseIdentifier(cell)
}

// newPartNumbersColumn converts between part numbers and product ids.
func newPartNumbersColumn(stored *snapshot) column[rule] {
	idsByPartNumber := make(map[string]string, len(stored.partNumbersByID))
	for id, partNumber := range stored.partNumbersByID {
		idsByPartNumber[catalog.NormalizePartNumber(partNumber)] = id
	}

	formatPartNumbers := func(productIDs []string) string {
		partNumbers := make([]string, len(productIDs))
		for index, id := range productIDs {
			partNumbers[index] = stored.partNumbersByID[id]
		}
		return formatList(partNumbers)
	}
	parsePartNumbers := func(cell string) ([]string, error) {
		var productIDs, unknownPartNumbers []string
		for _, partNumber := range splitList(cell) {
			if id, isKnown := idsByPartNumber[catalog.NormalizePartNumber(partNumber)]; isKnown {
				productIDs = append(productIDs, id)
			} else {
				unknownPartNumbers = append(unknownPartNumbers, partNumber)
			}
		}
		if len(unknownPartNumbers) > 0 {
			return nil, newCellError(strings.Join(unknownPartNumbers, ", "),
				"isn’t in the catalog. Check the spelling, or import the products first.")
		}
		return productIDs, nil
	}
	return newParsedColumn(partNumbersColumn, 30, func(r *rule) *[]string { return &r.ProductIDs }, formatPartNumbers, parsePartNumbers)
}
