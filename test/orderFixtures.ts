import type { Database } from '../src/database/Database';
import {
  confirmPendingOrder,
  savePendingOrder,
} from '../src/database/user/orderRepository';
import { editPad } from '../src/database/user/padRepository';
import type { Order, OrderHeader } from '../src/domain/order';
import type { OrderLine } from '../src/domain/orderLine';
import { appendLines } from '../src/domain/orderPad';

export const sampleHeader: OrderHeader = {
  shopName: 'Northside Tire',
  accountNumber: '40217',
  poReference: 'PO-1182',
  recipientEmail: 'orders@example.com',
};

/** The product id is the lower-cased part number, as in the sample catalog. */
export function buildLine(
  partNumber: string,
  overrides: Partial<OrderLine> = {},
): OrderLine {
  return {
    id: `line-${partNumber}`,
    productId: partNumber.toLowerCase(),
    partNumber,
    name: `Weight ${partNumber}`,
    quantity: 1,
    note: '',
    addedBy: 'search',
    addedAt: '2026-03-02T15:00:00.000Z',
    ...overrides,
  };
}

/** Lines for the part numbers PART-1 to PART-`lineCount`. */
export function buildLines(lineCount: number): OrderLine[] {
  return Array.from({ length: lineCount }, (_, index) =>
    buildLine(`PART-${index + 1}`),
  );
}

export function buildOrder(overrides: Partial<Order> = {}): Order {
  return {
    id: 'order-1',
    header: sampleHeader,
    lines: [buildLine('AZ-MC125')],
    sentAt: '2026-03-02T15:00:00.000Z',
    ...overrides,
  };
}

export async function seedPad(
  database: Database,
  lines: readonly OrderLine[],
): Promise<void> {
  await editPad(database, pad => appendLines(pad, lines));
}

/** Call it before `seedPad`: sending takes lines with equal ids off the pad. */
export async function seedHistory(
  database: Database,
  orders: readonly Order[],
): Promise<void> {
  for (const order of orders) {
    await savePendingOrder(database, order);
    await confirmPendingOrder(database, order.id);
  }
}
