import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveLocale } from '../i18n';
import { useSettings } from './useSettings';

/** Keeps i18next's locale equal to the setting, or to the device's language. */
export function useLanguageSetting() {
  const { i18n } = useTranslation();
  const locale = resolveLocale(useSettings().language, useLocales());
  useLayoutEffect(() => {
    if (i18n.language !== locale) {
      void i18n.changeLanguage(locale);
    }
  }, [i18n, locale]);
}
