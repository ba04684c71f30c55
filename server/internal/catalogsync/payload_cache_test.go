package catalogsync

import (
	"bytes"
	"log/slog"
	"path/filepath"
	"sync"
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/mysql/mysqltest"
)

var discardLogger = slog.New(slog.DiscardHandler)

// countDistinctPayloads calls Get concurrently, 50 times for each of sinceVersions. Each build makes a new Payload.
func countDistinctPayloads(t *testing.T, sinceVersions ...catalog.Version) int {
	store := mysql.NewCatalogStore(mysqltest.OpenDatabase(t))
	cache := NewPayloadCache(store, NewVersionTracker(store.GetVersion), discardLogger)

	var mutex sync.Mutex
	payloads := map[*Payload]bool{}
	var clients sync.WaitGroup
	for index := range 50 * len(sinceVersions) {
		clients.Go(func() {
			payload, err := cache.Get(t.Context(), sinceVersions[index%len(sinceVersions)])
			if err != nil {
				t.Error(err)
			}
			mutex.Lock()
			defer mutex.Unlock()
			payloads[payload] = true
		})
	}
	clients.Wait()
	return len(payloads)
}

func TestSnapshotIsBuiltOnceForNewClientsAndUnknownVersions(t *testing.T) {
	actual := countDistinctPayloads(t, catalog.Version{}, catalog.Version{Number: 99}, catalog.Version{Number: 1, RevisionID: "other"})
	if actual != 1 {
		t.Errorf("actual build count %d, expected 1", actual)
	}
}

func TestDeltaIsBuiltOnce(t *testing.T) {
	if actual := countDistinctPayloads(t, catalog.Version{Number: catalog.InitialVersion}); actual != 1 {
		t.Errorf("actual build count %d, expected 1", actual)
	}
}

func TestLargeDeltasEvictOlderDeltasButNotTheSnapshot(t *testing.T) {
	cache := NewPayloadCache(nil, nil, discardLogger)
	snapshot := &Payload{}
	cache.storePayload(payloadKey{}, snapshot)
	delta := &Payload{Gzip: make([]byte, maxCachedDeltaBytes/3)}
	for number := range int64(10) {
		cache.storePayload(payloadKey{since: catalog.Version{Number: number + 1}}, delta)
	}

	if actual := cache.deltas.Len(); actual != 3 {
		t.Errorf("actual delta count %d, expected 3", actual)
	}
	if actual := cache.findPayload(payloadKey{}); actual != snapshot {
		t.Errorf("actual snapshot %p, expected %p", actual, snapshot)
	}
}

func TestLargeSnapshotIsServedWithoutATemporaryDirectory(t *testing.T) {
	t.Setenv("TMPDIR", filepath.Join(t.TempDir(), "absent"))
	cache := NewPayloadCache(nil, nil, discardLogger)
	expected := bytes.Repeat([]byte{1}, minPooledBytes)
	cache.storePayload(payloadKey{}, &Payload{Gzip: expected})

	var actual bytes.Buffer
	if err := cache.findPayload(payloadKey{}).WriteGzip(&actual); err != nil || !bytes.Equal(actual.Bytes(), expected) {
		t.Errorf("actual %d bytes and error %v, expected %d bytes", actual.Len(), err, len(expected))
	}
}
