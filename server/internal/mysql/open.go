// Package mysql stores the catalog and the editors' accounts in MySQL or MariaDB.
package mysql

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"strconv"
	"time"

	driver "github.com/go-sql-driver/mysql"
	"github.com/jmoiron/sqlx"
)

const (
	maxOpenConnections = 20
	connectionLifetime = 5 * time.Minute
	defaultDialTimeout = 5 * time.Second
	// idleSessionTimeout makes MySQL roll back the transaction of an instance whose host has failed. By default that
	// takes hours, during which the catalog's write lock stays held.
	idleSessionTimeout = 2 * connectionLifetime
)

// Open returns a connection pool for dsn after checking that the server answers. The pool replaces broken connections,
// so it recovers from a MySQL restart.
func Open(ctx context.Context, dsn string) (*sqlx.DB, error) {
	config, err := parseDSN(dsn)
	if err != nil {
		return nil, err
	}
	return openPool(ctx, config)
}

// parseDSN overrides the driver settings that the queries depend on, whatever dsn says.
func parseDSN(dsn string) (*driver.Config, error) {
	config, err := driver.ParseDSN(dsn)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_DSN: %w", err)
	}
	if config.DBName == "" {
		return nil, errors.New("DATABASE_DSN has no database name after the slash")
	}
	if err := config.Apply(driver.Charset("utf8mb4", "utf8mb4_unicode_ci")); err != nil {
		return nil, fmt.Errorf("set connection charset: %w", err)
	}
	config.ParseTime = true
	config.Loc = time.UTC
	config.InterpolateParams = true
	config.CheckConnLiveness = true
	config.MultiStatements = false
	config.ClientFoundRows = false
	config.ColumnsWithAlias = false
	if config.Timeout == 0 {
		config.Timeout = defaultDialTimeout
	}
	if config.Params == nil {
		config.Params = map[string]string{}
	}
	config.Params["time_zone"] = "'+00:00'"
	config.Params["autocommit"] = "1"
	config.Params["wait_timeout"] = strconv.Itoa(int(idleSessionTimeout.Seconds()))
	config.Params["sql_mode"] = "'STRICT_ALL_TABLES,ONLY_FULL_GROUP_BY,NO_ENGINE_SUBSTITUTION'"
	return config, nil
}

func openPool(ctx context.Context, config *driver.Config) (*sqlx.DB, error) {
	connector, err := driver.NewConnector(config)
	if err != nil {
		return nil, fmt.Errorf("configure MySQL connection: %w", err)
	}
	db := sqlx.NewDb(sql.OpenDB(connector), "mysql")
	db.SetMaxOpenConns(maxOpenConnections)
	db.SetMaxIdleConns(maxOpenConnections)
	db.SetConnMaxLifetime(connectionLifetime)
	if err := db.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to MySQL at %s (DATABASE_DSN): %w", config.Addr, err), db.Close())
	}
	return db, nil
}
