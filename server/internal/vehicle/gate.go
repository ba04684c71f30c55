package vehicle

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"
)

const (
	// lookupTimeout is below the app's 10 s, so that the app receives an answer instead of timing out.
	lookupTimeout  = 8 * time.Second
	initialBackoff = 30 * time.Second
	maxBackoff     = 10 * time.Minute
)

// providerGate wraps every provider call. It applies the timeout, classifies and logs failures, and suspends calls
// with exponential backoff after a quota refusal.
type providerGate struct {
	logger *slog.Logger

	mutex    sync.Mutex
	backoff  time.Duration
	resumeAt time.Time
}

func (g *providerGate) call(ctx context.Context, request func(context.Context) error) error {
	if g.isSuspended() {
		return ErrQuotaExceeded
	}
	ctx, cancel := context.WithTimeout(ctx, lookupTimeout)
	defer cancel()

	err := request(ctx)
	g.updateBackoff(err)
	if isAnswer(err) {
		return err
	}
	g.logger.WarnContext(ctx, "vehicle provider call failed", "error", err)
	switch {
	case errors.Is(err, ErrQuotaExceeded):
		return ErrQuotaExceeded
	case errors.Is(err, context.DeadlineExceeded):
		return ErrProviderTimeout
	default:
		return fmt.Errorf("%w: %w", ErrProviderFailure, err)
	}
}

// isAnswer reports whether a call that returned err was accepted and processed by the provider.
func isAnswer(err error) bool {
	return err == nil || errors.Is(err, ErrVINNotRecognised)
}

func (g *providerGate) isSuspended() bool {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return time.Now().Before(g.resumeAt)
}

func (g *providerGate) updateBackoff(err error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	switch {
	case time.Now().Before(g.resumeAt):
		// This call began before the refusal that suspended calls, so it says nothing new about the quota.
	case errors.Is(err, ErrQuotaExceeded):
		g.backoff = min(max(2*g.backoff, initialBackoff), maxBackoff)
		g.resumeAt = time.Now().Add(g.backoff)
	case isAnswer(err):
		g.backoff = 0
	}
}
