import {
  type HeaderEntry,
  normalizeHeader,
  type Order,
  type OrderHeader,
} from '../../domain/order';
import type { OrderLine } from '../../domain/orderLine';
import { type Pad, subtractQuantities } from '../../domain/orderPad';
import type { Database } from '../Database';
import type { SqlExecutor, SqlValue } from '../sqlDriver';
import { markHeaderSent } from './padHeaderRepository';
import { applyPadEdit } from './padRepository';

export type OrderCursor = Pick<Order, 'sentAt' | 'id'>;

interface OrderRow extends OrderHeader, OrderCursor {
  linesJson: string;
}

/** Stores `order` as the only one that awaits the answer "sent or not". */
export function savePendingOrder(
  database: Database,
  order: Order,
): Promise<void> {
  const header = normalizeHeader(order.header);
  return database.write(async executor => {
    await deletePendingOrder(executor);
    await executor.run(
      `INSERT INTO orders (id, status, sent_at, shop_name, account_number,
         po_reference, recipient_email, lines_json)
       VALUES (?, 'pending', ?, ?, ?, ?, ?, ?)`,
      [
        order.id,
        order.sentAt,
        header.shopName,
        header.accountNumber,
        header.poReference,
        header.recipientEmail,
        JSON.stringify(order.lines),
      ],
    );
  });
}

export async function getPendingOrder(
  database: Database,
): Promise<Order | null> {
  const [order] = await database.read(executor =>
    selectOrders(executor, "status = 'pending'"),
  );
  return order ?? null;
}

export function discardPendingOrder(database: Database): Promise<void> {
  return database.write(deletePendingOrder);
}

/**
 * Moves the order to history and takes its quantities off the pad, in one
 * transaction. Returns what remains, or null when `orderId` is not pending.
 */
export function confirmPendingOrder(
  database: Database,
  orderId: string,
): Promise<{ lines: Pad; headerEntries: HeaderEntry[] } | null> {
  return database.write(async executor => {
    const [order] = await selectOrders(
      executor,
      "id = ? AND status = 'pending'",
      [orderId],
    );
    if (!order) {
      return null;
    }
    await executor.run("UPDATE orders SET status = 'sent' WHERE id = ?", [
      orderId,
    ]);
    const { lines } = await applyPadEdit(executor, pad =>
      subtractQuantities(pad, order.lines),
    );
    const headerEntries = await markHeaderSent(executor, order.header);
    return { lines, headerEntries };
  });
}

/** Up to `limit` sent orders, newest first, that are older than `cursor`. */
export function listSentOrders(
  database: Database,
  limit: number,
  cursor?: OrderCursor,
): Promise<Order[]> {
  const cursorCondition = cursor ? 'AND (sent_at, id) < (?, ?)' : '';
  return database.read(executor =>
    selectOrders(
      executor,
      `status = 'sent' ${cursorCondition} ORDER BY sent_at DESC, id DESC LIMIT ?`,
      cursor ? [cursor.sentAt, cursor.id, limit] : [limit],
    ),
  );
}

export async function getSentOrder(
  database: Database,
  orderId: string,
): Promise<Order | null> {
  const [order] = await database.read(executor =>
    selectOrders(executor, "id = ? AND status = 'sent'", [orderId]),
  );
  return order ?? null;
}

export async function countSentOrders(database: Database): Promise<number> {
  const [row] = await database.read(executor =>
    executor.getAll<{ orderCount: number }>(
      "SELECT count(*) AS orderCount FROM orders WHERE status = 'sent'",
    ),
  );
  return row?.orderCount ?? 0;
}

export function deleteSentOrders(database: Database): Promise<void> {
  return database.write(executor =>
    executor.run("DELETE FROM orders WHERE status = 'sent'"),
  );
}

function deletePendingOrder(executor: SqlExecutor): Promise<void> {
  return executor.run("DELETE FROM orders WHERE status = 'pending'");
}

async function selectOrders(
  executor: SqlExecutor,
  whereClause: string,
  parameters: SqlValue[] = [],
): Promise<Order[]> {
  const rows = await executor.getAll<OrderRow>(
    `SELECT id, sent_at AS sentAt, shop_name AS shopName,
       account_number AS accountNumber, po_reference AS poReference,
       recipient_email AS recipientEmail, lines_json AS linesJson
     FROM orders WHERE ${whereClause}`,
    parameters,
  );
  return rows.map(({ id, sentAt, linesJson, ...header }) => ({
    id,
    sentAt,
    header,
    lines: JSON.parse(linesJson) as OrderLine[],
  }));
}
