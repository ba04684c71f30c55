package images

import (
	"image"
	"io"
	"math"

	"golang.org/x/image/webp"
)

// decodeWebP corrects the range of lossy WebP. Its samples use the limited BT.601 range, but
// webp.Decode returns them as image.YCbCr, which is full range, so white would turn light grey.
func decodeWebP(reader io.Reader) (image.Image, error) {
	decoded, err := webp.Decode(reader)
	switch picture := decoded.(type) {
	case *image.YCbCr:
		expandToFullRange(picture)
	case *image.NYCbCrA:
		expandToFullRange(&picture.YCbCr)
	}
	return decoded, err
}

// expandToFullRange maps luma from 16–235, and chroma from 16–240, to 0–255.
func expandToFullRange(picture *image.YCbCr) {
	rescaleSamples(picture.Y, 16, 235)
	rescaleSamples(picture.Cb, 16, 240)
	rescaleSamples(picture.Cr, 16, 240)
}

func rescaleSamples(samples []uint8, low, high float64) {
	var table [256]uint8
	for value := range table {
		table[value] = uint8(min(255, max(0, math.Round((float64(value)-low)*255/(high-low)))))
	}
	for index, value := range samples {
		samples[index] = table[value]
	}
}
