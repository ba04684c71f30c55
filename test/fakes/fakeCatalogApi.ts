import sampleCatalog from '../../dev/catalog.json';
import { type CatalogVersion, isSameVersion } from '../../src/domain/catalog';
import { type CatalogApi, joinImageUrl } from '../../src/services/catalogApi';
import {
  type CatalogResponse,
  parseCatalogChanges,
} from '../../src/services/catalogResponse';

export const sampleSnapshot = sampleCatalog as CatalogResponse;

/** Records to add or replace, and keys to delete. */
export type CatalogEdit = Partial<
  Omit<CatalogResponse, keyof CatalogVersion | 'isSnapshot' | 'deleted'>
> & { deleted?: Partial<CatalogResponse['deleted']> };

export interface FakeCatalogApiOptions {
  /** Defaults to dev/catalog.json. */
  snapshot?: CatalogResponse;
  version?: number;
  imageBaseUrl?: string;
  isUnreachable?: boolean;
}

export interface FakeCatalogApi extends CatalogApi {
  /** Applies `edit` as the next version and announces it to subscribers. */
  publish(edit: CatalogEdit): void;
  /** Changes the version without announcing it. */
  setVersion(version: number): void;
  /** While true, every request fails and nothing is announced. */
  setUnreachable(isUnreachable: boolean): void;
  /** Holds downloads at 40% until the returned function is called. */
  pauseDownloads(): () => void;
  getSubscriberCount(): number;
}

const getId = (record: { id: string }) => record.id;
const getCode = (record: { code: string }) => record.code;

export function createFakeCatalogApi({
  snapshot = sampleSnapshot,
  version = snapshot.version,
  imageBaseUrl = 'https://images.example.com',
  isUnreachable = false,
}: FakeCatalogApiOptions = {}): FakeCatalogApi {
  let current: CatalogResponse = { ...snapshot, version };
  const history = [current];
  const subscribers = new Set<(version: CatalogVersion) => void>();
  let downloadGate = Promise.resolve();

  function getCurrentVersion(): CatalogVersion {
    if (isUnreachable) {
      throw new Error('The fake catalog API is set to unreachable');
    }
    return { version: current.version, revisionId: current.revisionId };
  }

  function commitVersion(next: CatalogResponse) {
    current = { ...next, revisionId: `revision-${history.length}` };
    history.push(current);
  }

  return {
    getVersion: async () => getCurrentVersion(),

    async getChanges(since, onProgress) {
      getCurrentVersion();
      const base = since && history.find(past => isSameVersion(past, since));
      const response = base ? createDelta(base, current) : current;
      onProgress(0.4);
      await downloadGate;
      return parseCatalogChanges(response);
    },

    subscribeToVersions(onVersion) {
      subscribers.add(onVersion);
      return () => subscribers.delete(onVersion);
    },

    resolveImageUrl: url => joinImageUrl(imageBaseUrl, url),

    publish(edit) {
      commitVersion(applyEdit(current, edit));
      if (!isUnreachable) {
        subscribers.forEach(onVersion => onVersion(getCurrentVersion()));
      }
    },

    setVersion: nextVersion =>
      commitVersion({ ...current, version: nextVersion }),

    setUnreachable(value) {
      isUnreachable = value;
    },

    pauseDownloads() {
      let resumeDownloads = () => {};
      downloadGate = new Promise(resolve => {
        resumeDownloads = resolve;
      });
      return resumeDownloads;
    },

    getSubscriberCount: () => subscribers.size,
  };
}

function applyEdit(
  base: CatalogResponse,
  { deleted = {}, ...edit }: CatalogEdit,
): CatalogResponse {
  return {
    ...base,
    version: base.version + 1,
    manufacturer: edit.manufacturer ?? base.manufacturer,
    clipStyles: mergeRecords(
      getCode,
      base.clipStyles,
      edit.clipStyles,
      deleted.clipStyleCodes,
    ),
    products: mergeRecords(
      getId,
      base.products,
      edit.products,
      deleted.productIds,
    ),
    fitmentRules: mergeRecords(
      getId,
      base.fitmentRules,
      edit.fitmentRules,
      deleted.fitmentRuleIds,
    ),
    articles: mergeRecords(
      getId,
      base.articles,
      edit.articles,
      deleted.articleIds,
    ),
    contacts: mergeRecords(
      getId,
      base.contacts,
      edit.contacts,
      deleted.contactIds,
    ),
  };
}

function mergeRecords<Item>(
  getKey: (record: NoInfer<Item>) => string,
  records: Item[],
  changedRecords: Item[] = [],
  deletedKeys: string[] = [],
): Item[] {
  const recordsByKey = new Map(
    [...records, ...changedRecords].map(record => [getKey(record), record]),
  );
  deletedKeys.forEach(key => recordsByKey.delete(key));
  return [...recordsByKey.values()];
}

function createDelta(
  base: CatalogResponse,
  current: CatalogResponse,
): CatalogResponse {
  const clipStyles = diffRecords(getCode, base.clipStyles, current.clipStyles);
  const products = diffRecords(getId, base.products, current.products);
  const rules = diffRecords(getId, base.fitmentRules, current.fitmentRules);
  const articles = diffRecords(getId, base.articles, current.articles);
  const contacts = diffRecords(getId, base.contacts, current.contacts);
  return {
    ...current,
    isSnapshot: false,
    clipStyles: clipStyles.changed,
    products: products.changed,
    fitmentRules: rules.changed,
    articles: articles.changed,
    contacts: contacts.changed,
    deleted: {
      clipStyleCodes: clipStyles.deletedKeys,
      productIds: products.deletedKeys,
      fitmentRuleIds: rules.deletedKeys,
      articleIds: articles.deletedKeys,
      contactIds: contacts.deletedKeys,
    },
  };
}

function diffRecords<Item>(
  getKey: (record: NoInfer<Item>) => string,
  baseRecords: Item[],
  currentRecords: Item[],
): { changed: Item[]; deletedKeys: string[] } {
  const unchangedRecords = new Set(baseRecords);
  const currentKeys = new Set(currentRecords.map(getKey));
  return {
    changed: currentRecords.filter(record => !unchangedRecords.has(record)),
    deletedKeys: baseRecords.map(getKey).filter(key => !currentKeys.has(key)),
  };
}
