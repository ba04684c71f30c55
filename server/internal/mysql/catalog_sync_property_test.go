package mysql_test

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/mysql/mysqltest"
	"rimwise/server/internal/testutil/assert"
)

const (
	writerCount      = 3
	batchesPerWriter = 40
	// idPoolSize is small, so that writers keep deleting, recreating and contending for the same records.
	idPoolSize = 5
)

// replica is a client that applies responses as the app does.
type replica struct {
	version catalog.Version
	records catalog.Records
}

func mergeRecords[T catalog.Record](records, changed []T, deletedIDs []string) ([]T, error) {
	recordByID := map[string]T{}
	for _, record := range slices.Concat(records, changed) {
		recordByID[record.Ref().ID] = record
	}
	for _, id := range deletedIDs {
		if slices.Contains(catalog.CollectIDs(changed), id) {
			return nil, fmt.Errorf("record %q is both changed and deleted", id)
		}
		delete(recordByID, id)
	}
	var merged []T
	for _, id := range slices.Sorted(maps.Keys(recordByID)) {
		merged = append(merged, recordByID[id])
	}
	return merged, nil
}

func (client *replica) applyResponse(response syncResponse) error {
	if response.IsSnapshot {
		client.records = catalog.Records{}
	}
	records, changed, deleted := &client.records, response.Records, response.Deleted
	client.version, records.Manufacturer = response.Version, changed.Manufacturer
	var errs [5]error
	records.ClipStyles, errs[0] = mergeRecords(records.ClipStyles, changed.ClipStyles, deleted.ClipStyleCodes)
	records.Products, errs[1] = mergeRecords(records.Products, changed.Products, deleted.ProductIDs)
	records.FitmentRules, errs[2] = mergeRecords(records.FitmentRules, changed.FitmentRules, deleted.FitmentRuleIDs)
	records.Articles, errs[3] = mergeRecords(records.Articles, changed.Articles, deleted.ArticleIDs)
	records.Contacts, errs[4] = mergeRecords(records.Contacts, changed.Contacts, deleted.ContactIDs)
	return errors.Join(errs[:]...)
}

// syncAndVerify applies one response. When no write intervenes, it also compares the result with a fresh snapshot.
func (client *replica) syncAndVerify(ctx context.Context, store *mysql.CatalogStore) error {
	since := client.version
	response, err := fetchChanges(ctx, store, since)
	if err != nil {
		return err
	}
	if err := client.applyResponse(response); err != nil {
		return err
	}
	snapshot, err := fetchChanges(ctx, store, catalog.Version{})
	if err != nil || snapshot.Version != client.version {
		return err
	}
	if diff := cmp.Diff(snapshot.Records, client.records, cmpopts.EquateEmpty()); diff != "" {
		return fmt.Errorf("sync from version %d to %d (-snapshot +replica):\n%s", since.Number, client.version.Number, diff)
	}
	return nil
}

func generateBatch(random *rand.Rand) catalog.Batch {
	pickID := func() string { return fmt.Sprint(random.IntN(idPoolSize)) }
	pickIDs := func() []string { return []string{pickID()}[:random.IntN(2)] }
	pickCode := func() string { return []string{"FN", "FN", "FN", pickID()}[random.IntN(4)] }
	kinds := []catalog.Kind{catalog.KindClipStyle, catalog.KindProduct, catalog.KindFitmentRule, catalog.KindArticle, catalog.KindContact}

	batch := catalog.Batch{Editor: testEditor}
	upserts := &batch.Upserts
	for range 1 + random.IntN(2) {
		id, text := pickID(), fmt.Sprint("Text ", random.IntN(3))
		switch random.IntN(10) {
		case 0:
			upserts.Manufacturer = &catalog.Manufacturer{Name: text, LineAName: "Apex", LineBName: "Forge"}
		case 1:
			upserts.ClipStyles = append(upserts.ClipStyles, catalog.ClipStyle{Code: id, Name: text})
		case 2, 3:
			barcodes := []string{"B" + pickID() + pickID(), "B" + pickID() + pickID()}
			product := buildProduct(id, pickCode(), barcodes[:random.IntN(3)]...)
			product.ArticleIDs = pickIDs()
			upserts.Products = append(upserts.Products, product)
		case 4:
			upserts.FitmentRules = append(upserts.FitmentRules, buildRule(id, "Model "+pickID(), pickCode(), pickIDs()...))
		case 5:
			upserts.Articles = append(upserts.Articles,
				catalog.Article{ID: id, Kind: catalog.ArticleKindArticle, Title: "Title", BodyMarkdown: text, Tags: pickIDs()})
		case 6:
			upserts.Contacts = append(upserts.Contacts, catalog.Contact{ID: id, Name: text})
		default:
			batch.Deletions = append(batch.Deletions, catalog.Deletion{Kind: kinds[random.IntN(len(kinds))], ID: id})
		}
	}
	return batch
}

// runWritersAndReplicas applies random batches concurrently while each of clients syncs in a loop.
func runWritersAndReplicas(t *testing.T, store *mysql.CatalogStore, seeds *rand.Rand, clients ...*replica) {
	t.Helper()
	var writers, readers sync.WaitGroup
	var isFinished atomic.Bool
	for range writerCount {
		random := rand.New(rand.NewPCG(seeds.Uint64(), 0))
		writers.Go(func() {
			for range batchesPerWriter {
				_, err := store.ApplyBatch(t.Context(), generateBatch(random), catalog.ApplyOptions{})
				if _, isInvalid := errors.AsType[*catalog.ValidationError](err); err != nil && !isInvalid {
					t.Errorf("ApplyBatch: %v", err)
				}
			}
		})
	}
	for _, client := range clients {
		readers.Go(func() {
			for !isFinished.Load() && !t.Failed() {
				if err := client.syncAndVerify(t.Context(), store); err != nil {
					t.Error(err)
				}
			}
		})
	}
	writers.Wait()
	isFinished.Store(true)
	readers.Wait()
}

func TestAnySequenceOfDeltasEqualsAFreshSnapshot(t *testing.T) {
	t.Parallel()
	for seed := range uint64(3) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			t.Parallel()
			seeds := rand.New(rand.NewPCG(seed, 0))
			db := mysqltest.OpenDatabase(t)
			store := mysql.NewCatalogStore(db)
			saveRecords(t, store, catalog.Records{ClipStyles: buildClipStyles("FN")})
			var live, sinceStart, sinceBackup, sinceLostHistory replica
			syncReplicas := func(clients ...*replica) {
				t.Helper()
				for _, client := range clients {
					assert.NoError(t, client.syncAndVerify(t.Context(), store))
					assertNoDiff(t, client.version, getVersion(t, store))
				}
			}
			syncReplicas(&sinceStart)

			runWritersAndReplicas(t, store, seeds, &live, &sinceBackup)
			syncReplicas(&live, &sinceBackup)
			backup := mysqltest.CopyDatabase(t, db)

			runWritersAndReplicas(t, store, seeds, &live)
			syncReplicas(&live, &sinceLostHistory)

			// The restored history passes the version number of sinceLostHistory, so only the revision id tells them apart.
			store = mysql.NewCatalogStore(backup)
			for !t.Failed() && getVersion(t, store).Number <= sinceLostHistory.version.Number {
				runWritersAndReplicas(t, store, seeds, &live)
			}
			syncReplicas(&live, &sinceStart, &sinceBackup, &sinceLostHistory)
		})
	}
}
