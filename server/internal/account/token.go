package account

import (
	"context"
	"errors"
	"fmt"
)

// InviteEditor adds an invited editor and queues their email. After ErrQueueUnavailable the editor
// exists with a failed delivery, and ResendInvitation can be used.
func (s *Service) InviteEditor(ctx context.Context, email string) error {
	email, err := normalizeEmail(email)
	if err != nil {
		return err
	}
	editor, err := s.store.InsertEditor(ctx, email, "")
	if err != nil {
		return err
	}
	return s.enqueueInvitation(ctx, editor)
}

// ResendInvitation queues another email to an editor who has not accepted yet.
func (s *Service) ResendInvitation(ctx context.Context, editorID int64) error {
	editor, err := s.store.GetEditor(ctx, editorID)
	if err != nil {
		return err
	}
	if editor.Status != StatusInvited {
		return ErrNotInvited
	}
	return s.enqueueInvitation(ctx, editor)
}

func (s *Service) enqueueInvitation(ctx context.Context, editor Editor) error {
	// The status is written first so that it cannot overwrite the job's result.
	if err := s.setDeliveryStatus(ctx, editor, DeliveryQueued); err != nil {
		return err
	}
	if err := s.config.Queue.EnqueueInvitation(ctx, editor.Email); err != nil {
		return errors.Join(ErrQueueUnavailable, err, s.setDeliveryStatus(ctx, editor, DeliveryFailed))
	}
	return nil
}

// RequestPasswordReset queues a reset email. Only the job looks the email up, so neither the
// result nor the duration of this call depends on whether it has an account.
func (s *Service) RequestPasswordReset(ctx context.Context, email string) error {
	email, err := normalizeEmail(email)
	if err != nil {
		return err
	}
	if err := s.recordAttempt(ctx, resetAttemptLimit, email); err != nil {
		return err
	}
	if err := s.config.Queue.EnqueuePasswordReset(ctx, email); err != nil {
		return fmt.Errorf("%w: %w", ErrQueueUnavailable, err)
	}
	return nil
}

// GetTokenEditor returns the editor that an emailed token belongs to, without using the token up.
func (s *Service) GetTokenEditor(ctx context.Context, token string) (Editor, error) {
	return s.store.GetTokenEditor(ctx, hashText(token), s.config.Now())
}

// RedeemToken accepts an invitation or completes a reset. It sets password, revokes all of the
// editor's sessions and links, and returns the JWT of a new session.
func (s *Service) RedeemToken(ctx context.Context, token, password string) (string, error) {
	editor, err := s.GetTokenEditor(ctx, token)
	if err != nil {
		return "", err
	}
	passwordHash, err := hashPassword(password, s.config.PasswordCost)
	if err != nil {
		return "", err
	}
	if err := s.store.RedeemToken(ctx, editor.ID, hashText(token), passwordHash); err != nil {
		return "", err
	}
	return s.createSession(ctx, editor, passwordHash)
}
