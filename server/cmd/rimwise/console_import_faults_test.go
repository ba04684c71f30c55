//go:build integration

package main

import (
	"bytes"
	"io"
	"mime/multipart"
	"net/http"
	"net/http/cookiejar"
	"net/url"
	"strings"
	"syscall"
	"testing"

	"github.com/PuerkitoBio/goquery"

	"rimwise/server/api"
	"rimwise/server/api/apitest"
	"rimwise/server/internal/account/accounttest"
	"rimwise/server/internal/mysql/mysqltest"
	"rimwise/server/internal/testutil/assert"
)

// consoleClient is a signed-in editor's browser. Its paths start with /console.
type consoleClient struct {
	t          *testing.T
	baseURL    string
	httpClient *http.Client
}

func signIn(t *testing.T, baseURL, email string) consoleClient {
	jar, err := cookiejar.New(nil)
	assert.NoError(t, err)
	client := consoleClient{t, baseURL, &http.Client{Jar: jar, Transport: &http.Transport{DisableKeepAlives: true}}}
	client.submitForm("/console/sign-in", url.Values{"email": {email}, "password": {accounttest.Password}})
	return client
}

// loadPage returns the page after redirects.
func (c consoleClient) loadPage(method, path, contentType string, body io.Reader) *goquery.Document {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, body)
	assert.NoError(c.t, err)
	request.Header.Set("Content-Type", contentType)
	response, err := c.httpClient.Do(request)
	assert.NoError(c.t, err)
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		c.t.Fatalf("%s %s: actual status %d, expected 200", method, path, response.StatusCode)
	}
	page, err := goquery.NewDocumentFromReader(response.Body)
	assert.NoError(c.t, err)
	page.Url = response.Request.URL
	return page
}

func (c consoleClient) submitForm(path string, values url.Values) {
	c.t.Helper()
	c.loadPage(http.MethodPost, path, "application/x-www-form-urlencoded", strings.NewReader(values.Encode()))
}

func (c consoleClient) uploadFitment(content string) (jobPath string) {
	c.t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	assert.NoError(c.t, writer.WriteField("kind", "fitment"))
	file, err := writer.CreateFormFile("file", "fitment.csv")
	assert.NoError(c.t, err)
	_, err = io.WriteString(file, content)
	assert.NoError(c.t, err)
	assert.NoError(c.t, writer.Close())
	return c.loadPage(http.MethodPost, "/console/import", writer.FormDataContentType(), &body).Url.Path
}

func (c consoleClient) waitForHeading(path, expected string) (page *goquery.Document) {
	c.t.Helper()
	apitest.WaitForValue(c.t, expected, func() string {
		page = c.loadPage(http.MethodGet, path, "", nil)
		return strings.TrimSpace(page.Find("h1").Text())
	})
	return page
}

func (c consoleClient) confirmPreview(jobPath string) {
	c.t.Helper()
	run := c.waitForHeading(jobPath, "Review the import").Find("input[name=run]").AttrOr("value", "")
	c.submitForm(jobPath+"/apply", url.Values{"run": {run}})
}

func TestServerStoppedDuringAConsoleImportLeavesNoRows(t *testing.T) {
	t.Parallel()
	for _, signal := range []syscall.Signal{syscall.SIGKILL, syscall.SIGTERM} {
		t.Run(signal.String(), func(t *testing.T) {
			t.Parallel()
			dsn := mysqltest.CreateDatabase(t)
			db := mysqltest.Connect(t, dsn)
			editor := accounttest.CreateEditor(t, db, "editor@example.com")
			d := newDeployment(t, dsn)
			server := d.startServer(t)
			client := signIn(t, d.BaseURL, editor.Email)
			lock := lockLastClipStyle(t, dsn, db)
			jobPath := client.uploadFitment(buildInterruptedFitment())
			client.confirmPreview(jobPath)
			waitForUncommittedRules(t, lock)

			server.signal(t, signal)
			server.wait()
			assert.NoError(t, lock.Rollback())
			d.startServer(t)

			snapshot := apitest.Decode[api.CatalogChanges](t, d.Get(t, "/catalog"))
			assert.Equal(t, snapshot.Version, 2)
			assert.Equal(t, len(snapshot.FitmentRules), 0)

			// This skips the wait for the heartbeat timeout, after which the editor can repeat the import.
			db.MustExec("UPDATE import_jobs SET heartbeat_at = heartbeat_at - INTERVAL 1 MINUTE")
			client.waitForHeading(jobPath, "Import interrupted")
			client.submitForm(jobPath+"/recheck", nil)
			client.confirmPreview(jobPath)
			client.waitForHeading(jobPath, "Import complete")
			assertRowCount(t, db, "fitment_rules", interruptedRuleCount)
		})
	}
}
