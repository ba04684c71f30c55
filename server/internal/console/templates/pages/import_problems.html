{{template "layout" .}}
{{define "title"}}Fix the file first{{end}}
{{define "breadcrumb"}}{{template "importBreadcrumb" .}}{{end}}
{{define "subtitle"}}{{template "importSubtitle" .}}{{end}}
{{define "actions"}}<a class="button button-primary" href="/console/import?kind={{.Subject}}">{{template "icon" "upload"}}Upload the corrected file</a>{{end}}
{{define "content"}}
{{template "notice" dict "kind" "error" "title" (printf "%s found" (formatCount .ProblemCount "problem" "problems")) "text" "Nothing was imported. Correct your spreadsheet, then upload it again."}}
{{template "importNotices" .}}
<div class="card">
  <div class="table-scroll">
    <table class="table import-table">
      <thead><tr><th scope="col">Row</th><th scope="col">Column</th><th scope="col">Problem</th></tr></thead>
      <tbody>
        {{range .Problems}}
        <tr>
          <td>{{with .RowNumber}}{{.}}{{else}}All{{end}}</td>
          <td class="cell-nowrap">{{with .ColumnName}}<code>{{.}}</code>{{else}}<span class="muted">All</span>{{end}}</td>
          <td>{{.Message}}</td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
  {{template "pager" .Pager}}
</div>
{{end}}
