package mysqltest

import (
	"errors"
	"fmt"
	"slices"
	"testing"

	driver "github.com/go-sql-driver/mysql"
	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/testutil/assert"
)

var errSchemaMismatch = errors.New("the databases differ in their tables, columns or constraints")

// CopyDatabase returns a pool for another database with the rows of source, as restoring a backup would.
func CopyDatabase(t testing.TB, source *sqlx.DB) *sqlx.DB {
	t.Helper()
	target := OpenDatabase(t)
	assert.NoError(t, copyRows(getConfig(t, source), getConfig(t, target)))
	return target
}

func getConfig(t testing.TB, db *sqlx.DB) *driver.Config {
	config, err := driver.ParseDSN(getServerDSN())
	assert.NoError(t, err)
	assert.NoError(t, db.GetContext(t.Context(), &config.DBName, "SELECT DATABASE()"))
	return config
}

// copyRows replaces the rows of target with those of source, which is on the same server.
func copyRows(source, target *driver.Config) error {
	server, err := connectToServer(source)
	if err != nil {
		return err
	}
	defer server.Close()
	sourceSchema, sourceErr := describeSchema(server, source.DBName)
	targetSchema, targetErr := describeSchema(server, target.DBName)
	var tableNames []string
	if err := errors.Join(sourceErr, targetErr, server.Select(&tableNames, "SHOW TABLES FROM "+source.DBName)); err != nil {
		return err
	}
	if !slices.Equal(sourceSchema, targetSchema) {
		return errSchemaMismatch
	}

	script := "SET foreign_key_checks = 0; BEGIN;"
	for _, tableName := range tableNames {
		script += fmt.Sprintf("DELETE FROM %[2]s.%[3]s; INSERT INTO %[2]s.%[3]s SELECT * FROM %[1]s.%[3]s;", source.DBName, target.DBName, tableName)
	}
	_, err = server.Exec(script + "COMMIT")
	return err
}

func describeSchema(server *sqlx.DB, databaseName string) (lines []string, err error) {
	err = server.Select(&lines, `
		SELECT CONCAT_WS(' ', table_name, column_name, column_type) FROM information_schema.columns WHERE table_schema = ?
		UNION ALL
		SELECT CONCAT_WS(' ', table_name, constraint_name) FROM information_schema.table_constraints WHERE table_schema = ?`,
		databaseName, databaseName)
	slices.Sort(lines)
	return lines, err
}
