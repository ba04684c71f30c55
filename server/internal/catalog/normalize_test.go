package catalog_test

import (
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/testutil/assert"
)

func TestProductIsStoredInOneSpelling(t *testing.T) {
	typed := catalog.Product{
		ID: " p1 ", PartNumber: "\ufeffAZ\u2011MC025 ", Name: " Coated\u00a0 zinc\n clip ", Description: "One\r\nTwo\x00 ",
		Barcodes: []string{"040000000129", "", "0040000000129", "az-1"}, ClipStyleCode: " mc", Series: "Citroe\u0308n",
		RimTypes:    []catalog.RimType{catalog.RimAlloy, catalog.RimSteel, catalog.RimAlloy},
		WeightGrams: new(7.09), NominalUnit: catalog.UnitOunce,
	}

	actual := normalizeRecords(t, withProducts(typed)).Products[0]

	assert.Equal(t, actual, catalog.Product{
		ID: "p1", PartNumber: "AZ-MC025", Name: "Coated zinc clip", Description: "One\nTwo",
		Barcodes: []string{"00040000000129", "AZ-1"}, ClipStyleCode: "MC", Series: "Citroën", ArticleIDs: []string{},
		RimTypes:    []catalog.RimType{catalog.RimSteel, catalog.RimAlloy},
		WeightGrams: new(7.087375), NominalUnit: catalog.UnitOunce, Material: catalog.MaterialNone,
	})
}

func TestUnitWithoutAWeightIsDropped(t *testing.T) {
	actual := normalizeRecords(t, withProducts(catalog.Product{NominalUnit: catalog.UnitGram})).Products[0]

	assert.Equal(t, actual.NominalUnit, "")
}

func TestStampedWeightSurvivesConversion(t *testing.T) {
	for _, unit := range []catalog.WeightUnit{catalog.UnitGram, catalog.UnitOunce} {
		for thousandths := 1; thousandths <= 20_000; thousandths++ {
			expected := float64(thousandths) / 1000
			if actual := catalog.ConvertFromGrams(catalog.ConvertToGrams(expected, unit), unit); actual != expected {
				t.Fatalf("actual %v %s, expected %v", actual, unit, expected)
			}
		}
	}
}

func TestDashAsTrimMeansNoTrim(t *testing.T) {
	actual := normalizeRecords(t, withRules(catalog.FitmentRule{Trim: " - "})).FitmentRules[0]

	assert.Equal(t, actual.Trim, "")
}

func TestVehicleNamesCompareWithoutCaseSpacesOrHyphens(t *testing.T) {
	for _, spelling := range []string{"F-150", "f150", " F 150\t", "F\u2011150", "F–150"} {
		assert.Equal(t, catalog.NormalizeVehicleName(spelling), "f150")
	}
}
