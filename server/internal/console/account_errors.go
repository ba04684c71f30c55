package console

import (
	"errors"
	"fmt"
	"net/http"

	"rimwise/server/internal/account"
)

// accountMessage is the editor's wording of an error. An empty field makes it the form's alert.
type accountMessage struct {
	err    error
	status int
	field  string
	text   string
}

var accountMessages = []accountMessage{
	{account.ErrInvalidEmail, http.StatusUnprocessableEntity, "email", "Enter an email address, like name@example.com."},
	{account.ErrEmailTaken, http.StatusUnprocessableEntity, "email", "This person is already on the list."},
	{account.ErrPasswordTooShort, http.StatusUnprocessableEntity, "newPassword",
		fmt.Sprintf("Use at least %d characters.", account.MinPasswordLength)},
	{account.ErrPasswordTooLong, http.StatusUnprocessableEntity, "newPassword",
		fmt.Sprintf("Use at most %d characters. Accented letters and emoji count as two or more.", account.MaxPasswordBytes)},
	{account.ErrTooManyAttempts, http.StatusTooManyRequests, "",
		fmt.Sprintf("Too many attempts for this email. Try again in %.0f minutes.", account.AttemptWindow.Minutes())},
	{account.ErrLastActiveEditor, http.StatusConflict, "", "The last active editor can’t be deactivated. Invite someone else first."},
	{account.ErrNotInvited, http.StatusConflict, "", "This person no longer has an open invitation, so nothing was sent."},
	{account.ErrNotFound, http.StatusNotFound, "", "That editor doesn’t exist."},
	{account.ErrQueueUnavailable, http.StatusServiceUnavailable, "",
		"Email can’t be sent right now. Try again in a few minutes, or tell the person who runs your Rimwise server."},
}

// applyAccountError puts the wording of err on f and returns the response status.
// A page passes overrides for the errors that it words itself.
func (c *Console) applyAccountError(r *http.Request, f *form, err error, overrides ...accountMessage) int {
	message := accountMessage{status: http.StatusInternalServerError, text: "Something went wrong on our side. Try again in a moment."}
	for _, candidate := range append(overrides, accountMessages...) {
		if errors.Is(err, candidate.err) {
			message = candidate
			break
		}
	}
	if message.status >= http.StatusInternalServerError {
		c.logError(r, err)
	}
	if message.field == "" {
		f.Alert = message.text
	} else {
		f.Errors[message.field] = message.text
	}
	return message.status
}
