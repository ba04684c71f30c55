package catalog

import (
	"fmt"
	"time"
)

// Ref identifies one version of a record.
type Ref struct {
	ID      string
	Version int64
}

// Record is implemented by every record type.
type Record interface {
	Ref() Ref
	// Describe names the record for an editor.
	Describe() string
	// getContent returns a copy without the fields that the store sets.
	getContent() any
}

// Ref implements Record. There is one manufacturer, so its id is constant.
func (manufacturer Manufacturer) Ref() Ref {
	return Ref{string(KindManufacturer), manufacturer.Version}
}

// Ref implements Record.
func (style ClipStyle) Ref() Ref { return Ref{style.Code, style.Version} }

// Ref implements Record.
func (product Product) Ref() Ref { return Ref{product.ID, product.Version} }

// Ref implements Record.
func (rule FitmentRule) Ref() Ref { return Ref{rule.ID, rule.Version} }

// Ref implements Record.
func (article Article) Ref() Ref { return Ref{article.ID, article.Version} }

// Ref implements Record.
func (contact Contact) Ref() Ref { return Ref{contact.ID, contact.Version} }

// Describe implements Record.
func (manufacturer Manufacturer) Describe() string { return manufacturer.Name }

// Describe implements Record.
func (style ClipStyle) Describe() string { return style.Code }

// Describe implements Record.
func (product Product) Describe() string { return product.PartNumber + " (" + product.Name + ")" }

// Describe implements Record, as in "2018–2022 Honda Accord Sport, alloy rims".
func (rule FitmentRule) Describe() string {
	years := fmt.Sprint(rule.YearFrom)
	if rule.YearTo != rule.YearFrom {
		years += fmt.Sprintf("–%d", rule.YearTo)
	}
	rims := string(rule.RimType) + " rims"
	if rule.RimType == RimAny {
		rims = "any rim"
	}
	return normalizeLine(years+" "+rule.Make+" "+rule.Model+" "+rule.Trim) + ", " + rims
}

// Describe implements Record.
func (article Article) Describe() string { return "“" + article.Title + "”" }

// Describe implements Record.
func (contact Contact) Describe() string { return contact.Name }

func (manufacturer Manufacturer) getContent() any {
	manufacturer.Version = 0
	return manufacturer
}

func (style ClipStyle) getContent() any {
	style.Version = 0
	return style
}

func (product Product) getContent() any {
	product.Version, product.UpdatedAt = 0, time.Time{}
	return product
}

func (rule FitmentRule) getContent() any {
	rule.Version = 0
	return rule
}

func (article Article) getContent() any {
	article.Version, article.UpdatedAt = 0, time.Time{}
	return article
}

func (contact Contact) getContent() any {
	contact.Version = 0
	return contact
}

// CollectIDs returns the id of each record.
func CollectIDs[T Record](records []T) []string {
	ids := make([]string, len(records))
	for index, record := range records {
		ids[index] = record.Ref().ID
	}
	return ids
}
