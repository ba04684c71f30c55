import { defaultSettings, parseSettings } from './settings';

test.each([null, '', '{"unit":', 'null', '7', '"g"'])(
  'stored text %p gives the defaults',
  json => {
    expect(parseSettings(json)).toEqual(defaultSettings);
  },
);

test('a damaged field leaves the other fields intact', () => {
  const actual = parseSettings('{"unit":"stone","shopName":"Northside Tire"}');

  expect(actual).toEqual({ ...defaultSettings, shopName: 'Northside Tire' });
});

test('settings stored by version 1.0 load whole', () => {
  const expected = {
    unit: 'g',
    defaultRecipient: 'orders@example.com',
    shopName: 'Northside Tire',
    accountNumber: '40217',
    language: 'es',
    leadFreeOnly: true,
  };

  expect(parseSettings(JSON.stringify(expected))).toMatchObject(expected);
});
