{{template "signedOutLayout" .}}
{{define "title"}}This link no longer works{{end}}
{{define "subtitle"}}It has expired or was already used.{{end}}
{{define "content"}}
{{if .IsInvitation}}
<p>If you already chose a password, sign in with it. Otherwise ask an editor to resend your invitation.</p>
<a class="button button-primary" href="/console/sign-in">Sign in</a>
{{else}}
<a class="button button-primary" href="/console/forgot-password">Get a new link</a>
<p>{{template "signInLink"}}</p>
{{end}}
{{end}}
