import { createCatalogApi } from './catalogApi';

class FakeWebSocket {
  static readonly CONNECTING = 0;
  readyState = FakeWebSocket.CONNECTING;
  isClosedByClient = false;
  onopen?: () => void;
  onclose?: () => void;
  onmessage?: (event: { data: string }) => void;

  constructor(readonly url: string) {
    sockets.push(this);
  }

  acceptConnection() {
    this.readyState = 1;
    this.onopen?.();
  }

  close() {
    this.isClosedByClient = true;
    this.onclose?.();
  }
}

let sockets: FakeWebSocket[];
const getLastSocket = () => sockets.at(-1)!;

function subscribe(onVersion = jest.fn()) {
  return createCatalogApi('https://example.com/api/').subscribeToVersions(
    onVersion,
  );
}

/** Drops the connection and returns the time until the next one. */
function measureReconnectDelayMs(): number {
  const startMs = Date.now();
  getLastSocket().onclose?.();
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

beforeEach(() => {
  sockets = [];
  jest.useFakeTimers();
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('connects to the events endpoint under the base URL', () => {
  subscribe();
  expect(getLastSocket().url).toBe('wss://example.com/api/catalog/events');
});

test('reports versions and ignores other messages', () => {
  const onVersion = jest.fn();
  subscribe(onVersion);
  for (const data of [
    '<html>',
    '{"ping":1}',
    '{"version":7,"revisionId":"r"}',
  ]) {
    getLastSocket().onmessage?.({ data });
  }
  expect(onVersion.mock.calls).toEqual([[{ version: 7, revisionId: 'r' }]]);
});

test.each([
  [0, [500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
  [0.5, [750, 1500, 3000, 6000, 12_000, 24_000, 45_000, 45_000]],
])('the delay doubles up to a limit with the jitter %d', (jitter, expected) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);
  subscribe();
  expect(expected.map(measureReconnectDelayMs)).toEqual(expected);
});

test('a stable connection resets the delay', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  subscribe();
  measureReconnectDelayMs();
  getLastSocket().acceptConnection();
  jest.advanceTimersByTime(30_000);
  expect(measureReconnectDelayMs()).toBe(500);
});

test('unsubscribing cancels a pending reconnect', () => {
  const unsubscribe = subscribe();
  getLastSocket().acceptConnection();
  getLastSocket().onclose?.();
  unsubscribe();
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
});

test('unsubscribing while connecting closes the socket when it opens', () => {
  subscribe()();
  getLastSocket().acceptConnection();
  expect(getLastSocket().isClosedByClient).toBe(true);
});

test('the socket URL omits a default port', () => {
  createCatalogApi('https://example.com:443').subscribeToVersions(jest.fn());

  expect(getLastSocket().url).toBe('wss://example.com/catalog/events');
});
