import { useTranslation } from 'react-i18next';

import type { Product } from '../domain/catalog';
import { useWeightFormatter } from './useWeightFormatter';

/** A weight is titled by its size, with its series below; any other product by its name. */
export function useProductTitle(product: Product) {
  const { t } = useTranslation();
  const weight = useWeightFormatter().formatWeight(product);
  const leadWarning =
    product.material === 'lead' ? `, ${t('catalog.lead.badge')}` : '';
  return {
    title: weight || product.name,
    subtitle: weight ? (product.series ?? product.name) : undefined,
    accessibilityLabel: `${product.name}, ${product.partNumber}${leadWarning}`,
  };
}
