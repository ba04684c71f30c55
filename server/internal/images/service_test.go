package images_test

import (
	"bytes"
	"encoding/binary"
	"errors"
	"hash/crc32"
	"image"
	"image/gif"
	"path"
	"testing"

	"rimwise/server/internal/images"
	"rimwise/server/internal/images/imagestest"
	"rimwise/server/internal/testutil/assert"
)

var errOutage = errors.New("connection refused")

func newService() (*images.Service, *imagestest.Backend) {
	backend := imagestest.NewBackend()
	return images.NewService(backend, backend), backend
}

func uploadImage(t *testing.T, service *images.Service, content []byte) (key string) {
	t.Helper()
	url, err := service.Upload(t.Context(), bytes.NewReader(content))
	assert.NoError(t, err)
	return path.Base(url)
}

// createPNGHeader returns a small PNG whose IHDR chunk declares width and height.
func createPNGHeader(t *testing.T, width, height uint32) []byte {
	content := imagestest.CreatePNG(t, 1, 1)
	binary.BigEndian.PutUint32(content[16:], width)
	binary.BigEndian.PutUint32(content[20:], height)
	binary.BigEndian.PutUint32(content[29:], crc32.ChecksumIEEE(content[12:29]))
	return content
}

func padToSize(content []byte, byteCount int) []byte {
	return append(bytes.Clone(content), make([]byte, byteCount-len(content))...)
}

func TestUploadRefusesInvalidContentAndStoresNothing(t *testing.T) {
	valid := imagestest.CreatePNG(t, 200, 200)
	var gifContent bytes.Buffer
	assert.NoError(t, gif.Encode(&gifContent, image.NewGray(image.Rect(0, 0, 4, 4)), nil))
	cases := map[string]struct {
		content  []byte
		expected error
	}{
		"empty":              {nil, images.ErrUnsupportedFormat},
		"SVG":                {[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), images.ErrUnsupportedFormat},
		"GIF":                {gifContent.Bytes(), images.ErrUnsupportedFormat},
		"truncated":          {valid[:len(valid)-30], images.ErrCorrupt},
		"over 40 megapixels": {createPNGHeader(t, 8000, 5001), images.ErrTooManyPixels},
		"over 10 MB":         {padToSize(valid, 10<<20+1), images.ErrTooManyBytes},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			service, backend := newService()

			_, actual := service.Upload(t.Context(), bytes.NewReader(testCase.content))

			assert.ErrorIs(t, actual, testCase.expected)
			assert.Equal(t, len(backend.Objects), 0)
		})
	}
}

func TestUploadAcceptsExactly10MB(t *testing.T) {
	service, backend := newService()

	key := uploadImage(t, service, padToSize(imagestest.CreatePNG(t, 1, 1), 10<<20))

	assert.Equal(t, len(backend.Objects["originals/"+key]), 10<<20)
}

func TestKeyDependsOnlyOnContent(t *testing.T) {
	service, _ := newService()

	key := uploadImage(t, service, imagestest.CreatePNG(t, 1, 1))

	assert.Equal(t, uploadImage(t, service, imagestest.CreatePNG(t, 1, 1)) == key, true)
	assert.Equal(t, uploadImage(t, service, imagestest.CreatePNG(t, 2, 1)) == key, false)
}

func TestQueuedJobStoresTheRendition(t *testing.T) {
	service, backend := newService()
	key := uploadImage(t, service, imagestest.CreatePNG(t, 1, 1))

	assert.NoError(t, service.PrepareRendition(t.Context(), backend.QueuedKeys[0]))

	assert.Equal(t, len(backend.Objects["images/"+key]) > 0, true)
}

func TestUploadNamesTheServiceThatIsDown(t *testing.T) {
	service, backend := newService()
	content := imagestest.CreatePNG(t, 1, 1)

	backend.QueueError = errOutage
	_, err := service.Upload(t.Context(), bytes.NewReader(content))
	assert.ErrorIs(t, err, images.ErrQueueUnavailable)

	backend.StoreError = errOutage
	_, err = service.Upload(t.Context(), bytes.NewReader(content))
	assert.ErrorIs(t, err, images.ErrStoreUnavailable)
}

func TestKeyCannotNameAnOriginal(t *testing.T) {
	service, backend := newService()
	// The outage makes any call to the store visible as a different error.
	backend.StoreError = errOutage

	for _, key := range []string{"../originals/abc", "..", "a/b", ""} {
		_, err := service.GetRendition(t.Context(), key)

		assert.ErrorIs(t, err, images.ErrNotFound)
	}
}
