import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUniversalAdhesives } from '../../hooks/useFitment';
import { Banner, QueryView } from '../ui';
import { BalancerProductList } from './BalancerProductList';
import { ClipStyleGuideLink } from './ClipStyleGuideLink';

/** Says that no rule matches and lists the universal adhesive weights. */
export function UnmatchedFitment({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const adhesivesQuery = useUniversalAdhesives();
  return (
    <QueryView query={adhesivesQuery}>
      {adhesives => (
        <BalancerProductList products={adhesives}>
          {children}
          <Banner
            tone="warning"
            title={t('fitment.result.noMatch.title')}
            message={t('fitment.result.noMatch.message')}
          />
          <ClipStyleGuideLink />
        </BalancerProductList>
      )}
    </QueryView>
  );
}
