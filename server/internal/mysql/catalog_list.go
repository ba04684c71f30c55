package mysql

import (
	"context"
	"fmt"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/catalog"
)

// ListClipStyles returns a page of clip styles in code order.
func (store *CatalogStore) ListClipStyles(ctx context.Context, query catalog.PageQuery) (catalog.Page[catalog.ClipStyle], error) {
	where := matchSearchInColumns(query.Search, "code COLLATE utf8mb4_unicode_ci, name, description")
	return listRecords(ctx, store.db, clipStyleTable, where, query)
}

// ListArticles returns a page of articles and policies in title order.
func (store *CatalogStore) ListArticles(ctx context.Context, query catalog.ArticleQuery) (catalog.Page[catalog.Article], error) {
	where := matchSearchInColumns(query.Search,
		"title, body_markdown, (SELECT GROUP_CONCAT(tag) FROM article_tags WHERE article_id = articles.id)")
	if query.Kind != "" {
		where = joinAnd(where, newCondition("kind = ?", query.Kind))
	}
	return listRecords(ctx, store.db, articleTable, where, query.PageQuery)
}

// ListContacts returns a page of contacts in name order.
func (store *CatalogStore) ListContacts(ctx context.Context, query catalog.PageQuery) (catalog.Page[catalog.Contact], error) {
	return listRecords(ctx, store.db, contactTable, matchSearchInColumns(query.Search, "name, region, email, phone"), query)
}

// ListRevisions returns a page of revisions, newest first. Search covers editor and summary.
func (store *CatalogStore) ListRevisions(ctx context.Context, query catalog.PageQuery) (catalog.Page[catalog.Revision], error) {
	where := matchSearchInColumns(query.Search, "editor, summary")
	return queryInSnapshot(ctx, store.db, func(tx *sqlx.Tx) (page catalog.Page[catalog.Revision], err error) {
		if page.TotalCount, err = countRows(ctx, tx, "catalog_revisions", where); err != nil {
			return page, err
		}
		statement := "SELECT version, revision_id, editor, summary, created_at FROM catalog_revisions WHERE " + where.sql +
			" ORDER BY version DESC " + formatLimit(query)
		if err := tx.SelectContext(ctx, &page.Items, statement, where.args...); err != nil {
			return page, fmt.Errorf("select revisions: %w", err)
		}
		return page, nil
	})
}

// listRecords selects the page's ids first, so that skipping to a late page reads only an index.
func listRecords[T catalog.Record](
	ctx context.Context, db *sqlx.DB, table recordTable[T], where condition, query catalog.PageQuery,
) (catalog.Page[T], error) {
	return queryInSnapshot(ctx, db, func(tx *sqlx.Tx) (page catalog.Page[T], err error) {
		orderBy := "ORDER BY " + table.sortOrder
		statement := fmt.Sprintf("SELECT %s FROM %s WHERE %s %s %s", table.idColumn, table.name, where.sql, orderBy, formatLimit(query))
		var ids []string
		if err := tx.SelectContext(ctx, &ids, statement, where.args...); err != nil {
			return page, fmt.Errorf("select a page of %s: %w", table.name, err)
		}
		if page.Items, err = table.selectRecords(ctx, tx, matchIn(table.idColumn, ids), orderBy); err != nil {
			return page, err
		}
		if isOnlyPage := query.Offset <= 0 && len(ids) < query.Limit; isOnlyPage {
			page.TotalCount = len(ids)
			return page, nil
		}
		page.TotalCount, err = countRows(ctx, tx, table.name, where)
		return page, err
	})
}

func countRows(ctx context.Context, tx *sqlx.Tx, tableName string, where condition) (int, error) {
	var rowCount int
	if err := tx.GetContext(ctx, &rowCount, "SELECT COUNT(*) FROM "+tableName+" WHERE "+where.sql, where.args...); err != nil {
		return 0, fmt.Errorf("count %s: %w", tableName, err)
	}
	return rowCount, nil
}

func formatLimit(query catalog.PageQuery) string {
	return fmt.Sprintf("LIMIT %d OFFSET %d", max(query.Limit, 0), max(query.Offset, 0))
}
