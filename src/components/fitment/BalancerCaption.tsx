import { useTranslation } from 'react-i18next';

import type { BalancerMatch } from '../../domain/balancer';
import type { WeightUnit } from '../../domain/catalog';
import { convertFromGrams } from '../../domain/weight';
import { Text } from '../ui';

interface BalancerCaptionProps {
  match: BalancerMatch;
  /** The unit of the reading. */
  unit: WeightUnit;
}

/** How a product corrects the reading: `exact`, or `7 segments, 0.4 g under`. */
export function BalancerCaption({ match, unit }: BalancerCaptionProps) {
  const { t, i18n } = useTranslation();
  const { product, pieceCount, differenceGrams } = match;
  const amount = convertFromGrams(Math.abs(differenceGrams), unit);
  const weight = `${amount.toLocaleString(i18n.language, {
    maximumFractionDigits: unit === 'oz' ? 2 : 1,
  })}\u00a0${unit}`;
  const isExact = differenceGrams === 0;
  const direction = differenceGrams > 0 ? 'over' : 'under';
  const difference = isExact
    ? t('fitment.balancer.exact')
    : t(`fitment.balancer.${direction}`, { weight });
  return (
    <Text variant="captionStrong" color={isExact ? 'success' : 'warning'}>
      {product.category === 'adhesive'
        ? t('fitment.balancer.segments', { count: pieceCount, difference })
        : difference}
    </Text>
  );
}
