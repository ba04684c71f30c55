import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { createFakeCatalogApi } from '../../../test/fakes/fakeCatalogApi';
import { buildOrder } from '../../../test/orderFixtures';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
} from '../../../test/renderApp';
import { renderOrderPad, threeLines } from '../../../test/renderOrderPad';
import { SETTINGS_STORAGE_KEY } from '../../domain/settings';

async function selectOption(name: string) {
  await userEvent.press(screen.getByRole('radio', { name }));
}

test('shop details survive a restart and start the next order', async () => {
  const { restartApp } = await renderOrderPad({ lines: threeLines });
  await openTab('Settings');
  await fillField('Account number', '40217');
  await screen.findByText('Account 40217');

  await restartApp('Order Pad');

  expect(await screen.findByLabelText('Account number')).toHaveDisplayValue(
    '40217',
  );
});

test('an invalid default recipient shows its error', async () => {
  await renderApp({ tab: 'Settings' });

  await fillField('Default recipient', 'orders@');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
});

test('the unit survives a restart', async () => {
  const { restartApp } = await renderApp({ tab: 'Settings' });
  await selectOption('Grams');
  await screen.findByRole('radio', { name: 'Grams', checked: true });

  await restartApp('Settings');

  expect(screen.getByRole('radio', { name: 'Grams' })).toBeChecked();
});

test('a setting that could not be stored is not shown as changed', async () => {
  await renderApp({ tab: 'Settings' });
  jest
    .mocked(AsyncStorage.setItem)
    .mockRejectedValueOnce(new Error('disk is full'));

  await selectOption('Grams');

  expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Ounces' })).toBeChecked();
});

test('damaged settings fall back to the defaults', async () => {
  await AsyncStorage.setItem(SETTINGS_STORAGE_KEY, '{"unit":"g",');

  await renderApp({ tab: 'Settings' });

  expect(screen.getByRole('radio', { name: 'Ounces' })).toBeChecked();
});

test('choosing Español translates the app', async () => {
  await renderApp({ tab: 'Settings' });

  await selectOption('Español');

  expect(await screen.findByLabelText('Ajustes')).toBeOnTheScreen();
});

test("the app follows the device's language", async () => {
  const [deviceLocale] = getLocales();
  jest
    .mocked(getLocales)
    .mockReturnValue([{ ...deviceLocale, languageCode: 'es' }]);

  await renderApp();
  jest.mocked(getLocales).mockReturnValue([deviceLocale]);

  expect(screen.getByLabelText('Ajustes')).toBeOnTheScreen();
});

test('Refresh catalog shows the new content version', async () => {
  const catalogApi = createFakeCatalogApi({ version: 41 });
  await renderApp({ tab: 'Settings', catalogApi });
  await screen.findByText('41');
  catalogApi.setVersion(42);

  await pressButton('Refresh catalog');

  expect(await screen.findByText('42')).toBeOnTheScreen();
});

test('a refresh that fails keeps the content version', async () => {
  const catalogApi = createFakeCatalogApi({ version: 41 });
  await renderApp({ tab: 'Settings', catalogApi });
  await screen.findByText('41');
  catalogApi.setVersion(42);
  catalogApi.setUnreachable(true);

  await pressButton('Refresh catalog');

  expect(await screen.findByText("Couldn't refresh")).toBeOnTheScreen();
  expect(screen.getByText('41')).toBeOnTheScreen();
});

describe('Clear history', () => {
  async function askToClearHistory() {
    const app = await renderOrderPad({
      orders: [buildOrder()],
      lines: threeLines,
    });
    await openTab('Settings');
    await screen.findByText('1 order');
    await pressButton('Clear history');
    return app;
  }

  test('deletes the orders and leaves the pad', async () => {
    const { getStoredOrders, getStoredLines } = await askToClearHistory();

    await pressButton('Clear');

    await screen.findByText('History cleared');
    expect(await getStoredOrders()).toEqual([]);
    expect(await getStoredLines()).toHaveLength(3);
  });

  test('deletes nothing when it is cancelled', async () => {
    const { getStoredOrders } = await askToClearHistory();

    await pressButton('Cancel');

    expect(await getStoredOrders()).toHaveLength(1);
  });
});
