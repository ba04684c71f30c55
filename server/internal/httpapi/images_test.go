package httpapi

import (
	"bytes"
	"errors"
	"net/http"
	"testing"

	"rimwise/server/api"
	"rimwise/server/api/apitest"
	"rimwise/server/internal/images"
	"rimwise/server/internal/images/imagestest"
	"rimwise/server/internal/testutil/assert"
)

// startServerWithImage uploads a PNG followed by trailer. The rendition job does not run.
func startServerWithImage(t *testing.T, trailer string) (server *testServer, backend *imagestest.Backend, imagePath string) {
	t.Helper()
	backend = imagestest.NewBackend()
	service := images.NewService(backend, backend)
	imagePath, err := service.Upload(t.Context(), bytes.NewReader(append(imagestest.CreatePNG(t, 8, 8), trailer...)))
	if err != nil {
		t.Fatal(err)
	}
	return startServer(t, func(server *Server) { server.Images = service }), backend, imagePath
}

func TestNewImageIsServedAtOnceAsImmutable(t *testing.T) {
	server, _, imagePath := startServerWithImage(t, "")

	response := server.Get(t, imagePath)

	assert.Equal(t, response.Status, http.StatusOK)
	assert.Equal(t, response.Header.Get("Content-Type"), "image/png")
	assert.Equal(t, response.Header.Get("Cache-Control"), "public, max-age=31536000, immutable")
}

func TestOriginalImageIsNotServed(t *testing.T) {
	server, _, imagePath := startServerWithImage(t, "private trailer")

	response := server.Get(t, imagePath)

	assert.Equal(t, bytes.HasPrefix(response.Body, []byte("\x89PNG")), true)
	assert.Equal(t, bytes.Contains(response.Body, []byte("private trailer")), false)
}

func TestUnknownImageIsNotFound(t *testing.T) {
	server, _, _ := startServerWithImage(t, "")

	apitest.AssertError(t, server.Get(t, "/images/unknown"), http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestImageStoreOutageIsUnavailable(t *testing.T) {
	server, backend, imagePath := startServerWithImage(t, "")
	backend.StoreError = errors.New("connection refused")

	apitest.AssertError(t, server.Get(t, imagePath), http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}
