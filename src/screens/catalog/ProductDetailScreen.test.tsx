import { act, screen } from '@testing-library/react-native';

import { getSampleProduct } from '../../../test/catalogFixtures';
import { sampleSnapshot } from '../../../test/fakes/fakeCatalogApi';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';

const product = getSampleProduct('AZ-MC125');

async function openProduct(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp({ ...options, tab: 'Catalog' });
  await fillField('Part number, name or size', product.partNumber);
  await pressButton(`${product.name}, ${product.partNumber}`);
  await screen.findByRole('heading', { name: product.name });
  return app;
}

describe('Product detail', () => {
  test('shows every field in words', async () => {
    await openProduct({ settings: { unit: 'g' } });
    for (const text of [
      '1.25 oz (≈ 35 g)',
      '25 pieces',
      'Clip-on weight',
      'Zinc',
      'Alloy rims',
      product.description,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('adds the chosen quantity of the chosen size', async () => {
    await openProduct();
    await pressButton('0.50 oz');
    await pressButton('Increase AZ-MC050');
    await pressButton('Add to order pad');
    expect(
      await screen.findByText('AZ-MC050 · now 2 on the pad'),
    ).toBeOnTheScreen();
  });

  test('opens a linked article', async () => {
    const { title } = sampleSnapshot.articles.find(
      ({ id }) => id === product.articleIds[0],
    )!;
    await openProduct();
    await pressButton(title);
    expect(
      await screen.findByRole('heading', { name: title }),
    ).toBeOnTheScreen();
  });

  test('a product that becomes inactive cannot be added', async () => {
    const { catalogApi } = await openProduct();
    act(() =>
      catalogApi.publish({ products: [{ ...product, active: false }] }),
    );
    await screen.findByText('Discontinued');
    expect(
      screen.queryByRole('button', { name: 'Add to order pad' }),
    ).toBeNull();
  });

  test('a deleted product is replaced by an explanation', async () => {
    const { catalogApi } = await openProduct();
    act(() => catalogApi.publish({ deleted: { productIds: [product.id] } }));
    expect(
      await screen.findByText('No longer in the catalog'),
    ).toBeOnTheScreen();
  });
});

describe('size grid', () => {
  test('shows and changes the quantities on the pad', async () => {
    await openProduct();
    await pressButton('Add to order pad');
    await pressButton('Order by size');
    await screen.findByRole('heading', { name: 'MC coated zinc' });
    await pressButton('Increase AZ-MC125');
    await pressButton('Add AZ-MC025');
    expect(
      await screen.findByRole('button', {
        name: /View order pad, 2 lines.*3 boxes/,
      }),
    ).toBeOnTheScreen();
  });

  test('opens the bin labels of its series', async () => {
    await openProduct();
    await pressButton('Order by size');
    await pressButton('Bin labels for MC coated zinc');
    expect(
      await screen.findByRole('heading', { name: 'Bin labels' }),
    ).toBeOnTheScreen();
  });
});
