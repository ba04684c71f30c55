{{template "signedOutLayout" .}}
{{define "title"}}Sign in{{end}}
{{define "subtitle"}}The console for catalog editors.{{end}}
{{define "content"}}
{{template "accountAlert" .}}
<form class="stack" method="post" action="/console/sign-in" novalidate>
  <input type="hidden" name="next" value="{{.Get "next"}}">
  {{template "textField" dict "form" . "name" "email" "label" "Email" "type" "email" "autocomplete" "username" "autofocus" (not (.Get "email"))}}
  {{template "textField" dict "form" . "name" "password" "label" "Password" "type" "password" "autocomplete" "current-password" "autofocus" (.Get "email")}}
  <button class="button button-primary">Sign in</button>
</form>
<p><a href="/console/forgot-password">Forgot your password?</a></p>
{{end}}
