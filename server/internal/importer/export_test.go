package importer_test

import (
	"bytes"
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/importer"
	"rimwise/server/internal/spreadsheet"
	"rimwise/server/internal/testutil/assert"
)

// addAwkwardRecords adds values that a spreadsheet or the importer's own checks could misread.
func addAwkwardRecords(t *testing.T, sample sampleCatalog) {
	t.Helper()
	sample.upsert(t, catalog.Records{
		Manufacturer: &catalog.Manufacturer{Name: "Test", LineAName: "Pro", LineBName: "Pro+"},
		Products: []catalog.Product{{
			ID: "awkward", PartNumber: "1E+5", Name: "=cmd|' /C calc'!A0", Line: catalog.LineB, Category: catalog.CategoryOther,
			Description: "- first\n\n- \"second\"; ¼", Series: "#N/A", Barcodes: []string{"00123", "-X"},
			WeightGrams: new(catalog.ConvertToGrams(1.125, catalog.UnitOunce)), NominalUnit: catalog.UnitOunce, BoxQty: 1000,
		}},
		FitmentRules: []catalog.FitmentRule{{
			ID: "007", Make: "Saab", Model: "9-3", Trim: "2.0", YearFrom: 2003, YearTo: 2011, RimType: catalog.RimAny,
			ClipStyleCode: "IAW", ProductIDs: []string{"awkward"}, Note: "'@home",
		}},
	})
}

func TestImportingAnExportChangesNothing(t *testing.T) {
	sample := openSampleCatalog(t)
	addAwkwardRecords(t, sample)
	counts, err := sample.CountRecords(t.Context())
	assert.NoError(t, err)
	for subject, expectedCount := range map[importer.Subject]int{importer.Products: counts.Products, importer.Fitment: counts.FitmentRules} {
		for _, format := range []spreadsheet.Format{spreadsheet.CSV, spreadsheet.XLSX} {
			t.Run(string(subject)+" as "+string(format), func(t *testing.T) {
				var exported bytes.Buffer
				assert.NoError(t, importer.Export(t.Context(), sample, subject, format, &exported))

				report := sample.applyLines(t, subject, exported.String())

				assert.Equal(t, report.UnchangedCount, expectedCount)
				assert.Equal(t, sample.getVersionNumber(t), 3)
			})
		}
	}
}

func TestFilledTemplateImports(t *testing.T) {
	var template bytes.Buffer
	assert.NoError(t, importer.WriteTemplate(importer.Products, spreadsheet.CSV, &template))

	report := openSampleCatalog(t).previewLines(t, importer.Products, template.String()+"NEW-1,New,Apex,tool,,,,1,,,,,,,")

	assert.Equal(t, listStatuses(report), []catalog.Status{catalog.StatusAdded})
}
