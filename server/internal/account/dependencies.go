package account

import (
	"context"
	"time"
)

// Credentials is an editor together with their password hash, which is empty until they choose one.
type Credentials struct {
	Editor
	PasswordHash string `db:"password_hash"`
}

// Grant is a stored session or emailed token. The secret itself is never stored.
type Grant struct {
	SecretHash []byte
	EditorID   int64
	CreatedAt  time.Time
	ExpiresAt  time.Time
}

// Store persists accounts. Each method is atomic. A missing editor is ErrNotFound.
type Store interface {
	// InsertEditor returns ErrEmailTaken for a duplicate. An empty passwordHash makes an invited editor.
	InsertEditor(ctx context.Context, email, passwordHash string) (Editor, error)
	ListEditors(ctx context.Context) ([]Editor, error)
	GetEditor(ctx context.Context, editorID int64) (Editor, error)
	GetCredentials(ctx context.Context, email string) (Credentials, error)
	// DeactivateEditor revokes the editor's sessions and tokens, or returns ErrLastActiveEditor.
	DeactivateEditor(ctx context.Context, editorID int64) error
	ReactivateEditor(ctx context.Context, editorID int64) error
	SetDeliveryStatus(ctx context.Context, editorID int64, status DeliveryStatus, at time.Time) error

	// ReplacePassword revokes the editor's sessions and tokens. It returns ErrInvalidCredentials
	// when the stored hash is no longer that of current.
	ReplacePassword(ctx context.Context, current Credentials, passwordHash string) error

	// InsertSession returns ErrInvalidCredentials unless the editor is active and has passwordHash.
	InsertSession(ctx context.Context, session Grant, passwordHash string) error
	// GetSessionEditor returns ErrInvalidSession for an unknown session.
	GetSessionEditor(ctx context.Context, secretHash []byte) (Editor, error)
	DeleteSession(ctx context.Context, secretHash []byte) error

	// InsertToken returns ErrNotFound unless the editor has expectedStatus.
	InsertToken(ctx context.Context, token Grant, expectedStatus Status) error
	// GetTokenEditor returns ErrInvalidToken for an unknown token or one that expired before now.
	GetTokenEditor(ctx context.Context, secretHash []byte, now time.Time) (Editor, error)
	// RedeemToken sets the password and revokes the editor's sessions and tokens. It returns
	// ErrInvalidToken when the token no longer exists.
	RedeemToken(ctx context.Context, editorID int64, secretHash []byte, passwordHash string) error

	// IncrementAttempts returns the attempt count of keyHash, including this attempt. The count
	// restarts once window has passed since the first attempt.
	IncrementAttempts(ctx context.Context, keyHash []byte, now time.Time, window time.Duration) (int, error)
	ResetAttempts(ctx context.Context, keyHash []byte) error
}

// Queue schedules Service.SendInvitation and Service.SendPasswordReset.
type Queue interface {
	EnqueueInvitation(ctx context.Context, email string) error
	EnqueuePasswordReset(ctx context.Context, email string) error
}

// Message is a plain-text email.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Mailer delivers email.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}
