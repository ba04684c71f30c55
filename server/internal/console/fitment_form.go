package console

import (
	"context"
	"net/url"
	"strconv"

	"rimwise/server/internal/catalog"
)

const (
	ruleProductLimit   = 6
	invalidYearMessage = "Enter a four-digit year, such as 2018."
)

var fitmentSection = section{Path: "/fitment", Title: "Fitment rules", Noun: "fitment rule"}

func (c *Console) newFitmentEditor() *recordEditor {
	return &recordEditor{
		console:  c,
		section:  fitmentSection,
		kind:     catalog.KindFitmentRule,
		pageName: "fitment_form",
		fields: []recordField{
			{name: "make", label: "Make"},
			{name: "model", label: "Model"},
			{name: "trim", label: "Trim"},
			{name: "yearFrom", label: "First year"},
			{name: "yearTo", label: "Last year"},
			{name: "rimType", label: "Rim type"},
			{name: "clipStyleCode", label: "Clip style"},
			{name: "tapeRecommended", label: "Tape weights are recommended"},
			{name: "note", label: "Note for technicians"},
			{name: "productIds", label: "Specific products"},
		},
		loadRecord:  c.loadFitmentRule,
		parseForm:   parseFitmentForm,
		loadOptions: c.loadFitmentFormOptions,
		loadDetails: c.loadFitmentDetails,
	}
}

func (c *Console) loadFitmentRule(ctx context.Context, id string) (storedRecord, error) {
	rule, err := c.Catalog.GetFitmentRule(ctx, id)
	return storedRecord{title: rule.Describe(), version: rule.Version, values: url.Values{
		"make":            {rule.Make},
		"model":           {rule.Model},
		"trim":            {rule.Trim},
		"yearFrom":        {strconv.Itoa(rule.YearFrom)},
		"yearTo":          {strconv.Itoa(rule.YearTo)},
		"rimType":         {string(rule.RimType)},
		"clipStyleCode":   {rule.ClipStyleCode},
		"tapeRecommended": formatCheckbox(rule.TapeRecommended),
		"note":            {rule.Note},
		"productIds":      rule.ProductIDs,
	}}, err
}

func parseFitmentForm(submitted *form, id string, version int64) catalog.Records {
	return catalog.Records{FitmentRules: []catalog.FitmentRule{{
		ID:              id,
		Version:         version,
		Make:            submitted.Get("make"),
		Model:           submitted.Get("model"),
		Trim:            submitted.Get("trim"),
		YearFrom:        submitted.parseInteger("yearFrom", invalidYearMessage),
		YearTo:          submitted.parseInteger("yearTo", invalidYearMessage),
		RimType:         catalog.RimType(submitted.Get("rimType")),
		ClipStyleCode:   submitted.Get("clipStyleCode"),
		TapeRecommended: submitted.isChecked("tapeRecommended"),
		Note:            submitted.Get("note"),
		ProductIDs:      submitted.Values["productIds"],
	}}}
}

func (c *Console) loadFitmentFormOptions(ctx context.Context, values url.Values) (fieldOptions, error) {
	clipStyles, err := c.loadClipStyleOptions(ctx)
	if err != nil {
		return nil, err
	}
	products, err := c.loadSelectedProducts(ctx, values["productIds"])
	return fieldOptions{
		"rimType":         rimTypeOptions,
		"clipStyleCode":   clipStyles,
		"tapeRecommended": checkboxOptions,
		"productIds":      products,
	}, err
}

// ruleProducts is the argument of the "ruleProducts" partial: the first products that a rule yields.
type ruleProducts struct {
	Items        []catalog.Product
	OmittedCount int
}

func (c *Console) loadFitmentDetails(ctx context.Context, id string) (any, error) {
	rule, err := c.Catalog.GetFitmentRule(ctx, id)
	if err != nil {
		return nil, err
	}
	return c.loadRuleProducts(ctx, rule)
}

func (c *Console) loadRuleProducts(ctx context.Context, rule catalog.FitmentRule) (ruleProducts, error) {
	products, err := c.Catalog.ListRuleProducts(ctx, rule, catalog.PageQuery{Limit: ruleProductLimit})
	return ruleProducts{Items: products.Items, OmittedCount: products.TotalCount - len(products.Items)}, err
}
