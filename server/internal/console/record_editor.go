package console

import (
	"context"
	"errors"
	"net/http"
	"net/url"

	"github.com/go-chi/chi/v5"

	"rimwise/server/internal/catalog"
)

// section names a record type for the editor and locates its pages.
type section struct {
	// Path is relative to BasePath.
	Path  string
	Title string
	// Noun is singular and lower case.
	Noun string
	// IsSingleton marks a record that always exists and has no list.
	IsSingleton bool
}

// recordEditor serves the add, edit and delete pages of one record type. The type supplies only the conversions
// between its record and its form; saving, conflicts and deletion are the same for every type.
type recordEditor struct {
	console  *Console
	section  section
	kind     catalog.Kind
	pageName string
	// fields lists the form's fields. Their names are those of catalog.FieldError.
	fields []recordField
	// defaults are the values of the form for a new record.
	defaults url.Values
	// loadRecord returns catalog.ErrNotFound for an unknown id.
	loadRecord func(ctx context.Context, id string) (storedRecord, error)
	// parseForm builds the upsert. It reports text that it cannot convert in the form's Errors.
	parseForm func(submitted *form, id string, version int64) catalog.Records
	// loadOptions is optional. For a picker field it returns only the options that values selects.
	loadOptions func(ctx context.Context, values url.Values) (fieldOptions, error)
	// loadDetails is optional. Its result is the Details of a stored record's form page.
	loadDetails func(ctx context.Context, id string) (any, error)
}

type recordField struct {
	name  string
	label string
	// isUnique marks a field that a duplicate of the record starts without.
	isUnique bool
}

// storedRecord is a record as its form displays it.
type storedRecord struct {
	title   string
	version int64
	values  url.Values
}

// fieldOptions maps a field name to its options.
type fieldOptions map[string][]option

// mountRoutes passes the id as a query parameter, because a clip style code can contain a slash.
func (e *recordEditor) mountRoutes(router chi.Router, showList http.HandlerFunc) {
	router.Get(e.section.Path, showList)
	router.Get(e.section.Path+"/new", e.showNewForm)
	router.Post(e.section.Path+"/new", e.createRecord)
	router.Get(e.section.Path+"/edit", e.showEditForm)
	router.Post(e.section.Path+"/edit", e.updateRecord)
	router.Get(e.section.Path+"/delete", e.showDeleteConfirmation)
	router.Post(e.section.Path+"/delete", e.deleteRecord)
}

// getFormPath returns the path of the form for id, or of the form for a new record when id is empty.
func (s section) getFormPath(id string) string {
	switch {
	case s.IsSingleton:
		return s.Path
	case id == "":
		return s.Path + "/new"
	default:
		return s.Path + "/edit?id=" + url.QueryEscape(id)
	}
}

func getRecordID(r *http.Request) string {
	return r.URL.Query().Get("id")
}

// requireRecord loads the record with id. When it returns false it has already responded.
func (e *recordEditor) requireRecord(w http.ResponseWriter, r *http.Request, id string) (storedRecord, bool) {
	record, err := e.loadRecord(r.Context(), id)
	switch {
	case errors.Is(err, catalog.ErrNotFound):
		e.console.renderNotFound(w, r)
	case err != nil:
		e.console.renderInternalError(w, r, err)
	}
	return record, err == nil
}

func (e *recordEditor) getOptions(ctx context.Context, values url.Values) (fieldOptions, error) {
	if e.loadOptions == nil {
		return fieldOptions{}, nil
	}
	return e.loadOptions(ctx, values)
}
