package console

import "net/http"

var historySection = section{Path: "/history", Title: "History"}

func (c *Console) showHistory(w http.ResponseWriter, r *http.Request) {
	revisions, err := c.Catalog.ListRevisions(r.Context(), getPageQuery(r))
	if err != nil {
		c.renderInternalError(w, r, err)
		return
	}
	c.render(w, r, http.StatusOK, "history", newListPage(r, historySection, revisions, nil))
}
