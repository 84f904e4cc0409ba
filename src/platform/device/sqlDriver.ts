import type { SQLError, SQLiteDatabase, Transaction } from 'react-native-sqlite-storage';
import type { SqlDriver } from '../../db/database';

/** The library fails with plain objects, and passes them first, whatever its types say. */
function toError(failure: unknown): Error {
  return new Error((failure as SQLError).message);
}

export function createSqlDriver(connection: SQLiteDatabase): SqlDriver {
  return {
    query: (sql, params) =>
      new Promise((resolve, reject) => {
        // Despite its name it sends no BEGIN, so a PRAGMA works in it.
        connection.readTransaction(
          reader => reader.executeSql(sql, params, (_, { rows }) => resolve(rows.raw())),
          failure => reject(toError(failure)),
        );
      }),

    batch: (statements, onProgress) =>
      new Promise((resolve, reject) => {
        const fail = (failure: unknown): void => reject(toError(failure));

        // Statements sent together run on after a full disk has rolled back, and then commit one
        // by one. So each waits for the one before it.
        const runFrom = (index: number, transaction: Transaction): void => {
          const statement = statements[index];
          if (!statement) {
            return;
          }
          const runRest = (): void => {
            runFrom(index + 1, transaction);
            // Last, because the library swallows a throw and commits what was sent before it.
            onProgress?.((index + 1) / statements.length);
          };
          transaction.executeSql(statement.sql, statement.params, runRest, fail);
        };

        connection.transaction(
          // The first statement goes with BEGIN, and runs even if that fails: it must not write.
          transaction => transaction.executeSql('SELECT 1', [], () => runFrom(0, transaction)),
          fail,
          () => resolve(),
        );
      }),
  };
}
