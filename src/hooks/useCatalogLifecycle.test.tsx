import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createObservedSqlDriver } from '../../test/catalogFixtures';
import {
  createFakeCatalogApi,
  sampleSnapshot,
} from '../../test/fakes/fakeCatalogApi';
import {
  decodeVin,
  listOfferedParts,
  sampleVins,
} from '../../test/fitmentActions';
import { buildLine, buildOrder } from '../../test/orderFixtures';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
} from '../../test/renderApp';
import { renderOrderPad, threeLines } from '../../test/renderOrderPad';
import { changeAppState } from '../../test/scannerActions';

test('a launch shows the cache without waiting for the server', async () => {
  const { catalogApi, restartApp } = await renderApp();
  await screen.findByText('Catalog up to date');
  jest.spyOn(catalogApi, 'getVersion').mockReturnValue(new Promise(() => {}));

  await restartApp('Catalog');

  expect(await screen.findByText(/\d+ parts/)).toBeOnTheScreen();
});

test('the home badge reports a failed sync and retries on a tap', async () => {
  const catalogApi = createFakeCatalogApi({ isUnreachable: true });
  await renderApp({ catalogApi });
  await screen.findByText("Couldn't refresh");
  catalogApi.setUnreachable(false);

  await pressButton("Couldn't refresh");

  expect(await screen.findByText('Catalog up to date')).toBeOnTheScreen();
});

test('the app does not listen in the background', async () => {
  const { catalogApi } = await renderApp();
  await screen.findByText('Catalog up to date');
  expect(catalogApi.getSubscriberCount()).toBe(1);

  await changeAppState('background');

  expect(catalogApi.getSubscriberCount()).toBe(0);
});

test('an edit made in the background arrives in the foreground', async () => {
  const { catalogApi } = await renderApp({ tab: 'Catalog' });
  await fillField('Part number, name or size', 'mc 1.25');
  await screen.findByText('2 parts');
  await changeAppState('background');
  catalogApi.publish({ deleted: { productIds: ['fs-mc125'] } });

  await changeAppState('active');

  expect(await screen.findByText('1 part')).toBeOnTheScreen();
});

test('a screen that reopens after a sync never shows a withdrawn rule', async () => {
  const beforeCall = jest.fn();
  const { catalogApi } = await renderApp({
    sqlDriver: createObservedSqlDriver(beforeCall),
  });
  await decodeVin(sampleVins.accord);
  await screen.findByText('AZ-FN05');
  await pressButton('Back');
  await act(async () =>
    catalogApi.publish({
      deleted: { fitmentRuleIds: ['honda-accord-2018-alloy'] },
    }),
  );
  beforeCall.mockImplementation(
    sql => sql.includes('FROM fitment_rules') && new Promise(() => {}),
  );

  await pressButton('Decode');

  await screen.findByRole('heading', { name: 'Fitment' });
  expect(listOfferedParts()).toEqual([]);
});

test('a sync stores article images in the disk cache', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  const article = {
    ...sampleSnapshot.articles[0]!,
    bodyRich: '<img src="/images/a1">',
  };
  const snapshot = { ...sampleSnapshot, articles: [article] };

  await renderApp({
    catalogApi: createFakeCatalogApi({
      snapshot,
      imageBaseUrl: 'https://example.com',
    }),
  });

  await waitFor(() =>
    expect(prefetch).toHaveBeenCalledWith(
      ['https://example.com/images/a1'],
      'disk',
    ),
  );
});

test('a cache that fails a read is rebuilt at the next launch, and the pad and history stay', async () => {
  const beforeCall = jest.fn();
  const app = await renderOrderPad({
    lines: threeLines,
    orders: [buildOrder({ lines: [buildLine('AZ-P100')] })],
    sqlDriver: createObservedSqlDriver(beforeCall),
  });
  await openTab('Fitment');
  await screen.findByText('Catalog up to date');
  beforeCall.mockImplementation(
    sql =>
      /product_search|quick_check/.test(sql) &&
      Promise.reject(new Error('SQLITE_CORRUPT')),
  );
  await openTab('Catalog');
  await screen.findByText("Couldn't load this");
  beforeCall.mockReset();
  const getChanges = jest.spyOn(app.catalogApi, 'getChanges');

  await app.restartApp('Catalog');

  await screen.findByText(/\d+ parts/);
  expect(getChanges).toHaveBeenCalledWith(null, expect.any(Function));
  expect(await app.getStoredLines()).toHaveLength(3);
  expect(await app.getStoredOrders()).toHaveLength(1);
});
