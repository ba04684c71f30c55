package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"os"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/account"
	"rimwise/server/internal/catalog"
	"rimwise/server/internal/mysql"
)

const (
	editorEmail    = "editor@example.com"
	editorPassword = "rimwise-dev-password"
)

// seedCatalog writes the records in the file at path as an editor would, unless the catalog has ever been edited.
func seedCatalog(ctx context.Context, database *sqlx.DB, path string) error {
	store := mysql.NewCatalogStore(database)
	version, err := store.GetVersion(ctx)
	if err != nil || version.Number != catalog.InitialVersion {
		return err
	}
	records, err := readJSONFile[catalog.Records](path)
	if err != nil {
		return err
	}
	batch := catalog.Batch{Editor: editorEmail, Summary: "Loaded the sample catalog", Upserts: records}
	if _, err := store.ApplyBatch(ctx, batch, catalog.ApplyOptions{}); err != nil {
		return fmt.Errorf("load %s: %w", path, err)
	}
	return nil
}

func seedEditor(ctx context.Context, database *sqlx.DB) error {
	_, err := account.CreateEditor(ctx, mysql.NewAccountStore(database), editorEmail, editorPassword)
	if err != nil && !errors.Is(err, account.ErrEmailTaken) {
		return fmt.Errorf("create the test login: %w", err)
	}
	return nil
}

func readJSONFile[T any](path string) (T, error) {
	var value T
	content, err := os.ReadFile(path)
	if err != nil {
		return value, fmt.Errorf("%w (run the dev server from the server directory)", err)
	}
	if err := json.Unmarshal(content, &value); err != nil {
		return value, fmt.Errorf("parse %s: %w", path, err)
	}
	return value, nil
}
