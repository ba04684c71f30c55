import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { buildSync } from 'esbuild';
import fc from 'fast-check';

import { CATALOG_FILE_NAME } from '../../src/database/catalog/openCatalogDatabase';
import {
  openUserDatabase,
  USER_DATABASE_FILE,
} from '../../src/database/user/openUserDatabase';
import { listSentOrders } from '../../src/database/user/orderRepository';
import { getPad } from '../../src/database/user/padRepository';
import { getTotals } from '../../src/domain/orderLine';
import { interceptSqlDriver } from '../fakes/interceptSqlDriver';
import { createNodeSqlDriver } from '../fakes/nodeSqlDriver';
import type { KillPoint } from './scenarioProcess';
import { type ScenarioName, scenarios, SENT_ORDER_IDS } from './scenarios';

const SEED = 20260302;
const KILL_COUNT_PER_SCENARIO = 50;

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'rimwise-faults-'));
const bundlePath = path.join(rootDirectory, 'scenarioProcess.js');
const createDirectory = () => mkdtempSync(path.join(rootDirectory, 'run-'));

beforeAll(() => {
  buildSync({
    entryPoints: [path.join(__dirname, 'scenarioProcess.ts')],
    outfile: bundlePath,
    bundle: true,
    minify: true,
    platform: 'node',
    external: ['better-sqlite3'],
  });
});

afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** Hashes the integrity check, version, schema and every row of both files. */
function hashDatabases(directory: string): string {
  const hash = createHash('sha256');
  for (const fileName of [USER_DATABASE_FILE, CATALOG_FILE_NAME]) {
    const database = new Sqlite(path.join(directory, fileName));
    const tableNames = database
      .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
      .pluck()
      .all();
    for (const sql of [
      'PRAGMA integrity_check',
      'PRAGMA user_version',
      'SELECT sql FROM sqlite_schema',
      ...tableNames.map(name => `SELECT * FROM "${name}"`),
    ]) {
      hash.update(JSON.stringify(database.prepare(sql).raw().all()));
    }
    database.close();
  }
  return hash.digest('hex');
}

/** `stateHashes[n]` is the state after `n` steps of a run that nothing interrupts. */
async function runUninterrupted(scenarioName: ScenarioName) {
  const directory = createDirectory();
  let callCount = 0;
  const driver = interceptSqlDriver(
    createNodeSqlDriver(directory),
    (_, execute) => {
      callCount++;
      return execute();
    },
  );
  const stateHashes = [hashDatabases(directory)];
  for (const step of scenarios[scenarioName]()) {
    await step(driver);
    stateHashes.push(hashDatabases(directory));
  }
  return { directory, stateHashes, callCount };
}

/** Returns the number of steps that the process confirmed before it died. */
async function runAndKill(point: KillPoint): Promise<number> {
  const child = spawn(process.execPath, [bundlePath, JSON.stringify(point)], {
    env: { ...process.env, NODE_PATH: path.resolve('node_modules') },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', chunk => {
    output += chunk;
    child.kill('SIGKILL');
  });
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return Number(output);
}

it.concurrent.each(Object.keys(scenarios) as ScenarioName[])(
  `keeps every confirmed step and no partial one when %s is killed at ${KILL_COUNT_PER_SCENARIO} points`,
  async scenarioName => {
    const steps = scenarios[scenarioName]();
    const { stateHashes, callCount } = await runUninterrupted(scenarioName);
    const allPoints = Array.from({ length: callCount }).flatMap(
      (_, callIndex) =>
        [false, true].map(isDuringCall => ({ callIndex, isDuringCall })),
    );
    const [points = []] = fc.sample(
      fc.shuffledSubarray(allPoints, {
        minLength: KILL_COUNT_PER_SCENARIO,
        maxLength: KILL_COUNT_PER_SCENARIO,
      }),
      { seed: SEED, numRuns: 1 },
    );
    expect(points).toHaveLength(KILL_COUNT_PER_SCENARIO);

    for (const point of points) {
      const directory = createDirectory();
      const stepCount = await runAndKill({ ...point, scenarioName, directory });
      const storedStepCount = stateHashes.indexOf(
        hashDatabases(directory),
        stepCount,
      );
      expect([
        { ...point, storedStepCount: stepCount },
        { ...point, storedStepCount: stepCount + 1 },
      ]).toContainEqual({ ...point, storedStepCount });

      // The app opens the files again and carries on.
      const nextStep = steps[storedStepCount];
      if (nextStep) {
        await nextStep(createNodeSqlDriver(directory));
        expect({ ...point, hash: hashDatabases(directory) }).toEqual({
          ...point,
          hash: stateHashes[storedStepCount + 1],
        });
      }
    }
  },
  300_000,
);

it('ends the sending scenario with each order once and every box accounted for', async () => {
  const { directory } = await runUninterrupted('sending');
  const database = await openUserDatabase(createNodeSqlDriver(directory));
  const orders = (await listSentOrders(database, 10)).reverse();

  const actual = {
    orderIds: orders.map(order => order.id),
    sentBoxes: orders.map(order => getTotals(order.lines).totalBoxes),
    padBoxes: getTotals(await getPad(database)).totalBoxes,
  };

  expect(actual).toEqual({
    orderIds: SENT_ORDER_IDS,
    sentBoxes: [40, 43],
    padBoxes: 3,
  });
});
