package console

import (
	"net/http"
	"strings"
	"testing"

	"rimwise/server/internal/testutil/assert"
)

func TestCrossSitePostIsRefused(t *testing.T) {
	client := startServer(t).newClient()
	request := client.newRequest(http.MethodPost, "/contacts/new", nil)
	request.Header.Set("Sec-Fetch-Site", "cross-site")

	page := client.send(request)

	assert.Equal(t, page.Status, http.StatusForbidden)
	assert.Equal(t, page.getText("h1"), "That request came from another site")
}

func TestUnknownPathOrRecordShowsTheNotFoundPage(t *testing.T) {
	client := startServer(t).signIn()

	for _, path := range []string{"/unknown", "/products/edit?id=unknown", "/contacts/delete?id=%FF", "/fitment/new?from=unknown"} {
		page := client.get(path)

		assert.Equal(t, page.Status, http.StatusNotFound)
		assert.Equal(t, page.getText("main h1"), "We can’t find that page")
	}
}

func TestDatabaseErrorShowsTheErrorPageWithoutItsCause(t *testing.T) {
	server := startServer(t)
	server.db.MustExec("RENAME TABLE contacts TO renamed_contacts")

	page := server.signIn().get("/contacts")

	assert.Equal(t, page.Status, http.StatusInternalServerError)
	assert.Equal(t, page.getText("main h1"), "Something went wrong on our side")
	assert.Equal(t, strings.Contains(page.getText("main"), "contacts"), false)
}
