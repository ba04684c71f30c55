import { resolveHeader } from './order';

const defaults = {
  shopName: 'Northside Tire',
  accountNumber: '',
  recipientEmail: 'orders@example.com',
};

describe('resolveHeader', () => {
  it('starts from the defaults', () => {
    const actual = resolveHeader([], defaults);
    expect(actual).toEqual({ ...defaults, poReference: '' });
  });

  it.each(['Southside', ''])('prefers the typed value %j', value => {
    const actual = resolveHeader(
      [{ field: 'shopName', value, isSent: false }],
      defaults,
    );
    expect(actual.shopName).toBe(value);
  });

  it('returns to the default once the typed value was sent', () => {
    const actual = resolveHeader(
      [{ field: 'shopName', value: 'Southside', isSent: true }],
      defaults,
    );
    expect(actual.shopName).toBe('Northside Tire');
  });

  it('keeps a sent value in a field that has no default', () => {
    const actual = resolveHeader(
      [{ field: 'accountNumber', value: '40217', isSent: true }],
      defaults,
    );
    expect(actual.accountNumber).toBe('40217');
  });
});
