package importer

import (
	"context"
	"fmt"
	"iter"

	"rimwise/server/internal/catalog"
)

// snapshot is the part of one catalog version that an import or export needs.
type snapshot struct {
	version      catalog.Version
	manufacturer catalog.Manufacturer
	clipStyles   []catalog.ClipStyle
	// products is empty for Fitment, which needs only partNumbersByID.
	products []catalog.Product
	// partNumbersByID and rules are empty for Products.
	partNumbersByID map[string]string
	rules           []catalog.FitmentRule
}

func readSnapshot(ctx context.Context, store CatalogStore, subject Subject) (*snapshot, error) {
	result := &snapshot{}
	err := store.ReadChanges(ctx, catalog.Version{}, func(changes catalog.Changes) (err error) {
		result.version, result.manufacturer = changes.Version, changes.Manufacturer
		if result.clipStyles, err = collectRecords(changes.ClipStyles); err != nil {
			return err
		}
		if subject == Products {
			result.products, err = collectRecords(changes.Products)
			return err
		}
		if result.partNumbersByID, err = collectPartNumbers(changes.Products); err != nil {
			return err
		}
		result.rules, err = collectRecords(changes.FitmentRules)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("read catalog: %w", err)
	}
	return result, nil
}

func collectRecords[T any](sequence iter.Seq2[T, error]) ([]T, error) {
	var records []T
	for record, err := range sequence {
		if err != nil {
			return nil, err
		}
		records = append(records, record)
	}
	return records, nil
}

func collectPartNumbers(products iter.Seq2[catalog.Product, error]) (map[string]string, error) {
	partNumbersByID := map[string]string{}
	for product, err := range products {
		if err != nil {
			return nil, err
		}
		partNumbersByID[product.ID] = product.PartNumber
	}
	return partNumbersByID, nil
}

func indexRecords[K comparable, T any](records []T, getKey func(T) K) map[K]*T {
	recordsByKey := make(map[K]*T, len(records))
	for index := range records {
		recordsByKey[getKey(records[index])] = &records[index]
	}
	return recordsByKey
}

func (stored *snapshot) indexProductsByPartNumber() map[string]*catalog.Product {
	return indexRecords(stored.products, func(product catalog.Product) string {
		return catalog.NormalizePartNumber(product.PartNumber)
	})
}
