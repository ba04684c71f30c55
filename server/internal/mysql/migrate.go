package mysql

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io/fs"

	driver "github.com/go-sql-driver/mysql"
	"github.com/golang-migrate/migrate/v4"
	migratemysql "github.com/golang-migrate/migrate/v4/database/mysql"
	"github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jmoiron/sqlx"

	"rimwise/server/migrations"
)

const errorNumberNoSuchTable = 1146

// The states in which CheckSchema refuses a database.
var (
	ErrSchemaBehind = errors.New("database schema is behind; run `rimwise migrate`")
	ErrSchemaDirty  = errors.New("database schema is dirty after an interrupted migration")
)

// Migrate applies the pending migrations to the database that dsn names. Concurrent calls wait for each other.
func Migrate(ctx context.Context, dsn string) (err error) {
	config, err := parseDSN(dsn)
	if err != nil {
		return err
	}
	// golang-migrate requires multiStatements, which the application's pool must not have.
	config.MultiStatements = true
	db, err := openPool(ctx, config)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, db.Close()) }()

	migrationSource, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	database, err := migratemysql.WithInstance(db.DB, &migratemysql.Config{})
	if err != nil {
		return fmt.Errorf("prepare migrations: %w", err)
	}
	defer func() { err = errors.Join(err, database.Close()) }()
	migrator, err := migrate.NewWithInstance("iofs", migrationSource, "mysql", database)
	if err != nil {
		return fmt.Errorf("prepare migrations: %w", err)
	}

	err = migrator.Up()
	if dirtyErr, ok := errors.AsType[migrate.ErrDirty](err); ok {
		return newDirtySchemaError(dirtyErr.Version)
	}
	if err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// CheckSchema returns an error that wraps ErrSchemaBehind or ErrSchemaDirty unless every migration is applied. It
// accepts a newer schema, so that running instances keep serving during a rolling upgrade.
func CheckSchema(ctx context.Context, db *sqlx.DB) error {
	expectedVersion, err := findLatestMigrationVersion()
	if err != nil {
		return err
	}
	var actualVersion int
	var isDirty bool
	err = db.QueryRowContext(ctx, "SELECT version, dirty FROM schema_migrations").Scan(&actualVersion, &isDirty)
	isUnmigrated := errors.Is(err, sql.ErrNoRows) || errors.Is(err, &driver.MySQLError{Number: errorNumberNoSuchTable})
	switch {
	case err != nil && !isUnmigrated:
		return fmt.Errorf("read schema version: %w", err)
	case isDirty:
		return newDirtySchemaError(actualVersion)
	case actualVersion < expectedVersion:
		return fmt.Errorf("%w (schema version %d, expected %d)", ErrSchemaBehind, actualVersion, expectedVersion)
	}
	return nil
}

func newDirtySchemaError(version int) error {
	return fmt.Errorf("%w: apply migration %04d by hand unless it took effect, execute "+
		"`UPDATE schema_migrations SET dirty = 0`, then run `rimwise migrate`", ErrSchemaDirty, version)
}

func findLatestMigrationVersion() (int, error) {
	entries, err := fs.ReadDir(migrations.Files, ".")
	if err != nil {
		return 0, fmt.Errorf("list migrations: %w", err)
	}
	latest, err := source.Parse(entries[len(entries)-1].Name())
	if err != nil {
		return 0, fmt.Errorf("parse migration name: %w", err)
	}
	return int(latest.Version), nil
}
