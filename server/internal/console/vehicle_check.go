package console

import (
	"context"
	"net/http"
	"slices"
	"strings"

	"rimwise/server/internal/catalog"
)

type vehicleCheckPage struct {
	Form *form
	// IsChecked is false until the form is complete.
	IsChecked bool
	Matches   []ruleMatch
}

type ruleMatch struct {
	catalog.FitmentRule
	Products ruleProducts
	// HasTrimExceptions means that a rule for one trim covers the same rims.
	HasTrimExceptions bool
}

// showVehicleCheck lists the rules that apply to a year, make and model.
func (c *Console) showVehicleCheck(w http.ResponseWriter, r *http.Request) {
	page := vehicleCheckPage{Form: newForm(r.URL.Query())}
	if len(page.Form.Values) == 0 {
		c.render(w, r, http.StatusOK, "vehicle_check", page)
		return
	}
	year := page.Form.parseInteger("year", invalidYearMessage)
	if year < 1000 || year > 9999 {
		page.Form.Errors["year"] = invalidYearMessage
	}
	for _, name := range []string{"make", "model"} {
		if strings.TrimSpace(page.Form.Get(name)) == "" {
			page.Form.Errors[name] = "Enter the " + name + "."
		}
	}
	if len(page.Form.Errors) > 0 {
		c.render(w, r, http.StatusUnprocessableEntity, "vehicle_check", page)
		return
	}
	matches, err := c.listRuleMatches(r.Context(), year, page.Form.Get("make"), page.Form.Get("model"))
	if err != nil {
		c.renderInternalError(w, r, err)
		return
	}
	page.IsChecked, page.Matches = true, matches
	c.render(w, r, http.StatusOK, "vehicle_check", page)
}

func (c *Console) listRuleMatches(ctx context.Context, year int, makeName, modelName string) ([]ruleMatch, error) {
	rules, err := c.Catalog.ListVehicleRules(ctx, year, makeName, modelName)
	if err != nil {
		return nil, err
	}
	matches := make([]ruleMatch, len(rules))
	for index, rule := range rules {
		products, err := c.loadRuleProducts(ctx, rule)
		if err != nil {
			return nil, err
		}
		matches[index] = ruleMatch{FitmentRule: rule, Products: products, HasTrimExceptions: hasTrimRule(rules, rule.RimType)}
	}
	return matches, nil
}

func hasTrimRule(rules []catalog.FitmentRule, rimType catalog.RimType) bool {
	return slices.ContainsFunc(rules, func(rule catalog.FitmentRule) bool {
		return rule.Trim != "" && (rule.RimType == rimType || rule.RimType == catalog.RimAny || rimType == catalog.RimAny)
	})
}
