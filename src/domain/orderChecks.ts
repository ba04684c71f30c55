import type { Order } from './order';
import {
  findItemProduct,
  getItemKey,
  isDiscontinued,
  type OrderItem,
  type ProductLookup,
} from './orderLine';
import { getUsualQuantity, groupLinesByKey } from './orderStatistics';

const DUPLICATE_WINDOW_MS = 24 * 60 * 60 * 1000;
const UNUSUAL_QUANTITY_FACTOR = 4;
const MIN_UNUSUAL_QUANTITY = 10;

export interface UnusualQuantity {
  item: OrderItem;
  usualQuantity: number;
}

/** Findings that the preview points out. None of them blocks sending. */
export interface OrderChecks {
  discontinuedItems: OrderItem[];
  /** Empty unless the shop is lead-free. */
  leadItems: OrderItem[];
  unusualQuantities: UnusualQuantity[];
  duplicateOrder?: Order;
}

interface CheckContext {
  products: ProductLookup;
  /** Newest first. */
  recentOrders: readonly Order[];
  leadFreeOnly: boolean;
  now: Date;
}

export function checkOrder(
  items: readonly OrderItem[],
  { products, recentOrders, leadFreeOnly, now }: CheckContext,
): OrderChecks {
  return {
    discontinuedItems: items.filter(item =>
      isDiscontinued(findItemProduct(item, products)),
    ),
    leadItems: items.filter(
      item =>
        leadFreeOnly && findItemProduct(item, products)?.material === 'lead',
    ),
    unusualQuantities: findUnusualQuantities(items, recentOrders),
    duplicateOrder: recentOrders.find(
      order =>
        now.getTime() - Date.parse(order.sentAt) <= DUPLICATE_WINDOW_MS &&
        haveSameQuantities(order.lines, items),
    ),
  };
}

/** A part that was never ordered is compared with the shop's usual line. */
function findUnusualQuantities(
  items: readonly OrderItem[],
  orders: readonly Order[],
): UnusualQuantity[] {
  const linesByKey = groupLinesByKey(orders);
  const shopQuantity = getUsualQuantity(orders.flatMap(order => order.lines));
  return items.flatMap(item => {
    const usualQuantity =
      getUsualQuantity(linesByKey.get(getItemKey(item)) ?? []) ?? shopQuantity;
    return usualQuantity !== undefined &&
      item.quantity >= MIN_UNUSUAL_QUANTITY &&
      item.quantity >= usualQuantity * UNUSUAL_QUANTITY_FACTOR
      ? [{ item, usualQuantity }]
      : [];
  });
}

function haveSameQuantities(
  first: readonly OrderItem[],
  second: readonly OrderItem[],
): boolean {
  const quantitiesByKey = new Map(
    first.map(item => [getItemKey(item), item.quantity]),
  );
  return (
    first.length === second.length &&
    second.every(
      item => quantitiesByKey.get(getItemKey(item)) === item.quantity,
    )
  );
}
