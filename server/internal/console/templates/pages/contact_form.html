{{template "layout" .}}
{{define "title"}}{{template "recordTitle" .}}{{end}}
{{define "breadcrumb"}}{{template "recordBackLink" .}}{{end}}
{{define "actions"}}{{template "recordActions" .}}{{end}}
{{define "content"}}{{template "recordForm" .}}{{end}}

{{define "pageWidth"}}main-narrow{{end}}
{{define "fields"}}
<section class="card card-body stack">
  {{template "textField" dict "form" .Form "name" "name" "label" "Role" "hint" "A role such as “Regional sales” stays right when people change jobs."}}
  {{template "textField" dict "form" .Form "name" "region" "label" "Region" "optional" true}}
  <div class="columns">
    {{template "textField" dict "form" .Form "name" "email" "label" "Email" "type" "email" "optional" true "hint" "Shops can send orders to this address."}}
    {{template "textField" dict "form" .Form "name" "phone" "label" "Phone" "type" "tel" "optional" true "hint" "Shops can call it from the app."}}
  </div>
</section>
{{end}}
