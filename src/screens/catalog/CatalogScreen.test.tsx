import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { getSampleProduct } from '../../../test/catalogFixtures';
import {
  createFakeCatalogApi,
  sampleSnapshot,
} from '../../../test/fakes/fakeCatalogApi';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';
import * as searchRepository from '../../database/catalog/productSearchRepository';

const searchFor = (text: string) =>
  fillField('Part number, name or size', text);
const findCard = (partNumber: string) =>
  screen.findByRole('button', { name: `Add ${partNumber}` });
const queryCard = (partNumber: string) =>
  screen.queryByRole('button', { name: `Add ${partNumber}` });

afterEach(() => jest.restoreAllMocks());

test('the results follow the typed text', async () => {
  await renderApp({ tab: 'Catalog' });
  await searchFor('mc 1.25');
  expect(await screen.findByText('2 parts')).toBeOnTheScreen();
  expect(await findCard('AZ-MC125')).toBeOnTheScreen();
});

test('a slow earlier search never replaces a later one', async () => {
  await renderApp({ tab: 'Catalog' });
  const { searchProducts } = searchRepository;
  let finishSlowSearch = () => {};
  const slowSearchGate = new Promise<void>(resolve => {
    finishSlowSearch = resolve;
  });
  const searchSpy = jest
    .spyOn(searchRepository, 'searchProducts')
    .mockImplementation(async (database, search) => {
      const page = await searchProducts(database, search);
      await (search.text === 'az-fn25' && slowSearchGate);
      return page;
    });
  await screen.findByText(/\d+ parts/);
  await searchFor('az-fn25');
  await searchFor('az-mc125');
  await findCard('AZ-MC125');

  await act(async () => {
    finishSlowSearch();
    await Promise.all(searchSpy.mock.results.map(result => result.value));
    await new Promise(resolve => setTimeout(resolve));
  });

  expect(searchSpy).toHaveBeenCalledWith(
    expect.anything(),
    expect.objectContaining({ text: 'az-fn25' }),
    0,
  );
  expect(queryCard('AZ-FN25')).toBeNull();
});

test('the end of the list loads the next 20 products', async () => {
  await renderApp({ tab: 'Catalog' });
  const list = await screen.findByTestId('catalog-results');
  const getLoadedCount = () =>
    screen.UNSAFE_getByProps({ numColumns: 2 }).props.data.length;
  const countBefore = getLoadedCount();

  fireEvent(list, 'endReached');

  await waitFor(() => expect(getLoadedCount()).toBe(countBefore + 20));
});

test('the filter sheet narrows the results and shows their count', async () => {
  await renderApp({ tab: 'Catalog' });
  await searchFor('mc 1.25');
  await pressButton('Filter by Line');
  await pressButton('Apex');
  await pressButton('Show 1 part');
  expect(await findCard('AZ-MC125')).toBeOnTheScreen();
  expect(queryCard('FS-MC125')).toBeNull();
});

test('a search that a category empties offers to clear the filters', async () => {
  await renderApp({ tab: 'Catalog' });
  await searchFor('az-mc125');
  await pressButton('Tools');
  await screen.findByText('No parts found');
  await pressButton('Clear filters');
  expect(await findCard('AZ-MC125')).toBeOnTheScreen();
});

test('a lead product carries a badge', async () => {
  await renderApp({ tab: 'Catalog' });
  await searchFor('fl-p100');
  await screen.findByText('1 part');
  expect(screen.getByText('Lead')).toBeOnTheScreen();
});

test('a lead-free shop is told how many products are hidden', async () => {
  await renderApp({ tab: 'Catalog', settings: { leadFreeOnly: true } });
  await searchFor('p 1 oz');
  expect(await screen.findByText('1 lead product hidden')).toBeOnTheScreen();
  expect(queryCard('FL-P100')).toBeNull();
});

test('a failed pull-to-refresh says so and keeps the results', async () => {
  const { catalogApi } = await renderApp({ tab: 'Catalog' });
  await searchFor('az-mc125');
  await findCard('AZ-MC125');
  catalogApi.setUnreachable(true);

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1)!, 'refresh');

  expect(
    await screen.findByText('Check your connection and try again.'),
  ).toBeOnTheScreen();
  expect(await findCard('AZ-MC125')).toBeOnTheScreen();
});

test('a published edit updates the results and keeps the search', async () => {
  const { catalogApi } = await renderApp({ tab: 'Catalog' });
  await searchFor('mc 1.25');
  await screen.findByText('2 parts');

  act(() =>
    catalogApi.publish({
      products: [{ ...getSampleProduct('FS-MC125'), active: false }],
    }),
  );

  expect(await screen.findByText('1 part')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('mc 1.25')).toBeOnTheScreen();
});

test('a catalog that was never downloaded can be downloaded later', async () => {
  const catalogApi = createFakeCatalogApi({ isUnreachable: true });
  await renderApp({ tab: 'Catalog', catalogApi });
  await screen.findByText("The catalog isn't downloaded yet");
  catalogApi.setUnreachable(false);
  await pressButton('Download catalog');
  expect(await screen.findByText(/\d+ parts/)).toBeOnTheScreen();
});

test('the first download shows its progress', async () => {
  const catalogApi = createFakeCatalogApi();
  catalogApi.pauseDownloads();
  await renderApp({ tab: 'Catalog', catalogApi });
  expect(
    await screen.findByRole('progressbar', { name: 'Downloading…' }),
  ).toHaveAccessibilityValue({ now: 32 });
});

test('a catalog without products says that it is empty', async () => {
  const catalogApi = createFakeCatalogApi({
    snapshot: { ...sampleSnapshot, products: [] },
  });
  await renderApp({ tab: 'Catalog', catalogApi });
  expect(await screen.findByText('The catalog is empty')).toBeOnTheScreen();
});
