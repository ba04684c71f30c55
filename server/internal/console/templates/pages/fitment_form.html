{{template "layout" .}}
{{define "title"}}{{template "recordTitle" .}}{{end}}
{{define "breadcrumb"}}{{template "recordBackLink" .}}{{end}}
{{define "actions"}}{{template "recordActions" .}}{{end}}
{{define "content"}}{{template "recordForm" .}}{{end}}

{{define "fields"}}
<div class="split">
  <div class="stack">
    <section class="card">
      <header class="card-header"><h2>Vehicle</h2></header>
      <div class="card-body stack">
        <div class="columns">
          {{template "textField" dict "form" .Form "name" "make" "label" "Make"}}
          {{template "textField" dict "form" .Form "name" "model" "label" "Model"}}
        </div>
        <div class="columns">
          {{template "textField" dict "form" .Form "name" "yearFrom" "label" "First year" "inputmode" "numeric"}}
          {{template "textField" dict "form" .Form "name" "yearTo" "label" "Last year" "inputmode" "numeric"}}
        </div>
        {{template "textField" dict "form" .Form "name" "trim" "label" "Trim" "optional" true "hint" "Leave empty for every trim. A rule for one trim wins over the general rule."}}
      </div>
    </section>
    <section class="card">
      <header class="card-header"><h2>What fits</h2></header>
      <div class="card-body stack">
        {{template "choiceField" dict "form" .Form "name" "rimType" "label" "Rim type" "type" "radio" "options" .Options.rimType}}
        {{template "selectField" dict "form" .Form "name" "clipStyleCode" "label" "Clip style" "placeholder" "Choose a clip style" "options" .Options.clipStyleCode}}
        {{if not .Options.clipStyleCode}}<p>There are no clip styles yet. <a href="/console/clip-styles/new">Add a clip style</a> first.</p>{{end}}
        {{template "checkboxField" dict "form" .Form "name" "tapeRecommended" "label" "Tape weights are recommended"}}
        {{template "textareaField" dict "form" .Form "name" "note" "label" "Note for technicians" "rows" 2 "optional" true}}
        {{template "pickerField" dict "form" .Form "name" "productIds" "label" "Specific products" "optional" true "options" .Options.productIds "source" "/console/products/options" "placeholder" "Search by part number or name" "hint" "Usually left empty. If you pick products, the rule lists only those."}}
      </div>
    </section>
  </div>
  <aside class="card">
    <header class="card-header"><h2>Products this rule lists</h2></header>
    {{with .Details}}{{template "ruleProducts" .}}{{else}}
    <p class="card-body muted">
      A rule lists every available clip-on weight of its clip style that suits the rim, plus universal adhesive weights when tape is recommended. Save to see them here.
    </p>
    {{end}}
  </aside>
</div>
{{end}}
