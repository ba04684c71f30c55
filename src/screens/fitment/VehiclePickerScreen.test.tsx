import { screen } from '@testing-library/react-native';

import { pickVehicle } from '../../../test/fitmentActions';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';

async function openPicker() {
  const app = await renderApp();
  await pressButton('Make / Model / Year');
  return app;
}

test('the filter ignores case and hyphens', async () => {
  await openPicker();
  await pressButton('2021');
  await pressButton('Ford');
  await fillField('Filter models', 'f150');

  expect(await screen.findByText('F-150')).toBeOnTheScreen();
  expect(screen.queryByText('F-250')).toBeNull();
});

test('makes with fitment rules come first', async () => {
  await openPicker();
  await pressButton('2018');
  await fillField('Filter makes', 'm');
  await screen.findByText('McLaren');

  const actual = screen
    .getAllByText(/^(McLaren|Mercedes-Benz|Makes without.*)$/)
    .map(text => text.props.children);
  expect(actual).toEqual([
    'Mercedes-Benz',
    'Makes without a listed fitment',
    'McLaren',
  ]);
});

test('changing the year clears the make and the model', async () => {
  await openPicker();
  await pressButton('2021');
  await pressButton('Ford');
  await pressButton('F-150');
  await pressButton('Change 2021');
  await pressButton('2020');

  expect(await screen.findByText('Choose the make')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Show fitment' })).toBeNull();
});

test("a chosen trim gives that trim's clip style", async () => {
  await openPicker();
  await pickVehicle('2018', 'Toyota', 'Camry', 'XSE');

  expect(await screen.findByText('Alloy rim · IAW')).toBeOnTheScreen();
});

test('Retry loads a list that had failed', async () => {
  const { vehicleService } = await openPicker();
  await screen.findByText('Choose the year');
  vehicleService.setFailure('unreachable');
  await pressButton('2018');
  await screen.findByText('Try again');
  vehicleService.setFailure(null);
  await pressButton('Retry');

  expect(await screen.findByText('Choose the make')).toBeOnTheScreen();
});

test('the saved guide finds a vehicle without a connection', async () => {
  const { vehicleService } = await renderApp();
  vehicleService.setFailure('offline');
  await pressButton('Make / Model / Year');
  await screen.findByText('Vehicle lookup needs a connection');
  await pressButton('Browse the saved fitment guide');
  await pickVehicle('2018', 'Toyota', 'Camry', 'XSE');

  expect(await screen.findByText('Alloy rim · IAW')).toBeOnTheScreen();
});
