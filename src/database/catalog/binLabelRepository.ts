import type { BinLabel } from '../../domain/binLabel';
import type { Product } from '../../domain/catalog';
import { canEncodeCode128 } from '../../domain/code128';
import type { Database } from '../Database';
import type { SqlExecutor } from '../sqlDriver';
import { selectProductByCode, selectProducts } from './productRepository';

/** Lists a label for each active product of `productIds` that has a usable code, in that order. */
export function listBinLabels(
  database: Database,
  productIds: readonly string[],
): Promise<BinLabel[]> {
  return database.read(async executor => {
    const products = await selectProducts(
      executor,
      `SELECT record FROM json_each(?) AS requested
       JOIN products ON products.id = requested.value
       WHERE active ORDER BY requested.key`,
      [JSON.stringify([...new Set(productIds)])],
    );
    const labels: BinLabel[] = [];
    for (const product of products) {
      const code = await selectLabelCode(executor, product);
      if (code) {
        labels.push({ product, code });
      }
    }
    return labels;
  });
}

/** Prefers the part number, unless it would scan as another product's barcode. */
async function selectLabelCode(executor: SqlExecutor, product: Product) {
  const candidates = [product.partNumber, ...product.barcodes];
  for (const code of candidates.filter(canEncodeCode128)) {
    if ((await selectProductByCode(executor, code))?.id === product.id) {
      return code;
    }
  }
  return null;
}
