import {
  isSamePartNumber,
  type ProductLookup,
  type ProductReference,
} from '../../domain/orderLine';
import { toCompactKey } from '../../domain/searchText';
import type { Database } from '../Database';
import { selectProducts } from './productRepository';

/** The result is empty when no catalog was ever downloaded. */
export function getProductLookup(
  database: Database,
  references: readonly Required<ProductReference>[],
): Promise<ProductLookup> {
  return database.read(async executor => {
    const statusRows = await executor.getAll(
      'SELECT 1 FROM catalog_status WHERE id = 1',
    );
    if (statusRows.length === 0) {
      return new Map();
    }
    const products = await selectProducts(
      executor,
      `SELECT record FROM products
       WHERE id IN (SELECT value FROM json_each(?))
         OR part_key IN (SELECT value FROM json_each(?))`,
      [
        JSON.stringify(references.map(({ productId }) => productId)),
        JSON.stringify(
          references.map(({ partNumber }) => toCompactKey(partNumber)),
        ),
      ],
    );
    const productsById = new Map(
      products.map(product => [product.id, product]),
    );
    return new Map(
      references.map(reference => [
        reference.productId,
        productsById.get(reference.productId) ??
          products.find(product => isSamePartNumber(product, reference)) ??
          null,
      ]),
    );
  });
}
