package spreadsheet

import (
	"encoding/csv"
	"errors"
	"io"
	"iter"
	"strconv"

	"github.com/xuri/excelize/v2"
)

// Format is a file format. Its value is the file name extension.
type Format string

// The file formats.
const (
	CSV  Format = "csv"
	XLSX Format = "xlsx"
)

const (
	byteOrderMark = "\ufeff"
	// textNumberFormat is Excel's built-in "@" format, which keeps typed digits from becoming a number or a date.
	textNumberFormat = 49
)

// Sheet is a table to write.
type Sheet struct {
	Name    string
	Columns []ColumnLayout
	// Rows yields one cell for each of Columns.
	Rows iter.Seq[[]string]
}

// ColumnLayout describes a column to write. Width, in characters, and IsNumeric apply to XLSX only.
type ColumnLayout struct {
	Name      string
	Width     float64
	IsNumeric bool
}

// Write writes sheet with a header row. It escapes text that a spreadsheet application would evaluate as a formula.
func Write(w io.Writer, format Format, sheet Sheet) error {
	if format == XLSX {
		return writeXLSX(w, sheet)
	}
	return writeCSV(w, sheet)
}

func writeCSV(w io.Writer, sheet Sheet) error {
	if _, err := io.WriteString(w, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(w)
	writer.UseCRLF = true
	record := make([]string, len(sheet.Columns))
	for index, column := range sheet.Columns {
		record[index] = column.Name
	}
	if err := writer.Write(record); err != nil {
		return err
	}
	for cells := range sheet.Rows {
		for index, cell := range cells {
			record[index] = escapeFormula(cell)
		}
		if err := writer.Write(record); err != nil {
			return err
		}
	}
	writer.Flush()
	return writer.Error()
}

func writeXLSX(w io.Writer, sheet Sheet) (err error) {
	workbook := excelize.NewFile()
	defer func() { err = errors.Join(err, workbook.Close()) }()
	if err := workbook.SetSheetName(workbook.GetSheetName(0), sheet.Name); err != nil {
		return err
	}
	stream, err := workbook.NewStreamWriter(sheet.Name)
	if err != nil {
		return err
	}
	if err := writeXLSXHeader(workbook, stream, sheet.Columns); err != nil {
		return err
	}
	rowNumber := 1
	values := make([]any, len(sheet.Columns))
	for cells := range sheet.Rows {
		rowNumber++
		for index, cell := range cells {
			values[index] = convertToXLSXValue(cell, sheet.Columns[index])
		}
		if err := stream.SetRow("A"+strconv.Itoa(rowNumber), values); err != nil {
			return err
		}
	}
	if err := stream.Flush(); err != nil {
		return err
	}
	return workbook.Write(w)
}

// writeXLSXHeader sets the width and format of each column and writes a bold, frozen header row.
func writeXLSXHeader(workbook *excelize.File, stream *excelize.StreamWriter, columns []ColumnLayout) error {
	textStyle, err := workbook.NewStyle(&excelize.Style{NumFmt: textNumberFormat})
	if err != nil {
		return err
	}
	headerStyle, err := workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	if err != nil {
		return err
	}
	cells := make([]any, len(columns))
	for index, column := range columns {
		cells[index] = excelize.Cell{StyleID: headerStyle, Value: column.Name}
		if err := stream.SetColWidth(index+1, index+1, column.Width); err != nil {
			return err
		}
		if column.IsNumeric {
			continue
		}
		if err := stream.SetColStyle(index+1, index+1, textStyle); err != nil {
			return err
		}
	}
	if err := stream.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return err
	}
	return stream.SetRow("A1", cells)
}

func convertToXLSXValue(cell string, column ColumnLayout) any {
	if cell == "" {
		return nil
	}
	if column.IsNumeric {
		if number, err := strconv.ParseFloat(cell, 64); err == nil {
			return number
		}
	}
	return escapeFormula(cell)
}
