import { buildMailtoUrl, buildTelUrl, getLinkScheme } from './links';

test.each([
  ['https://example.com', 'https'],
  ['HTTPS://example.com', 'https'],
  ['mailto:orders@example.com', 'mailto'],
  ['tel:+18005550100', 'tel'],
  ['http://example.com', null],
  ['javascript:alert(1)', null],
  ['intent://scan#https://example.com', null],
  ['/relative', null],
])('the scheme of %s is %s', (url, expected) => {
  expect(getLinkScheme(url)).toBe(expected);
});

test('an address cannot add headers to a mailto link', () => {
  expect(buildMailtoUrl('a@example.com?bcc=b')).toBe(
    'mailto:a@example.com%3Fbcc%3Db',
  );
});

test.each([
  ['+1 (800) 555-0100', 'tel:+18005550100'],
  ['800 555 0100 ext. 12', 'tel:8005550100,12'],
  ['800-555-0100 x12', 'tel:8005550100,12'],
])('%s dials %s', (phone, expected) => {
  expect(buildTelUrl(phone)).toBe(expected);
});
