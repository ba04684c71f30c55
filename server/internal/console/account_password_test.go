package console

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"rimwise/server/internal/account/accounttest"
	"rimwise/server/internal/testutil/assert"
)

const testNewPassword = "a different long password"

func (c *testClient) postNewPassword(path, link string) *testPage {
	c.t.Helper()
	return c.post(path, url.Values{"link": {link}, "newPassword": {testNewPassword}, "confirmPassword": {testNewPassword}})
}

func (s *testServer) requestResetToken() string {
	s.t.Helper()
	accounttest.CreateEditor(s.t, s.db, testEditorEmail)
	s.newClient().post("/forgot-password", url.Values{"email": {testEditorEmail}})
	return s.outbox.GetLatestToken(s.t)
}

func TestForgotPasswordAnswersTheSameForAnUnknownEmail(t *testing.T) {
	server := startServer(t)
	accounttest.CreateEditor(t, server.db, testEditorEmail)

	expected := server.newClient().post("/forgot-password", url.Values{"email": {testEditorEmail}})
	actual := server.newClient().post("/forgot-password", url.Values{"email": {"unknown@example.com"}})

	assert.Equal(t, string(actual.Body), string(expected.Body))
	assert.Contains(t, actual.getText("[role=status]"), "If that email belongs to an editor")
}

func TestOpeningAPastedLinkShowsTheFormWithoutUsingTheToken(t *testing.T) {
	server := startServer(t)
	link := " https://rimwise.example.com/console/reset-password#" + server.requestResetToken() + "\n"
	client := server.newClient()

	page := client.post("/reset-password", url.Values{"link": {link}})
	client.postNewPassword("/reset-password", page.Find("[name=link]").AttrOr("value", ""))

	assert.Equal(t, page.Find("#email").AttrOr("value", ""), testEditorEmail)
	assert.Equal(t, client.get("/editors").Path, "/editors")
}

func TestUsedResetLinkOffersANewOne(t *testing.T) {
	server := startServer(t)
	token := server.requestResetToken()
	server.newClient().postNewPassword("/reset-password", token)

	page := server.newClient().post("/reset-password", url.Values{"link": {token}})

	assert.Equal(t, page.Status, http.StatusGone)
	assert.Equal(t, page.getText("a.button"), "Get a new link")
}

func TestResetNeedsMatchingPasswords(t *testing.T) {
	server := startServer(t)
	values := url.Values{"link": {server.requestResetToken()}, "newPassword": {testNewPassword}, "confirmPassword": {"typo"}}

	page := server.newClient().post("/reset-password", values)

	assert.Equal(t, page.getFieldError("confirmPassword"), "The two passwords don’t match.")
}

func TestChangePasswordKeepsThisBrowserSignedIn(t *testing.T) {
	client := startServer(t).signIn()

	page := client.post("/password", url.Values{
		"currentPassword": {accounttest.Password}, "newPassword": {testNewPassword}, "confirmPassword": {testNewPassword},
	})

	assert.Equal(t, page.Path, "/password")
	assert.Contains(t, page.getText("[role=status]"), "Your password is changed")
}

func TestChangePasswordShowsEachErrorBesideItsField(t *testing.T) {
	client := startServer(t).signIn()
	tooLong := strings.Repeat("é", 37)
	for _, testCase := range []struct{ current, replacement, confirmation, field, expected string }{
		{"wrong", testNewPassword, testNewPassword, "currentPassword", "isn’t your current password"},
		{accounttest.Password, "short", "short", "newPassword", "at least 12"},
		{accounttest.Password, tooLong, tooLong, "newPassword", "at most 72"},
		{accounttest.Password, testNewPassword, "typo", "confirmPassword", "don’t match"},
	} {
		page := client.post("/password", url.Values{
			"currentPassword": {testCase.current}, "newPassword": {testCase.replacement}, "confirmPassword": {testCase.confirmation},
		})

		assert.Contains(t, page.getFieldError(testCase.field), testCase.expected)
	}
}
