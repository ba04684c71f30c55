package console

import (
	"net/http"
	"net/url"
	"slices"
)

const maxFormBytes = 1 << 20

// form holds the values and errors that the field partials display.
type form struct {
	url.Values
	// Errors maps a field name to its message.
	Errors map[string]string
	// Alert is a message about the whole form.
	Alert string
}

// option is one choice of a select, radio group or checkbox group.
type option struct {
	Value string
	Label string
}

func newForm(values url.Values) *form {
	if values == nil {
		values = url.Values{}
	}
	return &form{Values: values, Errors: map[string]string{}}
}

// readForm parses a URL-encoded body. When it returns false it has already responded.
func (c *Console) readForm(w http.ResponseWriter, r *http.Request) (*form, bool) {
	r.Body = http.MaxBytesReader(w, r.Body, maxFormBytes)
	if err := r.ParseForm(); err != nil {
		c.renderUnreadableForm(w, r)
		return nil, false
	}
	return newForm(r.PostForm), true
}

func (c *Console) renderUnreadableForm(w http.ResponseWriter, r *http.Request) {
	c.renderError(w, r, http.StatusBadRequest, "That form couldn’t be read",
		"It was too large or arrived incomplete, so nothing was saved. Go back and try again.")
}

// Contains reports whether value is one of the values of the named field.
func (f *form) Contains(name, value string) bool {
	return slices.Contains(f.Values[name], value)
}

// GetError returns the message of the named field, or "".
func (f *form) GetError(name string) string {
	return f.Errors[name]
}
