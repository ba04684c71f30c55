package console

import (
	"io"
	"net/http"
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
