package console

import (
	"net/http"

	"rimwise/server/internal/catalog"
)

const (
	issueNoBarcode = "no-barcode"
	issueNoPicture = "no-picture"
)

var (
	productIssueOptions = []option{{issueNoBarcode, "Without a barcode"}, {issueNoPicture, "Without a picture"}}
	categoryIcons       = map[catalog.Category]string{
		catalog.CategoryClip:     "weight",
		catalog.CategoryAdhesive: "tape",
		catalog.CategoryTool:     "tool",
		catalog.CategoryOther:    "nut",
	}
)

type productRow struct {
	catalog.Product
	Icon          string
	LineLabel     string
	CategoryLabel string
	StampedWeight string
}

func (c *Console) showProductList(w http.ResponseWriter, r *http.Request) {
	lines, err := c.loadLineOptions(r.Context())
	if err != nil {
		c.renderInternalError(w, r, err)
		return
	}
	filters := r.URL.Query()
	products, err := c.Catalog.ListProducts(r.Context(), catalog.ProductQuery{
		PageQuery:      getPageQuery(r),
		Category:       catalog.Category(filters.Get("category")),
		Line:           catalog.Line(filters.Get("line")),
		WithoutBarcode: filters.Get("issue") == issueNoBarcode,
		WithoutImage:   filters.Get("issue") == issueNoPicture,
	})
	if err != nil {
		c.renderInternalError(w, r, err)
		return
	}
	rows := catalog.Page[productRow]{TotalCount: products.TotalCount}
	for _, product := range products.Items {
		rows.Items = append(rows.Items, productRow{
			Product:       product,
			Icon:          categoryIcons[product.Category],
			LineLabel:     getLabel(lines, product.Line),
			CategoryLabel: getLabel(categoryOptions, product.Category),
			StampedWeight: formatStampedWeight(product),
		})
	}
	options := fieldOptions{"line": lines, "category": categoryOptions, "issue": productIssueOptions}
	c.render(w, r, http.StatusOK, "product_list", newListPage(r, productSection, rows, options))
}
