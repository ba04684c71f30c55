import { useTranslation } from 'react-i18next';

import type { BalancerMatch } from '../../domain/balancer';
import type { WeightUnit } from '../../domain/catalog';
import { convertFromGrams } from '../../domain/weight';

/** Returns a formatter that gives `exact` or, for example, `0.4 g under` in `unit`. */
export function useDifferenceFormatter(unit: WeightUnit) {
  const { t, i18n } = useTranslation();
  return function formatDifference({ differenceGrams }: BalancerMatch): string {
    if (differenceGrams === 0) {
      return t('fitment.balancer.exact');
    }
    const amount = convertFromGrams(
      Math.abs(differenceGrams),
      unit,
    ).toLocaleString(i18n.language, {
      maximumFractionDigits: unit === 'oz' ? 2 : 1,
    });
    return t(`fitment.balancer.${differenceGrams > 0 ? 'over' : 'under'}`, {
      weight: `${amount}\u00a0${unit}`,
    });
  };
}
