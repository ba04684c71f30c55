{{template "layout" .}}
{{define "title"}}{{template "recordTitle" .}}{{end}}
{{define "breadcrumb"}}{{template "recordBackLink" .}}{{end}}
{{define "actions"}}{{template "recordActions" .}}{{end}}
{{define "content"}}{{template "recordForm" .}}{{end}}

{{define "fields"}}
<div class="split article-editor" data-article-editor>
  <section class="card card-body stack">
    {{template "textField" dict "form" .Form "name" "title" "label" "Title"}}
    <div class="field">
      <label for="bodyMarkdown">Text</label>
      <div class="markdown-editor">
        <div class="markdown-toolbar" role="group" aria-label="Formatting">
          <button class="button button-small" type="button" data-line-prefix="## ">Heading</button>
          <button class="button button-small" type="button" data-prefix="**" data-suffix="**">Bold</button>
          <button class="button button-small" type="button" data-line-prefix="- ">Bullets</button>
          <button class="button button-small" type="button" data-line-prefix="1. ">Steps</button>
          <button class="button button-small" type="button" data-prefix="[" data-suffix="](https://)">Link</button>
          {{template "uploadButton" "Picture"}}
        </div>
        <textarea {{template "fieldAttributes" dict "form" .Form "name" "bodyMarkdown"}} rows="14">
{{.Form.Get "bodyMarkdown"}}</textarea>
      </div>
      <div class="field-messages"><p class="field-error" role="alert" data-upload-error></p></div>
      {{template "fieldMessages" dict "form" .Form "name" "bodyMarkdown" "hint" "Written in Markdown. Leave an empty line between paragraphs."}}
    </div>
    {{template "textField" dict "form" .Form "name" "videoUrl" "label" "Video link" "type" "url" "optional" true "placeholder" "https://" "hint" "Plays below the text. Use the embed address from your video site."}}
    {{template "textField" dict "form" .Form "name" "tags" "label" "Tags" "optional" true "hint" "Separated by commas. They help technicians search."}}
  </section>
  <aside class="phone" aria-label="Preview at phone width">
    <p class="phone-header">Preview</p>
    <div class="phone-content" tabindex="0" data-preview></div>
  </aside>
</div>
{{end}}
