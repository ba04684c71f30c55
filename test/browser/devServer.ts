import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';

import { buildGoProgram } from '../../dev/tools/buildGoProgram';
import { serverDirectory } from '../../dev/tools/paths';
import {
  findFreePort,
  stopProcess,
  waitUntilReady,
} from '../../dev/tools/processes';

export const testLogin = {
  email: 'editor@example.com',
  password: 'rimwise-dev-password',
};

/** Returns DATABASE_DSN with its database name replaced by `databaseName`. */
export function getDatabaseDsn(databaseName: string): string {
  const dsn = process.env.DATABASE_DSN ?? 'root@tcp(127.0.0.1:3306)/';
  return dsn.replace(/\/[^/?]*(?=\?[^/]*$|$)/, `/${databaseName}`);
}

/** Starts the Go dev server on a MySQL database that is dropped when it stops. */
export async function startDevServer({ isEmpty = false } = {}) {
  const address = `127.0.0.1:${await findFreePort()}`;
  const url = `http://${address}`;
  const databaseDsn = getDatabaseDsn(
    `rimwise_browser_${randomBytes(6).toString('hex')}`,
  );
  const server = spawn(
    await buildGoProgram('./dev'),
    isEmpty ? ['-drop-database', '-empty'] : ['-drop-database'],
    {
      cwd: serverDirectory,
      env: {
        ...process.env,
        DATABASE_DSN: databaseDsn,
        HTTP_ADDR: address,
        PUBLIC_URL: url,
      },
    },
  );
  let output = '';
  server.stdout.on('data', chunk => (output += chunk));
  server.stderr.on('data', chunk => (output += chunk));
  try {
    await waitUntilReady(server, `${url}/readyz`);
  } catch (cause) {
    await stopProcess(server);
    throw new Error(`The dev server did not start:\n${output}`, { cause });
  }
  return {
    url,
    databaseDsn,
    getOutput: () => output,
    stop: () => stopProcess(server),
  };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
