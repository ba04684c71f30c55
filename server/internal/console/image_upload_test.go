package console

import (
	"bytes"
	"errors"
	"image"
	"image/png"
	"net/http"
	"net/url"
	"testing"

	"rimwise/server/internal/images"
	"rimwise/server/internal/images/imagestest"
	"rimwise/server/internal/testutil/assert"
)

func (c *testClient) uploadImage(content []byte) *testPage {
	c.t.Helper()
	return c.send(c.newRequest(http.MethodPost, "/images", content))
}

func encodeTestPNG(t *testing.T) []byte {
	t.Helper()
	var content bytes.Buffer
	assert.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 4, 4))))
	return content.Bytes()
}

func TestUploadedImageBecomesTheProductsPicture(t *testing.T) {
	_, client := startSeededServer(t)

	upload := client.uploadImage(encodeTestPNG(t))
	page := client.saveForm(zincWeightFormPath, url.Values{"imageUrl": {string(upload.Body)}})

	assert.Equal(t, upload.Status, http.StatusCreated)
	assert.Equal(t, page.Find(".image-frame img").AttrOr("src", ""), string(upload.Body))
}

func TestUploadOfAnotherFileTypeNamesTheAcceptedTypes(t *testing.T) {
	page := startServer(t).signIn().uploadImage([]byte("%PDF-1.7"))

	assert.Equal(t, page.Status, http.StatusUnprocessableEntity)
	assert.Contains(t, string(page.Body), "JPEG, PNG or WebP")
}

func TestUploadDuringAStorageOutageTellsTheEditor(t *testing.T) {
	backend := imagestest.NewBackend()
	backend.StoreError = errors.New("connection refused")
	server := startServer(t, func(dependencies *Dependencies) { dependencies.Images = images.NewService(backend, backend) })

	page := server.signIn().uploadImage(encodeTestPNG(t))

	assert.Equal(t, page.Status, http.StatusServiceUnavailable)
	assert.Contains(t, string(page.Body), "can’t be reached")
}
