import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '../domain/catalog';
import {
  formatConversion,
  formatStampedSize,
  formatStampedWeight,
  formatWeight,
} from '../domain/weight';
import { useSettings } from './useSettings';

/** The formatters of domain/weight, bound to the user's unit and locale. */
export function useWeightFormatter() {
  const { unit } = useSettings();
  const locale = useTranslation().i18n.language;
  return useMemo(
    () => ({
      formatWeight: (product: Product) => formatWeight(product, unit, locale),
      formatConversion: (product: Product) =>
        formatConversion(product, unit, locale),
      formatStampedWeight: (product: Product) =>
        formatStampedWeight(product, locale),
      formatStampedSize: (product: Product) =>
        formatStampedSize(product, locale),
    }),
    [locale, unit],
  );
}
