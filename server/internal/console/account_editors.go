package console

import (
	"context"
	"net/http"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5"

	"rimwise/server/internal/account"
)

type editorsPage struct {
	Form              *form
	Editors           []account.Editor
	CurrentEditorID   int64
	HasFailedDelivery bool
	Now               time.Time
}

func (c *Console) showEditors(w http.ResponseWriter, r *http.Request) {
	c.renderEditors(w, r, http.StatusOK, newForm(nil))
}

func (c *Console) renderEditors(w http.ResponseWriter, r *http.Request, status int, f *form) {
	editors, err := c.Accounts.ListEditors(r.Context())
	if err != nil {
		c.renderInternalError(w, r, err)
		return
	}
	page := editorsPage{Form: f, Editors: editors, CurrentEditorID: account.EditorFromContext(r.Context()).ID, Now: time.Now()}
	for _, editor := range editors {
		page.HasFailedDelivery = page.HasFailedDelivery || editor.DeliveryStatus == account.DeliveryFailed
	}
	c.render(w, r, status, "account_editors", page)
}

func (c *Console) inviteEditor(w http.ResponseWriter, r *http.Request) {
	f, ok := c.readForm(w, r)
	if !ok {
		return
	}
	if err := c.Accounts.InviteEditor(r.Context(), f.Get("email")); err != nil {
		status := c.applyAccountError(r, f, err, accountMessage{account.ErrQueueUnavailable, http.StatusServiceUnavailable, "",
			"They were added to the list, but email can’t be sent right now. Choose Resend in a few minutes."})
		c.renderEditors(w, r, status, f)
		return
	}
	c.redirectWithFlash(w, r, "/editors", "Added to the list. Their status below shows whether the invitation was sent.")
}

// newEditorAction returns the handler of a button that applies action to the editor in the URL.
func (c *Console) newEditorAction(action func(context.Context, int64) error, successMessage string) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		editorID, err := strconv.ParseInt(chi.URLParam(r, "id"), 10, 64)
		if err != nil {
			c.renderNotFound(w, r)
			return
		}
		if err := action(r.Context(), editorID); err != nil {
			f := newForm(nil)
			c.renderEditors(w, r, c.applyAccountError(r, f, err), f)
			return
		}
		c.redirectWithFlash(w, r, "/editors", successMessage)
	}
}
