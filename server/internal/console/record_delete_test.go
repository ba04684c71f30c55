package console

import (
	"net/http"
	"net/url"
	"testing"

	"rimwise/server/internal/testutil/assert"
)

func TestOpeningTheDeleteConfirmationDeletesNothing(t *testing.T) {
	_, client := startSeededServer(t)

	page := client.get("/contacts/delete?id=order-desk")

	assert.Equal(t, page.getText("main h1, main h2"), "Delete this contact? Order desk")
	assert.Equal(t, client.get(orderDeskFormPath).Status, http.StatusOK)
}

func TestConfirmedDeletionRemovesTheRecord(t *testing.T) {
	_, client := startSeededServer(t)

	page := client.submitForm(client.get("/fitment/delete?id=accord-rule"), nil)

	assert.Equal(t, page.getText(".notice-success"), "The fitment rule was deleted.")
	assert.Equal(t, page.listTexts(".row-link"), []string{"Ford F-150"})
}

func TestDeleteConfirmationSaysWhatUsesTheRecord(t *testing.T) {
	_, client := startSeededServer(t)
	expectedByPath := map[string]string{
		"/clip-styles/delete?id=MC":       "AZ-MC125",
		"/products/delete?id=hammer":      "2018–2022 Honda Accord",
		"/articles/delete?id=gauge-guide": "AZ-MC125",
	}

	for path, expected := range expectedByPath {
		page := client.get(path)

		assert.Contains(t, page.getText(".referrers li"), expected)
		assert.Equal(t, page.Find("main button").Length(), 0)
	}
}

func TestRecordThatCameIntoUseAfterTheConfirmationIsKept(t *testing.T) {
	_, client := startSeededServer(t)
	confirmation := client.get("/policies/delete?id=returns-policy")
	client.saveForm(zincWeightFormPath, url.Values{"articleIds": {"returns-policy"}})

	page := client.submitForm(confirmation, nil)

	assert.Equal(t, page.Status, http.StatusConflict)
	assert.Equal(t, page.getText("h1"), "This policy is in use")
}

func TestRecordThatChangedAfterTheConfirmationIsKept(t *testing.T) {
	_, client := startSeededServer(t)
	confirmation := client.get("/contacts/delete?id=order-desk")
	client.saveForm(orderDeskFormPath, url.Values{"region": {"West"}})

	page := client.submitForm(confirmation, nil)

	assert.Equal(t, page.Status, http.StatusConflict)
	assert.Contains(t, page.getText(".notice-warning"), "it was not deleted")
}
