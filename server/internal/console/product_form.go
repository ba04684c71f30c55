package console

import (
	"context"
	"math"
	"net/url"
	"strconv"
	"strings"

	"rimwise/server/internal/catalog"
)

var productSection = section{Path: "/products", Title: "Products", Noun: "product"}

func (c *Console) newProductEditor() *recordEditor {
	return &recordEditor{
		console:  c,
		section:  productSection,
		kind:     catalog.KindProduct,
		pageName: "product_form",
		fields: []recordField{
			{name: "partNumber", label: "Part number", isUnique: true},
			{name: "name", label: "Name"},
			{name: "description", label: "Description"},
			{name: "category", label: "Category"},
			{name: "weightGrams", label: "Weight"},
			{name: "nominalUnit", label: "Stamped in"},
			{name: "material", label: "Material"},
			{name: "clipStyleCode", label: "Clip style"},
			{name: "rimTypes", label: "Suits these rims"},
			{name: "boxQty", label: "Pieces per box"},
			{name: "barcodes", label: "Barcodes", isUnique: true},
			{name: "articleIds", label: "Linked articles"},
			{name: "active", label: "Available to order"},
			{name: "line", label: "Product line"},
			{name: "series", label: "Series"},
			{name: imageURLField, label: "Picture"},
		},
		defaults:    url.Values{"active": formatCheckbox(true)},
		loadRecord:  c.loadProduct,
		parseForm:   parseProductForm,
		loadOptions: c.loadProductFormOptions,
	}
}

func (c *Console) loadProduct(ctx context.Context, id string) (storedRecord, error) {
	product, err := c.Catalog.GetProduct(ctx, id)
	return storedRecord{title: product.PartNumber, version: product.Version, values: url.Values{
		"partNumber":    {product.PartNumber},
		"name":          {product.Name},
		"description":   {product.Description},
		"category":      {string(product.Category)},
		"weightGrams":   {formatStampedWeight(product)},
		"nominalUnit":   {string(product.NominalUnit)},
		"material":      {string(product.Material)},
		"clipStyleCode": {product.ClipStyleCode},
		"rimTypes":      convertStrings[string](product.RimTypes),
		"boxQty":        {strconv.Itoa(product.BoxQty)},
		"barcodes":      {strings.Join(catalog.FormatBarcodes(product.Barcodes), "\n")},
		"articleIds":    product.ArticleIDs,
		"active":        formatCheckbox(product.Active),
		"line":          {string(product.Line)},
		"series":        {product.Series},
		imageURLField:   {product.ImageURL},
	}}, err
}

func parseProductForm(submitted *form, id string, version int64) catalog.Records {
	product := catalog.Product{
		ID:            id,
		Version:       version,
		PartNumber:    submitted.Get("partNumber"),
		Name:          submitted.Get("name"),
		Description:   submitted.Get("description"),
		Category:      catalog.Category(submitted.Get("category")),
		Material:      catalog.Material(submitted.Get("material")),
		ClipStyleCode: submitted.Get("clipStyleCode"),
		RimTypes:      convertStrings[catalog.RimType](submitted.Values["rimTypes"]),
		BoxQty:        submitted.parseInteger("boxQty", "Enter a whole number, such as 25."),
		Barcodes:      submitted.splitList("barcodes", "\n"),
		ArticleIDs:    submitted.Values["articleIds"],
		Active:        submitted.isChecked("active"),
		Line:          catalog.Line(submitted.Get("line")),
		Series:        submitted.Get("series"),
		ImageURL:      submitted.Get(imageURLField),
	}
	product.WeightGrams, product.NominalUnit = parseWeight(submitted)
	return catalog.Records{Products: []catalog.Product{product}}
}

// parseWeight converts the "weightGrams" field, which the editor types in the stamped unit, to grams.
func parseWeight(submitted *form) (*float64, catalog.WeightUnit) {
	text := strings.TrimSpace(submitted.Get("weightGrams"))
	if text == "" {
		return nil, ""
	}
	weight, err := strconv.ParseFloat(text, 64)
	if err != nil || math.IsNaN(weight) || math.IsInf(weight, 0) {
		submitted.Errors["weightGrams"] = "Enter a number, such as 25 or 1.25."
		return nil, ""
	}
	unit := catalog.WeightUnit(submitted.Get("nominalUnit"))
	return new(catalog.ConvertToGrams(weight, unit)), unit
}

func (c *Console) loadProductFormOptions(ctx context.Context, values url.Values) (fieldOptions, error) {
	lines, err := c.loadLineOptions(ctx)
	if err != nil {
		return nil, err
	}
	clipStyles, err := c.loadClipStyleOptions(ctx)
	if err != nil {
		return nil, err
	}
	articles, err := c.loadSelectedArticles(ctx, values["articleIds"])
	return fieldOptions{
		"line":          lines,
		"category":      categoryOptions,
		"material":      materialOptions,
		"nominalUnit":   weightUnitOptions,
		"rimTypes":      rimTypeOptions,
		"clipStyleCode": clipStyles,
		"articleIds":    articles,
		"active":        checkboxOptions,
	}, err
}

// formatStampedWeight returns the number stamped on the product, without its unit, or "".
func formatStampedWeight(product catalog.Product) string {
	if product.WeightGrams == nil {
		return ""
	}
	return strconv.FormatFloat(catalog.ConvertFromGrams(*product.WeightGrams, product.NominalUnit), 'f', -1, 64)
}
