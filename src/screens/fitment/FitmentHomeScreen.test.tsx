import { screen } from '@testing-library/react-native';

import { decodeVin, sampleVins } from '../../../test/fitmentActions';
import { pressButton, renderApp } from '../../../test/renderApp';

test('a recent vehicle opens offline after a restart', async () => {
  const app = await renderApp();
  await decodeVin(sampleVins.accord);
  await screen.findByText('Alloy rim · FN');
  app.vehicleService.setFailure('offline');
  app.catalogApi.setUnreachable(true);
  await app.restartApp();
  await pressButton(/^2018 Honda Accord/);

  expect(await screen.findByText('AZ-FN05')).toBeOnTheScreen();
});

test('a recent vehicle keeps its chosen trim and shows its clip styles', async () => {
  const app = await renderApp();
  await decodeVin(sampleVins.camryOfUnknownTrim);
  await pressButton('XSE');
  await screen.findByText('Alloy rim · IAW');
  await app.restartApp();

  expect(await screen.findByText('P · IAW')).toBeOnTheScreen();
  expect(screen.getByText(/^XSE · VIN …000002/)).toBeOnTheScreen();
});
