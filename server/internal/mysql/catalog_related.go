package mysql

import (
	"context"
	"slices"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/catalog"
)

// maxIndexedLookupCount is the number of upserts above which reading a whole table is faster than index lookups.
const maxIndexedLookupCount = 2000

// selectRelatedRecords reads the part of the catalog that catalog.PlanBatch needs for batch, so that the cost of a
// small edit does not depend on the size of the catalog.
func selectRelatedRecords(ctx context.Context, tx *sqlx.Tx, batch catalog.Batch) (stored catalog.Records, err error) {
	manufacturer, err := selectManufacturer(ctx, tx)
	if err != nil {
		return stored, err
	}
	stored.Manufacturer = &manufacturer
	if stored.ClipStyles, err = clipStyleTable.selectRecords(ctx, tx, matchAll, ""); err != nil {
		return stored, err
	}
	contactIDs := collectWrittenIDs(batch, catalog.KindContact, batch.Upserts.Contacts)
	if stored.Contacts, err = contactTable.selectRecordsIn(ctx, tx, "id", contactIDs); err != nil {
		return stored, err
	}
	articleIDs := collectWrittenIDs(batch, catalog.KindArticle, batch.Upserts.Articles)
	for _, product := range batch.Upserts.Products {
		articleIDs = append(articleIDs, product.ArticleIDs...)
	}
	if stored.Articles, err = articleTable.selectRecordsIn(ctx, tx, "id", articleIDs); err != nil {
		return stored, err
	}
	if stored.Products, err = selectRelatedProducts(ctx, tx, batch); err != nil {
		return stored, err
	}
	stored.FitmentRules, err = selectRelatedRules(ctx, tx, batch, stored.Products)
	return stored, err
}

func selectRelatedProducts(ctx context.Context, tx *sqlx.Tx, batch catalog.Batch) ([]catalog.Product, error) {
	if len(batch.Upserts.Products) > maxIndexedLookupCount {
		return productTable.selectRecords(ctx, tx, matchAll, "")
	}
	var partNumberKeys, barcodes, listedIDs []string
	for _, product := range batch.Upserts.Products {
		partNumberKeys = append(partNumberKeys, catalog.NormalizePartNumber(product.PartNumber))
		barcodes = append(barcodes, product.Barcodes...)
	}
	for _, rule := range batch.Upserts.FitmentRules {
		listedIDs = append(listedIDs, rule.ProductIDs...)
	}
	barcodeOwnerIDs, err := productBarcodeTable.findOwnerIDs(ctx, tx, barcodes)
	if err != nil {
		return nil, err
	}
	linkingIDs, err := productArticleTable.findOwnerIDs(ctx, tx, catalog.CollectDeletedIDs(batch.Deletions, catalog.KindArticle))
	if err != nil {
		return nil, err
	}
	ids := slices.Concat(collectWrittenIDs(batch, catalog.KindProduct, batch.Upserts.Products), listedIDs, barcodeOwnerIDs, linkingIDs)
	return selectUnion(ctx, tx, productTable, ids, matchIn("part_number_key", partNumberKeys), matchDeletedClipStyle(batch))
}

func selectRelatedRules(
	ctx context.Context, tx *sqlx.Tx, batch catalog.Batch, storedProducts []catalog.Product,
) ([]catalog.FitmentRule, error) {
	if len(batch.Upserts.FitmentRules) > maxIndexedLookupCount {
		return ruleTable.selectRecords(ctx, tx, matchAll, "")
	}
	listingIDs, err := ruleProductTable.findOwnerIDs(ctx, tx, slices.Concat(
		catalog.CollectDeletedIDs(batch.Deletions, catalog.KindProduct),
		findRestyledProductIDs(batch.Upserts.Products, storedProducts),
	))
	if err != nil {
		return nil, err
	}
	modelConditions := []condition{matchNone}
	for _, rule := range batch.Upserts.FitmentRules {
		modelConditions = append(modelConditions, matchModel(rule.Make, rule.Model))
	}
	ids := slices.Concat(collectWrittenIDs(batch, catalog.KindFitmentRule, batch.Upserts.FitmentRules), listingIDs)
	return selectUnion(ctx, tx, ruleTable, ids, joinOr(modelConditions...), matchDeletedClipStyle(batch))
}

// selectUnion returns, once each, the records that have one of ids or match one of conditions. Each condition is a
// query of its own, so that each uses its index.
func selectUnion[T catalog.Record](
	ctx context.Context, tx *sqlx.Tx, table recordTable[T], ids []string, conditions ...condition,
) ([]T, error) {
	records, err := table.selectRecordsIn(ctx, tx, table.idColumn, ids)
	if err != nil {
		return nil, err
	}
	for _, where := range conditions {
		matches, err := table.selectRecords(ctx, tx, where, "")
		if err != nil {
			return nil, err
		}
		records = append(records, matches...)
	}
	seenIDs := map[string]bool{}
	return slices.DeleteFunc(records, func(record T) bool {
		isDuplicate := seenIDs[record.Ref().ID]
		seenIDs[record.Ref().ID] = true
		return isDuplicate
	}), nil
}

// findRestyledProductIDs returns the ids of the stored products whose upsert can contradict a rule that lists them.
func findRestyledProductIDs(upserts, stored []catalog.Product) []string {
	storedCodeByID := make(map[string]string, len(stored))
	for _, product := range stored {
		storedCodeByID[product.ID] = product.ClipOnStyleCode()
	}
	var ids []string
	for _, product := range upserts {
		if storedCode, ok := storedCodeByID[product.ID]; ok && storedCode != product.ClipOnStyleCode() {
			ids = append(ids, product.ID)
		}
	}
	return ids
}

func collectWrittenIDs[T catalog.Record](batch catalog.Batch, kind catalog.Kind, upserts []T) []string {
	return append(catalog.CollectIDs(upserts), catalog.CollectDeletedIDs(batch.Deletions, kind)...)
}

func matchDeletedClipStyle(batch catalog.Batch) condition {
	return matchIn("clip_style_code", catalog.CollectDeletedIDs(batch.Deletions, catalog.KindClipStyle))
}
