import bwipjs from 'bwip-js/node';

const WIDTH = 1280;
const HEIGHT = 720;
const LINEAR_MODULE_SIZE = 3;
const MATRIX_MODULE_SIZE = 12;
const BAR_HEIGHT_IN_MODULES = 80;
const BLACK = 16;
const WHITE = 235;
const NEUTRAL_CHROMA = 128;

/** Returns the rows of a symbol; `true` is a dark module. */
function encodeModules(symbology: string, text: string) {
  const [symbol] = bwipjs.raw({ bcid: symbology, text });
  if (!symbol) {
    throw new Error(`bwip-js returned no ${symbology} symbol for ${text}`);
  }
  if ('sbs' in symbol) {
    const row = symbol.sbs.flatMap((width, index) =>
      Array<boolean>(width).fill(index % 2 === 0),
    );
    const rows = Array<boolean[]>(BAR_HEIGHT_IN_MODULES).fill(row);
    return { rows, moduleSize: LINEAR_MODULE_SIZE };
  }
  const { pixs, pixx, pixy } = symbol;
  const rows = Array.from({ length: pixy }, (_, y) =>
    pixs.slice(y * pixx, (y + 1) * pixx).map(Boolean),
  );
  return { rows, moduleSize: MATRIX_MODULE_SIZE };
}

/** A one-frame Y4M video of a centred barcode, which Chromium's fake camera loops. */
export function createBarcodeVideo(symbology: string, text: string): Buffer {
  const { rows, moduleSize } = encodeModules(symbology, text);
  const left = Math.floor((WIDTH - (rows[0]?.length ?? 0) * moduleSize) / 2);
  const top = Math.floor((HEIGHT - rows.length * moduleSize) / 2);
  const luma = Buffer.alloc(WIDTH * HEIGHT).map((_, index) => {
    const row = Math.floor((Math.floor(index / WIDTH) - top) / moduleSize);
    const column = Math.floor(((index % WIDTH) - left) / moduleSize);
    return rows[row]?.[column] ? BLACK : WHITE;
  });
  return Buffer.concat([
    Buffer.from(
      `YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`,
    ),
    luma,
    Buffer.alloc((WIDTH * HEIGHT) / 2, NEUTRAL_CHROMA),
  ]);
}
