package mysql_test

import (
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/testutil/assert"
)

func assertPageIDs[T catalog.Record](t *testing.T, page catalog.Page[T], err error, expected []string) {
	t.Helper()
	assert.NoError(t, err)
	assertNoDiff(t, catalog.CollectIDs(page.Items), expected)
	assertNoDiff(t, page.TotalCount, len(expected))
}

func searchFor(text string) catalog.PageQuery {
	return catalog.PageQuery{Search: text, Limit: firstPage.Limit}
}

func TestListProducts(t *testing.T) {
	t.Parallel()
	tape := buildProduct("tape", "")
	tape.Name, tape.Category, tape.Line, tape.ImageURL = "Tape 100% steel", catalog.CategoryAdhesive, catalog.LineB, "/images/t"
	inactive := buildProduct("old", "MC")
	inactive.Active = false
	store := createCatalogStore(t, buildProductRecords(tape, inactive, buildProduct("clip125", "FN", "040000000129")))

	cases := []struct {
		name     string
		query    catalog.ProductQuery
		expected []string
	}{
		{"in part number order", catalog.ProductQuery{PageQuery: firstPage}, []string{"clip125", "old", "tape"}},
		{"by the middle of a part number", catalog.ProductQuery{PageQuery: searchFor("N-CLIP")}, []string{"clip125"}},
		{"by every term", catalog.ProductQuery{PageQuery: searchFor(" weight  mc ")}, []string{"old"}},
		{"by another spelling of a barcode", catalog.ProductQuery{PageQuery: searchFor("0040000000129")}, []string{"clip125"}},
		{"with a literal percent sign", catalog.ProductQuery{PageQuery: searchFor("%")}, []string{"tape"}},
		{"with quotes, a backslash and invalid UTF-8", catalog.ProductQuery{PageQuery: searchFor("'\"?\\ \xff")}, nil},
		{"by category", catalog.ProductQuery{PageQuery: firstPage, Category: catalog.CategoryClip}, []string{"clip125", "old"}},
		{"by line", catalog.ProductQuery{PageQuery: firstPage, Line: catalog.LineB}, []string{"tape"}},
		{"active without a barcode", catalog.ProductQuery{PageQuery: firstPage, WithoutBarcode: true}, []string{"tape"}},
		{"active without an image", catalog.ProductQuery{PageQuery: firstPage, WithoutImage: true}, []string{"clip125"}},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			page, err := store.ListProducts(t.Context(), testCase.query)
			assertPageIDs(t, page, err, testCase.expected)
		})
	}

	t.Run("a later page counts all pages", func(t *testing.T) {
		page, err := store.ListProducts(t.Context(), catalog.ProductQuery{PageQuery: catalog.PageQuery{Offset: 2, Limit: 2}})
		assert.NoError(t, err)
		assertNoDiff(t, page, catalog.Page[catalog.Product]{Items: []catalog.Product{tape}, TotalCount: 3}, ignoreStoreFields)
	})
	t.Run("found by part number in the requested order", func(t *testing.T) {
		products, err := store.FindProductsByPartNumber(t.Context(), []string{" pn-TAPE", "unknown", "PN-old", "PN-tape"})
		assert.NoError(t, err)
		assertNoDiff(t, catalog.CollectIDs(products), []string{"tape", "old"})
	})
	t.Run("found by id in the requested order", func(t *testing.T) {
		products, err := store.FindProductsByID(t.Context(), []string{"tape", "unknown", "clip125"})
		assert.NoError(t, err)
		assertNoDiff(t, catalog.CollectIDs(products), []string{"tape", "clip125"})
	})
}

func TestListKnowledgeAndClipStyles(t *testing.T) {
	t.Parallel()
	store := createCatalogStore(t, catalog.Records{
		Articles: []catalog.Article{
			{ID: "tape", Kind: catalog.ArticleKindArticle, Title: "Tape", BodyMarkdown: "Degrease", Tags: []string{"adhesive"}},
			{ID: "returns", Kind: catalog.ArticleKindPolicy, Title: "Returns", BodyMarkdown: "Thirty days"},
		},
		Contacts: []catalog.Contact{{ID: "west", Name: "Sales", Region: "West"}, {ID: "quebec", Name: "Sales", Region: "Québec"}},
	})

	t.Run("articles by text and tag", func(t *testing.T) {
		page, err := store.ListArticles(t.Context(), catalog.ArticleQuery{PageQuery: searchFor("degrease ADHESIVE")})
		assertPageIDs(t, page, err, []string{"tape"})
	})
	t.Run("articles by kind", func(t *testing.T) {
		page, err := store.ListArticles(t.Context(), catalog.ArticleQuery{PageQuery: firstPage, Kind: catalog.ArticleKindPolicy})
		assertPageIDs(t, page, err, []string{"returns"})
	})
	t.Run("contacts ignoring accents", func(t *testing.T) {
		page, err := store.ListContacts(t.Context(), searchFor("quebec"))
		assertPageIDs(t, page, err, []string{"quebec"})
	})
	t.Run("clip styles by code", func(t *testing.T) {
		page, err := store.ListClipStyles(t.Context(), searchFor("mc"))
		assertPageIDs(t, page, err, []string{"MC"})
	})
	t.Run("record counts", func(t *testing.T) {
		counts, err := store.CountRecords(t.Context())
		assert.NoError(t, err)
		assertNoDiff(t, counts, catalog.RecordCounts{ClipStyles: 2, Articles: 2, Contacts: 2})
	})
	t.Run("an unknown id is not found", func(t *testing.T) {
		_, err := store.GetContact(t.Context(), "east")
		assert.ErrorIs(t, err, catalog.ErrNotFound)
	})
}

func TestRuleReads(t *testing.T) {
	t.Parallel()
	createRule := func(id, makeName, model, trim string, yearFrom, yearTo int, rimType catalog.RimType) catalog.FitmentRule {
		return catalog.FitmentRule{
			ID: id, Make: makeName, Model: model, Trim: trim, YearFrom: yearFrom, YearTo: yearTo, RimType: rimType, ClipStyleCode: "MC",
		}
	}
	store := createCatalogStore(t, buildRuleRecords(
		createRule("f150-base", "Ford", "F-150", "", 2015, 2020, catalog.RimAny),
		createRule("f150-king-alloy", "Ford", "F-150", "King Ranch", 2018, 2020, catalog.RimAlloy),
		createRule("f150-king-steel", "FORD", "F150", "king-ranch", 2018, 2020, catalog.RimSteel),
		createRule("f150-next", "Ford", "F-150", "", 2021, 2024, catalog.RimAlloy),
		createRule("f150-raptor", "Ford", "F-150", "Raptor", 2021, 2024, catalog.RimAlloy),
		createRule("fit", "Honda", "Fit", "", 2009, 2014, catalog.RimSteel),
		createRule("golf", "Volkswagen", "Golf", "", 2015, 2020, catalog.RimAlloy),
	))

	listCases := []struct {
		name     string
		query    catalog.FitmentRuleQuery
		expected []string
	}{
		{"search by model and year", catalog.FitmentRuleQuery{PageQuery: searchFor("f150 2022")}, []string{"f150-next", "f150-raptor"}},
		{"search by rim type and clip style", catalog.FitmentRuleQuery{PageQuery: searchFor("Steel mc")}, []string{"f150-king-steel", "fit"}},
		{
			"rules that end without a successor for each rim", catalog.FitmentRuleQuery{PageQuery: firstPage, EndingInYear: 2020},
			[]string{"f150-base", "f150-king-steel", "golf"},
		},
	}
	for _, testCase := range listCases {
		t.Run(testCase.name, func(t *testing.T) {
			page, err := store.ListFitmentRules(t.Context(), testCase.query)
			assertPageIDs(t, page, err, testCase.expected)
		})
	}
	t.Run("rules of a vehicle in any spelling", func(t *testing.T) {
		rules, err := store.ListVehicleRules(t.Context(), 2020, "ford", "f 150")
		assert.NoError(t, err)
		assertNoDiff(t, catalog.CollectIDs(rules), []string{"f150-base", "f150-king-alloy", "f150-king-steel"})
	})
	t.Run("trims of a vehicle", func(t *testing.T) {
		trims, err := store.ListRuleTrims(t.Context(), 2018, "Ford", "F150")
		assert.NoError(t, err)
		assertNoDiff(t, trims, []string{"King Ranch"})
	})
}

func TestProductsThatRulesYield(t *testing.T) {
	t.Parallel()
	createProduct := func(id, clipStyleCode string, category catalog.Category, isActive bool, rimTypes ...catalog.RimType) catalog.Product {
		product := buildProduct(id, clipStyleCode)
		product.Category, product.Active, product.RimTypes = category, isActive, rimTypes
		return product
	}
	store := createCatalogStore(t, catalog.Records{
		ClipStyles: buildClipStyles("T"),
		Products: []catalog.Product{
			createProduct("fn-alloy", "FN", catalog.CategoryClip, true, catalog.RimAlloy),
			createProduct("mc-inactive", "MC", catalog.CategoryClip, false, catalog.RimAlloy),
			createProduct("mc-no-rim", "MC", catalog.CategoryClip, true),
			createProduct("mc-gauge", "MC", catalog.CategoryTool, true, catalog.RimAny),
			createProduct("t-any", "T", catalog.CategoryClip, true, catalog.RimAny),
			createProduct("tape-alloy", "", catalog.CategoryAdhesive, true, catalog.RimAlloy),
			createProduct("tape-any", "", catalog.CategoryAdhesive, true, catalog.RimAny),
		},
	})
	cases := []struct {
		name     string
		rule     catalog.FitmentRule
		expected []string
	}{
		{"clips for the rim", catalog.FitmentRule{ClipStyleCode: "FN", RimType: catalog.RimAlloy}, []string{"fn-alloy"}},
		{"no clip for the other rim", catalog.FitmentRule{ClipStyleCode: "FN", RimType: catalog.RimSteel}, nil},
		{"a rule for any rim", catalog.FitmentRule{ClipStyleCode: "FN", RimType: catalog.RimAny}, []string{"fn-alloy"}},
		{"a clip for any rim", catalog.FitmentRule{ClipStyleCode: "T", RimType: catalog.RimSteel}, []string{"t-any"}},
		{"no active clip with a rim type", catalog.FitmentRule{ClipStyleCode: "MC", RimType: catalog.RimAny}, nil},
		{"universal tape", catalog.FitmentRule{ClipStyleCode: "MC", RimType: catalog.RimAlloy, TapeRecommended: true}, []string{"tape-any"}},
		{
			"only the listed products",
			catalog.FitmentRule{ClipStyleCode: "MC", RimType: catalog.RimAlloy, ProductIDs: []string{"tape-alloy", "mc-inactive"}},
			[]string{"tape-alloy"},
		},
		{
			"no active listed product",
			catalog.FitmentRule{ClipStyleCode: "MC", RimType: catalog.RimAlloy, TapeRecommended: true, ProductIDs: []string{"mc-inactive"}},
			nil,
		},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			rule := testCase.rule
			rule.ID, rule.Make, rule.Model, rule.YearFrom, rule.YearTo = "r1", "Honda", "Accord", 2018, 2022
			saveRecords(t, store, buildRuleRecords(rule))

			products, err := store.ListRuleProducts(t.Context(), rule, firstPage)
			assertPageIDs(t, products, err, testCase.expected)

			emptyRules, err := store.ListFitmentRules(t.Context(), catalog.FitmentRuleQuery{PageQuery: firstPage, WithoutProducts: true})
			assert.NoError(t, err)
			assertNoDiff(t, emptyRules.TotalCount == 1, len(testCase.expected) == 0)
		})
	}
}
