package account_test

import (
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"

	"rimwise/server/internal/account"
	"rimwise/server/internal/account/accounttest"
	"rimwise/server/internal/testutil/assert"
)

func TestSignInIgnoresEmailCaseAndSurroundingSpaces(t *testing.T) {
	f := newFixture(t)

	editor, err := f.Authenticate(t.Context(), f.signIn("  Editor@Example.COM "))

	assert.NoError(t, err)
	assert.Equal(t, editor.ID, f.editor.ID)
}

func TestEverySignInFailureGivesTheSameError(t *testing.T) {
	f := newFixture(t)
	f.inviteEditor()
	deactivated := accounttest.CreateEditor(t, f.db, "former@example.com")
	assert.NoError(t, f.DeactivateEditor(t.Context(), deactivated.ID))

	f.requireSignInError(editorEmail, "wrong", account.ErrInvalidCredentials)
	f.requireSignInError(unknownEmail, accounttest.Password, account.ErrInvalidCredentials)
	f.requireSignInError(invitedEmail, "", account.ErrInvalidCredentials)
	f.requireSignInError(deactivated.Email, accounttest.Password, account.ErrInvalidCredentials)
	f.requireSignInError("not an email", accounttest.Password, account.ErrInvalidCredentials)
}

func TestSignInRefusesBytesAfterA72BytePassword(t *testing.T) {
	f := newFixture(t)
	password := strings.Repeat("x", 72)
	_, err := f.ChangePassword(t.Context(), f.editor, accounttest.Password, password)
	assert.NoError(t, err)

	f.requireSignInError(editorEmail, password+"y", account.ErrInvalidCredentials)
	f.requireSignInError(editorEmail, password, nil)
}

func TestSignOutEndsOnlyThatSession(t *testing.T) {
	f := newFixture(t)
	ended, other := f.signIn(editorEmail), f.signIn(editorEmail)

	assert.NoError(t, f.SignOut(t.Context(), ended))

	f.requireSessionError(ended, account.ErrInvalidSession)
	f.requireSessionError(other, nil)
}

func TestSessionExpires(t *testing.T) {
	f := newFixture(t)
	sessionToken := f.signIn(editorEmail)

	f.now = f.now.Add(account.SessionLifetime)

	f.requireSessionError(sessionToken, account.ErrInvalidSession)
}

func TestSessionNeedsTheServersSignature(t *testing.T) {
	f := newFixture(t)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(f.signIn(editorEmail), &claims)
	assert.NoError(t, err)
	withOtherSecret, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(strings.Repeat("k", 32)))
	assert.NoError(t, err)
	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	assert.NoError(t, err)

	f.requireSessionError(withOtherSecret, account.ErrInvalidSession)
	f.requireSessionError(unsigned, account.ErrInvalidSession)
}

func TestChangePasswordRevokesEarlierSessionsLinksAndPassword(t *testing.T) {
	f := newFixture(t)
	earlierSession, resetToken := f.signIn(editorEmail), f.requestReset()

	newSession, err := f.ChangePassword(t.Context(), f.editor, accounttest.Password, newPassword)

	assert.NoError(t, err)
	f.requireSessionError(newSession, nil)
	f.requireSessionError(earlierSession, account.ErrInvalidSession)
	f.requireRedeemError(resetToken, account.ErrInvalidToken)
	f.requireSignInError(editorEmail, accounttest.Password, account.ErrInvalidCredentials)
}

func TestChangePasswordNeedsTheCurrentPassword(t *testing.T) {
	f := newFixture(t)

	_, err := f.ChangePassword(t.Context(), f.editor, "wrong", newPassword)

	assert.ErrorIs(t, err, account.ErrInvalidCredentials)
	f.requireSignInError(editorEmail, accounttest.Password, nil)
}
