package mysql

import (
	"context"
	"fmt"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/catalog"
)

// ListRuleTrims returns one spelling of each trim that a rule for the vehicle names, in alphabetical order.
func (store *CatalogStore) ListRuleTrims(ctx context.Context, year int, makeName, modelName string) ([]string, error) {
	where := joinAnd(matchModel(makeName, modelName), matchYear(year), newCondition("trim_key <> ''"))
	query := "SELECT MIN(trim_name) FROM fitment_rules WHERE " + where.sql + " GROUP BY trim_key ORDER BY trim_key"
	trims := []string{}
	if err := store.db.SelectContext(ctx, &trims, query, where.args...); err != nil {
		return nil, fmt.Errorf("select trims of fitment_rules: %w", err)
	}
	return trims, nil
}

// ListVehicleRules returns the rules for a year, make and model, for every trim and rim type.
func (store *CatalogStore) ListVehicleRules(ctx context.Context, year int, makeName, modelName string) ([]catalog.FitmentRule, error) {
	return queryInSnapshot(ctx, store.db, func(tx *sqlx.Tx) ([]catalog.FitmentRule, error) {
		where := joinAnd(matchModel(makeName, modelName), matchYear(year))
		return ruleTable.selectRecords(ctx, tx, where, "ORDER BY trim_key, rim_type, year_from, year_to")
	})
}

func matchModel(makeName, modelName string) condition {
	return newCondition("make_key = ? AND model_key = ?",
		catalog.NormalizeVehicleName(makeName), catalog.NormalizeVehicleName(modelName))
}

func matchYear(year int) condition {
	return newCondition("? BETWEEN year_from AND year_to", year)
}
