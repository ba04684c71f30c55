import {
  spawn,
  type ChildProcess,
  type SpawnOptions,
} from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const pollInterval = 100;
const startTimeout = 180_000;

/** Runs a command with the terminal's output and rejects unless it exits with 0. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  options: SpawnOptions = {},
) {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    ...options,
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(
      `${command} ${commandArguments.join(' ')} exited with code ${exitCode}`,
    );
  }
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(child: ChildProcess) {
  if (!hasExited(child)) {
    child.kill('SIGTERM');
    await once(child, 'exit');
  }
}

/** Resolves when `url` answers with 2xx, and rejects when `child` exits first. */
export async function waitUntilReady(child: ChildProcess, url: string) {
  const deadline = Date.now() + startTimeout;
  while (Date.now() < deadline) {
    await sleep(pollInterval);
    if (hasExited(child)) {
      throw new Error(`${child.spawnfile} exited before ${url} answered`);
    }
    const response = await fetch(url).catch(() => undefined);
    await response?.body?.cancel();
    if (response?.ok) {
      return;
    }
  }
  throw new Error(`${url} did not answer within ${startTimeout} ms`);
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
