package mysql_test

import (
	"database/sql"
	"sync"
	"testing"

	driver "github.com/go-sql-driver/mysql"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/mysql/mysqltest"
	"rimwise/server/internal/testutil/assert"
)

// execScript executes semicolon-separated statements on a connection of their own.
func execScript(t *testing.T, dsn, script string) {
	t.Helper()
	config, err := driver.ParseDSN(dsn)
	assert.NoError(t, err)
	config.MultiStatements = true
	db, err := sql.Open("mysql", config.FormatDSN())
	assert.NoError(t, err)
	defer func() { assert.NoError(t, db.Close()) }()
	_, err = db.ExecContext(t.Context(), script)
	assert.NoError(t, err)
}

func TestCheckSchemaRefusesOnlyAnOlderOrDirtySchema(t *testing.T) {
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

			assert.ErrorIs(t, mysql.CheckSchema(t.Context(), db), testCase.expected)
		})
	}
}

func TestMigrateRefusesADirtySchema(t *testing.T) {
	t.Parallel()
	dsn := mysqltest.CreateDatabase(t)
	execScript(t, dsn, "UPDATE schema_migrations SET dirty = 1")

	assert.ErrorIs(t, mysql.Migrate(t.Context(), dsn), mysql.ErrSchemaDirty)
}

func TestMigrateLeavesANewerSchemaAlone(t *testing.T) {
	t.Parallel()
	dsn := mysqltest.CreateDatabase(t)
	execScript(t, dsn, "UPDATE schema_migrations SET version = 9999")

	assert.NoError(t, mysql.Migrate(t.Context(), dsn))
}

func TestConcurrentMigrationsCreateOneEmptyCatalog(t *testing.T) {
	t.Parallel()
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
