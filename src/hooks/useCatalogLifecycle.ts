import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '../context/DependenciesContext';
import { discardCatalogIfDamaged } from '../database/catalog/openCatalogDatabase';
import { listArticleImageUrls } from '../database/catalog/referenceRepository';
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
  const { catalogSync } = useDependencies();
  useEffect(() => {
    let stopLiveUpdates: (() => void) | undefined;
    function start() {
      stopLiveUpdates ??= catalogSync.startLiveUpdates();
    }
    function stop() {
      stopLiveUpdates?.();
      stopLiveUpdates = undefined;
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
  }, [catalogSync]);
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
        // A screen that opens later would show invalidated data while it reloads.
        queryClient.removeQueries({
          queryKey: catalogQueryKey,
          type: 'inactive',
          fetchStatus: 'idle',
        });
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
