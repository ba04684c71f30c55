package console

import (
	"context"
	"errors"
	"net/http"

	"rimwise/server/internal/catalog"
)

// A picker selects records from a table that is too large for a select. The form holds only the selected options, and
// picker.js fetches the options that match a search.
const pickerResultLimit = 8

type pickerResults struct {
	FieldName    string
	Options      []option
	OmittedCount int
}

func getPickerQuery(r *http.Request) catalog.PageQuery {
	return catalog.PageQuery{Search: r.URL.Query().Get("q"), Limit: pickerResultLimit}
}

func (c *Console) showProductOptions(w http.ResponseWriter, r *http.Request) {
	products, err := c.Catalog.ListProducts(r.Context(), catalog.ProductQuery{PageQuery: getPickerQuery(r)})
	if err != nil {
		c.renderInternalError(w, r, err)
		return
	}
	c.renderPickerResults(w, r, "productIds", buildProductOptions(products.Items), products.TotalCount)
}

func (c *Console) showArticleOptions(w http.ResponseWriter, r *http.Request) {
	articles, err := c.Catalog.ListArticles(r.Context(), catalog.ArticleQuery{PageQuery: getPickerQuery(r)})
	if err != nil {
		c.renderInternalError(w, r, err)
		return
	}
	options := make([]option, len(articles.Items))
	for index, article := range articles.Items {
		options[index] = option{article.ID, article.Title}
	}
	c.renderPickerResults(w, r, "articleIds", options, articles.TotalCount)
}

func (c *Console) renderPickerResults(w http.ResponseWriter, r *http.Request, fieldName string, options []option, matchCount int) {
	results := pickerResults{FieldName: fieldName, Options: options, OmittedCount: matchCount - len(options)}
	c.render(w, r, http.StatusOK, "picker_results", results)
}

func buildProductOptions(products []catalog.Product) []option {
	options := make([]option, len(products))
	for index, product := range products {
		options[index] = option{product.ID, product.PartNumber + " · " + product.Name}
		if !product.Active {
			options[index].Label += " (discontinued)"
		}
	}
	return options
}

// loadSelectedProducts keeps the order of ids, so that saving an untouched form changes nothing. It skips unknown ids.
func (c *Console) loadSelectedProducts(ctx context.Context, ids []string) ([]option, error) {
	products, err := c.Catalog.FindProductsByID(ctx, ids)
	unordered := buildProductOptions(products)
	options := []option{}
	for _, id := range ids {
		if label := getLabel(unordered, id); label != "" {
			options = append(options, option{id, label})
		}
	}
	return options, err
}

// loadSelectedArticles skips unknown ids.
func (c *Console) loadSelectedArticles(ctx context.Context, ids []string) ([]option, error) {
	options := []option{}
	for _, id := range ids {
		article, err := c.Catalog.GetArticle(ctx, id)
		if errors.Is(err, catalog.ErrNotFound) {
			continue
		}
		if err != nil {
			return nil, err
		}
		options = append(options, option{id, article.Title})
	}
	return options, nil
}
