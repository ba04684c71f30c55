package importer

import (
	"slices"
	"strconv"

	"rimwise/server/internal/spreadsheet"
)

// column maps one spreadsheet column to a field of the record type T.
type column[T any] struct {
	spreadsheet.ColumnLayout
	format func(record *T) string
	// parse leaves record unchanged when it fails. It must not modify a slice that record shares with the stored record.
	parse func(record *T, cell string) error
}

func newTextColumn[T any](name string, width float64, getField func(*T) *string) column[T] {
	return column[T]{
		ColumnLayout: spreadsheet.ColumnLayout{Name: name, Width: width},
		format:       func(record *T) string { return *getField(record) },
		parse: func(record *T, cell string) error {
			*getField(record) = cell
			return nil
		},
	}
}

// newParsedColumn returns a column whose cell converts to and from the field's type V.
func newParsedColumn[T, V any](
	name string, width float64, getField func(*T) *V, format func(V) string, parse func(string) (V, error),
) column[T] {
	return column[T]{
		ColumnLayout: spreadsheet.ColumnLayout{Name: name, Width: width},
		format:       func(record *T) string { return format(*getField(record)) },
		parse: func(record *T, cell string) error {
			value, err := parse(cell)
			if err == nil {
				*getField(record) = value
			}
			return err
		},
	}
}

func newIntegerColumn[T any](name string, getField func(*T) *int) column[T] {
	result := newParsedColumn(name, 10, getField, strconv.Itoa, parseInteger)
	result.IsNumeric = true
	return result
}

// newIdentifierColumn returns a text column for a value that spreadsheet applications mistake for a date or a number.
func newIdentifierColumn[T any](name string, width float64, getField func(*T) *string) column[T] {
	return newParsedColumn(name, width, getField, formatText, parseIdentifier)
}

// acceptPlaceholders makes an optional column read "n/a" and the like as an empty cell.
func (c column[T]) acceptPlaceholders() column[T] {
	parse := c.parse
	c.parse = func(record *T, cell string) error {
		if isPlaceholder(cell) {
			cell = ""
		}
		return parse(record, cell)
	}
	return c
}

func formatText[V ~string](value V) string {
	return string(value)
}

// findColumn returns the index of the named column among a row's cells, or -1.
func findColumn(table spreadsheet.Table, name string) int {
	return slices.IndexFunc(table.Columns, func(candidate spreadsheet.Column) bool { return candidate.Name == name })
}

// getCell returns "" when the index is -1.
func getCell(row spreadsheet.Row, index int) string {
	if index < 0 {
		return ""
	}
	return row.Cells[index]
}

// rowParser applies the cells of a table's rows to records.
type rowParser[T any] struct {
	// columns has the order of a row's cells.
	columns []column[T]
}

func newRowParser[T any](table spreadsheet.Table, columns []column[T]) rowParser[T] {
	parser := rowParser[T]{columns: make([]column[T], len(table.Columns))}
	for _, candidate := range columns {
		if index := findColumn(table, candidate.Name); index >= 0 {
			parser.columns[index] = candidate
		}
	}
	return parser
}

// parseRow sets the fields of record that the row has columns for. A cell that equals the exported form of the stored
// record's field is not parsed, so importing an export is exact. stored is nil for a new record.
func (parser rowParser[T]) parseRow(row spreadsheet.Row, record, stored *T) (problems []spreadsheet.Problem) {
	for index, current := range parser.columns {
		cell := row.Cells[index]
		if stored != nil && cell == current.format(stored) {
			continue
		}
		err := checkErrorValue(cell)
		if err == nil {
			err = current.parse(record, cell)
		}
		if err != nil {
			problems = append(problems, spreadsheet.Problem{RowNumber: row.Number, ColumnName: current.Name, Message: err.Error()})
		}
	}
	return problems
}

func (parser rowParser[T]) listChanges(before, after *T) (changes []CellChange) {
	for _, current := range parser.columns {
		if change := (CellChange{current.Name, current.format(before), current.format(after)}); change.Before != change.After {
			changes = append(changes, change)
		}
	}
	return changes
}
