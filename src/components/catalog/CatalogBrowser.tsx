import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProductFilters } from '../../domain/searchQuery';
import { useProductSearch } from '../../hooks/useProductSearch';
import { useSettings } from '../../hooks/useSettings';
import { PadPill } from '../order/PadPill';
import { QueryView } from '../ui';
import { CategoryRail } from './CategoryRail';
import { FilterBar } from './FilterBar';
import { NoResults } from './NoResults';
import { ProductGridSkeleton } from './ProductGridSkeleton';
import { SearchResults } from './SearchResults';
import { useCatalogLayout } from './useCatalogLayout';

interface CatalogBrowserProps {
  text: string;
  onClearText: () => void;
}

/** The category rail, the filters and the products that match them and `text`. */
export function CatalogBrowser({ text, onClearText }: CatalogBrowserProps) {
  const { leadFreeOnly } = useSettings();
  const { isRailVertical, columnCount } = useCatalogLayout();
  const [filters, setFilters] = useState<ProductFilters>({});
  const search = { text: text.trim(), filters, leadFreeOnly };
  const query = useProductSearch(search);
  const resultCount = query.data?.pages[0]?.totalCount ?? 0;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  return (
    <View style={styles.fill}>
      <View style={[styles.fill, isRailVertical && styles.row]}>
        <CategoryRail
          selected={filters.category}
          isVertical={isRailVertical}
          onSelect={category => setFilters({ ...filters, category })}
        />
        <View style={styles.fill}>
          <FilterBar
            filters={filters}
            resultCount={resultCount}
            onChange={setFilters}
          />
          <QueryView query={query} skeleton={<ProductGridSkeleton />}>
            {({ pages }) => (
              <SearchResults
                pages={pages}
                columnCount={columnCount}
                onEndReached={loadNextPage}
                emptyState={
                  <NoResults
                    search={pages[0]?.search ?? search}
                    onClearText={onClearText}
                    onClearFilters={() => setFilters({})}
                  />
                }
              />
            )}
          </QueryView>
        </View>
      </View>
      {resultCount > 0 && <PadPill />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
});
