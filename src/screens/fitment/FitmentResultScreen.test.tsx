import { act, screen } from '@testing-library/react-native';

import { createFakeCatalogApi } from '../../../test/fakes/fakeCatalogApi';
import {
  chooseOption,
  decodeVin,
  listOfferedParts,
  sampleVins,
} from '../../../test/fitmentActions';
import { buildRule } from '../../../test/fitmentFixtures';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';

async function openAccord(settings = {}) {
  const app = await renderApp({ settings: { unit: 'g', ...settings } });
  await decodeVin(sampleVins.accord);
  await screen.findByText('AZ-FN05');
  return app;
}

const enterReading = (text: string) => fillField(/^Balancer reading/, text);

test('the other rim replaces the clip style and the products', async () => {
  await openAccord();
  await chooseOption('Steel rim · P');

  expect(await screen.findByText('AZ-P025')).toBeOnTheScreen();
  expect(screen.getByText('Tape not recommended')).toBeOnTheScreen();
  expect(screen.queryByText(/-FN/)).toBeNull();
});

test('Add puts the product on the pad', async () => {
  await openAccord();
  await pressButton('Add AZ-FN05');

  expect(
    await screen.findByRole('button', { name: 'Quantity of AZ-FN05: 1' }),
  ).toBeOnTheScreen();
});

test('a rule published while the result is open replaces it', async () => {
  const { catalogApi } = await openAccord();
  const rule = {
    id: 'honda-accord-2018-alloy',
    make: 'Honda',
    model: 'Accord',
  };
  await act(async () =>
    catalogApi.publish({ fitmentRules: [buildRule(rule)] }),
  );

  expect(await screen.findByText('AZ-MC025')).toBeOnTheScreen();
  expect(screen.queryByText(/-FN/)).toBeNull();
});

test('a list of trims shows no product until one is chosen', async () => {
  await renderApp();
  await decodeVin(sampleVins.camryOfUnknownTrim);
  await screen.findByText('Choose the trim to see alloy rim weights');

  expect(listOfferedParts()).toEqual([]);
});

test.each([
  ['XSE', 'AZ-IAW05'],
  ['Other trim', 'AZ-FN05'],
])('choosing %s lists %s', async (trim, expected) => {
  await renderApp();
  await decodeVin(sampleVins.camryOfUnknownTrim);
  await pressButton(trim);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a vehicle without rules lists only universal adhesives', async () => {
  await renderApp();
  await decodeVin(sampleVins.withoutRules);
  await screen.findByText('No specific fitment found');

  expect(await screen.findByText('AZ-ST05G')).toBeOnTheScreen();
  expect(screen.queryByText(/Clip-on weights|AZ-BK/)).toBeNull();
});

test('a catalog that was never downloaded is not "no fitment"', async () => {
  await renderApp({
    catalogApi: createFakeCatalogApi({ isUnreachable: true }),
  });
  await decodeVin(sampleVins.accord);

  expect(await screen.findByText(/isn't downloaded yet/)).toBeOnTheScreen();
  expect(screen.queryByText('No specific fitment found')).toBeNull();
});

test('a lead-free shop sees no lead, and how much was hidden', async () => {
  await openAccord({ leadFreeOnly: true });
  await chooseOption('Steel rim · P');
  await enterReading('1 oz');

  expect(listOfferedParts()).toEqual(['AZ-P100', 'FS-P100']);
  expect(screen.getByText('8 lead products hidden')).toBeOnTheScreen();
});

describe('a balancer reading', () => {
  function getProductRow(partNumber: string) {
    return screen.getByRole('button', { name: new RegExp(`, ${partNumber}$`) });
  }

  test.each([
    ['25', 'Clip', ['25 g, Clip-on · exact']],
    ['27', 'Clip', ['25 g, Clip-on · 2 g under', '30 g, Clip-on · 3 g over']],
    ['20', 'Tape', ['2 × 10 g, Tape · exact', '4 × 5 g, Tape · exact']],
  ])(
    'of %s in %s mode is answered under the field',
    async (reading, mode, expected) => {
      await openAccord();
      await enterReading(reading);
      await chooseOption(mode);

      const actual = screen
        .getAllByLabelText(/, (Clip-on|Tape) · /)
        .map(answer => answer.props['aria-label'].replace(/\s/g, ' '));
      expect(actual).toEqual(expected);
    },
  );

  test('in clip mode lists the exact size', async () => {
    await openAccord();
    await enterReading('25');

    expect(listOfferedParts()).toEqual(['AZ-FN25', 'FS-FN25']);
    expect(screen.getAllByText('exact')).toHaveLength(2);
  });

  test('between two sizes lists both with their differences', async () => {
    await openAccord();
    await enterReading('27');

    expect(getProductRow('AZ-FN25')).toHaveTextContent(/2 g under$/);
    expect(getProductRow('AZ-FN30')).toHaveTextContent(/3 g over$/);
  });

  test('in tape mode gives segments and no clips', async () => {
    await openAccord();
    await enterReading('36g');
    await chooseOption('Tape');

    expect(getProductRow('AZ-ST05G')).toHaveTextContent(
      /7 segments, 1 g under$/,
    );
    expect(screen.queryByText('Clip-on weights')).toBeNull();
  });

  test('in tape mode is not answered with clips when a rim has no tape', async () => {
    await openAccord();
    await enterReading('25');
    await chooseOption('Tape');
    await chooseOption('Steel rim · P');

    expect(screen.getByText(/^No adhesive weights listed/)).toBeOnTheScreen();
    expect(listOfferedParts()).toEqual([]);
  });

  test('that is not a weight says what to enter', async () => {
    await openAccord();
    await enterReading('-5');

    expect(screen.getByText(/^Enter a weight/)).toBeOnTheScreen();
  });
});
