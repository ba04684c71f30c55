import { buildLine, buildOrder } from '../../test/orderFixtures';
import { rankOrderedProducts } from './orderStatistics';

describe('rankOrderedProducts', () => {
  it('puts the most often ordered product first', () => {
    const actual = rankOrderedProducts([
      buildOrder({ lines: [buildLine('A', { quantity: 50 }), buildLine('B')] }),
      buildOrder({ lines: [buildLine('B')] }),
    ]);
    expect(actual.map(item => item.partNumber)).toEqual(['B', 'A']);
  });

  it('takes the median quantity, so one large order does not raise it', () => {
    const [actual] = rankOrderedProducts(
      [100, 2, 3].map(quantity =>
        buildOrder({ lines: [buildLine('A', { quantity })] }),
      ),
    );
    expect(actual?.quantity).toBe(3);
  });

  it('drops the notes of past orders', () => {
    const [actual] = rankOrderedProducts([
      buildOrder({ lines: [buildLine('A', { note: 'Rush' })] }),
    ]);
    expect(actual?.note).toBe('');
  });

  it('omits free text', () => {
    const actual = rankOrderedProducts([
      buildOrder({ lines: [buildLine('A', { productId: undefined })] }),
    ]);
    expect(actual).toEqual([]);
  });
});
