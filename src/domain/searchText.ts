const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’]/g;
/** Everything but digits and letters; the ranges exclude symbol blocks and emoji. */
const SEPARATORS = /[^a-z0-9\u00df-\u00f6\u00f8-\u1fff\u3040-\ud7ff]+/;

/** Lower-cases `text` and removes its accents. */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Returns the folded runs of letters and digits in `text`. */
export function splitWords(text: string): string[] {
  return foldText(text)
    .replace(APOSTROPHES, '')
    .split(SEPARATORS)
    .filter(word => word !== '');
}

/** Returns a key that is equal for `AZ-MC125`, `az mc125` and `AZMC125`. */
export function toCompactKey(text: string): string {
  return splitWords(text).join('');
}

/** Removes a plural ending, so that the result is a prefix of both forms. */
export function removePluralEnding(word: string): string {
  return /^[a-z]{4,}$/.test(word)
    ? word.replace(/(ch|sh|ss|x)es$|s$/, '$1')
    : word;
}
