package mysql

import (
	"context"
	"database/sql"
	"errors"
	"slices"
	"time"

	driver "github.com/go-sql-driver/mysql"
	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/account"
)

const duplicateEntryErrorNumber = 1062

const editorColumns = `editors.id, email, last_sign_in_at, delivery_status, delivery_at,
	CASE WHEN is_deactivated THEN 'deactivated' WHEN password_hash = '' THEN 'invited' ELSE 'active' END AS status`

// AccountStore implements account.Store.
type AccountStore struct {
	db *sqlx.DB
}

// NewAccountStore returns a store on db.
func NewAccountStore(db *sqlx.DB) *AccountStore {
	return &AccountStore{db: db}
}

// InsertEditor implements account.Store.
func (store *AccountStore) InsertEditor(ctx context.Context, email, passwordHash string) (account.Editor, error) {
	_, err := store.db.ExecContext(ctx, `INSERT INTO editors (email, password_hash) VALUES (?, ?)`, email, passwordHash)
	if errors.Is(err, &driver.MySQLError{Number: duplicateEntryErrorNumber}) {
		return account.Editor{}, account.ErrEmailTaken
	}
	if err != nil {
		return account.Editor{}, err
	}
	credentials, err := store.GetCredentials(ctx, email)
	return credentials.Editor, err
}

// ListEditors implements account.Store.
func (store *AccountStore) ListEditors(ctx context.Context) ([]account.Editor, error) {
	var editors []account.Editor
	err := store.db.SelectContext(ctx, &editors, `SELECT `+editorColumns+` FROM editors ORDER BY email`)
	return editors, err
}

// GetEditor implements account.Store.
func (store *AccountStore) GetEditor(ctx context.Context, editorID int64) (account.Editor, error) {
	var editor account.Editor
	err := store.db.GetContext(ctx, &editor, `SELECT `+editorColumns+` FROM editors WHERE id = ?`, editorID)
	return editor, replaceNoRowsError(err, account.ErrNotFound)
}

// GetCredentials implements account.Store.
func (store *AccountStore) GetCredentials(ctx context.Context, email string) (account.Credentials, error) {
	var credentials account.Credentials
	err := store.db.GetContext(ctx, &credentials, `SELECT password_hash, `+editorColumns+` FROM editors WHERE email = ?`, email)
	return credentials, replaceNoRowsError(err, account.ErrNotFound)
}

// DeactivateEditor implements account.Store. It locks every editor, so two editors who
// deactivate each other at the same moment cannot both succeed.
func (store *AccountStore) DeactivateEditor(ctx context.Context, editorID int64) error {
	return store.runTransaction(ctx, func(tx *sqlx.Tx) error {
		var editors []account.Editor
		if err := tx.SelectContext(ctx, &editors, `SELECT `+editorColumns+` FROM editors ORDER BY id FOR UPDATE`); err != nil {
			return err
		}
		index := slices.IndexFunc(editors, func(editor account.Editor) bool { return editor.ID == editorID })
		if index < 0 {
			return account.ErrNotFound
		}
		if editors[index].IsLastActive(editors) {
			return account.ErrLastActiveEditor
		}
		if _, err := tx.ExecContext(ctx, `UPDATE editors SET is_deactivated = TRUE WHERE id = ?`, editorID); err != nil {
			return err
		}
		return revokeGrants(ctx, tx, editorID)
	})
}

// ReactivateEditor implements account.Store.
func (store *AccountStore) ReactivateEditor(ctx context.Context, editorID int64) error {
	return store.withLockedEditor(ctx, editorID, func(tx *sqlx.Tx, _ account.Credentials) error {
		_, err := tx.ExecContext(ctx, `UPDATE editors SET is_deactivated = FALSE WHERE id = ?`, editorID)
		return err
	})
}

// SetDeliveryStatus implements account.Store.
func (store *AccountStore) SetDeliveryStatus(ctx context.Context, editorID int64, status account.DeliveryStatus, at time.Time) error {
	_, err := store.db.ExecContext(ctx,
		`UPDATE editors SET delivery_status = ?, delivery_at = ? WHERE id = ? AND NOT is_deactivated`, status, at, editorID)
	return err
}

// ReplacePassword implements account.Store.
func (store *AccountStore) ReplacePassword(ctx context.Context, current account.Credentials, passwordHash string) error {
	return store.withLockedEditor(ctx, current.ID, func(tx *sqlx.Tx, stored account.Credentials) error {
		if stored.PasswordHash != current.PasswordHash {
			return account.ErrInvalidCredentials
		}
		return updatePassword(ctx, tx, current.ID, passwordHash)
	})
}

func updatePassword(ctx context.Context, tx *sqlx.Tx, editorID int64, passwordHash string) error {
	if _, err := tx.ExecContext(ctx, `UPDATE editors SET password_hash = ? WHERE id = ?`, passwordHash, editorID); err != nil {
		return err
	}
	return revokeGrants(ctx, tx, editorID)
}

// withLockedEditor runs update while it holds the editor's row lock. Granting and revoking both
// take that lock first, so no session or token outlives a concurrent revocation.
func (store *AccountStore) withLockedEditor(ctx context.Context, editorID int64, update func(*sqlx.Tx, account.Credentials) error) error {
	return store.runTransaction(ctx, func(tx *sqlx.Tx) error {
		var stored account.Credentials
		err := tx.GetContext(ctx, &stored, `SELECT password_hash, `+editorColumns+` FROM editors WHERE id = ? FOR UPDATE`, editorID)
		if err != nil {
			return replaceNoRowsError(err, account.ErrNotFound)
		}
		return update(tx, stored)
	})
}

// runTransaction uses READ COMMITTED, whose lack of gap locks keeps different editors from deadlocking.
func (store *AccountStore) runTransaction(ctx context.Context, run func(*sqlx.Tx) error) error {
	return commitTransaction(ctx, store.db, &sql.TxOptions{Isolation: sql.LevelReadCommitted}, run)
}

func replaceNoRowsError(err, replacement error) error {
	if errors.Is(err, sql.ErrNoRows) {
		return replacement
	}
	return err
}
