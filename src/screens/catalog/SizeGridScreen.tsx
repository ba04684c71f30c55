import { useTranslation } from 'react-i18next';

import { ProductGridSkeleton } from '../../components/catalog/ProductGridSkeleton';
import { SizeGrid } from '../../components/catalog/SizeGrid';
import { QueryView, Screen } from '../../components/ui';
import { useProductGroup } from '../../hooks/useProducts';
import { useSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/routes';

export function SizeGridScreen({ route }: ScreenProps<'SizeGrid'>) {
  const { t } = useTranslation();
  const { leadFreeOnly } = useSettings();
  const group = route.params;
  const query = useProductGroup(group);
  const title =
    'series' in group
      ? t('catalog.detail.allSizes')
      : t('catalog.sizeGrid.styleTitle', { code: group.clipStyleCode });
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={<ProductGridSkeleton />}>
        {products => {
          const shownProducts = products.filter(
            product => !leadFreeOnly || product.material !== 'lead',
          );
          return (
            <SizeGrid
              products={shownProducts}
              hiddenLeadCount={products.length - shownProducts.length}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
