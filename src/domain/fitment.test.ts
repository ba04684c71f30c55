import { buildRule, buildWeight } from '../../test/fitmentFixtures';
import type { FitmentRule } from './catalog';
import {
  groupProducts,
  listClipStyleCodes,
  matchFitment,
  OTHER_TRIM,
  selectRuleProducts,
  type Rim,
} from './fitment';
import type { Vehicle } from './vehicle';

const truck = { year: 2020, make: 'Ford', model: 'F-150' };

function getStyles(overrides: Partial<Vehicle>, rules: FitmentRule[]) {
  const { steel, alloy } = matchFitment({ ...truck, ...overrides }, rules);
  return {
    steel: listClipStyleCodes(steel.rules),
    alloy: listClipStyleCodes(alloy.rules),
  };
}

describe('matchFitment', () => {
  test.each<[Partial<Vehicle>, string[]]>([
    [{ make: 'FORD', model: 'f150' }, ['MC']],
    [{ model: 'F 150' }, ['MC']],
    [{ year: 2018 }, ['MC']],
    [{ year: 2022 }, ['MC']],
    [{ year: 2017 }, []],
    [{ year: 2023 }, []],
    [{ model: 'F-150 Lightning' }, []],
    [{ make: 'Lincoln' }, []],
  ])('%j gets the styles %j', (vehicle, expected) => {
    expect(getStyles(vehicle, [buildRule()]).alloy).toEqual(expected);
  });

  test('a rule for any rim applies to both', () => {
    const actual = getStyles({}, [buildRule({ rimType: 'any' })]);
    expect(actual).toEqual({ steel: ['MC'], alloy: ['MC'] });
  });

  test('keeps every rule of equal rank', () => {
    const rules = [
      buildRule(),
      buildRule({ rimType: 'any', clipStyleCode: 'T' }),
    ];
    expect(getStyles({}, rules).alloy).toEqual(['MC', 'T']);
  });

  describe('with a rule for one trim', () => {
    const rules = [
      buildRule({ rimType: 'any' }),
      buildRule({ trim: 'King Ranch', clipStyleCode: 'AW' }),
    ];

    test('that rule outranks the general rule on its own rim only', () => {
      const actual = getStyles({ trim: 'KING-RANCH' }, rules);
      expect(actual).toEqual({ steel: ['MC'], alloy: ['AW'] });
    });

    test.each(['XL', OTHER_TRIM])('trim %s gets the general rule', trim => {
      expect(getStyles({ trim }, rules).alloy).toEqual(['MC']);
    });

    test.each([undefined, '', 'XL/King Ranch', 'XL, XLT', 'XL or XLT'])(
      'trim %j withholds the affected rim and offers the trims',
      trim => {
        expect(matchFitment({ ...truck, trim }, rules)).toEqual({
          trims: ['King Ranch'],
          steel: { rules: [rules[0]], needsTrim: false },
          alloy: { rules: [], needsTrim: true },
        });
      },
    );

    test('a year outside that rule needs no trim', () => {
      const actual = getStyles({ year: 2018 }, [
        buildRule(),
        buildRule({ trim: 'Raptor', yearFrom: 2021 }),
      ]);
      expect(actual.alloy).toEqual(['MC']);
    });

    test('a trim whose name contains a slash still matches its rule', () => {
      const actual = getStyles({ trim: 'R/T' }, [buildRule({ trim: 'R/T' })]);
      expect(actual.alloy).toEqual(['MC']);
    });
  });
});

describe('selectRuleProducts', () => {
  const candidates = [
    buildWeight('alloy-clip'),
    buildWeight('steel-clip', { rimTypes: ['steel'] }),
    buildWeight('any-clip', { rimTypes: ['any'] }),
    buildWeight('other-style', { clipStyleCode: 'FN' }),
    buildWeight('inactive', { active: false }),
    buildWeight('universal-tape', { category: 'adhesive', rimTypes: ['any'] }),
    buildWeight('alloy-tape', { category: 'adhesive' }),
    buildWeight('gauge', { category: 'tool', rimTypes: ['any'] }),
  ];

  function selectIds(rule: Partial<FitmentRule>, rim: Rim = 'alloy') {
    return selectRuleProducts([buildRule(rule)], rim, candidates).map(
      product => product.id,
    );
  }

  test('selects the active clips of the style that suit the rim', () => {
    expect(selectIds({})).toEqual(['alloy-clip', 'any-clip']);
  });

  test('a rule for any rim selects clips for the rim that is shown', () => {
    const actual = selectIds({ rimType: 'any' }, 'steel');
    expect(actual).toEqual(['steel-clip', 'any-clip']);
  });

  test('adds the universal adhesives when tape is recommended', () => {
    const actual = selectIds({ tapeRecommended: true });
    expect(actual).toEqual(['alloy-clip', 'any-clip', 'universal-tape']);
  });

  test('a product list replaces the style and the universal adhesives', () => {
    const actual = selectIds({
      productIds: ['alloy-tape'],
      tapeRecommended: true,
    });
    expect(actual).toEqual(['alloy-tape']);
  });

  test('a list of discontinued products does not fall back to the style', () => {
    expect(selectIds({ productIds: ['inactive', 'deleted'] })).toEqual([]);
  });
});

test('groupProducts puts clips first and sorts sizes numerically', () => {
  const actual = groupProducts([
    buildWeight('tape', { category: 'adhesive' }),
    buildWeight('10g', { weightGrams: 10 }),
    buildWeight('5g'),
  ]).map(group => group.products.map(product => product.id));
  expect(actual).toEqual([['5g', '10g'], ['tape']]);
});
