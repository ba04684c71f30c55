// Package console serves the catalog editors' web console as server-rendered HTML.
package console

import (
	"fmt"
	"html/template"
	"log/slog"
	"net/url"

	"rimwise/server/internal/account"
	"rimwise/server/internal/images"
	"rimwise/server/internal/importer"
	"rimwise/server/internal/mysql"
)

// BasePath is the path at which the caller mounts Console.Handler.
const BasePath = "/console"

// Dependencies are the services and settings that the console uses.
type Dependencies struct {
	Catalog  *mysql.CatalogStore
	Accounts *account.Service
	Images   *images.Service
	Imports  *importer.JobRunner
	Logger   *slog.Logger
	// PublicURL is the server's external address. Cookies are Secure when its scheme is https.
	PublicURL *url.URL
}

// Console holds the dependencies and the parsed templates that its handlers share.
type Console struct {
	Dependencies
	pages       map[string]*template.Template
	assetDigest string
}

// New parses the embedded templates and returns a Console.
func New(dependencies Dependencies) (*Console, error) {
	assetDigest, err := computeAssetDigest()
	if err != nil {
		return nil, fmt.Errorf("compute asset digest: %w", err)
	}
	pages, err := parsePages(newTemplateFuncs(assetDigest))
	if err != nil {
		return nil, fmt.Errorf("parse templates: %w", err)
	}
	return &Console{Dependencies: dependencies, pages: pages, assetDigest: assetDigest}, nil
}

func (c *Console) usesHTTPS() bool {
	return c.PublicURL.Scheme == "https"
}
