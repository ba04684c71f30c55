import { unparse } from 'papaparse';

import { normalizeHeader, type Order, type OrderHeader } from './order';
import { getTotals, type OrderItem } from './orderLine';
import { collapseWhitespace } from './text';

export interface TextFile {
  /** A file name without directory separators. */
  name: string;
  mimeType: string;
  content: string;
}

export interface OrderEmail {
  recipient: string;
  subject: string;
  body: string;
  attachment: TextFile;
}

const BYTE_ORDER_MARK = '\uFEFF';
const CSV_COLUMNS = ['partNumber', 'name', 'quantity', 'note'] as const;
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;
const MAX_FILE_REFERENCE_LENGTH = 40;

/** The email is in English whatever the language of the app. */
export function buildOrderEmail(order: Omit<Order, 'id'>): OrderEmail {
  const header = normalizeHeader(order.header);
  const date = formatLocalDate(new Date(order.sentAt));
  const subjectParts = [
    'Wheel weight order',
    header.shopName,
    header.poReference || date,
  ];
  return {
    recipient: header.recipientEmail,
    subject: subjectParts.filter(Boolean).join(' – '),
    body: [
      formatHeader(header),
      order.lines.map(formatItem).join('\n'),
      formatTotals(order.lines),
    ].join('\n\n'),
    attachment: {
      name: `order-${toFileReference(header.poReference) || date}.csv`,
      mimeType: 'text/csv',
      content: formatCsv(order.lines),
    },
  };
}

function formatLocalDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

function formatHeader(header: OrderHeader): string {
  return [
    ['Shop name', header.shopName],
    ['Account number', header.accountNumber],
    ['PO reference', header.poReference],
    ['Recipient', header.recipientEmail],
  ]
    .filter(([, value]) => value !== '')
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');
}

function formatItem({ quantity, partNumber, name, note }: OrderItem): string {
  return collapseWhitespace(`${quantity} × ${partNumber} ${name} ${note}`);
}

function formatTotals(items: readonly OrderItem[]): string {
  const { lineCount, totalBoxes } = getTotals(items);
  const lines = lineCount === 1 ? 'line' : 'lines';
  const boxes = totalBoxes === 1 ? 'box' : 'boxes';
  return `Total: ${lineCount} ${lines}, ${totalBoxes} ${boxes}\nAll quantities are boxes.`;
}

function formatCsv(items: readonly OrderItem[]): string {
  const csv = unparse(
    {
      fields: [...CSV_COLUMNS],
      data: items.map(item => CSV_COLUMNS.map(column => item[column])),
    },
    { escapeFormulae: FORMULA_PREFIX },
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

function toFileReference(poReference: string): string {
  const words = poReference.match(/[A-Za-z0-9]+/g) ?? [];
  return words.join('-').slice(0, MAX_FILE_REFERENCE_LENGTH);
}
