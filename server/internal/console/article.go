package console

import (
	"context"
	"html/template"
	"net/http"
	"net/url"
	"strings"

	"rimwise/server/internal/catalog"
)

var articleSections = map[catalog.ArticleKind]section{
	catalog.ArticleKindArticle: {Path: "/articles", Title: "Articles", Noun: "article"},
	catalog.ArticleKindPolicy:  {Path: "/policies", Title: "Policies", Noun: "policy"},
}

func (c *Console) newArticleListHandler(kind catalog.ArticleKind) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		articles, err := c.Catalog.ListArticles(r.Context(), catalog.ArticleQuery{PageQuery: getPageQuery(r), Kind: kind})
		if err != nil {
			c.renderInternalError(w, r, err)
			return
		}
		c.render(w, r, http.StatusOK, "article_list", newListPage(r, articleSections[kind], articles, nil))
	}
}

func (c *Console) newArticleEditor(kind catalog.ArticleKind) *recordEditor {
	return &recordEditor{
		console:  c,
		section:  articleSections[kind],
		kind:     catalog.KindArticle,
		pageName: "article_form",
		fields: []recordField{
			{name: "title", label: "Title"},
			{name: "bodyMarkdown", label: "Text"},
			{name: "videoUrl", label: "Video link"},
			{name: "tags", label: "Tags"},
		},
		loadRecord: func(ctx context.Context, id string) (storedRecord, error) {
			return c.loadArticle(ctx, kind, id)
		},
		parseForm: func(submitted *form, id string, version int64) catalog.Records {
			return parseArticleForm(submitted, kind, id, version)
		},
	}
}

// loadArticle treats an article of another kind as absent, because saving its form would change its kind.
func (c *Console) loadArticle(ctx context.Context, kind catalog.ArticleKind, id string) (storedRecord, error) {
	article, err := c.Catalog.GetArticle(ctx, id)
	if err == nil && article.Kind != kind {
		err = catalog.ErrNotFound
	}
	return storedRecord{title: article.Title, version: article.Version, values: url.Values{
		"title":        {article.Title},
		"bodyMarkdown": {article.BodyMarkdown},
		"videoUrl":     {article.VideoURL},
		"tags":         {strings.Join(article.Tags, ", ")},
	}}, err
}

func parseArticleForm(submitted *form, kind catalog.ArticleKind, id string, version int64) catalog.Records {
	return catalog.Records{Articles: []catalog.Article{{
		ID:           id,
		Version:      version,
		Kind:         kind,
		Title:        submitted.Get("title"),
		BodyMarkdown: submitted.Get("bodyMarkdown"),
		VideoURL:     submitted.Get("videoUrl"),
		Tags:         submitted.splitList("tags", ","),
	}}}
}

type articlePreview struct {
	Title    string
	Body     template.HTML
	VideoURL string
}

// showArticlePreview renders an unsaved article form as an HTML fragment. The video appears as a link, because the
// content security policy admits no frames.
func (c *Console) showArticlePreview(w http.ResponseWriter, r *http.Request) {
	submitted, ok := c.readForm(w, r)
	if !ok {
		return
	}
	sanitizedBody, err := catalog.RenderArticleBody(submitted.Get("bodyMarkdown"), "")
	if err != nil {
		c.renderInternalError(w, r, err)
		return
	}
	c.render(w, r, http.StatusOK, "article_preview", articlePreview{
		Title:    submitted.Get("title"),
		Body:     template.HTML(sanitizedBody), //nolint:gosec // RenderArticleBody sanitises its result.
		VideoURL: strings.TrimSpace(submitted.Get("videoUrl")),
	})
}
