package spreadsheet

import (
	"fmt"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

const (
	// headerSearchRowCount is the number of leading rows among which the header must be.
	headerSearchRowCount = 50
	// minHeaderColumnCount keeps a title that contains one column name from being taken for the header.
	minHeaderColumnCount = 2

	maxIgnoredHeaderCount  = 100
	maxIgnoredHeaderLength = 80
)

// header is a row whose cells name requested columns.
type header struct {
	rowNumber      int
	cellCount      int
	columns        []Column
	ignoredHeaders []string
}

// NormalizeKeyword returns the comparison key of a header or an enumerated value: its letters and digits, in lower case.
func NormalizeKeyword(text string) string {
	return strings.Map(func(character rune) rune {
		if !unicode.IsLetter(character) && !unicode.IsDigit(character) {
			return -1
		}
		return unicode.ToLower(character)
	}, text)
}

func parseHeader(rowNumber int, cells, columnNames []string) header {
	namesByKeyword := make(map[string]string, len(columnNames))
	for _, name := range columnNames {
		namesByKeyword[NormalizeKeyword(name)] = name
	}
	result := header{rowNumber: rowNumber, cellCount: len(cells)}
	for index, cell := range cells {
		if name, isRequested := namesByKeyword[NormalizeKeyword(cell)]; isRequested {
			result.columns = append(result.columns, Column{Name: name, index: index})
		} else if text := trimCell(cell); text != "" && len(result.ignoredHeaders) < maxIgnoredHeaderCount {
			result.ignoredHeaders = append(result.ignoredHeaders, fmt.Sprintf("%.*s", maxIgnoredHeaderLength, text))
		}
	}
	return result
}

// outranks reports whether candidate is a header and names more columns than other.
func (candidate header) outranks(other header) bool {
	return len(candidate.columns) >= minHeaderColumnCount && len(candidate.columns) > len(other.columns)
}

func (candidate header) isFound() bool {
	return len(candidate.columns) > 0
}

func newMissingHeaderProblem(columnNames []string) Problem {
	return Problem{Message: fmt.Sprintf(
		"No header row was found. One of the first %d rows must name at least two of these columns: %s.",
		headerSearchRowCount, strings.Join(columnNames, ", "))}
}

func newTable(source header) (Table, error) {
	for index, column := range source.columns {
		if slices.ContainsFunc(source.columns[:index], func(other Column) bool { return other.Name == column.Name }) {
			return Table{}, Problem{
				RowNumber: source.rowNumber, ColumnName: column.Name,
				Message: "The header has this column twice. Delete or rename one of them.",
			}
		}
	}
	return Table{Columns: source.columns, IgnoredHeaders: source.ignoredHeaders}, nil
}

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
	return len(cell) >= len(column.Name) && NormalizeKeyword(cell) == NormalizeKeyword(column.Name)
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
