// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

import type { LanguageSetting } from '../domain/settings';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en }, es: { translation: es } };

interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

/**
 * Returns the locale for text, dates and numbers, such as es-MX: the chosen
 * language, or else the first supported one of the device, in the device's region.
 */
export function resolveLocale(
  setting: LanguageSetting,
  deviceLocales: readonly DeviceLocale[],
): string {
  const deviceLanguage = deviceLocales.find(
    ({ languageCode }) => languageCode !== null && languageCode in resources,
  )?.languageCode;
  const language = setting === 'system' ? (deviceLanguage ?? 'en') : setting;
  const region = deviceLocales[0]?.regionCode;
  return region ? `${language}-${region}` : language;
}

export function createI18n() {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: resolveLocale('system', getLocales()),
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
