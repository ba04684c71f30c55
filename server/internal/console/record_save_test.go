package console

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"rimwise/server/internal/catalog"
)

func TestSavingAnUntouchedFormChangesNothing(t *testing.T) {
	_, client := startSeededServer(t)
	paths := []string{
		zincWeightFormPath, "/products/edit?id=hammer", accordRuleFormPath, "/clip-styles/edit?id=P%2FT",
		gaugeGuideFormPath, "/policies/edit?id=returns-policy", orderDeskFormPath, "/manufacturer",
	}

	for _, path := range paths {
		page := client.saveForm(path, nil)

		assertEqual(t, path+": "+page.getText(".notice-success"), path+": There were no changes to save.")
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
		assertEqual(t, actual, expected)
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

	assertEqual(t, page.Status, http.StatusUnprocessableEntity)
	assertEqual(t, page.readFormValues(), expected)
}

func TestParseErrorPreventsAnOtherwiseValidSave(t *testing.T) {
	server, client := startSeededServer(t)

	page := client.submitForm(client.get(zincWeightFormPath), url.Values{"weightGrams": {"1,25"}, "name": {"Renamed"}})

	product, err := server.Catalog.GetProduct(t.Context(), "zinc-weight")
	requireNoError(t, err)
	assertEqual(t, page.getFieldError("weightGrams"), "Enter a number, such as 25 or 1.25.")
	assertEqual(t, product.Name, "Zinc clip-on")
}

func TestDatabaseFailureDuringSaveKeepsTheSubmittedValues(t *testing.T) {
	server, client := startSeededServer(t)
	formPage := client.get(orderDeskFormPath)
	server.db.MustExec("ALTER TABLE contacts ADD CONSTRAINT reject_update CHECK (region = 'Midwest')")

	page := client.submitForm(formPage, url.Values{"region": {"Northeast"}})

	assertEqual(t, page.Status, http.StatusInternalServerError)
	assertEqual(t, page.readFormValues().Get("region"), "Northeast")
}

func TestUpdateWithoutAVersionIsRefused(t *testing.T) {
	_, client := startSeededServer(t)

	page := client.submitForm(client.get(orderDeskFormPath), url.Values{"version": {"0"}, "name": {"Overwritten"}})

	assertEqual(t, page.Status, http.StatusBadRequest)
}

func TestOversizedFormIsRefused(t *testing.T) {
	_, client := startSeededServer(t)

	page := client.post("/contacts/new", url.Values{"name": {strings.Repeat("x", maxFormBytes)}})

	assertEqual(t, page.getText("h1"), "That form couldn’t be read")
}

func TestConfirmationIsShownOnce(t *testing.T) {
	_, client := startSeededServer(t)

	savedPage := client.saveForm(orderDeskFormPath, url.Values{"region": {"West"}})
	reloadedPage := client.get(orderDeskFormPath)

	assertContains(t, savedPage.getText(".notice-success"), "Your changes were saved.")
	assertEqual(t, reloadedPage.getText(".notice-success"), "")
}

func TestNewContactIsStored(t *testing.T) {
	server, client := startSeededServer(t)

	client.saveForm("/contacts/new", url.Values{
		"name": {"Hotline"}, "region": {"Canada"}, "email": {"help@example.com"}, "phone": {"800-555-0101"},
	})

	contacts, err := server.Catalog.ListContacts(t.Context(), catalog.PageQuery{Search: "Hotline", Limit: 1})
	requireNoError(t, err)
	actual := contacts.Items[0]
	assertEqual(t, []string{actual.Region, actual.Email, actual.Phone}, []string{"Canada", "help@example.com", "800-555-0101"})
}

func TestNewClipStyleCannotOverwriteAnExistingCode(t *testing.T) {
	_, client := startSeededServer(t)

	page := client.submitForm(client.get("/clip-styles/new"), url.Values{"code": {"mc"}, "name": {"Replacement"}})

	assertContains(t, page.getFieldError("code"), "already")
}

func TestRenamedLineAppearsInTheProductList(t *testing.T) {
	_, client := startSeededServer(t)

	client.saveForm("/manufacturer", url.Values{"lineAName": {"Summit"}})

	assertContains(t, client.get("/products?q=AZ-MC125").getText("tbody"), "Summit")
}
