package importer

import (
	"cmp"
	"context"
	"io"
	"slices"
	"strings"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/spreadsheet"
)

// Export writes every record of subject. Importing the result changes nothing. It reads the catalog before it writes,
// so a database error leaves w untouched.
func Export(ctx context.Context, store CatalogStore, subject Subject, format spreadsheet.Format, w io.Writer) error {
	stored, err := readSnapshot(ctx, store, subject)
	if err != nil {
		return err
	}
	slices.SortFunc(stored.products, func(a, b catalog.Product) int { return strings.Compare(a.PartNumber, b.PartNumber) })
	slices.SortFunc(stored.rules, compareRules)
	return spreadsheet.Write(w, format, buildSheet(subject, stored))
}

// WriteTemplate writes the header of subject. It has no example rows, which an editor could import by mistake.
func WriteTemplate(subject Subject, format spreadsheet.Format, w io.Writer) error {
	return spreadsheet.Write(w, format, buildSheet(subject, &snapshot{}))
}

func compareRules(a, b rule) int {
	return cmp.Or(
		strings.Compare(a.Make, b.Make),
		strings.Compare(a.Model, b.Model),
		cmp.Compare(a.YearFrom, b.YearFrom),
		cmp.Compare(a.YearTo, b.YearTo),
		strings.Compare(a.Trim, b.Trim),
		cmp.Compare(a.RimType, b.RimType),
	)
}

func buildSheet(subject Subject, stored *snapshot) spreadsheet.Sheet {
	if subject == Fitment {
		return newSheet("Fitment", listFitmentColumns(stored), stored.rules)
	}
	rows := make([]productRow, len(stored.products))
	for index, product := range stored.products {
		rows[index] = newProductRow(product)
	}
	return newSheet("Products", listProductColumns(stored.manufacturer, true), rows)
}

func newSheet[T any](name string, columns []column[T], records []T) spreadsheet.Sheet {
	sheet := spreadsheet.Sheet{Name: name}
	for _, current := range columns {
		sheet.Columns = append(sheet.Columns, current.ColumnLayout)
	}
	sheet.Rows = func(yield func([]string) bool) {
		cells := make([]string, len(columns))
		for recordIndex := range records {
			for index, current := range columns {
				cells[index] = current.format(&records[recordIndex])
			}
			if !yield(cells) {
				return
			}
		}
	}
	return sheet
}
