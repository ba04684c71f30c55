package console

import (
	"errors"
	"net/http"

	"rimwise/server/internal/catalog"
)

type deletePage struct {
	Section section
	ID      string
	Title   string
	Version int64
	// Referrers name the records that use this one and so prevent its deletion.
	Referrers []string
	// IsStale means that the record changed after the editor opened the confirmation.
	IsStale bool
}

func (e *recordEditor) showDeleteConfirmation(w http.ResponseWriter, r *http.Request) {
	e.renderDeleteConfirmation(w, r, http.StatusOK, false)
}

func (e *recordEditor) deleteRecord(w http.ResponseWriter, r *http.Request) {
	_, version, ok := e.readVersionedForm(w, r)
	if !ok {
		return
	}
	err := e.applyDeletion(r, version, catalog.ApplyOptions{})
	_, isStale := errors.AsType[*catalog.ConflictError](err)
	_, isInUse := errors.AsType[*catalog.ValidationError](err)
	switch {
	case isStale || isInUse:
		e.renderDeleteConfirmation(w, r, http.StatusConflict, isStale)
	case err != nil:
		e.console.renderInternalError(w, r, err)
	default:
		e.console.redirectWithFlash(w, r, e.section.Path, "The "+e.section.Noun+" was deleted.")
	}
}

// renderDeleteConfirmation finds the record's referrers with a dry run of its deletion.
func (e *recordEditor) renderDeleteConfirmation(w http.ResponseWriter, r *http.Request, status int, isStale bool) {
	id := getRecordID(r)
	record, ok := e.requireRecord(w, r, id)
	if !ok {
		return
	}
	page := deletePage{Section: e.section, ID: id, Title: record.title, Version: record.version, IsStale: isStale}
	err := e.applyDeletion(r, 0, catalog.ApplyOptions{DryRun: true})
	if invalid, isInUse := errors.AsType[*catalog.ValidationError](err); isInUse {
		page.Referrers = invalid.Errors[0].Referrers
	} else if err != nil {
		e.console.renderInternalError(w, r, err)
		return
	}
	e.console.render(w, r, status, "record_delete", page)
}

func (e *recordEditor) applyDeletion(r *http.Request, version int64, options catalog.ApplyOptions) error {
	_, err := e.console.Catalog.ApplyBatch(r.Context(), catalog.Batch{
		Editor:    getEditorEmail(r),
		Deletions: []catalog.Deletion{{Kind: e.kind, ID: getRecordID(r), Version: version}},
	}, options)
	return err
}
