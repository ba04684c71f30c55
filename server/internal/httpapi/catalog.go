package httpapi

import (
	"net/http"
	"strconv"
	"strings"
	"unicode/utf8"

	"rimwise/server/api"
	"rimwise/server/internal/catalog"
)

const maxRevisionIDLength = 64

// GetCatalogVersion implements GET /catalog/version.
func (s *Server) GetCatalogVersion(w http.ResponseWriter, r *http.Request) {
	state, err := s.Versions.GetRecent(r.Context())
	if err != nil {
		s.writeServiceError(w, r, err)
		return
	}
	if respondIfNotModified(w, r, state.ETag) {
		return
	}
	w.Header().Set("Content-Type", jsonContentType)
	_, _ = w.Write(state.JSON)
}

// GetCatalog implements GET /catalog.
func (s *Server) GetCatalog(w http.ResponseWriter, r *http.Request, params api.GetCatalogParams) {
	if params.Since < 0 {
		writeInvalidInput(w, "since must not be negative")
		return
	}
	if !utf8.ValidString(params.RevisionID) || utf8.RuneCountInString(params.RevisionID) > maxRevisionIDLength {
		writeInvalidInput(w, "revisionId must be at most 64 characters")
		return
	}
	payload, err := s.Payloads.Get(r.Context(), catalog.Version{Number: params.Since, RevisionID: params.RevisionID})
	if err != nil {
		s.writeServiceError(w, r, err)
		return
	}

	header := w.Header()
	header.Add("Vary", "Accept-Encoding")
	if respondIfNotModified(w, r, payload.ETag) {
		return
	}
	header.Set("Content-Type", jsonContentType)
	// Content-Length lets the client detect a truncated body, so write errors need no handling.
	if acceptsGzip(r) {
		header.Set("Content-Encoding", "gzip")
		header.Set("Content-Length", strconv.Itoa(payload.GzipLength))
		writeCorked(r.Context(), func() { _ = payload.WriteGzip(w) })
		return
	}
	header.Set("Content-Length", strconv.Itoa(payload.JSONLength))
	_ = payload.WriteJSON(w)
}

// respondIfNotModified sets the cache headers for etag, which is weak. It answers 304 and returns true if the
// request's If-None-Match contains etag.
func respondIfNotModified(w http.ResponseWriter, r *http.Request, etag string) bool {
	w.Header().Set("Etag", etag)
	w.Header().Set("Cache-Control", cacheWithRevalidation)
	for candidate := range strings.SplitSeq(strings.Join(r.Header["If-None-Match"], ","), ",") {
		candidate = strings.TrimPrefix(strings.TrimSpace(candidate), "W/")
		if candidate == "*" || candidate == strings.TrimPrefix(etag, "W/") {
			w.WriteHeader(http.StatusNotModified)
			return true
		}
	}
	return false
}

func acceptsGzip(r *http.Request) bool {
	for coding := range strings.SplitSeq(strings.Join(r.Header["Accept-Encoding"], ","), ",") {
		name, parameter, hasParameter := strings.Cut(strings.ToLower(coding), ";")
		if strings.TrimSpace(name) != "gzip" {
			continue
		}
		if !hasParameter {
			return true
		}
		quality, err := strconv.ParseFloat(strings.TrimPrefix(strings.TrimSpace(parameter), "q="), 64)
		return err == nil && quality > 0
	}
	return false
}
