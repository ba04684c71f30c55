package mysql

import (
	"context"
	"strconv"

	"rimwise/server/internal/catalog"
)

// yieldsNoProducts is the complement, over all rules, of what ListRuleProducts selects for one. Its subqueries are
// uncorrelated, so the server evaluates each once.
var yieldsNoProducts = newCondition(`
	CASE WHEN id IN (SELECT rule_id FROM fitment_rule_products)
	THEN id NOT IN (SELECT rule_id FROM fitment_rule_products JOIN products ON products.id = product_id WHERE active)
	ELSE NOT (tape_recommended AND EXISTS (SELECT 1 FROM products WHERE active AND ` + isUniversalAdhesive + `))
		AND (clip_style_code, rim_type) NOT IN (
			SELECT clips.clip_style_code, rims.name
			FROM (
				SELECT DISTINCT clip_style_code, rim_types FROM products
				WHERE active AND category = 'clip' AND clip_style_code IS NOT NULL
			) AS clips
			JOIN (SELECT 'steel' AS name UNION SELECT 'alloy' UNION SELECT 'any') AS rims ON ` + formatSuitsRim("rims.name") + `
		)
	END`)

// ListFitmentRules returns a page of rules ordered by make, model and years.
func (store *CatalogStore) ListFitmentRules(
	ctx context.Context, query catalog.FitmentRuleQuery,
) (catalog.Page[catalog.FitmentRule], error) {
	conditions := []condition{matchSearch(query.Search, matchRuleTerm)}
	if query.WithoutProducts {
		conditions = append(conditions, yieldsNoProducts)
	}
	if query.EndingInYear != 0 {
		conditions = append(conditions,
			newCondition("year_to = ?", query.EndingInYear),
			joinOr(matchUncontinued(catalog.RimSteel), matchUncontinued(catalog.RimAlloy)))
	}
	return listRecords(ctx, store.db, ruleTable, joinAnd(conditions...), query.PageQuery)
}

// matchUncontinued matches a rule that covers rimType when no rule covers its vehicle and rimType in the next year.
func matchUncontinued(rimType catalog.RimType) condition {
	return newCondition(`
		rim_type IN (?, 'any') AND NOT EXISTS (
			SELECT 1 FROM fitment_rules AS successor
			WHERE successor.make_key = fitment_rules.make_key AND successor.model_key = fitment_rules.model_key
				AND successor.trim_key IN (fitment_rules.trim_key, '') AND successor.rim_type IN (?, 'any')
				AND fitment_rules.year_to + 1 BETWEEN successor.year_from AND successor.year_to
		)`, rimType, rimType)
}

func matchRuleTerm(term string) condition {
	key := catalog.NormalizeVehicleName(term)
	conditions := []condition{
		matchSubstring("CONCAT(make_key, ' ', model_key, ' ', trim_key)", key),
		newCondition("rim_type = ?", key),
		newCondition("clip_style_code = ?", catalog.NormalizeClipStyleCode(term)),
	}
	if year, err := strconv.Atoi(term); err == nil {
		conditions = append(conditions, matchYear(year))
	}
	return joinOr(conditions...)
}
