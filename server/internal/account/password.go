package account

import (
	"errors"
	"fmt"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
)

const (
	// MinPasswordLength is counted in characters.
	MinPasswordLength = 12
	// MaxPasswordBytes is bcrypt's input limit.
	MaxPasswordBytes = 72
	// DefaultPasswordCost is the bcrypt cost of stored passwords.
	DefaultPasswordCost = 12
)

// Errors for a new password that is outside the length limits.
var (
	ErrPasswordTooShort = fmt.Errorf("password is shorter than %d characters", MinPasswordLength)
	ErrPasswordTooLong  = fmt.Errorf("password is longer than %d bytes", MaxPasswordBytes)
)

func hashPassword(password string, cost int) (string, error) {
	if utf8.RuneCountInString(password) < MinPasswordLength {
		return "", ErrPasswordTooShort
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), cost)
	if errors.Is(err, bcrypt.ErrPasswordTooLong) {
		return "", ErrPasswordTooLong
	}
	return string(hash), err
}

// verifyPassword reports whether password matches passwordHash. An empty passwordHash takes as
// long as a mismatch, so that response time does not reveal which emails have an account.
func (s *Service) verifyPassword(passwordHash, password string) bool {
	// CompareHashAndPassword ignores input after MaxPasswordBytes.
	if len(password) > MaxPasswordBytes {
		return false
	}
	if passwordHash == "" {
		_, _ = bcrypt.GenerateFromPassword([]byte(password), s.config.PasswordCost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}
