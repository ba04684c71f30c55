/** @jest-environment node */
import type { IncomingMessage, ServerResponse } from 'node:http';

import { sampleSnapshot } from '../../test/fakes/fakeCatalogApi';
import { openSyncedCatalog, SYNCED_AT } from '../../test/openSyncedCatalog';
import { startLoopbackServer } from '../../test/startLoopbackServer';
import { getCatalogStatus } from '../database/catalog/catalogStatusRepository';
import { findProductByCode } from '../database/catalog/productRepository';
import { createCatalogApi } from './catalogApi';
import { CatalogSync } from './CatalogSync';
import { RESPONSE_TIMEOUT_MS } from './httpClient';

type SendResponse = (
  response: ServerResponse,
  request: IncomingMessage,
) => unknown;

const nextVersion = { version: 2, revisionId: 'next' };
const nextBody = JSON.stringify({
  ...sampleSnapshot,
  ...nextVersion,
  products: [],
});

let sync: CatalogSync;

// Sockets need the real nextTick and setImmediate.
beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }),
);
afterEach(() => jest.useRealTimers());

/** Writes `chunk`, waits until the client has it, then advances the clock. */
async function writeAndPause(
  response: ServerResponse,
  chunk: string,
  pauseMs: number,
) {
  const { progress } = sync.getState();
  await new Promise<void>(resolve => {
    sync.subscribe(() => sync.getState().progress !== progress && resolve());
    response.write(chunk);
  });
  jest.advanceTimersByTime(pauseMs);
}

async function syncFromServer(
  sendCatalog: SendResponse,
  sendVersion: SendResponse = response =>
    response.end(JSON.stringify(nextVersion)),
) {
  const server = await startLoopbackServer((request, response) =>
    (request.url === '/catalog/version' ? sendVersion : sendCatalog)(
      response,
      request,
    ),
  );
  const database = await openSyncedCatalog();
  sync = new CatalogSync(database, createCatalogApi(server.baseUrl));
  const failure = await sync.refresh();
  await server.close();
  return {
    failure,
    status: await getCatalogStatus(database),
    hasOldProduct: (await findProductByCode(database, 'AZ-MC125')) !== null,
  };
}

const keptCache = {
  failure: 'network',
  status: { version: 1, lastSyncAt: SYNCED_AT },
  hasOldProduct: true,
};
const sendPortalPage: SendResponse = response =>
  response.setHeader('Content-Type', 'text/html').end('<h1>Guest Wi-Fi</h1>');

const faults: Record<string, SendResponse> = {
  'truncated JSON': response => response.end(nextBody.slice(0, -40)),
  "a captive portal's page": sendPortalPage,
  'status 500': response => response.writeHead(500).end(nextBody),
  'JSON of another shape': response => response.end('{"ok":true}'),
  'a dropped connection': response =>
    response.write(nextBody.slice(0, 500), () => response.destroy()),
  'no response': () => jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS),
  'a stalled download': response =>
    writeAndPause(response, nextBody.slice(0, 500), RESPONSE_TIMEOUT_MS),
};

test.each(Object.entries(faults))(
  '%s keeps the cache and lastSyncAt',
  async (_, sendCatalog) => {
    expect(await syncFromServer(sendCatalog)).toMatchObject(keptCache);
  },
);

test("a captive portal's page is not a version", async () => {
  const actual = await syncFromServer(
    response => response.end(nextBody),
    sendPortalPage,
  );
  expect(actual).toMatchObject(keptCache);
});

test('a download that progresses outlasts the timeout', async () => {
  const actual = await syncFromServer(async response => {
    for (const chunk of [nextBody.slice(0, 500), nextBody.slice(500, 1000)]) {
      await writeAndPause(response, chunk, RESPONSE_TIMEOUT_MS - 1);
    }
    response.end(nextBody.slice(1000));
  });
  expect(actual).toMatchObject({
    failure: null,
    status: nextVersion,
    hasOldProduct: false,
  });
});

test('the request names the cached version and revision', async () => {
  let actualUrl;
  await syncFromServer((response, request) => {
    actualUrl = request.url;
    response.end(nextBody);
  });
  expect(actualUrl).toBe('/catalog?since=1&revisionId=sample');
});

test.each([
  ['/images/a1', 'https://example.com/api/images/a1'],
  ['https://cdn.example.com/a.png', 'https://cdn.example.com/a.png'],
])('the image %s resolves to %s', (url, expected) => {
  expect(
    createCatalogApi('https://example.com/api/').resolveImageUrl(url),
  ).toBe(expected);
});
