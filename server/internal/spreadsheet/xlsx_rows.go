package spreadsheet

import (
	"bytes"
	"context"
	"errors"
	"fmt"

	"github.com/xuri/excelize/v2"
	"golang.org/x/sync/errgroup"
)

const storedRowBufferSize = 64

// workbookReader opens a workbook twice. An excelize iterator yields either displayed or stored values, resolveCell
// needs both, and the two passes, which are most of an import's time, run concurrently only if they share no File.
type workbookReader struct {
	*excelize.File
	storedValues *excelize.File
}

// rowVisitor receives the rows of a sheet in ascending order, including the empty ones.
type rowVisitor func(rowNumber int, cells []string) error

func openWorkbook(content []byte) (*workbookReader, error) {
	options := excelize.Options{UnzipSizeLimit: MaxUnzippedBytes, ShortDatePattern: "yyyy-mm-dd"}
	displayedValues, err := excelize.OpenReader(bytes.NewReader(content), options)
	if err != nil {
		return nil, errUnreadableWorkbook
	}
	options.RawCellValue = true
	storedValues, err := excelize.OpenReader(bytes.NewReader(content), options)
	if err != nil {
		return nil, errors.Join(errUnreadableWorkbook, displayedValues.Close())
	}
	return &workbookReader{File: displayedValues, storedValues: storedValues}, nil
}

// Close removes the temporary files of both passes.
func (workbook *workbookReader) Close() error {
	return errors.Join(workbook.File.Close(), workbook.storedValues.Close())
}

// scanSheet calls visit with the resolved cells of each row up to lastRowNumber.
func (workbook *workbookReader) scanSheet(sheetName string, lastRowNumber int, visit rowVisitor) error {
	storedRows := make(chan []string, storedRowBufferSize)
	ctx, stopStoredPass := context.WithCancel(context.Background())
	var storedPass errgroup.Group
	storedPass.Go(func() error {
		defer close(storedRows)
		return scanRows(workbook.storedValues, sheetName, lastRowNumber, func(_ int, cells []string) error {
			select {
			case storedRows <- cells:
				return nil
			case <-ctx.Done():
				return ctx.Err()
			}
		})
	})
	err := scanRows(workbook.File, sheetName, lastRowNumber, func(rowNumber int, displayedCells []string) error {
		cells := <-storedRows
		for index := range min(len(cells), len(displayedCells)) {
			cells[index] = resolveCell(displayedCells[index], cells[index])
		}
		return visit(rowNumber, cells)
	})
	stopStoredPass()
	if storedErr := storedPass.Wait(); storedErr != nil && !errors.Is(storedErr, context.Canceled) {
		return storedErr
	}
	return err
}

// scanRows returns a panic as an error, because the stored pass runs in a goroutine that no caller can recover.
func scanRows(file *excelize.File, sheetName string, lastRowNumber int, visit rowVisitor) (err error) {
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("panic while reading sheet %q: %v", sheetName, cause)
		}
	}()
	rows, err := file.Rows(sheetName)
	if err != nil {
		return errUnreadableWorkbook
	}
	defer rows.Close()
	for rowNumber := 1; rowNumber <= lastRowNumber && rows.Next(); rowNumber++ {
		cells, err := rows.Columns()
		if err != nil {
			return errUnreadableWorkbook
		}
		if err := visit(rowNumber, cells); err != nil {
			return err
		}
	}
	if rows.Error() != nil {
		return errUnreadableWorkbook
	}
	return nil
}
