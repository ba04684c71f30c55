import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AppState, type AppStateStatus } from 'react-native';

import {
  createFakeCatalogApi,
  sampleSnapshot,
} from '../../test/fakes/fakeCatalogApi';
import { fillField, pressButton, renderApp } from '../../test/renderApp';

function changeAppState(appState: AppStateStatus) {
  act(() => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener)
      .mock.calls) {
      if (eventName === 'change') {
        listener(appState);
      }
    }
  });
}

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

  changeAppState('background');

  expect(catalogApi.getSubscriberCount()).toBe(0);
});

test('an edit made in the background arrives in the foreground', async () => {
  const { catalogApi } = await renderApp({ tab: 'Catalog' });
  await fillField('Part number, name or size', 'mc 1.25');
  await screen.findByText('2 parts');
  changeAppState('background');
  catalogApi.publish({ deleted: { productIds: ['fs-mc125'] } });

  changeAppState('active');

  expect(await screen.findByText('1 part')).toBeOnTheScreen();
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
