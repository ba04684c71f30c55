package mysql

import (
	"cmp"
	"context"
	"crypto/rand"
	"database/sql"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/catalog"
)

// The widths of catalog_revisions.editor and catalog_revisions.summary.
const (
	maxRevisionEditorLength  = 255
	maxRevisionSummaryLength = 500
)

// ApplyBatch is the catalog's only write path. It applies the whole batch as one new version, or nothing. A batch that
// changes nothing creates no version.
//
// It returns catalog.ErrCatalogChanged, a *catalog.ConflictError, or a *catalog.ValidationError together with a result
// whose Outcomes are filled.
func (store *CatalogStore) ApplyBatch(
	ctx context.Context, batch catalog.Batch, options catalog.ApplyOptions,
) (catalog.BatchResult, error) {
	var err error
	if batch.Upserts, err = catalog.NormalizeRecords(batch.Upserts); err != nil {
		return catalog.BatchResult{}, err
	}
	txOptions := &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: options.DryRun}
	return runInTransaction(ctx, store.db, txOptions, func(tx *sqlx.Tx) (catalog.BatchResult, error) {
		return applyBatch(ctx, tx, batch, options)
	})
}

func applyBatch(ctx context.Context, tx *sqlx.Tx, batch catalog.Batch, options catalog.ApplyOptions) (catalog.BatchResult, error) {
	if !options.DryRun {
		// This must be the first statement. It serialises writers, and the first read after it establishes a snapshot
		// that includes every earlier write.
		if _, err := tx.ExecContext(ctx, "UPDATE catalog_state SET version = version + 1 WHERE id = 1"); err != nil {
			return catalog.BatchResult{}, fmt.Errorf("lock catalog version: %w", err)
		}
	}
	currentVersion, err := selectVersion(ctx, tx)
	if err != nil {
		return catalog.BatchResult{}, err
	}
	if batch.RequiredVersion != (catalog.Version{}) && batch.RequiredVersion != currentVersion {
		return catalog.BatchResult{}, catalog.ErrCatalogChanged
	}
	stored, err := selectRelatedRecords(ctx, tx, batch)
	if err != nil {
		return catalog.BatchResult{}, err
	}
	plan, err := catalog.PlanBatch(batch, stored)
	if conflict, ok := errors.AsType[*catalog.ConflictError](err); ok {
		return catalog.BatchResult{}, addConflictingRevision(ctx, tx, conflict)
	}
	result := catalog.BatchResult{Version: currentVersion, HasChanges: plan.ChangeCount > 0, Outcomes: plan.Outcomes}
	if err != nil || options.DryRun || !result.HasChanges {
		return result, err
	}

	revision := catalog.Revision{
		Version:   catalog.Version{Number: currentVersion.Number + 1, RevisionID: rand.Text()},
		Editor:    truncateText(batch.Editor, maxRevisionEditorLength),
		Summary:   truncateText(cmp.Or(batch.Summary, plan.Summarize()), maxRevisionSummaryLength),
		CreatedAt: time.Now().UTC().Truncate(time.Second),
	}
	if err := writeRevision(ctx, tx, revision, plan, options.OnProgress); err != nil {
		return catalog.BatchResult{}, err
	}
	if err := tx.Commit(); err != nil {
		return catalog.BatchResult{}, fmt.Errorf("commit version %d: %w", revision.Number, err)
	}
	result.Version = revision.Version
	return result, nil
}

// addConflictingRevision returns conflict with the editor and time of the revision that changed or deleted the record.
func addConflictingRevision(ctx context.Context, tx *sqlx.Tx, conflict *catalog.ConflictError) error {
	err := tx.QueryRowContext(ctx, `
		SELECT editor, created_at FROM catalog_revisions
		WHERE version = COALESCE((SELECT version FROM catalog_tombstones WHERE kind = ? AND record_id = ?), ?)`,
		conflict.Kind, conflict.ID, conflict.CurrentVersion,
	).Scan(&conflict.Editor, &conflict.ChangedAt)
	if err != nil && !errors.Is(err, sql.ErrNoRows) {
		return fmt.Errorf("select conflicting revision: %w", err)
	}
	return conflict
}

func truncateText(text string, maxLength int) string {
	characters := []rune(strings.TrimSpace(text))
	if len(characters) > maxLength {
		return string(characters[:maxLength-1]) + "…"
	}
	return string(characters)
}
