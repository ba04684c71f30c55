package console

import (
	"errors"
	"net/http"
	"slices"
	"strconv"
	"strings"

	"rimwise/server/internal/account"
	"rimwise/server/internal/catalog"
)

func (e *recordEditor) createRecord(w http.ResponseWriter, r *http.Request) {
	if submitted, ok := e.console.readForm(w, r); ok {
		e.saveRecord(w, r, submitted, "", catalog.VersionNew)
	}
}

func (e *recordEditor) updateRecord(w http.ResponseWriter, r *http.Request) {
	if submitted, version, ok := e.readVersionedForm(w, r); ok {
		e.saveRecord(w, r, submitted, getRecordID(r), version)
	}
}

// readVersionedForm is readForm for a change to a stored record. It refuses a form without a positive version, which
// the store would apply without a conflict check.
func (e *recordEditor) readVersionedForm(w http.ResponseWriter, r *http.Request) (*form, int64, bool) {
	submitted, ok := e.console.readForm(w, r)
	if !ok {
		return nil, 0, false
	}
	version, err := strconv.ParseInt(submitted.Get(versionField), 10, 64)
	if err != nil || version <= 0 {
		e.console.renderUnreadableForm(w, r)
		return nil, 0, false
	}
	return submitted, version, true
}

// saveRecord redirects after a successful write. On any failure it shows the form again with the submitted values.
func (e *recordEditor) saveRecord(w http.ResponseWriter, r *http.Request, submitted *form, id string, version int64) {
	batch := catalog.Batch{Editor: getEditorEmail(r), Upserts: e.parseForm(submitted, id, version)}
	// After a parse error the batch is still validated, so the editor sees every error at once.
	hasParseErrors := len(submitted.Errors) > 0
	result, err := e.console.Catalog.ApplyBatch(r.Context(), batch, catalog.ApplyOptions{DryRun: hasParseErrors})

	page := recordFormPage{ID: id, Form: submitted}
	if conflict, ok := errors.AsType[*catalog.ConflictError](err); ok {
		e.renderConflict(w, r, page, conflict)
		return
	}
	if invalid, ok := errors.AsType[*catalog.ValidationError](err); ok {
		e.addValidationErrors(submitted, invalid)
		e.renderForm(w, r, http.StatusUnprocessableEntity, page)
		return
	}
	switch {
	case err != nil:
		e.console.logError(r, err)
		submitted.Alert = "Something went wrong on our side while saving. What you typed is still here, so try again in a moment."
		e.renderForm(w, r, http.StatusInternalServerError, page)
	case hasParseErrors:
		e.renderForm(w, r, http.StatusUnprocessableEntity, page)
	default:
		outcome := result.Outcomes[e.kind][0]
		e.console.redirectWithFlash(w, r, e.section.getFormPath(outcome.ID), e.describeOutcome(outcome.Status))
	}
}

// addValidationErrors puts each message beside its field, or in the alert when the form has no such field.
// A field that already has a parse error keeps only that error.
func (e *recordEditor) addValidationErrors(submitted *form, invalid *catalog.ValidationError) {
	messagesByField := map[string][]string{}
	for _, fieldError := range invalid.Errors {
		name := fieldError.Field
		if !slices.ContainsFunc(e.fields, func(field recordField) bool { return field.name == name }) {
			name = ""
		}
		messagesByField[name] = append(messagesByField[name], fieldError.Message)
	}
	for name, messages := range messagesByField {
		if name == "" {
			submitted.Alert = strings.Join(messages, " ")
		} else if submitted.Errors[name] == "" {
			submitted.Errors[name] = strings.Join(messages, " ")
		}
	}
}

func (e *recordEditor) describeOutcome(status catalog.Status) string {
	switch status {
	case catalog.StatusAdded:
		return "The " + e.section.Noun + " was added. It is on its way to phones."
	case catalog.StatusUnchanged:
		return "There were no changes to save."
	default:
		return "Your changes were saved. They are on their way to phones."
	}
}

func getEditorEmail(r *http.Request) string {
	return account.EditorFromContext(r.Context()).Email
}
