package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"slices"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/account"
	"rimwise/server/internal/catalog"
	"rimwise/server/internal/mysql"
)

const (
	editorEmail    = "editor@example.com"
	editorPassword = "rimwise-dev-password"
)

var errForeignDatabase = errors.New("the database in DATABASE_DSN has editors but not the test login, so it is not a " +
	"development database; name another database, or none")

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

// seedEditor creates the test login in a database without editors. Its password is public, so it refuses a database
// that has only other editors, such as a production database that DATABASE_DSN names by mistake.
func seedEditor(ctx context.Context, database *sqlx.DB) error {
	store := mysql.NewAccountStore(database)
	editors, err := store.ListEditors(ctx)
	if err != nil || slices.ContainsFunc(editors, func(editor account.Editor) bool { return editor.Email == editorEmail }) {
		return err
	}
	if len(editors) > 0 {
		return errForeignDatabase
	}
	if _, err := account.CreateEditor(ctx, store, editorEmail, editorPassword); err != nil {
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
