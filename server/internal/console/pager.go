package console

import (
	"net/http"
	"strconv"
)

const (
	pageSize      = 25
	maxPageNumber = 1_000_000
)

// pager is the argument of the "pager" partial. FirstRow and LastRow count from 1.
type pager struct {
	FirstRow    int
	LastRow     int
	RowCount    int
	PreviousURL string
	NextURL     string
}

// getPageOffset returns the index of the first row of the page that the "page" query parameter selects.
func getPageOffset(r *http.Request) int {
	return (getPageNumber(r) - 1) * pageSize
}

func getPageNumber(r *http.Request) int {
	pageNumber, err := strconv.Atoi(r.URL.Query().Get("page"))
	if err != nil {
		return 1
	}
	return min(max(pageNumber, 1), maxPageNumber)
}

// newPager describes the requested page of rowCount rows. Its links keep the other query parameters.
func newPager(r *http.Request, rowCount int) pager {
	pageNumber, offset := getPageNumber(r), getPageOffset(r)
	result := pager{FirstRow: offset + 1, LastRow: min(offset+pageSize, rowCount), RowCount: rowCount}
	if pageNumber > 1 {
		result.PreviousURL = buildPageURL(r, pageNumber-1)
	}
	if result.LastRow < rowCount {
		result.NextURL = buildPageURL(r, pageNumber+1)
	}
	return result
}

func buildPageURL(r *http.Request, pageNumber int) string {
	query := r.URL.Query()
	query.Set("page", strconv.Itoa(pageNumber))
	return r.URL.Path + "?" + query.Encode()
}
