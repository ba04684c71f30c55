import type { Manufacturer, Product } from '../../domain/catalog';
import {
  type ProductSearch,
  toTypedBarcodeKey,
} from '../../domain/searchQuery';
import { toCompactKey } from '../../domain/searchText';
import type { Database } from '../Database';
import type { SqlExecutor } from '../sqlDriver';
import { selectProducts } from './productRepository';
import { createMatchExpression, LEAD_EXPRESSION } from './searchExpression';

export const SEARCH_PAGE_SIZE = 20;

export interface ProductPage {
  products: Product[];
  /** The number of matches on all pages. */
  totalCount: number;
  /** The number of further matches that `leadFreeOnly` hides. */
  hiddenLeadCount: number;
}

/**
 * Returns one page of the active products that match `search`: an exact part
 * number or barcode first, then by category, series and size.
 */
export function searchProducts(
  database: Database,
  search: ProductSearch,
  pageIndex = 0,
): Promise<ProductPage> {
  return database.read(async executor => {
    const context = await getSearchContext(executor, search.text);
    if (!context) {
      return { products: [], totalCount: 0, hiddenLeadCount: 0 };
    }
    const matches = createMatchExpression(search, context.vocabulary);
    const visibleMatches = search.leadFreeOnly
      ? `${matches} NOT ${LEAD_EXPRESSION}`
      : matches;
    const products = await selectProducts(
      executor,
      `SELECT record FROM (
         SELECT row_id, row_id IS ? AS is_exact, sort_key FROM product_search
         CROSS JOIN products INDEXED BY products_sort_keys
           ON row_id = product_search.rowid
         WHERE product_search MATCH ?
         ORDER BY is_exact DESC, sort_key LIMIT ? OFFSET ?
       ) AS page
       CROSS JOIN products USING (row_id)
       ORDER BY page.is_exact DESC, page.sort_key`,
      [
        context.exactRowId,
        visibleMatches,
        SEARCH_PAGE_SIZE,
        pageIndex * SEARCH_PAGE_SIZE,
      ],
    );
    return {
      products,
      totalCount: await countMatches(executor, visibleMatches),
      hiddenLeadCount: search.leadFreeOnly
        ? await countMatches(executor, `${matches} AND ${LEAD_EXPRESSION}`)
        : 0,
    };
  });
}

interface ContextRow extends Manufacturer {
  clipStyleCodes: string;
  exactRowId: number | null;
}

async function getSearchContext(executor: SqlExecutor, text: string) {
  const [row] = await executor.getAll<ContextRow>(
    `SELECT manufacturer_name AS name, line_a_name AS lineAName,
       line_b_name AS lineBName,
       (SELECT json_group_array(code) FROM clip_styles) AS clipStyleCodes,
       coalesce(
         (SELECT row_id FROM products WHERE part_key = ?
          ORDER BY part_number = ? DESC, active DESC, sort_key LIMIT 1),
         (SELECT product_row_id FROM product_barcodes WHERE barcode = ?)
       ) AS exactRowId
     FROM catalog_status WHERE id = 1`,
    [toCompactKey(text), text.trim(), toTypedBarcodeKey(text)],
  );
  if (!row) {
    return null;
  }
  const { exactRowId, clipStyleCodes, ...manufacturer } = row;
  return {
    exactRowId,
    vocabulary: {
      clipStyleKeys: new Set(
        (JSON.parse(clipStyleCodes) as string[]).map(toCompactKey),
      ),
      manufacturer,
    },
  };
}

async function countMatches(
  executor: SqlExecutor,
  matchExpression: string,
): Promise<number> {
  const [row] = await executor.getAll<{ matchCount: number }>(
    'SELECT count(*) AS matchCount FROM product_search WHERE product_search MATCH ?',
    [matchExpression],
  );
  return row?.matchCount ?? 0;
}
