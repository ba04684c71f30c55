package importer

import (
	"cmp"
	"fmt"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/spreadsheet"
)

func planProducts(table spreadsheet.Table, stored *snapshot) *plan {
	result := newPlan(catalog.KindProduct, table)
	parser := newRowParser(table, listProductColumns(stored.manufacturer, table.UsesDecimalPoint))
	storedProducts := stored.indexProductsByPartNumber()
	partNumberIndex := findColumn(table, partNumberColumn)
	rowNumbersByKey := make(map[string]int, len(table.Rows))
	var previousRows []*productRow

	for _, row := range table.Rows {
		partNumber := row.Cells[partNumberIndex]
		key := catalog.NormalizePartNumber(partNumber)
		if firstRowNumber, isDuplicate := rowNumbersByKey[key]; isDuplicate && key != "" {
			result.addProblem(row.Number, partNumberColumn, newCellError(partNumber,
				fmt.Sprintf("is on both row %d and row %d. Keep one of them.", firstRowNumber, row.Number)).Error())
			continue
		}
		rowNumbersByKey[key] = row.Number

		var previous *productRow
		current := productRow{Product: catalog.Product{Material: catalog.MaterialNone, Active: true}}
		if product := storedProducts[key]; product != nil {
			previous = new(newProductRow(*product))
			current = *previous
		}
		result.problems = append(result.problems, parser.parseRow(row, &current, previous)...)
		if previous != nil {
			current.PartNumber = previous.PartNumber
		}
		result.checkUnit(table, row, current, previous)

		result.upserts.Products = append(result.upserts.Products, current.buildProduct())
		result.rowNumbers = append(result.rowNumbers, row.Number)
		previousRows = append(previousRows, previous)
	}

	result.addClipStyles(stored.clipStyles)
	result.countUnmatchableClips()
	result.getLabel = func(index int) string {
		product := &result.upserts.Products[index]
		return product.PartNumber + " · " + product.Name
	}
	result.listChanges = func(index int) []CellChange {
		return parser.listChanges(previousRows[index], new(newProductRow(result.upserts.Products[index])))
	}
	return result
}

// checkUnit keeps a weight from being read in a unit that its row does not state.
func (p *plan) checkUnit(table spreadsheet.Table, row spreadsheet.Row, current productRow, previous *productRow) {
	weightIndex := findColumn(table, weightColumn)
	switch {
	case !isPlaceholder(getCell(row, weightIndex)) && isPlaceholder(getCell(row, findColumn(table, unitColumn))):
		p.addProblem(row.Number, unitColumn, "A weight needs a unit. Enter g or oz.")
	case weightIndex < 0 && previous != nil && current.weight != nil && current.NominalUnit != previous.NominalUnit:
		p.addProblem(row.Number, unitColumn, "To change the unit, add a weight column with the weight in that unit.")
	}
}

// addClipStyles creates a clip style for each code that the products name and the catalog lacks.
func (p *plan) addClipStyles(storedStyles []catalog.ClipStyle) {
	storedByCode := indexRecords(storedStyles, func(style catalog.ClipStyle) string { return style.Code })
	indexesByCode := map[string]int{}
	for productIndex, product := range p.upserts.Products {
		code := catalog.NormalizeClipStyleCode(product.ClipStyleCode)
		if code == "" || storedByCode[code] != nil {
			continue
		}
		if _, isListed := indexesByCode[code]; !isListed {
			indexesByCode[code] = len(p.newClipStyles)
			p.newClipStyles = append(p.newClipStyles, NewClipStyle{Code: code, FirstRowNumber: p.rowNumbers[productIndex]})
			p.upserts.ClipStyles = append(p.upserts.ClipStyles, catalog.ClipStyle{Code: code, Name: code})
		}
		p.newClipStyles[indexesByCode[code]].ProductCount++
	}
}

func (p *plan) countUnmatchableClips() {
	for index, product := range p.upserts.Products {
		if product.Active && product.Category == catalog.CategoryClip && (product.ClipStyleCode == "" || len(product.RimTypes) == 0) {
			p.unmatchableClips.Count++
			p.unmatchableClips.FirstRowNumber = cmp.Or(p.unmatchableClips.FirstRowNumber, p.rowNumbers[index])
		}
	}
}
