import { buildRule } from '../../../test/fitmentFixtures';
import { openSyncedCatalog } from '../../../test/openSyncedCatalog';
import {
  getFitmentResult,
  listClipStyleModels,
  listRuleMakes,
  listRuleModels,
  listRuleYears,
} from './fitmentRepository';

describe('getFitmentResult', () => {
  async function listSeries(year: number, make: string, model: string) {
    const database = await openSyncedCatalog();
    const result = await getFitmentResult(database, { year, make, model });
    const { steel, alloy } = result.productsByRim;
    return [steel, alloy].map(products =>
      [...new Set(products.map(product => product.series))].sort(),
    );
  }

  test("finds each rim's clips however the vehicle is spelled", async () => {
    expect(await listSeries(2021, 'FORD', 'f150')).toEqual([
      ['T coated steel', 'T coated zinc', 'T uncoated lead'],
      ['MC coated steel', 'MC coated zinc'],
    ]);
  });

  test('a rule for any rim keeps steel-only clips off alloy rims', async () => {
    const [, actual] = await listSeries(2020, 'Ford', 'Transit');
    expect(actual).toEqual(['T coated steel', 'T coated zinc']);
  });

  test('a rule with a product list gives only those products', async () => {
    expect(await listSeries(2020, 'BMW', 'X3')).toEqual([
      [],
      [
        'Black zinc adhesive strip',
        'Low-profile steel strip',
        'Zinc adhesive strip',
      ],
    ]);
  });
});

describe('the saved guide', () => {
  const openCatalog = () =>
    openSyncedCatalog({
      fitmentRules: [
        buildRule({ id: '1', yearFrom: 2018, yearTo: 2019 }),
        buildRule({ id: '2', model: 'F150', yearFrom: 2018, yearTo: 2018 }),
        buildRule({ id: '3', model: 'Escape', yearFrom: 2019, yearTo: 2020 }),
        buildRule({
          id: '4',
          make: 'Audi',
          model: 'A4',
          yearFrom: 2010,
          yearTo: 2010,
          clipStyleCode: 'EN',
        }),
      ],
    });

  test('lists only the years that rules cover, newest first', async () => {
    const actual = await listRuleYears(await openCatalog());
    expect(actual).toEqual([2020, 2019, 2018, 2010]);
  });

  test('lists the makes of one year', async () => {
    expect(await listRuleMakes(await openCatalog(), 2010)).toEqual(['Audi']);
  });

  test('lists a model with two spellings once', async () => {
    const actual = await listRuleModels(await openCatalog(), 2018, 'FORD');
    expect(actual).toEqual([expect.stringMatching(/^F-?150$/)]);
  });

  test('lists the models of a clip style by make', async () => {
    const actual = await listClipStyleModels(await openCatalog(), 'EN');
    expect(actual).toEqual([{ make: 'Audi', models: ['A4'] }]);
  });
});
