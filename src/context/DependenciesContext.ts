import { createContext } from 'react';

import type { Database } from '../database/Database';
import type { CatalogSync } from '../services/CatalogSync';
import type { AppDependencies } from '../services/dependencies';
import { useRequiredContext } from './useRequiredContext';

/** What start-up builds from the entry point's dependencies. */
interface RuntimeDependencies extends AppDependencies {
  catalogDatabase: Database;
  userDatabase: Database;
  catalogSync: CatalogSync;
}

export const DependenciesContext = createContext<RuntimeDependencies | null>(
  null,
);

export function useDependencies() {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
