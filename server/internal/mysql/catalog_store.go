package mysql

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/jmoiron/sqlx"
)

// CatalogStore reads and writes the catalog. It is safe for concurrent use.
type CatalogStore struct {
	db *sqlx.DB
}

// NewCatalogStore returns a store on db, which Open returned.
func NewCatalogStore(db *sqlx.DB) *CatalogStore {
	return &CatalogStore{db: db}
}

// readConsistently runs read in a read-only transaction, so that all its queries see one database snapshot.
func readConsistently[T any](ctx context.Context, db *sqlx.DB, read func(*sqlx.Tx) (T, error)) (T, error) {
	return runCatalogTransaction(ctx, db, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}, read)
}

// runCatalogTransaction rolls the transaction back afterwards unless run has committed it.
func runCatalogTransaction[T any](
	ctx context.Context, db *sqlx.DB, options *sql.TxOptions, run func(*sqlx.Tx) (T, error),
) (result T, err error) {
	tx, err := db.BeginTxx(ctx, options)
	if err != nil {
		return result, fmt.Errorf("begin transaction: %w", err)
	}
	defer func() {
		if rollbackErr := tx.Rollback(); err == nil && !errors.Is(rollbackErr, sql.ErrTxDone) {
			err = rollbackErr
		}
	}()
	return run(tx)
}
