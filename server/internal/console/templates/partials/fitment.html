{{/* Takes a catalog.FitmentRule. */}}
{{define "ruleYears"}}{{.YearFrom}}{{if ne .YearFrom .YearTo}}–{{.YearTo}}{{end}}{{end}}

{{/* Takes a ruleProducts. */}}
{{define "ruleProducts"}}
{{if .Items}}
<ul class="item-list rule-products">
  {{range .Items}}
  <li><a href="/console/products/edit?id={{.ID}}"><span><strong>{{.PartNumber}}</strong><span class="cell-detail">{{.Name}}</span></span></a></li>
  {{end}}
</ul>
{{with .OmittedCount}}<p class="card-footer muted">And {{formatCount . "more product" "more products"}}</p>{{end}}
{{else}}
<div class="card-body">
  {{template "notice" dict "kind" "warning" "title" "No products to order" "text" "Add an available clip-on weight with this clip style and rim type, or pick specific products in the rule."}}
</div>
{{end}}
{{end}}

{{/* Takes a form. */}}
{{define "vehicleCheckForm"}}
<form class="vehicle-form" action="/console/fitment/check" novalidate>
  {{template "textField" dict "form" . "name" "year" "label" "Year" "inputmode" "numeric" "placeholder" "2018"}}
  {{template "textField" dict "form" . "name" "make" "label" "Make" "placeholder" "Honda"}}
  {{template "textField" dict "form" . "name" "model" "label" "Model" "placeholder" "Accord"}}
  <button class="button button-primary">Show rules</button>
</form>
{{end}}
