package spreadsheet

import (
	"cmp"
	"slices"

	"github.com/xuri/excelize/v2"
)

// verticalMerge is a range of merged cells that spans several rows. Only its first cell stores the value.
type verticalMerge struct {
	columnIndex    int
	firstRowNumber int
	lastRowNumber  int
	value          string
}

// verticalMerges is sorted by firstRowNumber.
type verticalMerges []verticalMerge

func listVerticalMerges(workbook *excelize.File, sheetName string) (verticalMerges, error) {
	ranges, err := workbook.GetMergeCells(sheetName, true)
	if err != nil {
		return nil, err
	}
	var merges verticalMerges
	for _, mergedRange := range ranges {
		columnNumber, firstRowNumber, err := excelize.CellNameToCoordinates(mergedRange.GetStartAxis())
		if err != nil {
			return nil, err
		}
		_, lastRowNumber, err := excelize.CellNameToCoordinates(mergedRange.GetEndAxis())
		if err != nil {
			return nil, err
		}
		if lastRowNumber > firstRowNumber {
			merges = append(merges, verticalMerge{
				columnIndex: columnNumber - 1, firstRowNumber: firstRowNumber, lastRowNumber: lastRowNumber,
			})
		}
	}
	slices.SortFunc(merges, func(a, b verticalMerge) int { return cmp.Compare(a.firstRowNumber, b.firstRowNumber) })
	return merges, nil
}

// fillCells copies each merged value into the rows below its first. Rows must be passed in ascending order.
func (merges *verticalMerges) fillCells(rowNumber int, cells []string) []string {
	for len(*merges) > 0 && (*merges)[0].lastRowNumber < rowNumber {
		*merges = (*merges)[1:]
	}
	if len(cells) == 0 {
		return cells
	}
	for index := range *merges {
		merge := &(*merges)[index]
		if merge.firstRowNumber > rowNumber {
			break
		}
		if merge.lastRowNumber < rowNumber {
			continue
		}
		cells = append(cells, make([]string, max(0, merge.columnIndex+1-len(cells)))...)
		if merge.firstRowNumber == rowNumber {
			merge.value = cells[merge.columnIndex]
		}
		cells[merge.columnIndex] = merge.value
	}
	return cells
}
