import { stripScanFraming } from './barcode';

export const VIN_LENGTH = 17;

const VIN_PATTERN = /^[A-HJ-NPR-Z0-9]{17}$/;
const CHECK_DIGIT_INDEX = 8;
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
/** The value of a character is its index modulo 10. */
const TRANSLITERATION = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';

/** Whether `text` is 17 legal characters, whatever its check digit. */
export function isWellFormedVin(text: string): boolean {
  return VIN_PATTERN.test(text);
}

export function hasValidCheckDigit(vin: string): boolean {
  if (!isWellFormedVin(vin)) {
    return false;
  }
  const weightedSum = POSITION_WEIGHTS.reduce(
    (sum, weight, index) =>
      sum + weight * (TRANSLITERATION.indexOf(vin.charAt(index)) % 10),
    0,
  );
  return vin[CHECK_DIGIT_INDEX] === '0123456789X'[weightedSum % 11];
}

/**
 * Finds the VIN in a barcode's `payload`. The VIN must be a whole field,
 * optionally after the import marker `I`. Of several candidates, the only one
 * with a valid check digit wins; otherwise the payload is ambiguous.
 */
export function extractVin(payload: string): string | null {
  const fields = stripScanFraming(payload)
    .split(/[^A-Za-z0-9-]+/)
    .map(field => field.toUpperCase().replace(/^I/, ''));
  const candidates = [...new Set(fields)].filter(
    field => isWellFormedVin(field) && /[A-Z]/.test(field),
  );
  const [vin, ...otherVins] =
    candidates.length > 1 ? candidates.filter(hasValidCheckDigit) : candidates;
  return vin !== undefined && otherVins.length === 0 ? vin : null;
}

export interface VinInput {
  vin: string;
  /** Whether an I, O or Q was removed. */
  hadIllegalLetter: boolean;
}

/**
 * Cleans typed or pasted `text`. It never truncates, because the first 17
 * characters of a longer text can be another vehicle's VIN.
 */
export function parseVinInput(text: string): VinInput {
  const labelledVin = /^\s*VIN\b/i.test(text) ? extractVin(text) : null;
  const characters = (labelledVin ?? text)
    .replace(/[^A-Za-z0-9]/g, '')
    .toUpperCase();
  const vin = characters.replace(/[IOQ]/g, '');
  return { vin, hadIllegalLetter: vin !== characters };
}
