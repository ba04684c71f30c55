import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Product } from '../../domain/catalog';
import type { OrderItem } from '../../domain/orderLine';
import { spacing, useIsCompact, useIsSingleColumn } from '../../theme';
import { formatProductName } from '../product/formatProductName';
import { ProductThumbnail } from '../product/ProductImage';
import { Text } from '../ui';
import { ItemBadges } from './ItemBadges';

const freeTextProduct = { category: 'other' } as const;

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
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isSingleColumn = useIsSingleColumn();
  const note = item.note.trim();
  return (
    <View style={styles.row}>
      {!isCompact && (
        <ProductThumbnail
          product={item.productId === undefined ? freeTextProduct : product}
        />
      )}
      <View style={styles.body}>
        <Text variant="bodyStrong">
          {formatProductName(item.name) || item.partNumber}
        </Text>
        <ItemBadges product={product} />
        <View style={isSingleColumn ? styles.detailColumn : styles.detailRow}>
          <View style={!isSingleColumn && styles.details}>{details}</View>
          {trailing}
        </View>
        {note !== '' && (
          <Text variant="captionItalic">
            {t('order.line.quotedNote', { note })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  body: { flex: 1, gap: spacing.xs },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  detailColumn: { gap: spacing.xs },
  details: { flex: 1 },
});
