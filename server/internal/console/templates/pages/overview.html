{{template "layout" .}}
{{define "title"}}Overview{{end}}
{{define "subtitle"}}{{.Manufacturer.Name}}{{end}}
{{define "actions"}}<span class="badge badge-success version-badge">{{template "icon" "success"}}Catalog version {{formatNumber .Version.Number}}</span>{{end}}

{{define "content"}}
{{if not (and .Manufacturer.Name .Counts.Products .Counts.FitmentRules .Counts.Contacts)}}{{template "setupSteps" .}}{{end}}
{{if or .Counts.Products .Counts.FitmentRules}}
<div class="stats">
  <a class="card stat" href="/console/products">Products<strong>{{formatNumber .Counts.Products}}</strong></a>
  <a class="card stat" href="/console/fitment">Fitment rules<strong>{{formatNumber .Counts.FitmentRules}}</strong></a>
  <a class="card stat" href="/console/articles">Articles and policies<strong>{{formatNumber .Counts.Articles}}</strong></a>
  <a class="card stat" href="/console/contacts">Contacts<strong>{{formatNumber .Counts.Contacts}}</strong></a>
</div>
<section class="hero">
  <svg class="hero-art" aria-hidden="true"><use href="#wheel"/></svg>
  <h2>Check a vehicle</h2>
  <p>See which rules and products a technician gets.</p>
  {{template "vehicleCheckForm" .VehicleForm}}
</section>
<div class="card-grid">
  {{template "issues" .Issues}}
  {{template "recentChanges" .Revisions.Items}}
</div>
{{end}}
{{end}}

{{define "issues"}}
<section class="card issues">
  <header class="card-header"><h2>Needs attention</h2></header>
  <ul class="item-list">
    {{range .}}
    <li>
      <a href="/console{{.Path}}">
        <span class="item-icon">{{template "icon" .Icon}}</span>
        <span><strong>{{.Title}}</strong><span class="cell-detail">{{.Detail}}</span></span>
        {{with .Count}}<span class="badge badge-warning">{{formatNumber .}}</span>{{else}}<span class="badge badge-success">None</span>{{end}}
        {{template "icon" "next"}}
      </a>
    </li>
    {{end}}
  </ul>
</section>
{{end}}

{{define "recentChanges"}}
<section class="card recent-changes">
  <header class="card-header"><h2>Recent changes</h2><a href="/console/history">See all</a></header>
  <ul class="item-list">
    {{range .}}
    <li><div><span><span class="clamp">{{.Summary}}</span><span class="cell-detail">{{with .Editor}}{{.}} · {{end}}{{template "timestamp" .CreatedAt}}</span></span></div></li>
    {{end}}
  </ul>
</section>
{{end}}

{{define "setupSteps"}}
{{if not (or .Counts.Products .Counts.FitmentRules)}}
<section class="hero hero-welcome">
  <svg class="hero-art" aria-hidden="true"><use href="#wheel"/></svg>
  <h2>Put your catalog on every phone</h2>
  <p>Start with the spreadsheets you already have. Whatever you save here reaches the app by itself.</p>
</section>
{{end}}
<ol class="card item-list setup-steps">
  {{template "setupStep" dict "isDone" .Manufacturer.Name "href" "/console/manufacturer" "title" "Name your company and its two product lines" "detail" "Your spreadsheet can then use the lines’ own names."}}
  {{template "setupStep" dict "isDone" .Counts.Products "href" "/console/import?kind=products" "title" "Import your products" "detail" "From Excel or CSV, with a preview before anything is saved. Clip styles are created for you."}}
  {{template "setupStep" dict "isDone" .Counts.FitmentRules "href" "/console/import?kind=fitment" "title" "Import your fitment chart" "detail" "One row for each vehicle, range of years and rim type."}}
  {{template "setupStep" dict "isDone" .Counts.Contacts "href" "/console/contacts/new" "title" "Add a contact for orders" "detail" "Shops pick it when they email their order pad."}}
  {{template "setupStep" dict "isDone" .Counts.Articles "href" "/console/articles/new" "title" "Write an article" "detail" "Guidance that technicians can read offline."}}
</ol>
{{end}}

{{define "setupStep"}}
<li>
  <a href="{{.href}}">
    <span class="item-icon step-number"></span>
    <span><strong>{{.title}}</strong><span class="cell-detail">{{.detail}}</span></span>
    {{if .isDone}}<span class="badge badge-success">Done</span>{{end}}
    {{template "icon" "next"}}
  </a>
</li>
{{end}}
