{{define "head"}}
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>{{block "title" .Page}}{{end}} · Rimwise</title>
{{range listAssetURLs "favicon.svg"}}<link rel="icon" href="{{.}}" type="image/svg+xml">{{end}}
{{range listAssetURLs "styles/*.css"}}<link rel="stylesheet" href="{{.}}">{{end}}
{{range listAssetURLs "scripts/*.js"}}<script type="module" src="{{.}}"></script>{{end}}
{{block "extraHead" .Page}}{{end}}
{{end}}
