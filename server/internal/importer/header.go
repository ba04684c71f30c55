package importer

import (
	"fmt"

	"rimwise/server/internal/spreadsheet"
)

// headerAliases holds the other headers that identify a column: the console's labels, and common names that have only
// one meaning.
var headerAliases = map[Subject]map[string][]string{
	Products: {
		partNumberColumn: {"Part #", "Part no", "Item number", "Item no", "SKU"},
		"name":           {"Product name"},
		"line":           {"Product line"},
		unitColumn:       {"Weight unit", "Stamped in"},
		"boxQty":         {"Box quantity", "Pieces per box", "Qty per box", "Per box"},
		"rimTypes":       {"Rim type", "Suits these rims"},
		"barcodes":       {"Barcode", "UPC", "EAN", "GTIN"},
		"clipStyleCode":  {"Clip style"},
		"active":         {"Available to order"},
	},
	Fitment: {
		"yearFrom":        {"First year", "From year", "Start year"},
		"yearTo":          {"Last year", "To year", "End year"},
		"trim":            {"Trims", "Submodel"},
		"rimType":         {"Rim", "Wheel type"},
		"clipStyleCode":   {"Clip style"},
		"tapeRecommended": {"Tape"},
		partNumbersColumn: {"Specific products"},
		"note":            {"Note for technicians"},
	},
}

// ruleKeyColumnNames are required in a file without an id column. An absent trim column means no trim.
var ruleKeyColumnNames = []string{"make", "model", "yearFrom", "yearTo", "rimType"}

// ListColumnNames returns the columns of subject in the order of an export.
func ListColumnNames(subject Subject) []string {
	var names []string
	for _, layout := range buildSheet(subject, &snapshot{}).Columns {
		names = append(names, layout.Name)
	}
	return names
}

func listRequestedColumns(subject Subject) []spreadsheet.RequestedColumn {
	var columns []spreadsheet.RequestedColumn
	for _, name := range ListColumnNames(subject) {
		columns = append(columns, spreadsheet.RequestedColumn{
			Name:            name,
			Aliases:         headerAliases[subject][name],
			IdentifiesSheet: name == partNumberColumn || name == "make",
		})
	}
	return columns
}

// checkTable reports a table that has no rows, or lacks the columns that identify a record.
func checkTable(subject Subject, table spreadsheet.Table) error {
	keyColumnNames, otherSubject := []string{partNumberColumn}, Fitment
	if subject == Fitment {
		keyColumnNames, otherSubject = ruleKeyColumnNames, Products
		if findColumn(table, idColumn) >= 0 {
			keyColumnNames = nil
		}
	}
	for _, name := range keyColumnNames {
		if findColumn(table, name) < 0 {
			return spreadsheet.Problem{Message: fmt.Sprintf(
				"The header has no %s column. Give that name to the column that holds it. If this is a %[2]s file, import it as %[2]s.",
				name, otherSubject)}
		}
	}
	if len(table.Rows) == 0 && len(table.Problems) == 0 {
		return spreadsheet.Problem{Message: "The file has no rows below its header."}
	}
	return nil
}
