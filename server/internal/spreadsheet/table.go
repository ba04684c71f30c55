package spreadsheet

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

// appendRow adds the requested cells of a row, unless they are all empty or repeat the header.
func (table *Table) appendRow(rowNumber int, fileCells []string) error {
	cells := make([]string, len(table.Columns))
	isEmpty := true
	for index, column := range table.Columns {
		if column.index < len(fileCells) {
			cells[index] = unescapeFormula(trimCell(fileCells[column.index]))
			isEmpty = isEmpty && cells[index] == ""
		}
	}
	if isEmpty || slices.EqualFunc(cells, table.Columns, isColumnHeader) {
		return nil
	}
	if index := slices.IndexFunc(cells, hasDecodingError); index >= 0 {
		return table.appendProblem(Problem{
			RowNumber: rowNumber, ColumnName: table.Columns[index].Name,
			Message: "This text isn’t valid in the chosen encoding. Save the file as CSV UTF-8, " +
				"or choose Windows-1252 if Excel saved it as plain CSV.",
		})
	}
	table.Rows = append(table.Rows, Row{Number: rowNumber, Cells: cells})
	return table.checkRowCount()
}

func (table *Table) appendProblem(problem Problem) error {
	table.Problems = append(table.Problems, problem)
	return table.checkRowCount()
}

func (table *Table) checkRowCount() error {
	if len(table.Rows)+len(table.Problems) > MaxRowCount {
		return errTooManyRows
	}
	return nil
}

func isColumnHeader(cell string, column Column) bool {
	return strings.EqualFold(cell, column.header)
}

func hasDecodingError(cell string) bool {
	return strings.Contains(cell, string(utf8.RuneError))
}

// trimCell removes surrounding whitespace and invisible characters, such as a zero-width space.
func trimCell(cell string) string {
	return strings.TrimFunc(cell, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character) || character == '\u200b' || character == '\ufeff'
	})
}
