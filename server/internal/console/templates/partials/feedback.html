{{/* Takes "kind" (success, info, warning or error), "text" and optionally "title". */}}
{{define "notice"}}
<div class="notice notice-{{.kind}}" role="{{if eq .kind "error"}}alert{{else}}status{{end}}">
  {{template "icon" .kind}}
  <div>{{with .title}}<strong>{{.}}</strong>{{end}}<p>{{.text}}</p></div>
</div>
{{end}}

{{/* Takes "icon", "title" and "text", and optionally "href" with "action". */}}
{{define "emptyState"}}
<div class="empty-state">
  <span class="empty-state-icon">{{template "icon" .icon}}</span>
  <h2>{{.title}}</h2>
  <p>{{.text}}</p>
  {{with .href}}<a class="button" href="{{.}}">{{$.action}}</a>{{end}}
</div>
{{end}}

{{/* Takes "href" and "label". */}}
{{define "backLink"}}<a class="back-link" href="{{.href}}">{{template "icon" "previous"}}{{.label}}</a>{{end}}

{{/* Takes a time.Time. A script rewrites the text in the browser's time zone. */}}
{{define "timestamp"}}<time datetime="{{formatRFC3339 .}}">{{.UTC.Format "Jan 2, 2006, 15:04 UTC"}}</time>{{end}}
