package console

import (
	"bytes"
	"net/http"
	"strings"

	"rimwise/server/internal/account"
)

// layoutData is the root value of a page. The page's own blocks receive Page.
type layoutData struct {
	// Section is the first path segment after BasePath. It selects the current sidebar link.
	Section string
	// Editor is the signed-in editor, or nil.
	Editor *account.Editor
	Flash  string
	Page   any
}

// render responds with templates/pages/<pageName>.html. It buffers the output, so a template error sends no partial page.
func (c *Console) render(w http.ResponseWriter, r *http.Request, status int, pageName string, data any) {
	section, _, _ := strings.Cut(strings.TrimPrefix(strings.TrimPrefix(r.URL.Path, BasePath), "/"), "/")
	layout := layoutData{Section: section, Flash: c.consumeFlash(w, r), Page: data}
	if editor := account.EditorFromContext(r.Context()); editor.ID != 0 {
		layout.Editor = &editor
	}

	var body bytes.Buffer
	if err := c.pages[pageName].Execute(&body, layout); err != nil {
		c.Logger.ErrorContext(r.Context(), "console template failed", "page", pageName, "error", err)
		http.Error(w, "This page could not be shown. Please try again.", http.StatusInternalServerError)
		return
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.WriteHeader(status)
	_, _ = body.WriteTo(w) // A write error means that the client disconnected.
}

// redirect responds with 303 to path, which is relative to BasePath.
func redirect(w http.ResponseWriter, r *http.Request, path string) {
	http.Redirect(w, r, BasePath+path, http.StatusSeeOther)
}
