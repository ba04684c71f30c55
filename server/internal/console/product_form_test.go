package console

import (
	"net/url"
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/testutil/assert"
)

func TestNewProductIsStored(t *testing.T) {
	server, client := startSeededServer(t)

	client.saveForm("/products/new", url.Values{
		"partNumber": {"FS-T025"}, "name": {"Steel strip"}, "description": {"Twelve segments."}, "line": {"lineB"},
		"category": {"adhesive"}, "material": {"steel"}, "weightGrams": {" 0.25 "}, "nominalUnit": {"oz"},
		"boxQty": {"30"}, "rimTypes": {"any"}, "barcodes": {"0 40000 10002 7\r\n\r\nfs-t025\r\n"}, "series": {"Strips"},
		"articleIds": {"gauge-guide"}, "imageUrl": {"/images/strip"},
	})

	products, err := server.Catalog.FindProductsByPartNumber(t.Context(), []string{"FS-T025"})
	assert.NoError(t, err)
	actual := products[0]
	assert.Equal(t, actual, catalog.Product{
		ID: actual.ID, Version: actual.Version, UpdatedAt: actual.UpdatedAt,
		PartNumber: "FS-T025", Name: "Steel strip", Description: "Twelve segments.", Line: catalog.LineB,
		Category: catalog.CategoryAdhesive, Material: catalog.MaterialSteel, WeightGrams: new(7.087375),
		NominalUnit: catalog.UnitOunce, BoxQty: 30, RimTypes: []catalog.RimType{catalog.RimAny},
		Barcodes: []string{"00040000100027", "FS-T025"}, Series: "Strips", ArticleIDs: []string{"gauge-guide"},
		ImageURL: "/images/strip", Active: true,
	})
}

func TestProductFormShowsBarcodesAsPrinted(t *testing.T) {
	_, client := startSeededServer(t)

	actual := client.get(zincWeightFormPath).readFormValues().Get("barcodes")

	assert.Equal(t, actual, "040000000129\r\n2000000000015\r\nAZ-MC125")
}

func TestBarcodeOfAnotherProductNamesThatProduct(t *testing.T) {
	_, client := startSeededServer(t)

	page := client.submitForm(client.get("/products/edit?id=hammer"), url.Values{"barcodes": {"0040000000129"}})

	assert.Contains(t, page.getFieldError("barcodes"), "AZ-MC125")
}

func TestWeightWithoutAUnitIsRefused(t *testing.T) {
	_, client := startSeededServer(t)

	page := client.submitForm(client.get("/products/edit?id=hammer"), url.Values{"weightGrams": {"5"}})

	assert.Contains(t, page.getFieldError("nominalUnit"), "unit")
}

func TestDuplicateOfAProductStartsWithoutItsUniqueFields(t *testing.T) {
	_, client := startSeededServer(t)

	values := client.get("/products/new?from=zinc-weight").readFormValues()

	assert.Equal(t, []string{values.Get("partNumber"), values.Get("barcodes"), values.Get("name")}, []string{"", "", "Zinc clip-on"})
}

func TestUnselectedChoicesAreReportedWithoutStoredValues(t *testing.T) {
	client := startServer(t).signIn()

	page := client.submitForm(client.get("/products/new"), nil)

	assert.Equal(t, page.listTexts("fieldset .field-error"), []string{"Choose the category.", "Choose the line."})
}
