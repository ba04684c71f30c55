// Package account holds the rules for the console's editor accounts: passwords, sessions,
// invitations and password resets.
package account

import (
	"context"
	"errors"
	"net/mail"
	"slices"
	"strings"
	"time"
)

// Errors that the console and the command line explain to the user.
var (
	ErrInvalidEmail       = errors.New("email is not a valid address")
	ErrEmailTaken         = errors.New("an editor with this email already exists")
	ErrNotFound           = errors.New("editor not found")
	ErrInvalidCredentials = errors.New("email or password is incorrect")
	ErrInvalidSession     = errors.New("session is invalid, expired or revoked")
	ErrInvalidToken       = errors.New("token is invalid, expired or already used")
	ErrTooManyAttempts    = errors.New("attempt limit exceeded")
	ErrLastActiveEditor   = errors.New("the last active editor cannot be deactivated")
	ErrNotInvited         = errors.New("editor has no pending invitation")
	ErrQueueUnavailable   = errors.New("job queue is unavailable")
)

const maxEmailBytes = 254

// Status tells whether an editor can sign in.
type Status string

// An editor is invited until they choose a password.
const (
	StatusInvited     Status = "invited"
	StatusActive      Status = "active"
	StatusDeactivated Status = "deactivated"
)

// DeliveryStatus is the state of the latest email to an editor. It is empty when no link is outstanding.
type DeliveryStatus string

// A failed delivery becomes sent when a retry succeeds.
const (
	DeliveryQueued DeliveryStatus = "queued"
	DeliverySent   DeliveryStatus = "sent"
	DeliveryFailed DeliveryStatus = "failed"
)

// Editor is a person who maintains the catalog.
type Editor struct {
	ID             int64          `db:"id"`
	Email          string         `db:"email"`
	Status         Status         `db:"status"`
	LastSignInAt   *time.Time     `db:"last_sign_in_at"`
	DeliveryStatus DeliveryStatus `db:"delivery_status"`
	DeliveryAt     *time.Time     `db:"delivery_at"`
}

// IsInvitationExpired reports whether the latest invitation can no longer be accepted at now.
func (e Editor) IsInvitationExpired(now time.Time) bool {
	return e.Status == StatusInvited && (e.DeliveryAt == nil || now.After(e.DeliveryAt.Add(invitationLifetime)))
}

// IsLastActive reports whether e is the only active one among editors.
func (e Editor) IsLastActive(editors []Editor) bool {
	return e.Status == StatusActive && !slices.ContainsFunc(editors, func(other Editor) bool {
		return other.ID != e.ID && other.Status == StatusActive
	})
}

// normalizeEmail returns the stored form of email: a trimmed, lower-case, bare address.
func normalizeEmail(email string) (string, error) {
	email = strings.ToLower(strings.TrimSpace(email))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || len(email) > maxEmailBytes {
		return "", ErrInvalidEmail
	}
	if _, domain, _ := strings.Cut(email, "@"); !strings.Contains(domain, ".") {
		return "", ErrInvalidEmail
	}
	return email, nil
}

type editorContextKey struct{}

// ContextWithEditor returns a copy of ctx that carries the signed-in editor.
func ContextWithEditor(ctx context.Context, editor Editor) context.Context {
	return context.WithValue(ctx, editorContextKey{}, editor)
}

// EditorFromContext returns the signed-in editor, or the zero Editor for an anonymous request.
func EditorFromContext(ctx context.Context) Editor {
	editor, _ := ctx.Value(editorContextKey{}).(Editor)
	return editor
}
