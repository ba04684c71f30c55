// Package app assembles the running server. The production and development entry points differ only in the Options
// that they pass.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"net/url"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/account"
	"rimwise/server/internal/catalogsync"
	"rimwise/server/internal/console"
	"rimwise/server/internal/httpapi"
	"rimwise/server/internal/images"
	"rimwise/server/internal/importer"
	"rimwise/server/internal/jobs"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/vehicle"
)

// Options are the outside systems and settings of a server.
type Options struct {
	// Database has the current schema.
	Database        *sqlx.DB
	VehicleProvider vehicle.Provider
	Mailer          account.Mailer
	ObjectStore     images.ObjectStore
	RedisURL        string

	PublicURL      string
	TrustedProxies []string
	SessionSecret  []byte
	// Logger comes from NewLogger, so that its records carry request IDs.
	Logger *slog.Logger
	// Middlewares run before every route of the public listener.
	Middlewares []func(http.Handler) http.Handler
}

// application holds the assembled parts that Run starts and stops.
type application struct {
	handler   http.Handler
	metrics   *metrics
	api       *httpapi.Server
	versions  *catalogsync.VersionTracker
	imports   *importer.JobRunner
	runWorker func(context.Context) error
}

func newApplication(options Options, queue *jobs.Queue) (*application, error) {
	publicURL, err := url.Parse(options.PublicURL)
	if err != nil {
		return nil, fmt.Errorf("parse PUBLIC_URL: %w", err)
	}
	logger := options.Logger
	store := mysql.NewCatalogStore(options.Database)
	versions := catalogsync.NewVersionTracker(store.GetVersion)
	imageService := images.NewService(options.ObjectStore, queue)
	accounts := account.NewService(account.Config{
		Store:         mysql.NewAccountStore(options.Database),
		Queue:         queue,
		Mailer:        options.Mailer,
		SessionSecret: options.SessionSecret,
		PublicURL:     options.PublicURL,
	})
	imports := importer.NewJobRunner(mysql.NewImportJobStore(options.Database), store, logger)
	editorConsole, err := console.New(console.Dependencies{
		Catalog:   store,
		Accounts:  accounts,
		Images:    imageService,
		Imports:   imports,
		Logger:    logger,
		PublicURL: publicURL,
	})
	if err != nil {
		return nil, fmt.Errorf("create console: %w", err)
	}
	api := httpapi.NewServer(httpapi.Dependencies{
		Versions: versions,
		Payloads: catalogsync.NewPayloadCache(store, versions, logger),
		Vehicles: vehicle.NewService(options.VehicleProvider, store.ListRuleTrims, logger),
		Images:   imageService,
		Logger:   logger,
	})
	metrics := newMetrics(options.Database, versions, api)

	router := chi.NewRouter()
	resolveClientIP := middleware.Maybe(selectClientIPResolver(options.TrustedProxies), needsClientIP)
	router.Use(observeRequests(logger, metrics), resolveClientIP, middleware.GetHead)
	router.Use(options.Middlewares...)
	router.Mount(console.BasePath, editorConsole.Handler())
	router.Get("/", http.RedirectHandler(console.BasePath, http.StatusFound).ServeHTTP)
	router.Get("/healthz", serveLiveness)
	router.Get("/readyz", newReadinessHandler(options.Database, logger))
	api.RegisterRoutes(router)

	return &application{
		handler:   router,
		metrics:   metrics,
		api:       api,
		versions:  versions,
		imports:   imports,
		runWorker: func(ctx context.Context) error { return queue.RunWorker(ctx, accounts, imageService) },
	}, nil
}

// needsClientIP exempts the catalog routes, which have most of the traffic and no per-client limit.
func needsClientIP(r *http.Request) bool {
	return r.URL.Path != "/catalog" && r.URL.Path != "/catalog/version"
}

// selectClientIPResolver returns a middleware that believes X-Forwarded-For only from trustedProxies.
func selectClientIPResolver(trustedProxies []string) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(trustedProxies...)
}
