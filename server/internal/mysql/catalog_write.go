package mysql

import (
	"context"
	"fmt"
	"slices"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/catalog"
)

// planWriter writes one validated plan inside the transaction that holds the version lock.
type planWriter struct {
	tx           *sqlx.Tx
	plan         catalog.Plan
	stamp        revisionStamp
	onProgress   func(writtenCount, totalCount int)
	writtenCount int
}

// writeRevision orders its statements so that unique and foreign keys hold after each one, also when records swap part
// numbers or barcodes.
func writeRevision(ctx context.Context, tx *sqlx.Tx, revision catalog.Revision, plan catalog.Plan, onProgress func(int, int)) error {
	writer := &planWriter{
		tx: tx, plan: plan, onProgress: onProgress, stamp: revisionStamp{version: revision.Number, time: revision.CreatedAt},
	}
	added, changed := plan.Added, plan.Changed
	steps := []func() error{
		func() error { return insertRevision(ctx, tx, revision) },
		func() error { return writer.updateManufacturer(ctx) },

		func() error { return deleteLists(ctx, tx, ruleTable, changed.FitmentRules) },
		func() error { return deleteLists(ctx, tx, productTable, changed.Products) },
		func() error { return deleteLists(ctx, tx, articleTable, changed.Articles) },
		func() error {
			return execWhereIn(ctx, tx, "UPDATE products SET part_number_key = NULL", "id", catalog.CollectIDs(changed.Products))
		},

		func() error { return writeDeletions(ctx, writer, ruleTable) },
		func() error { return writeDeletions(ctx, writer, productTable) },
		func() error { return writeDeletions(ctx, writer, articleTable) },
		func() error { return writeDeletions(ctx, writer, contactTable) },

		func() error { return writeUpserts(ctx, writer, clipStyleTable, added.ClipStyles, changed.ClipStyles) },
		func() error { return writeUpserts(ctx, writer, articleTable, added.Articles, changed.Articles) },
		func() error { return writeUpserts(ctx, writer, contactTable, added.Contacts, changed.Contacts) },
		func() error { return writeUpserts(ctx, writer, productTable, added.Products, changed.Products) },
		func() error { return writeUpserts(ctx, writer, ruleTable, added.FitmentRules, changed.FitmentRules) },

		func() error { return writeDeletions(ctx, writer, clipStyleTable) },
	}
	for _, step := range steps {
		if err := step(); err != nil {
			return err
		}
	}
	return nil
}

func (writer *planWriter) reportProgress(recordCount int) {
	writer.writtenCount += recordCount
	if writer.onProgress != nil && recordCount > 0 {
		writer.onProgress(writer.writtenCount, writer.plan.ChangeCount)
	}
}

func insertRevision(ctx context.Context, tx *sqlx.Tx, revision catalog.Revision) error {
	return insertRows(ctx, tx, "catalog_revisions",
		[]string{"version", "revision_id", "editor", "summary", "created_at"},
		[]any{revision.Number, revision.RevisionID, revision.Editor, revision.Summary, revision.CreatedAt}, "")
}

func (writer *planWriter) updateManufacturer(ctx context.Context) error {
	manufacturer := writer.plan.Changed.Manufacturer
	if manufacturer == nil {
		return nil
	}
	_, err := writer.tx.ExecContext(ctx, `
		UPDATE catalog_state SET manufacturer_name = ?, line_a_name = ?, line_b_name = ?, manufacturer_version = ?
		WHERE id = 1`,
		manufacturer.Name, manufacturer.LineAName, manufacturer.LineBName, writer.stamp.version)
	if err != nil {
		return fmt.Errorf("update manufacturer: %w", err)
	}
	writer.reportProgress(1)
	return nil
}

func deleteLists[T catalog.Record](ctx context.Context, tx *sqlx.Tx, table recordTable[T], owners []T) error {
	ownerIDs := catalog.CollectIDs(owners)
	for _, list := range table.lists {
		if err := execWhereIn(ctx, tx, "DELETE FROM "+list.name, list.ownerColumn, ownerIDs); err != nil {
			return err
		}
	}
	return nil
}

// writeDeletions deletes the plan's records of one kind and leaves a tombstone for each, which deltas report.
func writeDeletions[T catalog.Record](ctx context.Context, writer *planWriter, table recordTable[T]) error {
	ids := catalog.CollectDeletedIDs(writer.plan.Deletions, table.kind)
	if err := execWhereIn(ctx, writer.tx, "DELETE FROM "+table.name, table.idColumn, ids); err != nil {
		return err
	}
	var values []any
	for _, id := range ids {
		values = append(values, table.kind, id, writer.stamp.version)
	}
	if err := insertRows(ctx, writer.tx, "catalog_tombstones", []string{"kind", "record_id", "version"}, values, ""); err != nil {
		return err
	}
	writer.reportProgress(len(ids))
	return nil
}

func writeUpserts[T catalog.Record](ctx context.Context, writer *planWriter, table recordTable[T], added, changed []T) error {
	for _, records := range [][]T{added, changed} {
		for chunk := range slices.Chunk(records, table.chunkSize) {
			if err := table.upsertRecords(ctx, writer.tx, chunk, writer.stamp); err != nil {
				return err
			}
			writer.reportProgress(len(chunk))
		}
	}
	if len(added) == 0 {
		return nil
	}
	// A recreated record loses its tombstone, so that no delta reports it as both changed and deleted.
	query := fmt.Sprintf(`
		DELETE catalog_tombstones FROM catalog_tombstones JOIN %s AS added ON added.%s = catalog_tombstones.record_id
		WHERE catalog_tombstones.kind = ? AND added.version = ?`, table.name, table.idColumn)
	if _, err := writer.tx.ExecContext(ctx, query, table.kind, writer.stamp.version); err != nil {
		return fmt.Errorf("delete tombstones of %s: %w", table.name, err)
	}
	return nil
}
