import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, RefreshControl } from 'react-native';

import { useDependencies } from '../context/DependenciesContext';
import { useShowToast } from '../context/ToastContext';
import { discardCatalogIfDamaged } from '../database/catalog/openCatalogDatabase';
import { listArticleImageUrls } from '../database/catalog/referenceRepository';
import { useTheme } from '../theme';
import { catalogQueryKey, catalogStatusQueryKey } from './useCatalogStatus';

/** Keeps the catalog current for as long as the app runs. Mount it once. */
export function useCatalogLifecycle(): void {
  useSyncEffects();
  useDamageDetection();
  useForegroundSync();
}

/** Checks the cache file after the first read or write that fails. */
function useDamageDetection(): void {
  const { catalogDatabase, catalogSync } = useDependencies();
  const queryCache = useQueryClient().getQueryCache();
  useEffect(() => {
    let isChecked = false;
    function checkOnceIf(hasFailed: boolean) {
      if (hasFailed && !isChecked) {
        isChecked = true;
        discardCatalogIfDamaged(catalogDatabase).catch(() => undefined);
      }
    }
    const subscriptions = [
      queryCache.subscribe(({ query }) =>
        checkOnceIf(
          query.queryKey[0] === catalogQueryKey[0] &&
            query.state.status === 'error',
        ),
      ),
      catalogSync.subscribe(() =>
        checkOnceIf(catalogSync.getState().failure === 'storage'),
      ),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [catalogDatabase, catalogSync, queryCache]);
}

function useForegroundSync(): void {
  const { catalogApi, catalogSync } = useDependencies();
  useEffect(() => {
    let unsubscribe: (() => void) | undefined;
    function start() {
      if (!unsubscribe) {
        void catalogSync.refresh();
        unsubscribe = catalogApi.subscribeToVersions(
          version => void catalogSync.handleAnnouncement(version),
        );
      }
    }
    function stop() {
      unsubscribe?.();
      unsubscribe = undefined;
    }
    start();
    // iOS reports `inactive` for a permission prompt or the app switcher.
    const subscription = AppState.addEventListener('change', appState =>
      appState === 'background' ? stop() : start(),
    );
    return () => {
      subscription.remove();
      stop();
    };
  }, [catalogApi, catalogSync]);
}

/** Invalidates the queries that a sync outdates and caches article images. */
function useSyncEffects(): void {
  const { catalogApi, catalogDatabase, catalogSync } = useDependencies();
  const queryClient = useQueryClient();
  useEffect(() => {
    let previous = catalogSync.getState();
    // False at each launch, because the system evicts cached images.
    let areImagesCached = false;
    async function cacheArticleImages() {
      const urls = await listArticleImageUrls(catalogDatabase);
      areImagesCached =
        urls.length === 0 ||
        (await Image.prefetch(urls.map(catalogApi.resolveImageUrl), 'disk'));
    }
    return catalogSync.subscribe(() => {
      const current = catalogSync.getState();
      if (current.updateCount !== previous.updateCount) {
        areImagesCached = false;
        void queryClient.invalidateQueries({ queryKey: catalogQueryKey });
      }
      if (previous.isRefreshing && !current.isRefreshing && !current.failure) {
        void queryClient.invalidateQueries({ queryKey: catalogStatusQueryKey });
        if (!areImagesCached) {
          // The next sync retries after a failure.
          cacheArticleImages().catch(() => undefined);
        }
      }
      previous = current;
    });
  }, [catalogApi, catalogDatabase, catalogSync, queryClient]);
}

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
