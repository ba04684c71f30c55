import { createContext } from 'react';

import type { Database } from '../database/Database';
import type { AppDependencies } from '../services/dependencies';
import { useRequiredContext } from './useRequiredContext';

export interface OpenDatabases {
  catalogDatabase: Database;
  userDatabase: Database;
}

export const DependenciesContext = createContext<
  (AppDependencies & OpenDatabases) | null
>(null);

export function useDependencies() {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
