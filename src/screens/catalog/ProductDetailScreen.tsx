import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddWithQuantityBar } from '../../components/product/AddWithQuantityBar';
import { LinkedArticles } from '../../components/product/LinkedArticles';
import { ProductFacts } from '../../components/product/ProductFacts';
import {
  productPanelHeight,
  ProductSummary,
} from '../../components/product/ProductSummary';
import { SiblingSizes } from '../../components/product/SiblingSizes';
import { UnavailableState } from '../../components/product/UnavailableState';
import {
  QueryView,
  Screen,
  ScrollBody,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../components/ui';
import { useProductsById } from '../../hooks/useProducts';
import type { ScreenProps } from '../../navigation/routes';
import { sizes, spacing } from '../../theme';

export function ProductDetailScreen({
  navigation,
  route,
}: ScreenProps<'ProductDetail'>) {
  const { t } = useTranslation();
  // Unlike useProduct, this keeps the previous size on screen while the next loads.
  const query = useProductsById([route.params.productId]);
  const [product] = query.data?.values() ?? [];
  return (
    <Screen title={product?.partNumber ?? t('catalog.detail.title')}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {() =>
          product ? (
            <>
              <ScrollBody>
                <ProductSummary product={product} />
                {product.series ? (
                  <SiblingSizes
                    series={product.series}
                    selectedId={product.id}
                    onSelect={productId => navigation.setParams({ productId })}
                  />
                ) : null}
                <ProductFacts product={product} />
                {product.description ? (
                  <Text>{product.description}</Text>
                ) : null}
                <LinkedArticles articleIds={product.articleIds} />
              </ScrollBody>
              {product.active && <AddWithQuantityBar product={product} />}
            </>
          ) : (
            <UnavailableState
              title={t('catalog.detail.missing.title')}
              message={t('catalog.detail.missing.message')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function DetailSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={productPanelHeight} />
      <SkeletonBlock width="80%" height={spacing.xl} />
      <SkeletonBlock width="45%" height={spacing.xl} />
      <SkeletonBlock height={sizes.touchTarget * 3} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.lg, gap: spacing.md },
});
