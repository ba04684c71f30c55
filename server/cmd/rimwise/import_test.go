package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/mysql/mysqltest"
	"rimwise/server/internal/testutil/assert"
)

const importProductsHeader = "partNumber,name,line,category,boxQty,clipStyleCode\n"

func writeImportFile(t testing.TB, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "import.csv")
	assert.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func startImport(t *testing.T, dsn, subject, content string, flags ...string) *process {
	t.Helper()
	return startProcess(t, []string{"DATABASE_DSN=" + dsn}, append([]string{"import", subject, writeImportFile(t, content)}, flags...)...)
}

func assertRowCount(t *testing.T, db *sqlx.DB, tableName string, expected int) {
	t.Helper()
	var actual int
	if err := db.GetContext(t.Context(), &actual, "SELECT COUNT(*) FROM "+tableName); err != nil || actual != expected {
		t.Errorf("%s has %d rows (error %v), expected %d", tableName, actual, err, expected)
	}
}

func TestImportPublishesOneVersionAndNamesNewClipStyles(t *testing.T) {
	t.Parallel()
	dsn := mysqltest.CreateDatabase(t)

	p := startImport(t, dsn, "products", importProductsHeader+"A,First,lineA,clip,25,MC\nB,Second,lineB,clip,25,MC\n")

	assertExit(t, p, 0, "NEW CLIP STYLE MC (first on row 2; products: 2)")
	assertExit(t, p, 0, "2 added, 0 changed, 0 unchanged. Published as catalog version 2.")
	assertRowCount(t, mysqltest.Connect(t, dsn), "products", 2)
}

func TestImportDryRunListsRowsInTheChosenEncodingAndWritesNothing(t *testing.T) {
	t.Parallel()
	dsn := mysqltest.CreateDatabase(t)

	p := startImport(t, dsn, "products", importProductsHeader+"A,P\xf3ster,lineA,other,1,\n", "--dry-run", "--encoding", "windows-1252")

	assertExit(t, p, 0, "Row 2 added: A · Póster")
	assertRowCount(t, mysqltest.Connect(t, dsn), "products", 0)
}

func TestImportWithAProblemFailsAndNamesItsRowAndColumn(t *testing.T) {
	t.Parallel()
	p := startImport(t, mysqltest.CreateDatabase(t), "products", importProductsHeader+"A,First,lineA,clip,many,\n")

	assertExit(t, p, exitFailure, "Row 2, boxQty: “many”")
}

func TestImportRefusesBadArguments(t *testing.T) {
	cases := map[string][]string{
		"operand count is 1":    {"import", "products"},
		`subject is "articles"`: {"import", "articles", "file.csv"},
		`encoding is "latin9"`:  {"import", "--encoding=latin9", "products", "file.csv"},
		"no such file":          {"import", "products", "absent.csv"},
	}
	for expectedText, args := range cases {
		t.Run(expectedText, func(t *testing.T) { assertExit(t, startProcess(t, nil, args...), exitFailure, expectedText) })
	}
}
