{{template "signedOutLayout" .}}
{{define "title"}}Reset your password{{end}}
{{define "subtitle"}}We’ll email you a link to choose a new one.{{end}}
{{define "content"}}
{{template "accountAlert" .}}
<form class="stack" method="post" action="/console/forgot-password" novalidate>
  {{template "textField" dict "form" . "name" "email" "label" "Email" "type" "email" "autocomplete" "username" "autofocus" true}}
  <button class="button button-primary">Email me a link</button>
</form>
<p>{{template "signInLink"}}</p>
{{end}}
