import { prepareZXingModule } from 'barcode-detector';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/**
 * In a browser, expo-camera decodes with a WebAssembly module that it fetches
 * from a CDN. This points it at the copy in node_modules.
 */
export function prepareBarcodeDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
