package mysql_test

import (
	"strings"
	"testing"
	"time"

	driver "github.com/go-sql-driver/mysql"

	"rimwise/server/internal/mysql"
	"rimwise/server/internal/mysql/mysqltest"
	"rimwise/server/internal/testutil/assert"
)

func TestOpenOverridesTheTimeZoneAndCharsetOfTheDSN(t *testing.T) {
	t.Parallel()
	config, err := driver.ParseDSN(mysqltest.CreateEmptyDatabase(t))
	assert.NoError(t, err)
	assert.NoError(t, config.Apply(driver.Charset("latin1", "latin1_swedish_ci")))
	config.Loc, config.ParseTime, config.Params = time.Local, false, map[string]string{"time_zone": "'+09:00'"}
	db := mysqltest.Connect(t, config.FormatDSN())

	var actualTime time.Time
	var actualLength int
	err = db.QueryRowContext(t.Context(), "SELECT FROM_UNIXTIME(86400), CHAR_LENGTH(?)", "🛞").Scan(&actualTime, &actualLength)

	assert.NoError(t, err)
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

func TestMySQLEndsASessionThatIsIdleForTenMinutes(t *testing.T) {
	t.Parallel()
	db := mysqltest.Connect(t, mysqltest.CreateEmptyDatabase(t))

	var actualSeconds int
	assert.NoError(t, db.GetContext(t.Context(), &actualSeconds, "SELECT @@session.wait_timeout"))

	assertNoDiff(t, actualSeconds, 600)
}
