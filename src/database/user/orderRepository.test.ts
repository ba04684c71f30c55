import { createNodeSqlDriver } from '../../../test/fakes/nodeSqlDriver';
import {
  buildLine,
  buildOrder,
  seedHistory,
  seedPad,
} from '../../../test/orderFixtures';
import { removeLine } from '../../domain/orderPad';
import type { Database } from '../Database';
import { openUserDatabase } from './openUserDatabase';
import {
  confirmPendingOrder,
  countSentOrders,
  deleteSentOrders,
  getPendingOrder,
  listSentOrders,
  savePendingOrder,
} from './orderRepository';
import { listHeaderEntries, saveHeaderField } from './padHeaderRepository';
import { editPad, getPad } from './padRepository';

const order = buildOrder({ lines: [buildLine('A', { quantity: 2 })] });
let database: Database;

beforeEach(async () => {
  database = await openUserDatabase(createNodeSqlDriver());
});

afterEach(() => database.close());

describe('a pending order', () => {
  beforeEach(async () => {
    await seedPad(database, order.lines);
    await saveHeaderField(database, 'poReference', ' PO-1182 ');
    await savePendingOrder(database, order);
  });

  it('is not in the history', async () => {
    expect(await listSentOrders(database, 10)).toEqual([]);
  });

  it('survives clearing the history', async () => {
    await deleteSentOrders(database);
    expect(await getPendingOrder(database)).toEqual(order);
  });

  it('is replaced by the next attempt', async () => {
    await savePendingOrder(database, { ...order, id: 'order-2' });
    expect(await confirmPendingOrder(database, order.id)).toBeNull();
  });

  it('enters the history with exactly its own lines', async () => {
    await seedPad(database, [buildLine('B')]);
    await confirmPendingOrder(database, order.id);
    expect(await listSentOrders(database, 10)).toEqual([order]);
  });

  it('leaves later additions on the pad, however often it is confirmed', async () => {
    await seedPad(database, [buildLine('A', { quantity: 3 }), buildLine('B')]);
    await confirmPendingOrder(database, order.id);
    await confirmPendingOrder(database, order.id);
    expect(await getPad(database)).toMatchObject([
      { partNumber: 'A', quantity: 3 },
      { partNumber: 'B', quantity: 1 },
    ]);
  });

  it('leaves a part that was removed and added again', async () => {
    await editPad(database, pad => removeLine(pad, 'line-A'));
    await seedPad(database, [buildLine('A', { id: 'new' })]);
    await confirmPendingOrder(database, order.id);
    expect(await getPad(database)).toMatchObject([{ id: 'new', quantity: 1 }]);
  });

  it('clears its PO reference', async () => {
    await confirmPendingOrder(database, order.id);
    expect(await listHeaderEntries(database)).toEqual([]);
  });

  it('keeps a PO reference that was typed for the next order', async () => {
    const expected = await saveHeaderField(database, 'poReference', 'PO-1183');
    await confirmPendingOrder(database, order.id);
    expect(await listHeaderEntries(database)).toEqual(expected);
  });

  it('stays out of the history when the pad cannot be emptied', async () => {
    await database.write(executor =>
      executor.exec(`CREATE TRIGGER fail_delete BEFORE DELETE ON pad_lines
        BEGIN SELECT RAISE(FAIL, 'write failed'); END`),
    );
    await expect(confirmPendingOrder(database, order.id)).rejects.toMatchObject(
      { message: 'write failed' },
    );
    expect(await countSentOrders(database)).toBe(0);
  });
});

it('pages through orders with equal times without a gap or a repeat', async () => {
  await seedHistory(database, [
    buildOrder({ id: 'a' }),
    buildOrder({ id: 'b' }),
    buildOrder({ id: 'c' }),
    buildOrder({ id: 'oldest', sentAt: '2026-01-01T00:00:00.000Z' }),
  ]);

  const firstPage = await listSentOrders(database, 2);
  const secondPage = await listSentOrders(database, 2, firstPage.at(-1));

  const actual = [...firstPage, ...secondPage].map(({ id }) => id);
  expect(actual).toEqual(['c', 'b', 'a', 'oldest']);
});
