package importer

import (
	"rimwise/server/internal/catalog"
	"rimwise/server/internal/spreadsheet"
)

// Report describes what an import did, or in a dry run what it would do.
type Report struct {
	Summary
	// Rows is empty when there are problems.
	Rows []RowResult
	// Problems is sorted by row number.
	Problems []spreadsheet.Problem
}

// Summary is the part of a Report whose size does not depend on the row count.
type Summary struct {
	// Version is the catalog version after the import. For a dry run it is the version that the rows were compared with.
	Version        catalog.Version
	AddedCount     int
	ChangedCount   int
	UnchangedCount int
	NewClipStyles  []NewClipStyle
	IgnoredHeaders []string
}

// WriteCount returns the number of rows that add or change a record.
func (summary Summary) WriteCount() int {
	return summary.AddedCount + summary.ChangedCount
}

// HasChanges reports whether any row adds or changes a record.
func (summary Summary) HasChanges() bool {
	return summary.WriteCount() > 0
}

// NewClipStyle is a clip style that the import creates because products name its code.
type NewClipStyle struct {
	Code           string
	FirstRowNumber int
	ProductCount   int
}

// RowResult is the effect of one row.
type RowResult struct {
	RowNumber int
	Status    catalog.Status
	// Label names the record.
	Label string
	// Changes lists the cells that differ from the stored record. It is empty unless Status is changed.
	Changes []CellChange
}

// CellChange is one field before and after the import, as an export writes it.
type CellChange struct {
	ColumnName string
	Before     string
	After      string
}
