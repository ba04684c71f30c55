package catalog

import (
	"iter"
	"time"
)

// InitialVersion is the version of a catalog that has never been edited.
const InitialVersion int64 = 1

// Version identifies a state of the catalog. The random RevisionID distinguishes equal numbers from different
// histories, as after restoring a backup.
type Version struct {
	Number     int64  `json:"version"    db:"version"`
	RevisionID string `json:"revisionId" db:"revision_id"`
}

// Revision records who created a version, when and why.
type Revision struct {
	Version
	Editor    string    `db:"editor"`
	Summary   string    `db:"summary"`
	CreatedAt time.Time `db:"created_at"`
}

// DeletedIDs lists the records that a delta removes. No slice is nil.
type DeletedIDs struct {
	ClipStyleCodes []string `json:"clipStyleCodes"`
	ProductIDs     []string `json:"productIds"`
	FitmentRuleIDs []string `json:"fitmentRuleIds"`
	ArticleIDs     []string `json:"articleIds"`
	ContactIDs     []string `json:"contactIds"`
}

// Changes is a snapshot or a delta, read from one database snapshot. Its sequences query lazily, yield records in a
// deterministic order and end after an error. They are valid only inside the callback that receives the Changes.
type Changes struct {
	Version      Version
	IsSnapshot   bool
	Manufacturer Manufacturer
	ClipStyles   iter.Seq2[ClipStyle, error]
	Products     iter.Seq2[Product, error]
	FitmentRules iter.Seq2[FitmentRule, error]
	Articles     iter.Seq2[Article, error]
	Contacts     iter.Seq2[Contact, error]
	Deleted      DeletedIDs
}
