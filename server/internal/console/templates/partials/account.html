{{/* Takes a form. */}}
{{define "accountAlert"}}{{with .Alert}}{{template "notice" dict "kind" "error" "text" .}}{{end}}{{end}}

{{/* Takes "form" and optionally "autofocus". */}}
{{define "newPasswordFields"}}
{{template "textField" dict "form" .form "name" "newPassword" "label" "New password" "type" "password" "autocomplete" "new-password" "autofocus" .autofocus "hint" "At least 12 characters. A few unrelated words work well."}}
{{template "textField" dict "form" .form "name" "confirmPassword" "label" "Repeat new password" "type" "password" "autocomplete" "new-password"}}
{{end}}

{{define "signInLink"}}{{template "backLink" dict "href" "/console/sign-in" "label" "Back to sign in"}}{{end}}
