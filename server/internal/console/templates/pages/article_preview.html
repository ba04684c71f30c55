{{with .Page}}
<p class="article-title">{{or .Title "Untitled"}}</p>
{{.Body}}
{{if not .Body}}<p class="muted">Your text appears here as you type.</p>{{end}}
{{with .VideoURL}}<a class="article-video" href="{{.}}">{{template "icon" "play"}}Open the video</a>{{end}}
{{end}}
