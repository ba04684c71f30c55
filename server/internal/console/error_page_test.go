package console

import (
	"net/http"
	"testing"
)

func TestCrossSitePostIsRefused(t *testing.T) {
	client := startServer(t).newClient()
	request := client.newRequest(http.MethodPost, "/contacts/new", nil)
	request.Header.Set("Sec-Fetch-Site", "cross-site")

	page := client.send(request)

	assertEqual(t, page.Status, http.StatusForbidden)
	assertEqual(t, page.getText("h1"), "That request came from another site")
}
