{{/* Takes a pager. */}}
{{define "pager"}}
<nav class="pager" aria-label="Pages">
  <p>{{formatNumber .FirstRow}}–{{formatNumber .LastRow}} of {{formatNumber .RowCount}}</p>
  {{if or .PreviousURL .NextURL}}
  <a class="button button-small" {{with .PreviousURL}}href="{{.}}" rel="prev"{{else}}role="link" aria-disabled="true"{{end}}>{{template "icon" "previous"}}Previous</a>
  <a class="button button-small" {{with .NextURL}}href="{{.}}" rel="next"{{else}}role="link" aria-disabled="true"{{end}}>Next{{template "icon" "next"}}</a>
  {{end}}
</nav>
{{end}}

{{/* Takes "form" and "label". Belongs in a GET form, to which it adds the "q" parameter. */}}
{{define "searchBox"}}
<div class="search-box">
  {{template "icon" "search"}}
  <input type="search" name="q" value="{{.form.Get "q"}}" placeholder="{{.label}}" aria-label="{{.label}}" autocomplete="off">
</div>
{{end}}

{{/* Takes "form", "name", "label", "placeholder" and "options". */}}
{{define "filterSelect"}}
<select name="{{.name}}" aria-label="{{.label}}">{{template "selectOptions" .}}</select>
{{end}}
