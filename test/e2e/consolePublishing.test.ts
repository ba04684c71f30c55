import { test } from 'node:test';

import { setUpConsoleSuite } from '../browser/consoleSuite';
import { showAccordFitment } from '../browser/showAccordFitment';
import { createSpreadsheet } from '../browser/spreadsheets';

const { openConsole, openApp } = setUpConsoleSuite();

test('an import and a rule edit arrive in the open app', async context => {
  const app = await openApp(context);
  await app.waitForText('Catalog up to date');
  await showAccordFitment(app);
  await app.getControl('Alloy rim · FN', 'radio').waitFor();
  const editor = await openConsole(context, '/');

  await editor.importSpreadsheet(
    createSpreadsheet('Products', 'New parts.csv', [
      'partNumber,name,line,category,weight,unit,boxQty,rimTypes,clipStyleCode'.split(
        ',',
      ),
      ['AZ-HX05', 'HX clip-on', 'Apex', 'clip', 5, 'g', 25, 'alloy', 'HX'],
    ]),
  );
  await editor.openPath('/fitment?q=2018+accord');
  await editor.navigateBy('2018–2025 Honda Accord, alloy rims');
  await editor.getField('Clip style').selectOption('HX');
  await editor.navigateBy('Save changes');

  await app.getControl('Alloy rim · HX', 'radio').waitFor();
  await app.getControl('Add AZ-HX05').waitFor();
});
