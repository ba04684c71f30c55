import { escapeUTF8 } from 'entities/escape';

import { LABEL_SIZE, layOutLabel, type BinLabel } from './binLabel';

/** In points. */
const PAPER_SIZES = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

export type PaperSize = keyof typeof PAPER_SIZES;

export interface LabelSheet {
  html: string;
  width: number;
  height: number;
}

const COLUMN_COUNT = 2;
const ROW_COUNT = 5;
const LABELS_PER_PAGE = COLUMN_COUNT * ROW_COUNT;
const GAP = 6;
const GRID_WIDTH = COLUMN_COUNT * (LABEL_SIZE.width + GAP) - GAP;
const GRID_HEIGHT = ROW_COUNT * (LABEL_SIZE.height + GAP) - GAP;
const LETTER_REGIONS = [
  'US',
  'CA',
  'MX',
  'CL',
  'CO',
  'CR',
  'GT',
  'PH',
  'PR',
  'VE',
];

export function getDefaultPaperSize(
  regionCode: string | null | undefined,
): PaperSize {
  return !regionCode || LETTER_REGIONS.includes(regionCode) ? 'letter' : 'a4';
}

export function countLabelPages(labelCount: number): number {
  return Math.ceil(labelCount / LABELS_PER_PAGE);
}

/**
 * Each page is one SVG as wide as the paper, because iOS and Android print a CSS
 * length at different sizes. It ends above the bottom margin, so it cannot
 * spill onto a blank page.
 */
export function buildLabelSheet(
  labels: BinLabel[],
  paperSize: PaperSize,
): LabelSheet {
  const { width, height } = PAPER_SIZES[paperSize];
  const left = (width - GRID_WIDTH) / 2;
  const top = (height - GRID_HEIGHT) / 2;
  const viewBox = [-left, -top, width, top + GRID_HEIGHT + GAP].join(' ');
  const pages = Array.from(
    { length: countLabelPages(labels.length) },
    (_, pageIndex) => {
      const start = pageIndex * LABELS_PER_PAGE;
      const cells = labels
        .slice(start, start + LABELS_PER_PAGE)
        .map(renderCell);
      return `<div><svg viewBox="${viewBox}">${cells.join('')}</svg></div>`;
    },
  );
  const html = `<!doctype html>
<meta charset="utf-8">
<style>
@page { size: ${width}pt ${height}pt; margin: 0 }
body { margin: 0 }
svg { display: block; width: 100% }
rect { fill: none; stroke: silver; stroke-width: 0.75 }
text { font-family: Helvetica, Arial, sans-serif; text-anchor: middle }
div + div { page-break-before: always }
</style>
${pages.join('\n')}`;
  return { html, width, height };
}

function renderCell(label: BinLabel, index: number): string {
  const x = (index % COLUMN_COUNT) * (LABEL_SIZE.width + GAP);
  const y = Math.floor(index / COLUMN_COUNT) * (LABEL_SIZE.height + GAP);
  const { lines, barsPath } = layOutLabel(label);
  const texts = lines.map(
    ({ text, baseline, fontSize, isBold }) =>
      `<text x="${LABEL_SIZE.width / 2}" y="${baseline}" font-size="${fontSize}" font-weight="${isBold ? 'bold' : 'normal'}">${escapeUTF8(text)}</text>`,
  );
  return `<g transform="translate(${x} ${y})">
<rect width="${LABEL_SIZE.width}" height="${LABEL_SIZE.height}" rx="6"/>
<path d="${barsPath}"/>${texts.join('')}</g>`;
}
