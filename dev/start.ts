// Starts the Go dev server and Expo, and stops both when either one ends.
import { spawn, type ChildProcess } from 'node:child_process';
import { parseArgs } from 'node:util';

import { buildGoProgram } from './tools/buildGoProgram';
import { buildSqliteWorker } from './tools/buildSqliteWorker';
import { devDirectory, expoCliPath, serverDirectory } from './tools/paths';
import { stopProcess, waitUntilReady } from './tools/processes';

const { values: options } = parseArgs({
  options: {
    'app-only': { type: 'boolean', default: false },
    empty: { type: 'boolean', default: false },
    port: { type: 'string', default: '8081' },
  },
});
const children: ChildProcess[] = [];

async function stopAll(exitCode: number) {
  await Promise.all(children.map(stopProcess));
  process.exit(exitCode);
}

function superviseProcess(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.on('exit', exitCode => stopAll(exitCode ?? 0));
}

async function startServer(): Promise<string> {
  const address = process.env.HTTP_ADDR ?? '127.0.0.1:8080';
  console.log('Building the server…');
  const executablePath = await buildGoProgram('./dev');
  const server = superviseProcess(
    spawn(executablePath, options.empty ? ['-empty'] : [], {
      cwd: serverDirectory,
      env: { ...process.env, HTTP_ADDR: address },
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
  );
  const apiUrl = `http://${address}`;
  await waitUntilReady(server, `${apiUrl}/readyz`);
  return apiUrl;
}

function startExpo(apiUrl: string) {
  superviseProcess(
    spawn(
      process.execPath,
      [expoCliPath, 'start', devDirectory, '--port', options.port],
      {
        env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
        stdio: 'inherit',
      },
    ),
  );
  console.log(`App:        http://localhost:${options.port}`);
}

async function main() {
  await buildSqliteWorker();
  startExpo(options['app-only'] ? '' : await startServer());
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopAll(0));
}
main().catch(error => {
  console.error(error instanceof Error ? error.message : error);
  return stopAll(1);
});
