package main

import (
	"bufio"
	"fmt"
	"io"
	"strings"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/importer"
)

// printImportReport prints the problems, or else the totals. A dry run also lists each added and changed row.
func printImportReport(w io.Writer, report importer.Report, isDryRun bool) error {
	output := bufio.NewWriter(w)
	if len(report.IgnoredHeaders) > 0 {
		fmt.Fprintf(output, "Ignored columns: %s\n", strings.Join(report.IgnoredHeaders, ", "))
	}
	for _, problem := range report.Problems {
		fmt.Fprintln(output, problem.Error())
	}
	if len(report.Problems) > 0 {
		return output.Flush()
	}

	if isDryRun {
		printImportRows(output, report.Rows)
	}
	for _, style := range report.NewClipStyles {
		fmt.Fprintf(output, "NEW CLIP STYLE %s (first on row %d; products: %d). Check that it is not a typo.\n",
			style.Code, style.FirstRowNumber, style.ProductCount)
	}
	if clips := report.UnmatchableClips; clips.Count > 0 {
		fmt.Fprintf(output, "Clip-on weights without a clip style or rim type: %d (first on row %d). Fitment rules do not find them.\n",
			clips.Count, clips.FirstRowNumber)
	}
	fmt.Fprintf(output, "%d added, %d changed, %d unchanged. ", report.AddedCount, report.ChangedCount, report.UnchangedCount)
	switch {
	case isDryRun:
		fmt.Fprintln(output, "Dry run: nothing was written.")
	case report.HasChanges():
		fmt.Fprintf(output, "Published as catalog version %d.\n", report.Version.Number)
	default:
		fmt.Fprintf(output, "The catalog stays at version %d.\n", report.Version.Number)
	}
	return output.Flush()
}

func printImportRows(output io.Writer, rows []importer.RowResult) {
	for _, row := range rows {
		if row.Status == catalog.StatusUnchanged {
			continue
		}
		fmt.Fprintf(output, "Row %d %s: %s\n", row.RowNumber, row.Status, row.Label)
		for _, change := range row.Changes {
			fmt.Fprintf(output, "  %s: %q -> %q\n", change.ColumnName, change.Before, change.After)
		}
	}
}
