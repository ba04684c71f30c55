package console

import (
	"net/http"
	"strconv"
	"time"

	"rimwise/server/internal/catalog"
)

const (
	issueNoProducts = "no-products"
	issueEnded      = "ended"
)

func getLastModelYear() int {
	return time.Now().Year() - 1
}

func (c *Console) showFitmentList(w http.ResponseWriter, r *http.Request) {
	issue, lastModelYear := r.URL.Query().Get("issue"), getLastModelYear()
	query := catalog.FitmentRuleQuery{PageQuery: getPageQuery(r), WithoutProducts: issue == issueNoProducts}
	if issue == issueEnded {
		query.EndingInYear = lastModelYear
	}
	rules, err := c.Catalog.ListFitmentRules(r.Context(), query)
	if err != nil {
		c.renderInternalError(w, r, err)
		return
	}
	options := fieldOptions{"issue": {
		{issueNoProducts, "Without products"},
		{issueEnded, "Ending in " + strconv.Itoa(lastModelYear)},
	}}
	c.render(w, r, http.StatusOK, "fitment_list", newListPage(r, fitmentSection, rules, options))
}

func getRimTypeLabel(rimType catalog.RimType) string {
	return getLabel(rimTypeOptions, rimType)
}
