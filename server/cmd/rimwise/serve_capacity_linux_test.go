//go:build integration

package main

import (
	"fmt"
	"io"
	"math/rand/v2"
	"net/http"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/prometheus/procfs"
	"golang.org/x/sync/errgroup"

	"rimwise/server/api/apitest"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/mysql/mysqltest"
	"rimwise/server/internal/testutil/assert"
)

const (
	streamCount        = 5000
	downloadsPerPath   = 100
	maxPeakMemoryBytes = 256e6
)

// buildProductionBinary is needed because the race detector multiplies the memory use of the test binary.
func buildProductionBinary(t *testing.T) string {
	path := filepath.Join(t.TempDir(), "rimwise")
	if output, err := exec.CommandContext(t.Context(), "go", "build", "-o", path, ".").CombinedOutput(); err != nil {
		t.Fatalf("go build: %v\n%s", err, output)
	}
	return path
}

// downloadConcurrently requests each of paths downloadsPerPath times at once. No body is read until every response has
// begun, as with phones on slow connections.
func downloadConcurrently(t *testing.T, baseURL string, paths ...string) {
	client := &http.Client{Transport: &http.Transport{DisableCompression: true, DisableKeepAlives: true}}
	responses := make([]*http.Response, downloadsPerPath*len(paths))
	var requests errgroup.Group
	for index := range responses {
		requests.Go(func() error {
			request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, baseURL+paths[index%len(paths)], nil)
			if err != nil {
				return err
			}
			request.Header.Set("Accept-Encoding", "gzip")
			responses[index], err = client.Do(request) //nolint:bodyclose // The loop below closes it.
			return err
		})
	}
	assert.NoError(t, requests.Wait())
	for _, response := range responses {
		_, err := io.Copy(io.Discard, response.Body) // It fails on a body that is shorter than Content-Length.
		assert.NoError(t, err)
		assert.NoError(t, response.Body.Close())
		assert.Equal(t, response.StatusCode, http.StatusOK)
	}
}

func readPeakMemoryBytes(t *testing.T, p *process) uint64 {
	proc, err := procfs.NewProc(p.command.Process.Pid)
	assert.NoError(t, err)
	status, err := proc.NewStatus()
	assert.NoError(t, err)
	return status.VmHWM
}

func TestServerWithALargeCatalogAnd5000Streams(t *testing.T) {
	t.Parallel()
	executablePath := buildProductionBinary(t)
	dsn := mysqltest.CreateDatabase(t)
	d := newDeployment(t, dsn)
	importFile := func(subject, content string) {
		assertExit(t, startExecutable(t, executablePath, d.environment, "import", subject, writeImportFile(t, content)), 0, "Published")
	}
	importFile("products", buildBenchmarkProducts())
	importFile("fitment", buildBenchmarkFitment(rand.New(rand.NewPCG(1, 0))))
	server := d.waitUntilServing(t, startExecutable(t, executablePath, d.environment, "serve"))
	streams := make([]*websocket.Conn, streamCount)
	for index := range streams {
		streams[index] = d.OpenEventStream(t, nil)
		apitest.ReadEvent(t, streams[index])
	}

	t.Run("announces a version on every stream", func(t *testing.T) {
		assert.Contains(t, d.readMetrics(t), fmt.Sprintf("rimwise_event_streams %d\n", streamCount))
		expected, err := publishContacts(t.Context(), mysql.NewCatalogStore(mysqltest.Connect(t, dsn)), 1, "North")
		assert.NoError(t, err)
		for _, stream := range streams {
			assert.Equal(t, apitest.ReadEvent(t, stream).RevisionID, expected.RevisionID)
		}
	})

	t.Run("serves snapshots and large deltas in less than 256 MB", func(t *testing.T) {
		downloadConcurrently(t, d.BaseURL, "/catalog", "/catalog?since=1", "/catalog?since=2", "/catalog?since=3")

		actual := readPeakMemoryBytes(t, server)
		t.Logf("peak resident memory: %d MB", actual/1e6)
		if actual >= maxPeakMemoryBytes {
			t.Errorf("actual peak resident memory %d bytes, expected less than %.0f", actual, maxPeakMemoryBytes)
		}
	})
}
