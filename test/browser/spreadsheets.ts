import Papa from 'papaparse';

import type { Spreadsheet } from './ConsolePage';

type Row = (string | number)[];

const clipStyleCodes = ['FN', 'P', 'MC', 'AW', 'EN', 'IAW'];
const sizeCount = 10;

/** Returns `rows` as Excel saves "CSV UTF-8": with a byte order mark, CRLF and rows of equal length. */
export function createSpreadsheet(
  kind: Spreadsheet['kind'],
  name: string,
  rows: Row[],
): Spreadsheet {
  const length = Math.max(...rows.map(row => row.length));
  const paddedRows = rows.map(row =>
    Array.from({ length }, (_, index) => row[index] ?? ''),
  );
  return { kind, name, text: `\uFEFF${Papa.unparse(paddedRows)}\r\n` };
}

/** Returns a valid UPC-A as a number, which has lost its leading zero. */
function createUpc(index: number): number {
  const body = String(4_000_020_000 + index).padStart(11, '0');
  const sum = [...body].reduce(
    (total, digit, position) => total + Number(digit) * (position % 2 ? 1 : 3),
    0,
  );
  return Number(`${body}${(10 - (sum % 10)) % 10}`);
}

/** A price list with a title, its author's own headers and a column that the catalog lacks. The first part is FN1-05. */
export function createPriceList(productCount: number): Spreadsheet {
  const products = Array.from({ length: productCount }, (_, index) => {
    const grams = 5 * (1 + (index % sizeCount));
    const seriesIndex = Math.floor(index / sizeCount);
    const code = clipStyleCodes[seriesIndex % clipStyleCodes.length]!;
    const series = `${code}${1 + Math.floor(seriesIndex / clipStyleCodes.length)}`;
    return [
      `${series}-${String(grams).padStart(2, '0')}`,
      `${series} clip-on, ${grams} g`,
      seriesIndex % 2 ? 'FORGE' : 'Apex ',
      'Clip-on',
      'Zinc',
      grams,
      'g',
      25,
      'Steel, Alloy',
      createUpc(index),
      code,
      series,
      '$12.50',
    ];
  });
  const header =
    'Part #,Name,Product Line,Category,Material,Weight,Unit,Box Qty,Rim Type,UPC,Clip Style,Series,List Price';
  return createSpreadsheet('Products', 'Price list.csv', [
    ['Northfield Weights – price list'],
    [],
    header.split(','),
    ...products,
  ]);
}

export const fitmentChart = createSpreadsheet(
  'Fitment rules',
  'Fitment chart.csv',
  [
    ['Make', 'Model', 'First year', 'Last year', 'Rim type', 'Clip style'],
    ['HONDA', 'Accord', 2018, 2022, 'Alloy', 'fn'],
    ['HONDA', 'Accord', 2018, 2022, 'Steel', 'p'],
    ['Ford', 'F150', 2015, 2024, 'Alloy', 'mc'],
  ],
);
