import fc from 'fast-check';

import {
  extractVin,
  hasValidCheckDigit,
  isWellFormedVin,
  parseVinInput,
} from './vin';

const PROPERTY_OPTIONS = { seed: 17, numRuns: 500 };

const legalCharacter = fc.constantFrom(...'ABCDEFGHJKLMNPRSTUVWXYZ0123456789');
const anyVin = fc
  .string({ unit: legalCharacter, minLength: 17, maxLength: 17 })
  .filter(vin => /[A-Z]/.test(vin));

describe('hasValidCheckDigit', () => {
  test.each([
    ['1HGCV1F37JA000001', true],
    ['1M8GDM9AXKP042788', true],
    ['1HGCV1F38JA000001', false],
    ['1GNKVGKD0HJ000303', false],
    ['1HGCV1F37JA00000', false],
  ])('%s gives %s', (vin, expected) => {
    expect(hasValidCheckDigit(vin)).toBe(expected);
  });

  test('accepts exactly one check digit for any VIN', () => {
    fc.assert(
      fc.property(anyVin, vin => {
        const actual = [...'0123456789X'].filter(digit =>
          hasValidCheckDigit(vin.slice(0, 8) + digit + vin.slice(9)),
        );
        expect(actual).toHaveLength(1);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('extractVin', () => {
  test.each([
    ['IJHLRD77854C000101', 'JHLRD77854C000101'],
    ['*5fnrl38448b000202*', '5FNRL38448B000202'],
    [']A0IJHLRD77854C000101\r\n', 'JHLRD77854C000101'],
    ['1GNKVGKD0HJ000303,2017,CV14526,03,16,17,AG5 AH5', '1GNKVGKD0HJ000303'],
    ['MODEL:ELANTRA;VIN:5NPD84LF1KH000404;TRIM:SEL', '5NPD84LF1KH000404'],
    ['ENG0000000000A123,1HGCV1F37JA000001', '1HGCV1F37JA000001'],
    ['1HGCV1F37JA000001,1FTFW1E88MF000003', null],
    ['040000000129', null],
    ['12345678901234567', null],
    ['SN1HGCV1F37JA00000199', null],
    ['SN-1HGCV1F37JA000001-99', null],
    ['1HGCV1F37JAO00001', null],
    ['', null],
  ])('%j gives %j', (payload, expected) => {
    expect(extractVin(payload)).toBe(expected);
  });

  test('finds any VIN in any label layout', () => {
    const layout = fc.constantFrom('#', 'I#', '*#*', 'VIN:#;TRIM:SE', '#,2017');
    fc.assert(
      fc.property(anyVin, layout, fc.boolean(), (vin, template, isLower) => {
        const payload = template.replace('#', vin);
        const actual = extractVin(isLower ? payload.toLowerCase() : payload);
        expect(actual).toBe(vin);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('never cuts a VIN out of a longer serial number', () => {
    const serialNumber = fc.string({ unit: legalCharacter, minLength: 18 });
    fc.assert(
      fc.property(serialNumber, payload => {
        expect(extractVin(payload)).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns only a well-formed VIN that the payload contains', () => {
    const field = fc.oneof(anyVin, fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(fc.array(field), fields => {
        const payload = fields.join('');
        const actual = extractVin(payload);
        return (
          actual === null ||
          (isWellFormedVin(actual) && payload.toUpperCase().includes(actual))
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseVinInput', () => {
  test.each([
    '1hgcv1f37ja000001',
    ' 1HG CV1F3 7 JA 000001\n',
    '1HG-CV1F37-JA-000001',
    'VIN: 1HGCV1F37JA000001',
  ])('cleans %j', text => {
    const expected = { vin: '1HGCV1F37JA000001', hadIllegalLetter: false };
    expect(parseVinInput(text)).toEqual(expected);
  });

  test('removes and reports I, O and Q', () => {
    const expected = { vin: '1HG', hadIllegalLetter: true };
    expect(parseVinInput('1iHOGq')).toEqual(expected);
  });

  test('keeps an extra character instead of cutting the last one', () => {
    expect(parseVinInput('1HGCV1F37JA0000001').vin).toHaveLength(18);
  });
});
