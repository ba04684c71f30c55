import { getSampleProduct } from '../../test/catalogFixtures';
import { sampleSnapshot } from '../../test/fakes/fakeCatalogApi';
import { parseCatalogChanges } from './catalogResponse';

const product = getSampleProduct('AZ-MC125');

function parseProduct(overrides: object) {
  const products = [{ ...product, ...overrides }];
  return parseCatalogChanges({ ...sampleSnapshot, banners: [], products })
    .products[0];
}

test('unknown fields are ignored', () => {
  expect(parseProduct({ finish: 'matte' })).toEqual(product);
});

test.each([
  ['line', 'lineC', undefined],
  ['material', 'tungsten', undefined],
  ['nominalUnit', 'kg', undefined],
  ['category', 'spoke', 'other'],
  ['rimTypes', ['carbon', 'alloy'], ['alloy']],
])('an unknown %s value claims nothing', (field, value, expected) => {
  expect(parseProduct({ [field]: value })).toEqual({
    ...product,
    [field]: expected,
  });
});

test('a rule for an unknown rim type is withdrawn', () => {
  const rule = { ...sampleSnapshot.fitmentRules[0], rimType: 'carbon' };

  const actual = parseCatalogChanges({
    ...sampleSnapshot,
    fitmentRules: [rule],
  });

  expect(actual).toMatchObject({
    fitmentRules: [],
    deleted: { fitmentRuleIds: [rule.id] },
  });
});

test('one malformed record rejects the whole response', () => {
  expect(() => parseProduct({ boxQty: '25' })).toThrow('Invalid type');
});
