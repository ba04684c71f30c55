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
)

func (c *testClient) uploadImage(content []byte) *testPage {
	c.t.Helper()
	return c.send(c.newRequest(http.MethodPost, "/images", content))
}

func encodeTestPNG(t *testing.T) []byte {
	t.Helper()
	var content bytes.Buffer
	requireNoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 4, 4))))
	return content.Bytes()
}

func TestUploadedImageBecomesTheProductsPicture(t *testing.T) {
	_, client := startSeededServer(t)

	upload := client.uploadImage(encodeTestPNG(t))
	page := client.saveForm(zincWeightFormPath, url.Values{"imageUrl": {string(upload.Body)}})

	assertEqual(t, upload.Status, http.StatusCreated)
	assertEqual(t, page.Find(".image-frame img").AttrOr("src", ""), string(upload.Body))
}

func TestUploadOfAnotherFileTypeNamesTheAcceptedTypes(t *testing.T) {
	page := startServer(t).signIn().uploadImage([]byte("%PDF-1.7"))

	assertEqual(t, page.Status, http.StatusUnprocessableEntity)
	assertContains(t, string(page.Body), "JPEG, PNG or WebP")
}

func TestUploadDuringAStorageOutageTellsTheEditor(t *testing.T) {
	backend := imagestest.NewBackend()
	backend.StoreError = errors.New("connection refused")
	server := startServer(t, func(dependencies *Dependencies) { dependencies.Images = images.NewService(backend, backend) })

	page := server.signIn().uploadImage(encodeTestPNG(t))

	assertEqual(t, page.Status, http.StatusServiceUnavailable)
	assertContains(t, string(page.Body), "can’t be reached")
}
