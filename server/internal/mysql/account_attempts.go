package mysql

import (
	"context"
	"time"

	"github.com/jmoiron/sqlx"
)

// IncrementAttempts implements account.Store.
func (store *AccountStore) IncrementAttempts(ctx context.Context, keyHash []byte, now time.Time, window time.Duration) (int, error) {
	// Expired counters are deleted in a transaction of their own, so that the next one locks a single row.
	err := store.runTransaction(ctx, func(tx *sqlx.Tx) error {
		_, err := tx.ExecContext(ctx, `DELETE FROM account_attempts WHERE expires_at <= ?`, now)
		return err
	})
	if err != nil {
		return 0, err
	}
	var attemptCount int
	err = store.runTransaction(ctx, func(tx *sqlx.Tx) error {
		_, err := tx.ExecContext(ctx, `INSERT INTO account_attempts (key_hash, attempt_count, expires_at) VALUES (?, 1, ?)
			ON DUPLICATE KEY UPDATE attempt_count = attempt_count + 1`, keyHash, now.Add(window))
		if err != nil {
			return err
		}
		return tx.GetContext(ctx, &attemptCount, `SELECT attempt_count FROM account_attempts WHERE key_hash = ?`, keyHash)
	})
	return attemptCount, err
}

// ResetAttempts implements account.Store.
func (store *AccountStore) ResetAttempts(ctx context.Context, keyHash []byte) error {
	_, err := store.db.ExecContext(ctx, `UPDATE account_attempts SET attempt_count = 0 WHERE key_hash = ?`, keyHash)
	return err
}
