package spreadsheet

import "strings"

// escapeFormula prefixes an apostrophe to text that a spreadsheet application would evaluate. Text that already looks
// escaped gets another apostrophe, so that unescapeFormula is an exact inverse.
func escapeFormula(text string) string {
	if isFormula(strings.TrimLeft(text, "'")) {
		return "'" + text
	}
	return text
}

// unescapeFormula inverts escapeFormula. It also unwraps ="0123", with which other programs protect leading zeros.
func unescapeFormula(text string) string {
	switch {
	case strings.HasPrefix(text, "'") && isFormula(strings.TrimLeft(text, "'")):
		return text[1:]
	case strings.HasPrefix(text, `="`) && strings.HasSuffix(text, `"`) && strings.Count(text, `"`) == 2:
		return text[2 : len(text)-1]
	default:
		return text
	}
}

func isFormula(text string) bool {
	return text != "" && strings.IndexByte("=+-@\t\r", text[0]) >= 0
}
