import { useQuery } from '@tanstack/react-query';

import { openCatalogDatabase } from '../database/catalog/openCatalogDatabase';
import type { SqlDriver } from '../database/sqlDriver';
import { openUserDatabase } from '../database/user/openUserDatabase';
import { settingsQuery } from './useSettings';

/** Opens both databases and loads the settings. A retry repeats only what failed. */
export function useStorage(sqlDriver: SqlDriver) {
  const catalog = useQuery({
    queryKey: ['storage', 'catalogDatabase'],
    queryFn: () => openCatalogDatabase(sqlDriver),
  });
  const user = useQuery({
    queryKey: ['storage', 'userDatabase'],
    queryFn: () => openUserDatabase(sqlDriver),
  });
  const settings = useQuery(settingsQuery);
  const failedQueries = [catalog, user].filter(query => query.isError);
  return {
    catalogDatabase: catalog.data,
    userDatabase: user.data,
    hasSettings: settings.isSuccess,
    isError: failedQueries.length > 0,
    retry: () => failedQueries.forEach(query => void query.refetch()),
  };
}
