import type { Order } from './order';
import { getItemKey, type OrderItem, toOrderItem } from './orderLine';

/** The lower median, so that the result is a quantity that was really ordered. */
export function getUsualQuantity(
  items: readonly OrderItem[],
): number | undefined {
  const quantities = items.map(item => item.quantity).sort((a, b) => a - b);
  return quantities[Math.floor((quantities.length - 1) / 2)];
}

/** Groups the lines of `orders` by item key and keeps their order. */
export function groupLinesByKey(
  orders: readonly Order[],
): Map<string, [OrderItem, ...OrderItem[]]> {
  const groups = new Map<string, [OrderItem, ...OrderItem[]]>();
  for (const line of orders.flatMap(order => order.lines)) {
    const key = getItemKey(line);
    const group = groups.get(key);
    if (group) {
      group.push(line);
    } else {
      groups.set(key, [line]);
    }
  }
  return groups;
}

/**
 * The catalog products of `orders` (newest first) with their usual quantity,
 * most often ordered first.
 */
export function rankOrderedProducts(orders: readonly Order[]): OrderItem[] {
  return [...groupLinesByKey(orders).values()]
    .filter(([latest]) => latest.productId !== undefined)
    .sort((first, second) => second.length - first.length)
    .map(group => ({
      ...toOrderItem(group[0]),
      quantity: getUsualQuantity(group) ?? group[0].quantity,
      note: '',
    }));
}
