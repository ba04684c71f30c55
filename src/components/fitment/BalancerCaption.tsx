import { useTranslation } from 'react-i18next';

import type { BalancerMatch } from '../../domain/balancer';
import type { WeightUnit } from '../../domain/catalog';

import { Text } from '../ui';
import { useDifferenceFormatter } from './useDifferenceFormatter';

interface BalancerCaptionProps {
  match: BalancerMatch;
  /** The unit of the reading. */
  unit: WeightUnit;
}

/** How a product corrects the reading: `exact`, or `7 segments, 0.4 g under`. */
export function BalancerCaption({ match, unit }: BalancerCaptionProps) {
  const { t } = useTranslation();
  const { product, pieceCount, differenceGrams } = match;
  const difference = useDifferenceFormatter(unit)(match);
  const isExact = differenceGrams === 0;
  return (
    <Text variant="captionStrong" color={isExact ? 'success' : 'warning'}>
      {product.category === 'adhesive'
        ? t('fitment.balancer.segments', { count: pieceCount, difference })
        : difference}
    </Text>
  );
}
