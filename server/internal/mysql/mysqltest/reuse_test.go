package mysqltest

import (
	"testing"

	driver "github.com/go-sql-driver/mysql"

	"rimwise/server/internal/testutil/assert"
)

// acquireAfter returns the database of a test that executed statement, and the database of the next test.
func acquireAfter(t *testing.T, statement string) (first, second *driver.Config) {
	t.Parallel()
	set := newDatabaseSet(getServerDSN())
	t.Cleanup(func() { assert.NoError(t, set.dropAll()) })
	first, err := set.acquireDatabase()
	assert.NoError(t, err)
	Connect(t, first.FormatDSN()).MustExec(statement)
	set.releaseDatabase(first)
	second, err = set.acquireDatabase()
	assert.NoError(t, err)
	return first, second
}

func TestReusedDatabaseHasOnlyTheRowsOfTheMigrations(t *testing.T) {
	first, second := acquireAfter(t, "UPDATE catalog_revisions SET version = 7")

	var actualVersions []int
	assert.NoError(t, Connect(t, second.FormatDSN()).Select(&actualVersions, "SELECT version FROM catalog_revisions"))
	assert.Equal(t, actualVersions, []int{1})
	assert.Equal(t, second.DBName, first.DBName)
}

func TestAlteredDatabaseIsNotReused(t *testing.T) {
	first, second := acquireAfter(t, "ALTER TABLE contacts ADD CONSTRAINT only_north CHECK (region = 'North')")

	assert.Equal(t, second.DBName == first.DBName, false)
}
