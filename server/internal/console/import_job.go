package console

import (
	"errors"
	"net/http"
	"net/url"
	"slices"
	"strconv"

	"github.com/go-chi/chi/v5"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/importer"
	"rimwise/server/internal/spreadsheet"
)

type importJobPage struct {
	importer.Job
	Tabs       []importStatusTab
	CurrentTab importStatusTab
	Rows       []importer.RowResult
	Problems   []spreadsheet.Problem
	Pager      pager
}

// importStatusTab selects the preview's rows of one status.
type importStatusTab struct {
	Status   catalog.Status
	Label    string
	RowCount int
}

func (c *Console) showImportJob(w http.ResponseWriter, r *http.Request) {
	job, err := c.Imports.GetJob(r.Context(), chi.URLParam(r, "id"))
	page, pageName := importJobPage{Job: job}, "import_status"
	switch {
	case err != nil || job.State != importer.JobPreviewed:
	case job.ProblemCount > 0:
		pageName, page.Pager = "import_problems", newPager(r, job.ProblemCount)
		page.Problems, err = c.Imports.ListJobProblems(r.Context(), job, getPageOffset(r), pageSize)
	default:
		page.Tabs, page.CurrentTab = listImportTabs(job, catalog.Status(r.URL.Query().Get("status")))
		pageName, page.Pager = "import_preview", newPager(r, page.CurrentTab.RowCount)
		page.Rows, err = c.Imports.ListJobRows(r.Context(), job, page.CurrentTab.Status, getPageOffset(r), pageSize)
	}
	if err != nil {
		c.renderImportError(w, r, err)
		return
	}
	c.render(w, r, http.StatusOK, pageName, page)
}

// listImportTabs defaults to the first tab with rows. Changed rows come first, because they overwrite stored values.
func listImportTabs(job importer.Job, requested catalog.Status) (tabs []importStatusTab, current importStatusTab) {
	tabs = []importStatusTab{
		{catalog.StatusChanged, "Changed", job.ChangedCount},
		{catalog.StatusAdded, "Added", job.AddedCount},
		{catalog.StatusUnchanged, "Unchanged", job.UnchangedCount},
	}
	index := slices.IndexFunc(tabs, func(tab importStatusTab) bool { return tab.Status == requested })
	if index < 0 {
		index = slices.IndexFunc(tabs, func(tab importStatusTab) bool { return tab.RowCount > 0 })
	}
	return tabs, tabs[max(index, 0)]
}

func (c *Console) applyImportJob(w http.ResponseWriter, r *http.Request) {
	f, ok := c.readForm(w, r)
	if !ok {
		return
	}
	previewRun, err := strconv.Atoi(f.Get("run"))
	if err != nil {
		c.renderUnreadableForm(w, r)
		return
	}
	jobID := chi.URLParam(r, "id")
	if err := c.Imports.Apply(r.Context(), jobID, previewRun, getEditorEmail(r)); err != nil {
		c.renderImportError(w, r, err)
		return
	}
	redirectToImportJob(w, r, jobID)
}

func (c *Console) recheckImportJob(w http.ResponseWriter, r *http.Request) {
	jobID := chi.URLParam(r, "id")
	if err := c.Imports.Recheck(r.Context(), jobID); err != nil {
		c.renderImportError(w, r, err)
		return
	}
	redirectToImportJob(w, r, jobID)
}

func redirectToImportJob(w http.ResponseWriter, r *http.Request, jobID string) {
	redirect(w, r, "/import/jobs/"+url.PathEscape(jobID))
}

func (c *Console) renderImportError(w http.ResponseWriter, r *http.Request, err error) {
	if errors.Is(err, importer.ErrJobNotFound) {
		c.renderError(w, r, http.StatusNotFound, "That upload has expired", "Uploads are kept for a day. Upload the file again.")
		return
	}
	c.renderInternalError(w, r, err)
}
