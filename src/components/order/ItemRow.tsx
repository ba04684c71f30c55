import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Product } from '../../domain/catalog';
import type { OrderItem } from '../../domain/orderLine';
import { spacing, useIsCompact } from '../../theme';
import { ProductThumbnail } from '../product/ProductImage';
import { Text } from '../ui';
import { ItemBadges } from './ItemBadges';

interface ItemRowProps {
  item: OrderItem;
  /** A result of `findItemProduct`. */
  product?: Product | null;
  /** Shown under the name, beside `trailing`. */
  details: ReactNode;
  trailing: ReactNode;
}

/** A part on the pad, in an order, in a list or in a suggestion. */
export function ItemRow({ item, product, details, trailing }: ItemRowProps) {
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      {!isCompact && <ProductThumbnail product={product ?? undefined} />}
      <View style={styles.body}>
        <Text variant="bodyStrong">{item.name || item.partNumber}</Text>
        <ItemBadges product={product} />
        <View style={styles.detailRow}>
          <View style={styles.details}>{details}</View>
          {trailing}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, gap: spacing.xs },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: { flex: 1 },
});
