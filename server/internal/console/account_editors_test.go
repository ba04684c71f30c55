package console

import (
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"rimwise/server/internal/testutil/assert"
)

const testColleagueEmail = "colleague@example.com"

func (c *testClient) inviteColleague() *testPage {
	c.t.Helper()
	return c.post("/editors", url.Values{"email": {testColleagueEmail}})
}

// pressEditorButton submits the button on the editors page whose label starts with labelPrefix.
func (c *testClient) pressEditorButton(labelPrefix string) *testPage {
	c.t.Helper()
	action := c.get("/editors").Find(`button[aria-label^="`+labelPrefix+`"]`).AttrOr("formaction", "")
	return c.post(strings.TrimPrefix(action, BasePath), nil)
}

func (p *testPage) getColleagueStatus() string {
	return p.getText(`tr:contains("` + testColleagueEmail + `") td .badge`)
}

func TestInvitedColleagueBecomesActiveByChoosingAPassword(t *testing.T) {
	server := startServer(t)
	assert.Equal(t, server.signIn().inviteColleague().getColleagueStatus(), "Invited")
	colleague := server.newClient()

	colleague.postNewPassword("/invitation", server.outbox.GetLatestToken(t))

	assert.Equal(t, colleague.get("/editors").getColleagueStatus(), "Active")
}

func TestInvalidInvitationKeepsTheTypedEmail(t *testing.T) {
	page := startServer(t).signIn().post("/editors", url.Values{"email": {"colleague@example"}})

	assert.Contains(t, page.getFieldError("email"), "Enter an email address")
	assert.Equal(t, page.Find("#email").AttrOr("value", ""), "colleague@example")
}

func TestFailedDeliveryIsShownUntilAResendSucceeds(t *testing.T) {
	server := startServer(t)
	client := server.signIn()
	server.outbox.MailError = errors.New("connection refused")
	page := client.inviteColleague()
	assert.Equal(t, page.getColleagueStatus(), "Invitation not delivered")
	assert.Contains(t, page.getText(".notice-warning"), "An email couldn’t be delivered")
	server.outbox.MailError = nil

	page = client.pressEditorButton("Resend")

	assert.Equal(t, page.getColleagueStatus(), "Invited")
	assert.Equal(t, page.getText(".notice-warning"), "")
}

func TestQueueOutageIsExplainedAndKeepsTheInvitation(t *testing.T) {
	server := startServer(t)
	server.outbox.QueueError = errors.New("connection refused")

	page := server.signIn().inviteColleague()

	assert.Equal(t, page.Status, http.StatusServiceUnavailable)
	assert.Contains(t, page.getText("[role=alert]"), "email can’t be sent right now")
	assert.Equal(t, page.getColleagueStatus(), "Invitation not delivered")
}

func TestDeactivatedColleagueIsSignedOutAndCanBeReactivated(t *testing.T) {
	server := startServer(t)
	client, colleague := server.signIn(), server.signInAs(testColleagueEmail)

	assert.Equal(t, client.pressEditorButton("Deactivate").getColleagueStatus(), "Deactivated")
	assert.Equal(t, colleague.get("/editors").Path, "/sign-in")
	assert.Equal(t, client.pressEditorButton("Reactivate").getColleagueStatus(), "Active")
}

func TestDeactivatingTheLastActiveEditorIsRefused(t *testing.T) {
	server := startServer(t)
	client := server.signIn()
	editors, err := server.Accounts.ListEditors(t.Context())
	assert.NoError(t, err)

	page := client.post(fmt.Sprintf("/editors/%d/deactivate", editors[0].ID), nil)

	assert.Equal(t, page.Status, http.StatusConflict)
	assert.Contains(t, page.getText("[role=alert]"), "last active editor")
}
