package mysql_test

import (
	"encoding/json"
	"strings"
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/testutil/assert"
)

func TestDeltaHoldsOnlyWhatChanged(t *testing.T) {
	t.Parallel()
	store := createCatalogStore(t, buildProductRecords(buildProduct("kept", "FN"), buildProduct("edited", "FN"), buildProduct("deleted", "FN")))
	since := getVersion(t, store)
	result := saveRecords(t, store, buildProductRecords(buildProduct("kept", "FN"), buildProduct("edited", "MC")),
		catalog.Deletion{Kind: catalog.KindProduct, ID: "deleted"})

	actual := readChanges(t, store, since)

	assertNoDiff(t, actual.Version, result.Version)
	assertNoDiff(t, actual, syncResponse{
		Records: catalog.Records{
			Manufacturer: &catalog.Manufacturer{LineAName: "Line A", LineBName: "Line B"},
			Products:     []catalog.Product{buildProduct("edited", "MC")},
		},
		Deleted: catalog.DeletedIDs{ProductIDs: []string{"deleted"}},
	}, ignoreStoreFields)
}

func TestRecreatedRecordIsChangedAndNotDeleted(t *testing.T) {
	t.Parallel()
	store := createCatalogStore(t, catalog.Records{})
	since := getVersion(t, store)
	saveRecords(t, store, catalog.Records{}, catalog.Deletion{Kind: catalog.KindClipStyle, ID: "MC"})
	saveRecords(t, store, catalog.Records{ClipStyles: buildClipStyles("MC")})

	actual := readChanges(t, store, since)

	assertNoDiff(t, catalog.CollectIDs(actual.Records.ClipStyles), []string{"MC"})
	assertNoDiff(t, actual.Deleted, catalog.DeletedIDs{})
}

func TestOnlyAKnownVersionYieldsADelta(t *testing.T) {
	t.Parallel()
	store := createCatalogStore(t, catalog.Records{})
	known := getVersion(t, store)
	saveRecords(t, store, buildProductRecords(buildProduct("p1", "FN")))

	cases := []struct {
		name             string
		since            catalog.Version
		expectedSnapshot bool
	}{
		{"known version", known, false},
		{"known version without a revision id", catalog.Version{Number: known.Number}, false},
		{"no version", catalog.Version{}, true},
		{"future version", catalog.Version{Number: 99}, true},
		{"revision of another history", catalog.Version{Number: known.Number, RevisionID: "other"}, true},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			_, needsSnapshot, err := store.GetSyncState(t.Context(), testCase.since)

			assert.NoError(t, err)
			assertNoDiff(t, needsSnapshot, testCase.expectedSnapshot)
			assertNoDiff(t, readChanges(t, store, testCase.since).IsSnapshot, testCase.expectedSnapshot)
		})
	}
}

func TestChangesLargerThanOneChunkAreComplete(t *testing.T) {
	t.Parallel()
	store := createCatalogStore(t, catalog.Records{})
	since := getVersion(t, store)
	rules := buildManyRules(2500)
	saveRecords(t, store, buildRuleRecords(rules[1200:]...))
	saveRecords(t, store, buildRuleRecords(rules[:1200]...))

	ids := catalog.CollectIDs(rules)
	assertNoDiff(t, catalog.CollectIDs(readSnapshot(t, store).Records.FitmentRules), ids)
	assertNoDiff(t, catalog.CollectIDs(readChanges(t, store, since).Records.FitmentRules), append(ids[1200:], ids[:1200]...))
}

func TestWriteDuringAReadIsInvisibleToIt(t *testing.T) {
	t.Parallel()
	store := createCatalogStore(t, buildProductRecords(buildProduct("p1", "FN", "OLD")))
	expected := readSnapshot(t, store)

	var actual syncResponse
	err := store.ReadChanges(t.Context(), catalog.Version{}, func(changes catalog.Changes) (err error) {
		saveRecords(t, store, buildProductRecords(buildProduct("p1", "MC", "NEW"), buildProduct("p2", "FN")))
		actual, err = collectChanges(changes)
		return err
	})

	assert.NoError(t, err)
	assertNoDiff(t, actual, expected)
}

func TestSyncedRecordsEncodeWithoutNullsOrMarkdown(t *testing.T) {
	t.Parallel()
	product := buildProduct("p1", "")
	product.RimTypes = nil
	store := createCatalogStore(t, catalog.Records{
		Products:     []catalog.Product{product},
		FitmentRules: []catalog.FitmentRule{buildRule("r1", "Accord", "FN")},
		Articles: []catalog.Article{
			{Kind: catalog.ArticleKindArticle, Title: "Tape", BodyMarkdown: "Text", VideoURL: "https://example.com/v"},
		},
		Contacts: []catalog.Contact{{Name: "Sales"}},
	})

	encoded, err := json.Marshal(readSnapshot(t, store))

	assert.NoError(t, err)
	for _, forbidden := range []string{"null", "bodyMarkdown", "videoUrl"} {
		if strings.Contains(string(encoded), forbidden) {
			t.Errorf("snapshot contains %q: %s", forbidden, encoded)
		}
	}
}
