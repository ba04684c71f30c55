package catalog

import (
	"strings"
	"unicode"
)

// NormalizeVehicleName returns the comparison key of a make, model or trim: lower case, without whitespace or hyphens.
func NormalizeVehicleName(name string) string {
	return strings.Map(func(character rune) rune {
		if character == '-' || unicode.IsSpace(character) {
			return -1
		}
		return unicode.ToLower(character)
	}, normalizeIdentifier(name))
}

// NormalizePartNumber returns the comparison key of a part number: upper case, with single spaces.
func NormalizePartNumber(partNumber string) string {
	return strings.ToUpper(normalizeIdentifier(partNumber))
}

// NormalizeClipStyleCode returns the stored form of a clip style code: upper case, with single spaces.
func NormalizeClipStyleCode(code string) string {
	return strings.ToUpper(normalizeIdentifier(code))
}

// ModelKey identifies a make and model in any spelling.
type ModelKey struct {
	Make  string
	Model string
}

// RuleKey is the natural key of a fitment rule. No two rules share one.
type RuleKey struct {
	ModelKey
	Trim     string
	YearFrom int
	YearTo   int
	RimType  RimType
}

// Key returns the rule's natural key.
func (rule FitmentRule) Key() RuleKey {
	return RuleKey{
		ModelKey: ModelKey{Make: NormalizeVehicleName(rule.Make), Model: NormalizeVehicleName(rule.Model)},
		Trim:     NormalizeVehicleName(rule.Trim),
		YearFrom: rule.YearFrom,
		YearTo:   rule.YearTo,
		RimType:  rule.RimType,
	}
}
