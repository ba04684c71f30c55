package catalog

import "math"

// WeightUnit is the unit stamped on a weight.
type WeightUnit string

// The weight units.
const (
	UnitGram  WeightUnit = "g"
	UnitOunce WeightUnit = "oz"
)

const (
	gramsPerOunce = 28.3495
	// A stamped weight has three decimals, so its product with gramsPerOunce has seven.
	nominalScale = 1e3
	gramScale    = 1e7
)

// ConvertToGrams converts a weight in unit to the value stored in Product.WeightGrams.
func ConvertToGrams(weight float64, unit WeightUnit) float64 {
	if unit == UnitOunce {
		weight *= gramsPerOunce
	}
	return math.Round(weight*gramScale) / gramScale
}

// ConvertFromGrams converts grams to unit, rounded to three decimals. It inverts ConvertToGrams for stored weights.
func ConvertFromGrams(grams float64, unit WeightUnit) float64 {
	if unit == UnitOunce {
		grams /= gramsPerOunce
	}
	return math.Round(grams*nominalScale) / nominalScale
}
