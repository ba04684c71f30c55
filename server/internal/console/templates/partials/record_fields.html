{{/* A field that also takes "options" (the selected ones), "source" (the URL that searches) and "placeholder". */}}
{{define "pickerField"}}
<div class="field picker" data-picker="{{.source}}">
  <label for="{{.name}}">{{template "fieldLabel" .}}</label>
  <div class="search-box">
    {{template "icon" "search"}}
    <input type="search" id="{{.name}}" placeholder="{{.placeholder}}" autocomplete="off" aria-describedby="{{.name}}-messages"
      {{- if .form.GetError .name}} aria-invalid="true"{{end}}>
  </div>
  <div class="picker-results" aria-live="polite"></div>
  <ul class="picker-list picker-selection" aria-label="Selected">
    {{- range .options}}{{template "pickerOption" dict "name" $.name "option" . "isChecked" true}}{{end -}}
  </ul>
  {{template "fieldMessages" .}}
</div>
{{end}}

{{/* Takes "name", "option" and "isChecked". */}}
{{define "pickerOption" -}}
<li><label><input type="checkbox" name="{{.name}}" value="{{.option.Value}}"{{if .isChecked}} checked{{end}}>{{.option.Label}}</label></li>
{{- end}}

{{/* Takes "form" and the "icon" that is shown without a picture. */}}
{{define "imageField"}}
{{$imageURL := .form.Get "imageUrl"}}
<section class="card" data-image-field>
  <header class="card-header"><h2>Picture</h2></header>
  <div class="card-body stack">
    <input type="hidden" name="imageUrl" value="{{$imageURL}}">
    <div class="image-frame"><img {{with $imageURL}}src="{{.}}"{{end}} alt="Current picture">{{template "icon" .icon}}</div>
    <div class="actions">
      {{template "uploadButton" "Upload picture"}}
      <button class="button button-small button-quiet" type="button" data-remove-image>Remove</button>
    </div>
    <div class="field-messages">
      <p id="imageUrl-error" class="field-error" role="alert" data-upload-error>{{.form.GetError "imageUrl"}}</p>
      <p class="field-hint">JPEG, PNG or WebP, up to 10 MB.</p>
    </div>
  </div>
</section>
{{end}}

{{/* Takes the label. lib/upload.js uploads the chosen file. */}}
{{define "uploadButton"}}
<label class="button button-small upload-button">
  {{template "icon" "image"}}{{.}}
  <input class="visually-hidden" type="file" accept="image/jpeg,image/png,image/webp" data-upload-limit="{{getMaxImageBytes}}">
</label>
{{end}}
