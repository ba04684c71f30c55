import { normalizeBarcode } from './barcode';
import type { Product } from './catalog';
import { collapseWhitespace } from './text';

export const MIN_QUANTITY = 1;
export const MAX_QUANTITY = 999;
export const MAX_FREE_TEXT_LENGTH = 120;
export const MAX_NOTE_LENGTH = 300;

export type AddedBy = 'search' | 'scan' | 'fitment' | 'manual';

/** A part and a number of boxes, with its own copy of the product's text. */
export interface OrderItem {
  /** Absent for free text, which is held in `partNumber`. */
  productId?: string;
  partNumber: string;
  name: string;
  quantity: number;
  note: string;
}

export interface OrderLine extends OrderItem {
  id: string;
  addedBy: AddedBy;
  addedAt: string;
}

/** What identifies an item's product in the catalog. */
export type ProductReference = Pick<OrderItem, 'productId' | 'partNumber'>;

export interface OrderTotals {
  lineCount: number;
  totalBoxes: number;
}

/**
 * The catalog's record for each product id, with no entry while the catalog
 * cannot tell. For a deleted product it is the product that now has its part
 * number, or null.
 */
export type ProductLookup = ReadonlyMap<string, Product | null>;

export function createProductItem(
  product: Pick<Product, 'id' | 'partNumber' | 'name'>,
  quantity: number,
): OrderItem {
  const { id, partNumber, name } = product;
  return { productId: id, partNumber, name, quantity, note: '' };
}

export function createFreeTextItem(text: string): OrderItem {
  return {
    partNumber: collapseWhitespace(text),
    name: '',
    quantity: MIN_QUANTITY,
    note: '',
  };
}

export function toOrderItem(item: OrderItem): OrderItem {
  const { productId, partNumber, name, quantity, note } = item;
  return { productId, partNumber, name, quantity, note };
}

/** Items with equal keys are the same part and share one pad line. */
export function getItemKey(item: OrderItem): string {
  return item.productId === undefined
    ? `text:${normalizeBarcode(collapseWhitespace(item.partNumber.normalize()))}`
    : `product:${item.productId}`;
}

export function isSamePartNumber(
  first: Pick<OrderItem, 'partNumber'>,
  second: Pick<OrderItem, 'partNumber'>,
): boolean {
  return first.partNumber.toUpperCase() === second.partNumber.toUpperCase();
}

export function getTotals(items: readonly OrderItem[]): OrderTotals {
  return {
    lineCount: items.length,
    totalBoxes: items.reduce((sum, item) => sum + item.quantity, 0),
  };
}

export function getProductIds(
  items: readonly Pick<OrderItem, 'productId'>[],
): string[] {
  return items.flatMap(item => item.productId ?? []);
}

export function findItemProduct(
  item: Pick<OrderItem, 'productId'>,
  products: ProductLookup,
): Product | null | undefined {
  return item.productId === undefined
    ? undefined
    : products.get(item.productId);
}

/** Gives `item` its product's current id, part number and name, when known. */
export function refreshItem(
  item: OrderItem,
  products: ProductLookup,
): OrderItem {
  const product = findItemProduct(item, products);
  return product
    ? { ...createProductItem(product, item.quantity), note: item.note }
    : item;
}

/** `product` is a result of `findItemProduct`. */
export function isDiscontinued(product: Product | null | undefined): boolean {
  return product === null || product?.active === false;
}
