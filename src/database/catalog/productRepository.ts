import { normalizeBarcode, stripScanFraming } from '../../domain/barcode';
import type { Product } from '../../domain/catalog';
import { toCompactKey } from '../../domain/searchText';
import type { Database } from '../Database';
import type { SqlExecutor, SqlValue } from '../sqlDriver';

/** Runs `sql`, which selects the `record` column of products. */
export async function selectProducts(
  executor: SqlExecutor,
  sql: string,
  parameters: SqlValue[],
): Promise<Product[]> {
  const rows = await executor.getAll<{ record: string }>(sql, parameters);
  return rows.map(row => JSON.parse(row.record) as Product);
}

function listProductsWhere(
  database: Database,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<Product[]> {
  return database.read(executor =>
    selectProducts(
      executor,
      `SELECT record FROM products WHERE ${condition} ORDER BY sort_key`,
      parameters,
    ),
  );
}

/** Includes inactive products and omits unknown `ids`. Sorted by series and size. */
export function listProductsByIds(
  database: Database,
  ids: readonly string[],
): Promise<Product[]> {
  return listProductsWhere(database, 'id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}

/** Lists the active clip-on weights of a style, sorted by series and size. */
export function listProductsByClipStyle(
  database: Database,
  clipStyleCode: string,
): Promise<Product[]> {
  return listProductsWhere(
    database,
    "active AND clip_style_code = ? AND category = 'clip'",
    [clipStyleCode],
  );
}

/** Lists the active products of a series, sorted by size. */
export function listProductsBySeries(
  database: Database,
  series: string,
): Promise<Product[]> {
  return listProductsWhere(database, 'active AND series = ?', [series]);
}

/** Lists the active adhesive weights that suit any rim. */
export function listUniversalAdhesives(database: Database): Promise<Product[]> {
  return listProductsWhere(database, 'active AND is_universal_adhesive');
}

/**
 * Finds the product, active or not, whose barcode or else part number is the
 * scanned or typed `payload`.
 */
export function findProductByCode(
  database: Database,
  payload: string,
): Promise<Product | null> {
  return database.read(executor => selectProductByCode(executor, payload));
}

/** `findProductByCode` inside the caller's read. */
export async function selectProductByCode(
  executor: SqlExecutor,
  payload: string,
): Promise<Product | null> {
  const code = normalizeBarcode(payload);
  const [barcodeMatch] = await selectProducts(
    executor,
    `SELECT record FROM product_barcodes
     JOIN products ON row_id = product_row_id WHERE barcode = ?`,
    [code],
  );
  if (barcodeMatch) {
    return barcodeMatch;
  }
  // normalizeBarcode pads a numeric part number that passes the GTIN check.
  const partNumbers = [code, stripScanFraming(payload).toUpperCase()];
  const candidates = await selectProducts(
    executor,
    'SELECT record FROM products WHERE part_key IN (?, ?)',
    partNumbers.map(toCompactKey),
  );
  return findByPartNumber(candidates, partNumbers);
}

/** Spaces and hyphens are optional, but `MC1.25` is never `MC12.5`. */
function findByPartNumber(
  candidates: Product[],
  partNumbers: string[],
): Product | null {
  const exactMatch = candidates.find(product =>
    partNumbers.includes(product.partNumber.toUpperCase()),
  );
  const removeSeparators = (text: string) => text.replace(/[\s-]/g, '');
  const [looseMatch = null, ...otherLooseMatches] = candidates.filter(product =>
    partNumbers
      .map(removeSeparators)
      .includes(removeSeparators(product.partNumber.toUpperCase())),
  );
  return exactMatch ?? (otherLooseMatches.length === 0 ? looseMatch : null);
}
