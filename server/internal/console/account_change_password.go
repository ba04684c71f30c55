package console

import (
	"net/http"
	"net/url"

	"rimwise/server/internal/account"
)

func (c *Console) showChangePassword(w http.ResponseWriter, r *http.Request) {
	c.render(w, r, http.StatusOK, "account_change_password", newForm(url.Values{"email": {account.EditorFromContext(r.Context()).Email}}))
}

func (c *Console) submitChangePassword(w http.ResponseWriter, r *http.Request) {
	f, ok := c.readForm(w, r)
	if !ok {
		return
	}
	if !validatePasswordConfirmation(f) {
		c.render(w, r, http.StatusUnprocessableEntity, "account_change_password", f)
		return
	}
	editor := account.EditorFromContext(r.Context())
	sessionToken, err := c.Accounts.ChangePassword(r.Context(), editor, f.Get("currentPassword"), f.Get("newPassword"))
	if err != nil {
		status := c.applyAccountError(r, f, err,
			accountMessage{account.ErrInvalidCredentials, http.StatusUnprocessableEntity, "currentPassword", "That isn’t your current password."})
		c.render(w, r, status, "account_change_password", f)
		return
	}
	c.setSessionCookie(w, sessionToken)
	c.redirectWithFlash(w, r, "/password", "Your password is changed. You’re signed out everywhere else.")
}

// validatePasswordConfirmation reports whether the two new passwords match, and marks f when they do not.
func validatePasswordConfirmation(f *form) bool {
	if f.Get("newPassword") != f.Get("confirmPassword") {
		f.Errors["confirmPassword"] = "The two passwords don’t match."
		return false
	}
	return true
}
