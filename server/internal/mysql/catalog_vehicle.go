package mysql

import (
	"context"
	"fmt"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/catalog"
)

// ListRuleMakes returns one spelling of each make that has a rule for year, in alphabetical order.
func (store *CatalogStore) ListRuleMakes(ctx context.Context, year int) ([]string, error) {
	return store.listRuleNames(ctx, "make", "make_key", matchYear(year))
}

// ListRuleModels returns one spelling of each model of makeName that has a rule for year, in alphabetical order.
func (store *CatalogStore) ListRuleModels(ctx context.Context, year int, makeName string) ([]string, error) {
	matchMake := newCondition("make_key = ?", catalog.NormalizeVehicleName(makeName))
	return store.listRuleNames(ctx, "model", "model_key", joinAnd(matchMake, matchYear(year)))
}

// ListRuleTrims returns one spelling of each trim that a rule for the vehicle names, in alphabetical order.
func (store *CatalogStore) ListRuleTrims(ctx context.Context, year int, makeName, modelName string) ([]string, error) {
	where := joinAnd(matchModel(makeName, modelName), matchYear(year), newCondition("trim_key <> ''"))
	return store.listRuleNames(ctx, "trim_name", "trim_key", where)
}

// ListVehicleRules returns the rules for a year, make and model, for every trim and rim type.
func (store *CatalogStore) ListVehicleRules(ctx context.Context, year int, makeName, modelName string) ([]catalog.FitmentRule, error) {
	return readConsistently(ctx, store.db, func(tx *sqlx.Tx) ([]catalog.FitmentRule, error) {
		where := joinAnd(matchModel(makeName, modelName), matchYear(year))
		return ruleTable.selectRecords(ctx, tx, where, "ORDER BY trim_key, rim_type, year_from, year_to")
	})
}

// listRuleNames groups on the covering index and reads one table row per name.
func (store *CatalogStore) listRuleNames(ctx context.Context, nameColumn, keyColumn string, where condition) ([]string, error) {
	query := fmt.Sprintf(`
		SELECT %[1]s FROM fitment_rules
		JOIN (SELECT MIN(id) AS id FROM fitment_rules WHERE %[3]s GROUP BY %[2]s) AS first_rules USING (id)
		ORDER BY %[2]s`, nameColumn, keyColumn, where.sql)
	names := []string{}
	if err := store.db.SelectContext(ctx, &names, query, where.args...); err != nil {
		return nil, fmt.Errorf("select distinct %s of fitment_rules: %w", nameColumn, err)
	}
	return names, nil
}

func matchModel(makeName, modelName string) condition {
	return newCondition("make_key = ? AND model_key = ?",
		catalog.NormalizeVehicleName(makeName), catalog.NormalizeVehicleName(modelName))
}

func matchYear(year int) condition {
	return newCondition("? BETWEEN year_from AND year_to", year)
}
