package main

import (
	"context"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"sync"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"

	"rimwise/server/api"
	"rimwise/server/api/apitest"
	"rimwise/server/internal/account/accounttest"
	"rimwise/server/internal/catalog"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/mysql/mysqltest"
	"rimwise/server/internal/testutil/assert"
)

var (
	sampleDirectory   = filepath.Join("..", "..", "dev")
	sampleCatalogPath = filepath.Join(sampleDirectory, "catalog.json")
)

func newTestSettings(t *testing.T) settings {
	return settings{
		databaseDSN:     mysqltest.CreateEmptyDatabase(t),
		httpAddr:        "127.0.0.1:0",
		sampleDirectory: sampleDirectory,
		catalogPath:     sampleCatalogPath,
	}
}

// startDevServer returns a client for the address that the server prints, and a function that stops the server.
func startDevServer(t *testing.T, settings settings) (client apitest.Client, stop func()) {
	t.Helper()
	output, err := os.Create(filepath.Join(t.TempDir(), "output"))
	assert.NoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	var running sync.WaitGroup
	running.Go(func() {
		defer output.Close()
		if err := runServer(ctx, settings, output); err != nil {
			t.Errorf("run dev server: %v", err)
		}
	})
	stop = func() {
		cancel()
		running.Wait()
	}
	t.Cleanup(stop)

	apitest.WaitForValue(t, true, func() bool {
		if t.Failed() {
			t.FailNow()
		}
		printed, _ := os.ReadFile(output.Name())
		client.BaseURL = regexp.MustCompile(`http://\S+`).FindString(string(printed))
		return client.BaseURL != ""
	})
	client.WaitUntilReady(t)
	return client, stop
}

func TestSampleArticlesHoldTheHTMLThatTheServerRenders(t *testing.T) {
	records, err := readJSONFile[catalog.Records](sampleCatalogPath)
	if err != nil || len(records.Articles) == 0 {
		t.Fatalf("actual article count %d and error %v, expected articles", len(records.Articles), err)
	}
	for _, article := range records.Articles {
		expected, err := catalog.RenderArticleBody(article.BodyMarkdown, article.VideoURL)
		if diff := cmp.Diff(expected, article.BodyRich); err != nil || diff != "" {
			t.Errorf("bodyRich of %s: error %v (-expected +actual):\n%s", article.ID, err, diff)
		}
	}
}

func TestSeededServer(t *testing.T) {
	t.Parallel()
	client, _ := startDevServer(t, newTestSettings(t))
	t.Run("serves a snapshot equal to the sample catalog", func(t *testing.T) { assertServesSampleCatalog(t, client) })
	t.Run("serves every sample image", func(t *testing.T) { assertServesSampleImages(t, client) })
	t.Run("allows the browser preview's origin", func(t *testing.T) { assertAllowsOtherOrigin(t, client) })
}

func assertServesSampleCatalog(t *testing.T, client apitest.Client) {
	expected, err := readJSONFile[api.CatalogChanges](sampleCatalogPath)
	assert.NoError(t, err)
	actual := apitest.Decode[api.CatalogChanges](t, client.Get(t, "/catalog", "Accept-Encoding", "gzip"))

	diff := cmp.Diff(expected, actual,
		cmpopts.IgnoreFields(api.CatalogChanges{}, "Version", "RevisionID"),
		cmpopts.IgnoreFields(api.Product{}, "UpdatedAt"),
		cmpopts.IgnoreFields(api.Article{}, "UpdatedAt"),
		cmpopts.SortSlices(func(a, b api.ClipStyle) bool { return a.Code < b.Code }),
		cmpopts.SortSlices(func(a, b api.Product) bool { return a.ID < b.ID }),
		cmpopts.SortSlices(func(a, b api.FitmentRule) bool { return a.ID < b.ID }),
		cmpopts.SortSlices(func(a, b api.Article) bool { return a.ID < b.ID }),
		cmpopts.SortSlices(func(a, b api.Contact) bool { return a.ID < b.ID }),
	)
	if diff != "" {
		t.Errorf("(-expected +actual):\n%s", diff)
	}
}

func assertServesSampleImages(t *testing.T, client apitest.Client) {
	paths := regexp.MustCompile(`/images/[\w.-]+`).FindAllString(string(client.Get(t, "/catalog").Body), -1)
	if len(paths) == 0 {
		t.Fatal("the sample catalog refers to no image")
	}
	for _, path := range paths {
		if actual := client.Get(t, path).Status; actual != http.StatusOK {
			t.Errorf("GET %s: actual status %d, expected 200", path, actual)
		}
	}
}

func assertAllowsOtherOrigin(t *testing.T, client apitest.Client) {
	const origin = "http://localhost:8081"
	if actual := client.Get(t, "/vehicles/makes?year=2018", "Origin", origin).Header.Get("Access-Control-Allow-Origin"); actual != "*" {
		t.Errorf("actual Access-Control-Allow-Origin %q, expected *", actual)
	}
	apitest.ReadEvent(t, client.OpenEventStream(t, http.Header{"Origin": {origin}}))
}

func TestEmptyServerDropsItsDatabaseOnExit(t *testing.T) {
	t.Parallel()
	settings := newTestSettings(t)
	settings.skipsSeeding, settings.dropsDatabase = true, true
	client, stop := startDevServer(t, settings)
	if actual := apitest.Decode[api.CatalogVersion](t, client.Get(t, "/catalog/version")); actual.Version != catalog.InitialVersion {
		t.Errorf("actual version %d, expected an unedited catalog", actual.Version)
	}
	stop()
	if _, err := mysql.Open(t.Context(), settings.databaseDSN); err == nil {
		t.Error("the database still exists")
	}
}

func TestSeedingLeavesAnEditedCatalogAlone(t *testing.T) {
	t.Parallel()
	database := mysqltest.OpenDatabase(t)
	store := mysql.NewCatalogStore(database)
	edit := catalog.Records{Manufacturer: &catalog.Manufacturer{Name: "Edited", LineAName: "A", LineBName: "B"}}
	expected, err := store.ApplyBatch(t.Context(), catalog.Batch{Editor: editorEmail, Upserts: edit}, catalog.ApplyOptions{})
	assert.NoError(t, err)
	assert.NoError(t, seedCatalog(t.Context(), database, sampleCatalogPath))
	if actual, err := store.GetVersion(t.Context()); err != nil || actual != expected.Version {
		t.Errorf("actual version %+v, %v, expected %+v", actual, err, expected.Version)
	}
}

func TestDatabaseOfOtherEditorsIsNeitherSeededNorDropped(t *testing.T) {
	t.Parallel()
	settings := newTestSettings(t)
	settings.databaseDSN, settings.dropsDatabase = mysqltest.CreateDatabase(t), true
	database := mysqltest.Connect(t, settings.databaseDSN)
	accounttest.CreateEditor(t, database, "owner@example.com")

	assert.ErrorIs(t, runServer(t.Context(), settings, io.Discard), errForeignDatabase)

	editors, err := mysql.NewAccountStore(database).ListEditors(t.Context())
	assert.NoError(t, err)
	assert.Equal(t, len(editors), 1)
	version, err := mysql.NewCatalogStore(database).GetVersion(t.Context())
	assert.NoError(t, err)
	assert.Equal(t, version.Number, catalog.InitialVersion)
}

func TestUnreachableMySQLIsNamedWithTheVariableToSet(t *testing.T) {
	socketPath := filepath.Join(t.TempDir(), "absent.sock")
	settings := settings{databaseDSN: "root@unix(" + socketPath + ")/", httpAddr: "127.0.0.1:0", sampleDirectory: sampleDirectory}
	err := runServer(t.Context(), settings, io.Discard)
	if err == nil || !strings.Contains(err.Error(), socketPath) || !strings.Contains(err.Error(), "DATABASE_DSN") {
		t.Errorf("actual error %v, expected it to name %s and DATABASE_DSN", err, socketPath)
	}
}
