import { sampleSnapshot } from '../../../test/fakes/fakeCatalogApi';
import { openSyncedCatalog } from '../../../test/openSyncedCatalog';
import { listBinLabels } from './binLabelRepository';

async function listCodes(productIds: string[], partNumberOfMc050 = 'AZ-MC050') {
  const products = sampleSnapshot.products.map(product =>
    product.id === 'az-mc050'
      ? { ...product, partNumber: partNumberOfMc050 }
      : product,
  );
  const labels = await listBinLabels(
    await openSyncedCatalog({ products }),
    productIds,
  );
  return labels.map(label => label.code);
}

test('labels hold the part numbers in the requested order', async () => {
  expect(await listCodes(['az-mc125', 'az-mc050'])).toEqual([
    'AZ-MC125',
    'AZ-MC050',
  ]);
});

test('an inactive or deleted product gets no label', async () => {
  expect(await listCodes(['az-aw300', 'deleted'])).toEqual([]);
});

test.each([
  ["equals another product's barcode", '040000000129'],
  ['has a character that Code 128 lacks', 'AZ-MC½'],
])(
  'a part number that %s gives way to the barcode',
  async (_description, partNumber) => {
    expect(await listCodes(['az-mc050'], partNumber)).toEqual([
      '00040000100027',
    ]);
  },
);
