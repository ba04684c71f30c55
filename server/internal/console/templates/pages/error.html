{{if .Editor}}{{template "layout" .}}{{else}}{{template "signedOutLayout" .}}{{end}}
{{define "title"}}{{.Title}}{{end}}
{{define "pageWidth"}}main-narrow{{end}}
{{define "content"}}
<div class="card error-card">
  <p class="error-status" aria-hidden="true">{{template "logo"}}{{.Status}}</p>
  <p>{{.Message}}</p>
  <a class="button button-primary" href="/console">Go to the overview</a>
</div>
{{end}}
