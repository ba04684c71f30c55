import type { LabelSheet } from '../../src/domain/labelSheet';
import type { LabelPrinter } from '../../src/services/labelPrinter';

async function openSheet({ html }: LabelSheet) {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

/** Opens the sheet in a new tab, which the browser can print or save as a PDF. */
export const previewLabelPrinter: LabelPrinter = {
  print: openSheet,
  share: openSheet,
};
