package account

import (
	"cmp"
	"context"
	"crypto/sha256"
	"strings"
	"time"
)

// Config holds the dependencies and settings of a Service.
type Config struct {
	Store         Store
	Queue         Queue
	Mailer        Mailer
	SessionSecret []byte
	// PublicURL is the base of emailed links.
	PublicURL string
	// PasswordCost defaults to DefaultPasswordCost.
	PasswordCost int
	// Now defaults to time.Now.
	Now func() time.Time
}

// Service implements the account operations. It keeps no state, so any instance can serve any request.
type Service struct {
	config Config
	store  Store
}

// NewService returns a Service. It performs no I/O.
func NewService(config Config) *Service {
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	config.PasswordCost = cmp.Or(config.PasswordCost, DefaultPasswordCost)
	if config.Now == nil {
		config.Now = time.Now
	}
	return &Service{config: config, store: config.Store}
}

// CreateEditor adds an active editor without an invitation. It needs only the database.
func CreateEditor(ctx context.Context, store Store, email, password string) (Editor, error) {
	email, err := normalizeEmail(email)
	if err != nil {
		return Editor{}, err
	}
	passwordHash, err := hashPassword(password, DefaultPasswordCost)
	if err != nil {
		return Editor{}, err
	}
	return store.InsertEditor(ctx, email, passwordHash)
}

// ListEditors returns every editor, ordered by email.
func (s *Service) ListEditors(ctx context.Context) ([]Editor, error) {
	return s.store.ListEditors(ctx)
}

// DeactivateEditor ends the editor's sessions, revokes their links and refuses further sign-ins.
func (s *Service) DeactivateEditor(ctx context.Context, editorID int64) error {
	return s.store.DeactivateEditor(ctx, editorID)
}

// ReactivateEditor reverses DeactivateEditor. Earlier sessions and links stay revoked.
func (s *Service) ReactivateEditor(ctx context.Context, editorID int64) error {
	return s.store.ReactivateEditor(ctx, editorID)
}

func (s *Service) newGrant(editorID int64, secret string, lifetime time.Duration) Grant {
	now := s.config.Now()
	return Grant{SecretHash: hashText(secret), EditorID: editorID, CreatedAt: now, ExpiresAt: now.Add(lifetime)}
}

func hashText(text string) []byte {
	hash := sha256.Sum256([]byte(text))
	return hash[:]
}
