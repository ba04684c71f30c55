package httpapi

import (
	"errors"
	"net/http"
	"strconv"

	"rimwise/server/api"
	"rimwise/server/internal/images"
)

// GetImage serves the phone-sized rendition of an image. Only a success may be cached.
func (s *Server) GetImage(w http.ResponseWriter, r *http.Request, key string) {
	rendition, err := s.Images.GetRendition(r.Context(), key)
	switch {
	case errors.Is(err, images.ErrNotFound):
		writeError(w, http.StatusNotFound, api.ErrorCodeNotFound, "no image has this key")
	case err != nil:
		if r.Context().Err() == nil {
			s.Logger.ErrorContext(r.Context(), "image read failed", "key", key, "error", err)
		}
		writeError(w, http.StatusServiceUnavailable, api.ErrorCodeUnavailable, "the image store is unavailable")
	default:
		w.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
		w.Header().Set("Content-Type", http.DetectContentType(rendition))
		w.Header().Set("Content-Length", strconv.Itoa(len(rendition)))
		w.Header().Set("X-Content-Type-Options", "nosniff")
		_, _ = w.Write(rendition) // It fails only when the client has disconnected.
	}
}
