import { isValidEmail } from './email';

it.each([
  'orders@example.com',
  ' Orders+west@mail.example.com ',
  '\u202aorders@example.com\u202c',
  "o'neil@example.com",
])('accepts %j', text => {
  expect(isValidEmail(text)).toBe(true);
});

it.each([
  '',
  'orders',
  'orders@example',
  'orders@example..com',
  'or ders@example.com',
  'a@example.com, b@example.com',
  'a@example.com\nBcc: b@example.com',
  `${'a'.repeat(250)}@example.com`,
])('rejects %j', text => {
  expect(isValidEmail(text)).toBe(false);
});
