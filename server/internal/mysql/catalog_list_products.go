package mysql

import (
	"context"
	"fmt"

	"rimwise/server/internal/catalog"
)

// isUniversalAdhesive is the SQL condition for the products that a rule yields when it recommends tape.
const isUniversalAdhesive = "category = 'adhesive' AND FIND_IN_SET('any', rim_types)"

// formatSuitsRim returns the SQL condition under which a product suits the rim type in rimTypeExpression.
func formatSuitsRim(rimTypeExpression string) string {
	return fmt.Sprintf(
		"((%[1]s = 'any' AND rim_types <> '') OR FIND_IN_SET('any', rim_types) OR FIND_IN_SET(%[1]s, rim_types))",
		rimTypeExpression)
}

// ListProducts returns a page of products in part number order.
func (store *CatalogStore) ListProducts(ctx context.Context, query catalog.ProductQuery) (catalog.Page[catalog.Product], error) {
	conditions := []condition{matchSearch(query.Search, matchProductTerm)}
	if query.Category != "" {
		conditions = append(conditions, newCondition("category = ?", query.Category))
	}
	if query.Line != "" {
		conditions = append(conditions, newCondition("line = ?", query.Line))
	}
	if query.WithoutBarcode {
		conditions = append(conditions, newCondition("active AND id NOT IN (SELECT product_id FROM product_barcodes)"))
	}
	if query.WithoutImage {
		conditions = append(conditions, newCondition("active AND image_url = ''"))
	}
	return listRecords(ctx, store.db, productTable, joinAnd(conditions...), query.PageQuery)
}

// ListRuleProducts returns a page of the active products that rule yields on a phone, in part number order.
func (store *CatalogStore) ListRuleProducts(
	ctx context.Context, rule catalog.FitmentRule, query catalog.PageQuery,
) (catalog.Page[catalog.Product], error) {
	isYielded := matchIn("id", rule.ProductIDs)
	if len(rule.ProductIDs) == 0 {
		isYielded = newCondition("category = 'clip' AND clip_style_code = ? AND "+formatSuitsRim("?"),
			rule.ClipStyleCode, rule.RimType, rule.RimType)
		if rule.TapeRecommended {
			isYielded = joinOr(isYielded, newCondition(isUniversalAdhesive))
		}
	}
	where := joinAnd(newCondition("active"), isYielded, matchSearch(query.Search, matchProductTerm))
	return listRecords(ctx, store.db, productTable, where, query)
}

func matchProductTerm(term string) condition {
	return joinOr(
		matchSubstring("CONCAT_WS(' ', part_number, name, series)", term),
		newCondition("clip_style_code = ?", catalog.NormalizeClipStyleCode(term)),
		newCondition("id = (SELECT product_id FROM product_barcodes WHERE barcode = ?)", catalog.NormalizeTypedBarcode(term)),
	)
}
