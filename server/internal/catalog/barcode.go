package catalog

import (
	"regexp"
	"strings"
	"unicode"
)

const (
	gtinLength     = 14
	groupSeparator = '\x1d'
)

var (
	symbologyPrefixPattern = regexp.MustCompile(`^\][A-Za-z][0-9A-Za-z]`)
	gtinPattern            = regexp.MustCompile(`^(\d{8}|\d{12,14})$`)
	gtinListPattern        = regexp.MustCompile(`^\d{8,}( +\d{8,})+$`)
	gs1Pattern             = regexp.MustCompile(`^01(\d{14})`)
	// A UPC-A as printed under the bars, or with its leading zero dropped by a spreadsheet.
	typedGTINPattern = regexp.MustCompile(`^(\d{11}|(\d[ -]?){11,13}\d)$`)
)

// NormalizeBarcode returns the lookup key of a scanned payload: the GTIN-14 of a GTIN with a valid check digit,
// otherwise the trimmed, upper-cased text without a symbology prefix. The app computes the same key.
func NormalizeBarcode(payload string) string {
	text := trimPayload(symbologyPrefixPattern.ReplaceAllString(trimPayload(payload), ""))
	if gtin, ok := extractGTIN(text); ok && hasValidCheckDigit(gtin) {
		return gtin
	}
	return strings.ToUpper(text)
}

// NormalizeTypedBarcode is NormalizeBarcode for text that an editor typed or imported. It also accepts a GTIN with
// spaces or hyphens between its digits, and an 11-digit UPC-A that lost its leading zero.
func NormalizeTypedBarcode(text string) string {
	text = normalizeIdentifier(text)
	if typedGTINPattern.MatchString(text) {
		text = strings.NewReplacer(" ", "", "-", "").Replace(text)
		if len(text) == 11 {
			text = "0" + text
		}
	}
	return NormalizeBarcode(text)
}

// IsGTINList reports whether text is several barcode numbers separated by spaces.
func IsGTINList(text string) bool {
	return gtinListPattern.MatchString(text)
}

// FormatBarcodes returns each GTIN-14 of keys as the EAN-8, UPC-A or EAN-13 that is printed on the box. Other keys are
// unchanged.
func FormatBarcodes(keys []string) []string {
	return mapSlice(keys, formatBarcode)
}

func formatBarcode(key string) string {
	if len(key) != gtinLength || !gtinPattern.MatchString(key) {
		return key
	}
	for _, padding := range []string{"000000", "00", "0"} {
		if printed, isPadded := strings.CutPrefix(key, padding); isPadded {
			return printed
		}
	}
	return key
}

func trimPayload(payload string) string {
	return strings.TrimFunc(payload, func(character rune) bool {
		return character == groupSeparator || unicode.IsSpace(character)
	})
}

// extractGTIN returns the 14-digit form of a bare GTIN or of a GS1 element string, without checking its check digit.
func extractGTIN(text string) (string, bool) {
	if gtinPattern.MatchString(text) {
		return strings.Repeat("0", gtinLength-len(text)) + text, true
	}
	if match := gs1Pattern.FindStringSubmatch(text); match != nil {
		return match[1], true
	}
	return "", false
}

// hasValidCheckDigit applies the GS1 modulo-10 check to a 14-digit gtin.
func hasValidCheckDigit(gtin string) bool {
	sum := 0
	for index := range gtinLength {
		digit := int(gtin[index] - '0')
		if index%2 == 0 {
			digit *= 3
		}
		sum += digit
	}
	return sum%10 == 0
}
