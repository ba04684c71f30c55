package mysql

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"hash/crc32"
	"io/fs"
	"strconv"
	"time"

	driver "github.com/go-sql-driver/mysql"
	"github.com/golang-migrate/migrate/v4"
	migratemysql "github.com/golang-migrate/migrate/v4/database/mysql"
	"github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jmoiron/sqlx"

	"rimwise/server/migrations"
)

const (
	errorNumberNoSuchTable = 1146
	migrationLockTimeout   = 6 * time.Hour
)

// The states in which CheckSchema refuses a database.
var (
	ErrSchemaBehind = errors.New("database schema is behind; run `rimwise migrate`")
	ErrSchemaDirty  = errors.New("database schema is dirty after an interrupted migration")
)

// Migrate applies the pending migrations to the database that dsn names. Concurrent calls wait for each other. Like
// CheckSchema, it accepts a newer schema, so that the previous release can be deployed again.
func Migrate(ctx context.Context, dsn string) (err error) {
	config, err := parseDSN(dsn)
	if err != nil {
		return err
	}
	// golang-migrate requires multiStatements, which the application's pool must not have.
	config.MultiStatements = true
	// The connection that holds the lock is idle while the migrations run.
	config.Params["wait_timeout"] = strconv.Itoa(int(migrationLockTimeout.Seconds()))
	db, err := openPool(ctx, config)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, db.Close()) }()

	lockConnection, err := acquireMigrationLock(ctx, db, config.DBName)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, lockConnection.Close()) }()
	if err := CheckSchema(ctx, db); !errors.Is(err, ErrSchemaBehind) {
		return err
	}
	return applyMigrations(db)
}

// acquireMigrationLock returns the connection that holds the lock until db closes. golang-migrate's own lock is not
// used because it gives up after 10 s, which one migration of a large table can exceed.
func acquireMigrationLock(ctx context.Context, db *sqlx.DB, databaseName string) (*sqlx.Conn, error) {
	connection, err := db.Connx(ctx)
	if err != nil {
		return nil, fmt.Errorf("connect for the migration lock: %w", err)
	}
	// Lock names are shared by all databases of a server and have at most 64 characters.
	lockName := fmt.Sprintf("rimwise_migrate_%08x", crc32.ChecksumIEEE([]byte(databaseName)))
	var isAcquired bool
	err = connection.GetContext(ctx, &isAcquired, "SELECT GET_LOCK(?, ?)", lockName, int(migrationLockTimeout.Seconds()))
	if err == nil && !isAcquired {
		err = fmt.Errorf("another migration has held it for %s", migrationLockTimeout)
	}
	if err != nil {
		_ = connection.Close()
		return nil, fmt.Errorf("acquire the migration lock: %w", err)
	}
	return connection, nil
}

func applyMigrations(db *sqlx.DB) (err error) {
	migrationSource, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	database, err := migratemysql.WithInstance(db.DB, &migratemysql.Config{NoLock: true})
	if err != nil {
		return fmt.Errorf("prepare migrations: %w", err)
	}
	defer func() { err = errors.Join(err, database.Close()) }()
	migrator, err := migrate.NewWithInstance("iofs", migrationSource, "mysql", database)
	if err != nil {
		return fmt.Errorf("prepare migrations: %w", err)
	}
	if err := migrator.Up(); err != nil {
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
		return fmt.Errorf("%w: apply migration %04d by hand unless it took effect, execute "+
			"`UPDATE schema_migrations SET dirty = 0`, then run `rimwise migrate`", ErrSchemaDirty, actualVersion)
	case actualVersion < expectedVersion:
		return fmt.Errorf("%w (schema version %d, expected %d)", ErrSchemaBehind, actualVersion, expectedVersion)
	}
	return nil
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
