package app

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"sync/atomic"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"rimwise/server/internal/httpapi"
)

// highVolumeRoutes are requested by every phone launch or by probes. Their successes are logged at debug level only.
var highVolumeRoutes = map[string]bool{
	"/catalog/version": true, "/catalog": true, "/catalog/events": true, "/healthz": true, "/readyz": true,
}

// observeRequests returns a middleware that assigns a request ID, recovers from panics, and records each request in
// the log and the metrics. It logs the route pattern and never the URL, which can hold a token or a misplaced VIN.
func observeRequests(logger *slog.Logger, metrics *metrics) func(http.Handler) http.Handler {
	requestIDPrefix := rand.Text()[:8] + "-"
	var requestCount atomic.Int64

	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			startedAt := time.Now()
			requestID := requestIDPrefix + strconv.FormatInt(requestCount.Add(1), 10)
			w.Header().Set("X-Request-Id", requestID)
			ctx := context.WithValue(r.Context(), middleware.RequestIDKey, requestID)
			writer := middleware.NewWrapResponseWriter(w, r.ProtoMajor)

			serveWithRecovery(next, writer, r.WithContext(ctx), logger)

			route := cmp.Or(chi.RouteContext(ctx).RoutePattern(), "unmatched")
			status := getStatus(writer, r)
			duration := time.Since(startedAt)
			metrics.recordRequest(route, status, duration)

			level := slog.LevelInfo
			if status < http.StatusBadRequest && highVolumeRoutes[route] {
				level = slog.LevelDebug
			}
			if logger.Enabled(ctx, level) {
				logger.Log(ctx, level, "request", "method", r.Method, "route", route, "status", status,
					"bytes", writer.BytesWritten(), "duration_ms", duration.Milliseconds())
			}
		})
	}
}

// getStatus also covers the responses for which the handler wrote no status.
func getStatus(writer middleware.WrapResponseWriter, r *http.Request) int {
	switch {
	case writer.Status() != 0:
		return writer.Status()
	case r.Header.Get("Upgrade") != "":
		return http.StatusSwitchingProtocols
	default:
		return http.StatusOK
	}
}

func serveWithRecovery(next http.Handler, writer middleware.WrapResponseWriter, r *http.Request, logger *slog.Logger) {
	defer func() {
		cause := recover()
		if cause == nil {
			return
		}
		if err, _ := cause.(error); !errors.Is(err, http.ErrAbortHandler) {
			logger.ErrorContext(r.Context(), "handler panicked", "cause", cause, "stack", string(debug.Stack()))
			if writer.Status() == 0 {
				httpapi.WriteInternalError(writer)
				return
			}
		}
		panic(http.ErrAbortHandler) // Closing the connection keeps a partial body from appearing complete.
	}()
	next.ServeHTTP(writer, r)
}
