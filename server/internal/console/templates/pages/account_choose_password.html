{{template "signedOutLayout" .}}
{{define "title"}}{{if .IsInvitation}}Welcome to Rimwise{{else}}Choose a new password{{end}}{{end}}
{{define "subtitle"}}{{if .IsInvitation}}Choose a password to start editing the catalog.{{else}}This signs you out on your other devices.{{end}}{{end}}
{{define "content"}}
{{template "accountAlert" .Form}}
<form class="stack" method="post" novalidate>
  <input type="hidden" name="link" value="{{.Form.Get "link"}}">
  {{template "textField" dict "form" .Form "name" "email" "label" "Email" "type" "email" "autocomplete" "username" "readonly" true}}
  {{template "newPasswordFields" dict "form" .Form "autofocus" true}}
  <button class="button button-primary">Save password and sign in</button>
</form>
{{end}}
