{{template "layout" .}}
{{define "title"}}Your password{{end}}
{{define "subtitle"}}Changing it signs you out on your other devices.{{end}}
{{define "pageWidth"}}main-narrow{{end}}
{{define "content"}}
<form class="card card-body stack" method="post" action="/console/password" novalidate>
  {{template "accountAlert" .}}
  {{template "textField" dict "form" . "name" "email" "label" "Email" "type" "email" "autocomplete" "username" "readonly" true}}
  {{template "textField" dict "form" . "name" "currentPassword" "label" "Current password" "type" "password" "autocomplete" "current-password"}}
  {{template "newPasswordFields" dict "form" .}}
  <div class="actions"><button class="button button-primary">Change password</button></div>
</form>
{{end}}
