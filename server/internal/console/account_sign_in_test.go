package console

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"rimwise/server/internal/account/accounttest"
	"rimwise/server/internal/testutil/assert"
)

func (c *testClient) postSignIn(email, password, next string) *testPage {
	c.t.Helper()
	return c.post("/sign-in", url.Values{"email": {email}, "password": {password}, "next": {next}})
}

func TestSignInReturnsToTheRequestedPage(t *testing.T) {
	server := startServer(t)
	accounttest.CreateEditor(t, server.db, testEditorEmail)
	client := server.newClient()
	next := client.get("/editors").Find("[name=next]").AttrOr("value", "")

	page := client.postSignIn(testEditorEmail, accounttest.Password, next)

	assert.Equal(t, page.Path, "/editors")
}

func TestReturnPathStaysInsideTheConsole(t *testing.T) {
	for next, expected := range map[string]string{
		"/console/products?q=a%26b": "/products?q=a%26b",
		"https://example.org/":      "",
		"//example.org":             "",
		"/console/../catalog":       "",
		"/console.example.org":      "",
		`/console/\example.org`:     "/%5Cexample.org",
		"%":                         "",
	} {
		assert.Equal(t, resolveReturnPath(next), expected)
	}
}

func TestSessionCookieIsHttpOnlySameSiteAndSecureOnHTTPS(t *testing.T) {
	server := startServer(t, func(dependencies *Dependencies) { dependencies.PublicURL.Scheme = "https" })
	accounttest.CreateEditor(t, server.db, testEditorEmail)

	page := server.newClient().disableRedirects().postSignIn(testEditorEmail, accounttest.Password, "")

	assert.Contains(t, page.Header.Get("Set-Cookie"), "; Path=/console; Max-Age=604800; HttpOnly; Secure; SameSite=Lax")
}

func TestWrongPasswordAndUnknownEmailLookTheSame(t *testing.T) {
	server := startServer(t)
	client := server.newClient()
	expected := client.postSignIn(testEditorEmail, "wrong", "")
	accounttest.CreateEditor(t, server.db, testEditorEmail)

	actual := client.postSignIn(testEditorEmail, "wrong", "")

	assert.Equal(t, actual.Status, expected.Status)
	assert.Equal(t, string(actual.Body), string(expected.Body))
	assert.Contains(t, actual.getText("[role=alert]"), "don’t match")
}

func TestSignInIsLimitedPerClientAcrossEmails(t *testing.T) {
	client := startServer(t).newClient()
	var page *testPage

	// Twice the limit exceeds it even when the requests span two windows.
	for index := range 2*maxAnonymousPostsPerMinute + 1 {
		if page = client.postSignIn(fmt.Sprintf("%d@example.com", index), "wrong", ""); page.Status != http.StatusUnauthorized {
			break
		}
	}

	assert.Equal(t, page.Status, http.StatusTooManyRequests)
	assert.Equal(t, page.getText("h1"), "Too many attempts")
}
