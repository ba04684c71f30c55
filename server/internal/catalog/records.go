// Package catalog holds the catalog's record types and the rules that every write must satisfy.
//
// The JSON form of each record is the one that api/openapi.yaml defines. An empty string stands for an absent optional
// value. Each record's Version is the catalog version that last changed it.
package catalog

import "time"

// Line is one of the manufacturer's two product lines.
type Line string

// The product lines.
const (
	LineA Line = "lineA"
	LineB Line = "lineB"
)

// Category is the type of a product.
type Category string

// The product categories.
const (
	CategoryClip     Category = "clip"
	CategoryAdhesive Category = "adhesive"
	CategoryTool     Category = "tool"
	CategoryOther    Category = "other"
)

// Material is what a weight is made of.
type Material string

// The materials.
const (
	MaterialZinc  Material = "zinc"
	MaterialSteel Material = "steel"
	MaterialLead  Material = "lead"
	MaterialNone  Material = "n/a"
)

// RimType is the rim that a product or rule applies to. RimAny covers both other values.
type RimType string

// The rim types.
const (
	RimSteel RimType = "steel"
	RimAlloy RimType = "alloy"
	RimAny   RimType = "any"
)

// ArticleKind separates guidance from policies.
type ArticleKind string

// The article kinds.
const (
	ArticleKindArticle ArticleKind = "article"
	ArticleKindPolicy  ArticleKind = "policy"
)

// Manufacturer holds the manufacturer's name and the display names of its product lines.
type Manufacturer struct {
	Name      string `json:"name"`
	LineAName string `json:"lineAName"`
	LineBName string `json:"lineBName"`
	Version   int64  `json:"-"`
}

// ClipStyle is a clip profile. Its upper-case Code is its id.
type ClipStyle struct {
	Code        string `json:"code"`
	Name        string `json:"name"`
	Description string `json:"description"`
	ImageURL    string `json:"imageUrl,omitempty"`
	Version     int64  `json:"-"`
}

// Product is a weight, tool or other part. The store sets UpdatedAt.
type Product struct {
	ID            string     `json:"id"`
	PartNumber    string     `json:"partNumber"`
	Barcodes      []string   `json:"barcodes"`
	Line          Line       `json:"line"`
	Category      Category   `json:"category"`
	Name          string     `json:"name"`
	Description   string     `json:"description"`
	Material      Material   `json:"material"`
	WeightGrams   *float64   `json:"weightGrams,omitempty"`
	NominalUnit   WeightUnit `json:"nominalUnit,omitempty"`
	BoxQty        int        `json:"boxQty"`
	RimTypes      []RimType  `json:"rimTypes"`
	ClipStyleCode string     `json:"clipStyleCode,omitempty"`
	Series        string     `json:"series,omitempty"`
	ImageURL      string     `json:"imageUrl,omitempty"`
	ArticleIDs    []string   `json:"articleIds"`
	Active        bool       `json:"active"`
	UpdatedAt     time.Time  `json:"updatedAt"`
	Version       int64      `json:"-"`
}

// FitmentRule assigns a clip style to a model, a range of years, a rim type and optionally a trim.
type FitmentRule struct {
	ID              string   `json:"id"`
	Make            string   `json:"make"`
	Model           string   `json:"model"`
	YearFrom        int      `json:"yearFrom"`
	YearTo          int      `json:"yearTo"`
	Trim            string   `json:"trim,omitempty"`
	RimType         RimType  `json:"rimType"`
	ClipStyleCode   string   `json:"clipStyleCode"`
	TapeRecommended bool     `json:"tapeRecommended"`
	ProductIDs      []string `json:"productIds"`
	Note            string   `json:"note"`
	Version         int64    `json:"-"`
}

// Article is a knowledge article or policy. A write derives BodyRich from BodyMarkdown and VideoURL, and sets UpdatedAt.
// Sync reads leave BodyMarkdown and VideoURL empty.
type Article struct {
	ID           string      `json:"id"`
	Kind         ArticleKind `json:"kind"`
	Title        string      `json:"title"`
	BodyMarkdown string      `json:"bodyMarkdown,omitempty"`
	VideoURL     string      `json:"videoUrl,omitempty"`
	BodyRich     string      `json:"bodyRich"`
	Tags         []string    `json:"tags"`
	UpdatedAt    time.Time   `json:"updatedAt"`
	Version      int64       `json:"-"`
}

// Contact is a role at the manufacturer that shops can write to or call.
type Contact struct {
	ID      string `json:"id"`
	Name    string `json:"name"`
	Region  string `json:"region"`
	Email   string `json:"email,omitempty"`
	Phone   string `json:"phone,omitempty"`
	Version int64  `json:"-"`
}

// Records is a set of records of every kind. A snapshot in JSON decodes into it.
type Records struct {
	Manufacturer *Manufacturer `json:"manufacturer"`
	ClipStyles   []ClipStyle   `json:"clipStyles"`
	Products     []Product     `json:"products"`
	FitmentRules []FitmentRule `json:"fitmentRules"`
	Articles     []Article     `json:"articles"`
	Contacts     []Contact     `json:"contacts"`
}
