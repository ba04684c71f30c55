package account

import (
	"context"
	"time"
)

// attemptLimit bounds one action for one email, whether or not that email has an account.
// Counts are stored in the database, so the limit holds across instances and without Redis.
type attemptLimit struct {
	action      string
	maxAttempts int
}

// AttemptWindow is the period over which attempts are counted.
const AttemptWindow = 15 * time.Minute

var (
	passwordAttemptLimit = attemptLimit{action: "password", maxAttempts: 10}
	resetAttemptLimit    = attemptLimit{action: "reset", maxAttempts: 3}
)

func (l attemptLimit) hashKey(email string) []byte {
	return hashText(l.action + ":" + email)
}

// recordAttempt counts an attempt before it runs, so that concurrent attempts cannot pass the limit.
func (s *Service) recordAttempt(ctx context.Context, limit attemptLimit, email string) error {
	attemptCount, err := s.store.IncrementAttempts(ctx, limit.hashKey(email), s.config.Now(), AttemptWindow)
	if err != nil {
		return err
	}
	if attemptCount > limit.maxAttempts {
		return ErrTooManyAttempts
	}
	return nil
}
