package spreadsheet

import (
	"fmt"
	"slices"
	"strings"
	"unicode"
)

const (
	// headerSearchRowCount is the number of leading rows among which the header must be.
	headerSearchRowCount = 50
	// minHeaderColumnCount keeps a title that contains one column name from being taken for the header.
	minHeaderColumnCount = 2

	maxIgnoredHeaderCount = 100
	maxHeaderLength       = 80
)

// header is a row whose cells name requested columns.
type header struct {
	rowNumber       int
	cellCount       int
	columns         []Column
	ignoredHeaders  []string
	identifiesSheet bool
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

func parseHeader(rowNumber int, cells []string, requested []RequestedColumn) header {
	keywords := make([]string, len(cells))
	for index, cell := range cells {
		keywords[index] = NormalizeKeyword(cell)
	}
	columnsByKeyword := map[string]RequestedColumn{}
	for _, column := range requested {
		spellings := []string{column.Name}
		if !slices.Contains(keywords, NormalizeKeyword(column.Name)) {
			spellings = column.Aliases
		}
		for _, spelling := range spellings {
			columnsByKeyword[NormalizeKeyword(spelling)] = column
		}
	}

	result := header{rowNumber: rowNumber, cellCount: len(cells)}
	for index, cell := range cells {
		text := fmt.Sprintf("%.*s", maxHeaderLength, trimCell(cell))
		if column, isRequested := columnsByKeyword[keywords[index]]; isRequested {
			result.columns = append(result.columns, Column{Name: column.Name, index: index, header: text})
			result.identifiesSheet = result.identifiesSheet || column.IdentifiesSheet
		} else if text != "" && len(result.ignoredHeaders) < maxIgnoredHeaderCount {
			result.ignoredHeaders = append(result.ignoredHeaders, text)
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

func newMissingHeaderProblem(requested []RequestedColumn) Problem {
	columnNames := make([]string, len(requested))
	for index, column := range requested {
		columnNames[index] = column.Name
	}
	return Problem{Message: fmt.Sprintf(
		"No header row was found. One of the first %d rows must name at least two of these columns: %s.",
		headerSearchRowCount, strings.Join(columnNames, ", "))}
}

func newTable(source header) (Table, error) {
	for index, column := range source.columns {
		firstIndex := slices.IndexFunc(source.columns, func(other Column) bool { return other.Name == column.Name })
		if firstIndex < index {
			return Table{}, Problem{
				RowNumber: source.rowNumber, ColumnName: column.Name,
				Message: fmt.Sprintf("The header has this column twice, as “%s” and “%s”. Delete or rename one of them.",
					source.columns[firstIndex].header, column.header),
			}
		}
	}
	return Table{Columns: source.columns, IgnoredHeaders: source.ignoredHeaders}, nil
}
