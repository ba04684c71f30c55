/**
 * Runs a scenario until one SQL call, prints how many steps were confirmed by
 * then, and blocks until its parent kills it. The only argument is a KillPoint
 * as JSON.
 */
import { writeSync } from 'node:fs';

import { interceptSqlDriver } from '../fakes/interceptSqlDriver';
import { createNodeSqlDriver } from '../fakes/nodeSqlDriver';
import { type ScenarioName, scenarios } from './scenarios';

export interface KillPoint {
  scenarioName: ScenarioName;
  directory: string;
  callIndex: number;
  /** The call starts, so the signal arrives while it runs or just after. */
  isDuringCall: boolean;
}

const ORPHAN_TIMEOUT_MS = 60_000;

async function runUntilKillPoint(point: KillPoint) {
  let callCount = 0;
  let confirmedStepCount = 0;
  const driver = interceptSqlDriver(
    createNodeSqlDriver(point.directory),
    async (_, execute) => {
      if (callCount++ < point.callIndex) {
        return execute();
      }
      writeSync(process.stdout.fd, String(confirmedStepCount));
      if (point.isDuringCall) {
        await execute();
      }
      const neverNotified = new Int32Array(new SharedArrayBuffer(4));
      Atomics.wait(neverNotified, 0, 0, ORPHAN_TIMEOUT_MS);
      process.exit(1);
    },
  );
  for (const step of scenarios[point.scenarioName]()) {
    await step(driver);
    confirmedStepCount++;
  }
}

void runUntilKillPoint(JSON.parse(process.argv[2] ?? '') as KillPoint);
