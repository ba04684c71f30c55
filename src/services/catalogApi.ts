import type { CatalogChanges, CatalogVersion } from '../domain/catalog';
import { subscribeToCatalogEvents } from './catalogEvents';
import { parseCatalogChanges, parseCatalogVersion } from './catalogResponse';
import { createHttpClient, RESPONSE_TIMEOUT_MS } from './httpClient';

export interface CatalogApi {
  getVersion(): Promise<CatalogVersion>;
  /**
   * Downloads the changes after `since`, or a snapshot. `onProgress` receives
   * the downloaded fraction, estimated when the length is unknown.
   */
  getChanges(
    since: CatalogVersion | null,
    onProgress: (fraction: number) => void,
  ): Promise<CatalogChanges>;
  /** Reports each published version until the returned function is called. */
  subscribeToVersions(onVersion: (version: CatalogVersion) => void): () => void;
  /** Makes an image path from the catalog absolute. */
  resolveImageUrl(url: string): string;
}

export function joinImageUrl(baseUrl: string, url: string): string {
  return url.startsWith('/') ? baseUrl.replace(/\/+$/, '') + url : url;
}

/** A download fails after RESPONSE_TIMEOUT_MS without data, however long it runs. */
export function createCatalogApi(baseUrl: string): CatalogApi {
  const httpClient = createHttpClient(baseUrl);
  // URL drops a default port. Phones would send it in only one of Host and
  // Origin, and the server refuses a WebSocket whose two headers differ.
  const { href } = new URL(httpClient.getUri({ url: '/catalog/events' }));
  const eventsUrl = href.replace(/^http/, 'ws');

  return {
    async getVersion() {
      const response = await httpClient.get<unknown>('/catalog/version');
      return parseCatalogVersion(response.data);
    },

    async getChanges(since, onProgress) {
      const idleTimeout = startIdleTimeout(RESPONSE_TIMEOUT_MS);
      let progressEventCount = 0;
      try {
        const response = await httpClient.get<unknown>('/catalog', {
          params: since
            ? { since: since.version, revisionId: since.revisionId }
            : {},
          // On a phone, axios's timeout limits the whole transfer.
          timeout: 0,
          signal: idleTimeout.signal,
          onDownloadProgress({ progress }) {
            idleTimeout.restart();
            progressEventCount += 1;
            onProgress(progress ?? estimateFraction(progressEventCount));
          },
        });
        return parseCatalogChanges(response.data);
      } finally {
        idleTimeout.cancel();
      }
    },

    subscribeToVersions: onVersion =>
      subscribeToCatalogEvents(eventsUrl, onVersion),

    resolveImageUrl: url => joinImageUrl(baseUrl, url),
  };
}

/**
 * Phones report no length for a gzip response. The estimate grows while data
 * arrives and never reaches 1.
 */
function estimateFraction(progressEventCount: number): number {
  const halfwayEventCount = 12;
  return progressEventCount / (progressEventCount + halfwayEventCount);
}

function startIdleTimeout(timeoutMs: number) {
  const controller = new AbortController();
  const startTimer = () => setTimeout(() => controller.abort(), timeoutMs);
  let timer: ReturnType<typeof setTimeout> | undefined = startTimer();
  return {
    signal: controller.signal,
    restart() {
      if (timer !== undefined) {
        clearTimeout(timer);
        timer = startTimer();
      }
    },
    cancel() {
      clearTimeout(timer);
      timer = undefined;
    },
  };
}
