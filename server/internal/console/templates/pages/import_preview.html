{{template "layout" .}}
{{define "title"}}Review the import{{end}}
{{define "breadcrumb"}}{{template "importBreadcrumb" .}}{{end}}
{{define "subtitle"}}{{template "importSubtitle" .}}{{end}}
{{define "content"}}
{{template "importNotices" .}}
{{with .NewClipStyles}}
<div id="new-clip-styles" class="notice notice-warning" role="status">
  {{template "icon" "warning"}}
  <div>
    <strong>This import creates {{formatCount (len .) "new clip style" "new clip styles"}}</strong>
    <p>Check that each code is meant. A mistyped code hides its products from fitment results.</p>
    <ul class="import-styles">
      {{range .}}<li><strong>{{.Code}}</strong> {{formatCount .ProductCount "product" "products"}}, first on row {{.FirstRowNumber}}</li>{{end}}
    </ul>
  </div>
</div>
{{end}}
{{if .UnmatchableClips.Count}}
<div id="unmatchable-clips" class="notice notice-warning" role="status">
  {{template "icon" "warning"}}
  <div>
    <strong>{{formatCount .UnmatchableClips.Count "clip-on weight has" "clip-on weights have"}} no clip style or no rim type</strong>
    <p>Fitment rules find a weight by these two, so fill in clipStyleCode and rimTypes. The first is on row {{.UnmatchableClips.FirstRowNumber}}.</p>
  </div>
</div>
{{end}}
{{if not .HasChanges}}
  {{template "notice" dict "kind" "success" "title" "Nothing to import" "text" "The catalog already matches every row of this file."}}
{{end}}

<nav class="import-tabs" aria-label="Rows by result">
  {{range .Tabs}}
  <a class="card stat" href="?status={{.Status}}"{{if eq .Status $.CurrentTab.Status}} aria-current="true"{{end}}><strong>{{formatNumber .RowCount}}</strong> {{.Label}}</a>
  {{end}}
</nav>

<div class="card">
  {{if .Rows}}
  <div class="table-scroll">
    <table class="table import-table">
      <thead><tr>
        <th scope="col">Row</th>
        <th scope="col">{{.CurrentTab.Label}} {{if eq .Subject "products"}}product{{else}}rule{{end}}</th>
        {{if eq .CurrentTab.Status "changed"}}<th scope="col">What changes</th>{{end}}
      </tr></thead>
      <tbody>
        {{range .Rows}}
        <tr>
          <td>{{.RowNumber}}</td>
          <td>{{.Label}}</td>
          {{if eq .Status "changed"}}<td>{{range .Changes}}{{template "cellChange" .}}{{end}}</td>{{end}}
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
  {{template "pager" .Pager}}
  {{else}}
  {{template "emptyState" dict "icon" "sheet" "title" (printf "No %s rows" .CurrentTab.Status) "text" "Choose another group above to see the file’s rows."}}
  {{end}}
</div>

{{if .CanApply}}
<form class="action-bar" method="post" action="/console/import/jobs/{{.ID}}/apply">
  <input type="hidden" name="run" value="{{.Run}}">
  <button class="button button-primary">{{template "icon" "check"}}Import {{formatCount .WriteCount "row" "rows"}}</button>
  <a class="button button-quiet" href="/console/import?kind={{.Subject}}">Cancel</a>
  <p class="action-bar-hint">The rows reach phones together, as one catalog version.</p>
</form>
{{end}}
{{end}}

{{define "cellChange"}}
<p class="import-change">
  <code>{{.ColumnName}}</code>
  {{with .Before}}<del>{{.}}</del>{{else}}<em>empty</em>{{end}}
  <span aria-hidden="true">→</span><span class="visually-hidden">becomes</span>
  {{with .After}}<ins>{{.}}</ins>{{else}}<em>empty</em>{{end}}
</p>
{{end}}
