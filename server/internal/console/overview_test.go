package console

import (
	"net/url"
	"strings"
	"testing"

	"rimwise/server/internal/testutil/assert"
)

func TestOverviewOfAnEmptyCatalogShowsOnlyTheSetupSteps(t *testing.T) {
	page := startServer(t).signIn().get("/")

	assert.Equal(t, page.Find(".setup-steps li").Length(), 5)
	assert.Equal(t, page.Find(".setup-steps .badge, .stats, .issues").Length(), 0)
}

func TestOverviewMarksACompletedSetupStep(t *testing.T) {
	client := startServer(t).signIn()

	client.saveForm("/manufacturer", url.Values{"name": {"Example Weights"}})

	assert.Equal(t, client.get("/").getText(".setup-steps li:has(.badge) strong"), "Name your company and its two product lines")
}

func TestSetupStepsStayUntilThereIsAContact(t *testing.T) {
	_, client := startSeededServer(t)

	client.submitForm(client.get("/contacts/delete?id=order-desk"), nil)

	assert.Equal(t, client.get("/").getText(".setup-steps li:not(:has(.badge)) strong"), "Add a contact for orders")
}

func TestOverviewOfAFilledCatalogShowsItsVersionAndSize(t *testing.T) {
	_, client := startSeededServer(t)

	page := client.get("/")

	assert.Equal(t, page.getText(".version-badge"), "Catalog version 2")
	assert.Equal(t, page.listTexts(".stat strong"), []string{"2", "2", "2", "1"})
	assert.Equal(t, page.Find(".setup-steps").Length(), 0)
}

func TestEachOverviewIssueLinksToTheRecordsItCounts(t *testing.T) {
	_, client := startSeededServer(t)
	client.saveForm(zincWeightFormPath, url.Values{"imageUrl": {""}})
	client.saveForm("/fitment/edit?id=f150-rule", url.Values{"productIds": {"hammer"}})

	var actual []string
	for _, link := range client.get("/").Find(".issues a").EachIter() {
		list := client.get(strings.TrimPrefix(link.AttrOr("href", ""), BasePath))
		actual = append(actual, link.Find(".badge").Text()+": "+list.getText(".row-link"))
	}

	assert.Equal(t, actual, []string{"None: ", "1: Ford F-150", "1: FS-HAMMER", "2: AZ-MC125 FS-HAMMER"})
}

func TestOverviewAndHistorySayWhoChangedWhat(t *testing.T) {
	_, client := startSeededServer(t)

	client.saveForm(orderDeskFormPath, url.Values{"region": {"West"}})

	for _, actual := range []string{client.get("/").listTexts(".recent-changes li")[0], client.get("/history").listTexts("tbody tr")[0]} {
		assert.Contains(t, actual, "contact Order desk")
		assert.Contains(t, actual, testEditorEmail)
	}
}
