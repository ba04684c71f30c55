package catalog_test

import (
	"strings"
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/testutil/assert"
)

func TestContentValidation(t *testing.T) {
	withArticle := func(bodyMarkdown, videoURL string) catalog.Records {
		return catalog.Records{Articles: []catalog.Article{
			{Kind: catalog.ArticleKindArticle, Title: "Tape", BodyMarkdown: bodyMarkdown, VideoURL: videoURL},
		}}
	}
	withContact := func(email, phone string) catalog.Records {
		return catalog.Records{Contacts: []catalog.Contact{{Name: "Sales", Email: email, Phone: phone}}}
	}
	const emailError = "email: Enter one email address, such as orders@example.com."

	cases := []struct {
		name     string
		upserts  catalog.Records
		expected string
	}{
		{"article with an image and a video", withArticle("![Gauge](/images/a.png)", "https://example.com/v"), ""},
		{"article without text", withArticle(" \n", ""), "bodyMarkdown: Enter the text."},
		{"long article", withArticle(strings.Repeat("a", 50_001), ""), "bodyMarkdown: The text has 50001 characters. The limit is 50000."},
		{
			"article whose table expands", withArticle(strings.Repeat("|a", 300)+"\n"+strings.Repeat("|-", 300)+strings.Repeat("\n|a", 300), ""),
			"bodyMarkdown: The formatted text is too large for a phone. Split it into several articles.",
		},
		{
			"article with a local image", withArticle("- ![Gauge](gauge.png)", ""),
			"bodyMarkdown: Phones cannot show the image “gauge.png”. Upload it, or use an address that starts with https://.",
		},
		{"article with links", withArticle("[Site](https://example.com), [desk](mailto:a@example.com), www.example.com", ""), ""},
		{
			"link without a scheme", withArticle("[Site](www.example.com)", ""),
			"bodyMarkdown: Phones cannot open the link “www.example.com”. Use a full address, such as https://example.com.",
		},
		{
			"link with only a scheme", withArticle("[Site](https://)", ""),
			"bodyMarkdown: Phones cannot open the link “https://”. Use a full address, such as https://example.com.",
		},
		{"contact without a role", catalog.Records{Contacts: []catalog.Contact{{}}}, "name: Enter the role."},
		{
			"video from plain http", withArticle("Text", "http://example.com/v"),
			"videoUrl: The video link must start with https:// and have no spaces.",
		},
		{"contact with an extension", withContact("orders@example.com", "+1 (800) 555-0100 ext. 12"), ""},
		{"two email addresses", withContact("a@example.com, b@example.com", ""), emailError},
		{"email address with a display name", withContact("Sales <a@example.com>", ""), emailError},
		{"email address without a domain suffix", withContact("a@example", ""), emailError},
		{"phone number in words", withContact("", "call us"), "phone: Enter the phone number in digits, such as +1 800 555 0100."},
		{
			"clip style code with a symbol", catalog.Records{ClipStyles: []catalog.ClipStyle{{Code: "M?", Name: "Unknown"}}},
			"code: A clip style code is made of letters and digits, such as MC or IAW.",
		},
		{
			"lines with one name", catalog.Records{Manufacturer: &catalog.Manufacturer{Name: "Maker", LineAName: "Apex", LineBName: "APEX"}},
			"lineBName: The two lines need different names.",
		},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, formatErrors(t, catalog.Records{}, testCase.upserts), testCase.expected)
		})
	}
}
