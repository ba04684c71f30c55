import type { SqlConnection, SqlDriver, SqlExecutor } from './sqlDriver';

type Operation<Result> = (executor: SqlExecutor) => Promise<Result>;

/**
 * One SQLite file with its own queue. Operations run one at a time, because a
 * connection shows its uncommitted rows to every caller that shares it.
 * An operation that awaits another operation of the same Database deadlocks.
 */
export class Database {
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(private readonly connection: SqlConnection) {}

  /** Runs `operation` with no write in progress. */
  read<Result>(operation: Operation<Result>): Promise<Result> {
    const result = this.queueTail.then(() => operation(this.connection));
    this.queueTail = result.catch(() => undefined);
    return result;
  }

  /** Runs `operation` in one transaction and rolls back when it rejects. */
  write<Result>(operation: Operation<Result>): Promise<Result> {
    return this.read(async executor => {
      await executor.exec('BEGIN IMMEDIATE');
      try {
        const result = await operation(executor);
        await executor.exec('COMMIT');
        return result;
      } catch (error) {
        // After a full disk or an I/O error SQLite has already rolled back,
        // and ROLLBACK fails. The original error is the one to report.
        await executor.exec('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.read(() => this.connection.close());
  }
}

/**
 * Opens `fileName` and applies the `migrations` that it lacks, each in its own
 * transaction. The schema version is the number of applied migrations.
 */
export async function openDatabase(
  driver: SqlDriver,
  fileName: string,
  migrations: readonly string[],
): Promise<Database> {
  const connection = await driver.open(fileName);
  const database = new Database(connection);
  try {
    await connection.exec(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON',
    );
    const schemaVersion = await getSchemaVersion(connection);
    if (schemaVersion > migrations.length) {
      throw new Error(
        `${fileName} has schema version ${schemaVersion}; this build supports up to ${migrations.length}`,
      );
    }
    for (const [index, migration] of migrations.entries()) {
      if (index >= schemaVersion) {
        await database.write(executor =>
          executor.exec(`${migration}; PRAGMA user_version = ${index + 1}`),
        );
      }
    }
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

async function getSchemaVersion(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.getAll<{ user_version: number }>(
    'PRAGMA user_version',
  );
  return row?.user_version ?? 0;
}
