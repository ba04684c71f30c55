package console

import (
	"cmp"
	"errors"
	"io"
	"net/http"
	"net/url"

	"github.com/go-chi/chi/v5"

	"rimwise/server/internal/importer"
	"rimwise/server/internal/spreadsheet"
)

const maxImportRequestBytes = spreadsheet.MaxFileBytes + maxFormBytes

type importPage struct {
	Form            *form
	SubjectOptions  []option
	EncodingOptions []option
	MaxFileBytes    int
	MaxFileMB       int
	MaxRowCount     int
	ProductColumns  []string
	FitmentColumns  []string
}

func (c *Console) mountImportRoutes(router chi.Router) {
	router.Get("/import", c.showImportForm)
	router.Post("/import", c.uploadImportFile)
	router.Get("/import/jobs/{id}", c.showImportJob)
	router.Post("/import/jobs/{id}/apply", c.applyImportJob)
	router.Post("/import/jobs/{id}/recheck", c.recheckImportJob)
	router.Get("/import/exports/{subject}.{format}", c.downloadExport)
	router.Get("/import/templates/{subject}.{format}", c.downloadImportTemplate)
}

func (c *Console) showImportForm(w http.ResponseWriter, r *http.Request) {
	c.renderImportForm(w, r, http.StatusOK, newImportForm(r.URL.Query()))
}

func newImportForm(values url.Values) *form {
	return newForm(url.Values{
		"kind":     {cmp.Or(values.Get("kind"), string(importer.Products))},
		"encoding": {cmp.Or(values.Get("encoding"), string(spreadsheet.UTF8))},
	})
}

func (c *Console) renderImportForm(w http.ResponseWriter, r *http.Request, status int, f *form) {
	c.render(w, r, status, "import", importPage{
		Form:           f,
		SubjectOptions: []option{{string(importer.Products), "Products"}, {string(importer.Fitment), "Fitment rules"}},
		EncodingOptions: []option{
			{string(spreadsheet.UTF8), "UTF-8"},
			{string(spreadsheet.Windows1252), "Windows-1252 (Excel’s plain CSV)"},
		},
		MaxFileBytes:   spreadsheet.MaxFileBytes,
		MaxFileMB:      spreadsheet.MaxFileBytes >> 20,
		MaxRowCount:    spreadsheet.MaxRowCount,
		ProductColumns: importer.ListColumnNames(importer.Products),
		FitmentColumns: importer.ListColumnNames(importer.Fitment),
	})
}

func (c *Console) uploadImportFile(w http.ResponseWriter, r *http.Request) {
	r.Body = http.MaxBytesReader(w, r.Body, maxImportRequestBytes)
	// The whole request fits in memory, so no temporary file is created.
	err := r.ParseMultipartForm(maxImportRequestBytes)
	f := newImportForm(r.PostForm)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		f.Errors["file"] = spreadsheet.ErrFileTooLarge.Message
		c.renderImportForm(w, r, http.StatusRequestEntityTooLarge, f)
		return
	}
	if err != nil {
		c.renderUnreadableForm(w, r)
		return
	}

	file := readImportFile(r, f)
	if len(f.Errors) > 0 {
		c.renderImportForm(w, r, http.StatusUnprocessableEntity, f)
		return
	}
	jobID, err := c.Imports.Submit(r.Context(), file)
	if err != nil {
		c.renderInternalError(w, r, err)
		return
	}
	redirectToImportJob(w, r, jobID)
}

// readImportFile records what is wrong with the upload in f.Errors.
func readImportFile(r *http.Request, f *form) (file importer.File) {
	var err error
	if file.Subject, err = importer.ParseSubject(f.Get("kind")); err != nil {
		f.Errors["kind"] = "Choose what the file holds."
	}
	if file.Encoding, err = spreadsheet.ParseEncoding(f.Get("encoding")); err != nil {
		f.Errors["encoding"] = "Choose an encoding."
	}
	upload, header, err := r.FormFile("file")
	if err == nil {
		defer upload.Close()
		file.Name = header.Filename
		file.Content, err = io.ReadAll(upload)
	}
	switch {
	case err != nil:
		f.Errors["file"] = "Choose an Excel or CSV file."
	case len(file.Content) > spreadsheet.MaxFileBytes:
		f.Errors["file"] = spreadsheet.ErrFileTooLarge.Message
	}
	return file
}
