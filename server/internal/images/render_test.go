package images_test

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"math/rand/v2"
	"os"
	"slices"
	"testing"

	"rimwise/server/internal/images/imagestest"
	"rimwise/server/internal/testutil/assert"
)

const privateMetadata = "GPS 51.5007 N 0.1246 W"

// getRendition uploads content and reads it back before any job has run.
func getRendition(t *testing.T, content []byte) []byte {
	t.Helper()
	service, _ := newService()
	rendition, err := service.GetRendition(t.Context(), uploadImage(t, service, content))
	assert.NoError(t, err)
	return rendition
}

func decodeRendition(t *testing.T, content []byte) (picture image.Image, format string) {
	t.Helper()
	picture, format, err := image.Decode(bytes.NewReader(getRendition(t, content)))
	assert.NoError(t, err)
	return picture, format
}

// createMarkedPicture returns a black 48 × 32 picture with a white top-left corner.
func createMarkedPicture() image.Image {
	picture := image.NewGray(image.Rect(0, 0, 48, 32))
	draw.Draw(picture, image.Rect(0, 0, 8, 8), image.White, image.Point{}, draw.Src)
	return picture
}

// createEXIF returns a big-endian TIFF structure with one Orientation tag, followed by privateMetadata.
func createEXIF(orientation byte) []byte {
	return slices.Concat([]byte("MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00"),
		[]byte{orientation, 0, 0, 0, 0, 0, 0}, []byte(privateMetadata))
}

func createJPEGWithEXIF(t *testing.T, exif []byte) []byte {
	var content bytes.Buffer
	assert.NoError(t, jpeg.Encode(&content, createMarkedPicture(), nil))
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(exif)+8))
	return slices.Concat(content.Bytes()[:2], segmentHeader, []byte("Exif\x00\x00"), exif, content.Bytes()[2:])
}

func createPNGWithEXIF(t *testing.T, exif []byte) []byte {
	const headerLength = 33
	content := imagestest.EncodePNG(t, createMarkedPicture())
	body := append([]byte("eXIf"), exif...)
	chunk := append(binary.BigEndian.AppendUint32(nil, uint32(len(exif))), body...)
	chunk = binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(body))
	return slices.Concat(content[:headerLength], chunk, content[headerLength:])
}

var exifEncoders = map[string]func(*testing.T, []byte) []byte{"JPEG": createJPEGWithEXIF, "PNG": createPNGWithEXIF}

func TestRenditionIsUpright(t *testing.T) {
	landscape, portrait := image.Pt(48, 32), image.Pt(32, 48)
	cases := map[byte]struct{ expectedSize, expectedMark image.Point }{
		1: {landscape, image.Pt(2, 2)},
		2: {landscape, image.Pt(45, 2)},
		3: {landscape, image.Pt(45, 29)},
		4: {landscape, image.Pt(2, 29)},
		5: {portrait, image.Pt(2, 2)},
		6: {portrait, image.Pt(29, 2)},
		7: {portrait, image.Pt(29, 45)},
		8: {portrait, image.Pt(2, 45)},
		9: {landscape, image.Pt(2, 2)}, // Not a defined orientation.
	}
	for format, encode := range exifEncoders {
		for orientation, testCase := range cases {
			t.Run(fmt.Sprintf("%s orientation %d", format, orientation), func(t *testing.T) {
				picture, _ := decodeRendition(t, encode(t, createEXIF(orientation)))

				red, _, _, _ := picture.At(testCase.expectedMark.X, testCase.expectedMark.Y).RGBA()
				assert.Equal(t, picture.Bounds().Size(), testCase.expectedSize)
				assert.Equal(t, red > 0xe000, true)
			})
		}
	}
}

func TestRenditionHasNoMetadata(t *testing.T) {
	for _, encode := range exifEncoders {
		rendition := getRendition(t, encode(t, createEXIF(1)))

		assert.Equal(t, bytes.Contains(rendition, []byte(privateMetadata)), false)
	}
}

func TestMalformedMetadataIsIgnored(t *testing.T) {
	picture, _ := decodeRendition(t, createJPEGWithEXIF(t, []byte("MM\x00\x2a\xff\xff\xff\xff")))

	assert.Equal(t, picture.Bounds().Size(), image.Pt(48, 32))
}

func TestLargePictureShrinksToPhoneSize(t *testing.T) {
	for size, expected := range map[image.Point]image.Point{{2800, 200}: {1400, 100}, {1, 5000}: {1, 1400}} {
		picture, _ := decodeRendition(t, imagestest.CreatePNG(t, size.X, size.Y))

		assert.Equal(t, picture.Bounds().Size(), expected)
	}
}

func TestRenditionIsPNGOnlyForTransparencyOrADiagram(t *testing.T) {
	noise := image.NewGray(image.Rect(0, 0, 700, 700))
	_, _ = rand.NewChaCha8([32]byte{}).Read(noise.Pix)
	cases := map[string]struct {
		content  []byte
		expected string
	}{
		"diagram PNG":      {imagestest.EncodePNG(t, createMarkedPicture()), "png"},
		"photographic PNG": {imagestest.EncodePNG(t, noise), "jpeg"},
		"opaque WebP":      {readFile(t, "testdata/opaque.webp"), "jpeg"},
		"transparent WebP": {readFile(t, "testdata/transparent.webp"), "png"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, actual := decodeRendition(t, testCase.content)

			assert.Equal(t, actual, testCase.expected)
		})
	}
}

func readFile(t *testing.T, path string) []byte {
	t.Helper()
	content, err := os.ReadFile(path)
	assert.NoError(t, err)
	return content
}

func TestLossyWebPKeepsItsColors(t *testing.T) {
	picture, _ := decodeRendition(t, readFile(t, "testdata/opaque.webp"))

	// The file is pure red.
	actual := color.RGBAModel.Convert(picture.At(24, 16)).(color.RGBA)
	if actual.R < 250 || actual.G > 5 || actual.B > 5 {
		t.Errorf("actual color %v, expected within 5 of {255 0 0}", actual)
	}
}
