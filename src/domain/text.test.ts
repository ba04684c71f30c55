import fc from 'fast-check';

import { collapseWhitespace, removeInvisibleCharacters } from './text';

test.each([
  ['a NUL', 'PO\u0000-7', 'PO-7'],
  ['direction marks', '\u202a555-0100\u202c', '555-0100'],
  ['a zero-width space', 'AZ-\u200bMC125', 'AZ-MC125'],
  ['half of an emoji', 'Rush 🚚'.slice(0, -1), 'Rush '],
])('removes %s', (_, text, expected) => {
  expect(removeInvisibleCharacters(text)).toBe(expected);
});

test('keeps accents, line breaks and joined emoji', () => {
  const text = 'Camión\n\t👨‍🔧';
  expect(removeInvisibleCharacters(text)).toBe(text);
});

test('any UTF-16 text becomes text that survives UTF-8', () => {
  const codeUnit = fc.oneof(
    fc.integer({ min: 0xd800, max: 0xdfff }),
    fc.nat(0xffff),
  );
  fc.assert(
    fc.property(fc.array(codeUnit), codeUnits => {
      const actual = collapseWhitespace(String.fromCharCode(...codeUnits));
      expect(Buffer.from(actual).toString()).toBe(actual);
    }),
    { seed: 20260105 },
  );
});
