package console

import (
	"net/http"

	"rimwise/server/internal/catalog"
)

// listPage is the argument of the "recordList" partial.
type listPage[T any] struct {
	Section section
	Items   []T
	Pager   pager
	// Form holds the search text and the filters, and Options the filters' options.
	Form    *form
	Options fieldOptions
	// IsFiltered means that a search, filter or page number can be the reason for an empty list.
	IsFiltered bool
}

func getPageQuery(r *http.Request) catalog.PageQuery {
	return catalog.PageQuery{Search: r.URL.Query().Get("q"), Offset: getPageOffset(r), Limit: pageSize}
}

func newListPage[T any](r *http.Request, listSection section, records catalog.Page[T], options fieldOptions) listPage[T] {
	page := listPage[T]{
		Section: listSection,
		Items:   records.Items,
		Pager:   newPager(r, records.TotalCount),
		Form:    newForm(r.URL.Query()),
		Options: options,
	}
	for name := range page.Form.Values {
		page.IsFiltered = page.IsFiltered || page.Form.Get(name) != ""
	}
	return page
}
