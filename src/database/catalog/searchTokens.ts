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
import {
  getLineName,
  type Manufacturer,
  type Material,
  type Product,
  type ProductCategory,
} from '../../domain/catalog';
import {
  parseSearchTerms,
  type ProductFilters,
  type ProductSearch,
  type SearchTerm,
  toTypedBarcodeKey,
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

const EVERY_PRODUCT_TOKEN = ':all';
const MIN_SUFFIX_LENGTH = 2;

function toFilterToken(name: keyof ProductFilters, value: string): string {
  // Hexadecimal keeps the style codes `I-7` and `I7` distinct.
  const encodedValue =
    name === 'clipStyleCode'
      ? [...value].map(letter => letter.charCodeAt(0).toString(16)).join('')
      : toCompactKey(value);
  return `:${name}:${encodedValue}`;
}

function toIdentifierToken(identifier: string): string {
  return `#${toCompactKey(identifier)}`;
}

function toSizeToken(size: { amount: number; unit?: string }): string {
  return size.amount.toFixed(2) + (size.unit ?? '');
}

/** Returns the space-separated tokens under which `product` is found. */
export function createSearchTokens(product: Product): string {
  const { category, clipStyleCode, line, material, rimTypes } = product;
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
  for (const rimType of ['steel', 'alloy'] as const) {
    if (rimTypes.includes(rimType) || rimTypes.includes('any')) {
      tokens.push(toFilterToken('rimType', rimType));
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

/** The catalog data that gives a typed word its meaning. */
export interface SearchVocabulary {
  clipStyleCodes: string[];
  manufacturer: Manufacturer;
}

export const LEAD_EXPRESSION = `"${toFilterToken('material', 'lead')}"`;

/** Returns the FTS5 expression for the text and filters of a search. */
export function createMatchExpression(
  { text, filters }: Pick<ProductSearch, 'text' | 'filters'>,
  vocabulary: SearchVocabulary,
): string {
  const conditions = Object.entries(filters).flatMap(([name, value]) =>
    value ? `"${toFilterToken(name as keyof ProductFilters, value)}"` : [],
  );
  if (text.trim() !== '') {
    const termExpressions = parseSearchTerms(text).map(term =>
      createTermExpression(term, vocabulary),
    );
    conditions.push(
      joinExpressions('OR', [
        ...(termExpressions.length > 0
          ? [joinExpressions('AND', termExpressions)]
          : []),
        `"${toIdentifierToken(text)}"`,
        `"${toIdentifierToken(toTypedBarcodeKey(text))}"`,
      ]),
    );
  }
  return conditions.length > 0
    ? joinExpressions('AND', conditions)
    : `"${EVERY_PRODUCT_TOKEN}"`;
}

function createTermExpression(
  term: SearchTerm,
  { clipStyleCodes, manufacturer }: SearchVocabulary,
): string {
  if (term.kind === 'size') {
    // Without a unit, `1.2` can be the keystroke before `1.25`.
    const token = toSizeToken(term);
    return term.unit ? `"${token}"` : `"${token.replace(/0$/, '')}"*`;
  }
  const key = term.words.join('');
  if (clipStyleCodes.some(code => toCompactKey(code) === key)) {
    // As a prefix, the style `t` would also match `tape` and `tool`.
    return `"${key}"`;
  }
  const alternatives = [`"${key}"*`];
  if (term.words.length > 1 && !/\d/.test(key)) {
    alternatives.push(
      joinExpressions(
        'AND',
        term.words.map((word, index, { length }) =>
          index === length - 1 && word.length > 2 ? `"${word}"*` : `"${word}"`,
        ),
      ),
    );
  }
  // A line's name can change without its products, so it is not in the index.
  for (const line of ['lineA', 'lineB'] as const) {
    const lineName = getLineName(manufacturer, line);
    const lineWords = [...splitWords(lineName), toCompactKey(lineName)];
    if (lineWords.some(word => word.startsWith(key))) {
      alternatives.push(`"${toFilterToken('line', line)}"`);
    }
  }
  return joinExpressions('OR', alternatives);
}

function joinExpressions(
  operator: 'AND' | 'OR',
  expressions: string[],
): string {
  return `(${[...new Set(expressions)].join(` ${operator} `)})`;
}
