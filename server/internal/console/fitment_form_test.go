package console

import (
	"fmt"
	"net/url"
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/testutil/assert"
)

func TestNewRuleIsStored(t *testing.T) {
	server, client := startSeededServer(t)

	client.saveForm("/fitment/new", url.Values{
		"make": {"Toyota"}, "model": {"Camry"}, "trim": {"SE"}, "yearFrom": {"2018"}, "yearTo": {"2024"}, "rimType": {"any"},
		"clipStyleCode": {"MC"}, "tapeRecommended": {"true"}, "note": {"Thin flange."}, "productIds": {"zinc-weight"},
	})

	rules, err := server.Catalog.ListVehicleRules(t.Context(), 2020, "Toyota", "Camry")
	assert.NoError(t, err)
	assert.Equal(t, rules[0], catalog.FitmentRule{
		ID: rules[0].ID, Version: rules[0].Version,
		Make: "Toyota", Model: "Camry", Trim: "SE", YearFrom: 2018, YearTo: 2024, RimType: catalog.RimAny,
		ClipStyleCode: "MC", TapeRecommended: true, Note: "Thin flange.", ProductIDs: []string{"zinc-weight"},
	})
}

func TestReversedYearsAreReportedBesideTheLastYear(t *testing.T) {
	_, client := startSeededServer(t)

	page := client.submitForm(client.get(accordRuleFormPath), url.Values{"yearTo": {"2010"}})

	assert.Contains(t, page.getFieldError("yearTo"), "before the first year")
}

func TestRuleFormWarnsWhenTheRuleYieldsNoProducts(t *testing.T) {
	_, client := startSeededServer(t)

	page := client.get("/fitment/edit?id=f150-rule")

	assert.Equal(t, page.getText("aside .notice strong"), "No products to order")
}

func TestRuleFormHoldsOnlyTheSelectedProducts(t *testing.T) {
	_, client := startSeededServer(t)
	client.saveForm(accordRuleFormPath, url.Values{"productIds": {"hammer"}})

	page := client.get(accordRuleFormPath)

	assert.Equal(t, page.listTexts(".picker li"), []string{"FS-HAMMER · Weight hammer"})
}

func TestProductPickerLimitsItsResults(t *testing.T) {
	server, client := startSeededServer(t)
	var products []catalog.Product
	for index := range pickerResultLimit + 3 {
		products = append(products, catalog.Product{
			PartNumber: fmt.Sprint("BULK-", index), Name: "Valve", Line: catalog.LineA, Category: catalog.CategoryOther, BoxQty: 1,
		})
	}
	server.upsertRecords(catalog.Records{Products: products})

	page := client.get("/products/options?q=bulk")

	assert.Equal(t, page.Find("input[name=productIds]:not([checked])").Length(), pickerResultLimit)
	assert.Contains(t, page.getText("p"), "3 more matches")
}
