{{template "signedOutLayout" .}}
{{define "title"}}You’ve been signed out{{end}}
{{define "subtitle"}}Your change isn’t saved yet, so keep this tab open.{{end}}
{{define "content"}}
<p>Sign in again in a new tab. Then reload this page and confirm, and your change is sent again.</p>
<a class="button button-primary" href="/console/sign-in" target="_blank">Open the sign-in page</a>
{{end}}
