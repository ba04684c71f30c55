package console

import (
	"net/http"
	"net/url"
	"testing"

	"rimwise/server/internal/testutil/assert"
)

const otherEditorEmail = "other@example.com"

// submitAfterOtherEditor opens the form at path, lets another editor save otherChanges, and then submits changes.
func submitAfterOtherEditor(server *testServer, client *testClient, path string, otherChanges, changes url.Values) *testPage {
	server.t.Helper()
	stalePage := client.get(path)
	server.signInAs(otherEditorEmail).saveForm(path, otherChanges)
	return client.submitForm(stalePage, changes)
}

func TestConflictNamesTheOtherEditor(t *testing.T) {
	server, client := startSeededServer(t)

	page := submitAfterOtherEditor(server, client, "/manufacturer", url.Values{"name": {"Theirs"}}, url.Values{"name": {"Mine"}})

	assert.Equal(t, page.Status, http.StatusConflict)
	assert.Equal(t, page.getText(".conflict strong"), "other@example.com changed this manufacturer while you were editing")
}

func TestConflictLeavesTheStoredRecordUnchanged(t *testing.T) {
	server, client := startSeededServer(t)

	submitAfterOtherEditor(server, client, orderDeskFormPath, url.Values{"name": {"Theirs"}}, url.Values{"name": {"Mine"}})

	assert.Equal(t, client.get(orderDeskFormPath).getText("h1"), "Theirs")
}

func TestConflictListsOnlyTheOtherEditorsChangesByLabel(t *testing.T) {
	server, client := startSeededServer(t)

	page := submitAfterOtherEditor(server, client, zincWeightFormPath,
		url.Values{"name": {"Their name"}, "articleIds": {"returns-policy"}, "active": nil, "line": {"lineB"}},
		url.Values{"name": {"My name"}, "boxQty": {"50"}})

	assert.Equal(t, page.listTexts(".conflict tbody tr"), []string{
		"Name Their name My name Yours, replacing theirs",
		"Linked articles Returns Using a rim gauge Theirs",
		"Available to order No Yes Theirs",
		"Product line Forge Apex Theirs",
	})
}

func TestSavingAfterAConflictKeepsBothEditorsChanges(t *testing.T) {
	server, client := startSeededServer(t)
	conflictPage := submitAfterOtherEditor(server, client, zincWeightFormPath,
		url.Values{"name": {"Their name"}, "description": {"Their\r\ntext"}, "rimTypes": {"any"}},
		url.Values{"name": {"My name"}, "boxQty": {"50"}})

	client.submitForm(conflictPage, nil)

	product, err := server.Catalog.GetProduct(t.Context(), "zinc-weight")
	assert.NoError(t, err)
	actual := []any{product.Name, product.BoxQty, product.Description, convertStrings[string](product.RimTypes)}
	assert.Equal(t, actual, []any{"My name", 50, "Their\ntext", []string{"any"}})
}

func TestFormOfADeletedRecordAddsItAgain(t *testing.T) {
	server, client := startSeededServer(t)
	stalePage := client.get(orderDeskFormPath)
	otherClient := server.signInAs(otherEditorEmail)
	otherClient.submitForm(otherClient.get("/contacts/delete?id=order-desk"), nil)

	conflictPage := client.submitForm(stalePage, url.Values{"region": {"West"}})
	client.submitForm(conflictPage, nil)

	assert.Equal(t, conflictPage.getText(".conflict strong"), "other@example.com deleted this contact while you were editing")
	assert.Equal(t, client.get("/contacts").listTexts("tbody .cell-detail"), []string{"West"})
}
