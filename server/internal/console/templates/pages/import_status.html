{{template "layout" .}}
{{define "title"}}
  {{- if eq .State "checking"}}Checking the file
  {{- else if eq .State "applying"}}Importing
  {{- else if eq .State "applied"}}Import complete
  {{- else}}Import interrupted{{end -}}
{{end}}
{{define "extraHead"}}{{if .State.IsRunning}}<meta http-equiv="refresh" content="1">{{end}}{{end}}
{{define "breadcrumb"}}{{template "importBreadcrumb" .}}{{end}}
{{define "subtitle"}}{{template "importSubtitle" .}}{{end}}
{{define "content"}}
<div class="card empty-state import-status import-status-{{.State}}">
  {{if .State.IsRunning}}
    <span class="empty-state-icon">{{template "icon" "sheet"}}</span>
    <h2 id="progress-label">{{if .ProgressPercent}}Saving rows: {{.ProgressPercent}}%{{else}}Reading and checking every row{{end}}</h2>
    <progress max="100"{{with .ProgressPercent}} value="{{.}}"{{end}} aria-labelledby="progress-label"></progress>
    <p>This page updates by itself. {{if eq .State "applying"}}The import continues if you leave, and phones see it only when it is complete.{{else}}Nothing changes until you confirm the preview.{{end}}</p>
  {{else if eq .State "applied"}}
    <span class="empty-state-icon">{{template "icon" "success"}}</span>
    <h2>Published as catalog version {{.Version.Number}}</h2>
    <p id="import-totals">{{formatNumber .AddedCount}} added, {{formatNumber .ChangedCount}} changed, {{formatNumber .UnchangedCount}} unchanged.</p>
    {{if .NewClipStyles}}<p>Next, give each new clip style a name and a description in <a href="/console/clip-styles">Clip styles</a>.</p>{{end}}
    <div class="actions">
      <a class="button button-primary" href="/console/{{.Subject}}">View {{if eq .Subject "products"}}products{{else}}fitment rules{{end}}</a>
      <a class="button" href="/console/import?kind=fitment">Import {{if eq .Subject "products"}}fitment rules{{else}}another file{{end}}</a>
    </div>
  {{else}}
    <span class="empty-state-icon">{{template "icon" "warning"}}</span>
    <h2>The server stopped before it could report back</h2>
    <p>An import saves every row or none, so the catalog is intact. Check the file again to see what, if anything, is left to import.</p>
    <form method="post" action="/console/import/jobs/{{.ID}}/recheck"><button class="button button-primary">Check the file again</button></form>
  {{end}}
</div>
{{end}}
