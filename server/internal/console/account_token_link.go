package console

import (
	"errors"
	"net/http"
	"strings"

	"rimwise/server/internal/account"
)

type tokenLinkPage struct {
	Form         *form
	IsInvitation bool
}

func newTokenLinkPage(r *http.Request, f *form) tokenLinkPage {
	return tokenLinkPage{Form: f, IsInvitation: strings.HasSuffix(r.URL.Path, "/invitation")}
}

// showTokenLink is where an emailed link opens. The token is in the URL fragment, which the server
// never receives, so the page's script posts it to submitTokenLink.
func (c *Console) showTokenLink(w http.ResponseWriter, r *http.Request) {
	c.render(w, r, http.StatusOK, "account_open_link", newTokenLinkPage(r, newForm(nil)))
}

// submitTokenLink shows the password form for a valid link, and redeems the token once that form is submitted.
func (c *Console) submitTokenLink(w http.ResponseWriter, r *http.Request) {
	f, ok := c.readForm(w, r)
	if !ok {
		return
	}
	link := strings.TrimSpace(f.Get("link"))
	token := link[strings.LastIndex(link, "#")+1:]
	editor, err := c.Accounts.GetTokenEditor(r.Context(), token)
	if err != nil {
		c.renderTokenError(w, r, f, err)
		return
	}
	f.Set("email", editor.Email)
	if !f.Has("newPassword") {
		c.render(w, r, http.StatusOK, "account_choose_password", newTokenLinkPage(r, f))
		return
	}
	if !validatePasswordConfirmation(f) {
		c.render(w, r, http.StatusUnprocessableEntity, "account_choose_password", newTokenLinkPage(r, f))
		return
	}
	sessionToken, err := c.Accounts.RedeemToken(r.Context(), token, f.Get("newPassword"))
	if err != nil {
		c.renderTokenError(w, r, f, err)
		return
	}
	c.setSessionCookie(w, sessionToken)
	c.redirectWithFlash(w, r, "", "Your password is saved and you’re signed in.")
}

func (c *Console) renderTokenError(w http.ResponseWriter, r *http.Request, f *form, err error) {
	if errors.Is(err, account.ErrInvalidToken) {
		c.render(w, r, http.StatusGone, "account_link_expired", newTokenLinkPage(r, f))
		return
	}
	c.render(w, r, c.applyAccountError(r, f, err), "account_choose_password", newTokenLinkPage(r, f))
}
