package console

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/testutil/assert"
)

func TestSavingAnUntouchedFormChangesNothing(t *testing.T) {
	_, client := startSeededServer(t)
	paths := []string{
		zincWeightFormPath, "/products/edit?id=hammer", accordRuleFormPath, "/clip-styles/edit?id=P%2FT",
		gaugeGuideFormPath, "/policies/edit?id=returns-policy", orderDeskFormPath, "/manufacturer",
	}

	for _, path := range paths {
		page := client.saveForm(path, nil)

		assert.Equal(t, path+": "+page.getText(".notice-success"), path+": There were no changes to save.")
	}
}

func TestEmptyNewFormMarksItsRequiredFields(t *testing.T) {
	_, client := startSeededServer(t)
	expectedByPath := map[string][]string{
		"/products/new":    {"partNumber", "name", "category", "boxQty", "line"},
		"/fitment/new":     {"make", "model", "yearFrom", "yearTo", "rimType", "clipStyleCode"},
		"/clip-styles/new": {"code", "name"},
		"/articles/new":    {"title", "bodyMarkdown"},
		"/contacts/new":    {"name"},
	}

	for path, expected := range expectedByPath {
		page := client.submitForm(client.get(path), nil)

		var actual []string
		for _, message := range page.Find(".field-error:not(:empty)").EachIter() {
			actual = append(actual, strings.TrimSuffix(message.AttrOr("id", ""), "-error"))
		}
		assert.Equal(t, actual, expected)
	}
}

func TestInvalidFormKeepsEverySubmittedValue(t *testing.T) {
	_, client := startSeededServer(t)
	formPage := client.get(zincWeightFormPath)
	expected := formPage.readFormValues()
	expected.Set("boxQty", "a dozen")
	expected.Set("name", `"><script>alert(1)</script>`)
	expected.Set("description", "\r\n</textarea> & more")
	expected.Set("imageUrl", "/images/just-uploaded")

	page := client.submitForm(formPage, expected)

	assert.Equal(t, page.Status, http.StatusUnprocessableEntity)
	assert.Equal(t, page.readFormValues(), expected)
}

func TestParseErrorPreventsAnOtherwiseValidSave(t *testing.T) {
	server, client := startSeededServer(t)

	page := client.submitForm(client.get(zincWeightFormPath), url.Values{"weightGrams": {"1,25"}, "name": {"Renamed"}})

	product, err := server.Catalog.GetProduct(t.Context(), "zinc-weight")
	assert.NoError(t, err)
	assert.Equal(t, page.getFieldError("weightGrams"), "Enter a number, such as 25 or 1.25.")
	assert.Equal(t, product.Name, "Zinc clip-on")
}

func TestDatabaseFailureDuringSaveKeepsTheSubmittedValues(t *testing.T) {
	server, client := startSeededServer(t)
	formPage := client.get(orderDeskFormPath)
	server.db.MustExec("ALTER TABLE contacts ADD CONSTRAINT reject_update CHECK (region = 'Midwest')")

	page := client.submitForm(formPage, url.Values{"region": {"Northeast"}})

	assert.Equal(t, page.Status, http.StatusInternalServerError)
	assert.Equal(t, page.readFormValues().Get("region"), "Northeast")
}

func TestUpdateWithoutAVersionIsRefused(t *testing.T) {
	_, client := startSeededServer(t)

	page := client.submitForm(client.get(orderDeskFormPath), url.Values{"version": {"0"}, "name": {"Overwritten"}})

	assert.Equal(t, page.Status, http.StatusBadRequest)
}

func TestOversizedFormIsRefused(t *testing.T) {
	_, client := startSeededServer(t)

	page := client.post("/contacts/new", url.Values{"name": {strings.Repeat("x", maxFormBytes)}})

	assert.Equal(t, page.getText("h1"), "That form couldn’t be read")
}

func TestConfirmationIsShownOnce(t *testing.T) {
	_, client := startSeededServer(t)

	savedPage := client.saveForm(orderDeskFormPath, url.Values{"region": {"West"}})
	reloadedPage := client.get(orderDeskFormPath)

	assert.Contains(t, savedPage.getText(".notice-success"), "Your changes were saved.")
	assert.Equal(t, reloadedPage.getText(".notice-success"), "")
}

func TestNewContactIsStored(t *testing.T) {
	server, client := startSeededServer(t)

	client.saveForm("/contacts/new", url.Values{
		"name": {"Hotline"}, "region": {"Canada"}, "email": {"help@example.com"}, "phone": {"800-555-0101"},
	})

	contacts, err := server.Catalog.ListContacts(t.Context(), catalog.PageQuery{Search: "Hotline", Limit: 1})
	assert.NoError(t, err)
	actual := contacts.Items[0]
	assert.Equal(t, []string{actual.Region, actual.Email, actual.Phone}, []string{"Canada", "help@example.com", "800-555-0101"})
}

func TestNewClipStyleCannotOverwriteAnExistingCode(t *testing.T) {
	_, client := startSeededServer(t)

	page := client.submitForm(client.get("/clip-styles/new"), url.Values{"code": {"mc"}, "name": {"Replacement"}})

	assert.Contains(t, page.getFieldError("code"), "already")
}

func TestRenamedLineAppearsInTheProductList(t *testing.T) {
	_, client := startSeededServer(t)

	client.saveForm("/manufacturer", url.Values{"lineAName": {"Summit"}})

	assert.Contains(t, client.get("/products?q=AZ-MC125").getText("tbody"), "Summit")
}
