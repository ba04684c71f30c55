package main

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"regexp"
	"time"

	driver "github.com/go-sql-driver/mysql"
	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/mysql"
)

const (
	defaultDatabaseName = "rimwise_dev"
	statementTimeout    = 30 * time.Second
)

var databaseNamePattern = regexp.MustCompile(`^[\w-]+$`)

// storage is a development database and the directory for the images uploaded to it.
type storage struct {
	config          *driver.Config
	uploadDirectory string
}

// createStorage creates the database that dsn names, unless it exists.
func createStorage(ctx context.Context, dsn string) (storage, error) {
	config, err := driver.ParseDSN(dsn)
	if err != nil {
		return storage{}, fmt.Errorf("parse DATABASE_DSN: %w", err)
	}
	config.DBName = cmp.Or(config.DBName, defaultDatabaseName)
	if !databaseNamePattern.MatchString(config.DBName) {
		return storage{}, errors.New("the database name in DATABASE_DSN must consist of letters, digits, _ and -")
	}
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return storage{}, fmt.Errorf("locate a directory for uploads: %w", err)
	}

	created := storage{config: config, uploadDirectory: filepath.Join(cacheDirectory, "rimwise", config.DBName)}
	if err := created.executeOnServer(ctx, "CREATE DATABASE IF NOT EXISTS `"+config.DBName+"`"); err != nil {
		return storage{}, fmt.Errorf("cannot use MySQL at %s: %w\nStart MySQL there, or set DATABASE_DSN, "+
			"for example DATABASE_DSN='user:password@tcp(127.0.0.1:3306)/'", config.Addr, err)
	}
	return created, nil
}

// openDatabase migrates the database and connects to it.
func (s storage) openDatabase(ctx context.Context) (*sqlx.DB, error) {
	if err := mysql.Migrate(ctx, s.config.FormatDSN()); err != nil {
		return nil, err
	}
	return mysql.Open(ctx, s.config.FormatDSN())
}

func (s storage) drop() error {
	return errors.Join(
		s.executeOnServer(context.Background(), "DROP DATABASE IF EXISTS `"+s.config.DBName+"`"),
		os.RemoveAll(s.uploadDirectory),
	)
}

// executeOnServer runs statement on a connection that selects no database.
func (s storage) executeOnServer(ctx context.Context, statement string) error {
	serverConfig := s.config.Clone()
	serverConfig.DBName = ""
	server, err := sql.Open("mysql", serverConfig.FormatDSN())
	if err != nil {
		return err
	}
	defer server.Close()
	ctx, cancel := context.WithTimeout(ctx, statementTimeout)
	defer cancel()
	_, err = server.ExecContext(ctx, statement)
	return err
}
