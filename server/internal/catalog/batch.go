package catalog

// Kind identifies a record type.
type Kind string

// The record kinds.
const (
	KindManufacturer Kind = "manufacturer"
	KindClipStyle    Kind = "clipStyle"
	KindProduct      Kind = "product"
	KindFitmentRule  Kind = "fitmentRule"
	KindArticle      Kind = "article"
	KindContact      Kind = "contact"
)

// VersionNew is the Version of an upsert that must not overwrite a stored record with the same id or code.
const VersionNew int64 = -1

// Batch is a set of writes that become one catalog version, or fail together.
//
// An upsert replaces the whole record. An empty ID creates a record with a generated id. A positive Version is the
// version that the editor loaded: the batch fails with a ConflictError if the record has changed since. Version 0
// writes unconditionally.
type Batch struct {
	// Editor is the name or email that the revision records.
	Editor string
	// Summary describes the revision. When empty, it is generated from the changes.
	Summary   string
	Upserts   Records
	Deletions []Deletion
	// RequiredVersion, unless zero, fails the batch with ErrCatalogChanged when the catalog is at another version.
	RequiredVersion Version
}

// CollectDeletedIDs returns the ids among deletions that are of kind.
func CollectDeletedIDs(deletions []Deletion, kind Kind) []string {
	ids := []string{}
	for _, deletion := range deletions {
		if deletion.Kind == kind {
			ids = append(ids, deletion.ID)
		}
	}
	return ids
}

// Deletion removes one record. Version has the same meaning as in an upsert. Deleting an absent record changes nothing.
type Deletion struct {
	Kind    Kind
	ID      string
	Version int64
}

// ApplyOptions controls how a batch is applied.
type ApplyOptions struct {
	// DryRun validates and classifies the batch without writing.
	DryRun bool
	// OnProgress, when set, is called on the applying goroutine after each chunk of records is written.
	OnProgress func(writtenCount, totalCount int)
}

// Status classifies an upsert against the stored catalog.
type Status string

// The upsert statuses.
const (
	StatusAdded     Status = "added"
	StatusChanged   Status = "changed"
	StatusUnchanged Status = "unchanged"
)

// Outcome is the result of one upsert.
type Outcome struct {
	ID     string
	Status Status
}

// BatchResult reports what a batch did, or in a dry run what it would do.
type BatchResult struct {
	// Version is the catalog version after the batch. A dry run or a batch without changes leaves it as it was.
	Version    Version
	HasChanges bool
	// Outcomes holds, for each kind, one entry per upsert in the batch's order.
	Outcomes map[Kind][]Outcome
}
