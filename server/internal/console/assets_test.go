package console

import (
	"io/fs"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"rimwise/server/internal/testutil/assert"
)

func TestLinkedAssetsAreServedAnonymouslyAndCached(t *testing.T) {
	client := startServer(t).newClient()
	assets := client.get("/sign-in").Find("link[href], script[src]")
	if assets.Length() == 0 {
		t.Fatal("the sign-in page links no assets")
	}

	for _, asset := range assets.EachIter() {
		page := client.get(strings.TrimPrefix(asset.AttrOr("href", asset.AttrOr("src", "")), BasePath))

		assert.Equal(t, page.Status, http.StatusOK)
		assert.Contains(t, page.Header.Get("Cache-Control"), "immutable")
	}
}

func TestPagesSendAStrictContentSecurityPolicy(t *testing.T) {
	policy := startServer(t).newClient().get("/sign-in").Header.Get("Content-Security-Policy")

	assert.Contains(t, policy, "default-src 'none'; script-src 'self'; style-src 'self';")
	assert.Contains(t, policy, "frame-ancestors 'none'")
}

func TestTemplatesHaveNoInlineScriptOrStyle(t *testing.T) {
	inlinePattern := regexp.MustCompile(`<style|\s(style|on[a-z]+)="|<script[^>]*>[^<]`)
	paths, err := fs.Glob(templateFiles, "templates/*/*.html")
	assert.NoError(t, err)

	for _, path := range paths {
		content, err := templateFiles.ReadFile(path)
		assert.NoError(t, err)
		if actual := inlinePattern.Find(content); actual != nil {
			t.Errorf("%s contains %q, which the content security policy blocks", path, actual)
		}
	}
}
