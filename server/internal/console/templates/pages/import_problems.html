{{template "layout" .}}
{{define "title"}}Fix the file first{{end}}
{{define "breadcrumb"}}{{template "importBreadcrumb" .}}{{end}}
{{define "subtitle"}}{{template "importSubtitle" .}}{{end}}
{{define "actions"}}
<form method="post" action="/console/import/jobs/{{.ID}}/recheck"><button class="button">Check again</button></form>
<a class="button button-primary" href="/console/import?kind={{.Subject}}">{{template "icon" "upload"}}Upload the corrected file</a>
{{end}}
{{define "content"}}
{{template "notice" dict "kind" "error" "title" (printf "%s found" (formatCount .ProblemCount "problem" "problems")) "text" "Nothing was imported. Correct your spreadsheet and upload it again. If you correct the catalog instead, choose “Check again”."}}
{{template "importNotices" .}}
{{if and .Pager.NextURL (not .Pager.PreviousURL)}}
<section id="problems-by-column" class="card">
  <header class="card-header"><h2>By column</h2></header>
  <div class="table-scroll">
    <table class="table import-table problem-table">
      <thead><tr><th scope="col">Problems</th><th scope="col">Column</th><th scope="col">The first one</th></tr></thead>
      <tbody>
        {{range .ProblemsByColumn}}
        <tr>
          <td>{{formatNumber .Count}}</td>
          {{template "problemColumn" .First}}
          <td>Row {{.First.RowNumber}}: {{.First.Message}}</td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
</section>
{{end}}
<div class="card">
  <div class="table-scroll">
    <table class="table import-table problem-table">
      <thead><tr><th scope="col">Row</th><th scope="col">Column</th><th scope="col">Problem</th></tr></thead>
      <tbody>
        {{range .Problems}}
        <tr>
          <td>{{with .RowNumber}}{{.}}{{else}}All{{end}}</td>
          {{template "problemColumn" .}}
          <td>{{.Message}}</td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
  {{template "pager" .Pager}}
</div>
{{end}}

{{/* Takes a spreadsheet.Problem. */}}
{{define "problemColumn"}}<td class="cell-nowrap">{{with .ColumnName}}<code>{{.}}</code>{{else}}<span class="muted">All</span>{{end}}</td>{{end}}
