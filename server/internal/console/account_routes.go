package console

import (
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"
)

// maxAnonymousPostsPerMinute applies per client address. The account service also limits attempts per email.
const maxAnonymousPostsPerMinute = 30

func (c *Console) mountPublicAccountRoutes(router chi.Router) {
	limited := router.With(httprate.LimitBy(maxAnonymousPostsPerMinute, time.Minute,
		func(r *http.Request) (string, error) {
			return httprate.CanonicalizeIP(middleware.GetClientIP(r.Context())), nil
		},
		httprate.WithLimitHandler(func(w http.ResponseWriter, r *http.Request) {
			c.renderError(w, r, http.StatusTooManyRequests, "Too many attempts", "Wait a minute, then go back and try again.")
		}),
	))
	router.Get("/sign-in", c.showSignIn)
	limited.Post("/sign-in", c.submitSignIn)
	router.Get("/forgot-password", c.showForgotPassword)
	limited.Post("/forgot-password", c.submitForgotPassword)
	for _, path := range []string{"/invitation", "/reset-password"} {
		router.Get(path, c.showTokenLink)
		limited.Post(path, c.submitTokenLink)
	}
}

func (c *Console) mountAccountRoutes(router chi.Router) {
	router.Post("/sign-out", c.signOut)
	router.Get("/password", c.showChangePassword)
	router.Post("/password", c.submitChangePassword)
	router.Get("/editors", c.showEditors)
	router.Post("/editors", c.inviteEditor)
	router.Post("/editors/{id}/resend", c.newEditorAction(c.Accounts.ResendInvitation, "New invitation requested. Their status below shows whether it was sent."))
	router.Post("/editors/{id}/deactivate", c.newEditorAction(c.Accounts.DeactivateEditor, "The editor is deactivated and signed out everywhere."))
	router.Post("/editors/{id}/reactivate", c.newEditorAction(c.Accounts.ReactivateEditor, "The editor is reactivated."))
}
