import JsBarcode from 'jsbarcode';

/** Longer text makes the bars of a label too thin for a phone's camera. */
const MAX_TEXT_LENGTH = 28;

export function canEncodeCode128(text: string): boolean {
  return /^[ -~]+$/.test(text) && text.length <= MAX_TEXT_LENGTH;
}

/** Returns the symbol's modules from left to right: 1 is a bar, 0 a space. */
export function encodeCode128(text: string): string {
  const target: { encodings?: { data: string }[] } = {};
  JsBarcode(target, text, { format: 'CODE128' });
  return (target.encodings ?? []).map(encoding => encoding.data).join('');
}
