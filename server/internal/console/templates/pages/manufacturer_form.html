{{template "layout" .}}
{{define "title"}}{{.Section.Title}}{{end}}
{{define "subtitle"}}The names that shops see throughout the app.{{end}}
{{define "pageWidth"}}main-narrow{{end}}
{{define "content"}}{{template "recordForm" .}}{{end}}

{{define "fields"}}
<section class="card card-body stack">
  {{template "textField" dict "form" .Form "name" "name" "label" "Company name"}}
  <div class="columns">
    {{template "textField" dict "form" .Form "name" "lineAName" "label" "First product line"}}
    {{template "textField" dict "form" .Form "name" "lineBName" "label" "Second product line"}}
  </div>
  <p class="muted">Renaming a line keeps its products in it. Spreadsheets use these names in their “line” column.</p>
</section>
{{end}}
