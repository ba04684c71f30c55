//go:build integration

package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"rimwise/server/api"
	"rimwise/server/api/apitest"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/mysql/mysqltest"
	"rimwise/server/internal/testutil/assert"
)

const (
	loadClientCount  = 8
	loadContactCount = 100
	loadPause        = 10 * time.Millisecond
)

// syncLoad edits the catalog continuously while clients download it. Each edit sets the region of every contact to
// the version number that it creates, so a response that is partial or mixes versions is detectable.
type syncLoad struct {
	committedVersion atomic.Int64
	// downloadedVersion is the version of the latest verified response.
	downloadedVersion atomic.Int64
	failureCount      atomic.Int64
}

func startSyncLoad(t *testing.T, client apitest.Client, dsn string) *syncLoad {
	store := mysql.NewCatalogStore(mysqltest.Connect(t, dsn))
	load := &syncLoad{}
	assert.NoError(t, load.publishVersion(t.Context(), store))

	var workers sync.WaitGroup
	t.Cleanup(workers.Wait)
	startWorker := func(step func()) {
		workers.Go(func() {
			for ; t.Context().Err() == nil; time.Sleep(loadPause) {
				step()
			}
		})
	}
	startWorker(func() { _ = load.publishVersion(t.Context(), store) }) // It fails while MySQL is down.
	for index := range loadClientCount {
		startWorker(func() {
			since := (load.committedVersion.Load() - 1) * int64(index%2) // Half of the clients request deltas.
			if err := load.verifyDownload(client, since); err != nil {
				t.Errorf("GET /catalog?since=%d: %v", since, err)
			}
		})
	}
	return load
}

func (l *syncLoad) publishVersion(ctx context.Context, store *mysql.CatalogStore) error {
	current, err := store.GetVersion(ctx)
	if err != nil {
		return err
	}
	published, err := publishContacts(ctx, store, loadContactCount, strconv.FormatInt(current.Number+1, 10))
	if err == nil {
		l.committedVersion.Store(published.Number)
	}
	return err
}

// verifyDownload returns an error for a wrong response. A connection failure or a 503 is only counted.
func (l *syncLoad) verifyDownload(client apitest.Client, since int64) error {
	minimumVersion := l.committedVersion.Load()
	response, err := client.Send(http.MethodGet, fmt.Sprintf("/catalog?since=%d", since), "", "Accept-Encoding", "gzip")
	switch {
	case errors.Is(err, apitest.ErrContractViolation):
		return err
	case err != nil || response.Status == http.StatusServiceUnavailable:
		l.failureCount.Add(1)
		return nil //nolint:nilerr // A visible failure is correct during an outage.
	case response.Status != http.StatusOK:
		return fmt.Errorf("actual status %d, expected 200 or 503", response.Status)
	}

	var actual api.CatalogChanges
	if err := json.Unmarshal(response.Body, &actual); err != nil {
		return err
	}
	if actual.Version < minimumVersion || len(actual.Contacts) != loadContactCount {
		return fmt.Errorf("actual version %d with %d contacts, expected at least version %d with %d",
			actual.Version, len(actual.Contacts), minimumVersion, loadContactCount)
	}
	for _, contact := range actual.Contacts {
		if contact.Region != strconv.FormatInt(actual.Version, 10) {
			return fmt.Errorf("version %d contains a contact of version %s", actual.Version, contact.Region)
		}
	}
	l.downloadedVersion.Store(actual.Version)
	return nil
}

// waitForIncrease waits until counter exceeds its present value by at least 5.
func waitForIncrease(t *testing.T, counter *atomic.Int64) {
	t.Helper()
	target := counter.Load() + 5
	apitest.WaitForValue(t, target, func() int64 { return min(counter.Load(), target) })
}
