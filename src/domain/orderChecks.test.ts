import { buildLine, buildOrder } from '../../test/orderFixtures';
import type { Product } from './catalog';
import { checkOrder } from './orderChecks';

const context = {
  products: new Map<string, Product | null>(),
  recentOrders: [],
  leadFreeOnly: false,
  now: new Date('2026-03-10T12:00:00Z'),
};
const line = buildLine('A');
const createLookup = (product: Partial<Product> | null) =>
  new Map([['a', product as Product | null]]);

describe('discontinued lines', () => {
  it.each([
    ['an inactive product', createLookup({ active: false }), [line]],
    ['a deleted product', createLookup(null), [line]],
    ['an active product', createLookup({ active: true }), []],
    ['a catalog that cannot tell', context.products, []],
  ])('are decided for %s', (_, products, expected) => {
    const actual = checkOrder([line], { ...context, products });
    expect(actual.discontinuedItems).toEqual(expected);
  });
});

describe('lead lines', () => {
  it.each([
    [true, [line]],
    [false, []],
  ])('follow leadFreeOnly = %s', (leadFreeOnly, expected) => {
    const products = createLookup({ material: 'lead' });
    const actual = checkOrder([line], { ...context, products, leadFreeOnly });
    expect(actual.leadItems).toEqual(expected);
  });
});

describe('unusual quantities', () => {
  it.each([
    [25, 1, true],
    [25, 6, true],
    [25, 20, false],
    [6, 1, false],
  ])(
    '%d boxes against a usual %d is flagged: %s',
    (quantity, usual, expected) => {
      const recentOrders = [
        buildOrder({ lines: [buildLine('A', { quantity: usual })] }),
      ];
      const actual = checkOrder([{ ...line, quantity }], {
        ...context,
        recentOrders,
      });
      expect(actual.unusualQuantities.length > 0).toBe(expected);
    },
  );

  it("compare a new part with the shop's usual line", () => {
    const item = { ...line, quantity: 25 };
    const recentOrders = [
      buildOrder({ lines: [buildLine('B', { quantity: 2 })] }),
    ];
    const actual = checkOrder([item], { ...context, recentOrders });
    expect(actual.unusualQuantities).toEqual([{ item, usualQuantity: 2 }]);
  });

  it('need a history', () => {
    const actual = checkOrder([{ ...line, quantity: 500 }], context);
    expect(actual.unusualQuantities).toEqual([]);
  });
});

describe('a duplicate order', () => {
  const items = [line, buildLine('B')];

  it('has the same parts and quantities in any sequence', () => {
    const expected = buildOrder({
      lines: [buildLine('B', { note: 'Rush' }), line],
      sentAt: '2026-03-09T12:00:00Z',
    });
    const actual = checkOrder(items, { ...context, recentOrders: [expected] });
    expect(actual.duplicateOrder).toBe(expected);
  });

  it.each([
    ['older than a day', items, '2026-03-09T11:59:00Z'],
    ['a longer order', [...items, buildLine('C')], '2026-03-10T11:00:00Z'],
    [
      'an order with another quantity',
      [line, buildLine('B', { quantity: 2 })],
      '2026-03-10T11:00:00Z',
    ],
  ])('is not %s', (_, lines, sentAt) => {
    const recentOrders = [buildOrder({ lines, sentAt })];
    const actual = checkOrder(items, { ...context, recentOrders });
    expect(actual.duplicateOrder).toBeUndefined();
  });
});
