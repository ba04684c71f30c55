package images

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"math"

	"github.com/bep/imagemeta"
	"golang.org/x/image/draw"
	"golang.org/x/image/math/f64"
)

const (
	// maxRenditionEdge, in pixels, covers the width of a 430 pt phone at 3x.
	maxRenditionEdge = 1400
	jpegQuality      = 85
	// maxOpaquePNGBytes separates diagrams, which stay sharp as PNG, from photographs.
	maxOpaquePNGBytes = 400 << 10
)

// orientationMatrices maps an EXIF orientation to the transform that makes the unit square upright.
var orientationMatrices = map[uint16]f64.Aff3{
	1: {1, 0, 0, 0, 1, 0},
	2: {-1, 0, 1, 0, 1, 0},
	3: {-1, 0, 1, 0, -1, 1},
	4: {1, 0, 0, 0, -1, 1},
	5: {0, 1, 0, 1, 0, 0},
	6: {0, -1, 1, 1, 0, 0},
	7: {0, -1, 1, -1, 0, 1},
	8: {0, 1, 0, -1, 0, 1},
}

// renderImage returns the rendition of original. It is encoded from pixels alone, so it has no metadata.
func renderImage(original []byte) ([]byte, error) {
	source, format, err := decodeImage(original)
	if err != nil {
		return nil, err
	}
	rendition := transformImage(source, readOrientation(original, format))

	var output bytes.Buffer
	isOpaque := rendition.Opaque()
	if format == imagemeta.PNG || !isOpaque {
		if err := png.Encode(&output, rendition); err != nil {
			return nil, err
		}
		if !isOpaque || output.Len() <= maxOpaquePNGBytes {
			return output.Bytes(), nil
		}
		output.Reset()
	}
	err = jpeg.Encode(&output, rendition, &jpeg.Options{Quality: jpegQuality})
	return output.Bytes(), err
}

// transformImage applies orientation and shrinks source to maxRenditionEdge in one pass.
func transformImage(source image.Image, orientation uint16) *image.RGBA {
	unit, isKnown := orientationMatrices[orientation]
	if !isKnown {
		unit = orientationMatrices[1]
	}
	sourceWidth, sourceHeight := float64(source.Bounds().Dx()), float64(source.Bounds().Dy())
	scale := min(1, maxRenditionEdge/max(sourceWidth, sourceHeight))
	width, height := max(1, math.Round(sourceWidth*scale)), max(1, math.Round(sourceHeight*scale))
	if swapsAxes := unit[0] == 0; swapsAxes {
		width, height = height, width
	}
	matrix := f64.Aff3{
		unit[0] * width / sourceWidth, unit[1] * width / sourceHeight, unit[2] * width,
		unit[3] * height / sourceWidth, unit[4] * height / sourceHeight, unit[5] * height,
	}
	destination := image.NewRGBA(image.Rect(0, 0, int(width), int(height)))
	draw.BiLinear.Transform(destination, matrix, source, source.Bounds(), draw.Src, nil)
	return destination
}
