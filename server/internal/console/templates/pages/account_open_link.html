{{template "signedOutLayout" .}}
{{define "title"}}{{if .IsInvitation}}Open your invitation{{else}}Open your reset link{{end}}{{end}}
{{define "subtitle"}}The link in your email lets you choose a password.{{end}}
{{define "content"}}
<form class="stack" method="post" data-token-link novalidate>
  {{template "textField" dict "form" .Form "name" "link" "label" "Link from your email" "hint" "Copy the whole link and paste it here."}}
  <button class="button button-primary">Continue</button>
</form>
<p>{{template "signInLink"}}</p>
{{end}}
