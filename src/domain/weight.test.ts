import fc from 'fast-check';

import {
  formatStampedSize,
  formatWeight,
  GRAMS_PER_OUNCE,
  parseWeight,
} from './weight';

const seeded = { seed: 20260105, numRuns: 500 };
const stampedInOunces = (ounces: number) =>
  ({ weightGrams: ounces * GRAMS_PER_OUNCE, nominalUnit: 'oz' }) as const;
const stampedInGrams = (weightGrams: number) =>
  ({ weightGrams, nominalUnit: 'g' }) as const;

describe('parseWeight', () => {
  test.each([
    ['1.25', 1.25],
    ['1,25', 1.25],
    ['.5', 0.5],
    ['1 1/4', 1.25],
    ['1-1/4', 1.25],
    ['1¼', 1.25],
    ['¾ oz', 0.75],
    [' 2 Ounces ', 2],
    ['0,125', 0.125],
  ])('reads %j as %d oz', (text, expectedOunces) => {
    expect(parseWeight(text, 'oz')).toBeCloseTo(
      expectedOunces * GRAMS_PER_OUNCE,
    );
  });

  test('prefers the typed unit to the default unit', () => {
    expect(parseWeight('35g', 'oz')).toBe(35);
  });

  test.each([
    '',
    'oz',
    '0',
    '0/4',
    '-1',
    '1/0',
    '11/4',
    '1.2.5',
    '1 25',
    '1,250',
    '1e3',
    '2 kg',
    '1oz 5g',
    'NaN',
  ])('rejects %j', text => {
    expect(parseWeight(text, 'g')).toBeNull();
  });

  test('returns null or a positive finite weight for any text', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0123 .,/-¼ozg') });
    fc.assert(
      fc.property(text, input => {
        const actual = parseWeight(input, 'oz');
        return actual === null || (actual > 0 && Number.isFinite(actual));
      }),
      seeded,
    );
  });

  test('reads back every displayed size in both locales', () => {
    const product = fc.oneof(
      fc.integer({ min: 1, max: 64 }).map(count => stampedInOunces(count / 4)),
      fc.integer({ min: 1, max: 900 }).map(count => stampedInGrams(count / 2)),
    );
    fc.assert(
      fc.property(product, fc.constantFrom('en', 'es'), (size, locale) => {
        const text = formatWeight(size, size.nominalUnit, locale);
        expect(parseWeight(text, 'g')).toBeCloseTo(size.weightGrams);
      }),
      seeded,
    );
  });
});

describe('formatWeight', () => {
  test.each([
    [stampedInOunces(1.25), 'oz', '1.25 oz'],
    [stampedInOunces(0.125), 'oz', '0.125 oz'],
    [stampedInOunces(1.25), 'g', '1.25 oz (≈ 35 g)'],
    [stampedInGrams(25), 'g', '25 g'],
    [stampedInGrams(25), 'oz', '25 g (≈ 1.00 oz)'],
    [stampedInGrams(30), 'oz', '30 g (≈ 1.00 oz)'],
  ] as const)('shows %j in %s as %s', (product, unit, expected) => {
    expect(formatWeight(product, unit)).toBe(expected);
  });

  test('omits a conversion that rounds to 0 oz', () => {
    expect(formatWeight(stampedInGrams(2.5), 'oz')).toBe('2.5 g');
  });

  test('is empty for a product without a weight', () => {
    expect(formatWeight({}, 'oz')).toBe('');
  });

  test('recovers the stamp from a weight that was rounded to a gram', () => {
    expect(formatStampedSize({ weightGrams: 35, nominalUnit: 'oz' })).toBe(
      '1.25',
    );
  });
});
