import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import type { Locator } from 'playwright-core';

import { devDirectory } from '../../dev/tools/paths';
import type { ConsolePage } from '../browser/ConsolePage';
import { setUpConsoleSuite } from '../browser/consoleSuite';

const { openConsole, openSignedOutConsole } = setUpConsoleSuite();

const picturePath = path.join(
  devDirectory,
  'public/images/installing-clip-on-weights.png',
);
const uploadedImagePath = /^\/images\/[0-9a-f]{64}$/;

function getPreview(editor: ConsolePage): Locator {
  return editor.page.getByLabel('Preview at phone width');
}

/** Rejects unless the browser can load and decode `image`. */
async function getLoadedImagePath(image: Locator): Promise<string> {
  return image.evaluate(async (element: HTMLImageElement) => {
    await element.decode();
    return new URL(element.src).pathname;
  });
}

test('the keyboard picks a product for a rule', async context => {
  const editor = await openConsole(
    context,
    '/fitment/edit?id=honda-accord-2018-alloy',
  );
  const { page } = editor;

  await editor.getField('Specific products').pressSequentially('az-fn25');
  await page.keyboard.press('Enter');
  await page.locator('[type=checkbox]:focus').waitFor();
  await page.keyboard.press('Enter');
  await editor.navigateBy('Save changes');

  const actual = await page.locator('.rule-products strong').allTextContents();
  assert.deepEqual(actual, ['AZ-FN25']);
});

test('the article preview shows the formatting that a button applies', async context => {
  const editor = await openConsole(context, '/articles/new');
  await editor.fill({ Text: 'Degrease first ' });
  await editor.getField('Text').selectText();

  await editor.getControl('Bold').click();

  const actual = await getPreview(editor).locator('strong').textContent();
  assert.equal(actual, 'Degrease first');
});

test('a picture uploaded into an article shows in its preview', async context => {
  const editor = await openConsole(context, '/articles/new');

  await editor.getField('Picture').setInputFiles(picturePath);

  const actual = await getLoadedImagePath(getPreview(editor).locator('img'));
  assert.match(actual, uploadedImagePath);
});

test('a saved product serves its uploaded picture from /images', async context => {
  const editor = await openConsole(context, '/products/edit?id=az-mc050');
  const picture = editor.page.getByAltText('Current picture');

  await editor.getField('Upload picture').setInputFiles(picturePath);
  await picture.waitFor();
  await editor.navigateBy('Save changes');

  assert.match(await getLoadedImagePath(picture), uploadedImagePath);
});

test('a file that is not a picture is refused beside the upload button', async context => {
  const editor = await openConsole(context, '/products/edit?id=az-mc075');

  await editor.getField('Upload picture').setInputFiles({
    name: 'notes.png',
    mimeType: 'image/png',
    buffer: Buffer.from('Plain text'),
  });

  await editor.waitForText('Choose a JPEG, PNG or WebP picture.');
});

test('a save without a connection keeps the form for a retry', async context => {
  const editor = await openConsole(context, '/contacts/edit?id=order-desk');
  await editor.fill({ Region: 'Great Lakes' });
  await editor.page.context().setOffline(true);
  await editor.getControl('Save changes').click();
  await editor.waitForText('The server can’t be reached');

  await editor.page.context().setOffline(false);
  await editor.navigateBy('Save changes');

  await editor.waitForText('Your changes were saved');
});

test('leaving a form with unsaved changes asks first', async context => {
  const editor = await openConsole(context, '/contacts/new');
  await editor.fill({ Role: 'Export sales' });
  const dialogTypes: string[] = [];
  editor.page.on('dialog', dialog => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });

  await editor.navigateBy('Cancel');

  assert.deepEqual(dialogTypes, ['beforeunload']);
});

test('the link back to a list keeps its search', async context => {
  const editor = await openConsole(context, '/products?q=hammer');
  await editor.navigateBy('FS-HAMMER');

  await editor.navigateBy('Cancel');

  assert.equal(await editor.page.getByRole('searchbox').inputValue(), 'hammer');
});

test('the link in an invitation email lets a colleague sign in', async context => {
  const email = 'colleague@example.com';
  const password = 'flange gauge hammer';
  const editor = await openConsole(context, '/editors');
  await editor.fill({ 'Invite an editor by email': email });
  await editor.navigateBy('Send invitation');
  const colleague = await openSignedOutConsole(context);

  await colleague.openEmailedLink(email);
  await colleague.fill({
    'New password': password,
    'Repeat new password': password,
  });
  await colleague.navigateBy('Save password and sign in');

  const actual = await colleague.page
    .locator('.sidebar-account strong')
    .textContent();
  assert.equal(actual, email);
});
