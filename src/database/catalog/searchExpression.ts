import { getLineName, type Manufacturer } from '../../domain/catalog';
import {
  interpretSearchText,
  type QueryTerm,
} from '../../domain/searchPhrases';
import {
  parseSearchTerms,
  type ProductFilters,
  type ProductSearch,
  toTypedBarcodeKey,
} from '../../domain/searchQuery';
import {
  removePluralEnding,
  splitWords,
  toCompactKey,
} from '../../domain/searchText';
import {
  EVERY_PRODUCT_TOKEN,
  toFilterToken,
  toIdentifierToken,
  toSizeToken,
} from './searchTokens';

/** The catalog data that gives a typed word its meaning. */
export interface SearchVocabulary {
  /** The `toCompactKey` of each clip style code. */
  clipStyleKeys: ReadonlySet<string>;
  manufacturer: Manufacturer;
}

export const LEAD_EXPRESSION = createFilterExpression('material', 'lead');

/** Returns the FTS5 expression for the text and filters of a search. */
export function createMatchExpression(
  { text, filters }: Pick<ProductSearch, 'text' | 'filters'>,
  vocabulary: SearchVocabulary,
): string {
  const conditions = Object.entries(filters).flatMap(([name, value]) =>
    value ? createFilterExpression(name as keyof ProductFilters, value) : [],
  );
  if (text.trim() !== '') {
    conditions.push(createTextExpression(text, vocabulary));
  }
  return conditions.length > 0
    ? joinExpressions('AND', conditions)
    : `"${EVERY_PRODUCT_TOKEN}"`;
}

function createFilterExpression(
  name: keyof ProductFilters,
  value: string,
): string {
  return `"${toFilterToken(name, value)}"`;
}

/** Matches `text` literally, as shop language, or as a whole identifier. */
function createTextExpression(
  text: string,
  vocabulary: SearchVocabulary,
): string {
  const termLists: QueryTerm[][] = [
    parseSearchTerms(text),
    interpretSearchText(text, vocabulary.clipStyleKeys),
  ];
  return joinExpressions('OR', [
    ...termLists
      .filter(terms => terms.length > 0)
      .map(terms =>
        joinExpressions(
          'AND',
          terms.map((term, index) =>
            createTermExpression(term, terms[index - 1], vocabulary),
          ),
        ),
      ),
    `"${toIdentifierToken(text)}"`,
    `"${toIdentifierToken(toTypedBarcodeKey(text))}"`,
  ]);
}

function createTermExpression(
  term: QueryTerm,
  previousTerm: QueryTerm | undefined,
  { clipStyleKeys, manufacturer }: SearchVocabulary,
): string {
  if (term.kind === 'rimType') {
    return createFilterExpression('rimType', term.rim);
  }
  if (term.kind === 'leadFree') {
    return joinExpressions(
      'OR',
      ['zinc', 'steel'].map(material =>
        createFilterExpression('material', material),
      ),
    );
  }
  if (term.kind === 'size') {
    // Without a unit, `1.2` can be the keystroke before `1.25`.
    const token = toSizeToken(term);
    return term.unit ? `"${token}"` : `"${token.replace(/0$/, '')}"*`;
  }
  const key = term.words.join('');
  if (clipStyleKeys.has(key)) {
    // As a prefix, the style `t` would also match `tape` and `tool`.
    return `"${key}"`;
  }
  const previousKey =
    previousTerm?.kind === 'text' ? previousTerm.words.join('') : '';
  if (/^\d$/.test(key) && clipStyleKeys.has(previousKey)) {
    // As a prefix, the 2 of `mc 2` would also match the end of MC025.
    return `("${key}."* OR "${previousKey}${key}"*)`;
  }
  return createWordExpression(term.words, manufacturer);
}

function createWordExpression(
  words: string[],
  manufacturer: Manufacturer,
): string {
  const key = words.join('');
  // A shorter last word can be the start of a part number's next segment.
  const isLastWordLong = (words.at(-1) ?? '').length > 2;
  const alternatives = [`"${isLastWordLong ? removePluralEnding(key) : key}"*`];
  if (words.length > 1 && !/\d/.test(key)) {
    alternatives.push(
      joinExpressions(
        'AND',
        words.map((word, index) =>
          index === words.length - 1 && isLastWordLong
            ? `"${word}"*`
            : `"${word}"`,
        ),
      ),
    );
  }
  // A line's name can change without its products, so it is not in the index.
  for (const line of ['lineA', 'lineB'] as const) {
    const lineName = getLineName(manufacturer, line);
    const lineWords = [...splitWords(lineName), toCompactKey(lineName)];
    if (lineWords.some(word => word.startsWith(key))) {
      alternatives.push(createFilterExpression('line', line));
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
