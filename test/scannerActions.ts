import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { openUserDatabase } from '../src/database/user/openUserDatabase';
import { getPad } from '../src/database/user/padRepository';
import { SCAN_ABSENCE_MS } from '../src/domain/scanRepeat';
import { ScanClock } from '../src/services/scanClock';
import { fakeCamera } from './fakes/fakeCamera';
import { pressButton, renderApp } from './renderApp';

const FRAME_INTERVAL_MS = 100;

/** Opens the product scanner from the catalog, on a clock that the test advances. */
export async function renderProductScanner(
  options: Parameters<typeof renderApp>[0] = {},
) {
  const app = await renderApp({ ...options, tab: 'Catalog' });
  await pressButton('Scan a barcode');
  await screen.findByText('Scan boxes');
  let timeMs = 0;
  jest.spyOn(ScanClock.prototype, 'getTimeMs').mockImplementation(() => timeMs);
  return {
    ...app,
    /** Keeps `payloads` in view for `durationMs`, with a read on every frame. */
    async holdCodes(payloads: string[], durationMs = FRAME_INTERVAL_MS) {
      for (const endMs = timeMs + durationMs; timeMs < endMs;) {
        await fakeCamera.showCode(...payloads);
        timeMs += FRAME_INTERVAL_MS;
      }
    },
    moveAway() {
      timeMs += SCAN_ABSENCE_MS;
    },
    /** The stored pad as [part number, quantity] pairs. */
    async readPad() {
      const database = await openUserDatabase(app.sqlDriver);
      const pad = await getPad(database);
      await database.close();
      return pad.map(line => [line.partNumber, line.quantity]);
    },
  };
}

export async function changeAppState(appState: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => {
    for (const [eventType, listener] of calls) {
      if (eventType === 'change') {
        listener(appState);
      }
    }
  });
}
