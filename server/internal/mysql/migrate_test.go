package mysql_test

import (
	"database/sql"
	"strings"
	"sync"
	"testing"
	"time"

	driver "github.com/go-sql-driver/mysql"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/mysql/mysqltest"
)

// execScript executes semicolon-separated statements on a connection of their own.
func execScript(t *testing.T, dsn, script string) {
	t.Helper()
	config, err := driver.ParseDSN(dsn)
	failOnError(t, err)
	config.MultiStatements = true
	db, err := sql.Open("mysql", config.FormatDSN())
	failOnError(t, err)
	defer func() { failOnError(t, db.Close()) }()
	_, err = db.ExecContext(t.Context(), script)
	failOnError(t, err)
}

func TestCheckSchema(t *testing.T) {
	t.Parallel()
	dsn := mysqltest.CreateDatabase(t)
	db := mysqltest.Connect(t, dsn)
	cases := []struct {
		name     string
		script   string
		expected error
	}{
		{"current", "DO 0", nil},
		{"newer than the binary", "UPDATE schema_migrations SET version = 9999, dirty = 0", nil},
		{"behind", "UPDATE schema_migrations SET version = 3, dirty = 0", mysql.ErrSchemaBehind},
		{"dirty", "UPDATE schema_migrations SET version = 9999, dirty = 1", mysql.ErrSchemaDirty},
		{"never migrated", "DROP TABLE schema_migrations", mysql.ErrSchemaBehind},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			execScript(t, dsn, testCase.script)

			assertErrorIs(t, mysql.CheckSchema(t.Context(), db), testCase.expected)
		})
	}
}

func TestMigrateRefusesADirtySchema(t *testing.T) {
	t.Parallel()
	dsn := mysqltest.CreateDatabase(t)
	execScript(t, dsn, "UPDATE schema_migrations SET dirty = 1")

	assertErrorIs(t, mysql.Migrate(t.Context(), dsn), mysql.ErrSchemaDirty)
}

// This test is not parallel: golang-migrate waits only 10 s for its lock.
func TestConcurrentMigrationsCreateOneEmptyCatalog(t *testing.T) {
	dsn := mysqltest.CreateEmptyDatabase(t)

	var instances sync.WaitGroup
	for range 2 {
		instances.Go(func() {
			if err := mysql.Migrate(t.Context(), dsn); err != nil {
				t.Errorf("Migrate: %v", err)
			}
		})
	}
	instances.Wait()

	assertNoDiff(t, getVersion(t, mysql.NewCatalogStore(mysqltest.Connect(t, dsn))).Number, catalog.InitialVersion)
}

func TestOpenOverridesTheTimeZoneAndCharsetOfTheDSN(t *testing.T) {
	t.Parallel()
	config, err := driver.ParseDSN(mysqltest.CreateEmptyDatabase(t))
	failOnError(t, err)
	failOnError(t, config.Apply(driver.Charset("latin1", "latin1_swedish_ci")))
	config.Loc, config.ParseTime, config.Params = time.Local, false, map[string]string{"time_zone": "'+09:00'"}
	db := mysqltest.Connect(t, config.FormatDSN())

	var actualTime time.Time
	var actualLength int
	err = db.QueryRowContext(t.Context(), "SELECT FROM_UNIXTIME(86400), CHAR_LENGTH(?)", "🛞").Scan(&actualTime, &actualLength)

	failOnError(t, err)
	assertNoDiff(t, actualTime.Format(time.RFC3339), "1970-01-02T00:00:00Z")
	assertNoDiff(t, actualLength, 1)
}

func TestOpenRequiresADatabaseName(t *testing.T) {
	t.Parallel()

	_, err := mysql.Open(t.Context(), "root@tcp(127.0.0.1:3306)/")

	if err == nil || !strings.Contains(err.Error(), "DATABASE_DSN has no database name") {
		t.Fatalf("actual error %v, expected one about the database name", err)
	}
}
