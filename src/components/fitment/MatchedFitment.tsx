import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '../../domain/catalog';
import {
  listCoveredRims,
  RIMS,
  type Fitment,
  type Rim,
} from '../../domain/fitment';
import { Banner, SegmentedControl } from '../ui';
import { BalancerProductList } from './BalancerProductList';
import { formatRimStyles } from './formatRimStyles';
import { RimRules } from './RimRules';

interface MatchedFitmentProps {
  fitment: Fitment;
  productsByRim: Record<Rim, Product[]>;
  /** The content above the rim choice. */
  children: ReactNode;
}

export function MatchedFitment({
  fitment,
  productsByRim,
  children,
}: MatchedFitmentProps) {
  const { t } = useTranslation();
  const [rim, setRim] = useState<Rim>(
    listCoveredRims(fitment).includes('alloy') ? 'alloy' : 'steel',
  );
  const products = productsByRim[rim];
  return (
    <BalancerProductList products={products}>
      {children}
      <SegmentedControl
        label={t('fitment.result.rimType')}
        options={RIMS.map(value => ({
          value,
          label: [t(`fitment.rim.${value}`), formatRimStyles(fitment[value])]
            .filter(Boolean)
            .join(' · '),
        }))}
        value={rim}
        onChange={setRim}
      />
      <RimRules rim={rim} rimFitment={fitment[rim]} />
      {fitment[rim].rules.length > 0 && products.length === 0 && (
        <Banner tone="neutral" message={t('fitment.result.noProducts')} />
      )}
    </BalancerProductList>
  );
}
