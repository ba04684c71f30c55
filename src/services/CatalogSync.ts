import { applyCatalogChanges } from '../database/catalog/applyCatalogChanges';
import {
  getCatalogStatus,
  setLastSyncAt,
} from '../database/catalog/catalogStatusRepository';
import type { Database } from '../database/Database';
import { type CatalogVersion, isSameVersion } from '../domain/catalog';
import type { CatalogApi } from './catalogApi';

export const RETRY_INTERVAL_MS = 60_000;

/** `network` covers every response that is missing, refused or malformed. */
export type SyncFailure = 'network' | 'storage';

export interface SyncProgress {
  phase: 'downloading' | 'saving';
  /** The completed part of the phase, from 0 to 1. */
  fraction: number;
}

export interface SyncState {
  isRefreshing: boolean;
  /** Null while no changes are being downloaded or saved. */
  progress: SyncProgress | null;
  /** Why the latest finished sync failed. */
  failure: SyncFailure | null;
  /** The number of snapshots and deltas that were applied since launch. */
  updateCount: number;
}

/** Keeps the catalog cache equal to the server's, one sync at a time. */
export class CatalogSync {
  private state: SyncState = {
    isRefreshing: false,
    progress: null,
    failure: null,
    updateCount: 0,
  };
  private readonly listeners = new Set<() => void>();
  private runningSync: Promise<SyncFailure | null> | null = null;
  private announcedVersion: CatalogVersion | null = null;

  constructor(
    private readonly database: Database,
    private readonly api: CatalogApi,
  ) {}

  readonly getState = (): SyncState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Starts a sync, or joins the running one. Resolves to null on success. */
  refresh(): Promise<SyncFailure | null> {
    this.runningSync ??= this.syncUntilCurrent();
    return this.runningSync;
  }

  /**
   * Syncs now and on each announcement until the returned function is called.
   * The server announces a version once, so a failed download is retried.
   */
  startLiveUpdates(): () => void {
    void this.refresh();
    const unsubscribe = this.api.subscribeToVersions(
      version => void this.handleAnnouncement(version),
    );
    const retryTimer = setInterval(() => {
      if (this.state.failure === 'network') {
        void this.refresh();
      }
    }, RETRY_INTERVAL_MS);
    return () => {
      clearInterval(retryTimer);
      unsubscribe();
    };
  }

  /** Syncs to a pushed `version`, after the running sync if there is one. */
  handleAnnouncement(version: CatalogVersion): Promise<SyncFailure | null> {
    this.announcedVersion = version;
    return this.refresh();
  }

  private async syncUntilCurrent(): Promise<SyncFailure | null> {
    this.setState({ isRefreshing: true });
    let failure: SyncFailure | null;
    do {
      const announcedVersion = this.announcedVersion;
      this.announcedVersion = null;
      try {
        await this.syncOnce(announcedVersion);
        failure = null;
      } catch (error) {
        failure = error instanceof RequestError ? 'network' : 'storage';
      }
    } while (this.announcedVersion);
    this.runningSync = null;
    this.setState({ isRefreshing: false, progress: null, failure });
    return failure;
  }

  private async syncOnce(
    announcedVersion: CatalogVersion | null,
  ): Promise<void> {
    const cached = await getCatalogStatus(this.database);
    if (cached) {
      // The version endpoint can lag behind an announcement by a second.
      const current =
        announcedVersion ??
        (await this.api.getVersion().catch(throwRequestError));
      if (isSameVersion(cached, current)) {
        await setLastSyncAt(this.database, new Date().toISOString());
        return;
      }
    }
    this.setState({ progress: { phase: 'downloading', fraction: 0 } });
    const changes = await this.api
      .getChanges(cached, fraction =>
        this.setState({ progress: { phase: 'downloading', fraction } }),
      )
      .catch(throwRequestError);
    if (!cached && !changes.isSnapshot) {
      throw new RequestError('isSnapshot is false for a request without since');
    }
    await applyCatalogChanges(
      this.database,
      changes,
      new Date().toISOString(),
      fraction => this.setState({ progress: { phase: 'saving', fraction } }),
    );
    this.setState({ updateCount: this.state.updateCount + 1 });
  }

  private setState(change: Partial<SyncState>): void {
    this.state = { ...this.state, ...change };
    this.listeners.forEach(listener => listener());
  }
}

class RequestError extends Error {}

function throwRequestError(cause: unknown): never {
  throw new RequestError('The catalog request failed', { cause });
}
