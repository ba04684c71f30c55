{{template "layout" .}}
{{define "title"}}{{.Section.Title}}{{end}}
{{define "content"}}{{template "recordList" .}}{{end}}
{{define "subtitle"}}Every saved change makes a new catalog version.{{end}}
{{define "search"}}{{template "searchBox" dict "form" .Form "label" "Change or editor"}}{{end}}

{{define "table"}}
<thead><tr><th>Change</th><th>When</th><th class="cell-end cell-secondary">Version</th></tr></thead>
<tbody>
  {{range .Items}}
  <tr>
    <td>{{.Summary}}<span class="cell-detail">{{.Editor}}</span></td>
    <td class="muted">{{template "timestamp" .CreatedAt}}</td>
    <td class="cell-end cell-secondary">{{formatNumber .Number}}</td>
  </tr>
  {{end}}
</tbody>
{{end}}

{{define "noRecords"}}
{{template "emptyState" dict "icon" "clock" "title" "No changes yet" "text" "Each save and import is listed here, with who made it and when."}}
{{end}}
