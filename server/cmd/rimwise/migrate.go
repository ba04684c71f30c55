package main

import (
	"context"
	"fmt"
	"os"

	"rimwise/server/internal/config"
	"rimwise/server/internal/mysql"
)

func runMigrate(ctx context.Context, args []string, streams standardStreams) error {
	if err := requireNoArguments(args); err != nil {
		return err
	}
	settings, err := config.ParseDatabase(os.Environ())
	if err != nil {
		return err
	}
	if err := mysql.Migrate(ctx, settings.DatabaseDSN); err != nil {
		return err
	}
	fmt.Fprintln(streams.stdout, "The database schema is up to date.")
	return nil
}
