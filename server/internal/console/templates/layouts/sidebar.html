{{define "sidebar"}}
<header class="top-bar">
  <a class="brand" href="/console">{{template "logo"}}Rimwise</a>
  <button class="button" type="button" popovertarget="sidebar">{{template "icon" "menu"}}Menu</button>
</header>
<div id="sidebar" class="sidebar" popover>
  <a class="brand" href="/console">{{template "logo"}}Rimwise</a>
  <nav aria-label="Console">
    {{template "sidebarLink" dict "current" .Section "section" "" "icon" "overview" "label" "Overview"}}
    {{template "sidebarLink" dict "current" .Section "section" "history" "icon" "clock" "label" "History"}}
    <h2>Catalog</h2>
    {{template "sidebarLink" dict "current" .Section "section" "products" "icon" "weight" "label" "Products"}}
    {{template "sidebarLink" dict "current" .Section "section" "fitment" "icon" "car" "label" "Fitment rules"}}
    {{template "sidebarLink" dict "current" .Section "section" "clip-styles" "icon" "clip" "label" "Clip styles"}}
    {{template "sidebarLink" dict "current" .Section "section" "import" "icon" "sheet" "label" "Import and export"}}
    <h2>Knowledge</h2>
    {{template "sidebarLink" dict "current" .Section "section" "articles" "icon" "book" "label" "Articles"}}
    {{template "sidebarLink" dict "current" .Section "section" "policies" "icon" "shield" "label" "Policies"}}
    {{template "sidebarLink" dict "current" .Section "section" "contacts" "icon" "contact" "label" "Contacts"}}
    <h2>Settings</h2>
    {{template "sidebarLink" dict "current" .Section "section" "manufacturer" "icon" "factory" "label" "Manufacturer"}}
    {{template "sidebarLink" dict "current" .Section "section" "editors" "icon" "people" "label" "Editors"}}
    {{template "sidebarLink" dict "current" .Section "section" "password" "icon" "lock" "label" "Your password"}}
  </nav>
  {{with .Editor}}
  <form class="sidebar-account" method="post" action="/console/sign-out">
    <p><span>Signed in as</span><strong title="{{.Email}}">{{.Email}}</strong></p>
    <button class="button button-quiet button-icon" title="Sign out" aria-label="Sign out">{{template "icon" "sign-out"}}</button>
  </form>
  {{end}}
</div>
{{end}}

{{define "sidebarLink"}}
<a href="/console/{{.section}}"{{if eq .section .current}} aria-current="page"{{end}}>{{template "icon" .icon}}{{.label}}</a>
{{end}}
