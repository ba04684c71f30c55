import { screen } from '@testing-library/react-native';

import { fillField, pressButton, renderApp } from '../renderApp';

async function launchOffline(tab: string) {
  const { catalogApi, restartApp } = await renderApp();
  await screen.findByText('Catalog up to date');
  catalogApi.setUnreachable(true);
  await restartApp(tab);
}

test('check 10: offline, a search finds a cached part number', async () => {
  await launchOffline('Catalog');
  await screen.findByText("Couldn't refresh. Showing the saved catalog.");

  await fillField('Part number, name or size', 'AZ-MC125');

  expect(
    await screen.findByRole('button', {
      name: 'MC coated zinc clip-on, 1.25 oz, AZ-MC125',
    }),
  ).toBeOnTheScreen();
});

test('check 10: offline, a knowledge article opens', async () => {
  await launchOffline('Knowledge');

  await pressButton(/^Applying adhesive weights/);

  expect(
    await screen.findByText(/Never stack one strip on another/),
  ).toBeOnTheScreen();
});
