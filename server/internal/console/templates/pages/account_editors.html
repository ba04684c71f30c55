{{template "layout" .}}
{{define "title"}}Editors{{end}}
{{define "subtitle"}}Everyone here can change the catalog and manage other editors.{{end}}
{{define "content"}}
{{template "accountAlert" .Form}}
<form class="card card-body invite-form" method="post" action="/console/editors" novalidate>
  {{template "textField" dict "form" .Form "name" "email" "label" "Invite an editor by email" "type" "email" "placeholder" "name@example.com" "hint" "They get a link to choose a password. It works for 7 days."}}
  <button class="button button-primary">{{template "icon" "mail"}}Send invitation</button>
</form>
<div id="editor-list" class="stack">
  {{if and .HasFailedDelivery (not .Form.Alert)}}
  {{template "notice" dict "kind" "warning" "title" "An email couldn’t be delivered" "text" "Check the address marked below and send it again. If it keeps failing, ask the person who runs your Rimwise server to check its mail settings."}}
  {{end}}
  <div class="card table-scroll">
    <table class="table editor-table">
      <thead>
        <tr><th scope="col">Editor</th><th scope="col">Status</th><th scope="col" class="cell-secondary">Last sign-in</th><th scope="col" class="cell-end">Actions</th></tr>
      </thead>
      <tbody>
        {{range .Editors}}
        <tr>
          <th scope="row">{{.Email}}{{if eq .ID $.CurrentEditorID}} <span class="badge">You</span>{{end}}</th>
          <td>{{template "editorStatus" dict "editor" . "now" $.Now}}</td>
          <td class="cell-secondary muted">{{with .LastSignInAt}}{{template "timestamp" .}}{{else}}Never{{end}}</td>
          <td class="cell-end">
            <form method="post">
              {{if eq .Status "invited"}}
              <button class="button button-small" formaction="/console/editors/{{.ID}}/resend" aria-label="Resend the invitation to {{.Email}}">Resend</button>
              {{end}}
              {{if eq .Status "deactivated"}}
              <button class="button button-small" formaction="/console/editors/{{.ID}}/reactivate" aria-label="Reactivate {{.Email}}">Reactivate</button>
              {{else if ne .ID $.CurrentEditorID}}
              <button class="button button-small button-danger" formaction="/console/editors/{{.ID}}/deactivate" aria-label="Deactivate {{.Email}}">Deactivate</button>
              {{end}}
            </form>
          </td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
</div>
{{end}}

{{define "editorStatus"}}
{{$editor := .editor}}
{{if eq $editor.Status "deactivated"}}
  <span class="badge">Deactivated</span>
{{else if eq $editor.Status "active"}}
  <span class="badge badge-success">Active</span>
  {{if eq $editor.DeliveryStatus "failed"}}<span class="badge badge-primary">Password reset email failed</span>{{end}}
{{else if eq $editor.DeliveryStatus "failed"}}
  <span class="badge badge-primary">Invitation not delivered</span>
  <span class="cell-detail">Last tried {{template "timestamp" $editor.DeliveryAt}}</span>
{{else if $editor.IsInvitationExpired .now}}
  <span class="badge badge-warning">Invitation expired</span>
{{else}}
  <span class="badge badge-warning" data-delivery="{{$editor.DeliveryStatus}}">Invited</span>
  <span class="cell-detail">{{if eq $editor.DeliveryStatus "sent"}}Sent{{else}}Waiting to be sent since{{end}} {{template "timestamp" $editor.DeliveryAt}}</span>
{{end}}
{{end}}
