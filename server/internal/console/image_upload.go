package console

import (
	"errors"
	"fmt"
	"io"
	"net/http"

	"rimwise/server/internal/images"
)

// imageURLField is the hidden field in which the "imageField" partial keeps the result of an upload.
const imageURLField = "imageUrl"

// uploadImage stores the request body as an image. It responds in plain text with the image's URL, or with a message
// for the editor. The upload is separate from the record's form, so its failure cannot affect what was typed.
func (c *Console) uploadImage(w http.ResponseWriter, r *http.Request) {
	imageURL, err := c.Images.Upload(r.Context(), r.Body)
	if err != nil {
		message, status := describeImageError(err)
		if status >= http.StatusInternalServerError {
			c.logError(r, err)
		}
		http.Error(w, message, status)
		return
	}
	w.Header().Set("Content-Type", "text/plain; charset=utf-8")
	w.WriteHeader(http.StatusCreated)
	_, _ = io.WriteString(w, imageURL) // A write error means that the client disconnected.
}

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
