import fc from 'fast-check';

import sampleCatalog from '../../dev/catalog.json';
import { applyCatalogChanges } from '../../src/database/catalog/applyCatalogChanges';
import { openCatalogDatabase } from '../../src/database/catalog/openCatalogDatabase';
import { type Database, openDatabase } from '../../src/database/Database';
import type { SqlDriver } from '../../src/database/sqlDriver';
import {
  openUserDatabase,
  USER_DATABASE_FILE,
} from '../../src/database/user/openUserDatabase';
import {
  confirmPendingOrder,
  savePendingOrder,
} from '../../src/database/user/orderRepository';
import { saveHeaderField } from '../../src/database/user/padHeaderRepository';
import { editPad, getPad } from '../../src/database/user/padRepository';
import { userMigrations } from '../../src/database/user/userMigrations';
import {
  adjustLineQuantity,
  appendLines,
  removeLine,
  setLineNote,
} from '../../src/domain/orderPad';
import { parseCatalogChanges } from '../../src/services/catalogResponse';
import { buildLine, buildLines, buildOrder, seedPad } from '../orderFixtures';

/**
 * One operation that the app confirms to the user. It opens and closes its
 * database, so a scenario can resume at any step.
 */
export type Step = (driver: SqlDriver) => Promise<void>;

function createStep(
  open: (driver: SqlDriver) => Promise<Database>,
  operation?: (database: Database) => Promise<unknown>,
): Step {
  return async driver => {
    const database = await open(driver);
    await operation?.(database);
    await database.close();
  };
}

const createUserStep = (operation?: (database: Database) => Promise<unknown>) =>
  createStep(openUserDatabase, operation);

function createPadSteps(): Step[] {
  const edits = fc.sample(
    fc.record({
      part: fc.integer({ min: 1, max: 30 }),
      quantity: fc.integer({ min: 1, max: 50 }),
    }),
    { seed: 1, numRuns: 3 },
  );
  return [
    createUserStep(),
    createUserStep(database => seedPad(database, buildLines(120))),
    ...edits.flatMap(({ part, quantity }, index) => {
      const lineId = `line-PART-${part}`;
      const replacement = buildLine(`NEW-${index}`, { quantity });
      return [
        createUserStep(database =>
          editPad(database, pad => adjustLineQuantity(pad, lineId, quantity)),
        ),
        createUserStep(database =>
          editPad(database, pad => setLineNote(pad, lineId, `Note ${index}`)),
        ),
        createUserStep(database =>
          editPad(database, pad =>
            appendLines(removeLine(pad, lineId).lines, [replacement]),
          ),
        ),
      ];
    }),
  ];
}

export const SENT_ORDER_IDS = ['order-1', 'order-2'];

function createSendingSteps(): Step[] {
  return [
    createUserStep(),
    ...SENT_ORDER_IDS.flatMap(id => [
      createUserStep(database => seedPad(database, buildLines(40))),
      createUserStep(database =>
        saveHeaderField(database, 'poReference', 'PO-1182'),
      ),
      createUserStep(async database =>
        savePendingOrder(
          database,
          buildOrder({ id, lines: await getPad(database) }),
        ),
      ),
      // Added while the composer is open.
      createUserStep(database => seedPad(database, buildLines(3))),
      // The second confirmation is the answer to the question after a restart.
      createUserStep(database => confirmPendingOrder(database, id)),
      createUserStep(database => confirmPendingOrder(database, id)),
    ]),
  ];
}

function createSyncSteps(): Step[] {
  const { products, deleted } = sampleCatalog;
  const renameProducts = (count: number, suffix: string) =>
    products
      .slice(0, count)
      .map(product => ({ ...product, name: `${product.name} ${suffix}` }));
  const responses = [
    sampleCatalog,
    {
      ...sampleCatalog,
      version: sampleCatalog.version + 1,
      isSnapshot: false,
      products: renameProducts(100, 'II'),
      deleted: { ...deleted, productIds: ['fs-hammer'] },
    },
    {
      ...sampleCatalog,
      version: sampleCatalog.version + 2,
      products: renameProducts(200, 'III'),
    },
  ];
  return [
    createStep(openCatalogDatabase),
    ...responses.map(response =>
      createStep(openCatalogDatabase, database =>
        applyCatalogChanges(
          database,
          parseCatalogChanges(response),
          '2026-03-02T15:00:00.000Z',
        ),
      ),
    ),
  ];
}

/** The riskiest kind of migration: for a moment the pad's table does not exist. */
const rebuildPadMigration = `
  CREATE TABLE rebuilt_pad_lines AS SELECT *, 0 AS added_column FROM pad_lines;
  DROP TABLE pad_lines;
  ALTER TABLE rebuilt_pad_lines RENAME TO pad_lines`;

function createMigrationSteps(): Step[] {
  return [
    createUserStep(),
    createStep(openCatalogDatabase),
    createUserStep(database => seedPad(database, buildLines(200))),
    createStep(driver =>
      openDatabase(driver, USER_DATABASE_FILE, [
        ...userMigrations,
        rebuildPadMigration,
      ]),
    ),
  ];
}

export const scenarios = {
  padEdits: createPadSteps,
  sending: createSendingSteps,
  sync: createSyncSteps,
  migration: createMigrationSteps,
};

export type ScenarioName = keyof typeof scenarios;
