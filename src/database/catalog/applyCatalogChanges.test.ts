import fc from 'fast-check';

import {
  BASE_SCALE,
  generateCatalog,
} from '../../../bench/data/generateCatalog';
import { createObservedSqlDriver } from '../../../test/catalogFixtures';
import {
  type CatalogEdit,
  createFakeCatalogApi,
  sampleSnapshot,
} from '../../../test/fakes/fakeCatalogApi';
import { createNodeSqlDriver } from '../../../test/fakes/nodeSqlDriver';
import { openSyncedCatalog, SYNCED_AT } from '../../../test/openSyncedCatalog';
import type { CatalogApi } from '../../services/catalogApi';
import { parseCatalogChanges } from '../../services/catalogResponse';
import type { Database } from '../Database';
import { applyCatalogChanges } from './applyCatalogChanges';
import { getCatalogStatus } from './catalogStatusRepository';
import { openCatalogDatabase } from './openCatalogDatabase';
import { searchProducts } from './productSearchRepository';

const SEARCH_TEXTS = ['', 'mc', 'tape', 'zinc', '0.25', 'A1'];

/** Everything that a reader can observe, without the internal row ids. */
async function dumpCatalog(database: Database) {
  const queries = [
    'SELECT name FROM sqlite_schema ORDER BY name',
    'SELECT * FROM catalog_status',
    'SELECT id, sort_key, active, record FROM products ORDER BY id',
    'SELECT barcode, id FROM product_barcodes LEFT JOIN products ON row_id = product_row_id ORDER BY 1',
    ...['clip_styles', 'fitment_rules', 'articles', 'contacts'].map(
      table => `SELECT * FROM ${table} ORDER BY 1`,
    ),
  ];
  return Promise.all([
    ...queries.map(sql => database.read(executor => executor.getAll(sql))),
    ...SEARCH_TEXTS.map(text =>
      searchProducts(database, { text, filters: {}, leadFreeOnly: false }),
    ),
  ]);
}

async function downloadChanges(database: Database, api: CatalogApi) {
  const changes = await api.getChanges(
    await getCatalogStatus(database),
    () => undefined,
  );
  await applyCatalogChanges(database, changes, SYNCED_AT);
}

const keys = fc.subarray(['A1', 'A2', 'B1', 'B2']);

/** Gives each of some keys the fields of a random one of `templates`. */
function createRecordArbitrary<Item>(templates: Item[], keyName: keyof Item) {
  return fc
    .tuple(
      keys,
      fc.array(fc.constantFrom(...templates), { minLength: 4, maxLength: 4 }),
    )
    .map(([recordKeys, picks]) =>
      recordKeys.map((key, index): Item => ({
        ...picks[index]!,
        [keyName]: key,
      })),
    );
}

const productPair = fc
  .tuple(fc.constantFrom(...sampleSnapshot.products), fc.boolean())
  .map(([product, isSwapped]) =>
    ['C1', 'C2'].map((id, index) => ({
      ...product,
      id,
      partNumber: id,
      barcodes: (index === 0) === isSwapped ? ['MOVING-BARCODE'] : [],
    })),
  );

const edit: fc.Arbitrary<CatalogEdit> = fc.record({
  clipStyles: createRecordArbitrary(sampleSnapshot.clipStyles, 'code'),
  products: fc
    .tuple(
      createRecordArbitrary(sampleSnapshot.products, 'id'),
      productPair,
      fc.boolean(),
    )
    .map(([products, pair, active]) => [
      ...products.map(product => ({
        ...product,
        active,
        partNumber: product.id,
        barcodes: product.barcodes.map(barcode => product.id + barcode),
      })),
      ...pair,
    ]),
  fitmentRules: createRecordArbitrary(sampleSnapshot.fitmentRules, 'id'),
  articles: createRecordArbitrary(sampleSnapshot.articles, 'id'),
  contacts: createRecordArbitrary(sampleSnapshot.contacts, 'id'),
  deleted: fc.record({
    clipStyleCodes: keys,
    productIds: keys,
    fitmentRuleIds: keys,
    articleIds: keys,
    contactIds: keys,
  }),
});

test('any sequence of deltas equals a snapshot', async () => {
  const steps = fc.array(fc.record({ edit, isSynced: fc.boolean() }), {
    minLength: 2,
    maxLength: 8,
  });
  const snapshot = {
    ...sampleSnapshot,
    products: [],
    fitmentRules: [],
    articles: [],
  };
  await fc.assert(
    fc.asyncProperty(steps, async sequence => {
      const api = createFakeCatalogApi({ snapshot });
      const patchedDatabase = await openSyncedCatalog(snapshot);
      for (const step of sequence) {
        api.publish(step.edit);
        if (step.isSynced) {
          await downloadChanges(patchedDatabase, api);
        }
      }
      await downloadChanges(patchedDatabase, api);
      const freshDatabase = await openCatalogDatabase(createNodeSqlDriver());
      await downloadChanges(freshDatabase, api);

      expect(await dumpCatalog(patchedDatabase)).toEqual(
        await dumpCatalog(freshDatabase),
      );
      await Promise.all([patchedDatabase.close(), freshDatabase.close()]);
    }),
    { seed: 20260105, numRuns: 40 },
  );
});

const smallCatalog = {
  products: sampleSnapshot.products.slice(0, 3),
  fitmentRules: sampleSnapshot.fitmentRules.slice(0, 3),
  clipStyles: sampleSnapshot.clipStyles.slice(0, 1),
  articles: sampleSnapshot.articles.slice(0, 1),
  contacts: sampleSnapshot.contacts.slice(0, 1),
};
const smallSnapshot = parseCatalogChanges({
  ...sampleSnapshot,
  ...smallCatalog,
});

test('a snapshot removes every record that it lacks', async () => {
  const database = await openSyncedCatalog();

  await applyCatalogChanges(database, smallSnapshot, SYNCED_AT);

  expect(await dumpCatalog(database)).toEqual(
    await dumpCatalog(await openSyncedCatalog(smallCatalog)),
  );
});

test.each(['INTO products', 'INTO contacts', 'INTO catalog_status', 'COMMIT'])(
  'a failure at %s leaves the old catalog whole',
  async sqlFragment => {
    let isDiskFull = false;
    const driver = createObservedSqlDriver(sql => {
      if (isDiskFull && sql.includes(sqlFragment)) {
        throw new Error('SQLITE_FULL');
      }
    });
    const database = await openSyncedCatalog({}, driver);
    const expected = await dumpCatalog(database);
    isDiskFull = true;

    await expect(
      applyCatalogChanges(
        database,
        { ...smallSnapshot, version: 2 },
        SYNCED_AT,
      ),
    ).rejects.toThrow('SQLITE_FULL');

    expect(await dumpCatalog(database)).toEqual(expected);
  },
);

test('a snapshot takes at most one SQLite call per 200 records', async () => {
  const catalog = generateCatalog(1, BASE_SCALE);
  const recordCall = jest.fn();

  await openSyncedCatalog(catalog, createObservedSqlDriver(recordCall));

  const recordCount = catalog.products.length + catalog.fitmentRules.length;
  expect(recordCall.mock.calls.length).toBeLessThanOrEqual(recordCount / 200);
});
