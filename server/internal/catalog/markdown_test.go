package catalog_test

import (
	"strings"
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/testutil/assert"
)

func TestRenderArticleBody(t *testing.T) {
	cases := []struct{ name, markdown, videoURL, expected string }{
		{"heading and emphasis", "## Tape\n\n**Never** stack", "", "<h2>Tape</h2><p><strong>Never</strong> stack</p>"},
		{
			"table", "| Size |\n|--:|\n| 5 g |", "",
			`<table><thead><tr><th align="right">Size</th></tr></thead><tbody><tr><td align="right">5 g</td></tr></tbody></table>`,
		},
		{"numbered list", "3. Press", "", `<ol start="3"><li>Press</li></ol>`},
		{"uploaded image", "![Gauge](/images/gauge.png)", "", `<p><img src="/images/gauge.png" alt="Gauge"></p>`},
		{"phone link", "[Call](tel:5550100)", "", `<p><a href="tel:5550100">Call</a></p>`},
		{"comparison signs", "5 g < gap & more", "", "<p>5 g &lt; gap &amp; more</p>"},
		{"text in angle brackets", "Write <your account number> here", "", "<p>Write &lt;your account number&gt; here</p>"},
		{"script", "<script>alert(1)</script>", "", "<p>&lt;script&gt;alert(1)&lt;/script&gt;</p>"},
		{"iframe in the text", "<iframe src=x></iframe>", "", "<p>&lt;iframe src=x&gt;&lt;/iframe&gt;</p>"},
		{"javascript link", "[Open](javascript:alert(1))", "", "<p>Open</p>"},
		{"relative link", "[Open](/console)", "", "<p>Open</p>"},
		{"image from plain http", "![Gauge](http://example.com/a.png)", "", `<p><img alt="Gauge"></p>`},
		{
			"video", "Watch", `https://example.com/v?a=1&b="x"`,
			`<p>Watch</p><iframe src="https://example.com/v?a=1&amp;b=&#34;x&#34;"></iframe>`,
		},
		{"video without https", "Watch", "javascript:alert(1)", "<p>Watch</p>"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			actual, err := catalog.RenderArticleBody(testCase.markdown, testCase.videoURL)
			if err != nil {
				t.Fatal(err)
			}
			assert.Equal(t, strings.ReplaceAll(actual, "\n", ""), testCase.expected)
		})
	}
}
