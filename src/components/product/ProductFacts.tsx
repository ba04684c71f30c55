import { useTranslation } from 'react-i18next';

import type { Product } from '../../domain/catalog';
import { useLineName } from '../../hooks/useCatalogStatus';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { ListCard, ValueRow } from '../ui';

/** The product's fields as a table, without those that do not apply to it. */
export function ProductFacts({ product }: { product: Product }) {
  const { t } = useTranslation();
  const { formatWeight } = useWeightFormatter();
  const lineName = useLineName(product.line);
  const { category, material } = product;
  const facts = [
    [
      category === 'adhesive' ? 'segmentWeight' : 'weight',
      formatWeight(product),
    ],
    ['clipStyle', product.clipStyleCode],
    ['boxQuantity', t('catalog.detail.pieceCount', { count: product.boxQty })],
    ['category', t(`catalog.category.${category}`)],
    [
      'material',
      material && material !== 'n/a' && t(`catalog.material.${material}`),
    ],
    ['line', lineName],
    ['partNumber', product.partNumber],
  ] as const;
  return (
    <ListCard>
      {facts.map(([name, value]) =>
        value ? (
          <ValueRow
            key={name}
            label={t(`catalog.detail.${name}`)}
            value={value}
          />
        ) : null,
      )}
    </ListCard>
  );
}
