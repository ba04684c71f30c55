import { en } from './en';
import { es } from './es';

import { createI18n, resolveLocale } from '.';

function flattenMessages(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Maps each key to its placeholders. A singular can spell out its count. */
function listPlaceholders(tree: object) {
  return Object.fromEntries(
    flattenMessages(tree).map(([key, message]) => [
      key,
      [...new Set(message.match(/(?<=\{\{)\w+/g))]
        .filter(name => !(name === 'count' && key.endsWith('_one')))
        .sort(),
    ]),
  );
}

test('Spanish has every English message with the same placeholders', () => {
  expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
});

test.each([
  [1, '1 línea'],
  [2, '2 líneas'],
])('Spanish picks the plural form for %d', async (count, expected) => {
  const t = await createI18n().changeLanguage('es-MX');

  expect(t('common.tabs.lineCount', { count })).toBe(expected);
});

describe('resolveLocale', () => {
  const spanish = { languageCode: 'es', regionCode: 'MX' };
  const french = { languageCode: 'fr', regionCode: 'CA' };

  test("follows the device's language", () => {
    expect(resolveLocale('system', [spanish])).toBe('es-MX');
  });

  test("takes the device's first supported language", () => {
    expect(resolveLocale('system', [french, spanish])).toBe('es-CA');
  });

  test('falls back to English', () => {
    expect(resolveLocale('system', [french])).toBe('en-CA');
  });

  test('prefers the chosen language', () => {
    expect(resolveLocale('en', [spanish])).toBe('en-MX');
  });
});
