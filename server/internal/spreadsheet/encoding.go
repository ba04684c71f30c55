package spreadsheet

import (
	"fmt"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// Encoding is the character encoding of a CSV file that has no byte order mark.
type Encoding string

// The supported encodings.
const (
	UTF8        Encoding = "utf-8"
	Windows1252 Encoding = "windows-1252"
)

var encodings = map[Encoding]encoding.Encoding{UTF8: unicode.UTF8, Windows1252: charmap.Windows1252}

// ParseEncoding returns the Encoding called name, in any letter case.
func ParseEncoding(name string) (Encoding, error) {
	result := Encoding(strings.ToLower(name))
	if encodings[result] == nil {
		return "", fmt.Errorf("encoding is %q, expected %s or %s", name, UTF8, Windows1252)
	}
	return result, nil
}

// decode converts content to UTF-8. An invalid byte sequence becomes U+FFFD.
func (name Encoding) decode(content []byte) ([]byte, error) {
	text, _, err := transform.Bytes(unicode.BOMOverride(encodings[name].NewDecoder()), content)
	return text, err
}
