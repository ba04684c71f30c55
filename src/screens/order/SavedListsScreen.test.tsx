import { screen, waitFor } from '@testing-library/react-native';

import { fakeMailModules } from '../../../test/fakes/fakeMailModules';
import { buildLines, buildOrder } from '../../../test/orderFixtures';
import { fillField, pressButton } from '../../../test/renderApp';
import { renderOrderPad, threeLines } from '../../../test/renderOrderPad';

const list = {
  id: 'list-1',
  name: 'Weekly restock',
  createdAt: '2026-03-02T15:00:00.000Z',
  items: threeLines,
};

async function submitName(name: string) {
  await fillField('List name', name);
  await pressButton('Save');
}

async function openList() {
  await renderOrderPad({ lists: [list] });
  await pressButton(/^Weekly restock/);
}

it('takes a saved 40-line list from the Order Pad to the composer in 4 taps', async () => {
  await renderOrderPad({ lists: [{ ...list, items: buildLines(40) }] });

  for (const button of [
    'Saved lists',
    'Add Weekly restock to the pad',
    'Send by email',
    'Open in mail app',
  ]) {
    await pressButton(button);
  }

  await waitFor(() =>
    expect(fakeMailModules.composers[0]?.options.body).toContain(
      'Total: 40 lines, 40 boxes',
    ),
  );
});

it('saves the pad with its current quantities', async () => {
  await renderOrderPad({ lines: threeLines });
  await pressButton('Increase AZ-MC050');

  await pressButton('Save as list');
  await submitName(' Bay  2 ');
  await pressButton('Saved lists');

  expect(
    await screen.findByRole('button', { name: 'Bay 2, 3 lines · 8 boxes' }),
  ).toBeOnTheScreen();
});

it('saves a past order', async () => {
  await renderOrderPad({ orders: [buildOrder()] });
  await pressButton('Order history');
  await pressButton(/PO-1182/);

  await pressButton('Save as list');
  await submitName('March');
  await pressButton('Back');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'March, 1 line · 1 box' }),
  ).toBeOnTheScreen();
});

it.each([
  ['  ', 'Give the list a name.'],
  ['weekly RESTOCK', 'You already have a list with this name.'],
])('refuses the name %j', async (name, expected) => {
  await renderOrderPad({ lines: threeLines, lists: [list] });

  await pressButton('Save as list');
  await submitName(name);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('renames a list', async () => {
  await openList();

  await pressButton('Rename list');
  await submitName('Monthly');

  expect(
    await screen.findByRole('heading', { name: 'Monthly' }),
  ).toBeOnTheScreen();
});

it('deletes a list after a question and restores it on Undo', async () => {
  await openList();
  await pressButton('Delete list');
  await pressButton('Delete');
  await pressButton('Saved lists');
  await screen.findByText('No saved lists yet');

  await pressButton('Undo');

  expect(
    await screen.findByRole('button', { name: /^Weekly restock/ }),
  ).toBeOnTheScreen();
});

it("opens bin labels for the list's products", async () => {
  await openList();

  await pressButton('Bin labels');

  expect(
    await screen.findByRole('heading', { name: 'Bin labels' }),
  ).toBeOnTheScreen();
});
