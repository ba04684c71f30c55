// Command rimwise is the production server and its administration commands.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"os/signal"
	"slices"
	"syscall"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/config"
	"rimwise/server/internal/mysql"
)

const (
	exitFailure = 1
	exitUsage   = 2
)

type standardStreams struct {
	stdin          io.Reader
	stdout, stderr io.Writer
}

type command struct {
	name    string
	summary string
	run     func(ctx context.Context, args []string, streams standardStreams) error
}

var commands = []command{
	{"serve", "Serve the phone's API and the editors' console", runServe},
	{"migrate", "Bring the database schema up to date", runMigrate},
	{"import", "Import products or fitment rules from a CSV or XLSX file", runImport},
	{"create-editor", "Create a console account", runCreateEditor},
}

func main() {
	streams := standardStreams{stdin: os.Stdin, stdout: os.Stdout, stderr: os.Stderr}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	os.Exit(runCommand(ctx, os.Args[1:], streams))
}

// runCommand runs the command that args[0] names and returns the exit code.
func runCommand(ctx context.Context, args []string, streams standardStreams) int {
	if len(args) == 0 {
		printUsage(streams.stderr)
		return exitUsage
	}
	if slices.Contains([]string{"help", "-h", "-help", "--help"}, args[0]) {
		printUsage(streams.stdout)
		return 0
	}
	index := slices.IndexFunc(commands, func(candidate command) bool { return candidate.name == args[0] })
	if index < 0 {
		fmt.Fprintf(streams.stderr, "rimwise: unknown command %q\n\n", args[0])
		printUsage(streams.stderr)
		return exitUsage
	}
	if err := commands[index].run(ctx, args[1:], streams); err != nil && !errors.Is(err, flag.ErrHelp) {
		fmt.Fprintf(streams.stderr, "rimwise %s: %v\n", args[0], err)
		return exitFailure
	}
	return 0
}

func printUsage(output io.Writer) {
	fmt.Fprint(output, "Usage: rimwise <command> [arguments]\n\nCommands:\n")
	for _, command := range commands {
		fmt.Fprintf(output, "  %-14s %s\n", command.name, command.summary)
	}
	fmt.Fprint(output, "\nConfiguration comes from environment variables; see docs/deployment.md.\n")
}

func requireNoArguments(args []string) error {
	if len(args) > 0 {
		return fmt.Errorf("unexpected argument %q: this command is configured by environment variables", args[0])
	}
	return nil
}

// openDatabase connects to DATABASE_DSN and checks that its schema is current.
func openDatabase(ctx context.Context) (*sqlx.DB, error) {
	settings, err := config.ParseDatabase(os.Environ())
	if err != nil {
		return nil, err
	}
	database, err := mysql.Open(ctx, settings.DatabaseDSN)
	if err != nil {
		return nil, err
	}
	if err := mysql.CheckSchema(ctx, database); err != nil {
		return nil, errors.Join(err, database.Close())
	}
	return database, nil
}
