package importer

import (
	"cmp"
	"fmt"
	"slices"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/spreadsheet"
)

// maxMessageLength bounds a validation message, which can quote a cell of any length.
const maxMessageLength = 1000

// columnNamesByField holds the record fields whose column has another name.
var columnNamesByField = map[string]string{
	"weightGrams": weightColumn,
	"nominalUnit": unitColumn,
	"productIds":  partNumbersColumn,
}

// plan is the upserts that a table asks for, with what is needed to relate their results to its rows.
type plan struct {
	kind             catalog.Kind
	table            spreadsheet.Table
	upserts          catalog.Records
	newClipStyles    []NewClipStyle
	unmatchableClips UnmatchableClips
	problems         []spreadsheet.Problem
	// rowNumbers, getLabel and listChanges are indexed like the upserts of kind.
	rowNumbers  []int
	getLabel    func(index int) string
	listChanges func(index int) []CellChange
}

func newPlan(kind catalog.Kind, table spreadsheet.Table) *plan {
	table.Rows = nil // The plan outlives the parsing, and the cells of a large file take tens of megabytes.
	return &plan{kind: kind, table: table, problems: table.Problems}
}

func (p *plan) addProblem(rowNumber int, columnName, message string) {
	p.problems = append(p.problems, spreadsheet.Problem{RowNumber: rowNumber, ColumnName: columnName, Message: message})
}

// addFieldErrors adds the write path's errors, except for cells that already have a problem.
func (p *plan) addFieldErrors(fieldErrors []catalog.FieldError) {
	isReported := map[spreadsheet.Problem]bool{}
	for _, problem := range p.problems {
		isReported[spreadsheet.Problem{RowNumber: problem.RowNumber, ColumnName: problem.ColumnName}] = true
	}
	for _, fieldError := range fieldErrors {
		problem := p.locateFieldError(fieldError)
		if isReported[problem] {
			continue
		}
		problem.Message = fmt.Sprintf("%.*s", maxMessageLength, fieldError.Message)
		if fieldError.Kind == p.kind && fieldError.OtherIndex != catalog.NoIndex {
			problem.Message += fmt.Sprintf(" See row %d.", p.rowNumbers[fieldError.OtherIndex])
		} else if findColumn(p.table, problem.ColumnName) < 0 {
			problem.Message += " The file has no such column."
		}
		p.problems = append(p.problems, problem)
	}
}

func (p *plan) locateFieldError(fieldError catalog.FieldError) spreadsheet.Problem {
	if fieldError.Kind == catalog.KindClipStyle {
		return spreadsheet.Problem{RowNumber: p.newClipStyles[fieldError.Index].FirstRowNumber, ColumnName: "clipStyleCode"}
	}
	return spreadsheet.Problem{
		RowNumber:  p.rowNumbers[fieldError.Index],
		ColumnName: cmp.Or(columnNamesByField[fieldError.Field], fieldError.Field),
	}
}

func (p *plan) buildReport(result catalog.BatchResult) Report {
	report := Report{Summary: Summary{Version: result.Version, IgnoredHeaders: p.table.IgnoredHeaders}}
	if len(p.problems) > 0 {
		slices.SortStableFunc(p.problems, func(a, b spreadsheet.Problem) int { return cmp.Compare(a.RowNumber, b.RowNumber) })
		report.Problems = p.problems
		return report
	}
	report.NewClipStyles, report.UnmatchableClips = p.newClipStyles, p.unmatchableClips
	report.Rows = make([]RowResult, len(p.rowNumbers))
	for index, outcome := range result.Outcomes[p.kind] {
		row := RowResult{RowNumber: p.rowNumbers[index], Status: outcome.Status, Label: p.getLabel(index)}
		switch outcome.Status {
		case catalog.StatusAdded:
			report.AddedCount++
		case catalog.StatusChanged:
			report.ChangedCount++
			row.Changes = p.listChanges(index)
		case catalog.StatusUnchanged:
			report.UnchangedCount++
		}
		report.Rows[index] = row
	}
	return report
}
