import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Product } from '../../domain/catalog';
import { useLineName } from '../../hooks/useCatalogStatus';
import { spacing, useIsCompact, useIsSingleColumn } from '../../theme';
import { ProductThumbnail } from '../product/ProductImage';
import { Button, Text } from '../ui';

interface SeriesHeadingProps {
  title: string;
  products: Product[];
}

/** Introduces the sizes of one series and offers their bin labels. */
export function SeriesHeading({ title, products }: SeriesHeadingProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const isSingleColumn = useIsSingleColumn();
  const middleProduct = products[Math.floor(products.length / 2)];
  const lineName = useLineName(middleProduct?.line);
  const sizeCount = t('catalog.sizeGrid.sizeCount', { count: products.length });
  return (
    <View style={[styles.heading, isSingleColumn && styles.stackedHeading]}>
      {!isCompact && <ProductThumbnail product={middleProduct} />}
      <View style={!isSingleColumn && styles.text}>
        <Text role="heading" variant="section">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {lineName ? `${lineName} · ${sizeCount}` : sizeCount}
        </Text>
      </View>
      <Button
        variant="text"
        size="small"
        icon="printer-outline"
        label={t('catalog.sizeGrid.binLabels')}
        accessibilityLabel={t('catalog.sizeGrid.binLabelsFor', {
          series: title,
        })}
        onPress={() =>
          navigation.navigate('BinLabels', {
            title,
            productIds: products.map(product => product.id),
          })
        }
        style={!isSingleColumn && styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  stackedHeading: { flexDirection: 'column', alignItems: 'flex-start', gap: 0 },
  text: { flex: 1 },
  action: { maxWidth: '45%' },
});
