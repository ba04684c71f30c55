import type { CatalogVersion } from '../domain/catalog';
import { parseCatalogVersion } from './catalogResponse';

const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;
/** A connection that closes sooner counts as a failure, even after a message. */
const STABLE_CONNECTION_MS = 30_000;

/** Exponential backoff; the jitter spreads clients out after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const upperBoundMs = Math.min(
    MAX_RECONNECT_DELAY_MS,
    INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount,
  );
  return upperBoundMs * (0.5 + Math.random() / 2);
}

function parseMessage(data: unknown): CatalogVersion | null {
  try {
    return parseCatalogVersion(JSON.parse(String(data)));
  } catch {
    // A newer server can send other message types.
    return null;
  }
}

/**
 * Calls `onVersion` with each version that the WebSocket at `url` announces,
 * and reconnects until the returned function is called.
 */
export function subscribeToCatalogEvents(
  url: string,
  onVersion: (version: CatalogVersion) => void,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect() {
    let openedAtMs = Infinity;
    socket = new WebSocket(url);
    socket.onopen = () => {
      openedAtMs = Date.now();
    };
    socket.onmessage = event => {
      const version = parseMessage(event.data);
      if (version) {
        onVersion(version);
      }
    };
    // A close event follows every error event.
    socket.onerror = () => undefined;
    socket.onclose = () => {
      if (Date.now() - openedAtMs >= STABLE_CONNECTION_MS) {
        failureCount = 0;
      }
      reconnectTimer = setTimeout(connect, getReconnectDelayMs(failureCount));
      failureCount += 1;
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    // React Native on Android ignores close() while the socket is connecting.
    socket.onopen = () => socket.close();
    if (socket.readyState !== WebSocket.CONNECTING) {
      socket.close();
    }
  };
}
