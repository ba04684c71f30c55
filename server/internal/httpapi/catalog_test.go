package httpapi

import (
	"crypto/rand"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"rimwise/server/api"
	"rimwise/server/api/apitest"
	"rimwise/server/internal/catalog"
	"rimwise/server/internal/testutil/assert"
)

func formatDeltaPath(since catalog.Version) string {
	return fmt.Sprintf("/catalog?since=%d&revisionId=%s", since.Number, since.RevisionID)
}

func (s *testServer) getChanges(t *testing.T, path string) api.CatalogChanges {
	t.Helper()
	return apitest.Decode[api.CatalogChanges](t, s.Get(t, path, "Accept-Encoding", "gzip"))
}

func (s *testServer) waitForVersion(t *testing.T, expected catalog.Version) {
	t.Helper()
	apitest.WaitForValue(t, toAPIVersion(expected), func() api.CatalogVersion {
		return apitest.Decode[api.CatalogVersion](t, s.Get(t, "/catalog/version"))
	})
}

func toAPIVersion(version catalog.Version) api.CatalogVersion {
	return api.CatalogVersion{Version: version.Number, RevisionID: version.RevisionID}
}

func listProductIDs(changes api.CatalogChanges) []string {
	ids := []string{}
	for _, product := range changes.Products {
		ids = append(ids, product.ID)
	}
	return ids
}

func TestUneditedCatalogIsAnEmptySnapshot(t *testing.T) {
	actual := startServer(t).getChanges(t, "/catalog")
	assert.Equal(t, actual.IsSnapshot, true)
	assert.Equal(t, actual.Version, catalog.InitialVersion)
	assert.Equal(t, listProductIDs(actual), []string{})
}

func TestDeltaHoldsOnlyLaterChangesAndDeletions(t *testing.T) {
	s := startServer(t)
	since := s.saveProducts(t, "kept", "removed")
	s.saveProducts(t, "added")
	current := s.applyBatch(t, catalog.Records{}, catalog.Deletion{Kind: catalog.KindProduct, ID: "removed"})

	for _, path := range []string{formatDeltaPath(since), fmt.Sprintf("/catalog?since=%d", since.Number)} {
		actual := s.getChanges(t, path)
		assert.Equal(t, api.CatalogVersion{Version: actual.Version, RevisionID: actual.RevisionID}, toAPIVersion(current))
		assert.Equal(t, actual.IsSnapshot, false)
		assert.Equal(t, listProductIDs(actual), []string{"added"})
		assert.Equal(t, actual.Deleted.ProductIds, []string{"removed"})
	}
}

func TestVersionOutsideTheHistoryReceivesASnapshot(t *testing.T) {
	s := startServer(t)
	since := s.saveProducts(t, "first")
	s.saveProducts(t, "second")
	s.getChanges(t, formatDeltaPath(since)) // This cached delta must not answer another history's request.

	for _, path := range []string{
		"/catalog?since=0",
		"/catalog?since=999",
		formatDeltaPath(catalog.Version{Number: since.Number, RevisionID: "another-history"}),
		formatDeltaPath(catalog.Version{Number: since.Number, RevisionID: "%F0%9F%9A%97"}),
	} {
		actual := s.getChanges(t, path)
		assert.Equal(t, actual.IsSnapshot, true)
		assert.Equal(t, listProductIDs(actual), []string{"first", "second"})
	}
}

func TestCatalogIsNeverOlderThanTheDatabase(t *testing.T) {
	s := startServer(t)
	since := s.saveProducts(t, "first")
	for index := range 10 {
		expected := s.saveProducts(t, fmt.Sprintf("tool-%d", index)).Number
		assert.Equal(t, s.getChanges(t, "/catalog").Version, expected)
		assert.Equal(t, s.getChanges(t, formatDeltaPath(since)).Version, expected)
	}
}

func TestOneProductDeltaIsUnder2KB(t *testing.T) {
	s := startServer(t)
	var ids []string
	for index := range 200 {
		ids = append(ids, fmt.Sprintf("tool-%d", index))
	}
	since := s.saveProducts(t, ids...)
	s.saveProducts(t, "added")
	if actual := s.Get(t, formatDeltaPath(since)).TransferredBytes; actual >= 2048 {
		t.Errorf("actual size %d bytes, expected less than 2048", actual)
	}
}

func TestCatalogIsCompressedOnlyForClientsThatAcceptGzip(t *testing.T) {
	s := startServer(t)
	s.saveProducts(t, "first")
	expectedBody := string(s.Get(t, "/catalog").Body)
	for acceptEncoding, expectedEncoding := range map[string]string{
		"gzip": "gzip", "br, GZIP;q=0.5": "gzip", "gzip; q=0": "", "br": "", "identity": "",
	} {
		actual := s.Get(t, "/catalog", "Accept-Encoding", acceptEncoding)
		assert.Equal(t, actual.Header.Get("Content-Encoding"), expectedEncoding)
		assert.Equal(t, actual.Header.Get("Vary"), "Accept-Encoding")
		assert.Equal(t, string(actual.Body), expectedBody)
	}
}

func TestCatalogTooLargeForMemoryIsCompleteInBothCodings(t *testing.T) {
	s := startServer(t)
	var articles []catalog.Article
	for range 10 {
		var body strings.Builder
		for range 1000 {
			body.WriteString(rand.Text() + " ")
		}
		articles = append(articles, catalog.Article{Kind: catalog.ArticleKindArticle, Title: "Incompressible", BodyMarkdown: body.String()})
	}
	s.applyBatch(t, catalog.Records{Articles: articles})

	for _, path := range []string{"/catalog", "/catalog?since=1"} {
		for _, coding := range []string{"gzip", "identity"} {
			response := s.Get(t, path, "Accept-Encoding", coding)
			assert.Equal(t, response.TransferredBytes > 128<<10, true)
			assert.Equal(t, len(apitest.Decode[api.CatalogChanges](t, response).Articles), len(articles))
		}
	}
}

func TestSharedCachesRevalidateUntilTheNextEdit(t *testing.T) {
	s := startServer(t)
	for index, path := range []string{"/catalog", "/catalog?since=1", "/catalog/version"} {
		first := s.Get(t, path)
		etag := first.Header.Get("ETag")
		unchanged := s.Get(t, path, "If-None-Match", `"other", `+etag)
		assert.Equal(t, unchanged.Status, http.StatusNotModified)
		for _, response := range []apitest.Response{first, unchanged} {
			assert.Equal(t, response.Header.Get("Cache-Control"), "public, no-cache")
			assert.Equal(t, response.Header.Get("ETag"), etag)
		}

		s.waitForVersion(t, s.saveProducts(t, fmt.Sprintf("tool-%d", index)))
		assert.Equal(t, s.Get(t, path, "If-None-Match", etag).Status, http.StatusOK)
	}
}

func TestInstancesAgreeOnTheETag(t *testing.T) {
	first := startServer(t)
	first.saveProducts(t, "a", "b", "c")
	etag := first.Get(t, "/catalog").Header.Get("ETag")
	second := startServerOnDatabase(t, first.database)
	assert.Equal(t, second.Get(t, "/catalog", "If-None-Match", etag).Status, http.StatusNotModified)
}

func TestInvalidCatalogParametersAreRefused(t *testing.T) {
	s := startServer(t)
	for _, query := range []string{
		"since=-1", "since=abc", "since=1.5", "since=99999999999999999999", "since=1&since=2",
		"since=1&revisionId=%FF", "since=1&revisionId=" + strings.Repeat("a", 65),
	} {
		apitest.AssertError(t, s.Get(t, "/catalog?"+query), http.StatusBadRequest, api.ErrorCodeInvalidInput)
	}
}

func TestCachedCatalogIsNotServedWithoutTheDatabase(t *testing.T) {
	s := startServer(t)
	s.getChanges(t, "/catalog")
	if err := s.database.Close(); err != nil {
		t.Fatal(err)
	}
	apitest.AssertError(t, s.Get(t, "/catalog"), http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestReadThatFailsMidwayIsNeitherServedNorCached(t *testing.T) {
	s := startServer(t)
	s.saveProducts(t, "first")
	s.database.MustExec("RENAME TABLE contacts TO missing_contacts")
	apitest.AssertError(t, s.Get(t, "/catalog"), http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	s.database.MustExec("RENAME TABLE missing_contacts TO contacts")
	assert.Equal(t, listProductIDs(s.getChanges(t, "/catalog")), []string{"first"})
}
