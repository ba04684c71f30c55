import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { LabelSheet } from '../domain/labelSheet';

export interface LabelPrinter {
  print(sheet: LabelSheet): Promise<void>;
  share(sheet: LabelSheet): Promise<void>;
}

async function writePdf({ html, width, height }: LabelSheet): Promise<string> {
  const { uri } = await printToFileAsync({ html, width, height });
  return uri;
}

/** iOS rejects with this code when the user closes the print dialog. */
function isPrintCancelled(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'ERR_PRINT_INCOMPLETE'
  );
}

export const deviceLabelPrinter: LabelPrinter = {
  async print(sheet) {
    const uri = await writePdf(sheet);
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!isPrintCancelled(error)) {
        throw error;
      }
    }
  },
  async share(sheet) {
    await shareAsync(await writePdf(sheet), {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  },
};
