package app

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"time"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/mysql"
)

const readinessTimeout = 2 * time.Second

func serveLiveness(w http.ResponseWriter, _ *http.Request) {
	writeProbeResult(w, http.StatusOK, "ok")
}

// newReadinessHandler checks only MySQL, because the phone's API works without the other services.
func newReadinessHandler(database *sqlx.DB, logger *slog.Logger) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), readinessTimeout)
		defer cancel()
		// The schema is dirty while the next release's migration runs, which must not take every instance out of service.
		if err := mysql.CheckSchema(ctx, database); err != nil && !errors.Is(err, mysql.ErrSchemaDirty) {
			logger.WarnContext(ctx, "not ready", "error", err)
			writeProbeResult(w, http.StatusServiceUnavailable, "not ready")
			return
		}
		writeProbeResult(w, http.StatusOK, "ok")
	}
}

func writeProbeResult(w http.ResponseWriter, status int, text string) {
	w.Header().Set("Content-Type", "text/plain; charset=utf-8")
	w.Header().Set("Cache-Control", "no-store")
	w.WriteHeader(status)
	_, _ = io.WriteString(w, text+"\n")
}
