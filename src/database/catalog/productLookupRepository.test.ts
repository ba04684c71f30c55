import { createNodeSqlDriver } from '../../../test/fakes/nodeSqlDriver';
import { openSyncedCatalog } from '../../../test/openSyncedCatalog';
import { openCatalogDatabase } from './openCatalogDatabase';
import { getProductLookup } from './productLookupRepository';

test.each([
  [
    'a renumbered product is found by its id',
    'az-mc125',
    'AZ-MC050',
    'az-mc125',
  ],
  [
    'a re-created product is found by its part number',
    'deleted',
    'az-mc125',
    'az-mc125',
  ],
  [
    'a similar part number does not replace a deleted product',
    'deleted',
    'AZ-MC1.25',
    null,
  ],
])('%s', async (_, productId, partNumber, expectedId) => {
  const lookup = await getProductLookup(await openSyncedCatalog(), [
    { productId, partNumber },
  ]);
  const product = lookup.get(productId);
  expect(product && product.id).toBe(expectedId);
});

test('a catalog that was never downloaded reports no product as deleted', async () => {
  const database = await openCatalogDatabase(createNodeSqlDriver());
  const actual = await getProductLookup(database, [
    { productId: 'az-mc125', partNumber: 'AZ-MC125' },
  ]);
  expect(actual.size).toBe(0);
});
