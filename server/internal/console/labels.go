package console

import (
	"context"
	"math"

	"rimwise/server/internal/catalog"
)

var (
	categoryOptions = []option{
		{string(catalog.CategoryClip), "Clip-on weight"},
		{string(catalog.CategoryAdhesive), "Adhesive weight"},
		{string(catalog.CategoryTool), "Tool"},
		{string(catalog.CategoryOther), "Other part"},
	}
	materialOptions = []option{
		{string(catalog.MaterialNone), "Not applicable"},
		{string(catalog.MaterialZinc), "Zinc"},
		{string(catalog.MaterialSteel), "Steel"},
		{string(catalog.MaterialLead), "Lead"},
	}
	rimTypeOptions = []option{
		{string(catalog.RimSteel), "Steel"},
		{string(catalog.RimAlloy), "Alloy"},
		{string(catalog.RimAny), "Any rim"},
	}
	weightUnitOptions = []option{
		{string(catalog.UnitOunce), "Ounces"},
		{string(catalog.UnitGram), "Grams"},
	}
	checkboxOptions = []option{{checkedValue, "Yes"}, {"", "No"}}
)

// getLabel returns the label of the option with value, or "".
func getLabel[T ~string](options []option, value T) string {
	for _, candidate := range options {
		if candidate.Value == string(value) {
			return candidate.Label
		}
	}
	return ""
}

func listLabels(options []option, values []string) []string {
	labels := make([]string, len(values))
	for index, value := range values {
		labels[index] = getLabel(options, value)
	}
	return labels
}

func (c *Console) loadLineOptions(ctx context.Context) ([]option, error) {
	manufacturer, err := c.Catalog.GetManufacturer(ctx)
	return []option{
		{string(catalog.LineA), manufacturer.LineAName},
		{string(catalog.LineB), manufacturer.LineBName},
	}, err
}

// loadClipStyleOptions lists every style: a select without the stored code would clear that code on the next save.
func (c *Console) loadClipStyleOptions(ctx context.Context) ([]option, error) {
	styles, err := c.Catalog.ListClipStyles(ctx, catalog.PageQuery{Limit: math.MaxInt32})
	options := make([]option, len(styles.Items))
	for index, style := range styles.Items {
		options[index] = option{style.Code, describeClipStyle(style)}
	}
	return options, err
}

// describeClipStyle omits a name that repeats the code, as the name of a style created by an import does.
func describeClipStyle(style catalog.ClipStyle) string {
	if style.Name == style.Code {
		return style.Code
	}
	return style.Code + " · " + style.Name
}
