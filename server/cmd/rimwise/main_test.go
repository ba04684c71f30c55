package main

import (
	"os/exec"
	"strings"
	"testing"

	"rimwise/server/internal/mysql/mysqltest"
)

func assertExit(t *testing.T, p *process, expectedCode int, expectedText string) {
	t.Helper()
	if actual := p.wait(); actual != expectedCode || !strings.Contains(p.readOutput(t), expectedText) {
		t.Errorf("actual exit code %d, expected %d and output that contains %q", actual, expectedCode, expectedText)
	}
}

func TestUnknownCommandPrintsTheUsage(t *testing.T) {
	assertExit(t, startProcess(t, nil, "start"), exitUsage, "Usage: rimwise")
}

func TestMissingVariableIsNamed(t *testing.T) {
	assertExit(t, startProcess(t, nil, "migrate"), exitFailure, "DATABASE_DSN")
	assertExit(t, startProcess(t, nil, "serve"), exitFailure, "VEHICLE_PROVIDER_URL")
}

func TestUnreachableDatabaseIsNamed(t *testing.T) {
	address := findClosedAddresses(t, 1)[0]
	assertExit(t, startProcess(t, []string{"DATABASE_DSN=root@tcp(" + address + ")/rimwise"}, "migrate"), exitFailure, address)
}

func TestServeRefusesAnOldSchemaUntilItIsMigrated(t *testing.T) {
	t.Parallel()
	dsn := mysqltest.CreateEmptyDatabase(t)
	deployment := newDeployment(t, dsn)
	assertExit(t, startProcess(t, deployment.environment, "serve"), exitFailure, "rimwise migrate")

	assertExit(t, startProcess(t, []string{"DATABASE_DSN=" + dsn}, "migrate"), 0, "up to date")
	deployment.startServer(t)
	deployment.WaitUntilReady(t)
}

func TestProductionBinaryLinksNoStandIn(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	if err != nil || !strings.Contains(string(output), "rimwise/server/internal/app\n") {
		t.Fatalf("go list -deps: %v\n%s", err, output)
	}
	for path := range strings.FieldsSeq(string(output)) {
		isProjectStandIn := strings.HasPrefix(path, "rimwise/server/") &&
			(strings.HasPrefix(path, "rimwise/server/dev") || strings.Contains(path, "test"))
		if isProjectStandIn || path == "testing" || strings.Contains(path, "miniredis") || strings.Contains(path, "go-chi/cors") {
			t.Errorf("the production binary links %s", path)
		}
	}
}
