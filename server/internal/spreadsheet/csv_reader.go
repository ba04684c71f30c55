package spreadsheet

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
)

var (
	delimiters      = []rune{',', ';', '\t', '|'}
	newlineReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

func readCSV(content []byte, encoding Encoding, requested []RequestedColumn) (Table, error) {
	decoded, err := encoding.decode(content)
	if err != nil {
		return Table{}, fmt.Errorf("decode CSV as %s: %w", encoding, err)
	}
	// A byte order mark selects a decoder that passes invalid UTF-8 through.
	text := newlineReplacer.Replace(strings.ToValidUTF8(string(decoded), "\ufffd"))

	source, delimiter := findCSVHeader(text, requested)
	if !source.isFound() {
		return Table{}, newMissingHeaderProblem(requested)
	}
	table, err := newTable(source)
	if err != nil {
		return Table{}, err
	}
	table.UsesDecimalPoint = delimiter == ','
	if err := appendCSVRows(&table, source, newRecordReader(text, delimiter)); err != nil {
		return Table{}, err
	}
	return table, nil
}

// findCSVHeader returns the row and the delimiter that yield the most requested columns.
func findCSVHeader(text string, requested []RequestedColumn) (best header, bestDelimiter rune) {
	for _, delimiter := range delimiters {
		reader := newRecordReader(text, delimiter)
		for {
			rowNumber, cells, err := reader.readRecord()
			if errors.Is(err, io.EOF) || rowNumber > headerSearchRowCount {
				break
			}
			if candidate := parseHeader(rowNumber, cells, requested); candidate.outranks(best) {
				best, bestDelimiter = candidate, delimiter
			}
		}
	}
	return best, bestDelimiter
}

func appendCSVRows(table *Table, source header, reader *recordReader) error {
	for {
		rowNumber, cells, err := reader.readRecord()
		switch {
		case errors.Is(err, io.EOF):
			return nil
		case rowNumber <= source.rowNumber:
			continue
		case err != nil:
			err = table.appendProblem(Problem{
				RowNumber: rowNumber,
				Message:   `A quotation mark isn’t closed, or text follows the closing one. Inside a quoted cell, write " as "".`,
			})
		case len(cells) > source.cellCount && slices.ContainsFunc(cells, isFilled):
			err = table.appendProblem(Problem{RowNumber: rowNumber, Message: fmt.Sprintf(
				"This row has %d cells, but the header has %d. Put quotation marks around a cell that contains %q.",
				len(cells), source.cellCount, string(reader.csv.Comma))})
		default:
			err = table.appendRow(rowNumber, cells)
		}
		if err != nil {
			return err
		}
	}
}

func isFilled(cell string) bool {
	return trimCell(cell) != ""
}

// recordReader numbers CSV records as spreadsheet rows: an empty line counts, a line break inside a cell does not.
type recordReader struct {
	text              string
	csv               *csv.Reader
	previousRowNumber int
}

func newRecordReader(text string, delimiter rune) *recordReader {
	return &recordReader{text: text, csv: newCSVReader(text, delimiter)}
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	// With a tab delimiter, TrimLeadingSpace would drop empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

// readRecord returns the next record, whose cells are valid until the next call. Reading can continue after any error
// except io.EOF.
func (reader *recordReader) readRecord() (rowNumber int, cells []string, err error) {
	startOffset := reader.csv.InputOffset()
	cells, err = reader.csv.Read()
	consumedText := reader.text[startOffset:reader.csv.InputOffset()]
	recordText := strings.TrimLeft(consumedText, "\n")
	reader.previousRowNumber += len(consumedText) - len(recordText) + 1
	if errors.Is(err, csv.ErrBareQuote) {
		cells, err = parseRecordWithBareQuote(recordText, reader.csv.Comma)
	}
	return reader.previousRowNumber, cells, err
}

// parseRecordWithBareQuote accepts a quotation mark in an unquoted cell, as in 12" gauge. LazyQuotes is limited to this
// one record, because for a whole file it would let an unclosed quotation mark merge the following rows.
func parseRecordWithBareQuote(recordText string, delimiter rune) ([]string, error) {
	reader := newCSVReader(recordText, delimiter)
	reader.LazyQuotes = true
	cells, err := reader.Read()
	if err == nil && strings.HasSuffix(cells[len(cells)-1], "\n") {
		return nil, csv.ErrQuote
	}
	return cells, err
}
