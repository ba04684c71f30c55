import type { Product } from './catalog';
import { encodeCode128 } from './code128';
import { collapseWhitespace } from './text';
import { formatStampedWeight } from './weight';

export interface BinLabel {
  product: Product;
  /** The text of the barcode, which the scanner resolves to `product`. */
  code: string;
}

/** In points, like every length of a label. */
export const LABEL_SIZE = { width: 264, height: 140 };

const TEXT_WIDTH = LABEL_SIZE.width - 24;
const MAX_NAME_LENGTH = 46;
/** A generous average glyph width, as a fraction of the font size. */
const GLYPH_WIDTH = 0.66;
const BARS = { top: 68, height: 46, maxModuleWidth: 1.5, quietModules: 10 };

/** Returns the centred text lines and the bars that the preview and the PDF draw. */
export function layOutLabel({ product, code }: BinLabel) {
  const { clipStyleCode, partNumber, name } = product;
  const size = formatStampedWeight(product);
  const headline = size
    ? [clipStyleCode, size].filter(Boolean).join(' ')
    : partNumber;
  const shortName =
    name.length > MAX_NAME_LENGTH
      ? `${collapseWhitespace(name.slice(0, MAX_NAME_LENGTH - 1))}…`
      : name;
  return {
    lines: [
      { ...fitText(headline, 36), baseline: 43, isBold: true },
      { ...fitText(shortName, 10), baseline: 60, isBold: false },
      { ...fitText(partNumber, 13), baseline: 130, isBold: true },
    ],
    barsPath: buildBarsPath(encodeCode128(code)),
  };
}

function fitText(text: string, maxFontSize: number) {
  const fittingSize = TEXT_WIDTH / (text.length * GLYPH_WIDTH);
  return { text, fontSize: Math.min(maxFontSize, fittingSize) };
}

function buildBarsPath(modules: string): string {
  const moduleWidth = Math.min(
    BARS.maxModuleWidth,
    LABEL_SIZE.width / (modules.length + 2 * BARS.quietModules),
  );
  const left = (LABEL_SIZE.width - modules.length * moduleWidth) / 2;
  return Array.from(modules.matchAll(/1+/g), bar => {
    const x = left + bar.index * moduleWidth;
    const width = bar[0].length * moduleWidth;
    return `M${x} ${BARS.top}h${width}v${BARS.height}h${-width}z`;
  }).join('');
}
