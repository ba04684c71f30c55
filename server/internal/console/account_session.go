package console

import (
	"errors"
	"net/http"
	"net/url"

	"rimwise/server/internal/account"
)

const sessionCookieName = "rimwise_session"

// requireEditor admits only requests with a live session, and puts its editor in the context.
func (c *Console) requireEditor(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		editor, err := c.Accounts.Authenticate(r.Context(), readSessionToken(r))
		switch {
		case errors.Is(err, account.ErrInvalidSession):
			c.refuseAnonymousRequest(w, r)
		case err != nil:
			c.renderInternalError(w, r, err)
		default:
			next.ServeHTTP(w, r.WithContext(account.ContextWithEditor(r.Context(), editor)))
		}
	})
}

func (c *Console) refuseAnonymousRequest(w http.ResponseWriter, r *http.Request) {
	switch {
	case r.URL.Path == BasePath || r.URL.Path == BasePath+"/sign-out":
		redirect(w, r, "/sign-in")
	case r.Method == http.MethodGet:
		redirect(w, r, "/sign-in?"+url.Values{"next": {r.URL.RequestURI()}}.Encode())
	default:
		// A redirect would discard the submitted form. From this page, a reload submits it again.
		c.render(w, r, http.StatusUnauthorized, "account_session_ended", nil)
	}
}

func (c *Console) signOut(w http.ResponseWriter, r *http.Request) {
	if err := c.Accounts.SignOut(r.Context(), readSessionToken(r)); err != nil {
		c.renderInternalError(w, r, err)
		return
	}
	c.setCookie(w, sessionCookieName, "", -1)
	c.redirectWithFlash(w, r, "/sign-in", "You’re signed out.")
}

func readSessionToken(r *http.Request) string {
	cookie, err := r.Cookie(sessionCookieName)
	if err != nil {
		return ""
	}
	return cookie.Value
}

func (c *Console) setSessionCookie(w http.ResponseWriter, sessionToken string) {
	c.setCookie(w, sessionCookieName, sessionToken, int(account.SessionLifetime.Seconds()))
}
