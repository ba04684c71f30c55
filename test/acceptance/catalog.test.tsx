import { screen } from '@testing-library/react-native';

import { fillField, renderApp } from '../renderApp';

test('check 10: offline, a search finds a cached part number', async () => {
  const { catalogApi, restartApp } = await renderApp();
  await screen.findByText('Catalog up to date');
  catalogApi.setUnreachable(true);
  await restartApp('Catalog');
  await screen.findByText("Couldn't refresh. Showing the saved catalog.");

  await fillField('Part number, name or size', 'AZ-MC125');

  expect(
    await screen.findByRole('button', {
      name: 'MC coated zinc clip-on, 1.25 oz, AZ-MC125',
    }),
  ).toBeOnTheScreen();
});
