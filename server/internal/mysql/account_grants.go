package mysql

import (
	"context"
	"time"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/account"
)

// InsertSession implements account.Store.
func (store *AccountStore) InsertSession(ctx context.Context, session account.Grant, passwordHash string) error {
	return store.withLockedEditor(ctx, session.EditorID, func(tx *sqlx.Tx, stored account.Credentials) error {
		if stored.Status != account.StatusActive || stored.PasswordHash != passwordHash {
			return account.ErrInvalidCredentials
		}
		_, err := tx.ExecContext(ctx, `UPDATE editors SET last_sign_in_at = ? WHERE id = ?`, session.CreatedAt, session.EditorID)
		if err != nil {
			return err
		}
		return insertGrant(ctx, tx, "editor_sessions", session)
	})
}

// GetSessionEditor implements account.Store.
func (store *AccountStore) GetSessionEditor(ctx context.Context, secretHash []byte) (account.Editor, error) {
	var editor account.Editor
	err := store.db.GetContext(ctx, &editor, `SELECT `+editorColumns+`
		FROM editor_sessions JOIN editors ON editors.id = editor_id
		WHERE secret_hash = ? AND NOT is_deactivated`, secretHash)
	return editor, replaceNoRowsError(err, account.ErrInvalidSession)
}

// DeleteSession implements account.Store.
func (store *AccountStore) DeleteSession(ctx context.Context, secretHash []byte) error {
	_, err := store.db.ExecContext(ctx, `DELETE FROM editor_sessions WHERE secret_hash = ?`, secretHash)
	return err
}

// InsertToken implements account.Store.
func (store *AccountStore) InsertToken(ctx context.Context, token account.Grant, expectedStatus account.Status) error {
	return store.withLockedEditor(ctx, token.EditorID, func(tx *sqlx.Tx, stored account.Credentials) error {
		if stored.Status != expectedStatus {
			return account.ErrNotFound
		}
		return insertGrant(ctx, tx, "editor_tokens", token)
	})
}

// GetTokenEditor implements account.Store.
func (store *AccountStore) GetTokenEditor(ctx context.Context, secretHash []byte, now time.Time) (account.Editor, error) {
	var editor account.Editor
	err := store.db.GetContext(ctx, &editor, `SELECT `+editorColumns+`
		FROM editor_tokens JOIN editors ON editors.id = editor_id
		WHERE secret_hash = ? AND expires_at > ?`, secretHash, now)
	return editor, replaceNoRowsError(err, account.ErrInvalidToken)
}

// RedeemToken implements account.Store.
func (store *AccountStore) RedeemToken(ctx context.Context, editorID int64, secretHash []byte, passwordHash string) error {
	return store.withLockedEditor(ctx, editorID, func(tx *sqlx.Tx, _ account.Credentials) error {
		var tokenCount int
		err := tx.GetContext(ctx, &tokenCount,
			`SELECT COUNT(*) FROM editor_tokens WHERE secret_hash = ? AND editor_id = ?`, secretHash, editorID)
		if err != nil {
			return err
		}
		if tokenCount == 0 {
			return account.ErrInvalidToken
		}
		return updatePassword(ctx, tx, editorID, passwordHash)
	})
}

// insertGrant also deletes the editor's expired rows, which keeps table small without a periodic job.
func insertGrant(ctx context.Context, tx *sqlx.Tx, table string, grant account.Grant) error {
	_, err := tx.ExecContext(ctx, `DELETE FROM `+table+` WHERE editor_id = ? AND expires_at <= ?`, grant.EditorID, grant.CreatedAt)
	if err != nil {
		return err
	}
	_, err = tx.ExecContext(ctx, `INSERT INTO `+table+` (secret_hash, editor_id, expires_at) VALUES (?, ?, ?)`,
		grant.SecretHash, grant.EditorID, grant.ExpiresAt)
	return err
}

// revokeGrants deletes the editor's sessions and tokens, and the delivery status that described those tokens.
func revokeGrants(ctx context.Context, tx *sqlx.Tx, editorID int64) error {
	for _, statement := range []string{
		`DELETE FROM editor_sessions WHERE editor_id = ?`,
		`DELETE FROM editor_tokens WHERE editor_id = ?`,
		`UPDATE editors SET delivery_status = '', delivery_at = NULL WHERE id = ?`,
	} {
		if _, err := tx.ExecContext(ctx, statement, editorID); err != nil {
			return err
		}
	}
	return nil
}
