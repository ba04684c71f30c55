{{/* Every field takes a dict with "form", "name" and "label", and optionally "hint" and "optional". */}}

{{/* Also takes "type", "autocomplete", "inputmode", "placeholder", "autofocus" and "readonly". A password is never echoed. */}}
{{define "textField"}}
{{$type := or .type "text"}}
<div class="field">
  <label for="{{.name}}">{{template "fieldLabel" .}}</label>
  <input type="{{$type}}" {{template "fieldAttributes" .}} autocomplete="{{or .autocomplete "off"}}"
    {{- if ne $type "password"}} value="{{.form.Get .name}}"{{end}}
    {{- with .inputmode}} inputmode="{{.}}"{{end}}
    {{- with .placeholder}} placeholder="{{.}}"{{end}}
    {{- if .autofocus}} autofocus{{end}}
    {{- if .readonly}} readonly{{end}}>
  {{template "fieldMessages" .}}
</div>
{{end}}

{{/* Also takes "rows" and "placeholder". HTML drops the first line break of a textarea, so one precedes the value. */}}
{{define "textareaField"}}
<div class="field">
  <label for="{{.name}}">{{template "fieldLabel" .}}</label>
  <textarea {{template "fieldAttributes" .}} rows="{{or .rows 3}}"{{with .placeholder}} placeholder="{{.}}"{{end}}>
{{.form.Get .name}}</textarea>
  {{template "fieldMessages" .}}
</div>
{{end}}

{{/* Also takes "options" ([]option) and "placeholder", the label of the empty value. */}}
{{define "selectField"}}
<div class="field">
  <label for="{{.name}}">{{template "fieldLabel" .}}</label>
  <select {{template "fieldAttributes" .}}>{{template "selectOptions" .}}</select>
  {{template "fieldMessages" .}}
</div>
{{end}}

{{/* Also takes "type" ("radio" or "checkbox") and "options" ([]option). */}}
{{define "choiceField"}}
<fieldset class="field" id="{{.name}}" aria-describedby="{{.name}}-messages">
  <legend>{{template "fieldLabel" .}}</legend>
  <div class="choices">
    {{range .options}}
    <label class="choice">
      <input type="{{$.type}}" name="{{$.name}}" value="{{.Value}}"
        {{- if $.form.Contains $.name .Value}} checked{{end}}
        {{- if $.form.GetError $.name}} aria-invalid="true"{{end}}>{{.Label}}
    </label>
    {{end}}
  </div>
  {{template "fieldMessages" .}}
</fieldset>
{{end}}

{{/* Submits "true" when checked. */}}
{{define "checkboxField"}}
<div class="field field-checkbox">
  <input type="checkbox" {{template "fieldAttributes" .}} value="true"{{if .form.Contains .name "true"}} checked{{end}}>
  <label for="{{.name}}">{{.label}}</label>
  {{template "fieldMessages" .}}
</div>
{{end}}

{{/* Also takes "accept" and "maxBytes". */}}
{{define "fileField"}}
<div class="field">
  <label for="{{.name}}">{{template "fieldLabel" .}}</label>
  <input type="file" {{template "fieldAttributes" .}} accept="{{.accept}}"{{with .maxBytes}} data-max-bytes="{{.}}"{{end}}>
  {{template "fieldMessages" .}}
</div>
{{end}}

{{/* Takes a form. Shows its alert, or else a summary of its field errors. */}}
{{define "formAlert"}}
{{if .Alert}}
  {{template "notice" dict "kind" "error" "text" .Alert}}
{{else if .Errors}}
  {{template "notice" dict "kind" "error" "text" (printf "Nothing was saved yet. Check the %s marked below." (formatCount (len .Errors) "field" "fields"))}}
{{end}}
{{end}}

{{define "fieldLabel"}}{{.label}}{{if .optional}} <span class="field-optional">Optional</span>{{end}}{{end}}

{{define "fieldAttributes" -}}
id="{{.name}}" name="{{.name}}" aria-describedby="{{.name}}-messages"{{if .form.GetError .name}} aria-invalid="true"{{end}}
{{- end}}

{{define "fieldMessages"}}
<div id="{{.name}}-messages" class="field-messages">
  {{- with .form.GetError .name}}<p id="{{$.name}}-error" class="field-error">{{template "icon" "error"}}{{.}}</p>{{end}}
  {{- with .hint}}<p class="field-hint">{{.}}</p>{{end -}}
</div>
{{end}}

{{define "selectOptions"}}
{{with .placeholder}}<option value="">{{.}}</option>{{end}}
{{range .options}}<option value="{{.Value}}"{{if $.form.Contains $.name .Value}} selected{{end}}>{{.Label}}</option>{{end}}
{{end}}
