package console

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"rimwise/server/internal/catalog"
)

// conflictReport tells an editor what another editor saved while the form was open.
type conflictReport struct {
	Editor    string
	ChangedAt time.Time
	IsDeleted bool
	Changes   []fieldChange
}

// fieldChange is a field that the other editor changed. Its values are display text.
type fieldChange struct {
	Label          string
	IsImage        bool
	StoredValue    string
	SubmittedValue string
	// IsContested means that both editors changed the field, so the form keeps the submitted value.
	IsContested bool
}

// renderConflict shows the form with both editors' changes merged and based on the current version, so that saving it
// again succeeds. The form of a deleted record becomes the form of a new one.
func (e *recordEditor) renderConflict(w http.ResponseWriter, r *http.Request, page recordFormPage, conflict *catalog.ConflictError) {
	page.Conflict = &conflictReport{Editor: conflict.Editor, ChangedAt: conflict.ChangedAt}
	current, err := e.loadRecord(r.Context(), page.ID)
	if errors.Is(err, catalog.ErrNotFound) {
		page.ID, page.Conflict.IsDeleted = "", true
		page.Form.Del(headingField)
		e.renderForm(w, r, http.StatusConflict, page)
		return
	}
	if err == nil {
		page.Conflict.Changes, err = e.mergeChanges(r.Context(), page.Form.Values, current.values)
	}
	if err != nil {
		e.console.renderInternalError(w, r, err)
		return
	}
	e.setBaseRecord(page.Form.Values, current)
	e.renderForm(w, r, http.StatusConflict, page)
}

// mergeChanges is a three-way merge into submitted: a field that changed only in stored takes the stored value.
func (e *recordEditor) mergeChanges(ctx context.Context, submitted, stored url.Values) ([]fieldChange, error) {
	submittedOptions, err := e.getOptions(ctx, submitted)
	if err != nil {
		return nil, err
	}
	storedOptions, err := e.getOptions(ctx, stored)
	if err != nil {
		return nil, err
	}
	// A malformed baseline matches no digest, so every submitted value is kept.
	baseline, _ := url.ParseQuery(submitted.Get(baselineField))

	var changes []fieldChange
	for _, field := range e.fields {
		name := field.name
		baselineDigest, storedDigest, submittedDigest := baseline.Get(name), hashField(stored[name]), hashField(submitted[name])
		if storedDigest == baselineDigest || storedDigest == submittedDigest {
			continue
		}
		change := fieldChange{
			Label:          field.label,
			IsImage:        name == imageURLField,
			StoredValue:    describeValues(stored[name], storedOptions[name]),
			SubmittedValue: describeValues(submitted[name], submittedOptions[name]),
			IsContested:    submittedDigest != baselineDigest,
		}
		if !change.IsContested {
			submitted[name] = stored[name]
		}
		changes = append(changes, change)
	}
	return changes, nil
}

// encodeBaseline returns a digest of each field of values. The form carries it as the base of the three-way merge.
func (e *recordEditor) encodeBaseline(values url.Values) string {
	digests := url.Values{}
	for _, field := range e.fields {
		digests.Set(field.name, hashField(values[field.name]))
	}
	return digests.Encode()
}

// hashField ignores what a browser changes in an untouched field: line endings and the order of checkboxes.
func hashField(values []string) string {
	text := strings.ReplaceAll(strings.Join(slices.Sorted(slices.Values(values)), "\x00"), "\r\n", "\n")
	digest := sha256.Sum256([]byte(text))
	return hex.EncodeToString(digest[:8])
}

// describeValues returns the display text of a field: its options' labels when it has options, otherwise its text.
func describeValues(values []string, options []option) string {
	if options == nil {
		return strings.Join(values, "\n")
	}
	if len(values) == 0 {
		return getLabel(options, "")
	}
	return strings.Join(listLabels(options, values), "\n")
}
