import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Product } from '../../domain/catalog';
import type { OrderItem } from '../../domain/orderLine';
import { spacing, useIsCompact } from '../../theme';
import { ProductThumbnail } from '../product/ProductImage';
import { Text } from '../ui';
import { ItemBadges } from './ItemBadges';

interface ItemRowProps {
  item: OrderItem;
  product?: Product | null;
  /** A further line under the part number. */
  caption?: string;
  trailing: ReactNode;
}

/** A part that cannot be edited here: in an order, a list or a suggestion. */
export function ItemRow({ item, product, caption, trailing }: ItemRowProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      {!isCompact && <ProductThumbnail product={product ?? undefined} />}
      <View accessible style={styles.text}>
        <Text variant="bodyStrong">{item.name || item.partNumber}</Text>
        <Text variant="caption" color="textMuted">
          {item.name ? item.partNumber : t('order.line.freeText')}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
        {item.note.trim() ? (
          <Text variant="captionItalic" color="textMuted">
            {t('order.line.quotedNote', { note: item.note.trim() })}
          </Text>
        ) : null}
        <ItemBadges product={product} />
      </View>
      {trailing}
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
  text: { flex: 1 },
});
