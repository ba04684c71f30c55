package importer

import (
	"bytes"
	"errors"
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/spreadsheet"
)

func newFuzzSnapshot() *snapshot {
	return &snapshot{
		manufacturer: catalog.Manufacturer{LineAName: "Apex", LineBName: "Forge"},
		clipStyles:   []catalog.ClipStyle{{Code: "MC", Name: "MC"}},
		products: []catalog.Product{{
			ID: "p1", PartNumber: "P1", Name: "Clip", Line: catalog.LineA, Category: catalog.CategoryClip, BoxQty: 25,
			Material: catalog.MaterialZinc, WeightGrams: new(5.0), NominalUnit: catalog.UnitGram,
		}},
		partNumbersByID: map[string]string{"p1": "P1"},
		rules: []rule{{
			ID: "r1", Make: "Ford", Model: "F-150", YearFrom: 2015, YearTo: 2025, RimType: catalog.RimAlloy, ClipStyleCode: "MC",
		}},
	}
}

// FuzzRowParser checks that every row of any file becomes an upsert or a problem, and that exporting the upserts of an
// accepted file yields the same number of rows.
func FuzzRowParser(f *testing.F) {
	f.Add([]byte("partNumber,name,line,category,boxQty,weight,unit,barcodes\nP2,\"a, b\",Apex,clip,25,1.25,oz,40000000129|X\n"), false)
	f.Add([]byte("\ufeffTitle\r\nPart Number;weight;unit;rimTypes;active;clipStyleCode\r\np1;1,250;g;steel,alloy;yes;zz\r\n"), false)
	f.Add([]byte("id\tmake\tmodel\tyearFrom\tyearTo\trimType\tpartNumbers\nr1\tFord\t'=F\t2015\t2020\tany\tP1\n"), true)
	f.Add([]byte("make,model,yearFrom,yearTo,rimType,note\nford,f150,2015,2025,alloy,17\" rim\nSaab,3-Sep,1,,x,\"open"), true)

	f.Fuzz(func(t *testing.T, content []byte, isFitment bool) {
		subject := Products
		if isFitment {
			subject = Fitment
		}
		table, err := spreadsheet.Read(content, spreadsheet.UTF8, listRequestedColumns(subject))
		if err == nil {
			err = checkTable(subject, table)
		}
		if err != nil {
			if _, isProblem := errors.AsType[spreadsheet.Problem](err); !isProblem {
				t.Fatalf("actual error %v, expected a Problem", err)
			}
			return
		}

		stored := newFuzzSnapshot()
		changes := buildPlan(subject, table, stored)

		assertEveryRowIsAccountedFor(t, table, changes)
		if len(changes.problems) == 0 && subject == Products {
			stored.products = changes.upserts.Products
			assertExportHasRowCount(t, stored, len(table.Rows))
		}
	})
}

func assertEveryRowIsAccountedFor(t *testing.T, table spreadsheet.Table, changes *plan) {
	t.Helper()
	isAccountedFor := map[int]bool{}
	for _, rowNumber := range changes.rowNumbers {
		isAccountedFor[rowNumber] = true
	}
	for _, problem := range changes.problems {
		isAccountedFor[problem.RowNumber] = true
	}
	for _, row := range table.Rows {
		if !isAccountedFor[row.Number] {
			t.Errorf("row %d has neither an upsert nor a problem", row.Number)
		}
	}
}

func assertExportHasRowCount(t *testing.T, stored *snapshot, expected int) {
	t.Helper()
	var exported bytes.Buffer
	if err := spreadsheet.Write(&exported, spreadsheet.CSV, buildSheet(Products, stored)); err != nil {
		t.Fatalf("write export: %v", err)
	}
	table, err := spreadsheet.Read(exported.Bytes(), spreadsheet.UTF8, listRequestedColumns(Products))
	if actual := len(table.Rows); err != nil || actual != expected {
		t.Errorf("export has %d rows and error %v, expected %d rows", actual, err, expected)
	}
}
