package catalogsync

import (
	"log/slog"
	"sync"
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/mysql/mysqltest"
)

// countDistinctPayloads calls Get concurrently, 50 times for each of sinceVersions. Each build makes a new Payload.
func countDistinctPayloads(t *testing.T, sinceVersions ...catalog.Version) int {
	store := mysql.NewCatalogStore(mysqltest.OpenDatabase(t))
	cache := NewPayloadCache(store, NewVersionTracker(store.GetVersion), slog.New(slog.DiscardHandler))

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
