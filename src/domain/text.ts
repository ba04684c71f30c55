/**
 * Control characters other than whitespace, zero-width spaces, soft hyphens and
 * direction marks. The joiners U+200C and U+200D stay: emoji and scripts need them.
 */
const INVISIBLE_CHARACTERS =
  /[\u0000-\u0008\u000e-\u001f\u007f-\u0084\u0086-\u009f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const SURROGATES = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

/**
 * Removes what pasted `text` can hold but no screen shows, and unpaired
 * surrogates, which a length limit leaves of an emoji and UTF-8 cannot encode.
 */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(SURROGATES, '$1').replace(INVISIBLE_CHARACTERS, '');
}

/** Returns the visible characters of `text` on one line, with single spaces. */
export function collapseWhitespace(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(/[\s\u0085]+/g, ' ')
    .trim();
}
