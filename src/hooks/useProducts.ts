import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import {
  listProductsByClipStyle,
  listProductsByIds,
  listProductsBySeries,
} from '../database/catalog/productRepository';
import { catalogQueryKey } from './useCatalogStatus';

/** `data` is null for an absent or unknown `id`, and can be an inactive product. */
export function useProduct(id: string | null | undefined) {
  const { catalogDatabase } = useDependencies();
  return useQuery({
    queryKey: [...catalogQueryKey, 'product', id],
    async queryFn() {
      const [product] = id
        ? await listProductsByIds(catalogDatabase, [id])
        : [];
      return product ?? null;
    },
  });
}

/**
 * `data` maps each known id to its product, active or not. While
 * `isPlaceholderData` is true it is the map for the previous `ids`.
 */
export function useProductsById(ids: readonly string[]) {
  const { catalogDatabase } = useDependencies();
  return useQuery({
    queryKey: [...catalogQueryKey, 'productsById', ids],
    async queryFn() {
      const products = await listProductsByIds(catalogDatabase, ids);
      return new Map(products.map(product => [product.id, product]));
    },
    placeholderData: keepPreviousData,
  });
}

export type ProductGroup = { series: string } | { clipStyleCode: string };

/** Lists the active products of a series or a clip style, by series and size. */
export function useProductGroup(group: ProductGroup) {
  const { catalogDatabase } = useDependencies();
  return useQuery({
    queryKey: [...catalogQueryKey, 'productGroup', group],
    queryFn: () =>
      'series' in group
        ? listProductsBySeries(catalogDatabase, group.series)
        : listProductsByClipStyle(catalogDatabase, group.clipStyleCode),
  });
}
