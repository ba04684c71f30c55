package catalog_test

import (
	"encoding/json"
	"os"
	"strings"
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/testutil/assert"
)

type barcodeCase struct {
	Name     string `json:"name"`
	Payload  string `json:"payload"`
	Expected string `json:"expected"`
}

func readBarcodeCases(t testing.TB) []barcodeCase {
	t.Helper()
	content, err := os.ReadFile("../../api/barcode_cases.json")
	if err != nil {
		t.Fatal(err)
	}
	var cases []barcodeCase
	if err := json.Unmarshal(content, &cases); err != nil || len(cases) == 0 {
		t.Fatalf("decode barcode_cases.json: %d cases, error %v", len(cases), err)
	}
	return cases
}

func TestNormalizeBarcodeMatchesTheTableSharedWithTheApp(t *testing.T) {
	for _, testCase := range readBarcodeCases(t) {
		t.Run(testCase.Name, func(t *testing.T) {
			assert.Equal(t, catalog.NormalizeBarcode(testCase.Payload), testCase.Expected)
		})
	}
}

func TestNormalizeTypedBarcode(t *testing.T) {
	cases := []barcodeCase{
		{"UPC-A without its leading zero", "40000000129", "00040000000129"},
		{"UPC-A as printed under the bars", "0 40000 00012 9", "00040000000129"},
		{"UPC-A with hyphens", "0-40000-00012-9", "00040000000129"},
		{"no-break spaces", "\u00a0040000000129\u00a0", "00040000000129"},
		{"a short numeric code keeps its hyphen", "2000-0011", "2000-0011"},
	}
	for _, testCase := range cases {
		t.Run(testCase.Name, func(t *testing.T) {
			assert.Equal(t, catalog.NormalizeTypedBarcode(testCase.Payload), testCase.Expected)
		})
	}
}

// A barcode that validation accepts must be found by scanning it, with or without a symbology prefix.
func FuzzNormalizeBarcode(f *testing.F) {
	for _, testCase := range readBarcodeCases(f) {
		f.Add(testCase.Payload)
	}
	f.Fuzz(func(t *testing.T, payload string) {
		key := catalog.NormalizeBarcode(payload)
		assert.Equal(t, key, strings.ToUpper(strings.TrimSpace(key)))

		upserts := withProducts(createProduct("p1", func(product *catalog.Product) { product.Barcodes = []string{payload} }))
		if len(listFieldErrors(t, catalog.Records{}, upserts)) > 0 {
			return
		}
		for _, storedKey := range normalizeRecords(t, upserts).Products[0].Barcodes {
			assert.Equal(t, catalog.NormalizeBarcode(storedKey), storedKey)
			assert.Equal(t, catalog.NormalizeBarcode("]C0"+strings.ToLower(storedKey)+"\r\n"), storedKey)
		}
	})
}

func TestBarcodeKeysAreFormattedAsPrinted(t *testing.T) {
	actual := catalog.FormatBarcodes([]string{"00000096385074", "00040000000129", "02100000001255", "10040000000126", "00-AZ"})

	assert.Equal(t, actual, []string{"96385074", "040000000129", "2100000001255", "10040000000126", "00-AZ"})
}
