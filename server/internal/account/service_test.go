package account_test

import (
	"strings"
	"testing"

	"rimwise/server/internal/account"
	"rimwise/server/internal/account/accounttest"
	"rimwise/server/internal/testutil/assert"
)

func TestCreateEditorRefusesInvalidInput(t *testing.T) {
	cases := map[string]struct {
		email, password string
		expected        error
	}{
		"no domain":                  {"editor", newPassword, account.ErrInvalidEmail},
		"domain without a dot":       {"editor@example", newPassword, account.ErrInvalidEmail},
		"display name":               {"Editor <editor@example.com>", newPassword, account.ErrInvalidEmail},
		"two addresses":              {"a@example.com, b@example.com", newPassword, account.ErrInvalidEmail},
		"line break":                 {"a@example.com\r\nBcc: b@example.com", newPassword, account.ErrInvalidEmail},
		"email of 255 bytes":         {strings.Repeat("a", 243) + "@example.com", newPassword, account.ErrInvalidEmail},
		"11 two-byte characters":     {editorEmail, strings.Repeat("é", 11), account.ErrPasswordTooShort},
		"37 characters but 74 bytes": {editorEmail, strings.Repeat("é", 37), account.ErrPasswordTooLong},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, actual := account.CreateEditor(t.Context(), nil, testCase.email, testCase.password)

			assert.ErrorIs(t, actual, testCase.expected)
		})
	}
}

func TestLastActiveEditorCannotBeDeactivated(t *testing.T) {
	f := newFixture(t)
	f.inviteEditor()

	assert.ErrorIs(t, f.DeactivateEditor(t.Context(), f.editor.ID), account.ErrLastActiveEditor)
}

func TestConcurrentDeactivationsLeaveOneActiveEditor(t *testing.T) {
	f := newFixture(t)
	editors := []account.Editor{f.editor}
	for _, name := range []string{"a", "b", "c"} {
		editors = append(editors, accounttest.CreateEditor(t, f.db, name+"@example.com"))
	}

	counts := countConcurrentResults(len(editors), func(index int) error {
		return f.DeactivateEditor(t.Context(), editors[index].ID)
	})

	assert.Equal(t, counts[nil], 3)
	assert.Equal(t, counts[account.ErrLastActiveEditor], 1)
}

func TestReactivationRestoresThePasswordButNotSessionsOrLinks(t *testing.T) {
	f := newFixture(t)
	accounttest.CreateEditor(t, f.db, "other@example.com")
	sessionToken, resetToken := f.signIn(editorEmail), f.requestReset()
	assert.NoError(t, f.DeactivateEditor(t.Context(), f.editor.ID))

	assert.NoError(t, f.ReactivateEditor(t.Context(), f.editor.ID))

	f.requireSessionError(sessionToken, account.ErrInvalidSession)
	f.requireRedeemError(resetToken, account.ErrInvalidToken)
	f.requireSignInError(editorEmail, accounttest.Password, nil)
}

func TestDeactivationCancelsAnInvitationAndItsQueuedJob(t *testing.T) {
	f := newFixture(t)
	token := f.inviteEditor()

	assert.NoError(t, f.DeactivateEditor(t.Context(), f.findEditor(invitedEmail).ID))
	assert.NoError(t, f.SendInvitation(t.Context(), invitedEmail))

	f.requireRedeemError(token, account.ErrInvalidToken)
	assert.Equal(t, len(f.outbox.ListMessages()), 1)
}
