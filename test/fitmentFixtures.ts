import type { FitmentRule, Product } from '../src/domain/catalog';

/** A rule for the alloy rims of the 2018–2022 Ford F-150. */
export function buildRule(overrides: Partial<FitmentRule> = {}): FitmentRule {
  return {
    id: 'rule',
    make: 'Ford',
    model: 'F-150',
    yearFrom: 2018,
    yearTo: 2022,
    rimType: 'alloy',
    clipStyleCode: 'MC',
    tapeRecommended: false,
    productIds: [],
    note: '',
    ...overrides,
  };
}

/** An MC clip-on weight for alloy rims. */
export function buildWeight(
  id: string,
  overrides: Partial<Product> = {},
): Product {
  return {
    id,
    partNumber: id,
    name: id,
    description: '',
    barcodes: [],
    line: 'lineA',
    category: 'clip',
    material: 'zinc',
    weightGrams: 5,
    boxQty: 25,
    rimTypes: ['alloy'],
    clipStyleCode: 'MC',
    articleIds: [],
    active: true,
    updatedAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}
