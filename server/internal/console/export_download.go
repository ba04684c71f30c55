package console

import (
	"bytes"
	"io"
	"mime"
	"net/http"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5"

	"rimwise/server/internal/importer"
	"rimwise/server/internal/spreadsheet"
)

var exportContentTypes = map[spreadsheet.Format]string{
	spreadsheet.CSV:  "text/csv; charset=utf-8",
	spreadsheet.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}

func (c *Console) downloadExport(w http.ResponseWriter, r *http.Request) {
	date := time.Now().UTC().Format(time.DateOnly)
	c.sendSpreadsheet(w, r, date, func(subject importer.Subject, format spreadsheet.Format, output io.Writer) error {
		return importer.Export(r.Context(), c.Catalog, subject, format, output)
	})
}

func (c *Console) downloadImportTemplate(w http.ResponseWriter, r *http.Request) {
	c.sendSpreadsheet(w, r, "template", importer.WriteTemplate)
}

// sendSpreadsheet buffers the file and declares its length, so that a failed download cannot pass for a shorter catalog.
func (c *Console) sendSpreadsheet(
	w http.ResponseWriter, r *http.Request, nameSuffix string, write func(importer.Subject, spreadsheet.Format, io.Writer) error,
) {
	format := spreadsheet.Format(chi.URLParam(r, "format"))
	subject, err := importer.ParseSubject(chi.URLParam(r, "subject"))
	if err != nil || exportContentTypes[format] == "" {
		c.renderNotFound(w, r)
		return
	}
	var content bytes.Buffer
	if err := write(subject, format, &content); err != nil {
		c.renderInternalError(w, r, err)
		return
	}
	fileName := "rimwise-" + string(subject) + "-" + nameSuffix + "." + string(format)
	w.Header().Set("Content-Type", exportContentTypes[format])
	w.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
	w.Header().Set("Content-Length", strconv.Itoa(content.Len()))
	_, _ = content.WriteTo(w) // A write error means that the client disconnected.
}
