import type { OrderItem, OrderLine } from './orderLine';
import { collapseWhitespace } from './text';

export const MAX_HEADER_FIELD_LENGTH = 100;
export const MAX_LIST_NAME_LENGTH = 60;

export interface OrderHeader {
  shopName: string;
  accountNumber: string;
  poReference: string;
  recipientEmail: string;
}

export type HeaderField = keyof OrderHeader;

/** A header value that was typed on the pad. */
export interface HeaderEntry {
  field: HeaderField;
  value: string;
  /** True once an order has gone out with this value. */
  isSent: boolean;
}

export interface Order {
  id: string;
  header: OrderHeader;
  lines: readonly OrderLine[];
  /** When the order was handed to the mail composer or the share sheet. */
  sentAt: string;
}

export interface SavedList {
  id: string;
  name: string;
  items: readonly OrderItem[];
  createdAt: string;
}

/**
 * A typed value overrides `defaults` for the current order. After that order
 * it only fills a field that has no default.
 */
export function resolveHeader(
  entries: readonly HeaderEntry[],
  defaults: Omit<OrderHeader, 'poReference'>,
): OrderHeader {
  const header = { ...defaults, poReference: '' };
  for (const { field, value, isSent } of entries) {
    if (!isSent || header[field] === '') {
      header[field] = value;
    }
  }
  return header;
}

/** Puts each field on one line, without surrounding whitespace. */
export function normalizeHeader(header: OrderHeader): OrderHeader {
  return {
    shopName: collapseWhitespace(header.shopName),
    accountNumber: collapseWhitespace(header.accountNumber),
    poReference: collapseWhitespace(header.poReference),
    recipientEmail: collapseWhitespace(header.recipientEmail),
  };
}
