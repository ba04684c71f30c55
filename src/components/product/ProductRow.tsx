import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Product } from '../../domain/catalog';
import type { AddedBy } from '../../domain/orderLine';
import { useProductTitle } from '../../hooks/useProductTitle';
import { sizes, spacing, useIsCompact, useIsSingleColumn } from '../../theme';
import { AddToPadControl } from '../order/AddToPadControl';
import { Text, Touchable } from '../ui';
import { LeadBadge } from './LeadBadge';
import { ProductThumbnail } from './ProductImage';

interface ProductRowProps {
  product: Product;
  addedBy: AddedBy;
  /** Text after the part number: a string, or a Text for another colour. */
  caption?: ReactNode;
}

export function ProductRow({ product, addedBy, caption }: ProductRowProps) {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const isSingleColumn = useIsSingleColumn();
  const { title, subtitle, accessibilityLabel } = useProductTitle(product);
  return (
    <View style={isSingleColumn ? styles.column : styles.row}>
      <Touchable
        label={accessibilityLabel}
        onPress={() =>
          navigation.navigate('ProductDetail', { productId: product.id })
        }
        style={[styles.summary, !isSingleColumn && styles.flexible]}
      >
        {!isCompact && <ProductThumbnail product={product} />}
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
          <View style={styles.details}>
            <Text variant="caption" color="textMuted">
              {product.partNumber}
            </Text>
            {caption ? <Text variant="caption">{caption}</Text> : null}
          </View>
          {product.material === 'lead' && <LeadBadge />}
        </View>
      </Touchable>
      <AddToPadControl product={product} addedBy={addedBy} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  column: { gap: spacing.sm, paddingVertical: spacing.md },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  flexible: { flex: 1 },
  text: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
