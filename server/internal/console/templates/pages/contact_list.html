{{template "layout" .}}
{{define "title"}}{{.Section.Title}}{{end}}
{{define "content"}}{{template "recordList" .}}{{end}}
{{define "subtitle"}}Where shops send orders and questions.{{end}}
{{define "actions"}}{{template "addRecordButton" .Section}}{{end}}
{{define "search"}}{{template "searchBox" dict "form" .Form "label" "Role, region or email"}}{{end}}

{{define "table"}}
<thead><tr><th>Contact</th><th>Email</th><th class="cell-secondary">Phone</th></tr></thead>
<tbody>
  {{range .Items}}
  <tr>
    <td><a class="row-link" href="/console/contacts/edit?id={{.ID}}">{{.Name}}</a><span class="cell-detail">{{.Region}}</span></td>
    <td>{{with .Email}}{{.}}{{else}}<span class="muted">None, so it can’t receive orders</span>{{end}}</td>
    <td class="cell-secondary cell-nowrap">{{with .Phone}}{{.}}{{else}}<span class="muted">None</span>{{end}}</td>
  </tr>
  {{end}}
</tbody>
{{end}}

{{define "noRecords"}}
{{template "emptyState" dict "icon" "contact" "title" "No contacts yet" "text" "Add your order desk first, so shops can pick it when they send an order." "href" "/console/contacts/new" "action" "Add the first contact"}}
{{end}}
