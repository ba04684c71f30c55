package importer

import (
	"slices"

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
	Version          catalog.Version
	AddedCount       int
	ChangedCount     int
	UnchangedCount   int
	NewClipStyles    []NewClipStyle
	IgnoredHeaders   []string
	UnmatchableClips UnmatchableClips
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

// UnmatchableClips counts the rows that leave an active clip-on weight without a clip style or a rim type. A fitment rule
// finds such a weight only by listing it.
type UnmatchableClips struct {
	Count          int
	FirstRowNumber int
}

// ColumnProblems counts the problems of one column.
type ColumnProblems struct {
	Count int
	First spreadsheet.Problem
}

// groupProblemsByColumn returns one group for each column that has problems, in the order of their first problems.
func groupProblemsByColumn(problems []spreadsheet.Problem) (groups []ColumnProblems) {
	for _, problem := range problems {
		index := slices.IndexFunc(groups, func(group ColumnProblems) bool { return group.First.ColumnName == problem.ColumnName })
		if index < 0 {
			groups = append(groups, ColumnProblems{Count: 1, First: problem})
		} else {
			groups[index].Count++
		}
	}
	return groups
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
