import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildLine, buildLines, buildOrder } from '../../../test/orderFixtures';
import { pressButton } from '../../../test/renderApp';
import { renderOrderPad, threeLines } from '../../../test/renderOrderPad';

const order = buildOrder({ lines: threeLines });

async function openOrder() {
  await pressButton('Order history');
  await pressButton(/PO-1182/);
}

it('lists orders under their month, newest first', async () => {
  await renderOrderPad({
    orders: ['01-15', '03-10', '03-12'].map(date =>
      buildOrder({ id: date, sentAt: `2026-${date}T12:00:00.000Z` }),
    ),
  });

  await pressButton('Order history');

  const headings = await screen.findAllByRole('heading', { name: /2026/ });
  const actual = headings.map(heading => heading.props.children);
  expect(actual).toEqual(['March 2026', 'January 2026']);
});

it('loads older orders at the end of the list', async () => {
  const newerOrders = Array.from({ length: 30 }, (_, index) =>
    buildOrder({ id: `order-${index}` }),
  );
  const oldOrder = buildOrder({
    id: 'old',
    sentAt: '2025-06-15T12:00:00.000Z',
  });
  await renderOrderPad({ orders: [oldOrder, ...newerOrders] });
  await pressButton('Order history');

  fireEvent.scroll(await screen.findByTestId('order-history'), {
    nativeEvent: { contentOffset: { x: 0, y: 2000 } },
  });

  expect(await screen.findByText('June 2025')).toBeOnTheScreen();
});

it('shows a discontinued product on an old order', async () => {
  await renderOrderPad({
    orders: [buildOrder({ lines: [buildLine('AZ-AW300')] })],
  });

  await openOrder();

  expect(await screen.findByText('Discontinued')).toBeOnTheScreen();
  expect(screen.getByText('Weight AZ-AW300')).toBeOnTheScreen();
});

describe('Copy to pad', () => {
  it('merges with the pad, once on a double tap', async () => {
    await renderOrderPad({ orders: [order], lines: [buildLine('AZ-MC050')] });
    await openOrder();
    const button = await screen.findByRole('button', { name: 'Copy to pad' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await screen.findByText('3 lines · 8 boxes')).toBeOnTheScreen();
  });

  it('copies nothing and says why when the pad would pass 200 lines', async () => {
    const lines = buildLines(198);
    const { getStoredLines } = await renderOrderPad({ orders: [order], lines });
    await openOrder();

    await pressButton('Copy to pad');

    await screen.findByText(/so nothing was copied/);
    expect(await getStoredLines()).toHaveLength(198);
  });
});
