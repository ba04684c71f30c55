package console

import (
	"context"
	"net/url"

	"rimwise/server/internal/catalog"
)

var manufacturerSection = section{Path: "/manufacturer", Title: "Manufacturer", Noun: "manufacturer", IsSingleton: true}

func (c *Console) newManufacturerEditor() *recordEditor {
	return &recordEditor{
		console:  c,
		section:  manufacturerSection,
		kind:     catalog.KindManufacturer,
		pageName: "manufacturer_form",
		fields: []recordField{
			{name: "name", label: "Company name"},
			{name: "lineAName", label: "First product line"},
			{name: "lineBName", label: "Second product line"},
		},
		loadRecord: c.loadManufacturer,
		parseForm:  parseManufacturerForm,
	}
}

func (c *Console) loadManufacturer(ctx context.Context, _ string) (storedRecord, error) {
	manufacturer, err := c.Catalog.GetManufacturer(ctx)
	return storedRecord{title: manufacturerSection.Title, version: manufacturer.Version, values: url.Values{
		"name":      {manufacturer.Name},
		"lineAName": {manufacturer.LineAName},
		"lineBName": {manufacturer.LineBName},
	}}, err
}

func parseManufacturerForm(submitted *form, _ string, version int64) catalog.Records {
	return catalog.Records{Manufacturer: &catalog.Manufacturer{
		Version:   version,
		Name:      submitted.Get("name"),
		LineAName: submitted.Get("lineAName"),
		LineBName: submitted.Get("lineBName"),
	}}
}
