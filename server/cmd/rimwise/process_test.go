package main

import (
	"context"
	"io"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strconv"
	"testing"

	"rimwise/server/api/apitest"
	"rimwise/server/internal/catalog"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/testserver"
)

const runMainVariable = "RIMWISE_TEST_RUN_MAIN"

// TestMain lets startProcess run this test binary as the rimwise command.
func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
	}
	m.Run()
}

type process struct {
	command    *exec.Cmd
	outputPath string
	exited     chan struct{}
}

// startProcess runs rimwise with no other variables than environment. It is killed after the test.
func startProcess(t *testing.T, environment []string, args ...string) *process {
	t.Helper()
	output, err := os.Create(filepath.Join(t.TempDir(), "output"))
	if err != nil {
		t.Fatal(err)
	}
	defer output.Close()
	command := exec.CommandContext(t.Context(), os.Args[0], args...)
	command.Env = slices.Concat(environment, []string{runMainVariable + "=1", "GORACE=halt_on_error=1 atexit_sleep_ms=0"})
	command.Stdout, command.Stderr = output, output
	if err := command.Start(); err != nil {
		t.Fatal(err)
	}

	started := &process{command: command, outputPath: output.Name(), exited: make(chan struct{})}
	go func() {
		defer close(started.exited)
		_ = command.Wait() // wait returns the exit code.
	}()
	t.Cleanup(func() {
		if started.wait(); t.Failed() {
			text := started.readOutput(t)
			t.Logf("end of the output of rimwise %v:\n%s", args, text[max(0, len(text)-4000):])
		}
	})
	return started
}

// wait returns the exit code, which is -1 after SIGKILL.
func (p *process) wait() int {
	<-p.exited
	return p.command.ProcessState.ExitCode()
}

func (p *process) signal(t *testing.T, signal os.Signal) {
	t.Helper()
	if err := p.command.Process.Signal(signal); err != nil {
		t.Fatalf("send %v: %v", signal, err)
	}
}

// readOutput returns standard output and standard error so far.
func (p *process) readOutput(t *testing.T) string {
	t.Helper()
	output, err := os.ReadFile(p.outputPath)
	if err != nil {
		t.Fatal(err)
	}
	return string(output)
}

// deployment is the configuration of `rimwise serve`. Redis, S3, SMTP and the vehicle provider are closed ports.
type deployment struct {
	apitest.Client
	environment []string
	metricsURL  string
}

func newDeployment(t *testing.T, dsn string, overrides ...string) deployment {
	addresses := findClosedAddresses(t, 3)
	public, metrics, closed := addresses[0], addresses[1], addresses[2]
	return deployment{
		Client:     apitest.Client{BaseURL: "http://" + public},
		metricsURL: "http://" + metrics + "/metrics",
		environment: append([]string{
			"DATABASE_DSN=" + dsn,
			"HTTP_ADDR=" + public,
			"METRICS_ADDR=" + metrics,
			"PUBLIC_URL=http://" + public,
			"SESSION_SECRET=0123456789abcdef0123456789abcdef",
			"VEHICLE_PROVIDER_URL=http://" + closed + "/api/vehicles",
			"REDIS_URL=redis://" + closed,
			"SMTP_URL=smtp://" + closed,
			"MAIL_FROM=catalog@example.com",
			"S3_ENDPOINT=http://" + closed,
			"S3_BUCKET=rimwise",
			"AWS_ACCESS_KEY_ID=test",
			"AWS_SECRET_ACCESS_KEY=test",
		}, overrides...),
	}
}

func (d deployment) startServer(t *testing.T) *process {
	t.Helper()
	server := startProcess(t, d.environment, "serve")
	testserver.WaitUntil(t, func(context.Context) error {
		select {
		case <-server.exited:
			t.Fatal("rimwise serve exited before it was ready")
		default:
		}
		_, err := d.Send(http.MethodGet, "/catalog/version", "")
		return err
	})
	return server
}

func (d deployment) readMetrics(t *testing.T) string {
	t.Helper()
	response, err := http.Get(d.metricsURL)
	if err != nil {
		t.Fatal(err)
	}
	defer response.Body.Close()
	metrics, err := io.ReadAll(response.Body)
	if err != nil {
		t.Fatal(err)
	}
	return string(metrics)
}

func findClosedAddresses(t *testing.T, count int) []string {
	addresses := make([]string, count)
	for index := range addresses {
		listener, err := net.Listen("tcp", "127.0.0.1:0")
		if err != nil {
			t.Fatal(err)
		}
		defer listener.Close()
		addresses[index] = listener.Addr().String()
	}
	return addresses
}

// publishContacts publishes a version in which each of contactCount contacts has the given region.
func publishContacts(ctx context.Context, store *mysql.CatalogStore, contactCount int, region string) (catalog.Version, error) {
	batch := catalog.Batch{Editor: "editor@example.com"}
	for index := range contactCount {
		id := "contact-" + strconv.Itoa(index)
		batch.Upserts.Contacts = append(batch.Upserts.Contacts, catalog.Contact{ID: id, Name: id, Region: region, Email: "sales@example.com"})
	}
	result, err := store.ApplyBatch(ctx, batch, catalog.ApplyOptions{})
	return result.Version, err
}
