import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import {
  type ProductPage,
  SEARCH_PAGE_SIZE,
  searchProducts,
} from '../database/catalog/productSearchRepository';
import type { ProductSearch } from '../domain/searchQuery';
import { catalogQueryKey } from './useCatalogStatus';

export interface SearchPage extends ProductPage {
  /** The search that the page answers, which can be the previous one. */
  search: ProductSearch;
}

/**
 * Each search has its own query key, so a slow earlier search cannot replace a
 * later one. The previous results stay on screen until the next ones arrive.
 */
export function useProductSearch(search: ProductSearch) {
  const { catalogDatabase } = useDependencies();
  return useInfiniteQuery({
    queryKey: [...catalogQueryKey, 'search', search],
    queryFn: async ({ pageParam }): Promise<SearchPage> => ({
      ...(await searchProducts(catalogDatabase, search, pageParam)),
      search,
    }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      pages.length * SEARCH_PAGE_SIZE < lastPage.totalCount
        ? pages.length
        : undefined,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
