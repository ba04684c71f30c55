{{template "layout" .}}
{{define "title"}}{{if .Referrers}}This {{.Section.Noun}} is in use{{else}}Delete this {{.Section.Noun}}?{{end}}{{end}}
{{define "breadcrumb"}}{{template "backLink" dict "href" (print "/console" .Section.Path) "label" .Section.Title}}{{end}}
{{define "pageWidth"}}main-narrow{{end}}
{{define "content"}}
<form class="card card-body stack" method="post" action="/console{{.Section.Path}}/delete?id={{.ID}}">
  <input type="hidden" name="version" value="{{.Version}}">
  <h2>{{.Title}}</h2>
  {{if .IsStale}}
    {{template "notice" dict "kind" "warning" "text" "Another editor has just changed it, so it was not deleted. Look at their changes before you decide."}}
  {{end}}
  {{with .Referrers}}
    <p>It can’t be deleted until these no longer use it:</p>
    <ul class="referrers">{{range .}}<li>{{.}}</li>{{end}}</ul>
  {{else}}
    <p>Nothing else in the catalog uses it. It will disappear from every phone, and this can’t be undone.</p>
  {{end}}
  {{if eq .Section.Noun "product"}}
    <p class="muted">To stop selling it and keep its details, turn off “Available to order” instead.</p>
  {{end}}
  <div class="actions">
    {{if not .Referrers}}<button class="button button-primary">{{template "icon" "trash"}}Delete {{.Section.Noun}}</button>{{end}}
    <a class="button" href="/console{{.Section.Path}}/edit?id={{.ID}}">Back to the {{.Section.Noun}}</a>
  </div>
</form>
{{end}}
