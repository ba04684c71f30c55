// Package spreadsheet reads and writes tables of text as CSV and XLSX. It knows nothing about the catalog.
package spreadsheet

import (
	"bytes"
	"fmt"
)

// Limits on a file that Read accepts.
const (
	MaxFileBytes     = 20 << 20
	MaxUnzippedBytes = 200 << 20
	MaxRowCount      = 200_000
)

// Table is the data below a file's header row.
type Table struct {
	// Columns are the requested columns that the file has, in the file's order.
	Columns []Column
	// IgnoredHeaders are the headers that match no requested column.
	IgnoredHeaders []string
	// Rows excludes empty rows and the rows that Problems describes.
	Rows     []Row
	Problems []Problem
	// UsesDecimalPoint is true when the file's format implies that "1.250" is a decimal number.
	UsesDecimalPoint bool
}

// RequestedColumn is a column that Read looks for.
type RequestedColumn struct {
	Name string
	// Aliases are other headers for the column. They apply only when no header is Name.
	Aliases []string
	// IdentifiesSheet marks a column that tells a workbook's data sheet from other sheets that share some headers with it.
	IdentifiesSheet bool
}

// Column is a requested column that the header contains.
type Column struct {
	Name  string
	index int
	// header is the file's own text for the column.
	header string
}

// Row is one data row. Number counts from 1, as a spreadsheet application displays it.
type Row struct {
	Number int
	// Cells holds one trimmed value for each of Table.Columns.
	Cells []string
}

// Problem is a defect of a file, with a Message for the editor. RowNumber is 0 when it concerns the whole file, and
// ColumnName is empty when it concerns a whole row.
type Problem struct {
	RowNumber  int
	ColumnName string
	Message    string
}

func (problem Problem) Error() string {
	switch {
	case problem.RowNumber == 0:
		return problem.Message
	case problem.ColumnName == "":
		return fmt.Sprintf("Row %d: %s", problem.RowNumber, problem.Message)
	default:
		return fmt.Sprintf("Row %d, %s: %s", problem.RowNumber, problem.ColumnName, problem.Message)
	}
}

// ErrFileTooLarge reports content of more than MaxFileBytes.
var ErrFileTooLarge = Problem{
	Message: fmt.Sprintf("The file is larger than %d MB. Split it into smaller files.", MaxFileBytes>>20),
}

var (
	errTooManyRows = Problem{Message: "The file has more than 200,000 rows. Delete unused rows, or split it into smaller files."}

	zipSignature          = []byte("PK\x03\x04")
	compoundFileSignature = []byte("\xd0\xcf\x11\xe0")
)

// Read extracts the requested columns from a CSV or XLSX file. The encoding applies to CSV only. When the file is
// unusable as a whole, the error is a Problem.
func Read(content []byte, encoding Encoding, requested []RequestedColumn) (Table, error) {
	switch {
	case len(content) > MaxFileBytes:
		return Table{}, ErrFileTooLarge
	case bytes.HasPrefix(content, zipSignature):
		return readXLSX(content, requested)
	case bytes.HasPrefix(content, compoundFileSignature):
		return Table{}, Problem{Message: "This is an old .xls workbook, or it has a password. Save it as .xlsx without a password."}
	default:
		return readCSV(content, encoding, requested)
	}
}
