package console

import (
	"maps"
	"net/http"
	"net/url"
	"strconv"
)

// The hidden fields that describe the stored record on which an edit form is based.
const (
	versionField  = "version"
	baselineField = "baseline"
	headingField  = "heading"
)

type recordFormPage struct {
	Section section
	// ID is empty for a new record and for a singleton.
	ID       string
	Form     *form
	Conflict *conflictReport
	Action   string
	Options  fieldOptions
	Details  any
}

// showNewForm shows an empty form, or a copy of the record that the "from" query parameter names.
func (e *recordEditor) showNewForm(w http.ResponseWriter, r *http.Request) {
	values := maps.Clone(e.defaults)
	if sourceID := r.URL.Query().Get("from"); sourceID != "" {
		source, ok := e.requireRecord(w, r, sourceID)
		if !ok {
			return
		}
		values = source.values
		for _, field := range e.fields {
			if field.isUnique {
				values.Del(field.name)
			}
		}
	}
	e.renderForm(w, r, http.StatusOK, recordFormPage{Form: newForm(values)})
}

func (e *recordEditor) showEditForm(w http.ResponseWriter, r *http.Request) {
	id := getRecordID(r)
	record, ok := e.requireRecord(w, r, id)
	if !ok {
		return
	}
	values := maps.Clone(record.values)
	e.setBaseRecord(values, record)
	page := recordFormPage{ID: id, Form: newForm(values)}
	if e.loadDetails != nil {
		var err error
		if page.Details, err = e.loadDetails(r.Context(), id); err != nil {
			e.console.renderInternalError(w, r, err)
			return
		}
	}
	e.renderForm(w, r, http.StatusOK, page)
}

// setBaseRecord sets the hidden fields in values that tie the form to record.
func (e *recordEditor) setBaseRecord(values url.Values, record storedRecord) {
	values.Set(versionField, strconv.FormatInt(record.version, 10))
	values.Set(baselineField, e.encodeBaseline(record.values))
	values.Set(headingField, record.title)
}

func (e *recordEditor) renderForm(w http.ResponseWriter, r *http.Request, status int, page recordFormPage) {
	options, err := e.getOptions(r.Context(), page.Form.Values)
	if err != nil {
		e.console.renderInternalError(w, r, err)
		return
	}
	page.Section, page.Options, page.Action = e.section, options, BasePath+e.section.getFormPath(page.ID)
	e.console.render(w, r, status, e.pageName, page)
}
