package main

import (
	"errors"
	"io"
	"strings"
	"testing"

	"rimwise/server/internal/account"
	"rimwise/server/internal/account/accounttest"
	"rimwise/server/internal/mysql/mysqltest"
	"rimwise/server/internal/testutil/assert"
)

func runCreateEditorCommand(t *testing.T, input string, args ...string) error {
	return runCreateEditor(t.Context(), args, standardStreams{stdin: strings.NewReader(input), stdout: io.Discard, stderr: io.Discard})
}

func TestCreatedEditorSignsInWithTheLineFromStandardInput(t *testing.T) {
	dsn := mysqltest.CreateDatabase(t)
	t.Setenv("DATABASE_DSN", dsn)
	assert.NoError(t, runCreateEditorCommand(t, accounttest.Password+"\r\n", "Editor@example.com"))

	accounts, _ := accounttest.NewService(mysqltest.Connect(t, dsn))
	if _, err := accounts.SignIn(t.Context(), "editor@example.com", accounttest.Password); err != nil {
		t.Errorf("sign in: %v", err)
	}
}

func TestCreateEditorRefusesEmptyInput(t *testing.T) {
	t.Setenv("DATABASE_DSN", mysqltest.CreateDatabase(t))

	if actual := runCreateEditorCommand(t, "", "editor@example.com"); !errors.Is(actual, account.ErrPasswordTooShort) {
		t.Errorf("actual error %v, expected %v", actual, account.ErrPasswordTooShort)
	}
}

func TestCreateEditorRefusesAPasswordArgument(t *testing.T) {
	if actual := runCreateEditorCommand(t, "", "editor@example.com", accounttest.Password); !errors.Is(actual, errCreateEditorUsage) {
		t.Errorf("actual error %v, expected %v", actual, errCreateEditorUsage)
	}
}

func TestPasswordPromptDoesNotEcho(t *testing.T) {
	var output strings.Builder

	actual, err := promptNewPassword(strings.NewReader("s3cret\rs3cret\r"), &output)

	if err != nil || actual != "s3cret" || strings.Contains(output.String(), "s3cret") {
		t.Errorf("actual password %q, error %v and output %q, expected s3cret without echo", actual, err, output.String())
	}
}

func TestPasswordPromptRefusesAMismatch(t *testing.T) {
	if _, actual := promptNewPassword(strings.NewReader("first\rsecond\r"), io.Discard); !errors.Is(actual, errPasswordMismatch) {
		t.Errorf("actual error %v, expected %v", actual, errPasswordMismatch)
	}
}
