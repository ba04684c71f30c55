import type { ConsolePage } from '../../browser/ConsolePage';
import { testLogin } from '../../browser/devServer';
import {
  createPriceList,
  createSpreadsheet,
  fitmentChart,
} from '../../browser/spreadsheets';

type Capture = (stateName: string) => Promise<void>;

/** One walk through the console. The scenes of a list share a database and run in order. */
export interface ConsoleScene {
  name: string;
  run(editor: ConsolePage, capture: Capture): Promise<void>;
}

const listNames = [
  'products',
  'fitment',
  'clip-styles',
  'articles',
  'policies',
  'contacts',
  'history',
];
const accordRulePath = '/fitment/edit?id=honda-accord-2018-alloy';

async function capturePages(
  editor: ConsolePage,
  capture: Capture,
  pathByState: Record<string, string>,
) {
  for (const [stateName, path] of Object.entries(pathByState)) {
    await editor.openPath(path);
    await editor.page.waitForLoadState('networkidle');
    await capture(stateName);
  }
}

async function captureLists(editor: ConsolePage, capture: Capture) {
  await editor.signIn();
  await capture('overview');
  for (const name of listNames) {
    await editor.openPath(`/${name}`);
    await capture(name);
  }
}

async function captureSignIn(editor: ConsolePage, capture: Capture) {
  await editor.openPath('/sign-in');
  await capture('blank');
  await editor.fill({ Email: testLogin.email, Password: 'incorrect' });
  await editor.navigateBy('Sign in');
  await capture('refused');
  await editor.navigateBy('Forgot your password?');
  await capture('forgot-password');
  await editor.fill({ Email: testLogin.email });
  await editor.navigateBy('Email me a link');
  await capture('link-sent');
  await editor.openEmailedLink(testLogin.email);
  await editor.waitForHeading('Choose a new password');
  await capture('new-password');
  await editor.openPath('/invitation');
  await capture('paste-link');
  await editor.fill({ 'Link from your email': '#expired' });
  await editor.navigateBy('Continue');
  await capture('link-expired');
}

async function captureFirstImport(editor: ConsolePage, capture: Capture) {
  await editor.signIn();
  await editor.openPath('/import');
  await capture('form');
  await editor.uploadSpreadsheet(createPriceList(3000));
  await editor.waitForHeading('Fix the file first');
  await capture('many-problems');
  await editor.openPath('/manufacturer');
  await editor.fill({
    'Company name': 'Northfield Weights',
    'First product line': 'Apex',
    'Second product line': 'Forge',
  });
  await editor.navigateBy('Save changes');
  await capture('manufacturer');
  await editor.uploadSpreadsheet(createPriceList(3000));
  await editor.waitForHeading('Review the import');
  await capture('preview');
  await editor.confirmImport();
  await capture('complete');
  await editor.importSpreadsheet(fitmentChart);
  await capturePages(editor, capture, {
    overview: '/',
    'clip-styles': '/clip-styles',
  });

  // Only a file that takes over a second has a progress page.
  await editor.uploadSpreadsheet(createPriceList(120_000));
  await editor.page.evaluate(() => window.stop());
  await editor.waitForHeading('Checking the file');
  await capture('progress');
}

async function captureImportUpdate(editor: ConsolePage, capture: Capture) {
  const header = ['partNumber', 'boxQty', 'barcodes', 'active'];
  await editor.signIn();
  await editor.uploadSpreadsheet(
    createSpreadsheet('Products', 'Spring update.csv', [
      header,
      ['AZ-MC050', 50, '1.23457E+11', 'yes'],
      ['AZ-MC075', 'a dozen', '40000000129', 'yes'],
      ['AZ-MC100', 25, '040000000128', 'maybe'],
      ['az-mc050', 25, '', 'no'],
    ]),
  );
  await editor.waitForHeading('Fix the file first');
  await capture('problems');
  await editor.uploadSpreadsheet(
    createSpreadsheet('Products', 'Spring update.csv', [
      ['partNumber', 'boxQty', 'active'],
      ['AZ-MC050', 50, 'yes'],
      ['AZ-MC075', 50, 'no'],
      ['AZ-MC100', 25, 'no'],
      ['AZ-MC125', 25, 'yes'],
    ]),
  );
  await editor.waitForHeading('Review the import');
  await capture('changes');
}

async function captureForms(editor: ConsolePage, capture: Capture) {
  await editor.signIn();
  await capturePages(editor, capture, {
    product: '/products/edit?id=az-mc125',
    'clip-style': '/clip-styles/edit?id=MC',
    article: '/articles/edit?id=installing-clip-on-weights',
    contact: '/contacts/edit?id=order-desk',
    password: '/password',
  });
  for (const name of ['products', 'fitment', 'articles']) {
    await editor.openPath(`/${name}/new`);
    await editor.navigateBy(/^Add (product|fitment rule|article)$/);
    await capture(`${name}-errors`);
  }
  await editor.openPath(accordRulePath);
  await editor.fill({ 'Specific products': 'FN zinc' });
  await editor.waitForText('Keep typing');
  await capture('rule-picker');
  await editor.page.context().setOffline(true);
  await editor.getControl('Save changes').click();
  await editor.waitForText('Not saved yet');
  await capture('offline');
}

async function captureConflict(editor: ConsolePage, capture: Capture) {
  await editor.signIn();
  await editor.openPath(accordRulePath);
  const otherTab = await editor.page.context().newPage();
  await otherTab.goto(editor.page.url());
  await otherTab.getByLabel('Last year').fill('2024');
  await otherTab.getByLabel('Note for technicians').fill('Gauge the flange.');
  await otherTab.getByRole('button', { name: 'Save changes' }).click();
  await otherTab.getByText('Your changes were saved').waitFor();
  await otherTab.close();
  await editor.fill({ 'Note for technicians': 'Use coated clips only.' });
  await editor.navigateBy('Save changes');
  await capture('changed');
  await editor.navigateBy('Save changes');
  await capture('saved');
}

async function captureOtherPages(editor: ConsolePage, capture: Capture) {
  await editor.signIn();
  await capturePages(editor, capture, {
    'no-results': '/products?q=sprocket',
    'vehicle-check': '/fitment/check?year=2018&make=Toyota&model=Camry',
    'vehicle-check-blank': '/fitment/check',
    'vehicle-check-no-rule': '/fitment/check?year=2020&make=Tesla&model=3',
    delete: '/contacts/delete?id=order-desk',
    'delete-in-use': '/clip-styles/delete?id=MC',
    'not-found': '/products/edit?id=unknown',
  });
}

async function captureEditors(editor: ConsolePage, capture: Capture) {
  await editor.signIn();
  await editor.openPath('/editors');
  for (const email of ['former@example.com', 'colleague@example.com']) {
    await editor.fill({ 'Invite an editor by email': email });
    await editor.navigateBy('Send invitation');
  }
  await editor.navigateBy('Deactivate former@example.com');
  await capture('list');
  await editor.page.context().clearCookies();
  await editor.navigateBy('Send invitation');
  await capture('session-ended');
  await editor.openEmailedLink('colleague@example.com');
  await editor.waitForHeading('Welcome to Rimwise');
  await capture('invitation');
}

export const emptyCatalogScenes: ConsoleScene[] = [
  { name: 'sign-in', run: captureSignIn },
  { name: 'empty', run: captureLists },
  { name: 'first-import', run: captureFirstImport },
];

export const sampleCatalogScenes: ConsoleScene[] = [
  { name: 'filled', run: captureLists },
  { name: 'import', run: captureImportUpdate },
  { name: 'form', run: captureForms },
  { name: 'conflict', run: captureConflict },
  { name: 'page', run: captureOtherPages },
  { name: 'editors', run: captureEditors },
];
