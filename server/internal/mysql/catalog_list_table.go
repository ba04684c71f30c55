package mysql

import (
	"context"
	"fmt"
	"slices"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/catalog"
)

// listTable is a child table that stores an ordered list of strings for each owner record.
type listTable[T catalog.Record] struct {
	name        string
	ownerColumn string
	valueColumn string
	getList     func(*T) *[]string
}

// loadLists fills the list of each owner. An owner without rows gets an empty list, never nil.
func (table listTable[T]) loadLists(ctx context.Context, tx *sqlx.Tx, owners []T) error {
	for chunk := range slices.Chunk(owners, chunkSize) {
		where := matchIn(table.ownerColumn, catalog.CollectIDs(chunk))
		query := fmt.Sprintf("SELECT %[1]s AS owner_id, %[2]s AS value FROM %[3]s WHERE %[4]s ORDER BY %[1]s, position",
			table.ownerColumn, table.valueColumn, table.name, where.sql)
		var rows []struct {
			OwnerID string `db:"owner_id"`
			Value   string `db:"value"`
		}
		if err := tx.SelectContext(ctx, &rows, query, where.args...); err != nil {
			return fmt.Errorf("select %s: %w", table.name, err)
		}
		valuesByOwnerID := map[string][]string{}
		for _, row := range rows {
			valuesByOwnerID[row.OwnerID] = append(valuesByOwnerID[row.OwnerID], row.Value)
		}
		for index := range chunk {
			*table.getList(&chunk[index]) = append([]string{}, valuesByOwnerID[chunk[index].Ref().ID]...)
		}
	}
	return nil
}

func (table listTable[T]) insertLists(ctx context.Context, tx *sqlx.Tx, owners []T) error {
	var values []any
	for index := range owners {
		for position, value := range *table.getList(&owners[index]) {
			values = append(values, owners[index].Ref().ID, position, value)
		}
	}
	return insertRows(ctx, tx, table.name, []string{table.ownerColumn, "position", table.valueColumn}, values, "")
}

// findOwnerIDs returns the id of each owner whose list contains one of values.
func (table listTable[T]) findOwnerIDs(ctx context.Context, tx *sqlx.Tx, values []string) ([]string, error) {
	var ownerIDs []string
	for chunk := range slices.Chunk(values, chunkSize) {
		where := matchIn(table.valueColumn, chunk)
		var chunkIDs []string
		query := "SELECT " + table.ownerColumn + " FROM " + table.name + " WHERE " + where.sql
		if err := tx.SelectContext(ctx, &chunkIDs, query, where.args...); err != nil {
			return nil, fmt.Errorf("select owners in %s: %w", table.name, err)
		}
		ownerIDs = append(ownerIDs, chunkIDs...)
	}
	return ownerIDs, nil
}
