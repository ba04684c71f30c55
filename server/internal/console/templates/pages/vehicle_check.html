{{template "layout" .}}
{{define "title"}}Check a vehicle{{end}}
{{define "subtitle"}}See which rules and products a technician gets.{{end}}
{{define "breadcrumb"}}{{template "backLink" dict "href" "/console/fitment" "label" "Fitment rules"}}{{end}}
{{define "content"}}
<section class="card card-body">{{template "vehicleCheckForm" .Form}}</section>
{{if .Matches}}
<div class="card-grid">
  {{range $match := .Matches}}
  <section class="card rule-match">
    <header class="card-header">
      <span class="rule-code" title="Clip style">{{.ClipStyleCode}}</span>
      <div>
        <h2>{{getRimTypeLabel .RimType}}, {{with .Trim}}{{.}} trim{{else}}{{if $match.HasTrimExceptions}}other{{else}}all{{end}} trims{{end}}</h2>
        <p class="muted">{{template "ruleYears" .}}{{if .TapeRecommended}} · Tape recommended{{end}}</p>
      </div>
      <a class="button button-small" href="/console/fitment/edit?id={{.ID}}" aria-label="Edit {{.Describe}}">Edit</a>
    </header>
    {{template "ruleProducts" .Products}}
    {{with .Note}}<p class="card-footer">{{.}}</p>{{end}}
  </section>
  {{end}}
</div>
{{else if .IsChecked}}
<section class="card">
  {{template "emptyState" dict "icon" "car" "title" "No rule covers this vehicle" "text" "The app says “No specific fitment found” and offers universal adhesive weights." "href" "/console/fitment/new" "action" "Add a fitment rule"}}
</section>
{{else}}
<section class="card">
  {{template "emptyState" dict "icon" "car" "title" "Enter a year, make and model" "text" "Capitals, spaces and hyphens make no difference: F150 finds the F-150."}}
</section>
{{end}}
{{end}}
