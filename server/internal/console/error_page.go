package console

import "net/http"

type errorPage struct {
	Status  int
	Title   string
	Message string
}

// renderError responds with a full-page error. The title and message are written for the editor.
func (c *Console) renderError(w http.ResponseWriter, r *http.Request, status int, title, message string) {
	c.render(w, r, status, "error", errorPage{Status: status, Title: title, Message: message})
}

func (c *Console) renderNotFound(w http.ResponseWriter, r *http.Request) {
	c.renderError(w, r, http.StatusNotFound, "We can’t find that page",
		"The link may be out of date, or another editor may have deleted the record.")
}

// renderInternalError logs err and responds with a page that reveals none of it.
func (c *Console) renderInternalError(w http.ResponseWriter, r *http.Request, err error) {
	c.logError(r, err)
	c.renderError(w, r, http.StatusInternalServerError, "Something went wrong on our side",
		"Try again in a moment. If it keeps happening, tell the person who runs your Rimwise server.")
}

func (c *Console) renderCrossOriginError(w http.ResponseWriter, r *http.Request) {
	c.renderError(w, r, http.StatusForbidden, "That request came from another site",
		"Nothing was changed. Open the console and make the change there.")
}

// logError logs the route pattern instead of the path, because a path can contain a token.
func (c *Console) logError(r *http.Request, err error) {
	c.Logger.ErrorContext(r.Context(), "console request failed", "method", r.Method, "route", r.Pattern, "error", err)
}
