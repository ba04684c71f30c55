package console

import (
	"strconv"
	"strings"
)

// checkedValue is what the "checkboxField" partial submits.
const checkedValue = "true"

// parseInteger returns the named field as an integer, or 0 when it is empty. Other text sets message as its error.
func (f *form) parseInteger(name, message string) int {
	text := strings.TrimSpace(f.Get(name))
	number, err := strconv.ParseInt(text, 10, 32)
	if err != nil && text != "" {
		f.Errors[name] = message
	}
	return int(number)
}

// splitList returns the non-blank items of the named field, split at separator.
func (f *form) splitList(name, separator string) []string {
	var items []string
	for item := range strings.SplitSeq(f.Get(name), separator) {
		if item = strings.TrimSpace(item); item != "" {
			items = append(items, item)
		}
	}
	return items
}

func (f *form) isChecked(name string) bool {
	return f.Contains(name, checkedValue)
}

func formatCheckbox(isChecked bool) []string {
	if isChecked {
		return []string{checkedValue}
	}
	return nil
}

// convertStrings converts between slices of string types.
func convertStrings[To, From ~string](values []From) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = To(value)
	}
	return converted
}
