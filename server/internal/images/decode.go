package images

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"image/png"
	"io"
	"net/http"

	"github.com/bep/imagemeta"
	"golang.org/x/image/webp"
)

type codec struct {
	format       imagemeta.ImageFormat
	decodeConfig func(io.Reader) (image.Config, error)
	decode       func(io.Reader) (image.Image, error)
}

// codecs replaces image.Decode, which accepts every format that any linked package registers.
var codecs = map[string]codec{
	"image/jpeg": {imagemeta.JPEG, jpeg.DecodeConfig, jpeg.Decode},
	"image/png":  {imagemeta.PNG, png.DecodeConfig, png.Decode},
	"image/webp": {imagemeta.WebP, webp.DecodeConfig, decodeWebP},
}

// decodeImage checks the format and the declared dimensions before it allocates any pixels.
func decodeImage(content []byte) (image.Image, imagemeta.ImageFormat, error) {
	codec, isSupported := codecs[http.DetectContentType(content)]
	if !isSupported {
		return nil, 0, ErrUnsupportedFormat
	}
	config, err := codec.decodeConfig(bytes.NewReader(content))
	if err != nil {
		return nil, 0, fmt.Errorf("%w: %w", ErrCorrupt, err)
	}
	pixelCount := int64(config.Width) * int64(config.Height)
	if pixelCount == 0 {
		return nil, 0, ErrCorrupt
	}
	if pixelCount > MaxMegapixels*1_000_000 {
		return nil, 0, ErrTooManyPixels
	}
	decoded, err := codec.decode(bytes.NewReader(content))
	if err != nil {
		return nil, 0, fmt.Errorf("%w: %w", ErrCorrupt, err)
	}
	return decoded, codec.format, nil
}

// readOrientation returns the EXIF orientation of content, or 0 when it has none.
func readOrientation(content []byte, format imagemeta.ImageFormat) uint16 {
	var orientation uint16
	// Viewers ignore malformed metadata and show the pixels as stored, so a decode error is ignored here too.
	_, _ = imagemeta.Decode(imagemeta.Options{
		R:           bytes.NewReader(content),
		ImageFormat: format,
		Sources:     imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool {
			return tag.Namespace == "IFD0" && tag.Tag == "Orientation"
		},
		HandleTag: func(tag imagemeta.TagInfo) error {
			orientation, _ = tag.Value.(uint16)
			return imagemeta.ErrStopWalking
		},
	})
	return orientation
}
