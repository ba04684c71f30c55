package mysql

import (
	"context"
	"strconv"

	"rimwise/server/internal/catalog"
)

// yieldsNoProducts matches the rules for which ListRuleProducts is empty. It starts from the two rare causes, an
// inactive listed product and a clip style without clips for a rim type, instead of evaluating every rule. Scalar
// subqueries replace NOT EXISTS where MariaDB would materialise a whole table.
var yieldsNoProducts = newCondition(`id IN (SELECT rule_id FROM (
	SELECT listed.rule_id
	FROM products AS inactive STRAIGHT_JOIN fitment_rule_products AS listed ON listed.product_id = inactive.id
	WHERE NOT inactive.active AND listed.position = 0 AND (
		SELECT 1 FROM fitment_rule_products JOIN products ON products.id = product_id
		WHERE rule_id = listed.rule_id AND products.active LIMIT 1
	) IS NULL
	UNION
	SELECT unlisted.id
	FROM (
		SELECT DISTINCT code, rims.name AS rim_name
		FROM clip_styles CROSS JOIN (SELECT 'steel' AS name UNION SELECT 'alloy' UNION SELECT 'any') AS rims
		WHERE (
			SELECT 1 FROM products
			WHERE clip_style_code = code AND category = 'clip' AND active = TRUE AND ` + formatSuitsRim("rims.name") + ` LIMIT 1
		) IS NULL
	) AS unsupplied
	STRAIGHT_JOIN fitment_rules AS unlisted ON unlisted.clip_style_code = code AND unlisted.rim_type = rim_name
	WHERE NOT (unlisted.tape_recommended AND EXISTS (SELECT 1 FROM products WHERE active AND ` + isUniversalAdhesive + `))
		AND (SELECT 1 FROM fitment_rule_products WHERE rule_id = unlisted.id AND position = 0) IS NULL
) AS empty_rules)`)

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
