//go:build integration

package main

import (
	"net/http"
	"syscall"
	"testing"

	"rimwise/server/api/apitest"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/mysql/mysqltest"
	"rimwise/server/internal/testserver"
	"rimwise/server/internal/testutil/assert"
)

// startMigratedMySQL starts a MySQL server that the test may stop, and returns the DSN of a migrated database on it.
func startMigratedMySQL(t *testing.T) (*testserver.MySQL, string) {
	t.Helper()
	server := testserver.StartMySQL(t)
	mysqltest.Connect(t, server.DSN+"mysql").MustExec("CREATE DATABASE rimwise")
	assert.NoError(t, mysql.Migrate(t.Context(), server.DSN+"rimwise"))
	return server, server.DSN + "rimwise"
}

func TestServerRecoversFromMySQLRestartsUnderLoad(t *testing.T) {
	t.Parallel()
	databaseServer, dsn := startMigratedMySQL(t)
	d := newDeployment(t, dsn)
	d.startServer(t)
	stream := d.OpenEventStream(t, nil)
	load := startSyncLoad(t, d.Client, dsn)
	waitForIncrease(t, &load.downloadedVersion)

	for _, stopDatabase := range []func(){databaseServer.Stop, databaseServer.Kill} {
		stopDatabase()
		waitForIncrease(t, &load.failureCount)
		d.assertStatus(t, "/readyz", http.StatusServiceUnavailable)
		d.assertStatus(t, "/healthz", http.StatusOK)

		databaseServer.Start()
		d.WaitUntilReady(t)
		waitForIncrease(t, &load.downloadedVersion)
	}

	// The stream that was opened before the outages reports a version from after them.
	for expected := load.committedVersion.Load(); apitest.ReadEvent(t, stream).Version < expected; {
	}
}

func TestKilledServerLeavesNoWrongResponseUnderLoad(t *testing.T) {
	t.Parallel()
	dsn := mysqltest.CreateDatabase(t)
	d := newDeployment(t, dsn)
	server := d.startServer(t)
	load := startSyncLoad(t, d.Client, dsn)
	waitForIncrease(t, &load.downloadedVersion)

	for range 3 {
		server.signal(t, syscall.SIGKILL)
		server.wait()
		waitForIncrease(t, &load.failureCount)

		server = d.startServer(t)
		waitForIncrease(t, &load.downloadedVersion)
	}
}
