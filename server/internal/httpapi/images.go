package httpapi

import (
	"bytes"
	"context"
	"errors"
	"net/http"
	"strconv"
	"time"

	"rimwise/server/api"
	"rimwise/server/internal/images"
)

// ImageReader is implemented by images.Service.
type ImageReader interface {
	GetRendition(ctx context.Context, key string) ([]byte, error)
}

// GetImage serves the phone-sized rendition of an image. Only a success may be cached.
func (s *Server) GetImage(w http.ResponseWriter, r *http.Request, key string) {
	w.Header().Set("Cache-Control", "no-store")
	rendition, err := s.Images.GetRendition(r.Context(), key)
	switch {
	case errors.Is(err, images.ErrNotFound):
		writeError(w, http.StatusNotFound, api.ErrorCodeNotFound, "No image has this key.")
	case err != nil:
		if r.Context().Err() == nil {
			s.Logger.ErrorContext(r.Context(), "read image", "key", key, "error", err)
		}
		writeError(w, http.StatusServiceUnavailable, api.ErrorCodeUnavailable, "Images are temporarily unavailable.")
	default:
		w.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
		w.Header().Set("ETag", strconv.Quote(key))
		w.Header().Set("X-Content-Type-Options", "nosniff")
		http.ServeContent(w, r, "", time.Time{}, bytes.NewReader(rendition))
	}
}
