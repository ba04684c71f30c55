import fc from 'fast-check';

import { parseSearchTerms } from './searchQuery';

const seeded = { seed: 20260105, numRuns: 500 };

test('reads a size that spans three chunks', () => {
  expect(parseSearchTerms('MC 1 1/4 oz')).toEqual([
    { kind: 'text', words: ['mc'] },
    { kind: 'size', amount: 1.25, unit: 'oz' },
  ]);
});

test('keeps a bare integer as text', () => {
  expect(parseSearchTerms('125')).toEqual([{ kind: 'text', words: ['125'] }]);
});

test('reads an incomplete ounce unit as ounces', () => {
  expect(parseSearchTerms('1.25o')).toEqual([
    { kind: 'size', amount: 1.25, unit: 'oz' },
  ]);
});

test('finds the same size before or after any word', () => {
  const word = fc.stringMatching(/^[a-f]{1,8}$/);
  const grams = fc.integer({ min: 1, max: 500 });
  fc.assert(
    fc.property(word, grams, fc.constantFrom('', ' '), (text, amount, gap) => {
      const expected = [
        { kind: 'text', words: [text] },
        { kind: 'size', amount, unit: 'g' },
      ];
      expect(parseSearchTerms(`${text} ${amount}${gap}g`)).toEqual(expected);
      expect(parseSearchTerms(`${amount}${gap}g ${text}`).reverse()).toEqual(
        expected,
      );
    }),
    seeded,
  );
});

test('no word contains ASCII punctuation or whitespace', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme' }),
      fc.string(),
      (first, second) => {
        const words = parseSearchTerms(first + second).flatMap(term =>
          term.kind === 'text' ? term.words : [],
        );
        expect(words.join('')).not.toMatch(/[ -/:-@[-`{-~]/);
      },
    ),
    seeded,
  );
});
