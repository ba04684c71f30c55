import { createObservedSqlDriver } from '../../../test/catalogFixtures';
import { openSyncedCatalog } from '../../../test/openSyncedCatalog';
import type { Database } from '../Database';
import type { SqlValue } from '../sqlDriver';
import { listBinLabels } from './binLabelRepository';
import { getCatalogStatus } from './catalogStatusRepository';
import { getFitmentResult } from './fitmentRepository';
import { getProductLookup } from './productLookupRepository';
import {
  findProductByCode,
  listProductsByClipStyle,
  listProductsByIds,
  listProductsBySeries,
  listUniversalAdhesives,
} from './productRepository';
import { searchProducts } from './productSearchRepository';

const LARGE_TABLE_SCAN =
  /^SCAN (products|product_barcodes|fitment_rules|articles)\b(?!.* products_universal_adhesives)/;

const reads: Record<string, (database: Database) => Promise<unknown>> = {
  'the status': getCatalogStatus,
  'a fitment result': database =>
    getFitmentResult(database, { year: 2018, make: 'Honda', model: 'Accord' }),
  'a scanned part number': database => findProductByCode(database, 'AZ-MC125'),
  'products by id': database => listProductsByIds(database, ['az-mc125']),
  "the pad's products": database =>
    getProductLookup(database, [
      { productId: 'az-mc125', partNumber: 'AZ-MC125' },
    ]),
  'bin labels': database => listBinLabels(database, ['az-mc125']),
  'a series': database => listProductsBySeries(database, 'MC coated zinc'),
  'a clip style': database => listProductsByClipStyle(database, 'MC'),
  'the universal adhesives': listUniversalAdhesives,
  'a search page': database =>
    searchProducts(database, { text: 'mc', filters: {}, leadFreeOnly: true }),
};

test.each(Object.entries(reads))(
  'reading %s scans no large table',
  async (_, read) => {
    const statements: [string, SqlValue[] | undefined][] = [];
    const driver = createObservedSqlDriver((sql, parameters) =>
      statements.push([sql, parameters]),
    );
    const database = await openSyncedCatalog({}, driver);
    statements.length = 0;
    await read(database);

    const plans = await Promise.all(
      [...statements].map(([sql, parameters]) =>
        database.read(executor =>
          executor.getAll<{ detail: string }>(
            `EXPLAIN QUERY PLAN ${sql}`,
            parameters,
          ),
        ),
      ),
    );
    expect(plans).not.toEqual([]);
    expect(
      plans.flat().filter(({ detail }) => LARGE_TABLE_SCAN.test(detail)),
    ).toEqual([]);
  },
);
