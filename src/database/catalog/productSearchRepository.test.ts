import fc from 'fast-check';

import { getSampleProduct } from '../../../test/catalogFixtures';
import { sampleSnapshot } from '../../../test/fakes/fakeCatalogApi';
import { openSyncedCatalog } from '../../../test/openSyncedCatalog';
import type { Product } from '../../domain/catalog';
import type { ProductSearch } from '../../domain/searchQuery';
import type { Database } from '../Database';
import { searchProducts } from './productSearchRepository';

const seeded = { seed: 20260105, numRuns: 300 };
const emptySearch = { text: '', filters: {}, leadFreeOnly: false };
const activeProducts = sampleSnapshot.products.filter(({ active }) => active);
let sampleDatabase: Database;

beforeAll(async () => {
  sampleDatabase = await openSyncedCatalog();
});

/** Returns the part numbers on all pages. */
async function findPartNumbers(
  search: Partial<ProductSearch>,
  database = sampleDatabase,
): Promise<string[]> {
  const partNumbers: string[] = [];
  for (let pageIndex = 0; ; pageIndex++) {
    const page = await searchProducts(
      database,
      { ...emptySearch, ...search },
      pageIndex,
    );
    if (page.products.length === 0) {
      return partNumbers;
    }
    partNumbers.push(...page.products.map(product => product.partNumber));
  }
}

function listExpected(predicate: (product: Product) => unknown): string[] {
  return activeProducts
    .filter(predicate)
    .map(({ partNumber }) => partNumber)
    .sort();
}

describe('typed text', () => {
  const mc125 = ['FS-MC125', 'AZ-MC125'];

  test.each([
    ['az-mc125', ['AZ-MC125']],
    ['AZMC125', ['AZ-MC125']],
    ['az mc125', ['AZ-MC125']],
    ['z-mc12', ['AZ-MC125']],
    ['mc125', mc125],
    ['040000000129', ['AZ-MC125']],
    ['2100000001255', ['AZ-MC125']],
    ['0 40000 00012 9', ['AZ-MC125']],
    ['mc 1.25', mc125],
    ['mc 1.2', mc125],
    ['mc 1,25', mc125],
    ['1.25oz mc', mc125],
    ['mc 1¼', mc125],
    ['fn 25g', ['FS-FN25', 'AZ-FN25']],
    ['fn 5 g', ['FS-FN05', 'AZ-FN05']],
    ['fn25g', ['FS-FN25', 'AZ-FN25']],
    ['fn-25g', ['FS-FN25', 'AZ-FN25']],
    ['fn 25 gm', ['FS-FN25', 'AZ-FN25']],
    ['fn 25 gra', ['FS-FN25', 'AZ-FN25']],
    ['apex fn5', ['AZ-FN05', 'AZ-FN50', 'AZ-FN55']],
    ['apex mc 2', ['AZ-MC200', 'AZ-MC225', 'AZ-MC250', 'AZ-MC275']],
    ['mc-1.25oz', mc125],
    ['mc1.25 oz', mc125],
    ['mc1¼', mc125],
    ['mc 1.25 oun', mc125],
    ['mc style clips 1.25', mc125],
    ['type mc 1.25 clip-ons', mc125],
    ['pn AZ-MC125', ['AZ-MC125']],
    ['gauges', ['AZ-GAUGE']],
    ['wheel weight hammers', ['AZ-HAMMER']],
    ['apex mc 1.25', ['AZ-MC125']],
    ['p 1 oz zinc', ['AZ-P100']],
    ['póster guía', ['AZ-CHART']],
    ['poster guia', ['AZ-CHART']],
    ['rím gáuge', ['AZ-GAUGE']],
    ['soft tip', ['AZ-HAMMER']],
    ['"az-mc125"', ['AZ-MC125']],
    ['mc -1.25*', mc125],
    ['AND', ['FS-RACK96']],
    ['mc OR fn', []],
    ['mc NOT zinc', []],
    ['%', []],
    ['*', []],
    ['"', []],
    ['-', []],
  ])('%j finds %j', async (text, expected) => {
    expect(await findPartNumbers({ text })).toEqual(expected);
  });

  test('"1 1/4 oz" finds every 1.25 oz weight', async () => {
    const actual = await findPartNumbers({ text: '1 1/4 oz' });
    expect(actual.sort()).toEqual(
      listExpected(({ name }) => name.endsWith(' 1.25 oz')),
    );
  });

  test.each(['tape', 'stick-on', 'stick on', 'adhesivo'])(
    '%j lists all adhesive weights first',
    async text => {
      const expected = listExpected(({ category }) => category === 'adhesive');
      const actual = await findPartNumbers({ text });
      expect(actual.slice(0, expected.length).sort()).toEqual(expected);
    },
  );

  test.each([
    ['1 oz for alloy wheels', 'alloy'],
    ['aluminum 1 oz', 'alloy'],
    ['1 oz steel rim', 'steel'],
    ['1 oz para rin de acero', 'steel'],
  ] as const)(
    '%j finds the 1 oz weights for %s rims',
    async (text, rimType) => {
      expect(await findPartNumbers({ text })).toEqual(
        await findPartNumbers({ text: '1 oz', filters: { rimType } }),
      );
    },
  );

  test.each(['lead-free', 'lead free', 'non-lead', 'sin plomo'])(
    '%j finds zinc and steel and no lead',
    async phrase => {
      const actual = await findPartNumbers({ text: `${phrase} p 1 oz` });
      expect(actual).toEqual(['FS-P100', 'AZ-P100']);
    },
  );

  test.each(['P', 'T'])(
    'the letter %s finds only that clip style',
    async code => {
      const actual = await findPartNumbers({ text: code.toLowerCase() });
      expect(actual.sort()).toEqual(
        listExpected(product => product.clipStyleCode === code),
      );
    },
  );

  test('an inactive product is not found by its part number', async () => {
    expect(await findPartNumbers({ text: 'AZ-AW300' })).toEqual([]);
  });

  test('any text gives a count that equals the listed products', async () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 8 }),
      fc.string({
        unit: fc.constantFrom(...'"*%-+^:#(){}.,/ 125mct', 'AND', 'NEAR'),
      }),
    );
    await fc.assert(
      fc.asyncProperty(text, async input => {
        const page = await searchProducts(sampleDatabase, {
          ...emptySearch,
          text: input,
        });
        expect(await findPartNumbers({ text: input })).toHaveLength(
          page.totalCount,
        );
      }),
      seeded,
    );
  });

  test('any four or more consecutive characters of a part number find it', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...activeProducts),
        fc.nat(),
        async ({ partNumber }, offset) => {
          const text = partNumber
            .slice(offset % (partNumber.length - 3))
            .slice(0, 4 + (offset % 5));
          expect(await findPartNumbers({ text })).toContain(partNumber);
        },
      ),
      seeded,
    );
  });
});

describe('order', () => {
  test('sizes sort numerically', async () => {
    const actual = await findPartNumbers({ text: 'fn zinc' });
    expect(actual.slice(0, 3)).toEqual(['AZ-FN05', 'AZ-FN10', 'AZ-FN15']);
  });

  test('an exact part number precedes the longer ones that contain it', async () => {
    const product = getSampleProduct('AZ-MC125');
    const database = await openSyncedCatalog({
      products: [
        product,
        {
          ...product,
          id: 'tool',
          partNumber: 'MC-12',
          category: 'tool',
          barcodes: [],
        },
      ],
    });
    expect(await findPartNumbers({ text: 'mc12' }, database)).toEqual([
      'MC-12',
      'AZ-MC125',
    ]);
  });

  test('a page holds 20 products and the count covers all pages', async () => {
    const page = await searchProducts(sampleDatabase, emptySearch);
    expect([page.products.length, page.totalCount]).toEqual([
      20,
      activeProducts.length,
    ]);
  });
});

describe('filters', () => {
  test('any combination lists exactly the products that pass it', async () => {
    const filters = fc.record(
      {
        line: fc.constantFrom('lineA', 'lineB'),
        category: fc.constantFrom('clip', 'adhesive', 'tool', 'other'),
        rimType: fc.constantFrom('steel', 'alloy'),
        clipStyleCode: fc.constantFrom('MC', 'P', 'T'),
        material: fc.constantFrom('zinc', 'steel', 'lead'),
      },
      { requiredKeys: [] },
    );
    await fc.assert(
      fc.asyncProperty(filters, async ({ rimType, ...fields }) => {
        const expected = listExpected(
          product =>
            Object.entries(fields).every(
              ([name, value]) => product[name as keyof Product] === value,
            ) &&
            (!rimType ||
              product.rimTypes.some(
                type => type === rimType || type === 'any',
              )),
        );
        const actual = await findPartNumbers({
          filters: { ...fields, rimType },
        });
        expect(actual.sort()).toEqual(expected);
      }),
      seeded,
    );
  });

  test('leadFreeOnly hides lead products and counts them', async () => {
    const page = await searchProducts(sampleDatabase, {
      text: 'p 1 oz',
      filters: {},
      leadFreeOnly: true,
    });
    expect(page).toMatchObject({
      products: [{ partNumber: 'FS-P100' }, { partNumber: 'AZ-P100' }],
      totalCount: 2,
      hiddenLeadCount: 1,
    });
  });
});
