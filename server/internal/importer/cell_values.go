package importer

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/spreadsheet"
)

const (
	listSeparator  = "|"
	monthNames     = `(?i:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)`
	textColumnHint = "Format the column as Text and type the value again."
)

var (
	decimalPattern       = regexp.MustCompile(`^\+?(\d+[.,]?\d*|[.,]\d+)$`)
	thousandsPattern     = regexp.MustCompile(`^\+?[1-9]\d{0,2}[.,]\d{3}$`)
	groupedDigitsPattern = regexp.MustCompile(`^\d{1,3}([.,]\d{3}){2,}([.,]\d+)?$`)
	spacedDigitsPattern  = regexp.MustCompile(`^\d{1,3}(\p{Zs}\d{3})+$`)
	scientificPattern    = regexp.MustCompile(`\b\d([.,]\d+)?[eE]\+\d+$`)
	datePattern          = regexp.MustCompile(
		`^(\d\d?-` + monthNames + `(-\d+)?|` + monthNames + `-\d\d|\d\d?/\d\d?/\d{4}|(19|20)\d\d-[01]\d-[0-3]\d)$`)
	decoratedGTINPattern = regexp.MustCompile(`^'?(\d{8,14})([.,]0+)?$`)

	placeholders = []string{"", "-", "–", "—", "n/a", "none"}
	errorValues  = []string{"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!", "#SPILL!", "#CALC!", "#ERROR!"}
)

// cellError explains to the editor why a cell cannot be read.
type cellError string

func (err cellError) Error() string {
	return string(err)
}

// newCellError returns a sentence that starts with the quoted cell.
func newCellError(cell, predicate string) error {
	return cellError(fmt.Sprintf("“%.80s” %s", cell, predicate))
}

// isPlaceholder reports whether cell is empty or holds what people type for "no value".
func isPlaceholder(cell string) bool {
	return containsFold(placeholders, cell)
}

func containsFold(values []string, text string) bool {
	return slices.ContainsFunc(values, func(value string) bool { return strings.EqualFold(value, text) })
}

func checkErrorValue(cell string) error {
	if strings.HasPrefix(cell, "#") && slices.Contains(errorValues, cell) {
		return newCellError(cell, "is the result of a broken formula. Fix the formula, or type the value.")
	}
	return nil
}

func parseIdentifier(cell string) (string, error) {
	switch {
	case strings.Contains(cell, "+") && scientificPattern.MatchString(cell):
		return "", newCellError(cell, "is a number that the spreadsheet shortened, so digits are lost. "+textColumnHint)
	case strings.ContainsAny(cell, "-/") && datePattern.MatchString(cell):
		return "", newCellError(cell, "looks like text that the spreadsheet turned into a date. "+textColumnHint)
	default:
		return cell, nil
	}
}

// parseDecimal accepts a decimal point or comma. It rejects a separator before exactly three digits, which could group
// thousands, unless it is a point and usesDecimalPoint is set.
func parseDecimal(cell string, usesDecimalPoint bool) (float64, error) {
	number, err := strconv.ParseFloat(strings.Replace(cell, ",", ".", 1), 64)
	if err != nil || !decimalPattern.MatchString(cell) {
		return 0, newCellError(cell, "isn’t a plain positive number. Use digits only, without a unit or a thousands separator.")
	}
	if thousandsPattern.MatchString(cell) && (!usesDecimalPoint || strings.Contains(cell, ",")) {
		decimalForm := strconv.FormatFloat(number, 'f', -1, 64)
		if !strings.HasSuffix(cell, "0") {
			decimalForm += "0"
		}
		return 0, newCellError(cell, fmt.Sprintf("can be read in two ways. Write %s or %s.",
			decimalForm, strings.NewReplacer(",", "", ".", "").Replace(cell)))
	}
	return number, nil
}

func parseInteger(cell string) (int, error) {
	if cell == "" {
		return 0, cellError("Enter a whole number.")
	}
	if integer, err := strconv.ParseInt(cell, 10, 32); err == nil {
		return int(integer), nil
	}
	if spacedDigitsPattern.MatchString(cell) {
		cell = strings.Join(strings.Fields(cell), "")
	}
	number, err := parseDecimal(cell, false)
	if err != nil {
		return 0, err
	}
	integer, err := strconv.ParseInt(strconv.FormatFloat(number, 'f', -1, 64), 10, 32)
	if err != nil {
		return 0, newCellError(cell, "isn’t a whole number, or it is too large.")
	}
	return int(integer), nil
}

// parseBoolean reads an empty cell as false.
func parseBoolean(cell string) (bool, error) {
	switch strings.ToLower(cell) {
	case "yes", "y", "true", "1", "1.0", "x":
		return true, nil
	case "no", "n", "false", "0", "0.0", "":
		return false, nil
	default:
		return false, newCellError(cell, "isn’t yes or no.")
	}
}

func formatBoolean(value bool) string {
	if value {
		return "yes"
	}
	return "no"
}

func splitList(cell string) []string {
	items := strings.FieldsFunc(cell, func(character rune) bool { return strings.ContainsRune("|;,\n", character) })
	for index, item := range items {
		items[index] = strings.TrimSpace(item)
	}
	return slices.DeleteFunc(items, func(item string) bool { return item == "" })
}

func parseList[V any](cell string, parseItem func(string) (V, error)) ([]V, error) {
	var values []V
	for _, item := range splitList(cell) {
		value, err := parseItem(item)
		if err != nil {
			return nil, err
		}
		values = append(values, value)
	}
	return values, nil
}

func formatList[V ~string](values []V) string {
	items := make([]string, len(values))
	for index, value := range values {
		items[index] = string(value)
	}
	return strings.Join(items, listSeparator)
}

func formatBarcodes(keys []string) string {
	return formatList(catalog.FormatBarcodes(keys))
}

// parseBarcodes examines the whole cell first, because splitting at commas would turn one formatted number into several
// plausible text barcodes.
func parseBarcodes(cell string) ([]string, error) {
	switch {
	case scientificPattern.MatchString(cell):
		_, err := parseIdentifier(cell)
		return nil, err
	case groupedDigitsPattern.MatchString(cell):
		return nil, newCellError(cell, "has thousands separators. "+textColumnHint)
	case catalog.IsGTINList(cell):
		cell = strings.Join(strings.Fields(cell), listSeparator)
	default:
		cell = decoratedGTINPattern.ReplaceAllString(cell, "$1")
	}
	return parseList(cell, func(item string) (string, error) { return catalog.NormalizeTypedBarcode(item), nil })
}

// enumeration parses the spellings of an enumerated value.
type enumeration[V ~string] struct {
	// choices lists the values for an error message.
	choices string
	// hint is an optional sentence that follows the message about an unknown value.
	hint string
	// valuesByKeyword is keyed by spreadsheet.NormalizeKeyword. The key "" gives the value of an empty cell.
	valuesByKeyword map[string]V
}

func (values enumeration[V]) parse(cell string) (V, error) {
	keyword := spreadsheet.NormalizeKeyword(cell)
	value, isKnown := values.valuesByKeyword[keyword]
	switch {
	case isKnown && (keyword != "" || cell == ""):
		return value, nil
	case cell == "":
		return "", cellError("Enter " + values.choices + ".")
	default:
		return "", newCellError(cell, strings.TrimSpace("isn’t "+values.choices+". "+values.hint))
	}
}

var rimTypes = enumeration[catalog.RimType]{choices: "steel, alloy or any", valuesByKeyword: map[string]catalog.RimType{
	"steel": catalog.RimSteel, "steelrims": catalog.RimSteel,
	"alloy": catalog.RimAlloy, "alloyrims": catalog.RimAlloy, "aluminum": catalog.RimAlloy, "aluminium": catalog.RimAlloy,
	"any": catalog.RimAny, "anyrim": catalog.RimAny, "all": catalog.RimAny,
}}
