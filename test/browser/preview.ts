import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { buildSqliteWorker } from '../../dev/tools/buildSqliteWorker';
import { devDirectory, expoCliPath } from '../../dev/tools/paths';
import { runCommand } from '../../dev/tools/processes';

const outputDirectory = path.join(devDirectory, 'dist');

/** Exports the browser preview to dev/dist. */
export async function buildPreview() {
  await buildSqliteWorker();
  await runCommand(
    process.execPath,
    [expoCliPath, 'export', '--platform', 'web'],
    {
      cwd: devDirectory,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: '',
      },
    },
  );
}

/** Serves the exported preview, unless PREVIEW_URL names a running `npm run dev:app`. */
export async function servePreview(): Promise<{ url: string; stop(): void }> {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, stop: () => undefined };
  }
  const server = createServer(sirv(outputDirectory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
