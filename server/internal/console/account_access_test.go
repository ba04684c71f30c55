package console

import (
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"testing"

	"github.com/go-chi/chi/v5"

	"rimwise/server/internal/testutil/assert"
)

var publicRoutes = []string{"/sign-in", "/forgot-password", "/reset-password", "/invitation", "/static/{digest}/*"}

func TestEveryOtherRouteRefusesAnAnonymousRequest(t *testing.T) {
	server := startServer(t)
	client := server.newClient().disableRedirects()
	parameterPattern := regexp.MustCompile(`\{[^}]*\}|\*`)
	var checkedRoutes []string

	assert.NoError(t, chi.Walk(server.Handler(), func(method, route string, _ http.Handler, _ ...func(http.Handler) http.Handler) error {
		if slices.Contains(publicRoutes, route) {
			return nil
		}
		checkedRoutes = append(checkedRoutes, route)
		page := client.send(client.newRequest(method, parameterPattern.ReplaceAllString(route, "1"), nil))
		location, err := url.Parse(page.Header.Get("Location"))
		if page.Status != http.StatusUnauthorized && location.Path != BasePath+"/sign-in" {
			t.Errorf("%s %s: actual status %d, expected 401 or a redirect to sign-in", method, route, page.Status)
		}
		return err
	}))

	assert.Equal(t, slices.Contains(checkedRoutes, "/editors/{id}/deactivate"), true)
}

func TestFormSubmittedAfterTheSessionEndedIsNotRedirectedAway(t *testing.T) {
	page := startServer(t).newClient().post("/editors", url.Values{"email": {"new@example.com"}})

	assert.Equal(t, page.Path, "/editors")
	assert.Equal(t, page.getText("h1"), "You’ve been signed out")
}

func TestSignOutInvalidatesACopyOfTheCookie(t *testing.T) {
	server := startServer(t)
	client := server.signIn()
	copyRequest := client.newRequest(http.MethodGet, "/editors", nil)
	copyRequest.AddCookie(client.httpClient.Jar.Cookies(copyRequest.URL)[0])

	client.post("/sign-out", nil)

	assert.Equal(t, server.newClient().send(copyRequest).Path, "/sign-in")
}

func TestGetDoesNotSignOut(t *testing.T) {
	client := startServer(t).signIn()

	client.get("/sign-out")

	assert.Equal(t, client.get("/editors").Path, "/editors")
}
