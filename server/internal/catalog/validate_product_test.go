package catalog_test

import (
	"math"
	"strings"
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/testutil/assert"
)

func setBarcodes(barcodes ...string) func(*catalog.Product) {
	return func(product *catalog.Product) { product.Barcodes = barcodes }
}

func setWeight(grams float64, unit catalog.WeightUnit) func(*catalog.Product) {
	return func(product *catalog.Product) { product.WeightGrams, product.NominalUnit = &grams, unit }
}

func setImageURL(imageURL string) func(*catalog.Product) {
	return func(product *catalog.Product) { product.ImageURL = imageURL }
}

func TestProductValidation(t *testing.T) {
	const weightError = "weightGrams: The weight must be more than 0 and at most 100 kg."
	const imageError = "imageUrl: The image address must start with https:// and have no spaces, or be an uploaded image."
	const ownedBarcodeError = "barcodes: The barcode 040000000129 already belongs to PN-stored (Weight)."
	stored := withProducts(createProduct("stored", setBarcodes("040000000129")))

	cases := []struct {
		name     string
		edit     func(*catalog.Product)
		expected string
	}{
		{"valid with a weight", setWeight(5, catalog.UnitGram), ""},
		{"valid with a text barcode", setBarcodes("12E5"), ""},
		{"valid with an uploaded image", setImageURL("/images/abc.png"), ""},
		{"blank part number", func(product *catalog.Product) { product.PartNumber = " " }, "partNumber: Enter the part number."},
		{
			"part number of another product", func(product *catalog.Product) { product.PartNumber = " pn-STORED" },
			"partNumber: This part number already belongs to PN-stored (Weight).",
		},
		{
			"part number with a list separator", func(product *catalog.Product) { product.PartNumber = "MC-0,25" },
			"partNumber: A part number cannot contain a comma, a semicolon or |.",
		},
		{
			"long name", func(product *catalog.Product) { product.Name = strings.Repeat("é", 201) },
			"name: The name has 201 characters. The limit is 200.",
		},
		{
			"invalid UTF-8", func(product *catalog.Product) { product.Name = "Caf\xe9" },
			"name: The name contains a damaged character (�). Type it again.",
		},
		{
			"unknown category", func(product *catalog.Product) { product.Category = "bead" },
			"category: The category must be clip, adhesive, tool or other.",
		},
		{
			"unknown rim type", func(product *catalog.Product) { product.RimTypes = []catalog.RimType{"wire"} },
			"rimTypes: The rim type must be steel, alloy or any.",
		},
		{
			"empty box", func(product *catalog.Product) { product.BoxQty = 0 },
			"boxQty: Enter the pieces per box, from 1 to 100000.",
		},
		{"zero weight", setWeight(0, catalog.UnitGram), weightError},
		{"weight that is not a number", setWeight(math.NaN(), catalog.UnitGram), weightError},
		{"weight without a unit", setWeight(5, ""), "nominalUnit: Choose the unit of the weight."},
		{"EAN-13 spelling of another product's barcode", setBarcodes("0040000000129"), ownedBarcodeError},
		{"GS1-128 spelling of another product's barcode", setBarcodes("]C1010004000000012910LOT7"), ownedBarcodeError},
		{"11-digit spelling of another product's barcode", setBarcodes("40000000129"), ownedBarcodeError},
		{
			"two barcodes on one line", setBarcodes("040000100027 2100000001255"),
			"barcodes: “040000100027 2100000001255” is several barcodes. Put each on a line of its own.",
		},
		{
			"wrong check digit", setBarcodes("040000000120"),
			"barcodes: The barcode 040000000120 has a wrong check digit. Compare it with the label.",
		},
		{
			"barcode in scientific notation", setBarcodes("1.23457E+11"),
			"barcodes: The barcode 1.23457E+11 was shortened to scientific notation by a spreadsheet, which lost digits. " +
				"Format the column as text and enter the barcode again.",
		},
		{"barcode outside ASCII", setBarcodes("É1"), "barcodes: The barcode É1 contains characters that a barcode cannot have."},
		{
			"unknown clip style", func(product *catalog.Product) { product.ClipStyleCode = "zz" },
			"clipStyleCode: There is no clip style ZZ. Check the code, or add the clip style first.",
		},
		{
			"unknown article", func(product *catalog.Product) { product.ArticleIDs = []string{"gone"} },
			"articleIds: A linked article has been deleted. Check the links and save again.",
		},
		{"image from plain http", setImageURL("http://example.com/a.png"), imageError},
		{"image with a script scheme", setImageURL("javascript:alert(1)"), imageError},
		{"image path outside /images", setImageURL("/images/../console"), imageError},
		{"image without a host", setImageURL("https:///a.png"), imageError},
		{
			"id with a slash", func(product *catalog.Product) { product.ID = "a/b" },
			"id: An id has up to 64 letters, digits, dots and hyphens. Leave it empty for a new product.",
		},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, formatErrors(t, stored, withProducts(createProduct("p1", testCase.edit))), testCase.expected)
		})
	}
}

func TestCollisionWithinABatchNamesBothRecords(t *testing.T) {
	upserts := withProducts(createProduct("p1"), createProduct("p2", setBarcodes("A1")), createProduct("p3", setBarcodes("a1")))

	assert.Equal(t, listFieldErrors(t, catalog.Records{}, upserts), []catalog.FieldError{{
		Kind: catalog.KindProduct, Index: 2, OtherIndex: 1, Field: "barcodes",
		Message: "The barcode A1 already belongs to PN-p2 (Weight).",
	}})
}

func TestBarcodeCanMoveBetweenProductsInOneBatch(t *testing.T) {
	stored := withProducts(createProduct("p1", setBarcodes("A1")))
	upserts := withProducts(createProduct("p2", setBarcodes("A1")), createProduct("p1"))

	assert.Equal(t, formatErrors(t, stored, upserts), "")
}
