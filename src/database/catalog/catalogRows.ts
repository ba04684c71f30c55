import { extractArticleContent } from '../../domain/articleContent';
import {
  type Article,
  CATEGORY_ORDER,
  type CatalogChanges,
  type ClipStyle,
  type Contact,
  type FitmentRule,
  type Product,
} from '../../domain/catalog';
import { isUniversalAdhesive } from '../../domain/fitment';
import { foldText, splitWords, toCompactKey } from '../../domain/searchText';
import { toVehicleKey } from '../../domain/vehicle';
import type { SqlValue } from '../sqlDriver';
import { createSearchTokens } from './searchTokens';

/** Maps records to the rows of one table, with values in `columns` order. */
interface TableMapping<Source> {
  table: string;
  columns: string[];
  toRow(source: Source): SqlValue[];
}

interface NumberedProduct {
  rowId: number;
  sortKey: string;
  product: Product;
}

/** Orders by category, series, size and part number when compared as text. */
function createSortKey(product: Product): string {
  const weightCentigrams = Math.round((product.weightGrams ?? 0) * 100);
  const groupName =
    product.series ??
    (weightCentigrams > 0 ? (product.clipStyleCode ?? '') : product.name);
  return [
    CATEGORY_ORDER.indexOf(product.category),
    foldText(groupName),
    String(weightCentigrams).padStart(8, '0'),
    product.partNumber,
  ].join('\t');
}

function createSearchText(fields: (string | undefined)[]): string {
  return ` ${splitWords(fields.join(' ')).join(' ')}`;
}

const productMapping: TableMapping<NumberedProduct> = {
  table: 'products',
  columns: [
    'row_id',
    'id',
    'part_number',
    'part_key',
    'sort_key',
    'category',
    'clip_style_code',
    'series',
    'is_universal_adhesive',
    'active',
    'record',
  ],
  toRow: ({ rowId, sortKey, product }) => [
    rowId,
    product.id,
    product.partNumber,
    toCompactKey(product.partNumber),
    sortKey,
    product.category,
    product.clipStyleCode ?? null,
    product.series ?? null,
    Number(isUniversalAdhesive(product)),
    Number(product.active),
    JSON.stringify(product),
  ],
};

const productSearchMapping: TableMapping<NumberedProduct> = {
  table: 'product_search',
  columns: ['rowid', 'tokens'],
  toRow: ({ rowId, product }) => [rowId, createSearchTokens(product)],
};

const barcodeMapping: TableMapping<{ rowId: number; barcode: string }> = {
  table: 'product_barcodes',
  columns: ['barcode', 'product_row_id'],
  toRow: ({ barcode, rowId }) => [barcode, rowId],
};

const clipStyleMapping: TableMapping<ClipStyle> = {
  table: 'clip_styles',
  columns: ['code', 'name', 'description', 'image_url'],
  toRow: style => [
    style.code,
    style.name,
    style.description,
    style.imageUrl ?? null,
  ],
};

const fitmentRuleMapping: TableMapping<FitmentRule> = {
  table: 'fitment_rules',
  columns: [
    'id',
    'make',
    'model',
    'make_key',
    'model_key',
    'year_from',
    'year_to',
    'trim',
    'rim_type',
    'clip_style_code',
    'tape_recommended',
    'product_ids',
    'note',
  ],
  toRow: rule => [
    rule.id,
    rule.make,
    rule.model,
    toVehicleKey(rule.make),
    toVehicleKey(rule.model),
    rule.yearFrom,
    rule.yearTo,
    rule.trim ?? null,
    rule.rimType,
    rule.clipStyleCode,
    Number(rule.tapeRecommended),
    JSON.stringify(rule.productIds),
    rule.note,
  ],
};

const articleMapping: TableMapping<Article> = {
  table: 'articles',
  columns: [
    'id',
    'kind',
    'title',
    'tags',
    'updated_at',
    'image_urls',
    'search_text',
    'plain_text',
    'body_rich',
  ],
  toRow(article) {
    const { text, imageUrls } = extractArticleContent(article.bodyRich);
    return [
      article.id,
      article.kind,
      article.title,
      JSON.stringify(article.tags),
      article.updatedAt,
      JSON.stringify(imageUrls),
      createSearchText([article.title, ...article.tags, text]),
      text,
      article.bodyRich,
    ];
  },
};

const contactMapping: TableMapping<Contact> = {
  table: 'contacts',
  columns: ['id', 'name', 'region', 'email', 'phone', 'search_text'],
  toRow: ({ id, name, region, email, phone }) => [
    id,
    name,
    region,
    email ?? null,
    phone ?? null,
    createSearchText([name, region, email, phone]),
  ],
};

/** The rows of one table. `getRow` derives a row when it is needed. */
export interface TableInsert {
  table: string;
  columns: string[];
  rowCount: number;
  getRow(index: number): SqlValue[];
}

function createTableInsert<Source>(
  { table, columns, toRow }: TableMapping<Source>,
  sources: Source[],
): TableInsert {
  return {
    table,
    columns,
    rowCount: sources.length,
    getRow: index => toRow(sources[index]!),
  };
}

/** Lists the rows for the records in `changes`, numbering products from `firstRowId`. */
export function listTableInserts(
  changes: CatalogChanges,
  firstRowId: number,
): TableInsert[] {
  // In display order, the sizes of a series share pages of the file.
  const products = changes.products
    .map(product => ({ product, sortKey: createSortKey(product) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ product, sortKey }, index) => ({
      rowId: firstRowId + index,
      sortKey,
      product,
    }));
  const barcodes = products.flatMap(({ rowId, product }) =>
    product.barcodes.map(barcode => ({ rowId, barcode })),
  );
  const activeProducts = products.filter(({ product }) => product.active);
  return [
    createTableInsert(clipStyleMapping, changes.clipStyles),
    createTableInsert(productMapping, products),
    createTableInsert(barcodeMapping, barcodes),
    createTableInsert(productSearchMapping, activeProducts),
    createTableInsert(fitmentRuleMapping, changes.fitmentRules),
    createTableInsert(articleMapping, changes.articles),
    createTableInsert(contactMapping, changes.contacts),
  ];
}
