{{template "layout" .}}
{{define "title"}}Import and export{{end}}
{{define "subtitle"}}Keep products and fitment rules current from a spreadsheet.{{end}}
{{define "content"}}
<div class="import-layout">
  <form class="card" method="post" action="/console/import" enctype="multipart/form-data" novalidate>
    <div class="card-header"><h2>Import a spreadsheet</h2></div>
    <div class="card-body stack">
      {{template "formAlert" .Form}}
      {{template "choiceField" dict "form" .Form "name" "kind" "label" "The file holds" "type" "radio" "options" .SubjectOptions "hint" "Import products first: fitment rules refer to their clip styles and part numbers."}}
      {{template "fileField" dict "form" .Form "name" "file" "label" "File" "accept" ".xlsx,.csv,.tsv,.txt" "maxBytes" .MaxFileBytes "hint" (printf "Excel (.xlsx) or CSV, up to %d MB and %s rows." .MaxFileMB (formatNumber .MaxRowCount))}}
      {{template "selectField" dict "form" .Form "name" "encoding" "label" "Text encoding" "options" .EncodingOptions "hint" "For CSV only. Change it if the preview says that some text isn’t valid."}}
      <div class="actions"><button class="button button-primary">{{template "icon" "upload"}}Preview import</button></div>
      <ul class="import-rules muted">
        <li>Nothing changes until you confirm the preview.</li>
        <li>A column that you leave out keeps its values. An empty cell clears its value.</li>
        <li>A row that you leave out is never deleted.</li>
      </ul>
    </div>
  </form>
  <div class="stack">
    {{template "downloadCard" dict "subject" "products" "title" "Products" "columns" .ProductColumns "text" "Rows are matched by part number. A new product needs partNumber, name, line, category and boxQty."}}
    {{template "downloadCard" dict "subject" "fitment" "title" "Fitment rules" "columns" .FitmentColumns "text" "Keep the id to change a rule, and leave it empty to add one. A new rule needs make, model, both years, rimType and clipStyleCode."}}
  </div>
</div>
{{end}}

{{define "downloadCard"}}
<section class="card">
  <div class="card-header">
    <h2>{{.title}}</h2>
    <div class="actions">
      <a class="button button-small" href="/console/import/exports/{{.subject}}.xlsx" aria-label="Export Excel: {{.title}}">{{template "icon" "download"}}Export Excel</a>
      <a class="button button-small" href="/console/import/exports/{{.subject}}.csv" aria-label="Export CSV: {{.title}}">{{template "icon" "download"}}Export CSV</a>
    </div>
  </div>
  <div class="card-body import-guide">
    <p>{{.text}}</p>
    <p class="import-columns">{{range .columns}}<code>{{.}}</code>{{end}}</p>
    <p class="muted">Starting from scratch? Download the <a href="/console/import/templates/{{.subject}}.xlsx">Excel template</a> or the <a href="/console/import/templates/{{.subject}}.csv">CSV template</a>.</p>
  </div>
</section>
{{end}}
