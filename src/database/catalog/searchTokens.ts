/**
 * The vocabulary of the product_search index. A product has these tokens:
 *
 *   coated, clipon    the words of its name and series, and their synonyms
 *   azmc125, mc125…   each suffix of its part number, so that a prefix query
 *                     finds the middle of one
 *   1.25oz, 25.00g    its stamped size
 *   #azmc125          its whole part number and each barcode
 *   :material:zinc    each filter value, so that FTS5 alone filters and counts
 *
 * Text reaches a token only through splitWords, so it never holds FTS5 syntax.
 */
import type { Material, Product, ProductCategory } from '../../domain/catalog';
import { isSuitableForRim, RIMS } from '../../domain/fitment';
import {
  parseSearchTerms,
  type ProductFilters,
  type SearchTerm,
} from '../../domain/searchQuery';
import { splitWords, toCompactKey } from '../../domain/searchText';
import { getStampedMeasure } from '../../domain/weight';

const CATEGORY_SYNONYMS: Record<ProductCategory, string> = {
  clip: 'clip on clipon knock knockon wheel weights contrapesos pesas grapa',
  adhesive:
    'adhesives tape stick on stickon sticky wheel weights contrapesos pesas adhesivos adhesivas cinta',
  tool: 'tools herramientas',
  other: '',
};

const MATERIAL_SYNONYMS: Record<Material, string> = {
  zinc: 'zinc zn',
  steel: 'steel fe acero',
  lead: 'lead pb plomo',
  'n/a': '',
};

export const EVERY_PRODUCT_TOKEN = ':all';
const MIN_SUFFIX_LENGTH = 2;

export function toFilterToken(
  name: keyof ProductFilters,
  value: string,
): string {
  // Hexadecimal keeps the style codes `I-7` and `I7` distinct.
  const encodedValue =
    name === 'clipStyleCode'
      ? [...value].map(letter => letter.charCodeAt(0).toString(16)).join('')
      : toCompactKey(value);
  return `:${name}:${encodedValue}`;
}

export function toIdentifierToken(identifier: string): string {
  return `#${toCompactKey(identifier)}`;
}

export function toSizeToken(size: { amount: number; unit?: string }): string {
  return size.amount.toFixed(2) + (size.unit ?? '');
}

/** Returns the space-separated tokens under which `product` is found. */
export function createSearchTokens(product: Product): string {
  const { category, clipStyleCode, line, material } = product;
  const tokens = [
    EVERY_PRODUCT_TOKEN,
    toFilterToken('category', category),
    CATEGORY_SYNONYMS[category],
    ...[product.partNumber, ...product.barcodes].map(toIdentifierToken),
  ];
  for (const term of parseSearchTerms(product.name)) {
    tokens.push(...listTermTokens(term));
  }
  tokens.push(...splitWords(product.series ?? ''));
  const partKey = toCompactKey(product.partNumber);
  for (let index = 0; index <= partKey.length - MIN_SUFFIX_LENGTH; index++) {
    tokens.push(partKey.slice(index));
  }
  const stampedSize = getStampedMeasure(product);
  if (stampedSize) {
    tokens.push(toSizeToken(stampedSize));
  }
  if (clipStyleCode) {
    tokens.push(
      toCompactKey(clipStyleCode),
      toFilterToken('clipStyleCode', clipStyleCode),
    );
  }
  if (line) {
    tokens.push(toFilterToken('line', line));
  }
  if (material) {
    tokens.push(
      MATERIAL_SYNONYMS[material],
      toFilterToken('material', material),
    );
  }
  for (const rim of RIMS) {
    if (isSuitableForRim(product, rim)) {
      tokens.push(toFilterToken('rimType', rim));
    }
  }
  return tokens.join(' ');
}

function listTermTokens(term: SearchTerm): string[] {
  if (term.kind === 'size') {
    return [toSizeToken(term)];
  }
  const { words } = term;
  return words.length > 1 ? [...words, words.join('')] : words;
}
