import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, test } from 'node:test';

import type { Browser } from 'playwright-core';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { listBinLabels } from '../../src/database/catalog/binLabelRepository';
import { findProductByCode } from '../../src/database/catalog/productRepository';
import type { Database } from '../../src/database/Database';
import { buildLabelSheet, type LabelSheet } from '../../src/domain/labelSheet';
import { launchChromium } from '../browser/chromium';
import { sampleSnapshot } from '../fakes/fakeCatalogApi';
import { openSyncedCatalog } from '../openSyncedCatalog';

const pixelsPerPoint = 96 / 72;

let browser: Browser;
let database: Database;

before(async () => {
  const wasm = readFileSync(
    require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
  );
  prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(wasm).buffer },
  });
  browser = await launchChromium();
  database = await openSyncedCatalog();
});

after(() => browser.close());

async function renderSheet({ html, width, height }: LabelSheet) {
  const page = await browser.newPage({
    viewport: {
      width: Math.round(width * pixelsPerPoint),
      height: Math.round(height * pixelsPerPoint),
    },
    deviceScaleFactor: 2,
  });
  await page.setContent(html);
  return page;
}

for (const paperSize of ['letter', 'a4'] as const) {
  test(`each label on ${paperSize} paper decodes to its product`, async () => {
    const expected = [
      'az-fn25',
      'az-gauge',
      'az-mc125',
      'fs-rack96',
      'fs-st025',
    ];
    const page = await renderSheet(
      buildLabelSheet(await listBinLabels(database, expected), paperSize),
    );

    const barcodes = await readBarcodes(await page.screenshot(), {
      formats: ['Code128'],
    });

    const products = await Promise.all(
      barcodes.map(({ text }) => findProductByCode(database, text)),
    );
    assert.deepEqual(products.map(product => product?.id).sort(), expected);
  });

  test(`20 labels fill exactly two ${paperSize} pages`, async () => {
    const productIds = sampleSnapshot.products
      .filter(({ active }) => active)
      .slice(0, 20)
      .map(({ id }) => id);
    const page = await renderSheet(
      buildLabelSheet(await listBinLabels(database, productIds), paperSize),
    );

    const pdf = await page.pdf({ preferCSSPageSize: true });

    assert.equal(pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length, 2);
  });
}

test("markup in a product's name prints as text", async () => {
  const [label] = await listBinLabels(database, ['az-mc125']);
  assert.ok(label);
  const name = '</text><script>&amp;';

  const page = await renderSheet(
    buildLabelSheet([{ ...label, product: { ...label.product, name } }], 'a4'),
  );

  assert.deepEqual(await page.locator('text').allTextContents(), [
    'MC 1.25 oz',
    name,
    'AZ-MC125',
  ]);
});
