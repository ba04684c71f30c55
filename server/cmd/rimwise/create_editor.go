package main

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"strings"

	"golang.org/x/term"

	"rimwise/server/internal/account"
	"rimwise/server/internal/mysql"
)

var (
	errPasswordMismatch  = errors.New("the two passwords do not match")
	errCreateEditorUsage = errors.New("usage: rimwise create-editor EMAIL (the password is read from the terminal or standard input)")
)

// runCreateEditor takes no password argument, which would show in the process list and the shell history.
func runCreateEditor(ctx context.Context, args []string, streams standardStreams) error {
	if len(args) != 1 || strings.HasPrefix(args[0], "-") {
		return errCreateEditorUsage
	}
	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer db.Close()
	password, err := readNewPassword(streams)
	if err != nil {
		return fmt.Errorf("read password: %w", err)
	}
	editor, err := account.CreateEditor(ctx, mysql.NewAccountStore(db), args[0], password)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(streams.stdout, "Created the editor %s, who can now sign in at /console.\n", editor.Email)
	return err
}

// readNewPassword prompts twice on a terminal. Otherwise it reads the first line of standard input.
func readNewPassword(streams standardStreams) (string, error) {
	terminal, isFile := streams.stdin.(*os.File)
	if !isFile || !term.IsTerminal(int(terminal.Fd())) {
		scanner := bufio.NewScanner(streams.stdin)
		scanner.Scan()
		return scanner.Text(), scanner.Err()
	}

	// In raw mode Ctrl-C ends the read instead of raising a signal, so echo is always restored.
	state, err := term.MakeRaw(int(terminal.Fd()))
	if err != nil {
		return "", err
	}
	defer func() { _ = term.Restore(int(terminal.Fd()), state) }()
	return promptNewPassword(terminal, streams.stderr)
}

func promptNewPassword(input io.Reader, output io.Writer) (string, error) {
	prompt := term.NewTerminal(struct {
		io.Reader
		io.Writer
	}{input, output}, "")
	password, err := prompt.ReadPassword(fmt.Sprintf("Password (%d characters or more): ", account.MinPasswordLength))
	if err != nil {
		return "", err
	}
	confirmation, err := prompt.ReadPassword("Repeat the password: ")
	if err != nil {
		return "", err
	}
	if password != confirmation {
		return "", errPasswordMismatch
	}
	return password, nil
}
