package account_test

import (
	"testing"

	"rimwise/server/internal/mysql/mysqltest"
)

func TestMain(m *testing.M) { mysqltest.RunWithDatabaseReuse(m) }
