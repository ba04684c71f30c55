import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import {
  listArticleTitles,
  listClipStyles,
  listContacts,
} from '../database/catalog/referenceRepository';
import { catalogQueryKey } from './useCatalogStatus';

export function useClipStyles() {
  const { catalogDatabase } = useDependencies();
  return useQuery({
    queryKey: [...catalogQueryKey, 'clipStyles'],
    queryFn: () => listClipStyles(catalogDatabase),
  });
}

export function useContacts() {
  const { catalogDatabase } = useDependencies();
  return useQuery({
    queryKey: [...catalogQueryKey, 'contacts'],
    queryFn: () => listContacts(catalogDatabase),
  });
}

export function useArticleTitles(ids: readonly string[]) {
  const { catalogDatabase } = useDependencies();
  return useQuery({
    queryKey: [...catalogQueryKey, 'articleTitles', ids],
    queryFn: () => listArticleTitles(catalogDatabase, ids),
  });
}
