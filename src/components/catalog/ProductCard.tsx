import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Product } from '../../domain/catalog';
import { useProductTitle } from '../../hooks/useProductTitle';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { AddToPadControl } from '../order/AddToPadControl';
import { LeadBadge } from '../product/LeadBadge';
import { LineTag } from '../product/LineTag';
import { ProductImage } from '../product/ProductImage';
import { Text, Touchable } from '../ui';

interface ProductCardProps {
  product: Product;
  /** `size` omits the image and the series, which a size grid shows once. */
  variant?: 'full' | 'size';
}

/** A grid cell. Cells of one row stretch to the same height. */
export const ProductCard = memo(function ProductCard({
  product,
  variant = 'full',
}: ProductCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatStampedWeight, formatConversion } = useWeightFormatter();
  const { subtitle, accessibilityLabel } = useProductTitle(product);
  const stampedWeight = formatStampedWeight(product);
  const conversion = formatConversion(product);
  const isFull = variant === 'full';
  return (
    <View style={styles.card}>
      <Touchable
        label={accessibilityLabel}
        onPress={() =>
          navigation.navigate('ProductDetail', { productId: product.id })
        }
        style={styles.summary}
      >
        {isFull && (
          <View style={styles.image}>
            <ProductImage product={product} />
          </View>
        )}
        <View style={styles.text}>
          {stampedWeight ? (
            <Text variant="section" isTabular>
              {stampedWeight}
              {conversion ? (
                <Text variant="label" color="textMuted">
                  {` (${conversion})`}
                </Text>
              ) : null}
            </Text>
          ) : (
            <Text variant="bodyStrong" numberOfLines={3}>
              {product.name}
            </Text>
          )}
          {subtitle && (isFull || !product.series) ? (
            <Text variant="caption" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
          <Text variant="label" color="textMuted">
            {product.partNumber} ·{' '}
            {t('catalog.perBox', { count: product.boxQty })}
          </Text>
          {product.material === 'lead' && <LeadBadge />}
        </View>
      </Touchable>
      <AddToPadControl product={product} addedBy="search" />
      {isFull && <LineTag line={product.line} />}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {
    flexGrow: 1,
    margin: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  summary: { flexGrow: 1, minHeight: sizes.touchTarget },
  image: {
    height: sizes.thumbnail * 1.5,
    borderRadius: radius.control,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  text: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
  },
}));
