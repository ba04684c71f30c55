package catalog

import (
	"fmt"
	"html"
	"regexp"
	"slices"
	"strings"

	"github.com/microcosm-cc/bluemonday"
	"github.com/yuin/goldmark"
	"github.com/yuin/goldmark/ast"
	"github.com/yuin/goldmark/extension"
	"github.com/yuin/goldmark/parser"
	"github.com/yuin/goldmark/text"
	"github.com/yuin/goldmark/util"
)

var (
	markdownConverter = goldmark.New(
		goldmark.WithParser(newMarkdownParser()),
		goldmark.WithExtensions(
			extension.NewTable(extension.WithTableCellAlignMethod(extension.TableCellAlignAttribute)),
			extension.Strikethrough,
			extension.Linkify,
		),
	)
	articlePolicy = newArticlePolicy()

	linkPattern = regexp.MustCompile(`^(?i:https?://|mailto:|tel:).`)
)

// newMarkdownParser returns goldmark's default parser without raw HTML, so that text such as "<account number>" is
// shown as typed instead of being dropped.
func newMarkdownParser() parser.Parser {
	isHTMLParser := func(candidate util.PrioritizedValue) bool {
		return candidate.Value == parser.NewHTMLBlockParser() || candidate.Value == parser.NewRawHTMLParser()
	}
	return parser.NewParser(
		parser.WithBlockParsers(slices.DeleteFunc(parser.DefaultBlockParsers(), isHTMLParser)...),
		parser.WithInlineParsers(slices.DeleteFunc(parser.DefaultInlineParsers(), isHTMLParser)...),
		parser.WithParagraphTransformers(parser.DefaultParagraphTransformers()...),
	)
}

func newArticlePolicy() *bluemonday.Policy {
	policy := bluemonday.NewPolicy()
	policy.AllowElements(
		"h1", "h2", "h3", "h4", "h5", "h6", "p", "br", "hr", "blockquote", "pre", "code", "strong", "em",
		"del", "ul", "ol", "li", "table", "thead", "tbody", "tr", "th", "td",
	)
	policy.AllowAttrs("start").Matching(bluemonday.Integer).OnElements("ol")
	policy.AllowAttrs("align").Matching(bluemonday.CellAlign).OnElements("th", "td")
	policy.AllowAttrs("href").Matching(linkPattern).OnElements("a")
	policy.AllowAttrs("src").Matching(imageURLPattern).OnElements("img")
	policy.AllowAttrs("alt").OnElements("img")
	policy.AllowURLSchemes("http", "https", "mailto", "tel")
	policy.AllowRelativeURLs(true)
	return policy
}

// RenderArticleBody returns the sanitised HTML of bodyMarkdown, followed by an iframe when videoURL is an https URL.
func RenderArticleBody(bodyMarkdown, videoURL string) (string, error) {
	var unsafeHTML strings.Builder
	if err := markdownConverter.Convert([]byte(bodyMarkdown), &unsafeHTML); err != nil {
		return "", fmt.Errorf("convert Markdown: %w", err)
	}
	body := strings.TrimSpace(articlePolicy.Sanitize(unsafeHTML.String()))
	if isHTTPSURL(videoURL) {
		body += `<iframe src="` + html.EscapeString(videoURL) + `"></iframe>`
	}
	return body, nil
}

// collectNodes returns root and its descendants that have the type T, in document order.
func collectNodes[T ast.Node](root ast.Node) []T {
	var nodes []T
	if node, isMatch := root.(T); isMatch {
		nodes = append(nodes, node)
	}
	for child := root.FirstChild(); child != nil; child = child.NextSibling() {
		nodes = append(nodes, collectNodes[T](child)...)
	}
	return nodes
}

func parseMarkdown(markdown string) ast.Node {
	return markdownConverter.Parser().Parse(text.NewReader([]byte(markdown)))
}
