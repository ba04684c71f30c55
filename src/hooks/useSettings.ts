import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { defaultSettings, type Settings } from '../domain/settings';
import { loadSettings, saveSettings } from '../services/settingsStorage';

/** Start-up loads this query before the first screen renders. */
export const settingsQuery = queryOptions({
  queryKey: ['settings'],
  queryFn: loadSettings,
  gcTime: Infinity,
});

export function useSettings(): Settings {
  return useQuery(settingsQuery).data ?? defaultSettings;
}

/** Stores changes in call order. `useSettings` shows a change once it is stored. */
export function useUpdateSettings() {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'settings' },
    async mutationFn(changes: Partial<Settings>) {
      const current = await queryClient.ensureQueryData(settingsQuery);
      const updated = { ...current, ...changes };
      await saveSettings(updated);
      queryClient.setQueryData(settingsQuery.queryKey, updated);
    },
  });
}
