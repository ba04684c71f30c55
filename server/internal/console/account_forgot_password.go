package console

import "net/http"

func (c *Console) showForgotPassword(w http.ResponseWriter, r *http.Request) {
	c.render(w, r, http.StatusOK, "account_forgot_password", newForm(nil))
}

func (c *Console) submitForgotPassword(w http.ResponseWriter, r *http.Request) {
	f, ok := c.readForm(w, r)
	if !ok {
		return
	}
	if err := c.Accounts.RequestPasswordReset(r.Context(), f.Get("email")); err != nil {
		c.render(w, r, c.applyAccountError(r, f, err), "account_forgot_password", f)
		return
	}
	c.redirectWithFlash(w, r, "/sign-in",
		"If that email belongs to an editor, a link to choose a new password is on its way. It works for 1 hour.")
}
