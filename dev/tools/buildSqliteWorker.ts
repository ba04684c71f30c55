import { copyFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { devDirectory } from './paths';

/** Builds the preview's SQLite worker as a static file. Metro cannot bundle it. */
export async function buildSqliteWorker() {
  const outputDirectory = path.join(devDirectory, 'public/sqlite');
  await build({
    entryPoints: [path.join(devDirectory, 'standIns/sqliteWorker.ts')],
    bundle: true,
    format: 'esm',
    outdir: outputDirectory,
  });
  await copyFile(
    require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
    path.join(outputDirectory, 'sqlite3.wasm'),
  );
}
