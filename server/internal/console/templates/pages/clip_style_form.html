{{template "layout" .}}
{{define "title"}}{{template "recordTitle" .}}{{end}}
{{define "breadcrumb"}}{{template "recordBackLink" .}}{{end}}
{{define "actions"}}{{template "recordActions" .}}{{end}}
{{define "content"}}{{template "recordForm" .}}{{end}}

{{define "fields"}}
<div class="split">
  <section class="card">
    <header class="card-header"><h2>Details</h2></header>
    <div class="card-body stack">
      <div class="columns-short-long">
        {{template "textField" dict "form" .Form "name" "code" "label" "Code" "readonly" .ID "hint" "As stamped on the clip. It can’t be changed later."}}
        {{template "textField" dict "form" .Form "name" "name" "label" "Name"}}
      </div>
      {{template "textareaField" dict "form" .Form "name" "description" "label" "Description" "rows" 6 "optional" true "hint" "Which rims it fits and how to recognise them. Technicians read this with a fitment result."}}
    </div>
  </section>
  {{template "imageField" dict "form" .Form "icon" "clip"}}
</div>
{{end}}
