import { useCallback, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { useDependencies } from '../context/DependenciesContext';
import { useShowToast } from '../context/ToastContext';
import { useTheme } from '../theme';

/** Returns a function that syncs, shows a failure, and resolves to true on success. */
function useRefreshCatalog(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { catalogSync } = useDependencies();
  const showToast = useShowToast();
  return useCallback(async () => {
    const failure = await catalogSync.refresh();
    if (failure) {
      showToast({
        tone: 'error',
        title: t('catalog.sync.failed'),
        message: t(`catalog.sync.failureHint.${failure}`),
      });
    }
    return failure === null;
  }, [catalogSync, showToast, t]);
}

export function useCatalogSync() {
  const { catalogSync } = useDependencies();
  const state = useSyncExternalStore(
    catalogSync.subscribe,
    catalogSync.getState,
  );
  return { ...state, refresh: useRefreshCatalog() };
}

/** Returns a list's `refreshControl`. It spins for a pull, not for a background sync. */
export function useCatalogRefreshControl() {
  const { colors } = useTheme();
  const refresh = useRefreshCatalog();
  const [isPulled, setIsPulled] = useState(false);
  async function handleRefresh() {
    setIsPulled(true);
    await refresh();
    setIsPulled(false);
  }
  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={handleRefresh}
      tintColor={colors.textMuted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.overlay}
    />
  );
}
