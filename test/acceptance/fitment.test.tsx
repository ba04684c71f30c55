import { screen } from '@testing-library/react-native';

import { enterVin, pickVehicle, sampleVins } from '../fitmentActions';
import { pressButton, renderApp } from '../renderApp';

test('check 2: a 16-character VIN keeps Decode disabled, with a hint', async () => {
  await renderApp();
  await enterVin(sampleVins.accord.slice(0, 16));

  expect(screen.getByRole('button', { name: 'Decode' })).toBeDisabled();
  expect(screen.getByText('17 characters')).toBeOnTheScreen();
});

test('check 3: a wrong check digit warns and leaves Decode enabled', async () => {
  await renderApp();
  await enterVin(sampleVins.wrongCheckDigit);

  expect(screen.getByText(/check digit doesn't match/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Decode' })).toBeEnabled();
});

test('check 4: picking a 2018 vehicle lists products grouped by type', async () => {
  await renderApp();
  await pressButton('Make / Model / Year');
  await pickVehicle('2018', 'Audi', 'A4');

  await screen.findByText('AZ-ST05G');
  const actual = screen
    .getAllByText(/^(\S+ weights|AZ-\w+)$/)
    .map(text => [text.props.children].flat().join(''));
  expect(actual).toEqual([
    'Clip-on weights',
    ...['05', '10', '15', '20', '25', '30'].map(size => `AZ-EN${size}`),
    'Adhesive weights',
    'AZ-ST05G',
  ]);
});

test('check 11: decoding a VIN offline shows the offline message', async () => {
  const { vehicleService } = await renderApp();
  vehicleService.setFailure('offline');
  await enterVin(sampleVins.accord);
  await pressButton('Decode');

  expect(
    await screen.findByText('Vehicle lookup needs a connection'),
  ).toBeOnTheScreen();
});
