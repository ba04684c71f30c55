{{template "layout" .}}
{{define "title"}}{{.Section.Title}}{{end}}
{{define "content"}}{{template "recordList" .}}{{end}}
{{define "subtitle"}}Which clip style fits which vehicle and rim.{{end}}
{{define "actions"}}
<a class="button" href="/console/fitment/check">{{template "icon" "car"}}Check a vehicle</a>
<a class="button" href="/console/import?kind=fitment">{{template "icon" "sheet"}}Import or export</a>
{{template "addRecordButton" .Section}}
{{end}}

{{define "search"}}
{{template "searchBox" dict "form" .Form "label" "Make, model, year or clip style"}}
{{template "filterSelect" dict "form" .Form "name" "issue" "label" "Needs attention" "placeholder" "All rules" "options" .Options.issue}}
{{end}}

{{define "table"}}
<thead>
  <tr>
    <th>Vehicle</th><th>Years</th><th>Rim</th><th>Clip style</th>
    <th class="cell-secondary">Tape</th><th class="cell-tertiary">Products</th>
  </tr>
</thead>
<tbody>
  {{range .Items}}
  <tr>
    <td>
      <a class="row-link" href="/console/fitment/edit?id={{.ID}}" aria-label="{{.Describe}}">{{.Make}} {{.Model}}</a>
      <span class="muted">{{.Trim}}</span>
    </td>
    <td class="cell-nowrap">{{template "ruleYears" .}}</td>
    <td>{{getRimTypeLabel .RimType}}</td>
    <td><span class="badge badge-code">{{.ClipStyleCode}}</span></td>
    <td class="cell-secondary">{{if .TapeRecommended}}<span class="badge badge-success">Recommended</span>{{end}}</td>
    <td class="cell-tertiary">{{with .ProductIDs}}{{formatCount (len .) "specific product" "specific products"}}{{else}}<span class="muted">By clip style</span>{{end}}</td>
  </tr>
  {{end}}
</tbody>
{{end}}

{{define "noRecords"}}
{{template "emptyState" dict "icon" "car" "title" "No fitment rules yet" "text" "A rule tells a technician which clip style fits a vehicle. Import your fitment chart, or add rules one at a time." "href" "/console/import?kind=fitment" "action" "Import fitment"}}
{{end}}
