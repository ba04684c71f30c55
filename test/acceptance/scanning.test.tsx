import { screen } from '@testing-library/react-native';

import { fakeCamera } from '../fakes/fakeCamera';
import { pressButton, renderApp } from '../renderApp';
import { renderProductScanner } from '../scannerActions';

test('check 5: a denied camera shows the explanation and manual entry', async () => {
  fakeCamera.setPermission('denied');
  await renderApp();
  await pressButton('VIN');
  await pressButton('Scan');

  expect(await screen.findByText(/camera to read the VIN/)).toBeOnTheScreen();
  await pressButton('Type the VIN instead');
  expect(await screen.findByText('Enter VIN')).toBeOnTheScreen();
});

test('check 6: scanning a barcode twice gives one line with quantity 2', async () => {
  const scanner = await renderProductScanner();
  await scanner.holdCodes(['040000000129']);
  scanner.moveAway();
  await scanner.holdCodes(['040000000129']);

  await screen.findByText('AZ-MC125 · now 2 on the pad');
  expect(await scanner.readPad()).toEqual([['AZ-MC125', 2]]);
});

test('check 7: an unknown barcode changes the pad only as free text', async () => {
  const scanner = await renderProductScanner();
  await scanner.holdCodes(['2000000000015']);

  await screen.findByText('Not in catalog');
  expect(await scanner.readPad()).toEqual([]);

  await pressButton('Add as free text');
  await screen.findByText('Added 1 box');
  expect(await scanner.readPad()).toEqual([['2000000000015', 1]]);
});
