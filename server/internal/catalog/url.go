package catalog

import (
	"net/url"
	"regexp"
	"strings"
)

var imageURLPattern = regexp.MustCompile(`^(/images/[A-Za-z0-9][A-Za-z0-9._-]{0,127}|https://\S+)$`)

func isImageURL(text string) bool {
	return imageURLPattern.MatchString(text) && (strings.HasPrefix(text, "/") || isHTTPSURL(text))
}

func isHTTPSURL(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && strings.HasPrefix(text, "https://") && !strings.Contains(text, " ") &&
		parsed.Hostname() != "" && parsed.User == nil
}
