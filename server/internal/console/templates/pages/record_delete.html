{{template "layout" .}}
{{define "title"}}{{if .Usages}}This {{.Section.Noun}} is in use{{else}}Delete this {{.Section.Noun}}?{{end}}{{end}}
{{define "breadcrumb"}}{{template "backLink" dict "href" (print "/console" .Section.Path) "label" .Section.Title}}{{end}}
{{define "pageWidth"}}main-narrow{{end}}
{{define "content"}}
<form class="card card-body stack" method="post" action="/console{{.Section.Path}}/delete?id={{.ID}}">
  <input type="hidden" name="version" value="{{.Version}}">
  <h2>{{.Title}}</h2>
  {{if .IsStale}}
    {{template "notice" dict "kind" "warning" "text" "Another editor has just changed it, so it was not deleted. Look at their changes before you decide."}}
  {{end}}
  {{range .Usages}}
    {{template "notice" dict "kind" "warning" "text" .}}
  {{else}}
    <p>Nothing else in the catalog uses it. It will disappear from every phone, and this can’t be undone.</p>
  {{end}}
  {{if eq .Section.Noun "product"}}
    <p class="muted">To stop selling it and keep its details, turn off “Available to order” instead.</p>
  {{end}}
  <div class="actions">
    {{if not .Usages}}<button class="button button-primary">{{template "icon" "trash"}}Delete {{.Section.Noun}}</button>{{end}}
    <a class="button" href="/console{{.Section.Path}}/edit?id={{.ID}}">Back to the {{.Section.Noun}}</a>
  </div>
</form>
{{end}}
