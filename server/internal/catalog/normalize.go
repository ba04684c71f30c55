package catalog

import (
	"cmp"
	"slices"
	"strings"

	"github.com/google/uuid"
)

// rimTypeOrder is the stored order of a product's rim types.
var rimTypeOrder = []RimType{RimSteel, RimAlloy, RimAny}

// NormalizeRecords returns a copy of records in their stored form, with an id generated for each record that has none.
func NormalizeRecords(records Records) (Records, error) {
	normalized := Records{
		ClipStyles:   mapSlice(records.ClipStyles, normalizeClipStyle),
		Products:     mapSlice(records.Products, normalizeProduct),
		FitmentRules: mapSlice(records.FitmentRules, normalizeFitmentRule),
		Contacts:     mapSlice(records.Contacts, normalizeContact),
	}
	if records.Manufacturer != nil {
		normalized.Manufacturer = new(normalizeManufacturer(*records.Manufacturer))
	}
	for _, article := range records.Articles {
		normalizedArticle, err := normalizeArticle(article)
		if err != nil {
			return Records{}, err
		}
		normalized.Articles = append(normalized.Articles, normalizedArticle)
	}
	return normalized, nil
}

func normalizeManufacturer(manufacturer Manufacturer) Manufacturer {
	manufacturer.Name = normalizeLine(manufacturer.Name)
	manufacturer.LineAName = normalizeLine(manufacturer.LineAName)
	manufacturer.LineBName = normalizeLine(manufacturer.LineBName)
	return manufacturer
}

func normalizeClipStyle(style ClipStyle) ClipStyle {
	style.Code = NormalizeClipStyleCode(style.Code)
	style.Name = normalizeLine(style.Name)
	style.Description = normalizeMultiline(style.Description)
	style.ImageURL = normalizeLine(style.ImageURL)
	return style
}

func normalizeProduct(product Product) Product {
	product.ID = normalizeID(product.ID)
	product.PartNumber = normalizeIdentifier(product.PartNumber)
	product.Barcodes = normalizeList(product.Barcodes, NormalizeTypedBarcode)
	product.Name = normalizeLine(product.Name)
	product.Description = normalizeMultiline(product.Description)
	product.Material = cmp.Or(product.Material, MaterialNone)
	product.ClipStyleCode = NormalizeClipStyleCode(product.ClipStyleCode)
	product.Series = normalizeLine(product.Series)
	product.ImageURL = normalizeLine(product.ImageURL)
	product.ArticleIDs = normalizeList(product.ArticleIDs, normalizeLine)

	product.RimTypes = normalizeList(product.RimTypes, normalizeLine)
	slices.SortFunc(product.RimTypes, func(left, right RimType) int {
		return slices.Index(rimTypeOrder, left) - slices.Index(rimTypeOrder, right)
	})

	if product.WeightGrams == nil {
		product.NominalUnit = ""
	} else {
		nominalWeight := ConvertFromGrams(*product.WeightGrams, product.NominalUnit)
		product.WeightGrams = new(ConvertToGrams(nominalWeight, product.NominalUnit))
	}
	return product
}

func normalizeFitmentRule(rule FitmentRule) FitmentRule {
	rule.ID = normalizeID(rule.ID)
	rule.Make = normalizeIdentifier(rule.Make)
	rule.Model = normalizeIdentifier(rule.Model)
	rule.Trim = normalizeIdentifier(rule.Trim)
	if NormalizeVehicleName(rule.Trim) == "" {
		// Spreadsheets write "-" for "no trim".
		rule.Trim = ""
	}
	rule.ClipStyleCode = NormalizeClipStyleCode(rule.ClipStyleCode)
	rule.ProductIDs = normalizeList(rule.ProductIDs, normalizeLine)
	rule.Note = normalizeMultiline(rule.Note)
	return rule
}

func normalizeArticle(article Article) (Article, error) {
	article.ID = normalizeID(article.ID)
	article.Title = normalizeLine(article.Title)
	article.BodyMarkdown = normalizeMultiline(article.BodyMarkdown)
	article.VideoURL = normalizeLine(article.VideoURL)
	article.Tags = normalizeList(article.Tags, normalizeLine)
	if exceedsLength(article.BodyMarkdown, maxArticleBodyLength) {
		// Validation rejects this body, so it is not rendered.
		return article, nil
	}
	var err error
	article.BodyRich, err = RenderArticleBody(article.BodyMarkdown, article.VideoURL)
	return article, err
}

func normalizeContact(contact Contact) Contact {
	contact.ID = normalizeID(contact.ID)
	contact.Name = normalizeLine(contact.Name)
	contact.Region = normalizeLine(contact.Region)
	contact.Email = normalizeLine(contact.Email)
	contact.Phone = normalizeIdentifier(contact.Phone)
	return contact
}

// normalizeID generates time-ordered ids, so that a bulk insert appends to the primary key index.
func normalizeID(id string) string {
	if id = strings.TrimSpace(id); id != "" {
		return id
	}
	return uuid.Must(uuid.NewV7()).String()
}

// normalizeList normalises each value and removes empty values and duplicates. The result is never nil.
func normalizeList[T ~string](values []T, normalizeValue func(string) string) []T {
	normalized := make([]T, 0, len(values))
	seen := map[T]bool{"": true}
	for _, value := range values {
		if value = T(normalizeValue(string(value))); !seen[value] {
			seen[value] = true
			normalized = append(normalized, value)
		}
	}
	return normalized
}

func mapSlice[T any](values []T, transform func(T) T) []T {
	transformed := make([]T, len(values))
	for index, value := range values {
		transformed[index] = transform(value)
	}
	return transformed
}
