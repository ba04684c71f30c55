import { act, screen, userEvent } from '@testing-library/react-native';

import { decodeVin, enterVin, sampleVins } from '../../../test/fitmentActions';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';
import type { Vehicle } from '../../domain/vehicle';

test('a pasted VIN with spaces, hyphens and lower case is kept whole', async () => {
  await renderApp();
  await enterVin(' 1hg-cv1f3 7-ja 000001 ');

  expect(screen.getByLabelText('VIN')).toHaveDisplayValue(sampleVins.accord);
  expect(screen.queryByText(/check digit/)).toBeNull();
});

test('a typed O is rejected with the reason', async () => {
  await renderApp();
  await enterVin('1HG');
  await userEvent.type(screen.getByLabelText('VIN'), 'O');

  expect(screen.getByLabelText('VIN')).toHaveDisplayValue('1HG');
  expect(screen.getByText(/I, O and Q are never used/)).toBeOnTheScreen();
});

test('18 characters cannot be decoded', async () => {
  await renderApp();
  await enterVin(`${sampleVins.accord}1`);

  expect(screen.getByRole('button', { name: 'Decode' })).toBeDisabled();
});

test('an unknown VIN links to the picker', async () => {
  await renderApp();
  await decodeVin('1HGCV1F30JA000000');
  await screen.findByText('VIN not recognised');
  await pressButton('Choose make, model and year');

  expect(await screen.findByText('Choose the year')).toBeOnTheScreen();
});

test.each([
  ['offline', 'Vehicle lookup needs a connection'],
  ['unreachable', 'Try again'],
  ['quota', 'Lookup temporarily unavailable'],
] as const)(
  '%s shows "%s" and offers the saved guide',
  async (failure, message) => {
    const { vehicleService } = await renderApp();
    vehicleService.setFailure(failure);
    await decodeVin(sampleVins.accord);
    await screen.findByText(message);
    await pressButton('Browse the saved fitment guide');

    expect(await screen.findByText('Choose the year')).toBeOnTheScreen();
  },
);

test('the answer for a VIN that has since been edited is ignored', async () => {
  const { vehicleService } = await renderApp();
  let resolveVehicle = (_vehicle: Vehicle) => {};
  jest
    .spyOn(vehicleService, 'decodeVin')
    .mockReturnValueOnce(new Promise(resolve => (resolveVehicle = resolve)));
  await decodeVin(sampleVins.accord);
  await fillField('VIN', sampleVins.withoutRules);
  await act(async () =>
    resolveVehicle({ year: 2018, make: 'Honda', model: 'Accord' }),
  );
  await pressButton('Decode');

  expect(await screen.findByText('2020 Tesla Model 3')).toBeOnTheScreen();
});
