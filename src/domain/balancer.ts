import type { Product } from './catalog';

/** The placement mode in which the balancer measured a reading. */
export type BalancerMode = 'clip' | 'tape';

/** Smaller differences display as 0.00 oz and are below a balancer's resolution. */
const EXACT_TOLERANCE_GRAMS = 0.15;

export interface BalancerMatch {
  product: Product;
  /** Clip-on weights or adhesive segments to fit. */
  pieceCount: number;
  /** The fitted weight minus the reading; 0 for an exact match. */
  differenceGrams: number;
}

/** The `products` of `mode` that correct `readingGrams`, closest first. */
export function matchReading(
  readingGrams: number,
  mode: BalancerMode,
  products: readonly Product[],
): BalancerMatch[] {
  const category = mode === 'clip' ? 'clip' : 'adhesive';
  const matches = products
    .flatMap(product => {
      if (product.category !== category || !product.weightGrams) {
        return [];
      }
      const pieceCount =
        mode === 'clip'
          ? 1
          : Math.max(1, Math.round(readingGrams / product.weightGrams));
      const difference = pieceCount * product.weightGrams - readingGrams;
      const isExact = Math.abs(difference) < EXACT_TOLERANCE_GRAMS;
      return { product, pieceCount, differenceGrams: isExact ? 0 : difference };
    })
    .sort(
      (left, right) =>
        Math.abs(left.differenceGrams) - Math.abs(right.differenceGrams) ||
        left.pieceCount - right.pieceCount,
    );
  return mode === 'clip' ? selectNearestSizes(matches) : matches;
}

/** Keeps every product of the exact size, or else of the two nearest sizes. */
function selectNearestSizes(sortedMatches: BalancerMatch[]): BalancerMatch[] {
  const differences = [
    ...new Set(sortedMatches.map(match => match.differenceGrams)),
  ];
  return differences
    .slice(0, differences[0] === 0 ? 1 : 2)
    .flatMap(difference =>
      sortedMatches.filter(match => match.differenceGrams === difference),
    );
}
