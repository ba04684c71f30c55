package mysql

import (
	"context"
	"fmt"
	"iter"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/catalog"
)

// GetVersion returns the current version.
func (store *CatalogStore) GetVersion(ctx context.Context) (catalog.Version, error) {
	return selectVersion(ctx, store.db)
}

// GetSyncState returns the current version, and whether a client at since needs a snapshot rather than a delta. An
// empty since.RevisionID matches any revision.
func (store *CatalogStore) GetSyncState(
	ctx context.Context, since catalog.Version,
) (current catalog.Version, needsSnapshot bool, err error) {
	return selectSyncState(ctx, store.db, since)
}

// ReadChanges passes consume the changes after since, or a snapshot when GetSyncState would require one. The zero
// Version always yields a snapshot, ordered by id. It holds a connection until consume returns.
func (store *CatalogStore) ReadChanges(ctx context.Context, since catalog.Version, consume func(catalog.Changes) error) error {
	return commitTransaction(ctx, store.db, snapshotOptions, func(tx *sqlx.Tx) error {
		changes, err := selectChanges(ctx, tx, since)
		if err != nil {
			return err
		}
		return consume(changes)
	})
}

func selectVersion(ctx context.Context, queryer sqlx.QueryerContext) (catalog.Version, error) {
	current, _, err := selectSyncState(ctx, queryer, catalog.Version{})
	return current, err
}

func selectSyncState(
	ctx context.Context, queryer sqlx.QueryerContext, since catalog.Version,
) (current catalog.Version, needsSnapshot bool, err error) {
	var knownRevisionID string
	err = queryer.QueryRowxContext(ctx, `
		SELECT version, revision_id, COALESCE((SELECT revision_id FROM catalog_revisions WHERE version = ?), '')
		FROM catalog_revisions ORDER BY version DESC LIMIT 1`, since.Number,
	).Scan(&current.Number, &current.RevisionID, &knownRevisionID)
	if err != nil {
		return catalog.Version{}, false, fmt.Errorf("select catalog version: %w", err)
	}
	isKnown := knownRevisionID != "" && (since.RevisionID == "" || since.RevisionID == knownRevisionID)
	return current, !isKnown, nil
}

func selectChanges(ctx context.Context, tx *sqlx.Tx, since catalog.Version) (changes catalog.Changes, err error) {
	if changes.Version, changes.IsSnapshot, err = selectSyncState(ctx, tx, since); err != nil {
		return changes, err
	}
	if changes.Manufacturer, err = selectManufacturer(ctx, tx); err != nil {
		return changes, err
	}
	var deletions []catalog.Deletion
	if changes.IsSnapshot {
		since = catalog.Version{}
	} else {
		query := "SELECT kind, record_id AS id FROM catalog_tombstones WHERE version > ? ORDER BY version, kind, record_id"
		if err := tx.SelectContext(ctx, &deletions, query, since.Number); err != nil {
			return changes, fmt.Errorf("select tombstones: %w", err)
		}
	}
	changes.Deleted = catalog.DeletedIDs{
		ClipStyleCodes: catalog.CollectDeletedIDs(deletions, catalog.KindClipStyle),
		ProductIDs:     catalog.CollectDeletedIDs(deletions, catalog.KindProduct),
		FitmentRuleIDs: catalog.CollectDeletedIDs(deletions, catalog.KindFitmentRule),
		ArticleIDs:     catalog.CollectDeletedIDs(deletions, catalog.KindArticle),
		ContactIDs:     catalog.CollectDeletedIDs(deletions, catalog.KindContact),
	}

	// Phones receive only the rendered body.
	publishedArticleTable := articleTable
	publishedArticleTable.selectColumns = "id, kind, title, '', '', body_rich, updated_at, version"

	changes.ClipStyles = streamRecords(ctx, tx, clipStyleTable, since.Number)
	changes.Products = streamRecords(ctx, tx, productTable, since.Number)
	changes.FitmentRules = streamRecords(ctx, tx, ruleTable, since.Number)
	changes.Articles = streamRecords(ctx, tx, publishedArticleTable, since.Number)
	changes.Contacts = streamRecords(ctx, tx, contactTable, since.Number)
	return changes, nil
}

// streamRecords yields the records changed after sinceVersion, holding one chunk in memory at a time. It pages along
// the primary key for a snapshot (sinceVersion 0) and along the version index for a delta.
func streamRecords[T catalog.Record](ctx context.Context, tx *sqlx.Tx, table recordTable[T], sinceVersion int64) iter.Seq2[T, error] {
	order := table.idColumn
	firstChunk := matchAll
	matchAfter := func(last catalog.Ref) condition { return newCondition(table.idColumn+" > ?", last.ID) }
	if sinceVersion > 0 {
		order = "version, " + table.idColumn
		firstChunk = newCondition("version > ?", sinceVersion)
		matchAfter = func(last catalog.Ref) condition {
			return newCondition("version > ? OR (version = ? AND "+table.idColumn+" > ?)", last.Version, last.Version, last.ID)
		}
	}
	suffix := fmt.Sprintf("ORDER BY %s LIMIT %d", order, table.chunkSize)

	return func(yield func(T, error) bool) {
		for where := firstChunk; ; {
			records, err := table.selectRecords(ctx, tx, where, suffix)
			if err != nil {
				yield(*new(T), err)
				return
			}
			for _, record := range records {
				if !yield(record, nil) {
					return
				}
			}
			if len(records) < table.chunkSize {
				return
			}
			where = matchAfter(records[len(records)-1].Ref())
		}
	}
}
