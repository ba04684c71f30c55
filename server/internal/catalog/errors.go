package catalog

import (
	"errors"
	"fmt"
	"time"
)

// ErrNotFound reports that no record has the requested id.
var ErrNotFound = errors.New("catalog record not found")

// ErrCatalogChanged reports that the catalog is no longer at a batch's RequiredVersion.
var ErrCatalogChanged = errors.New("catalog version differs from the batch's RequiredVersion")

// NoIndex is the OtherIndex of a FieldError that involves no other record of the batch.
const NoIndex = -1

// FieldDeletion is the Field of an error about a deletion. Its Index refers to Batch.Deletions.
const FieldDeletion = "deletion"

// FieldError is one validation failure.
type FieldError struct {
	Kind Kind
	// Index is the record's index among the batch's upserts of Kind.
	Index int
	// Field is the field's JSON name, such as "partNumber", or FieldDeletion.
	Field string
	// Message is a complete sentence for the editor.
	Message string
	// OtherIndex is the index of the upsert of the same Kind that this record collides with, or NoIndex.
	OtherIndex int
	// Referrers, on a FieldDeletion error, names the first records that use this one. A last entry counts any others.
	Referrers []string
}

// ValidationError lists every validation failure of a batch.
type ValidationError struct {
	Errors []FieldError
}

func (err *ValidationError) Error() string {
	first := err.Errors[0]
	return fmt.Sprintf("batch has %d validation errors; first is %s[%d].%s: %s",
		len(err.Errors), first.Kind, first.Index, first.Field, first.Message)
}

// ConflictError reports that a record was changed or deleted after the version that the batch names.
type ConflictError struct {
	Kind Kind
	// Index is the record's index among the batch's upserts of Kind, or among its deletions.
	Index     int
	ID        string
	IsDeleted bool
	// CurrentVersion is the Version with which a resubmitted write succeeds. It is 0 when IsDeleted.
	CurrentVersion int64
	// Editor and ChangedAt come from the conflicting revision. They are zero when that revision is unknown.
	Editor    string
	ChangedAt time.Time
}

func (err *ConflictError) Error() string {
	return fmt.Sprintf("%s %q was modified concurrently: current version %d, deleted %t",
		err.Kind, err.ID, err.CurrentVersion, err.IsDeleted)
}
