package catalog

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// normalizeIdentifier is normalizeLine for a value that is matched rather than read. It also replaces the typographic
// dashes that word processors substitute for "-".
func normalizeIdentifier(text string) string {
	if isNormalizedASCII(text) {
		return text
	}
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Dash, character) {
			return '-'
		}
		return character
	}, normalizeLine(text))
}

// normalizeLine is normalizeMultiline with each run of whitespace collapsed to one space.
func normalizeLine(text string) string {
	if isNormalizedASCII(text) {
		return text
	}
	return strings.Join(strings.Fields(normalizeMultiline(text)), " ")
}

var newlineReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// normalizeMultiline trims text, converts its line breaks to "\n" and removes invisible characters. Invalid UTF-8
// becomes U+FFFD, which validation rejects.
func normalizeMultiline(text string) string {
	if isNormalizedASCII(text) {
		return text
	}
	visibleText := strings.Map(func(character rune) rune {
		isControl := unicode.IsControl(character) && !unicode.IsSpace(character)
		if isControl || character == '\u200b' || character == '\ufeff' || character == '\u00ad' {
			return -1
		}
		return character
	}, newlineReplacer.Replace(text))
	return norm.NFC.String(strings.TrimSpace(visibleText))
}

// isNormalizedASCII reports whether text is printable ASCII with single inner spaces. It is the allocation-free path
// that nearly every value of a bulk import takes.
func isNormalizedASCII(text string) bool {
	previous := byte(' ')
	for index := range len(text) {
		current := text[index]
		if current < ' ' || current >= utf8.RuneSelf-1 || (current == ' ' && previous == ' ') {
			return false
		}
		previous = current
	}
	return previous != ' ' || text == ""
}
