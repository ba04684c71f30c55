import { Database } from '../../src/database/Database';
import type { SqlValue } from '../../src/database/sqlDriver';
import { USER_DATABASE_FILE } from '../../src/database/user/openUserDatabase';
import type { AppPage } from '../browser/AppPage';

/** Runs `seed` on the page's user database, then restarts the app on that data. */
export async function seedUserData(
  app: AppPage,
  seed: (database: Database) => Promise<unknown>,
) {
  await app.waitForText(app.t('catalog.sync.current'));
  const handle = await app.page.evaluateHandle(
    fileName => rimwise.sqlDriver.open(fileName),
    USER_DATABASE_FILE,
  );
  const getAll = <Row>(sql: string, parameters?: SqlValue[]) =>
    handle.evaluate(
      (connection, call) => connection.getAll<Row>(call.sql, call.parameters),
      { sql, parameters },
    );
  const run = async (sql: string, parameters?: SqlValue[]) => {
    await getAll(sql, parameters);
  };
  await seed(
    new Database({ getAll, run, exec: run, close: () => handle.dispose() }),
  );
  await app.page.reload();
}
