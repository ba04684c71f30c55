package console

import (
	"net/http"
	"net/url"
	"path"
	"strings"

	"rimwise/server/internal/account"
)

func (c *Console) showSignIn(w http.ResponseWriter, r *http.Request) {
	c.render(w, r, http.StatusOK, "account_sign_in", newForm(url.Values{"next": {r.URL.Query().Get("next")}}))
}

func (c *Console) submitSignIn(w http.ResponseWriter, r *http.Request) {
	f, ok := c.readForm(w, r)
	if !ok {
		return
	}
	sessionToken, err := c.Accounts.SignIn(r.Context(), f.Get("email"), f.Get("password"))
	if err != nil {
		status := c.applyAccountError(r, f, err,
			accountMessage{account.ErrInvalidCredentials, http.StatusUnauthorized, "", "That email and password don’t match. Check both and try again."})
		c.render(w, r, status, "account_sign_in", f)
		return
	}
	c.setSessionCookie(w, sessionToken)
	redirect(w, r, resolveReturnPath(f.Get("next")))
}

// resolveReturnPath returns next relative to BasePath, or "" when next is not a console path.
func resolveReturnPath(next string) string {
	nextURL, err := url.Parse(next)
	if err != nil {
		return ""
	}
	relativePath, isInConsole := strings.CutPrefix(path.Clean(nextURL.Path), BasePath+"/")
	if !isInConsole {
		return ""
	}
	return (&url.URL{Path: "/" + relativePath, RawQuery: nextURL.RawQuery}).String()
}
