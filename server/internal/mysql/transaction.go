package mysql

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/jmoiron/sqlx"
)

// snapshotOptions makes all queries of a transaction see one database snapshot.
var snapshotOptions = &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}

// queryInSnapshot returns what read finds in one database snapshot.
func queryInSnapshot[T any](ctx context.Context, db *sqlx.DB, read func(*sqlx.Tx) (T, error)) (T, error) {
	return runInTransaction(ctx, db, snapshotOptions, read)
}

// commitTransaction runs run in a transaction and commits it unless run fails.
func commitTransaction(ctx context.Context, db *sqlx.DB, options *sql.TxOptions, run func(*sqlx.Tx) error) error {
	_, err := runInTransaction(ctx, db, options, func(tx *sqlx.Tx) (struct{}, error) {
		if err := run(tx); err != nil {
			return struct{}{}, err
		}
		return struct{}{}, tx.Commit()
	})
	return err
}

// runInTransaction rolls the transaction back afterwards unless run has committed it.
func runInTransaction[T any](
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
