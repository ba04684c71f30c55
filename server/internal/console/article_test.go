package console

import (
	"net/http"
	"net/url"
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/testutil/assert"
)

func TestNewPolicyIsPublishedAsHTML(t *testing.T) {
	server, client := startSeededServer(t)

	client.saveForm("/policies/new", url.Values{
		"title": {"Warranty"}, "bodyMarkdown": {"One **year**."}, "videoUrl": {"https://video.example.com/1"}, "tags": {"legal, terms,"},
	})

	query := catalog.ArticleQuery{PageQuery: catalog.PageQuery{Search: "Warranty", Limit: 1}, Kind: catalog.ArticleKindPolicy}
	policies, err := server.Catalog.ListArticles(t.Context(), query)
	assert.NoError(t, err)
	assert.Equal(t, policies.Items[0].BodyRich, `<p>One <strong>year</strong>.</p><iframe src="https://video.example.com/1"></iframe>`)
	assert.Equal(t, policies.Items[0].Tags, []string{"legal", "terms"})
}

func TestPolicyDoesNotOpenInTheArticleForm(t *testing.T) {
	_, client := startSeededServer(t)

	assert.Equal(t, client.get("/articles/edit?id=returns-policy").Status, http.StatusNotFound)
}

func TestPreviewRendersMarkdown(t *testing.T) {
	client := startServer(t).signIn()

	page := client.post("/articles/preview", url.Values{"title": {"Tape"}, "bodyMarkdown": {"## Clean\n\n- Degrease"}})

	assert.Equal(t, page.listTexts(".article-title, h2, li"), []string{"Tape", "Clean", "Degrease"})
}

func TestPreviewContainsNoActiveContent(t *testing.T) {
	client := startServer(t).signIn()

	page := client.post("/articles/preview", url.Values{
		"title":        {"<script>alert(1)</script>"},
		"bodyMarkdown": {`![Rim](/images/a) [link](javascript:alert(1)) <script>alert(1)</script><img src="/images/a" onerror="alert(1)">`},
		"videoUrl":     {"javascript:alert(1)"},
	})

	assert.Equal(t, page.Find("img").Length(), 1)
	assert.Equal(t, page.Find("script, [onerror], [href^=javascript]").Length(), 0)
}

func TestArticlePickerFindsPoliciesToo(t *testing.T) {
	_, client := startSeededServer(t)

	page := client.get("/articles/options?q=returns")

	assert.Equal(t, page.Find("input[name=articleIds]").AttrOr("value", ""), "returns-policy")
}
