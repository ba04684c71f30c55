{{with .Page}}
<ul class="picker-list" aria-label="Search results">
  {{- range .Options}}{{template "pickerOption" dict "name" $.Page.FieldName "option" .}}{{end -}}
</ul>
{{if not .Options}}<p>Nothing matches. Check the spelling or use fewer words.</p>{{end}}
{{with .OmittedCount}}<p>{{formatCount . "more match" "more matches"}}. Keep typing to narrow the list.</p>{{end}}
{{end}}
