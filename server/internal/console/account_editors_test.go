package console

import (
	"errors"
	"net/http"
	"net/url"
	"strings"
	"testing"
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
	assertEqual(t, server.signIn().inviteColleague().getColleagueStatus(), "Invited")
	colleague := server.newClient()

	colleague.postNewPassword("/invitation", server.outbox.GetLatestToken(t))

	assertEqual(t, colleague.get("/editors").getColleagueStatus(), "Active")
}

func TestInvalidInvitationKeepsTheTypedEmail(t *testing.T) {
	page := startServer(t).signIn().post("/editors", url.Values{"email": {"colleague@example"}})

	assertContains(t, page.getFieldError("email"), "Enter an email address")
	assertEqual(t, page.Find("#email").AttrOr("value", ""), "colleague@example")
}

func TestFailedDeliveryIsShownUntilAResendSucceeds(t *testing.T) {
	server := startServer(t)
	client := server.signIn()
	server.outbox.MailError = errors.New("connection refused")
	page := client.inviteColleague()
	assertEqual(t, page.getColleagueStatus(), "Invitation not delivered")
	assertContains(t, page.getText(".notice-warning"), "An email couldn’t be delivered")
	server.outbox.MailError = nil

	page = client.pressEditorButton("Resend")

	assertEqual(t, page.getColleagueStatus(), "Invited")
	assertEqual(t, page.getText(".notice-warning"), "")
}

func TestQueueOutageIsExplainedAndKeepsTheInvitation(t *testing.T) {
	server := startServer(t)
	server.outbox.QueueError = errors.New("connection refused")

	page := server.signIn().inviteColleague()

	assertEqual(t, page.Status, http.StatusServiceUnavailable)
	assertContains(t, page.getText("[role=alert]"), "email can’t be sent right now")
	assertEqual(t, page.getColleagueStatus(), "Invitation not delivered")
}

func TestDeactivatedColleagueIsSignedOutAndCanBeReactivated(t *testing.T) {
	server := startServer(t)
	client, colleague := server.signIn(), server.signInAs(testColleagueEmail)

	assertEqual(t, client.pressEditorButton("Deactivate").getColleagueStatus(), "Deactivated")
	assertEqual(t, colleague.get("/editors").Path, "/sign-in")
	assertEqual(t, client.pressEditorButton("Reactivate").getColleagueStatus(), "Active")
}

func TestDeactivatingTheLastActiveEditorIsRefused(t *testing.T) {
	page := startServer(t).signIn().post("/editors/1/deactivate", nil)

	assertEqual(t, page.Status, http.StatusConflict)
	assertContains(t, page.getText("[role=alert]"), "last active editor")
}
