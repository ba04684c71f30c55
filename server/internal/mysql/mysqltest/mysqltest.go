// Package mysqltest gives each test a database of its own on the server that DATABASE_DSN names.
package mysqltest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"os"
	"strings"
	"testing"

	driver "github.com/go-sql-driver/mysql"
	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/mysql"
	"rimwise/server/internal/testutil/assert"
)

const defaultServerDSN = "root@tcp(127.0.0.1:3306)/"

// CreateEmptyDatabase creates a database without tables and returns its DSN. The database is dropped after the test.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	config, err := createDatabase(getServerDSN())
	assert.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, dropDatabase(config)) })
	return config.FormatDSN()
}

// CreateDatabase creates a migrated database and returns its DSN. The database is dropped after the test.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	dsn := CreateEmptyDatabase(t)
	assert.NoError(t, mysql.Migrate(t.Context(), dsn))
	return dsn
}

// Connect opens a pool for dsn that is closed after the test.
func Connect(t testing.TB, dsn string) *sqlx.DB {
	t.Helper()
	db, err := mysql.Open(t.Context(), dsn)
	assert.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, db.Close()) })
	return db
}

// OpenDatabase returns a pool for a database in the state that the migrations leave. See also RunWithDatabaseReuse.
func OpenDatabase(t testing.TB) *sqlx.DB {
	t.Helper()
	if reusable == nil || reusable.serverDSN != getServerDSN() {
		return Connect(t, CreateDatabase(t))
	}
	config, err := reusable.acquireDatabase()
	assert.NoError(t, err)
	t.Cleanup(func() { reusable.releaseDatabase(config) })
	return Connect(t, config.FormatDSN())
}

func getServerDSN() string {
	return cmp.Or(os.Getenv("DATABASE_DSN"), defaultServerDSN)
}

func createDatabase(serverDSN string) (*driver.Config, error) {
	config, err := driver.ParseDSN(serverDSN)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_DSN: %w", err)
	}
	config.DBName = "rimwise_test_" + strings.ToLower(rand.Text())
	if err := executeOnServer(config, "CREATE DATABASE "+config.DBName); err != nil {
		return nil, fmt.Errorf("create a test database on MySQL at %s (set DATABASE_DSN to use another server): %w", config.Addr, err)
	}
	return config, nil
}

func dropDatabase(config *driver.Config) error {
	return executeOnServer(config, "DROP DATABASE IF EXISTS "+config.DBName)
}

// connectToServer returns a pool that selects no database and accepts semicolon-separated statements.
func connectToServer(config *driver.Config) (*sqlx.DB, error) {
	config = config.Clone()
	config.DBName, config.MultiStatements, config.InterpolateParams = "", true, true
	return sqlx.Open("mysql", config.FormatDSN())
}

func executeOnServer(config *driver.Config, script string) error {
	server, err := connectToServer(config)
	if err != nil {
		return err
	}
	_, err = server.ExecContext(context.Background(), script)
	return errors.Join(err, server.Close())
}
