{{/* The signed-in layout. A page defines "title" and "content", and optionally "breadcrumb", "subtitle", "actions" and
"pageWidth" (the class main-narrow). */}}
{{define "layout"}}<!doctype html>
<html lang="en">
<head>{{template "head" .}}</head>
<body class="shell">
  {{template "iconSprite"}}
  <a class="skip-link button" href="#main">Skip to content</a>
  {{template "sidebar" .}}
  <main id="main" class="main {{block "pageWidth" .Page}}{{end}}">
    <header class="page-header">
      <div class="page-heading">
        {{block "breadcrumb" .Page}}{{end}}
        <h1>{{template "title" .Page}}</h1>
        <p class="page-subtitle">{{block "subtitle" .Page}}{{end}}</p>
      </div>
      <div class="actions">{{block "actions" .Page}}{{end}}</div>
    </header>
    {{with .Flash}}{{template "notice" dict "kind" "success" "text" .}}{{end}}
    {{block "content" .Page}}{{end}}
  </main>
</body>
</html>
{{end}}
