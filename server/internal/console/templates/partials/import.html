{{/* These partials take an importJobPage. */}}

{{define "importBreadcrumb"}}{{template "backLink" dict "href" (printf "/console/import?kind=%s" .Subject) "label" "Import and export"}}{{end}}

{{define "importSubtitle"}}{{if eq .Subject "products"}}Products{{else}}Fitment rules{{end}} from {{.FileName}}{{end}}

{{define "importNotices"}}
{{if .ReplacesStalePreview}}
  {{template "notice" dict "kind" "warning" "title" "The catalog changed after your preview" "text" "Nothing was imported. This page compares your file with the catalog as it is now, so please review it again."}}
{{end}}
{{with .IgnoredHeaders}}
<div id="ignored-columns" class="notice" role="status">
  {{template "icon" "info"}}
  <div>
    <strong>{{formatCount (len .) "column is" "columns are"}} ignored</strong>
    <p class="import-columns">{{range .}}<code>{{.}}</code>{{end}}</p>
    <p class="muted">To import a column, give it the name that it has in the template.</p>
  </div>
</div>
{{end}}
{{end}}
