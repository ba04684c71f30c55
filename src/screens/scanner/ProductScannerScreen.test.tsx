import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';

import { fakeCamera } from '../../../test/fakes/fakeCamera';
import {
  createFakeCatalogApi,
  sampleSnapshot,
} from '../../../test/fakes/fakeCatalogApi';
import { buildWeight } from '../../../test/fitmentFixtures';
import { fillField, pressButton } from '../../../test/renderApp';
import { renderProductScanner } from '../../../test/scannerActions';
import * as productRepository from '../../database/catalog/productRepository';

jest.mock('expo-haptics');
jest.mock('expo-keep-awake');

const codes = {
  mc125Upc: '040000000129',
  mc125Ean: '2100000001255',
  mc050: '0040000100027',
  inactive: '040000100843',
  unknown: '2000000000015',
};

test('a box held in view for five seconds adds one box', async () => {
  const scanner = await renderProductScanner();
  await scanner.holdCodes([codes.mc125Upc], 5000);

  expect(await scanner.readPad()).toEqual([['AZ-MC125', 1]]);
});

test('a code in view is looked up in the database once', async () => {
  const findProductByCode = jest.spyOn(productRepository, 'findProductByCode');
  const scanner = await renderProductScanner();
  await scanner.holdCodes([codes.mc125Upc], 2000);

  expect(findProductByCode).toHaveBeenCalledTimes(1);
});

test('a box that shows two barcodes adds one box', async () => {
  const scanner = await renderProductScanner();
  await scanner.holdCodes([codes.mc125Upc, codes.mc125Ean], 2000);

  expect(await scanner.readPad()).toEqual([['AZ-MC125', 1]]);
});

test('two products in view count once each', async () => {
  const scanner = await renderProductScanner();
  await scanner.holdCodes([codes.mc125Upc, codes.mc050], 2000);

  expect(await scanner.readPad()).toEqual([
    ['AZ-MC125', 1],
    ['AZ-MC050', 1],
  ]);
});

test('40 bin labels are scanned with no tap between them', async () => {
  const partNumbers = sampleSnapshot.products
    .filter(product => product.active)
    .slice(0, 40)
    .map(product => product.partNumber);
  const scanner = await renderProductScanner();
  for (const partNumber of partNumbers) {
    await scanner.holdCodes([partNumber]);
  }

  await screen.findByText('40 boxes');
  const expected = partNumbers.map(partNumber => [partNumber, 1]);
  expect(await scanner.readPad()).toEqual(expected);
});

test('Undo takes back the last box, which stays uncounted while in view', async () => {
  const scanner = await renderProductScanner();
  await scanner.holdCodes([codes.mc125Upc]);
  scanner.moveAway();
  await scanner.holdCodes([codes.mc125Upc]);
  await screen.findByText('AZ-MC125 · now 2 on the pad');
  await pressButton('Undo');
  await scanner.holdCodes([codes.mc125Upc], 500);

  expect(await scanner.readPad()).toEqual([['AZ-MC125', 1]]);
});

test('the stepper under "Just scanned" changes the pad', async () => {
  const scanner = await renderProductScanner();
  await scanner.holdCodes([codes.mc125Upc]);
  await pressButton('Increase AZ-MC125');

  await screen.findByText('2 boxes');
  expect(await scanner.readPad()).toEqual([['AZ-MC125', 2]]);
});

test('a match and an unknown code feel different', async () => {
  const scanner = await renderProductScanner();
  await scanner.holdCodes([codes.mc125Upc]);
  await scanner.holdCodes([codes.unknown], 500);

  const actual = jest.mocked(notificationAsync).mock.calls;
  expect(actual).toEqual([['success'], ['error']]);
});

test('a discontinued product is named and not added', async () => {
  const scanner = await renderProductScanner();
  await scanner.holdCodes([codes.inactive]);

  await screen.findByText(/^AZ-AW300 can no longer be ordered/);
  expect(await scanner.readPad()).toEqual([]);
});

test('a skipped unknown code stays skipped while it is in view', async () => {
  const scanner = await renderProductScanner();
  await scanner.holdCodes([codes.unknown]);
  await pressButton('Skip');
  await scanner.holdCodes([codes.unknown], 2000);

  expect(screen.queryByText('Not in catalog')).toBeNull();
});

test('an unknown code is found after a sync adds it', async () => {
  const scanner = await renderProductScanner();
  await scanner.holdCodes([codes.unknown]);
  const product = buildWeight('NEW-1', { barcodes: [`0${codes.unknown}`] });
  await act(async () =>
    scanner.catalogApi.publish({
      products: [{ ...product, line: 'lineA', material: 'zinc' }],
    }),
  );
  await scanner.holdCodes([codes.unknown], 2000);

  expect(await scanner.readPad()).toEqual([['NEW-1', 1]]);
});

test('nothing counts while a dialog is open', async () => {
  const scanner = await renderProductScanner();
  await pressButton('Type a code');
  await scanner.holdCodes([codes.mc125Upc], 500);

  expect(await scanner.readPad()).toEqual([]);
});

test('a typed part number is added without a camera', async () => {
  fakeCamera.setPermission('blocked');
  const scanner = await renderProductScanner();
  await pressButton('Type a code');
  await fillField('Barcode or part number', ' az-mc125 ');
  await pressButton('Add 1 box');

  await screen.findByText('Added 1 box');
  expect(await scanner.readPad()).toEqual([['AZ-MC125', 1]]);
});

test('scanning works again after leaving and returning', async () => {
  const scanner = await renderProductScanner();
  await scanner.holdCodes([codes.mc125Upc]);
  await pressButton('Done');
  expect(fakeCamera.isRunning()).toBe(false);
  await pressButton('Scan a barcode');
  await scanner.holdCodes([codes.mc125Upc]);

  expect(await scanner.readPad()).toEqual([['AZ-MC125', 2]]);
});

test('the screen stays awake while the camera runs', async () => {
  await renderProductScanner();
  await fakeCamera.waitForCamera();

  expect(useKeepAwake).toHaveBeenCalled();
});

test('without a catalog it asks for the download instead of scanning', async () => {
  await renderProductScanner({
    catalogApi: createFakeCatalogApi({ isUnreachable: true }),
  });

  expect(await screen.findByText(/isn't downloaded yet/)).toBeOnTheScreen();
  expect(fakeCamera.isRunning()).toBe(false);
});
