import { getSampleProduct } from '../../../test/catalogFixtures';
import { openSyncedCatalog } from '../../../test/openSyncedCatalog';
import { findProductByCode } from './productRepository';

async function findPartNumber(storedPartNumbers: string[], payload: string) {
  const products = storedPartNumbers.map(partNumber => ({
    ...getSampleProduct('AZ-MC125'),
    id: partNumber,
    partNumber,
    barcodes: [],
  }));
  const database = await openSyncedCatalog({ products });
  return (await findProductByCode(database, payload))?.partNumber;
}

test.each([
  ['040000000129', 'AZ-MC125'],
  [']C1az-mc125', 'AZ-MC125'],
  ['azmc125', 'AZ-MC125'],
  ['040000100843', 'AZ-AW300'],
  ['AZ-MC12', undefined],
  ['2000000000015', undefined],
  ['', undefined],
])('the code %j finds %s', async (payload, expected) => {
  const product = await findProductByCode(await openSyncedCatalog(), payload);
  expect(product?.partNumber).toBe(expected);
});

test('a numeric part number is found although it passes the GTIN check', async () => {
  expect(await findPartNumber(['20000011'], '20000011')).toBe('20000011');
});

test('a decimal point in another position is another part', async () => {
  expect(await findPartNumber(['MC1.25'], 'MC12.5')).toBeUndefined();
});

test('the exact spelling decides between similar part numbers', async () => {
  expect(await findPartNumber(['A1-25', 'A12-5'], 'a12-5')).toBe('A12-5');
});

test('a code that fits two part numbers finds neither', async () => {
  expect(await findPartNumber(['A1-25', 'A12-5'], 'A125')).toBeUndefined();
});
