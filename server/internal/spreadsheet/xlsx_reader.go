package spreadsheet

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"
)

// excelPrecision is the number of significant digits that Excel keeps.
const excelPrecision = 15

var (
	errUnreadableWorkbook = Problem{Message: "The file is damaged, or it isn’t an Excel workbook. Save it again as .xlsx or CSV."}

	// A fraction needs its whole part to match, because a date can also be displayed as 1/4.
	displayedNumberPattern = regexp.MustCompile(`^ *-?([\d,]*\.?\d*(E[+-]\d+)?|\d+ +\d+/\d+) *$`)
	zeroPaddedPattern      = regexp.MustCompile(`^0\d+$`)
)

func readXLSX(content []byte, requested []RequestedColumn) (table Table, err error) {
	hasMergedCells, err := inspectArchive(content)
	if err != nil {
		return Table{}, err
	}
	workbook, err := openWorkbook(content)
	if err != nil {
		return Table{}, err
	}
	defer func() { err = errors.Join(err, workbook.Close()) }()

	source, err := findSheet(workbook, requested)
	if err != nil {
		return Table{}, err
	}
	if table, err = newTable(source.header); err != nil {
		return Table{}, err
	}
	table.UsesDecimalPoint = true

	var merges verticalMerges
	if hasMergedCells {
		if merges, err = listVerticalMerges(workbook.File, source.sheetName); err != nil {
			return Table{}, errUnreadableWorkbook
		}
	}
	err = workbook.scanSheet(source.sheetName, excelize.TotalRows, func(rowNumber int, cells []string) error {
		if rowNumber <= source.rowNumber {
			return nil
		}
		return table.appendRow(rowNumber, merges.fillCells(rowNumber, cells))
	})
	return table, err
}

// sheetHeader is the header of a worksheet.
type sheetHeader struct {
	header
	sheetName string
}

// findSheet returns the only visible sheet that has a header. Sheets with an identifying column rule out the others.
func findSheet(workbook *workbookReader, requested []RequestedColumn) (sheetHeader, error) {
	candidates, err := listSheetHeaders(workbook, requested)
	if err != nil {
		return sheetHeader{}, err
	}
	if slices.ContainsFunc(candidates, func(sheet sheetHeader) bool { return sheet.identifiesSheet }) {
		candidates = slices.DeleteFunc(candidates, func(sheet sheetHeader) bool { return !sheet.identifiesSheet })
	}
	switch len(candidates) {
	case 0:
		return sheetHeader{}, newMissingHeaderProblem(requested)
	case 1:
		return candidates[0], nil
	default:
		return sheetHeader{}, Problem{Message: fmt.Sprintf(
			"The sheets “%s” and “%s” both have columns to import. Combine them, or hide one.",
			candidates[0].sheetName, candidates[1].sheetName)}
	}
}

// listSheetHeaders returns the header of each visible sheet that has one.
func listSheetHeaders(workbook *workbookReader, requested []RequestedColumn) ([]sheetHeader, error) {
	if workbook.SheetCount == 0 {
		return nil, errUnreadableWorkbook
	}
	var headers []sheetHeader
	for _, sheetName := range workbook.GetSheetList() {
		if isVisible, err := workbook.GetSheetVisible(sheetName); err != nil || !isVisible {
			continue
		}
		var best header
		err := workbook.scanSheet(sheetName, headerSearchRowCount, func(rowNumber int, cells []string) error {
			if candidate := parseHeader(rowNumber, cells, requested); candidate.outranks(best) {
				best = candidate
			}
			return nil
		})
		if err != nil {
			return nil, err
		}
		if best.isFound() {
			headers = append(headers, sheetHeader{best, sheetName})
		}
	}
	return headers, nil
}

// resolveCell returns the displayed text, unless a number format has rounded, grouped or abbreviated the stored number.
// Leading zeros that a format adds are kept, because they belong to a part number or barcode.
func resolveCell(displayed, stored string) string {
	if displayed == stored || !displayedNumberPattern.MatchString(displayed) {
		return displayed
	}
	number, err := strconv.ParseFloat(stored, 64)
	if err != nil {
		return stored
	}
	number, _ = strconv.ParseFloat(strconv.FormatFloat(number, 'e', excelPrecision-1, 64), 64) // Parses its own output.
	text := strconv.FormatFloat(number, 'f', -1, 64)
	if zeroPaddedPattern.MatchString(displayed) && strings.TrimLeft(displayed, "0") == text {
		return displayed
	}
	return text
}
