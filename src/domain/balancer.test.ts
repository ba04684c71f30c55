import { buildWeight } from '../../test/fitmentFixtures';
import { matchReading, type BalancerMode } from './balancer';
import { GRAMS_PER_OUNCE } from './weight';

const products = [
  buildWeight('zinc-20', { weightGrams: 20 }),
  buildWeight('zinc-25', { weightGrams: 25 }),
  buildWeight('steel-25', { weightGrams: 25 }),
  buildWeight('zinc-30', { weightGrams: 30 }),
  buildWeight('no-weight', { weightGrams: undefined }),
  buildWeight('tape-5', { category: 'adhesive', weightGrams: 5 }),
  buildWeight('tape-10', { category: 'adhesive', weightGrams: 10 }),
];

function listMatches(grams: number, mode: BalancerMode, candidates = products) {
  return matchReading(grams, mode, candidates).map(match => [
    match.product.id,
    match.pieceCount,
    match.differenceGrams,
  ]);
}

describe('clip mode', () => {
  test('gives every clip of the exact size and nothing else', () => {
    expect(listMatches(25, 'clip')).toEqual([
      ['zinc-25', 1, 0],
      ['steel-25', 1, 0],
    ]);
  });

  test('gives the two nearest sizes with their differences', () => {
    expect(listMatches(28, 'clip')).toEqual([
      ['zinc-30', 1, 2],
      ['zinc-25', 1, -3],
      ['steel-25', 1, -3],
    ]);
  });

  test('reports the whole shortfall for a reading above every size', () => {
    expect(listMatches(100, 'clip')[0]).toEqual(['zinc-30', 1, -70]);
  });

  test('ignores the rounding of a stored ounce size', () => {
    const clip = buildWeight('1.25oz', { weightGrams: 35.44 });
    const actual = listMatches(1.25 * GRAMS_PER_OUNCE, 'clip', [clip]);
    expect(actual).toEqual([['1.25oz', 1, 0]]);
  });

  test('never answers with tape', () => {
    expect(listMatches(5, 'clip', products.slice(-2))).toEqual([]);
  });
});

describe('tape mode', () => {
  test('gives the nearest segment count and the remainder', () => {
    expect(listMatches(36, 'tape')).toEqual([
      ['tape-5', 7, -1],
      ['tape-10', 4, 4],
    ]);
  });

  test('puts fewer segments first among equal remainders', () => {
    expect(listMatches(20, 'tape')).toEqual([
      ['tape-10', 2, 0],
      ['tape-5', 4, 0],
    ]);
  });

  test('gives one segment, with its excess, for a very small reading', () => {
    expect(listMatches(1, 'tape')[0]).toEqual(['tape-5', 1, 4]);
  });

  test('never answers with clips', () => {
    expect(listMatches(25, 'tape', products.slice(0, 4))).toEqual([]);
  });
});
