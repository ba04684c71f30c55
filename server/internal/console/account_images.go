package console

import (
	"errors"
	"fmt"
	"net/http"

	"rimwise/server/internal/images"
)

// describeImageError returns the editor's wording and the response status for an error from Images.Upload.
func describeImageError(err error) (message string, status int) {
	switch {
	case errors.Is(err, images.ErrUnsupportedFormat):
		return "Choose a JPEG, PNG or WebP picture.", http.StatusUnprocessableEntity
	case errors.Is(err, images.ErrCorrupt):
		return "This picture is damaged, incomplete or animated. Save it again as a JPEG or PNG.", http.StatusUnprocessableEntity
	case errors.Is(err, images.ErrTooManyBytes):
		return fmt.Sprintf("This picture is over %d MB. Choose a smaller file.", images.MaxUploadBytes>>20), http.StatusRequestEntityTooLarge
	case errors.Is(err, images.ErrTooManyPixels):
		return fmt.Sprintf("This picture is over %d megapixels. Choose a smaller one.", images.MaxMegapixels), http.StatusUnprocessableEntity
	case errors.Is(err, images.ErrStoreUnavailable):
		return "Picture storage can’t be reached right now. Try again later, or save without the new picture.", http.StatusServiceUnavailable
	case errors.Is(err, images.ErrQueueUnavailable):
		return "Pictures can’t be processed right now. Try again later, or save without the new picture.", http.StatusServiceUnavailable
	default:
		return "The picture couldn’t be uploaded. Choose it again and retry.", http.StatusInternalServerError
	}
}
