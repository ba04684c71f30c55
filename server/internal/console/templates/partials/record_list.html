{{/* Takes a listPage. The page defines "search" (a searchBox and any filterSelects), "table" and "noRecords". */}}
{{define "recordList"}}
<section class="card">
  {{if or .Items .IsFiltered}}
  <form class="toolbar" role="search" action="/console{{.Section.Path}}">
    {{block "search" .}}{{end}}
    <button class="button">Search</button>
  </form>
  {{end}}
  {{if .Items}}
    <div class="table-scroll"><table class="table">{{block "table" .}}{{end}}</table></div>
    {{template "pager" .Pager}}
  {{else if .IsFiltered}}
    {{template "emptyState" dict "icon" "search" "title" "Nothing matches" "text" "Check the spelling, use fewer words, or clear the search and filters." "href" (print "/console" .Section.Path) "action" "Show all"}}
  {{else}}
    {{block "noRecords" .}}{{end}}
  {{end}}
</section>
{{end}}

{{/* Takes a section. */}}
{{define "addRecordButton"}}
<a class="button button-primary" href="/console{{.Path}}/new">{{template "icon" "plus"}}Add {{.Noun}}</a>
{{end}}

{{/* Takes "imageURL" and the "icon" that is shown without one. */}}
{{define "thumbnail"}}
<span class="thumbnail">{{with .imageURL}}<img src="{{.}}" alt="" loading="lazy">{{else}}{{template "icon" .icon}}{{end}}</span>
{{end}}
