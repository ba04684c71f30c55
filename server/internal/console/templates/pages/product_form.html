{{template "layout" .}}
{{define "title"}}{{template "recordTitle" .}}{{end}}
{{define "breadcrumb"}}{{template "recordBackLink" .}}{{end}}
{{define "actions"}}{{template "recordActions" .}}{{end}}
{{define "content"}}{{template "recordForm" .}}{{end}}

{{define "fields"}}
<div class="split">
  <div class="stack">
    <section class="card">
      <header class="card-header"><h2>Details</h2></header>
      <div class="card-body stack">
        <div class="columns-short-long">
          {{template "textField" dict "form" .Form "name" "partNumber" "label" "Part number"}}
          {{template "textField" dict "form" .Form "name" "name" "label" "Name"}}
        </div>
        {{template "choiceField" dict "form" .Form "name" "category" "label" "Category" "type" "radio" "options" .Options.category}}
        {{template "textareaField" dict "form" .Form "name" "description" "label" "Description" "optional" true}}
      </div>
    </section>
    <section class="card">
      <header class="card-header"><h2>Weight and fit</h2></header>
      <div class="card-body stack">
        <div class="columns">
          {{template "textField" dict "form" .Form "name" "weightGrams" "label" "Weight" "inputmode" "decimal" "optional" true "hint" "For tape, one segment."}}
          {{template "selectField" dict "form" .Form "name" "nominalUnit" "label" "Stamped in" "placeholder" "Choose a unit" "options" .Options.nominalUnit}}
          {{template "selectField" dict "form" .Form "name" "material" "label" "Material" "options" .Options.material}}
        </div>
        {{template "selectField" dict "form" .Form "name" "clipStyleCode" "label" "Clip style" "placeholder" "None" "options" .Options.clipStyleCode "hint" "Fitment rules find clip-on weights by their clip style and rim type."}}
        {{template "choiceField" dict "form" .Form "name" "rimTypes" "label" "Suits these rims" "type" "checkbox" "options" .Options.rimTypes "hint" "Adhesive weights marked “Any rim” are also offered for vehicles without a rule."}}
      </div>
    </section>
    <section class="card">
      <header class="card-header"><h2>Packaging</h2></header>
      <div class="card-body columns-short-long">
        {{template "textField" dict "form" .Form "name" "boxQty" "label" "Pieces per box" "inputmode" "numeric"}}
        {{template "textareaField" dict "form" .Form "name" "barcodes" "label" "Barcodes" "rows" 2 "optional" true "hint" "One per line, as printed on the box."}}
      </div>
    </section>
    <section class="card card-body">
      {{template "pickerField" dict "form" .Form "name" "articleIds" "label" "Linked articles" "optional" true "options" .Options.articleIds "source" "/console/articles/options" "placeholder" "Search articles and policies" "hint" "Shown on the product’s page in the app."}}
    </section>
  </div>
  <div class="stack">
    <section class="card">
      <header class="card-header"><h2>In the catalog</h2></header>
      <div class="card-body stack">
        {{template "checkboxField" dict "form" .Form "name" "active" "label" "Available to order" "hint" "Turn this off for a discontinued product. It stays on past orders."}}
        {{template "choiceField" dict "form" .Form "name" "line" "label" "Product line" "type" "radio" "options" .Options.line}}
        {{template "textField" dict "form" .Form "name" "series" "label" "Series" "optional" true "hint" "Give every size of one product the same series to group them in the app."}}
      </div>
    </section>
    {{template "imageField" dict "form" .Form "icon" "weight"}}
  </div>
</div>
{{end}}
