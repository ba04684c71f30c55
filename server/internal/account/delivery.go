package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"
)

const (
	invitationLifetime    = 7 * 24 * time.Hour
	passwordResetLifetime = time.Hour
)

// tokenEmail describes an email whose link lets the recipient choose a password.
type tokenEmail struct {
	recipientStatus Status
	lifetime        time.Duration
	path            string
	subject         string
	bodyFormat      string // One %s, for the link.
}

var invitationEmail = tokenEmail{
	recipientStatus: StatusInvited,
	lifetime:        invitationLifetime,
	path:            "/console/invitation",
	subject:         "You are invited to edit the Rimwise catalog",
	bodyFormat: `You have been invited to edit the Rimwise catalog.

Open this link to choose your password:

%s

The link works once and expires in 7 days. If you were not expecting it, you can ignore this email.
`,
}

var passwordResetEmail = tokenEmail{
	recipientStatus: StatusActive,
	lifetime:        passwordResetLifetime,
	path:            "/console/reset-password",
	subject:         "Reset your Rimwise password",
	bodyFormat: `Someone asked to reset the password of your Rimwise editor account.

Open this link to choose a new password:

%s

The link works once and expires in 1 hour. If you did not ask for it, ignore this email and your password stays the same.
`,
}

// SendInvitation is the job behind Queue.EnqueueInvitation. It does nothing unless email belongs
// to an invited editor.
func (s *Service) SendInvitation(ctx context.Context, email string) error {
	return s.sendTokenEmail(ctx, email, invitationEmail)
}

// SendPasswordReset is the job behind Queue.EnqueuePasswordReset. It does nothing unless email
// belongs to an active editor.
func (s *Service) SendPasswordReset(ctx context.Context, email string) error {
	return s.sendTokenEmail(ctx, email, passwordResetEmail)
}

// sendTokenEmail creates the token at delivery time, so that the queue never holds one.
func (s *Service) sendTokenEmail(ctx context.Context, email string, template tokenEmail) error {
	token := rand.Text()
	credentials, err := s.store.GetCredentials(ctx, email)
	if err == nil {
		err = s.store.InsertToken(ctx, s.newGrant(credentials.ID, token, template.lifetime), template.recipientStatus)
	}
	if errors.Is(err, ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}

	// Browsers send a fragment neither in requests nor in Referer, so no access log can hold the token.
	link := s.config.PublicURL + template.path + "#" + token
	message := Message{To: email, Subject: template.subject, Body: fmt.Sprintf(template.bodyFormat, link)}
	if err := s.config.Mailer.Send(ctx, message); err != nil {
		return errors.Join(err, s.setDeliveryStatus(ctx, credentials.Editor, DeliveryFailed))
	}
	return s.setDeliveryStatus(ctx, credentials.Editor, DeliverySent)
}

// setDeliveryStatus ignores the cancellation of ctx, because a timeout is a failure to record.
func (s *Service) setDeliveryStatus(ctx context.Context, editor Editor, status DeliveryStatus) error {
	return s.store.SetDeliveryStatus(context.WithoutCancel(ctx), editor.ID, status, s.config.Now())
}
