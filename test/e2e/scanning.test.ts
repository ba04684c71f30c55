import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test, type TestContext } from 'node:test';

import { AppPage } from '../browser/AppPage';
import { createBarcodeVideo } from '../browser/barcodeVideo';
import { launchChromium } from '../browser/chromium';
import { servePreview } from '../browser/preview';

let preview: Awaited<ReturnType<typeof servePreview>>;

before(async () => {
  preview = await servePreview();
});
after(() => preview.stop());

/** Opens the app, with no outside network, on a camera that shows one barcode. */
async function openAppWithBarcode(
  context: TestContext,
  symbology: string,
  text: string,
) {
  const directory = await mkdtemp(path.join(tmpdir(), 'rimwise-video-'));
  const videoPath = path.join(directory, 'barcode.y4m');
  await writeFile(videoPath, createBarcodeVideo(symbology, text));
  const browser = await launchChromium([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${videoPath}`,
  ]);
  context.after(async () => {
    await browser.close();
    await rm(directory, { recursive: true });
  });
  return AppPage.open(browser, preview.url, { permissions: ['camera'] });
}

const productCases = [
  { symbology: 'ean13', text: '2100000001255', expected: 'AZ-MC125' },
  { symbology: 'upca', text: '040000100027', expected: 'AZ-MC050' },
  { symbology: 'code128', text: 'AZ-FN25', expected: 'AZ-FN25' },
];

for (const { symbology, text, expected } of productCases) {
  test(`${symbology} video adds a pad line`, async context => {
    const app = await openAppWithBarcode(context, symbology, text);
    await app.openTab('CatalogTab');
    await app.press('Scan a barcode');
    await app.waitForText('Just scanned');
    await app.press('Done');
    await app.openTab('OrderPadTab');
    await app.waitForText('Clear pad');

    const actual = await app
      .getControl(/^Increase /)
      .getAttribute('aria-label');
    assert.equal(actual, `Increase ${expected}`);
  });
}

const vinCases = [
  {
    symbology: 'code39',
    text: 'IJHLRD77854C000101',
    expected: 'JHLRD77854C000101',
  },
  {
    symbology: 'datamatrix',
    text: '1GNKVGKD0HJ000303,2017,CV14526,03,16,17,AG5 AH5',
    expected: '1GNKVGKD0HJ000303',
  },
];

for (const { symbology, text, expected } of vinCases) {
  test(`${symbology} video fills the VIN field`, async context => {
    const app = await openAppWithBarcode(context, symbology, text);
    await app.press('VIN');
    await app.press('Scan');
    await app.waitForText('17 / 17');

    const actual = await app.getControl('VIN', 'textbox').inputValue();
    assert.equal(actual, expected);
  });
}
