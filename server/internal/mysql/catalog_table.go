package mysql

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/catalog"
)

// chunkSize is the number of rows that one statement reads or writes in a bulk operation.
const chunkSize = 1000

// recordTable maps one kind of record to its table. The mappings are in catalog_mapping.go.
type recordTable[T catalog.Record] struct {
	kind     catalog.Kind
	name     string
	idColumn string
	// sortOrder is the ORDER BY expression of the console's list.
	sortOrder     string
	selectColumns string
	// scanRow returns pointers to the fields of record, in the order of selectColumns.
	scanRow       func(record *T) []any
	insertColumns []string
	// buildRow returns the values of insertColumns.
	buildRow func(record *T, stamp revisionStamp) []any
	// chunkSize keeps a statement that holds records of the maximum size within max_allowed_packet.
	chunkSize int
	lists     []listTable[T]
}

// revisionStamp is what a write records on every row that it touches.
type revisionStamp struct {
	version int64
	time    time.Time
}

// selectRecords returns the matching records with their lists. suffix holds any ORDER BY and LIMIT clauses.
func (table recordTable[T]) selectRecords(ctx context.Context, tx *sqlx.Tx, where condition, suffix string) ([]T, error) {
	query := "SELECT " + table.selectColumns + " FROM " + table.name + " WHERE " + where.sql + " " + suffix
	records, err := table.scanRecords(ctx, tx, query, where.args)
	if err != nil {
		return nil, fmt.Errorf("select %s: %w", table.name, err)
	}
	for _, list := range table.lists {
		if err := list.loadLists(ctx, tx, records); err != nil {
			return nil, err
		}
	}
	return records, nil
}

func (table recordTable[T]) scanRecords(ctx context.Context, tx *sqlx.Tx, query string, args []any) ([]T, error) {
	rows, err := tx.QueryContext(ctx, query, args...)
	if err != nil {
		return nil, err
	}
	defer func() { _ = rows.Close() }()
	var records []T
	var record T
	destinations := table.scanRow(&record)
	for rows.Next() {
		if err := rows.Scan(destinations...); err != nil {
			return nil, err
		}
		records = append(records, record)
	}
	return records, rows.Err()
}

// selectRecordsIn returns the records whose column holds one of values.
func (table recordTable[T]) selectRecordsIn(ctx context.Context, tx *sqlx.Tx, column string, values []string) ([]T, error) {
	var records []T
	for chunk := range slices.Chunk(slices.Compact(slices.Sorted(slices.Values(values))), chunkSize) {
		chunkRecords, err := table.selectRecords(ctx, tx, matchIn(column, chunk), "")
		if err != nil {
			return nil, err
		}
		records = append(records, chunkRecords...)
	}
	return records, nil
}

// upsertRecords writes at most table.chunkSize records whose lists have no rows.
func (table recordTable[T]) upsertRecords(ctx context.Context, tx *sqlx.Tx, records []T, stamp revisionStamp) error {
	values := make([]any, 0, len(records)*len(table.insertColumns))
	for index := range records {
		values = append(values, table.buildRow(&records[index], stamp)...)
	}
	if err := insertRows(ctx, tx, table.name, table.insertColumns, values, formatUpsertClause(table.insertColumns)); err != nil {
		return err
	}
	for _, list := range table.lists {
		if err := list.insertLists(ctx, tx, records); err != nil {
			return err
		}
	}
	return nil
}

// formatUpsertClause uses VALUES(), the only upsert form that both MySQL and MariaDB accept.
func formatUpsertClause(columns []string) string {
	assignments := make([]string, len(columns))
	for index, column := range columns {
		assignments[index] = column + " = VALUES(" + column + ")"
	}
	return " ON DUPLICATE KEY UPDATE " + strings.Join(assignments, ", ")
}

// insertRows inserts values, which holds one entry per column for each row.
func insertRows(ctx context.Context, tx *sqlx.Tx, tableName string, columns []string, values []any, suffix string) error {
	placeholders := formatPlaceholders(len(columns))
	prefix := "INSERT INTO " + tableName + " (" + strings.Join(columns, ", ") + ") VALUES " + placeholders
	for chunk := range slices.Chunk(values, chunkSize*len(columns)) {
		query := prefix + strings.Repeat(","+placeholders, len(chunk)/len(columns)-1) + suffix
		if _, err := tx.ExecContext(ctx, query, chunk...); err != nil {
			return fmt.Errorf("insert into %s: %w", tableName, err)
		}
	}
	return nil
}

// execWhereIn executes statement for the rows whose column holds one of values.
func execWhereIn(ctx context.Context, tx *sqlx.Tx, statement, column string, values []string) error {
	for chunk := range slices.Chunk(values, chunkSize) {
		where := matchIn(column, chunk)
		if _, err := tx.ExecContext(ctx, statement+" WHERE "+where.sql, where.args...); err != nil {
			return fmt.Errorf("execute %q: %w", statement, err)
		}
	}
	return nil
}
