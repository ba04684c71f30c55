import type { AppPage } from './AppPage';

/** Goes from the Fitment tab's first screen to the result for a 2018 Honda Accord. */
export async function showAccordFitment(app: AppPage) {
  await app.press('Make / Model / Year');
  for (const name of ['2018', 'Honda', 'Accord', 'Show fitment']) {
    await app.press(name);
  }
}
