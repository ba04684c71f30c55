import { useTranslation } from 'react-i18next';

import { ClipStyleCard } from '../../components/fitment/ClipStyleCard';
import { ClipStyleModels } from '../../components/fitment/ClipStyleModels';
import { ProductGroupList } from '../../components/fitment/ProductGroupList';
import { PadPill } from '../../components/order/PadPill';
import { Banner, Button, QueryView, Screen } from '../../components/ui';
import type { Product } from '../../domain/catalog';
import { groupProducts } from '../../domain/fitment';
import { useLeadFilter } from '../../hooks/useFitment';
import { useProductGroup } from '../../hooks/useProducts';
import type { ScreenProps } from '../../navigation/routes';

export function ClipStyleDetailScreen({
  navigation,
  route,
}: ScreenProps<'ClipStyleDetail'>) {
  const { t } = useTranslation();
  const { code } = route.params;
  const productsQuery = useProductGroup({ clipStyleCode: code });
  const { visibleProducts, hiddenLeadCount } = useLeadFilter(
    productsQuery.data ?? [],
  );

  /** No vehicle is known here, so each row says which rims it suits. */
  function formatRimTypes({ rimTypes }: Product) {
    return rimTypes.map(rimType => t(`catalog.rimType.${rimType}`)).join(', ');
  }

  return (
    <Screen title={t('fitment.guide.styleTitle', { code })}>
      <QueryView query={productsQuery}>
        {() => (
          <ProductGroupList
            groups={groupProducts(visibleProducts)}
            hiddenLeadCount={hiddenLeadCount}
            renderCaption={formatRimTypes}
          >
            <ClipStyleCard code={code} />
            {visibleProducts.length > 0 ? (
              <Button
                variant="outlined"
                icon="view-grid-outline"
                label={t('catalog.detail.allSizes')}
                onPress={() =>
                  navigation.navigate('SizeGrid', { clipStyleCode: code })
                }
              />
            ) : (
              <Banner tone="neutral" message={t('fitment.result.noProducts')} />
            )}
            <ClipStyleModels code={code} />
          </ProductGroupList>
        )}
      </QueryView>
      <PadPill />
    </Screen>
  );
}
