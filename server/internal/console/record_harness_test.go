package console

import (
	"maps"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/PuerkitoBio/goquery"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/testutil/assert"
)

const (
	zincWeightFormPath = "/products/edit?id=zinc-weight"
	accordRuleFormPath = "/fitment/edit?id=accord-rule"
	orderDeskFormPath  = "/contacts/edit?id=order-desk"
	gaugeGuideFormPath = "/articles/edit?id=gauge-guide"
)

// startSeededServer starts a console with a small catalog and returns a signed-in client.
func startSeededServer(t *testing.T, configure ...func(*Dependencies)) (*testServer, *testClient) {
	t.Helper()
	server := startServer(t, configure...)
	server.upsertRecords(catalog.Records{
		Manufacturer: &catalog.Manufacturer{Name: "Example Weights", LineAName: "Apex", LineBName: "Forge"},
		ClipStyles:   []catalog.ClipStyle{{Code: "MC", Name: "American alloy"}, {Code: "P/T", Name: "Steel"}},
		Products: []catalog.Product{{
			ID: "zinc-weight", PartNumber: "AZ-MC125", Name: "Zinc clip-on", Description: "Coated.\nLead-free.",
			Line: catalog.LineA, Category: catalog.CategoryClip, Material: catalog.MaterialZinc, ClipStyleCode: "MC",
			WeightGrams: new(catalog.ConvertToGrams(1.25, catalog.UnitOunce)), NominalUnit: catalog.UnitOunce,
			RimTypes: []catalog.RimType{catalog.RimSteel, catalog.RimAlloy}, BoxQty: 25, Series: "MC zinc", Active: true,
			Barcodes: []string{"040000000129", "2000000000015", "AZ-MC125"}, ArticleIDs: []string{"gauge-guide"},
			ImageURL: "/images/zinc.png",
		}, {
			ID: "hammer", PartNumber: "FS-HAMMER", Name: "Weight hammer", Line: catalog.LineB,
			Category: catalog.CategoryTool, BoxQty: 1, Active: true,
		}},
		FitmentRules: []catalog.FitmentRule{{
			ID: "accord-rule", Make: "Honda", Model: "Accord", YearFrom: 2018, YearTo: 2022, RimType: catalog.RimAlloy,
			ClipStyleCode: "MC", TapeRecommended: true, ProductIDs: []string{"zinc-weight", "hammer"}, Note: "Gauge first.",
		}, {
			ID: "f150-rule", Make: "Ford", Model: "F-150", YearFrom: 2015, YearTo: getLastModelYear(),
			RimType: catalog.RimSteel, ClipStyleCode: "P/T",
		}},
		Articles: []catalog.Article{{
			ID: "gauge-guide", Kind: catalog.ArticleKindArticle, Title: "Using a rim gauge", Tags: []string{"tools", "basics"},
			BodyMarkdown: "## Steps\n\nMatch the **flange**.", VideoURL: "https://video.example.com/gauge",
		}, {
			ID: "returns-policy", Kind: catalog.ArticleKindPolicy, Title: "Returns", BodyMarkdown: "Within 30 days.",
		}},
		Contacts: []catalog.Contact{{ID: "order-desk", Name: "Order desk", Region: "Midwest", Email: "orders@example.com"}},
	})
	return server, server.signIn()
}

func (s *testServer) upsertRecords(records catalog.Records) {
	s.t.Helper()
	_, err := s.Catalog.ApplyBatch(s.t.Context(), catalog.Batch{Editor: "seed", Upserts: records}, catalog.ApplyOptions{})
	assert.NoError(s.t, err)
}

// submitForm posts the form in the page's main content, with changes replacing the values that it holds.
func (c *testClient) submitForm(page *testPage, changes url.Values) *testPage {
	c.t.Helper()
	action, exists := page.Find("main form[method=post]").Attr("action")
	if !exists {
		c.t.Fatalf("page %s with status %d has no POST form", page.Path, page.Status)
	}
	values := page.readFormValues()
	maps.Copy(values, changes)
	return c.post(strings.TrimPrefix(action, BasePath), values)
}

// saveForm opens the form at path, submits it with changes and requires that the save succeeds.
func (c *testClient) saveForm(path string, changes url.Values) *testPage {
	c.t.Helper()
	page := c.submitForm(c.get(path), changes)
	if page.Status != http.StatusOK {
		c.t.Fatalf("save of %s has status %d: %s", path, page.Status, page.getText(".notice, .field-error"))
	}
	return page
}

// readFormValues returns what a browser submits for the form in the page's main content.
func (p *testPage) readFormValues() url.Values {
	values := url.Values{}
	p.Find("main form[method=post] [name]").Each(func(_ int, control *goquery.Selection) {
		name := control.AttrOr("name", "")
		switch {
		case control.Is("textarea"):
			values.Add(name, strings.ReplaceAll(control.Text(), "\n", "\r\n"))
		case control.Is("select"):
			selected := control.Find("option[selected]").AddSelection(control.Find("option")).First()
			values.Add(name, selected.AttrOr("value", ""))
		case control.Is("[checked], :not([type=checkbox], [type=radio])"):
			values.Add(name, control.AttrOr("value", ""))
		}
	})
	return values
}
