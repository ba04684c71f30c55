const SYMBOLOGY_PREFIX = /^\][A-Za-z][0-9A-Za-z]/;
const GTIN = /^(?:\d{8}|\d{12,14})$/;
/** Application identifier 01 introduces a GTIN-14 in a GS1 element string. */
const GS1_GTIN_ELEMENT = /^01(\d{14})/;
/** Whitespace and the GS1 group separator. */
const ENCLOSING_SEPARATORS = /^[\s\u001d]+|[\s\u001d]+$/g;
const GTIN_14_LENGTH = 14;

/**
 * Returns the lookup key of a scanned `payload`: GTIN-14 for a GTIN with a
 * valid check digit, otherwise the trimmed, upper-cased text without its
 * symbology prefix. The server stores the same key.
 */
export function normalizeBarcode(payload: string): string {
  const text = stripScanFraming(payload);
  const digits = GTIN.test(text) ? text : GS1_GTIN_ELEMENT.exec(text)?.[1];
  if (digits?.endsWith(computeGtinCheckDigit(digits.slice(0, -1)))) {
    return digits.padStart(GTIN_14_LENGTH, '0');
  }
  return text.toUpperCase();
}

/** Removes the whitespace, symbology prefix and group separators that scanners add. */
export function stripScanFraming(payload: string): string {
  return trimPayload(trimPayload(payload).replace(SYMBOLOGY_PREFIX, ''));
}

function trimPayload(payload: string): string {
  return payload.replace(ENCLOSING_SEPARATORS, '');
}

/** Returns the GS1 modulo-10 digit that follows `dataDigits`. */
export function computeGtinCheckDigit(dataDigits: string): string {
  const weightedSum = [...dataDigits]
    .reverse()
    .reduce(
      (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
      0,
    );
  return String((10 - (weightedSum % 10)) % 10);
}
