package console

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/spreadsheet"
	"rimwise/server/internal/testserver"
	"rimwise/server/internal/testutil/assert"
)

const importedProductsCSV = "partNumber,name,line,category,boxQty,clipStyleCode,Price\nNEW-1,<b>New</b> clip,lineA,clip,25,ZZ,1\n"

func (c *testClient) uploadProducts(content string) *testPage {
	c.t.Helper()
	return c.waitForImportJob(c.postFile("/import", url.Values{"kind": {"products"}}, "file", "products.csv", []byte(content)))
}

func (c *testClient) confirmImport(preview *testPage) *testPage {
	c.t.Helper()
	return c.waitForImportJob(c.post(preview.Path+"/apply", url.Values{"run": {preview.Find("[name=run]").AttrOr("value", "")}}))
}

// waitForImportJob reloads page for as long as it shows progress.
func (c *testClient) waitForImportJob(page *testPage) *testPage {
	c.t.Helper()
	testserver.WaitUntil(c.t, func(context.Context) error {
		if page.Find("progress").Length() == 0 {
			return nil
		}
		page = c.get(page.Path)
		return errors.New("import job is still running")
	})
	return page
}

func TestImportPreviewShowsTotalsRowsAndNewClipStyles(t *testing.T) {
	page := startServer(t).signIn().uploadProducts(importedProductsCSV)

	assert.Equal(t, page.listTexts(".import-tabs a"), []string{"0 Changed", "1 Added", "0 Unchanged"})
	assert.Equal(t, page.listTexts("tbody td"), []string{"2", "NEW-1 · <b>New</b> clip"})
	assert.Equal(t, page.listTexts("#new-clip-styles li"), []string{"ZZ 1 product, first on row 2"})
	assert.Equal(t, page.listTexts("#ignored-columns code"), []string{"Price"})
}

func TestConfirmedImportIsPublishedUnderTheEditorsName(t *testing.T) {
	server := startServer(t)
	client := server.signInAs("importer@example.com")

	page := client.confirmImport(client.uploadProducts(importedProductsCSV))

	assert.Equal(t, page.getText("#import-totals"), "1 added, 0 changed, 0 unchanged.")
	revisions, err := server.Catalog.ListRevisions(t.Context(), catalog.PageQuery{Limit: 1})
	assert.NoError(t, err)
	assert.Equal(t, revisions.Items[0].Editor+": "+revisions.Items[0].Summary, "importer@example.com: Imported products from products.csv")
}

func TestStaleImportPreviewIsShownAgain(t *testing.T) {
	client := startServer(t).signIn()
	stalePreview := client.uploadProducts(importedProductsCSV)
	client.confirmImport(client.uploadProducts(strings.Replace(importedProductsCSV, ",25,", ",50,", 1)))

	page := client.confirmImport(stalePreview)

	assert.Contains(t, page.getText(".notice-warning"), "The catalog changed after your preview")
	assert.Equal(t, page.getText(".import-change"), "boxQty 50 →becomes 25")
}

func TestImportProblemsAreListedByRowAndColumn(t *testing.T) {
	page := startServer(t).signIn().uploadProducts(strings.Replace(importedProductsCSV, ",clip,", ",gadget,", 1))

	assert.Equal(t, page.listTexts("tbody td"), []string{"2", "category", "“gadget” isn’t clip, adhesive, tool or other."})
	assert.Equal(t, page.Find("form.action-bar").Length(), 0)
}

func TestImportProblemsOnSeveralPagesAreCountedByColumn(t *testing.T) {
	lines := []string{"partNumber,name,line,category,boxQty"}
	for index := range pageSize {
		lines = append(lines, fmt.Sprintf("NEW-%d,,lineA,tool,1", index))
	}
	lines = append(lines, "LAST,Last,lineA,tool,")

	page := startServer(t).signIn().uploadProducts(strings.Join(lines, "\n"))

	assert.Equal(t, page.listTexts("#problems-by-column tbody tr"),
		[]string{"25 name Row 2: Enter the name.", "1 boxQty Row 27: Enter a whole number."})
}

func TestFileWithProblemsCanBeCheckedAgainAfterACatalogEdit(t *testing.T) {
	client := startServer(t).signIn()
	problemsPage := client.uploadProducts(strings.Replace(importedProductsCSV, "lineA", "Apex", 1))
	client.saveForm("/manufacturer", url.Values{"name": {"Example Weights"}, "lineAName": {"Apex"}})

	page := client.waitForImportJob(client.submitForm(problemsPage, nil))

	assert.Equal(t, page.getText("h1"), "Review the import")
}

func TestImportPreviewWarnsOfClipsThatNoRuleCanFind(t *testing.T) {
	page := startServer(t).signIn().uploadProducts(importedProductsCSV)

	assert.Equal(t, page.getText("#unmatchable-clips strong"), "1 clip-on weight has no clip style or no rim type")
}

func TestRunningImportShowsItsProgress(t *testing.T) {
	server := startServer(t)
	client := server.signIn()
	path := client.uploadProducts(importedProductsCSV).Path
	server.db.MustExec("UPDATE import_jobs SET state = 'applying', progress_percent = 40, heartbeat_at = NOW()")

	page := client.get(path)

	assert.Equal(t, page.Find("progress").AttrOr("value", ""), "40")
	assert.Equal(t, page.Find("meta[http-equiv=refresh]").Length(), 1)
}

func TestInterruptedImportCanBeCheckedAgain(t *testing.T) {
	server := startServer(t)
	client := server.signIn()
	path := client.uploadProducts(importedProductsCSV).Path
	server.db.MustExec("UPDATE import_jobs SET state = 'interrupted'")
	action := client.get(path).Find("main form").AttrOr("action", "")

	page := client.waitForImportJob(client.post(strings.TrimPrefix(action, BasePath), nil))

	assert.Equal(t, page.getText("h1"), "Review the import")
}

func TestImportUploadOverTheLimitIsRefused(t *testing.T) {
	page := startServer(t).signIn().uploadProducts(strings.Repeat("a", spreadsheet.MaxFileBytes+1))

	assert.Contains(t, page.getFieldError("file"), "larger than 20 MB")
}

func TestImportUploadWithoutAFileKeepsTheChoices(t *testing.T) {
	page := startServer(t).signIn().postFile("/import", url.Values{"kind": {"fitment"}}, "file", "", nil)

	assert.Equal(t, page.getFieldError("file"), "Choose an Excel or CSV file.")
	assert.Equal(t, page.Find("[name=kind][checked]").AttrOr("value", ""), "fitment")
}

func TestUnknownImportJobSaysThatItExpired(t *testing.T) {
	page := startServer(t).signIn().get("/import/jobs/unknown")

	assert.Equal(t, page.Status, http.StatusNotFound)
	assert.Equal(t, page.getText("h1"), "That upload has expired")
}

func TestDownloadedExportHasNothingToImport(t *testing.T) {
	client := startServer(t).signIn()
	client.confirmImport(client.uploadProducts(importedProductsCSV))

	page := client.uploadProducts(string(client.get("/import/exports/products.xlsx").Body))

	assert.Contains(t, page.getText(".notice-success"), "Nothing to import")
}

func TestImportTemplateDownloadsAsAHeaderRow(t *testing.T) {
	page := startServer(t).signIn().get("/import/templates/fitment.csv")

	assert.Equal(t, page.Header.Get("Content-Disposition"), "attachment; filename=rimwise-fitment-template.csv")
	assert.Equal(t, string(bytes.TrimSpace(page.Body)),
		"\ufeffid,make,model,yearFrom,yearTo,trim,rimType,clipStyleCode,tapeRecommended,partNumbers,note")
}
