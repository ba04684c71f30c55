package spreadsheet

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io"
)

var errUnzippedTooLarge = Problem{Message: fmt.Sprintf(
	"The workbook holds more than %d MB once unzipped. Save the sheet as CSV, or split it into smaller files.",
	MaxUnzippedBytes>>20)}

// inspectArchive enforces the limits and verifies the checksums before any XML is parsed: parsing is slow, and excelize
// treats a damaged sheet as a shorter one. It also reports merged cells, which excelize lists only by loading a whole
// sheet into memory.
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
