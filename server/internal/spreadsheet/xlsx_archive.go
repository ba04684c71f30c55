package spreadsheet

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io"
	"regexp"
)

var errUnzippedTooLarge = Problem{Message: fmt.Sprintf(
	"The workbook holds more than %d MB once unzipped. Save the sheet as CSV, or split it into smaller files.",
	MaxUnzippedBytes>>20)}

var errUncalculatedFormula = Problem{
	Message: "The workbook has formulas that were never calculated. Open it in Excel, save it and try again.",
}

// uncalculatedFormulaPattern matches a formula cell without a value. An empty value is a result only in a text cell,
// so the second alternative matches numeric cells.
var uncalculatedFormulaPattern = regexp.MustCompile(`</f></c>|<c( [rs]="\w+"| t="n")*><f[^<]*</f><v( ?/|></v)>`)

// inspectArchive enforces the limits and verifies the checksums before any XML is parsed: parsing is slow, and excelize
// treats a damaged sheet as a shorter one and an uncalculated formula as an empty cell. It also reports merged cells,
// which excelize lists only by loading a whole sheet into memory.
func inspectArchive(content []byte) (hasMergedCells bool, err error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return false, errUnreadableWorkbook
	}
	remainingBytes := uint64(MaxUnzippedBytes)
	for _, file := range archive.File {
		if file.UncompressedSize64 > remainingBytes {
			return false, errUnzippedTooLarge
		}
		remainingBytes -= file.UncompressedSize64
	}
	for _, file := range archive.File {
		part, err := readArchiveFile(file)
		if err != nil {
			return false, errUnreadableWorkbook
		}
		if bytes.Count(part, []byte("</row>")) > MaxRowCount+headerSearchRowCount {
			return false, errTooManyRows
		}
		if bytes.Contains(part, []byte("</f>")) && uncalculatedFormulaPattern.Match(part) {
			return false, errUncalculatedFormula
		}
		hasMergedCells = hasMergedCells || bytes.Contains(part, []byte("mergeCell "))
	}
	return hasMergedCells, nil
}

// readArchiveFile relies on archive/zip to fail when the data exceeds the declared size or has a wrong checksum.
func readArchiveFile(file *zip.File) ([]byte, error) {
	reader, err := file.Open()
	if err != nil {
		return nil, err
	}
	defer reader.Close()
	part := bytes.NewBuffer(make([]byte, 0, file.UncompressedSize64+bytes.MinRead))
	_, err = io.Copy(part, reader)
	return part.Bytes(), err
}
