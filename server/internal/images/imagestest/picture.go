package imagestest

import (
	"bytes"
	"image"
	"image/png"
	"testing"
)

// EncodePNG returns picture as a PNG file.
func EncodePNG(t testing.TB, picture image.Image) []byte {
	t.Helper()
	var content bytes.Buffer
	if err := png.Encode(&content, picture); err != nil {
		t.Fatalf("encode PNG: %v", err)
	}
	return content.Bytes()
}

// CreatePNG returns a black PNG file of the given size.
func CreatePNG(t testing.TB, width, height int) []byte {
	t.Helper()
	return EncodePNG(t, image.NewGray(image.Rect(0, 0, width, height)))
}
