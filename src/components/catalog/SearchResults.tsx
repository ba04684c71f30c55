import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Product } from '../../domain/catalog';
import { useCatalogRefreshControl } from '../../hooks/useCatalogSync';
import type { SearchPage } from '../../hooks/useProductSearch';
import { spacing } from '../../theme';
import { padPillClearance } from '../order/PadPill';
import { HiddenLeadNotice } from '../product/HiddenLeadNotice';
import { Text } from '../ui';
import { ProductCard } from './ProductCard';
import { SyncNotice } from './SyncNotice';

interface SearchResultsProps {
  pages: SearchPage[];
  columnCount: number;
  emptyState: ReactElement;
  onEndReached: () => void;
}

const getProductKey = (product: Product) => product.id;
const renderProduct = ({ item }: { item: Product }) => (
  <ProductCard product={item} />
);

export function SearchResults({
  pages,
  columnCount,
  emptyState,
  onEndReached,
}: SearchResultsProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Product>>(null);
  const refreshControl = useCatalogRefreshControl();
  const products = useMemo(() => pages.flatMap(page => page.products), [pages]);
  const { search, totalCount = 0, hiddenLeadCount = 0 } = pages[0] ?? {};

  // A new search starts at the top; a sync keeps the scroll position.
  const searchKey = JSON.stringify(search);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  return (
    <FlashList
      ref={listRef}
      testID="catalog-results"
      data={products}
      numColumns={columnCount}
      keyExtractor={getProductKey}
      renderItem={renderProduct}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={
        <View style={styles.header}>
          <SyncNotice />
          {totalCount > 0 && (
            <Text aria-live="polite" variant="caption" color="textMuted">
              {t('catalog.resultCount', { count: totalCount })}
            </Text>
          )}
          <HiddenLeadNotice count={hiddenLeadCount} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xs, paddingBottom: padPillClearance },
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
});
