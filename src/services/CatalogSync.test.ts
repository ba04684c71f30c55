import {
  createObservedSqlDriver,
  getSampleProduct,
} from '../../test/catalogFixtures';
import {
  createFakeCatalogApi,
  sampleSnapshot,
} from '../../test/fakes/fakeCatalogApi';
import { openSyncedCatalog, SYNCED_AT } from '../../test/openSyncedCatalog';
import { getCatalogStatus } from '../database/catalog/catalogStatusRepository';
import { findProductByCode } from '../database/catalog/productRepository';
import { CatalogSync, RETRY_INTERVAL_MS } from './CatalogSync';

async function createSync(api = createFakeCatalogApi()) {
  const database = await openSyncedCatalog();
  const getChanges = jest.spyOn(api, 'getChanges');
  return { api, database, getChanges, sync: new CatalogSync(database, api) };
}

function waitForDownload(sync: CatalogSync) {
  return new Promise<void>(resolve =>
    sync.subscribe(() => sync.getState().progress?.fraction && resolve()),
  );
}

test('an unchanged version is not downloaded', async () => {
  const { sync, getChanges } = await createSync();
  await sync.refresh();
  expect(getChanges).not.toHaveBeenCalled();
});

test('an unchanged version still updates lastSyncAt', async () => {
  const { sync, database } = await createSync();
  await sync.refresh();
  expect((await getCatalogStatus(database))?.lastSyncAt).not.toBe(SYNCED_AT);
});

test('an equal version with another revisionId replaces the catalog', async () => {
  const snapshot = {
    ...sampleSnapshot,
    revisionId: 'restored',
    products: [getSampleProduct('AZ-MC050')],
  };
  const { sync, database } = await createSync(
    createFakeCatalogApi({ snapshot }),
  );
  await sync.refresh();
  expect(await findProductByCode(database, 'AZ-MC125')).toBeNull();
});

test('simultaneous refreshes download once', async () => {
  const { api, sync, getChanges } = await createSync();
  api.setVersion(2);
  await Promise.all([sync.refresh(), sync.refresh()]);
  expect(getChanges).toHaveBeenCalledTimes(1);
});

test('a version announced during a download is applied afterwards', async () => {
  const { api, sync, database } = await createSync();
  api.subscribeToVersions(version => void sync.handleAnnouncement(version));
  const resumeDownloads = api.pauseDownloads();
  api.publish({});
  await waitForDownload(sync);

  api.publish({});
  resumeDownloads();
  await sync.refresh();

  expect(await getCatalogStatus(database)).toMatchObject({ version: 3 });
});

test('an announcement is applied while the version endpoint lags', async () => {
  const { api, sync, database } = await createSync();
  const laggingVersion = await api.getVersion();
  api.setVersion(2);
  const announcedVersion = await api.getVersion();
  jest.spyOn(api, 'getVersion').mockResolvedValue(laggingVersion);

  await sync.handleAnnouncement(announcedVersion);

  expect(await getCatalogStatus(database)).toMatchObject({ version: 2 });
});

test('a success clears the previous failure', async () => {
  const { api, sync } = await createSync(
    createFakeCatalogApi({ isUnreachable: true }),
  );
  expect(await sync.refresh()).toBe('network');
  api.setUnreachable(false);
  await sync.refresh();
  expect(sync.getState().failure).toBeNull();
});

test('a failed write is a storage failure', async () => {
  const beforeCall = jest.fn();
  const database = await openSyncedCatalog(
    {},
    createObservedSqlDriver(beforeCall),
  );
  beforeCall.mockImplementation(
    sql => sql === 'COMMIT' && Promise.reject(new Error('SQLITE_FULL')),
  );
  const sync = new CatalogSync(database, createFakeCatalogApi({ version: 2 }));

  expect(await sync.refresh()).toBe('storage');
});

describe('live updates', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('retry an announced version whose download failed', async () => {
    const { api, sync, database, getChanges } = await createSync();
    sync.startLiveUpdates();
    getChanges.mockRejectedValueOnce(new Error('connection reset'));
    api.publish({});

    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

    expect(await getCatalogStatus(database)).toMatchObject({ version: 2 });
  });

  test('make only the first request while the catalog is current', async () => {
    const { api, sync } = await createSync();
    const getVersion = jest.spyOn(api, 'getVersion');
    sync.startLiveUpdates();

    await jest.advanceTimersByTimeAsync(10 * RETRY_INTERVAL_MS);

    expect(getVersion).toHaveBeenCalledTimes(1);
  });

  test('do not retry once they are stopped', async () => {
    const { api, sync } = await createSync(
      createFakeCatalogApi({ isUnreachable: true }),
    );
    const getVersion = jest.spyOn(api, 'getVersion');
    sync.startLiveUpdates()();

    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

    expect(getVersion).toHaveBeenCalledTimes(1);
  });
});
