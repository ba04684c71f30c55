package console

import (
	"fmt"
	"strings"
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/testutil/assert"
)

func TestListsApplySearchAndFilters(t *testing.T) {
	_, client := startSeededServer(t)
	expectedByPath := map[string][]string{
		"/products":                  {"AZ-MC125", "FS-HAMMER"},
		"/products?q=040000000129":   {"AZ-MC125"},
		"/products?line=lineB":       {"FS-HAMMER"},
		"/products?category=clip":    {"AZ-MC125"},
		"/products?issue=no-barcode": {"FS-HAMMER"},
		"/products?issue=no-picture": {"FS-HAMMER"},
		"/fitment?q=accord":          {"Honda Accord"},
		"/fitment?issue=no-products": {"Ford F-150"},
		"/fitment?issue=ended":       {"Ford F-150"},
		"/clip-styles?q=steel":       {"P/T"},
		"/articles":                  {"Using a rim gauge"},
		"/policies":                  {"Returns"},
		"/contacts?q=midwest":        {"Order desk"},
	}

	actualByPath := map[string][]string{}
	for path := range expectedByPath {
		actualByPath[path] = client.get(path).listTexts(".row-link")
	}

	assert.Equal(t, actualByPath, expectedByPath)
}

func TestNextPageKeepsTheSearch(t *testing.T) {
	server, client := startSeededServer(t)
	var contacts []catalog.Contact
	for index := range pageSize + 1 {
		contacts = append(contacts, catalog.Contact{Name: fmt.Sprintf("Sales %02d", index)})
	}
	server.upsertRecords(catalog.Records{Contacts: contacts})
	nextURL := client.get("/contacts?q=sales").Find("a[rel=next]").AttrOr("href", "")

	page := client.get(strings.TrimPrefix(nextURL, BasePath))

	assert.Equal(t, page.listTexts(".row-link"), []string{"Sales 25"})
	assert.Equal(t, page.getText(".pager p"), "26–26 of 26")
	assert.Equal(t, page.listTexts(".pager a[href]"), []string{"Previous"})
}

func TestInvalidPageNumberShowsTheFirstPage(t *testing.T) {
	_, client := startSeededServer(t)

	for _, pageNumber := range []string{"0", "-3", "two", "99999999999999999999"} {
		assert.Equal(t, client.get("/products?page="+pageNumber).getText(".pager p"), "1–2 of 2")
	}
}

func TestSearchWithoutMatchesOffersToShowAll(t *testing.T) {
	_, client := startSeededServer(t)

	page := client.get("/products?q=nonexistent")

	assert.Equal(t, page.getText(".empty-state h2, .empty-state a"), "Nothing matches Show all")
}

func TestEmptyListOffersTheNextAction(t *testing.T) {
	client := startServer(t).signIn()
	expectedByPath := map[string]string{
		"/products":    "Import products",
		"/fitment":     "Import fitment",
		"/clip-styles": "Add the first clip style",
		"/articles":    "Write the first article",
		"/policies":    "Write the first policy",
		"/contacts":    "Add the first contact",
	}

	for path, expected := range expectedByPath {
		assert.Equal(t, client.get(path).getText(".empty-state a"), expected)
	}
}

func TestProductRowShowsLabelsInsteadOfStoredValues(t *testing.T) {
	_, client := startSeededServer(t)

	page := client.get("/products?q=AZ-MC125")

	assert.Equal(t, page.listTexts("tbody td")[1:], []string{"Apex", "Clip-on weight", "MC", "1.25 oz", "25", "Available"})
}

func TestWeightLabelMatchesTheStamp(t *testing.T) {
	formatLabel := func(weight float64, unit catalog.WeightUnit) string {
		return formatWeightLabel(catalog.Product{WeightGrams: new(catalog.ConvertToGrams(weight, unit)), NominalUnit: unit})
	}

	actual := []string{formatLabel(1, "oz"), formatLabel(0.5, "oz"), formatLabel(0.125, "oz"), formatLabel(25, "g")}

	assert.Equal(t, actual, []string{"1.00 oz", "0.50 oz", "0.125 oz", "25 g"})
}
