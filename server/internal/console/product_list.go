package console

import (
	"net/http"
	"strings"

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
	WeightLabel   string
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
			WeightLabel:   formatWeightLabel(product),
		})
	}
	options := fieldOptions{"line": lines, "category": categoryOptions, "issue": productIssueOptions}
	c.render(w, r, http.StatusOK, "product_list", newListPage(r, productSection, rows, options))
}

// formatWeightLabel pads ounces to two decimals, as they are stamped: "0.50 oz", "0.125 oz", "25 g".
func formatWeightLabel(product catalog.Product) string {
	weight := formatStampedWeight(product)
	if weight == "" {
		return ""
	}
	if product.NominalUnit == catalog.UnitOunce {
		whole, fraction, _ := strings.Cut(weight, ".")
		weight = whole + "." + fraction + strings.Repeat("0", max(2-len(fraction), 0))
	}
	return weight + " " + string(product.NominalUnit)
}
