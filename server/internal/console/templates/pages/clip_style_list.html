{{template "layout" .}}
{{define "title"}}{{.Section.Title}}{{end}}
{{define "content"}}{{template "recordList" .}}{{end}}
{{define "subtitle"}}The clip shapes that products and fitment rules refer to.{{end}}
{{define "actions"}}{{template "addRecordButton" .Section}}{{end}}
{{define "search"}}{{template "searchBox" dict "form" .Form "label" "Code or name"}}{{end}}

{{define "table"}}
<thead><tr><th>Clip style</th><th class="cell-secondary">Description</th></tr></thead>
<tbody>
  {{range .Items}}
  <tr>
    <td class="cell-title">
      <div class="cell-media">
        {{template "thumbnail" dict "imageURL" .ImageURL "icon" "clip"}}
        <div><a class="row-link" href="/console/clip-styles/edit?id={{.Code}}">{{.Code}}</a>{{if ne .Name .Code}}<span class="cell-detail">{{.Name}}</span>{{end}}</div>
      </div>
    </td>
    <td class="cell-secondary muted">{{with .Description}}<p class="clamp">{{.}}</p>{{else}}<span class="badge badge-warning">No description</span>{{end}}</td>
  </tr>
  {{end}}
</tbody>
{{end}}

{{define "noRecords"}}
{{template "emptyState" dict "icon" "clip" "title" "No clip styles yet" "text" "Importing products creates their clip styles for you. You can also add them here." "href" "/console/clip-styles/new" "action" "Add the first clip style"}}
{{end}}
