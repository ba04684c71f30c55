import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import { getProductLookup } from '../database/catalog/productLookupRepository';
import type { ProductLookup, ProductReference } from '../domain/orderLine';
import { catalogQueryKey } from './useCatalogStatus';

const EMPTY_LOOKUP: ProductLookup = new Map();

/**
 * The catalog's view of `items`. It is empty while the catalog is loading,
 * unreadable or never downloaded, so no caller waits for it.
 */
export function useProductLookup(
  items: readonly ProductReference[],
): ProductLookup {
  const { catalogDatabase } = useDependencies();
  const references = items.flatMap(({ productId, partNumber }) =>
    productId === undefined ? [] : { productId, partNumber },
  );
  const query = useQuery({
    queryKey: [...catalogQueryKey, 'productLookup', references],
    queryFn: () => getProductLookup(catalogDatabase, references),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return query.data ?? EMPTY_LOOKUP;
}
