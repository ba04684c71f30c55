package vpic

import (
	"regexp"
	"strings"
)

var wordPattern = regexp.MustCompile(`[\p{L}\p{N}'!]+`)

// irregularWords are the words in make names that neither title case nor the initialism rule spells correctly.
var irregularWords = indexByUpperCase(
	"AC", "AM", "AMC", "BrightDrop", "DeLorean", "DeSoto", "EV", "FAW", "IC", "INEOS", "JAC", "LaFrance", "Ltd",
	"McLaren", "McNeilus", "Mfg", "MINI", "RUF", "UD", "US", "USA", "VinFast", "and", "of", "or",
)

func indexByUpperCase(words ...string) map[string]string {
	index := make(map[string]string, len(words))
	for _, word := range words {
		index[strings.ToUpper(word)] = word
	}
	return index
}

// formatMakeName converts vPIC's upper-case make name to its usual casing: Honda, BMW, Mercedes-Benz, McLaren.
func formatMakeName(name string) string {
	return wordPattern.ReplaceAllStringFunc(strings.ToUpper(strings.TrimSpace(name)), formatWord)
}

func formatWord(word string) string {
	if spelling, isIrregular := irregularWords[word]; isIrregular {
		return spelling
	}
	letters := []rune(word)
	if isInitialism := len(letters) <= 3 && !strings.ContainsAny(word, "AEIOU"); isInitialism {
		return word
	}
	return string(letters[0]) + strings.ToLower(string(letters[1:]))
}
