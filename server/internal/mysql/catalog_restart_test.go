//go:build integration

package mysql_test

import (
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/testserver"
)

func TestStoreRecoversFromMySQLCrashingDuringABatch(t *testing.T) {
	server := testserver.StartMySQL(t)
	t.Setenv("DATABASE_DSN", server.DSN)
	store := createCatalogStore(t, buildProductRecords(buildProduct("p1", "FN")))
	before := readSnapshot(t, store)
	batch := catalog.Batch{Upserts: buildRuleRecords(buildManyRules(2500)...)}

	_, err := store.ApplyBatch(t.Context(), batch, catalog.ApplyOptions{OnProgress: func(writtenCount, _ int) {
		if writtenCount == 2000 {
			server.Kill()
		}
	}})
	if err == nil {
		t.Fatal("ApplyBatch succeeded although MySQL was killed")
	}
	server.Start()

	assertNoDiff(t, readSnapshot(t, store), before)
	assertNoDiff(t, saveRecords(t, store, batch.Upserts).Version.Number, before.Version.Number+1)
}
