import { screen } from '@testing-library/react-native';

import { buildLines } from '../orderFixtures';
import { fillField, openTab, pressButton, renderApp } from '../renderApp';
import {
  finishComposer,
  openComposer,
  renderOrderPad,
  threeLines,
} from '../renderOrderPad';

it('check 1: a fresh install shows the empty pad, and Send is disabled', async () => {
  await renderApp({ tab: 'Order Pad' });

  expect(await screen.findByText('Your order pad is empty.')).toBeOnTheScreen();
  expect(screen.getByText('Scan or search to add parts.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send by email' })).toBeDisabled();
});

it('check 8: an order completed in the composer is in the history, and the pad is empty', async () => {
  await renderOrderPad({ lines: threeLines });

  await openComposer();
  await finishComposer('sent');
  await screen.findByRole('heading', { name: 'Order sent' });
  await pressButton('Done');

  expect(await screen.findByText('Your order pad is empty.')).toBeOnTheScreen();
  await pressButton('Order history');
  expect(await screen.findByText('3 lines · 7 boxes')).toBeOnTheScreen();
});

it('check 9: a cancelled composer leaves the 3 lines and the history as they were', async () => {
  await renderOrderPad({ lines: threeLines });

  await openComposer();
  await finishComposer('cancelled');
  await pressButton('Back');

  expect(await screen.findByText('3 lines · 7 boxes')).toBeOnTheScreen();
  await pressButton('Order history');
  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

it('check 12: at 200 lines another part is refused and the count stays at 200', async () => {
  const { getStoredLines } = await renderOrderPad({ lines: buildLines(200) });

  await openTab('Catalog');
  await fillField('Part number, name or size', 'AZ-MC125');
  await pressButton('Add AZ-MC125');

  expect(
    await screen.findByText('The order pad holds up to 200 lines'),
  ).toBeOnTheScreen();
  expect(await getStoredLines()).toHaveLength(200);
});
