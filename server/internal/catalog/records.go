// Package catalog holds the catalog's record types and the rules that every write must satisfy.
//
// The JSON form of each record is the one that api/openapi.yaml defines. An empty string stands for an absent optional
// value. Each record's Version is the catalog version that last changed it.
package catalog

import (
	"fmt"
	"time"
)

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
	Name      string `json:"name"      db:"name"`
	LineAName string `json:"lineAName" db:"line_a_name"`
	LineBName string `json:"lineBName" db:"line_b_name"`
	Version   int64  `json:"-"         db:"version"`
}

// ClipStyle is a clip profile. Its upper-case Code is its id.
type ClipStyle struct {
	Code        string `json:"code"               db:"code"`
	Name        string `json:"name"               db:"name"`
	Description string `json:"description"        db:"description"`
	ImageURL    string `json:"imageUrl,omitempty" db:"image_url"`
	Version     int64  `json:"-"                  db:"version"`
}

// Product is a weight, tool or other part. The store sets UpdatedAt.
type Product struct {
	ID            string     `json:"id"                      db:"id"`
	PartNumber    string     `json:"partNumber"              db:"part_number"`
	Barcodes      []string   `json:"barcodes"                db:"-"`
	Line          Line       `json:"line"                    db:"line"`
	Category      Category   `json:"category"                db:"category"`
	Name          string     `json:"name"                    db:"name"`
	Description   string     `json:"description"             db:"description"`
	Material      Material   `json:"material"                db:"material"`
	WeightGrams   *float64   `json:"weightGrams,omitempty"   db:"weight_grams"`
	NominalUnit   WeightUnit `json:"nominalUnit,omitempty"   db:"nominal_unit"`
	BoxQty        int        `json:"boxQty"                  db:"box_qty"`
	RimTypes      []RimType  `json:"rimTypes"                db:"-"`
	ClipStyleCode string     `json:"clipStyleCode,omitempty" db:"clip_style_code"`
	Series        string     `json:"series,omitempty"        db:"series"`
	ImageURL      string     `json:"imageUrl,omitempty"      db:"image_url"`
	ArticleIDs    []string   `json:"articleIds"              db:"-"`
	Active        bool       `json:"active"                  db:"active"`
	UpdatedAt     time.Time  `json:"updatedAt"               db:"updated_at"`
	Version       int64      `json:"-"                       db:"version"`
}

// FitmentRule assigns a clip style to a model, a range of years, a rim type and optionally a trim.
type FitmentRule struct {
	ID              string   `json:"id"              db:"id"`
	Make            string   `json:"make"            db:"make"`
	Model           string   `json:"model"           db:"model"`
	YearFrom        int      `json:"yearFrom"        db:"year_from"`
	YearTo          int      `json:"yearTo"          db:"year_to"`
	Trim            string   `json:"trim,omitempty"  db:"trim_name"`
	RimType         RimType  `json:"rimType"         db:"rim_type"`
	ClipStyleCode   string   `json:"clipStyleCode"   db:"clip_style_code"`
	TapeRecommended bool     `json:"tapeRecommended" db:"tape_recommended"`
	ProductIDs      []string `json:"productIds"      db:"-"`
	Note            string   `json:"note"            db:"note"`
	Version         int64    `json:"-"               db:"version"`
}

// Describe names the rule for an editor, such as "2018–2022 Honda Accord Sport, alloy rims".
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

// Article is a knowledge article or policy. A write derives BodyRich from BodyMarkdown and VideoURL, and sets UpdatedAt.
// Sync reads leave BodyMarkdown and VideoURL empty.
type Article struct {
	ID           string      `json:"id"                     db:"id"`
	Kind         ArticleKind `json:"kind"                   db:"kind"`
	Title        string      `json:"title"                  db:"title"`
	BodyMarkdown string      `json:"bodyMarkdown,omitempty" db:"body_markdown"`
	VideoURL     string      `json:"videoUrl,omitempty"     db:"video_url"`
	BodyRich     string      `json:"bodyRich"               db:"body_rich"`
	Tags         []string    `json:"tags"                   db:"-"`
	UpdatedAt    time.Time   `json:"updatedAt"              db:"updated_at"`
	Version      int64       `json:"-"                      db:"version"`
}

// Contact is a role at the manufacturer that shops can write to or call.
type Contact struct {
	ID      string `json:"id"              db:"id"`
	Name    string `json:"name"            db:"name"`
	Region  string `json:"region"          db:"region"`
	Email   string `json:"email,omitempty" db:"email"`
	Phone   string `json:"phone,omitempty" db:"phone"`
	Version int64  `json:"-"               db:"version"`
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
