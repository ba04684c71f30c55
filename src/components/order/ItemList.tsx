import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  findItemProduct,
  getItemKey,
  type OrderItem,
} from '../../domain/orderLine';
import { useProductLookup } from '../../hooks/useProductLookup';
import { spacing } from '../../theme';
import { Divider, Text } from '../ui';
import { ItemCaption } from './ItemCaption';
import { ItemRow } from './ItemRow';
import { useOrderFormatter } from './useOrderFormatter';

interface ItemListProps {
  items: readonly OrderItem[];
  header: ReactNode;
}

/** The scrolling body of a sent order or a saved list. */
export function ItemList({ items, header }: ItemListProps) {
  const products = useProductLookup(items);
  const { formatBoxes } = useOrderFormatter();
  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ItemSeparatorComponent={Divider}
      renderItem={({ item }) => (
        <ItemRow
          item={item}
          product={findItemProduct(item, products)}
          details={<ItemCaption item={item} />}
          trailing={
            <Text variant="bodyStrong" isTabular>
              {formatBoxes(item.quantity)}
            </Text>
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.lg },
});
