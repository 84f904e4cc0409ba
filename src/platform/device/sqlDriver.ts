import type { SQLError, SQLiteDatabase, Transaction } from 'react-native-sqlite-storage';
import type { SqlDriver, Statement } from '../../db/database';

interface Read extends Statement {
  resolve(rows: unknown[]): void;
  reject(error: Error): void;
}

/** The library fails with plain objects, and passes them first, whatever its types say. */
function toError(failure: unknown): Error {
  return new Error((failure as SQLError).message);
}

/** SQLite makes one statement atomic, with all that its triggers write. */
function writeOne(connection: SQLiteDatabase, { sql, params }: Statement): Promise<void> {
  return new Promise((resolve, reject) => {
    connection.executeSql(
      sql,
      params,
      () => resolve(),
      failure => reject(toError(failure)),
    );
  });
}

function writeAll(
  connection: SQLiteDatabase,
  statements: Statement[],
  onProgress?: (share: number) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const fail = (failure: unknown): void => reject(toError(failure));

    // Statements sent together run on after a full disk has rolled back, and then commit one by
    // one. So each waits for the one before it.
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
  });
}

export function createSqlDriver(connection: SQLiteDatabase): SqlDriver {
  /** Reads that wait for their turn, and will share one trip to the native side. */
  let boarding: Read[] | null = null;

  function send(read: Read): void {
    if (boarding) {
      boarding.push(read);
      return;
    }
    const reads = (boarding = [read]);
    connection.readTransaction(
      // Despite its name it sends no BEGIN, so a PRAGMA works in it.
      reader => {
        boarding = null;
        reads.forEach(({ sql, params }) =>
          reader.executeSql(sql, params, (_, { rows }) => reads.shift()?.resolve(rows.raw())),
        );
      },
      // The library drops the answers that follow a failed one, so those reads go again.
      failure => {
        reads.shift()?.reject(toError(failure));
        reads.forEach(send);
      },
    );
  }

  return {
    query: <Row>(sql: string, params?: string[]) =>
      new Promise<Row[]>((resolve, reject) =>
        send({ sql, params, resolve: rows => resolve(rows as Row[]), reject }),
      ),

    batch(statements, onProgress) {
      // A later read must see this write, so it cannot join reads that are ahead of it.
      boarding = null;
      const [first] = statements;
      return first && statements.length === 1
        ? writeOne(connection, first).then(() => onProgress?.(1))
        : writeAll(connection, statements, onProgress);
    },
  };
}
