// Package mysqltest gives each test a database of its own on the server that DATABASE_DSN names.
package mysqltest

import (
	"cmp"
	"context"
	"crypto/rand"
	"database/sql"
	"os"
	"strings"
	"testing"

	driver "github.com/go-sql-driver/mysql"
	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/mysql"
)

const defaultServerDSN = "root@tcp(127.0.0.1:3306)/"

// CreateEmptyDatabase creates a database without tables and returns its DSN. The database is dropped after the test.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	config, err := driver.ParseDSN(cmp.Or(os.Getenv("DATABASE_DSN"), defaultServerDSN))
	if err != nil {
		t.Fatalf("parse DATABASE_DSN: %v", err)
	}
	config.DBName = ""
	server, err := sql.Open("mysql", config.FormatDSN())
	if err != nil {
		t.Fatalf("configure MySQL connection: %v", err)
	}
	server.SetMaxIdleConns(0)
	t.Cleanup(func() { closePool(t, server) })

	config.DBName = "rimwise_test_" + strings.ToLower(rand.Text())
	if _, err := server.ExecContext(t.Context(), "CREATE DATABASE "+config.DBName); err != nil {
		t.Fatalf("create a test database on MySQL at %s (set DATABASE_DSN to use another server): %v", config.Addr, err)
	}
	t.Cleanup(func() {
		if _, err := server.ExecContext(context.Background(), "DROP DATABASE IF EXISTS "+config.DBName); err != nil {
			t.Errorf("drop database %s: %v", config.DBName, err)
		}
	})
	return config.FormatDSN()
}

// CreateDatabase creates a migrated database and returns its DSN. The database is dropped after the test.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	dsn := CreateEmptyDatabase(t)
	if err := mysql.Migrate(t.Context(), dsn); err != nil {
		t.Fatalf("migrate test database: %v", err)
	}
	return dsn
}

// Connect opens a pool for dsn that is closed after the test.
func Connect(t testing.TB, dsn string) *sqlx.DB {
	t.Helper()
	db, err := mysql.Open(t.Context(), dsn)
	if err != nil {
		t.Fatalf("open test database: %v", err)
	}
	t.Cleanup(func() { closePool(t, db.DB) })
	return db
}

// OpenDatabase returns a pool for a new migrated database.
func OpenDatabase(t testing.TB) *sqlx.DB {
	t.Helper()
	return Connect(t, CreateDatabase(t))
}

func closePool(t testing.TB, db *sql.DB) {
	if err := db.Close(); err != nil {
		t.Errorf("close connection pool: %v", err)
	}
}
