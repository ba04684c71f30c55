package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// SessionLifetime is how long a sign-in lasts.
const SessionLifetime = 7 * 24 * time.Hour

const sessionAudience = "rimwise-console"

// SignIn returns the JWT of a new session. An unknown email, a wrong password and an editor who
// is not active all give ErrInvalidCredentials.
func (s *Service) SignIn(ctx context.Context, email, password string) (string, error) {
	email, err := normalizeEmail(email)
	if err != nil {
		return "", ErrInvalidCredentials
	}
	credentials, err := s.verifyCredentials(ctx, email, password)
	if err != nil {
		return "", err
	}
	return s.createSession(ctx, credentials.Editor, credentials.PasswordHash)
}

// Authenticate returns the editor that sessionToken belongs to. It reads the session from the
// database on every call, so a revocation takes effect on all instances at once.
func (s *Service) Authenticate(ctx context.Context, sessionToken string) (Editor, error) {
	sessionID, err := s.parseSessionID(sessionToken)
	if err != nil {
		return Editor{}, err
	}
	return s.store.GetSessionEditor(ctx, hashText(sessionID))
}

// SignOut revokes the session of sessionToken. The editor's other sessions continue.
func (s *Service) SignOut(ctx context.Context, sessionToken string) error {
	sessionID, err := s.parseSessionID(sessionToken)
	if err != nil {
		return err
	}
	return s.store.DeleteSession(ctx, hashText(sessionID))
}

// ChangePassword revokes all of editor's sessions and links, and returns the JWT of a new session.
func (s *Service) ChangePassword(ctx context.Context, editor Editor, currentPassword, newPassword string) (string, error) {
	passwordHash, err := hashPassword(newPassword, s.config.PasswordCost)
	if err != nil {
		return "", err
	}
	credentials, err := s.verifyCredentials(ctx, editor.Email, currentPassword)
	if err != nil {
		return "", err
	}
	if err := s.store.ReplacePassword(ctx, credentials, passwordHash); err != nil {
		return "", err
	}
	return s.createSession(ctx, editor, passwordHash)
}

func (s *Service) verifyCredentials(ctx context.Context, email, password string) (Credentials, error) {
	if err := s.recordAttempt(ctx, passwordAttemptLimit, email); err != nil {
		return Credentials{}, err
	}
	credentials, err := s.store.GetCredentials(ctx, email)
	if err != nil && !errors.Is(err, ErrNotFound) {
		return Credentials{}, err
	}
	if !s.verifyPassword(credentials.PasswordHash, password) || credentials.Status != StatusActive {
		return Credentials{}, ErrInvalidCredentials
	}
	return credentials, nil
}

// createSession signs editor in, unless passwordHash was replaced after the caller verified it.
func (s *Service) createSession(ctx context.Context, editor Editor, passwordHash string) (string, error) {
	if err := s.store.ResetAttempts(ctx, passwordAttemptLimit.hashKey(editor.Email)); err != nil {
		return "", err
	}
	sessionID := rand.Text()
	session := s.newGrant(editor.ID, sessionID, SessionLifetime)
	if err := s.store.InsertSession(ctx, session, passwordHash); err != nil {
		return "", err
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        sessionID,
		Audience:  jwt.ClaimStrings{sessionAudience},
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(s.config.SessionSecret)
}

func (s *Service) parseSessionID(sessionToken string) (string, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(sessionToken, &claims,
		func(*jwt.Token) (any, error) { return s.config.SessionSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(sessionAudience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.config.Now),
	)
	if err != nil {
		return "", fmt.Errorf("%w: %w", ErrInvalidSession, err)
	}
	return claims.ID, nil
}
