//go:build integration

package main

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"strings"
	"syscall"
	"testing"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/mysql/mysqltest"
	"rimwise/server/internal/testserver"
	"rimwise/server/internal/testutil/assert"
)

const interruptedRuleCount = 2500

// buildInterruptedFitment returns rules of which only the last has the clip style LAST.
func buildInterruptedFitment() string {
	var content strings.Builder
	content.WriteString("make,model,yearFrom,yearTo,rimType,clipStyleCode,partNumbers\n")
	for index := range interruptedRuleCount - 1 {
		fmt.Fprintf(&content, "Make,Model %d,2010,2020,alloy,MC,A\n", index)
	}
	return content.String() + "Make,Last,2010,2020,alloy,LAST,B\n"
}

// lockLastClipStyle imports the products and returns a transaction that locks the clip style LAST. An import of
// buildInterruptedFitment then writes some rules and blocks in the foreign key check of its last one.
func lockLastClipStyle(t *testing.T, dsn string, db *sqlx.DB) *sqlx.Tx {
	t.Helper()
	products := importProductsHeader + "A,First,lineA,clip,25,MC\nB,Second,lineA,clip,25,LAST\n"
	assertExit(t, startImport(t, dsn, "products", products), 0, "version 2")
	lock := db.MustBeginTx(t.Context(), &sql.TxOptions{Isolation: sql.LevelReadUncommitted})
	lock.MustExec("UPDATE clip_styles SET name = 'Locked' WHERE code = 'LAST'")
	return lock
}

func waitForUncommittedRules(t *testing.T, lock *sqlx.Tx) {
	t.Helper()
	testserver.WaitUntil(t, func(ctx context.Context) error {
		var uncommittedCount int
		if err := lock.GetContext(ctx, &uncommittedCount, "SELECT COUNT(*) FROM fitment_rule_products"); err != nil || uncommittedCount > 0 {
			return err
		}
		return errors.New("the import has written no rule")
	})
}

// startBlockedImport returns a running `rimwise import` and the transaction that blocks it.
func startBlockedImport(t *testing.T, dsn string, db *sqlx.DB) (*process, *sqlx.Tx) {
	t.Helper()
	lock := lockLastClipStyle(t, dsn, db)
	p := startImport(t, dsn, "fitment", buildInterruptedFitment())
	waitForUncommittedRules(t, lock)
	return p, lock
}

func assertImportLeftNothingAndCanBeRepeated(t *testing.T, dsn string, db *sqlx.DB) {
	t.Helper()
	assertRowCount(t, db, "fitment_rules", 0)
	assertRowCount(t, db, "fitment_rule_products", 0)
	assertExit(t, startImport(t, dsn, "fitment", buildInterruptedFitment()), 0,
		fmt.Sprintf("%d added, 0 changed, 0 unchanged. Published as catalog version 3.", interruptedRuleCount))
}

func TestKilledImportLeavesNoRows(t *testing.T) {
	t.Parallel()
	dsn := mysqltest.CreateDatabase(t)
	db := mysqltest.Connect(t, dsn)
	p, lock := startBlockedImport(t, dsn, db)

	p.signal(t, syscall.SIGKILL)
	p.wait()
	assert.NoError(t, lock.Rollback())

	assertImportLeftNothingAndCanBeRepeated(t, dsn, db)
}

func TestMySQLCrashDuringAnImportLeavesNoRows(t *testing.T) {
	t.Parallel()
	databaseServer, dsn := startMigratedMySQL(t)
	db := mysqltest.Connect(t, dsn)
	p, lock := startBlockedImport(t, dsn, db)

	databaseServer.Kill()
	_ = lock.Rollback() // Releases the broken connection.
	assertExit(t, p, exitFailure, "rimwise import:")
	databaseServer.Start()

	assertImportLeftNothingAndCanBeRepeated(t, dsn, db)
}
