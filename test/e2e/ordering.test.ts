import assert from 'node:assert/strict';
import { after, before, test, type TestContext } from 'node:test';

import type { Browser } from 'playwright-core';

import sampleCatalog from '../../dev/catalog.json';
import { AppPage } from '../browser/AppPage';
import { launchChromium } from '../browser/chromium';
import { startDevServer, type DevServer } from '../browser/devServer';
import { servePreview } from '../browser/preview';

let browser: Browser;
let preview: Awaited<ReturnType<typeof servePreview>>;
let server: DevServer;

before(async () => {
  preview = await servePreview();
  browser = await launchChromium();
  server = await startDevServer();
});

after(async () => {
  preview.stop();
  await browser?.close();
  await server?.stop();
});

/** Opens a fresh install that talks to the Go server and MySQL. */
async function openApp(context: TestContext) {
  const app = await AppPage.open(browser, preview.url, { apiUrl: server.url });
  context.after(() => app.close());
  await app.waitForText('Catalog up to date');
  return app;
}

async function pickHondaAccord(app: AppPage) {
  for (const name of ['2018', 'Honda', 'Accord', 'Show fitment']) {
    await app.press(name);
  }
}

test('three weights for a 2018 Honda Accord go out as an email with a CSV', async context => {
  const app = await openApp(context);
  await app.press('Make / Model / Year');
  await pickHondaAccord(app);
  await app.press('Alloy rim · FN', 'radio');
  for (const name of [
    'Add AZ-FN05',
    'Add AZ-FN10',
    'Add AZ-FN15',
    'Increase AZ-FN10',
  ]) {
    await app.press(name);
  }
  await app.openTab('OrderPadTab');
  await app.fill('Shop name', 'Northside Tire');
  await app.fill('Account number', '40217');
  await app.fill('PO reference', 'PO-1182');
  await app.fill('Send to', 'orders@example.com');

  await app.press('Send by email');
  await app.press('Open in mail app');

  const getMailText = (name: string) =>
    app.page.getByTestId(`mail-${name}`).textContent();
  assert.equal(await getMailText('recipient'), 'orders@example.com');
  assert.equal(
    await getMailText('subject'),
    'Wheel weight order – Northside Tire – PO-1182',
  );
  assert.deepEqual((await getMailText('body'))?.split('\n'), [
    'Shop name: Northside Tire',
    'Account number: 40217',
    'PO reference: PO-1182',
    'Recipient: orders@example.com',
    '',
    '1 × AZ-FN05 FN coated zinc clip-on, 5 g',
    '2 × AZ-FN10 FN coated zinc clip-on, 10 g',
    '1 × AZ-FN15 FN coated zinc clip-on, 15 g',
    '',
    'Total: 3 lines, 4 boxes',
    'All quantities are boxes.',
  ]);
  assert.deepEqual((await getMailText('csv-content'))?.split('\r\n'), [
    '\uFEFFpartNumber,name,quantity,note',
    'AZ-FN05,"FN coated zinc clip-on, 5 g",1,',
    'AZ-FN10,"FN coated zinc clip-on, 10 g",2,',
    'AZ-FN15,"FN coated zinc clip-on, 15 g",1,',
    '',
  ]);
  await app.press('Send');
  await app.press('Done');
  await app.waitForText('Your order pad is empty.');
});

test('a typed VIN shows the clip styles of its vehicle', async context => {
  const app = await openApp(context);
  await app.press('VIN');
  await app.fill('VIN', '1ftfw1e88-mf 000003');

  await app.press('Decode');

  await app.waitForText('2021 Ford F-150');
  await app.getControl('Alloy rim · MC', 'radio').waitFor();
  await app.getControl('Steel rim · T', 'radio').waitFor();
});

test('with no connection the saved guide finds the clip style', async context => {
  const app = await openApp(context);
  await app.page.context().setOffline(true);
  await app.press('Make / Model / Year');
  await app.waitForText('Vehicle lookup needs a connection');

  await app.press('Browse the saved fitment guide');
  await pickHondaAccord(app);

  await app.getControl('Alloy rim · FN', 'radio').waitFor();
});

test('a 40-line order can be sent again from history after a restart', async context => {
  const partNumbers = sampleCatalog.products
    .filter(({ active }) => active)
    .slice(0, 40)
    .map(({ partNumber }) => partNumber);
  const app = await openApp(context);
  await app.openTab('CatalogTab');
  for (const partNumber of partNumbers) {
    await app.fill('Part number, name or size', partNumber);
    await app.press(`Add ${partNumber}`);
  }
  await app.openTab('OrderPadTab');
  await app.press('Send by email');
  await app.fill('Send to', 'orders@example.com');
  for (const name of ['Send by email', 'Open in mail app', 'Send', 'Done']) {
    await app.press(name);
  }
  await app.page.reload();

  await app.openTab('OrderPadTab');
  for (const name of [
    'Order history',
    /40 lines/,
    'Copy to pad',
    'Send by email',
    'Open in mail app',
  ]) {
    await app.press(name);
  }

  const csv = await app.page.getByTestId('mail-csv-content').textContent();
  const actual = csv
    ?.trim()
    .split('\r\n')
    .slice(1)
    .map(row => row.split(',')[0]);
  assert.deepEqual(actual, partNumbers);
});
