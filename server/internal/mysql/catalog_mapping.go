package mysql

import (
	"database/sql"
	"fmt"
	"strings"

	"rimwise/server/internal/catalog"
)

var clipStyleTable = recordTable[catalog.ClipStyle]{
	kind:          catalog.KindClipStyle,
	name:          "clip_styles",
	idColumn:      "code",
	sortOrder:     "code",
	selectColumns: "code, name, description, image_url, version",
	scanRow: func(style *catalog.ClipStyle) []any {
		return []any{&style.Code, &style.Name, &style.Description, &style.ImageURL, &style.Version}
	},
	insertColumns: []string{"code", "name", "description", "image_url", "version"},
	buildRow: func(style *catalog.ClipStyle, stamp revisionStamp) []any {
		return []any{style.Code, style.Name, style.Description, style.ImageURL, stamp.version}
	},
	chunkSize: 100,
}

var productBarcodeTable = listTable[catalog.Product]{
	name: "product_barcodes", ownerColumn: "product_id", valueColumn: "barcode",
	getList: func(product *catalog.Product) *[]string { return &product.Barcodes },
}

var productArticleTable = listTable[catalog.Product]{
	name: "product_articles", ownerColumn: "product_id", valueColumn: "article_id",
	getList: func(product *catalog.Product) *[]string { return &product.ArticleIDs },
}

var productTable = recordTable[catalog.Product]{
	kind:      catalog.KindProduct,
	name:      "products",
	idColumn:  "id",
	sortOrder: "part_number_key",
	selectColumns: `id, part_number, line, category, name, description, material, weight_grams, nominal_unit, box_qty,
		rim_types, COALESCE(clip_style_code, ''), series, image_url, active, updated_at, version`,
	scanRow: func(product *catalog.Product) []any {
		return []any{
			&product.ID, &product.PartNumber, &product.Line, &product.Category, &product.Name, &product.Description,
			&product.Material, &product.WeightGrams, &product.NominalUnit, &product.BoxQty, (*rimTypeSet)(&product.RimTypes),
			&product.ClipStyleCode, &product.Series, &product.ImageURL, &product.Active, &product.UpdatedAt, &product.Version,
		}
	},
	insertColumns: []string{
		"id", "part_number", "part_number_key", "line", "category", "name", "description", "material", "weight_grams",
		"nominal_unit", "box_qty", "rim_types", "clip_style_code", "series", "image_url", "active", "updated_at", "version",
	},
	buildRow: func(product *catalog.Product, stamp revisionStamp) []any {
		return []any{
			product.ID, product.PartNumber, catalog.NormalizePartNumber(product.PartNumber), product.Line, product.Category,
			product.Name, product.Description, product.Material, product.WeightGrams, product.NominalUnit, product.BoxQty,
			rimTypeSet(product.RimTypes).String(), sql.NullString{String: product.ClipStyleCode, Valid: product.ClipStyleCode != ""},
			product.Series, product.ImageURL, product.Active, stamp.time, stamp.version,
		}
	},
	chunkSize: 500,
	lists:     []listTable[catalog.Product]{productBarcodeTable, productArticleTable},
}

var ruleProductTable = listTable[catalog.FitmentRule]{
	name: "fitment_rule_products", ownerColumn: "rule_id", valueColumn: "product_id",
	getList: func(rule *catalog.FitmentRule) *[]string { return &rule.ProductIDs },
}

var ruleTable = recordTable[catalog.FitmentRule]{
	kind:      catalog.KindFitmentRule,
	name:      "fitment_rules",
	idColumn:  "id",
	sortOrder: "make_key, model_key, year_from, year_to, trim_key, rim_type",
	selectColumns: `id, make, model, trim_name, year_from, year_to, rim_type, clip_style_code, tape_recommended, note,
		version`,
	scanRow: func(rule *catalog.FitmentRule) []any {
		return []any{
			&rule.ID, &rule.Make, &rule.Model, &rule.Trim, &rule.YearFrom, &rule.YearTo, &rule.RimType,
			&rule.ClipStyleCode, &rule.TapeRecommended, &rule.Note, &rule.Version,
		}
	},
	insertColumns: []string{
		"id", "make", "model", "trim_name", "make_key", "model_key", "trim_key", "year_from", "year_to", "rim_type",
		"clip_style_code", "tape_recommended", "note", "version",
	},
	buildRow: func(rule *catalog.FitmentRule, stamp revisionStamp) []any {
		key := rule.Key()
		return []any{
			rule.ID, rule.Make, rule.Model, rule.Trim, key.Make, key.Model, key.Trim, rule.YearFrom, rule.YearTo,
			rule.RimType, rule.ClipStyleCode, rule.TapeRecommended, rule.Note, stamp.version,
		}
	},
	chunkSize: chunkSize,
	lists:     []listTable[catalog.FitmentRule]{ruleProductTable},
}

var articleTable = recordTable[catalog.Article]{
	kind:          catalog.KindArticle,
	name:          "articles",
	idColumn:      "id",
	sortOrder:     "title, id",
	selectColumns: "id, kind, title, body_markdown, video_url, body_rich, updated_at, version",
	scanRow: func(article *catalog.Article) []any {
		return []any{
			&article.ID, &article.Kind, &article.Title, &article.BodyMarkdown, &article.VideoURL, &article.BodyRich,
			&article.UpdatedAt, &article.Version,
		}
	},
	insertColumns: []string{"id", "kind", "title", "body_markdown", "video_url", "body_rich", "updated_at", "version"},
	buildRow: func(article *catalog.Article, stamp revisionStamp) []any {
		return []any{
			article.ID, article.Kind, article.Title, article.BodyMarkdown, article.VideoURL, article.BodyRich,
			stamp.time, stamp.version,
		}
	},
	chunkSize: 10,
	lists: []listTable[catalog.Article]{{
		name: "article_tags", ownerColumn: "article_id", valueColumn: "tag",
		getList: func(article *catalog.Article) *[]string { return &article.Tags },
	}},
}

var contactTable = recordTable[catalog.Contact]{
	kind:          catalog.KindContact,
	name:          "contacts",
	idColumn:      "id",
	sortOrder:     "name, region, id",
	selectColumns: "id, name, region, email, phone, version",
	scanRow: func(contact *catalog.Contact) []any {
		return []any{&contact.ID, &contact.Name, &contact.Region, &contact.Email, &contact.Phone, &contact.Version}
	},
	insertColumns: []string{"id", "name", "region", "email", "phone", "version"},
	buildRow: func(contact *catalog.Contact, stamp revisionStamp) []any {
		return []any{contact.ID, contact.Name, contact.Region, contact.Email, contact.Phone, stamp.version}
	},
	chunkSize: chunkSize,
}

// rimTypeSet converts between a product's rim types and the text of a SET column.
type rimTypeSet []catalog.RimType

// Scan implements sql.Scanner.
func (set *rimTypeSet) Scan(source any) error {
	text, ok := source.([]byte)
	if !ok {
		return fmt.Errorf("rim_types has type %T, expected []byte", source)
	}
	*set = rimTypeSet{}
	for name := range strings.FieldsFuncSeq(string(text), func(character rune) bool { return character == ',' }) {
		*set = append(*set, catalog.RimType(name))
	}
	return nil
}

func (set rimTypeSet) String() string {
	names := make([]string, len(set))
	for index, rimType := range set {
		names[index] = string(rimType)
	}
	return strings.Join(names, ",")
}
