{{template "layout" .}}
{{define "title"}}{{.Section.Title}}{{end}}
{{define "content"}}{{template "recordList" .}}{{end}}
{{define "subtitle"}}The weights, tools and parts that shops can find and order.{{end}}
{{define "actions"}}
<a class="button" href="/console/import?kind=products">{{template "icon" "sheet"}}Import or export</a>
{{template "addRecordButton" .Section}}
{{end}}

{{define "search"}}
{{template "searchBox" dict "form" .Form "label" "Part number, name or barcode"}}
{{template "filterSelect" dict "form" .Form "name" "line" "label" "Product line" "placeholder" "Both lines" "options" .Options.line}}
{{template "filterSelect" dict "form" .Form "name" "category" "label" "Category" "placeholder" "All categories" "options" .Options.category}}
{{template "filterSelect" dict "form" .Form "name" "issue" "label" "Missing details" "placeholder" "All products" "options" .Options.issue}}
{{end}}

{{define "table"}}
<thead>
  <tr>
    <th>Product</th><th class="cell-secondary">Line</th><th class="cell-tertiary">Category</th><th class="cell-secondary">Clip style</th>
    <th class="cell-end cell-secondary">Weight</th><th class="cell-end cell-tertiary">Per box</th><th class="cell-end">Status</th>
  </tr>
</thead>
<tbody>
  {{range .Items}}
  <tr>
    <td>
      <div class="cell-media">
        {{template "thumbnail" dict "imageURL" .ImageURL "icon" .Icon}}
        <div><a class="row-link" href="/console/products/edit?id={{.ID}}">{{.PartNumber}}</a><span class="cell-detail">{{.Name}}</span></div>
      </div>
    </td>
    <td class="cell-secondary">{{.LineLabel}}</td>
    <td class="cell-tertiary cell-nowrap">{{.CategoryLabel}}</td>
    <td class="cell-secondary">{{with .ClipStyleCode}}<span class="badge badge-code">{{.}}</span>{{end}}</td>
    <td class="cell-end cell-secondary">{{.WeightLabel}}</td>
    <td class="cell-end cell-tertiary">{{formatNumber .BoxQty}}</td>
    <td class="cell-end">
      {{if not .Active}}<span class="badge">Discontinued</span>
      {{else if not .Barcodes}}<span class="badge badge-warning">No barcode</span>
      {{else}}<span class="badge badge-success">Available</span>{{end}}
    </td>
  </tr>
  {{end}}
</tbody>
{{end}}

{{define "noRecords"}}
{{template "emptyState" dict "icon" "weight" "title" "No products yet" "text" "The quickest start is the spreadsheet you already have. You see a preview before anything is saved." "href" "/console/import?kind=products" "action" "Import products"}}
{{end}}
