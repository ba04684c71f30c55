import fc from 'fast-check';

import barcodeCases from '../../server/api/barcode_cases.json';
import { computeGtinCheckDigit, normalizeBarcode } from './barcode';

const seeded = { seed: 20260105, numRuns: 500 };
const upcA = fc
  .stringMatching(/^\d{11}$/)
  .map(digits => digits + computeGtinCheckDigit(digits));

test.each(barcodeCases)('normalizes $name', ({ payload, expected }) => {
  expect(normalizeBarcode(payload)).toBe(expected);
});

test('every encoding of a GTIN has the same key', () => {
  fc.assert(
    fc.property(upcA, code => {
      const payloads = [code, `0${code}`, `]E00${code}`, `]C10100${code}10A7`];
      expect(new Set(payloads.map(normalizeBarcode))).toEqual(
        new Set([`00${code}`]),
      );
    }),
    seeded,
  );
});

test('a UPC-A with one misread digit is not a GTIN', () => {
  const index = fc.integer({ min: 0, max: 11 });
  const offset = fc.integer({ min: 1, max: 9 });
  fc.assert(
    fc.property(upcA, index, offset, (code, digitIndex, digitOffset) => {
      const digits = [...code].map(Number);
      digits[digitIndex] = (digits[digitIndex]! + digitOffset) % 10;
      expect(normalizeBarcode(digits.join(''))).toBe(digits.join(''));
    }),
    seeded,
  );
});
