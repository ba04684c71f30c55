package account_test

import (
	"testing"

	"rimwise/server/internal/account"
	"rimwise/server/internal/account/accounttest"
	"rimwise/server/internal/testutil/assert"
)

func (f *fixture) failSignIn(attemptCount int) {
	f.t.Helper()
	for range attemptCount {
		f.requireSignInError(editorEmail, "wrong", account.ErrInvalidCredentials)
	}
}

func TestConcurrentSignInsGetTenAttemptsWhetherOrNotTheEmailExists(t *testing.T) {
	f := newFixture(t)
	for _, email := range []string{editorEmail, unknownEmail} {
		counts := countConcurrentResults(16, func(int) error {
			_, err := f.SignIn(t.Context(), email, "wrong")
			return err
		})

		assert.Equal(t, counts[account.ErrInvalidCredentials], 10)
		assert.Equal(t, counts[account.ErrTooManyAttempts], 6)
	}
}

func TestSignInLimitRefusesTheCorrectPasswordUntilTheWindowEnds(t *testing.T) {
	f := newFixture(t)
	f.failSignIn(10)
	f.requireSignInError(editorEmail, accounttest.Password, account.ErrTooManyAttempts)

	f.now = f.now.Add(account.AttemptWindow)

	f.requireSignInError(editorEmail, accounttest.Password, nil)
}

func TestSuccessfulSignInResetsTheAttemptCount(t *testing.T) {
	f := newFixture(t)
	f.failSignIn(9)

	f.signIn(editorEmail)

	f.failSignIn(10)
}

func TestPasswordResetEndsASignInLockout(t *testing.T) {
	f := newFixture(t)
	f.failSignIn(10)

	f.requireRedeemError(f.requestReset(), nil)

	f.requireSignInError(editorEmail, newPassword, nil)
}

func TestFourthResetRequestIsRefusedWhetherOrNotTheEmailExists(t *testing.T) {
	f := newFixture(t)
	for _, email := range []string{editorEmail, unknownEmail} {
		for range 3 {
			assert.NoError(t, f.RequestPasswordReset(t.Context(), email))
		}

		assert.ErrorIs(t, f.RequestPasswordReset(t.Context(), email), account.ErrTooManyAttempts)
	}
}
