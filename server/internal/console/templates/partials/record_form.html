{{/* Each partial in this file takes a recordFormPage. */}}

{{define "recordTitle"}}{{or (.Form.Get "heading") (print "New " .Section.Noun)}}{{end}}

{{define "recordBackLink"}}{{template "backLink" dict "href" (print "/console" .Section.Path) "label" .Section.Title}}{{end}}

{{define "recordActions" -}}
{{if .ID}}
<a class="button" href="/console{{.Section.Path}}/new?from={{.ID}}">{{template "icon" "copy"}}Duplicate</a>
<a class="button button-danger" href="/console{{.Section.Path}}/delete?id={{.ID}}">{{template "icon" "trash"}}Delete</a>
{{end}}
{{- end}}

{{/* The page defines "fields". */}}
{{define "recordForm"}}
<form class="stack" method="post" action="{{.Action}}" novalidate
  data-record-form{{if or .Conflict .Form.Errors .Form.Alert}} data-unsaved{{end}}>
  <input type="hidden" name="version" value="{{.Form.Get "version"}}">
  <input type="hidden" name="baseline" value="{{.Form.Get "baseline"}}">
  <input type="hidden" name="heading" value="{{.Form.Get "heading"}}">
  {{if .Conflict}}{{template "conflictReport" .}}{{else}}{{template "formAlert" .Form}}{{end}}
  {{block "fields" .}}{{end}}
  <div class="action-bar">
    <button class="button button-primary">{{if or .ID .Section.IsSingleton}}Save changes{{else}}Add {{.Section.Noun}}{{end}}</button>
    {{if not .Section.IsSingleton}}<a class="button button-quiet" href="/console{{.Section.Path}}" data-list-link>Cancel</a>{{end}}
    <p class="action-bar-hint">Saving publishes to every phone.</p>
    <p class="action-bar-error" role="alert" data-save-error></p>
  </div>
</form>
{{end}}

{{define "conflictReport"}}
{{$editor := or .Conflict.Editor "Another editor"}}
<section class="card conflict" role="alert">
  <div class="notice notice-warning">
    {{template "icon" "warning"}}
    <div>
      <strong>{{$editor}} {{if .Conflict.IsDeleted}}deleted{{else}}changed{{end}} this {{.Section.Noun}} while you were editing</strong>
      <p>
        {{if not .Conflict.ChangedAt.IsZero}}That was on {{template "timestamp" .Conflict.ChangedAt}}.{{end}}
        {{if .Conflict.IsDeleted}}Everything you typed is still below. To bring the {{.Section.Noun}} back, add it again.
        {{else}}Your changes are not saved yet. The form below combines them with theirs, so check it and save again.{{end}}
      </p>
    </div>
  </div>
  {{with .Conflict.Changes}}
  <div class="table-scroll">
    <table class="table">
      <thead><tr><th>Field</th><th>They saved</th><th>You had</th><th>The form now has</th></tr></thead>
      <tbody>
        {{range .}}
        <tr>
          <th scope="row">{{.Label}}</th>
          <td>{{template "conflictValue" dict "value" .StoredValue "isImage" .IsImage}}</td>
          <td>{{template "conflictValue" dict "value" .SubmittedValue "isImage" .IsImage}}</td>
          <td>{{if .IsContested}}<span class="badge badge-warning">Yours, replacing theirs</span>{{else}}<span class="badge">Theirs</span>{{end}}</td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
  {{end}}
</section>
{{end}}

{{/* Takes "value" and "isImage". */}}
{{define "conflictValue"}}
{{if not .value}}<span class="muted">Nothing</span>
{{else if .isImage}}<span class="thumbnail"><img src="{{.value}}" alt="Picture"></span>
{{else}}<div class="conflict-value">{{.value}}</div>{{end}}
{{end}}
