import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '../domain/catalog';
import {
  formatConversion,
  formatMeasure,
  formatStampedSize,
  formatStampedWeight,
  formatWeight,
  type Measure,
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
      formatMeasure: (measure: Measure) => formatMeasure(measure, locale),
    }),
    [locale, unit],
  );
}
