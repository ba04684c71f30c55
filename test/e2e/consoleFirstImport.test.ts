import { test } from 'node:test';

import { setUpConsoleSuite } from '../browser/consoleSuite';
import { showAccordFitment } from '../browser/showAccordFitment';
import { createPriceList, fitmentChart } from '../browser/spreadsheets';

const { openConsole, openApp } = setUpConsoleSuite({ isEmpty: true });

test('a first import into an empty database gives the app fitment and parts', async context => {
  const app = await openApp(context);
  await app.openTab('CatalogTab');
  await app.waitForText('The catalog is empty');
  const editor = await openConsole(context, '/');

  await editor.navigateBy(/^Name your company/);
  await editor.fill({
    'Company name': 'Northfield Weights',
    'First product line': 'Apex',
    'Second product line': 'Forge',
  });
  await editor.navigateBy('Save changes');
  await editor.importSpreadsheet(createPriceList(3000));
  await editor.waitForText('3,000 added');
  await editor.importSpreadsheet(fitmentChart);

  await app.openTab('FitmentTab');
  await showAccordFitment(app);
  await app.getControl('Alloy rim · FN', 'radio').waitFor();
  await app.getControl('Add FN1-05').waitFor();
});
