{{/* The layout of pages without a session. A page defines "title" and "content", and optionally "subtitle". */}}
{{define "signedOutLayout"}}<!doctype html>
<html lang="en">
<head>{{template "head" .}}</head>
<body class="signed-out">
  {{template "iconSprite"}}
  <main class="signed-out-main">
    <a class="brand" href="/console">{{template "logo"}}Rimwise</a>
    <div class="signed-out-content stack">
      <header>
        <h1>{{template "title" .Page}}</h1>
        <p class="page-subtitle">{{template "subtitle" .Page}}</p>
      </header>
      {{with .Flash}}{{template "notice" dict "kind" "success" "text" .}}{{end}}
      {{template "content" .Page}}
    </div>
  </main>
  <aside class="signed-out-hero">
    <svg aria-hidden="true"><use href="#wheel"/></svg>
    <p><strong>The right weight for every wheel.</strong>Keep products, fitment and guidance current on every technician’s phone.</p>
  </aside>
</body>
</html>
{{end}}
