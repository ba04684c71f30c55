import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { catalogQueryKey } from './useCatalogStatus';
import { useDependencies } from '../context/DependenciesContext';
import { getCatalogStatus } from '../database/catalog/catalogStatusRepository';
import { listProductsByIds } from '../database/catalog/productRepository';
import {
  getProductIds,
  type OrderItem,
  type ProductLookup,
} from '../domain/orderLine';

const emptyLookup: ProductLookup = new Map();

/**
 * The catalog's view of `items`. It is empty while the catalog is loading,
 * unreadable or never downloaded, so no caller waits for it.
 */
export function useProductLookup(
  items: readonly Pick<OrderItem, 'productId'>[],
): ProductLookup {
  const { catalogDatabase } = useDependencies();
  const ids = getProductIds(items);
  const query = useQuery({
    queryKey: [...catalogQueryKey, 'productLookup', ids],
    async queryFn(): Promise<ProductLookup> {
      // A sync stores the status with the products, so this sequence never
      // pairs a status with the empty tables from before the first sync.
      if (!(await getCatalogStatus(catalogDatabase))) {
        return emptyLookup;
      }
      const products = await listProductsByIds(catalogDatabase, ids);
      return new Map([
        ...ids.map(id => [id, null] as const),
        ...products.map(product => [product.id, product] as const),
      ]);
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return query.data ?? emptyLookup;
}
