package account_test

import (
	"crypto/sha256"
	"strings"
	"testing"
	"time"

	"rimwise/server/internal/account"
	"rimwise/server/internal/testutil/assert"
)

func TestAcceptedInvitationActivatesAndSignsInTheEditor(t *testing.T) {
	f := newFixture(t)

	sessionToken, err := f.RedeemToken(t.Context(), f.inviteEditor(), newPassword)

	assert.NoError(t, err)
	f.requireSessionError(sessionToken, nil)
	assert.Equal(t, f.findEditor(invitedEmail).Status, account.StatusActive)
}

func TestLinkCarriesItsTokenInTheFragment(t *testing.T) {
	f := newFixture(t)

	token := f.inviteEditor()

	message := f.outbox.ListMessages()[0]
	assert.Equal(t, message.To, invitedEmail)
	assert.Equal(t, strings.Contains(message.Body, "\nhttps://rimwise.example.com/console/invitation#"+token+"\n"), true)
}

func TestTokenIsStoredAsItsHash(t *testing.T) {
	f := newFixture(t)
	expected := sha256.Sum256([]byte(f.requestReset()))

	var actual string
	assert.NoError(t, f.db.GetContext(t.Context(), &actual, `SELECT secret_hash FROM editor_tokens`))

	assert.Equal(t, actual, string(expected[:]))
}

func TestTokenWorksOnceUnderConcurrentUse(t *testing.T) {
	f := newFixture(t)
	token := f.requestReset()

	counts := countConcurrentResults(8, func(int) error {
		_, err := f.RedeemToken(t.Context(), token, newPassword)
		return err
	})

	assert.Equal(t, counts[nil], 1)
	assert.Equal(t, counts[account.ErrInvalidToken], 7)
}

func TestResetTokenExpiresAfterAnHourAndInvitationAfterAWeek(t *testing.T) {
	f := newFixture(t)
	issuedAt := f.now
	for token, lifetime := range map[string]time.Duration{f.requestReset(): time.Hour, f.inviteEditor(): 7 * 24 * time.Hour} {
		f.now = issuedAt.Add(lifetime)
		f.requireRedeemError(token, account.ErrInvalidToken)

		f.now = f.now.Add(-time.Second)
		f.requireRedeemError(token, nil)
	}
}

func TestRefusedPasswordLeavesTheTokenUsable(t *testing.T) {
	f := newFixture(t)
	token := f.inviteEditor()

	_, err := f.RedeemToken(t.Context(), token, "short")

	assert.ErrorIs(t, err, account.ErrPasswordTooShort)
	f.requireRedeemError(token, nil)
}

func TestPasswordResetRevokesSessionsAndOtherLinks(t *testing.T) {
	f := newFixture(t)
	sessionToken, otherToken := f.signIn(editorEmail), f.requestReset()

	f.requireRedeemError(f.requestReset(), nil)

	f.requireSessionError(sessionToken, account.ErrInvalidSession)
	f.requireRedeemError(otherToken, account.ErrInvalidToken)
}

func TestPasswordResetIsSentOnlyToActiveEditors(t *testing.T) {
	f := newFixture(t)
	f.inviteEditor()

	assert.NoError(t, f.RequestPasswordReset(t.Context(), unknownEmail))
	assert.NoError(t, f.RequestPasswordReset(t.Context(), invitedEmail))

	assert.Equal(t, len(f.outbox.ListMessages()), 1)
}

func TestQueueOutageGivesTheSameResetErrorWhetherOrNotTheEmailExists(t *testing.T) {
	f := newFixture(t)
	f.outbox.QueueError = errOutage

	assert.ErrorIs(t, f.RequestPasswordReset(t.Context(), editorEmail), account.ErrQueueUnavailable)
	assert.ErrorIs(t, f.RequestPasswordReset(t.Context(), unknownEmail), account.ErrQueueUnavailable)
}

func TestInvitationIsKeptThroughAQueueOutageAndCanBeResent(t *testing.T) {
	f := newFixture(t)
	f.outbox.QueueError = errOutage
	assert.ErrorIs(t, f.InviteEditor(t.Context(), invitedEmail), account.ErrQueueUnavailable)
	assert.Equal(t, f.findEditor(invitedEmail).DeliveryStatus, account.DeliveryFailed)
	f.outbox.QueueError = nil

	assert.NoError(t, f.ResendInvitation(t.Context(), f.findEditor(invitedEmail).ID))

	assert.Equal(t, f.findEditor(invitedEmail).DeliveryStatus, account.DeliverySent)
	f.requireRedeemError(f.outbox.GetLatestToken(t), nil)
}

func TestMailFailureFailsTheJobAndMarksTheDelivery(t *testing.T) {
	f := newFixture(t)
	f.outbox.MailError = errOutage

	assert.ErrorIs(t, f.SendPasswordReset(t.Context(), editorEmail), errOutage)

	assert.Equal(t, f.findEditor(editorEmail).DeliveryStatus, account.DeliveryFailed)
}

func TestActiveEditorCannotBeInvitedAgain(t *testing.T) {
	f := newFixture(t)

	assert.ErrorIs(t, f.InviteEditor(t.Context(), "EDITOR@example.com"), account.ErrEmailTaken)
	assert.ErrorIs(t, f.ResendInvitation(t.Context(), f.editor.ID), account.ErrNotInvited)
}

func TestInvitationIsListedAsExpiredAfterAWeek(t *testing.T) {
	f := newFixture(t)
	f.inviteEditor()

	invited := f.findEditor(invitedEmail)

	assert.Equal(t, invited.IsInvitationExpired(f.now.Add(167*time.Hour)), false)
	assert.Equal(t, invited.IsInvitationExpired(f.now.Add(169*time.Hour)), true)
}
