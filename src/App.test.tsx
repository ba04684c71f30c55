import { screen } from '@testing-library/react-native';

import { renderApp } from '../test/renderApp';

test('launch shows the five tabs in order', async () => {
  await renderApp();

  const actual = screen
    .getAllByRole('tab')
    .map(tab => tab.props.accessibilityLabel);

  expect(actual).toEqual([
    'Fitment',
    'Catalog',
    'Order Pad',
    'Knowledge',
    'Settings',
  ]);
});
