package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/jmoiron/sqlx"

	"rimwise/server/api/apitest"
	"rimwise/server/internal/catalog"
	"rimwise/server/internal/catalogsync"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/mysql/mysqltest"
	"rimwise/server/internal/vehicle"
)

type testServer struct {
	apitest.Client
	server   *Server
	database *sqlx.DB
	store    *mysql.CatalogStore
}

// startServer marks the test as parallel and serves the API from a new database. configure runs before the first request.
func startServer(t *testing.T, configure ...func(*Server)) *testServer {
	t.Helper()
	t.Parallel()
	return startServerOnDatabase(t, mysqltest.OpenDatabase(t), configure...)
}

func startServerOnDatabase(t *testing.T, database *sqlx.DB, configure ...func(*Server)) *testServer {
	t.Helper()
	logger := slog.New(slog.NewTextHandler(t.Output(), nil))
	store := mysql.NewCatalogStore(database)
	versions := catalogsync.NewVersionTracker(store.GetVersion)
	server := NewServer(Dependencies{
		Versions: versions,
		Payloads: catalogsync.NewPayloadCache(store, versions, logger),
		Vehicles: vehicle.NewService(fakeProvider{}, store.ListRuleTrims, logger),
		Logger:   logger,
	})
	for _, change := range configure {
		change(server)
	}

	var polling sync.WaitGroup
	polling.Go(func() { versions.Poll(t.Context()) })
	t.Cleanup(polling.Wait)

	router := chi.NewRouter()
	router.Use(middleware.ClientIPFromXFF("127.0.0.1/32"))
	server.RegisterRoutes(router)
	return &testServer{Client: serveHandler(t, router), server: server, database: database, store: store}
}

func serveHandler(t *testing.T, handler http.Handler) apitest.Client {
	httpServer := httptest.NewServer(handler)
	t.Cleanup(httpServer.Close)
	return apitest.Client{BaseURL: httpServer.URL}
}

func (s *testServer) applyBatch(t *testing.T, upserts catalog.Records, deletions ...catalog.Deletion) catalog.Version {
	t.Helper()
	batch := catalog.Batch{Editor: "editor@example.com", Upserts: upserts, Deletions: deletions}
	result, err := s.store.ApplyBatch(context.Background(), batch, catalog.ApplyOptions{})
	if err != nil {
		t.Fatalf("apply batch: %v", err)
	}
	return result.Version
}

// saveProducts publishes one version with a tool for each ID.
func (s *testServer) saveProducts(t *testing.T, ids ...string) catalog.Version {
	t.Helper()
	var records catalog.Records
	for _, id := range ids {
		records.Products = append(records.Products, catalog.Product{
			ID: id, PartNumber: id, Name: "Tool " + id, Line: catalog.LineA, Category: catalog.CategoryTool,
			Material: catalog.MaterialNone, BoxQty: 1, Active: true,
		})
	}
	return s.applyBatch(t, records)
}
