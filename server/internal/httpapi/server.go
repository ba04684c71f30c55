// Package httpapi implements the phone's HTTP API, which api/openapi.yaml defines.
package httpapi

import (
	"log/slog"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/httprate"

	"rimwise/server/api"
	"rimwise/server/internal/catalogsync"
	"rimwise/server/internal/images"
	"rimwise/server/internal/vehicle"
)

// Dependencies are the services that the API uses.
type Dependencies struct {
	Versions *catalogsync.VersionTracker
	Payloads *catalogsync.PayloadCache
	Vehicles *vehicle.Service
	Images   *images.Service
	Logger   *slog.Logger
}

// Server implements api.ServerInterface.
type Server struct {
	Dependencies
	events        *eventStreams
	lookupLimiter *httprate.RateLimiter
}

// NewServer returns a Server.
func NewServer(dependencies Dependencies) *Server {
	return &Server{
		Dependencies:  dependencies,
		events:        newEventStreams(maxEventStreams),
		lookupLimiter: newLookupLimiter(),
	}
}

// RegisterRoutes adds the API to router, which must resolve the client's address with one of chi's ClientIPFrom
// middlewares.
func (s *Server) RegisterRoutes(router chi.Router) {
	api.HandlerWithOptions(s, api.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: writeParameterError})
	writeNotFound := func(w http.ResponseWriter, _ *http.Request) {
		writeError(w, http.StatusNotFound, api.ErrorCodeNotFound, "no operation has this method and path")
	}
	router.NotFound(writeNotFound)
	router.MethodNotAllowed(writeNotFound)
}

// CountEventStreams returns the number of open WebSockets.
func (s *Server) CountEventStreams() int {
	return int(s.events.count.Load())
}

// CloseEventStreams closes the WebSockets, which http.Server.Shutdown leaves open, and refuses new ones.
func (s *Server) CloseEventStreams() {
	s.events.closeAll()
}
