import type { BinLabel } from '../../domain/binLabel';
import type { Product } from '../../domain/catalog';
import { canEncodeCode128 } from '../../domain/code128';
import type { Database } from '../Database';
import { findProductByCode, listProductsByIds } from './productRepository';

/** Lists a label for each active product of `productIds` that has a usable code, in that order. */
export async function listBinLabels(
  database: Database,
  productIds: readonly string[],
): Promise<BinLabel[]> {
  const products = await listProductsByIds(database, productIds);
  products.sort((a, b) => productIds.indexOf(a.id) - productIds.indexOf(b.id));
  const labels: BinLabel[] = [];
  for (const product of products.filter(({ active }) => active)) {
    const code = await findLabelCode(database, product);
    if (code) {
      labels.push({ product, code });
    }
  }
  return labels;
}

/** Prefers the part number, unless it would scan as another product's barcode. */
async function findLabelCode(database: Database, product: Product) {
  const candidates = [product.partNumber, ...product.barcodes];
  for (const code of candidates.filter(canEncodeCode128)) {
    if ((await findProductByCode(database, code))?.id === product.id) {
      return code;
    }
  }
  return null;
}
