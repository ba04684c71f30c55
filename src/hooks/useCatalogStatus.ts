import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import { getCatalogStatus } from '../database/catalog/catalogStatusRepository';
import { getLineName, type Product } from '../domain/catalog';

/** The prefix of every query on the catalog database; a sync invalidates it. */
export const catalogQueryKey = ['catalog'] as const;

export const catalogStatusQueryKey = [...catalogQueryKey, 'status'] as const;

/** `data` is null when no catalog was ever downloaded. */
export function useCatalogStatus() {
  const { catalogDatabase } = useDependencies();
  return useQuery({
    queryKey: catalogStatusQueryKey,
    queryFn: () => getCatalogStatus(catalogDatabase),
  });
}

/** Returns the manufacturer's name for `line`. */
export function useLineName(line: Product['line']): string | undefined {
  const manufacturer = useCatalogStatus().data?.manufacturer;
  return manufacturer && line && getLineName(manufacturer, line);
}
