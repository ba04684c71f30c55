import { screen } from '@testing-library/react-native';

import { buildLine, buildOrder } from '../orderFixtures';
import { pressButton } from '../renderApp';
import { renderOrderPad } from '../renderOrderPad';

const currentName = 'MC coated zinc clip-on, 1.25 oz';
const renumberedLine = buildLine('OLD-125', { productId: 'az-mc125' });
const recreatedLine = buildLine('AZ-MC125', { productId: 'deleted-id' });

describe.each([
  ['renumbered', renumberedLine],
  ['deleted and created again', recreatedLine],
])('a product that was %s', (_, line) => {
  const orders = [buildOrder({ lines: [line] })];
  const list = {
    id: 'list',
    name: 'Weekly',
    createdAt: line.addedAt,
    items: [line],
  };

  test.each([
    ['a saved list', ['Add Weekly to the pad']],
    ['a past order', ['Order history', /PO-1182/, 'Copy to pad']],
    ['Order again', ['Add AZ-MC125']],
  ])('reaches the pad from %s as it is now', async (_source, buttons) => {
    const app = await renderOrderPad({ orders, lists: [list] });
    await screen.findByText(currentName);

    for (const button of buttons) {
      await pressButton(button);
    }

    await screen.findByRole('button', { name: 'Increase AZ-MC125' });
    expect(await app.getStoredLines()).toMatchObject([
      { productId: 'az-mc125', partNumber: 'AZ-MC125', name: currentName },
    ]);
  });
});

test('a pad line whose product was created again is not discontinued', async () => {
  await renderOrderPad({ lines: [recreatedLine, buildLine('GONE-1')] });

  expect(await screen.findAllByText('Discontinued')).toHaveLength(1);
});

test('Order again offers a product that was created again once', async () => {
  const lines = [recreatedLine, buildLine('AZ-MC125', { id: 'later' })];
  await renderOrderPad({
    orders: lines.map(line => buildOrder({ id: line.id, lines: [line] })),
  });

  expect(await screen.findAllByText(currentName)).toHaveLength(1);
});
