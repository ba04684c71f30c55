import { normalizeBarcode } from './barcode';
import type {
  Material,
  ProductCategory,
  ProductLine,
  RimType,
  WeightUnit,
} from './catalog';
import { splitWords } from './searchText';
import { expandFractions, parseMeasure } from './weight';

export interface ProductFilters {
  line?: ProductLine;
  category?: ProductCategory;
  rimType?: Exclude<RimType, 'any'>;
  clipStyleCode?: string;
  material?: Exclude<Material, 'n/a'>;
}

export interface ProductSearch {
  text: string;
  filters: ProductFilters;
  leadFreeOnly: boolean;
}

export type SearchTerm =
  | { kind: 'size'; amount: number; unit?: WeightUnit }
  /** One run of text between spaces: `stick-on` has the words `stick` and `on`. */
  | { kind: 'text'; words: string[] };

/** `1 1/4 oz` is the longest size. */
const MAX_SIZE_CHUNK_COUNT = 3;
const ENCLOSING_PUNCTUATION = /^["'“”‘’(]+|["'“”‘’),;]+$/g;
const STARTS_WITH_AMOUNT = /^[.,]?\d/;
/** A bare integer stays text, because it can be part of a part number. */
const INTEGER = /^\d+$/;
/** Abbreviated units, and the keystrokes before a whole one: `1.25o`, `25 gra`. */
const INCOMPLETE_OUNCE_UNIT = /(\d ?)(?:o|ou|oun|ounc|onz|ozs)$/i;
const INCOMPLETE_GRAM_UNIT = /(\d ?)(?:gra|gms?|grs)$/i;

/** Returns the barcode key of `text`, which can have the gaps of the printed digits. */
export function toTypedBarcodeKey(text: string): string {
  const digits = text.replace(/[\s-]/g, '');
  return normalizeBarcode(INTEGER.test(digits) ? digits : text);
}

/** Splits `text` into sizes and text terms. No character is an operator. */
export function parseSearchTerms(text: string): SearchTerm[] {
  const chunks = expandFractions(text)
    .replace(INCOMPLETE_OUNCE_UNIT, '$1oz')
    .replace(INCOMPLETE_GRAM_UNIT, '$1g')
    .split(/\s+/)
    .map(chunk => chunk.replace(ENCLOSING_PUNCTUATION, ''));
  const terms: SearchTerm[] = [];
  while (chunks.length > 0) {
    const size = parseLeadingSize(chunks);
    if (size) {
      terms.push(size.term);
      chunks.splice(0, size.chunkCount);
    } else {
      const words = splitWords(chunks.shift() ?? '');
      if (words.length > 0) {
        terms.push({ kind: 'text', words });
      }
    }
  }
  return terms;
}

function parseLeadingSize(
  chunks: string[],
): { term: SearchTerm; chunkCount: number } | null {
  if (!STARTS_WITH_AMOUNT.test(chunks[0] ?? '')) {
    return null;
  }
  for (let chunkCount = MAX_SIZE_CHUNK_COUNT; chunkCount > 0; chunkCount--) {
    const text = chunks.slice(0, chunkCount).join(' ').trim();
    const measure = INTEGER.test(text) ? null : parseMeasure(text);
    if (measure) {
      return { term: { kind: 'size', ...measure }, chunkCount };
    }
  }
  return null;
}
