package mysql

import (
	"context"
	"fmt"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/catalog"
)

// GetManufacturer returns the manufacturer and line names.
func (store *CatalogStore) GetManufacturer(ctx context.Context) (catalog.Manufacturer, error) {
	return selectManufacturer(ctx, store.db)
}

// GetClipStyle returns the clip style with code, or catalog.ErrNotFound.
func (store *CatalogStore) GetClipStyle(ctx context.Context, code string) (catalog.ClipStyle, error) {
	return getRecord(ctx, store.db, clipStyleTable, catalog.NormalizeClipStyleCode(code))
}

// GetProduct returns the product with id, or catalog.ErrNotFound.
func (store *CatalogStore) GetProduct(ctx context.Context, id string) (catalog.Product, error) {
	return getRecord(ctx, store.db, productTable, id)
}

// GetFitmentRule returns the rule with id, or catalog.ErrNotFound.
func (store *CatalogStore) GetFitmentRule(ctx context.Context, id string) (catalog.FitmentRule, error) {
	return getRecord(ctx, store.db, ruleTable, id)
}

// GetArticle returns the article or policy with id, or catalog.ErrNotFound.
func (store *CatalogStore) GetArticle(ctx context.Context, id string) (catalog.Article, error) {
	return getRecord(ctx, store.db, articleTable, id)
}

// GetContact returns the contact with id, or catalog.ErrNotFound.
func (store *CatalogStore) GetContact(ctx context.Context, id string) (catalog.Contact, error) {
	return getRecord(ctx, store.db, contactTable, id)
}

// FindProductsByID returns the products that exist among ids, in the order of ids.
func (store *CatalogStore) FindProductsByID(ctx context.Context, ids []string) ([]catalog.Product, error) {
	return store.findProducts(ctx, "id", ids, func(product catalog.Product) string { return product.ID })
}

// FindProductsByPartNumber returns the products that exist among partNumbers, in that order and ignoring case.
func (store *CatalogStore) FindProductsByPartNumber(ctx context.Context, partNumbers []string) ([]catalog.Product, error) {
	keys := make([]string, len(partNumbers))
	for index, partNumber := range partNumbers {
		keys[index] = catalog.NormalizePartNumber(partNumber)
	}
	return store.findProducts(ctx, "part_number_key", keys, func(product catalog.Product) string {
		return catalog.NormalizePartNumber(product.PartNumber)
	})
}

func (store *CatalogStore) findProducts(
	ctx context.Context, keyColumn string, keys []string, getKey func(catalog.Product) string,
) ([]catalog.Product, error) {
	products, err := queryInSnapshot(ctx, store.db, func(tx *sqlx.Tx) ([]catalog.Product, error) {
		return productTable.selectRecordsIn(ctx, tx, keyColumn, keys)
	})
	if err != nil {
		return nil, err
	}
	productByKey := make(map[string]catalog.Product, len(products))
	for _, product := range products {
		productByKey[getKey(product)] = product
	}
	var orderedProducts []catalog.Product
	for _, key := range keys {
		if product, ok := productByKey[key]; ok {
			orderedProducts = append(orderedProducts, product)
			delete(productByKey, key)
		}
	}
	return orderedProducts, nil
}

// CountRecords returns the number of records of each kind.
func (store *CatalogStore) CountRecords(ctx context.Context) (catalog.RecordCounts, error) {
	var counts catalog.RecordCounts
	err := store.db.QueryRowContext(ctx, `
		SELECT (SELECT COUNT(*) FROM clip_styles), (SELECT COUNT(*) FROM products), (SELECT COUNT(*) FROM fitment_rules),
			(SELECT COUNT(*) FROM articles), (SELECT COUNT(*) FROM contacts)`,
	).Scan(&counts.ClipStyles, &counts.Products, &counts.FitmentRules, &counts.Articles, &counts.Contacts)
	if err != nil {
		return counts, fmt.Errorf("count records: %w", err)
	}
	return counts, nil
}

func getRecord[T catalog.Record](ctx context.Context, db *sqlx.DB, table recordTable[T], id string) (T, error) {
	records, err := queryInSnapshot(ctx, db, func(tx *sqlx.Tx) ([]T, error) {
		return table.selectRecordsIn(ctx, tx, table.idColumn, []string{id})
	})
	if err != nil {
		return *new(T), err
	}
	if len(records) == 0 {
		return *new(T), fmt.Errorf("%s %q: %w", table.kind, id, catalog.ErrNotFound)
	}
	return records[0], nil
}

func selectManufacturer(ctx context.Context, queryer sqlx.QueryerContext) (catalog.Manufacturer, error) {
	var manufacturer catalog.Manufacturer
	err := queryer.QueryRowxContext(ctx,
		"SELECT manufacturer_name, line_a_name, line_b_name, manufacturer_version FROM catalog_state WHERE id = 1",
	).Scan(&manufacturer.Name, &manufacturer.LineAName, &manufacturer.LineBName, &manufacturer.Version)
	if err != nil {
		return manufacturer, fmt.Errorf("select manufacturer: %w", err)
	}
	return manufacturer, nil
}
