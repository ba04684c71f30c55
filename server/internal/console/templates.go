package console

import (
	"embed"
	"fmt"
	"html/template"
	"io/fs"
	"path"
	"strings"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"rimwise/server/internal/images"
)

//go:embed templates
var templateFiles embed.FS

// parsePages returns one template set per file in templates/pages, keyed by the file name without its extension.
// Each set also holds every layout and partial.
func parsePages(funcs template.FuncMap) (map[string]*template.Template, error) {
	pagePaths, err := fs.Glob(templateFiles, "templates/pages/*.html")
	if err != nil {
		return nil, err
	}
	shared, err := template.New("").Funcs(funcs).ParseFS(templateFiles, "templates/layouts/*.html", "templates/partials/*.html")
	if err != nil {
		return nil, err
	}
	pages := make(map[string]*template.Template, len(pagePaths))
	for _, pagePath := range pagePaths {
		page, err := shared.Clone()
		if err != nil {
			return nil, err
		}
		if _, err := page.ParseFS(templateFiles, pagePath); err != nil {
			return nil, err
		}
		fileName := path.Base(pagePath)
		pages[strings.TrimSuffix(fileName, ".html")] = page.Lookup(fileName)
	}
	return pages, nil
}

func newTemplateFuncs(assetDigest string) template.FuncMap {
	return template.FuncMap{
		"listAssetURLs":    func(pattern string) ([]string, error) { return listAssetURLs(assetDigest, pattern) },
		"dict":             buildDict,
		"formatNumber":     formatNumber,
		"getRimTypeLabel":  getRimTypeLabel,
		"getMaxImageBytes": func() int { return images.MaxUploadBytes },
		"formatCount":      formatCount,
		"formatRFC3339":    func(instant time.Time) string { return instant.UTC().Format(time.RFC3339) },
	}
}

// buildDict turns alternating keys and values into the named arguments of a partial.
func buildDict(pairs ...any) (map[string]any, error) {
	if len(pairs)%2 != 0 {
		return nil, fmt.Errorf("dict has %d arguments, expected an even count", len(pairs))
	}
	dict := make(map[string]any, len(pairs)/2)
	for index := 0; index < len(pairs); index += 2 {
		key, isString := pairs[index].(string)
		if !isString {
			return nil, fmt.Errorf("dict key %v is not a string", pairs[index])
		}
		dict[key] = pairs[index+1]
	}
	return dict, nil
}

// formatNumber formats an integer with thousands separators.
func formatNumber(number any) string {
	return message.NewPrinter(language.English).Sprintf("%d", number)
}

// formatCount returns, for example, "1 product" or "1,200 products".
func formatCount(count int, singular, plural string) string {
	if count == 1 {
		return "1 " + singular
	}
	return formatNumber(count) + " " + plural
}
