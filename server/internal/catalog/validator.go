package catalog

import (
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"
)

// Length limits in characters. The schema's columns are at least this wide.
const (
	maxCodeLength        = 16
	maxIdentifierLength  = 64
	maxNameLength        = 100
	maxTitleLength       = 200
	maxNoteLength        = 1000
	maxURLLength         = 1000
	maxDescriptionLength = 4000
	maxArticleBodyLength = 50_000
	maxTagLength         = 50
	maxEmailLength       = 254
	maxPhoneLength       = 40
)

// listSeparators split a spreadsheet cell into values, so no value that appears in such a list may contain one.
const listSeparators = "|;,"

// recordValidator collects the errors of one upsert or deletion. Its check methods report whether the value passed.
type recordValidator struct {
	errs  *[]FieldError
	kind  Kind
	index int
}

func (validator recordValidator) addError(field, format string, args ...any) {
	validator.addCollision(field, NoIndex, format, args...)
}

func (validator recordValidator) addCollision(field string, otherIndex int, format string, args ...any) {
	*validator.errs = append(*validator.errs, FieldError{
		Kind:       validator.kind,
		Index:      validator.index,
		Field:      field,
		Message:    fmt.Sprintf(format, args...),
		OtherIndex: otherIndex,
	})
}

func (validator recordValidator) checkText(field, label, text string, maxLength int) bool {
	switch {
	case exceedsLength(text, maxLength):
		validator.addError(field, "The %s has %d characters. The limit is %d.", label, utf8.RuneCountInString(text), maxLength)
	case strings.ContainsRune(text, utf8.RuneError):
		validator.addError(field, "The %s contains a damaged character (�). Type it again.", label)
	default:
		return true
	}
	return false
}

func (validator recordValidator) checkRequiredText(field, label, text string, maxLength int) bool {
	if text == "" {
		validator.addError(field, "Enter the %s.", label)
		return false
	}
	return validator.checkText(field, label, text, maxLength)
}

func (validator recordValidator) checkCount(field, pluralLabel string, count, maxCount int) bool {
	if count > maxCount {
		validator.addError(field, "There are %d %s. The limit is %d.", count, pluralLabel, maxCount)
	}
	return count <= maxCount
}

func (validator recordValidator) checkImageURL(imageURL string) {
	if imageURL != "" && validator.checkText("imageUrl", "image address", imageURL, maxURLLength) && !isImageURL(imageURL) {
		validator.addError("imageUrl", "The image address must start with https:// and have no spaces, or be an uploaded image.")
	}
}

func checkChoice[T ~string](validator recordValidator, field, label string, value T, choices ...T) {
	if slices.Contains(choices, value) {
		return
	}
	if value == "" {
		validator.addError(field, "Choose the %s.", label)
		return
	}
	names := make([]string, len(choices))
	for index, choice := range choices {
		names[index] = string(choice)
	}
	lastIndex := len(names) - 1
	validator.addError(field, "The %s must be %s or %s.", label, strings.Join(names[:lastIndex], ", "), names[lastIndex])
}

func exceedsLength(text string, maxLength int) bool {
	return len(text) > maxLength && utf8.RuneCountInString(text) > maxLength
}
