import type { Rim } from './fitment';
import { parseSearchTerms, type SearchTerm } from './searchQuery';
import { foldText } from './searchText';
import { expandFractions } from './weight';

/** A product attribute that the text names in words that the product lacks. */
type AttributeTerm = { kind: 'rimType'; rim: Rim } | { kind: 'leadFree' };

export type QueryTerm = SearchTerm | AttributeTerm;

const ATTRIBUTE_PHRASES: [RegExp, AttributeTerm][] = [
  [
    /\b(?:alloys?|alumini?um|aluminio|aleacion)\b/,
    { kind: 'rimType', rim: 'alloy' },
  ],
  [
    /\b(?:steel (?:rims?|wheels)|rin(?:es)? de acero)\b/,
    { kind: 'rimType', rim: 'steel' },
  ],
  [/\b(?:lead[ -]?free|non?[ -]?lead|sin plomo)\b/, { kind: 'leadFree' }],
];

const STOP_WORDS = new Set(
  [
    'box boxes for of ons part pn rim rims series style the type wheel wheels',
    'caja de estilo para rin rines serie tipo',
  ].flatMap(words => words.split(' ')),
);

/** Three digits after the letters belong to a part number: `mc125`. */
const LETTERS_BEFORE_SIZE = /(^|\s)([a-z]+)-?(?=[.,]?\d)(?!\d{3})/g;

/**
 * Reads `text` as shop language: `fn25g` is a style and a size, `alloy` is a rim
 * type, and the `type` of `type p` is a stop word. `clipStyleKeys` holds the
 * `toCompactKey` of each style code.
 */
export function interpretSearchText(
  text: string,
  clipStyleKeys: ReadonlySet<string>,
): QueryTerm[] {
  let remainingText = foldText(expandFractions(text)).replace(
    LETTERS_BEFORE_SIZE,
    (match, _space, letters: string) =>
      clipStyleKeys.has(letters) ? ` ${letters} ` : match,
  );
  const attributeTerms: QueryTerm[] = [];
  for (const [pattern, term] of ATTRIBUTE_PHRASES) {
    if (pattern.test(remainingText)) {
      attributeTerms.push(term);
      remainingText = remainingText.replace(pattern, ' ');
    }
  }
  const isStopWord = (word: string) =>
    STOP_WORDS.has(word) && !clipStyleKeys.has(word);
  return attributeTerms.concat(
    parseSearchTerms(remainingText).filter(
      term => term.kind === 'size' || !isStopWord(term.words.join('')),
    ),
  );
}
