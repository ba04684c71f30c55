package account_test

import (
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/account"
	"rimwise/server/internal/account/accounttest"
	"rimwise/server/internal/mysql/mysqltest"
	"rimwise/server/internal/testutil/assert"
)

const (
	editorEmail  = "editor@example.com"
	invitedEmail = "invited@example.com"
	unknownEmail = "unknown@example.com"
	newPassword  = "a different long password"
)

var errOutage = errors.New("connection refused")

// fixture is a service with one active editor and a clock that the test sets.
type fixture struct {
	*account.Service
	t      *testing.T
	db     *sqlx.DB
	outbox *accounttest.Outbox
	editor account.Editor
	now    time.Time
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{t: t, db: mysqltest.OpenDatabase(t), now: time.Now().Truncate(time.Second)}
	f.Service, f.outbox = accounttest.NewService(f.db, func(config *account.Config) {
		config.Now = func() time.Time { return f.now }
	})
	f.editor = accounttest.CreateEditor(t, f.db, editorEmail)
	return f
}

func (f *fixture) signIn(email string) (sessionToken string) {
	f.t.Helper()
	sessionToken, err := f.SignIn(f.t.Context(), email, accounttest.Password)
	assert.NoError(f.t, err)
	return sessionToken
}

func (f *fixture) inviteEditor() (token string) {
	f.t.Helper()
	assert.NoError(f.t, f.InviteEditor(f.t.Context(), invitedEmail))
	return f.outbox.GetLatestToken(f.t)
}

func (f *fixture) requestReset() (token string) {
	f.t.Helper()
	assert.NoError(f.t, f.RequestPasswordReset(f.t.Context(), editorEmail))
	return f.outbox.GetLatestToken(f.t)
}

func (f *fixture) findEditor(email string) account.Editor {
	f.t.Helper()
	editors, err := f.ListEditors(f.t.Context())
	assert.NoError(f.t, err)
	for _, editor := range editors {
		if editor.Email == email {
			return editor
		}
	}
	f.t.Fatalf("no editor has email %s", email)
	return account.Editor{}
}

func (f *fixture) requireSignInError(email, password string, expected error) {
	f.t.Helper()
	_, actual := f.SignIn(f.t.Context(), email, password)
	assert.ErrorIs(f.t, actual, expected)
}

// requireSessionError authenticates on a second service, which stands for another server instance.
func (f *fixture) requireSessionError(sessionToken string, expected error) {
	f.t.Helper()
	otherInstance, _ := accounttest.NewService(f.db, func(config *account.Config) {
		config.Now = func() time.Time { return f.now }
	})
	_, actual := otherInstance.Authenticate(f.t.Context(), sessionToken)
	assert.ErrorIs(f.t, actual, expected)
}

func (f *fixture) requireRedeemError(token string, expected error) {
	f.t.Helper()
	_, actual := f.RedeemToken(f.t.Context(), token, newPassword)
	assert.ErrorIs(f.t, actual, expected)
}

// countConcurrentResults runs callCount calls at once and counts them by returned error.
func countConcurrentResults(callCount int, call func(index int) error) map[error]int {
	errs := make([]error, callCount)
	var group sync.WaitGroup
	for index := range errs {
		group.Go(func() { errs[index] = call(index) })
	}
	group.Wait()
	counts := map[error]int{}
	for _, err := range errs {
		counts[err]++
	}
	return counts
}
