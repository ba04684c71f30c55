package console

import (
	"net/http"
	"net/url"

	"rimwise/server/internal/account/accounttest"
	"rimwise/server/internal/testutil/assert"
)

const testEditorEmail = "editor@example.com"

// signIn creates the editor testEditorEmail and returns a client with their session.
func (s *testServer) signIn() *testClient {
	s.t.Helper()
	return s.signInAs(testEditorEmail)
}

// signInAs creates an editor with email and returns a client with their session.
func (s *testServer) signInAs(email string) *testClient {
	s.t.Helper()
	accounttest.CreateEditor(s.t, s.db, email)
	sessionToken, err := s.Accounts.SignIn(s.t.Context(), email, accounttest.Password)
	assert.NoError(s.t, err)
	client := s.newClient()
	consoleURL, err := url.Parse(s.baseURL)
	assert.NoError(s.t, err)
	client.httpClient.Jar.SetCookies(consoleURL, []*http.Cookie{{Name: sessionCookieName, Value: sessionToken, Path: BasePath}})
	return client
}

// disableRedirects makes the client return a redirect instead of following it.
func (c *testClient) disableRedirects() *testClient {
	c.httpClient.CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	return c
}
