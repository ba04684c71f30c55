{{template "layout" .}}
{{define "title"}}{{.Section.Title}}{{end}}
{{define "content"}}{{template "recordList" .}}{{end}}
{{define "subtitle"}}{{if eq .Section.Noun "policy"}}Your terms on ordering, returns and warranty{{else}}Guidance on choosing and fitting weights{{end}}, readable offline in the app.{{end}}
{{define "actions"}}{{template "addRecordButton" .Section}}{{end}}
{{define "search"}}{{template "searchBox" dict "form" .Form "label" "Title, text or tag"}}{{end}}

{{define "table"}}
<thead><tr><th>Title</th><th class="cell-tertiary">Tags</th><th class="cell-end cell-secondary">Updated</th></tr></thead>
<tbody>
  {{range .Items}}
  <tr>
    <td><a class="row-link" href="/console{{$.Section.Path}}/edit?id={{.ID}}">{{.Title}}</a></td>
    <td class="cell-tertiary">{{range .Tags}}<span class="badge">{{.}}</span> {{end}}</td>
    <td class="cell-end cell-secondary muted">{{template "timestamp" .UpdatedAt}}</td>
  </tr>
  {{end}}
</tbody>
{{end}}

{{define "noRecords"}}
{{template "emptyState" dict "icon" "book" "title" "Nothing written yet" "text" "What you write here appears in the app’s Knowledge tab, with pictures and video." "href" (print "/console" .Section.Path "/new") "action" (print "Write the first " .Section.Noun)}}
{{end}}
