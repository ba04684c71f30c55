package console

import (
	"io/fs"
	"net/http"
	"regexp"
	"strings"
	"testing"
)

func TestLinkedAssetsAreServedAnonymouslyAndCached(t *testing.T) {
	client := startServer(t).newClient()
	assets := client.get("/sign-in").Find("link[href], script[src]")
	if assets.Length() == 0 {
		t.Fatal("the sign-in page links no assets")
	}

	for _, asset := range assets.EachIter() {
		page := client.get(strings.TrimPrefix(asset.AttrOr("href", asset.AttrOr("src", "")), BasePath))

		assertEqual(t, page.Status, http.StatusOK)
		assertContains(t, page.Header.Get("Cache-Control"), "immutable")
	}
}

func TestPagesSendAStrictContentSecurityPolicy(t *testing.T) {
	policy := startServer(t).newClient().get("/sign-in").Header.Get("Content-Security-Policy")

	assertContains(t, policy, "default-src 'none'; script-src 'self'; style-src 'self';")
	assertContains(t, policy, "frame-ancestors 'none'")
}

func TestTemplatesHaveNoInlineScriptOrStyle(t *testing.T) {
	inlinePattern := regexp.MustCompile(`<style|\s(style|on[a-z]+)="|<script[^>]*>[^<]`)
	paths, err := fs.Glob(templateFiles, "templates/*/*.html")
	requireNoError(t, err)

	for _, path := range paths {
		content, err := templateFiles.ReadFile(path)
		requireNoError(t, err)
		if actual := inlinePattern.Find(content); actual != nil {
			t.Errorf("%s contains %q, which the content security policy blocks", path, actual)
		}
	}
}
