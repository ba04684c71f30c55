import type { SqlDriver, SqlValue } from '../../src/database/sqlDriver';

export interface SqlCall {
  fileName: string;
  /** `CLOSE` stands for closing the connection. */
  sql: string;
  parameters?: SqlValue[];
}

type Interceptor = <Result>(
  call: SqlCall,
  execute: () => Promise<Result>,
) => Promise<Result>;

/** Passes every call on a connection of `driver` through `intercept`. */
export function interceptSqlDriver(
  driver: SqlDriver,
  intercept: Interceptor,
): SqlDriver {
  return {
    delete: fileName => driver.delete(fileName),
    async open(fileName) {
      const connection = await driver.open(fileName);
      return {
        exec: sql => intercept({ fileName, sql }, () => connection.exec(sql)),
        run: (sql, parameters) =>
          intercept({ fileName, sql, parameters }, () =>
            connection.run(sql, parameters),
          ),
        getAll: <Row>(sql: string, parameters?: SqlValue[]) =>
          intercept({ fileName, sql, parameters }, () =>
            connection.getAll<Row>(sql, parameters),
          ),
        close: () =>
          intercept({ fileName, sql: 'CLOSE' }, () => connection.close()),
      };
    },
  };
}
