import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from './sqlDriver';

export const expoSqlDriver: SqlDriver = {
  async open(fileName) {
    const database = await openDatabaseAsync(fileName, {
      // Finalising FTS5's internal statements before the close frees them twice.
      finalizeUnusedStatementsBeforeClosing: false,
    });
    return {
      exec: sql => database.execAsync(sql),
      async run(sql, parameters = []) {
        await database.runAsync(sql, parameters);
      },
      getAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  delete: fileName => deleteDatabaseAsync(fileName),
};
