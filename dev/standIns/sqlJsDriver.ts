import type { Database as SqlJsDatabase, Statement as SqlJsStatement } from 'sql.js';
import type { SqlDriver, Statement } from '../../src/db/database';
import { createQueue } from '../../src/utils/queue';

const PAINT_EVERY_MS = 50;
const KEPT_STATEMENTS = 50;

/** Makes a function that runs statements. Like Android, it keeps the latest ones compiled. */
export function createRunner(sqlite: SqlJsDatabase): <Row>(statement: Statement) => Row[] {
  const compiled = new Map<string, SqlJsStatement>();

  return <Row>({ sql, params = [] }: Statement) => {
    if (compiled.size > KEPT_STATEMENTS) {
      compiled.forEach(statement => statement.free());
      compiled.clear();
    }
    const statement = compiled.get(sql) ?? sqlite.prepare(sql);
    compiled.set(sql, statement);
    try {
      statement.bind(params);
      const rows: Row[] = [];
      let columns: string[] | undefined;
      while (statement.step()) {
        const values = statement.get();
        const row: Record<string, unknown> = {};
        (columns ??= statement.getColumnNames()).forEach(
          (name, index) => (row[name] = values[index]),
        );
        rows.push(row as Row);
      }
      return rows;
    } finally {
      statement.reset();
    }
  };
}

/** Real SQLite, in memory. A batch commits only once `persist` has kept it. */
export function createSqlJsDriver(
  sqlite: SqlJsDatabase,
  persist?: (statements: Statement[]) => Promise<unknown>,
): SqlDriver {
  const inTurn = createQueue();
  const run = createRunner(sqlite);
  // The file is in memory and has one user, so there is nothing to lock or to journal on disk.
  sqlite.run('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY');

  async function runAll(
    statements: Statement[],
    onProgress?: (share: number) => void,
  ): Promise<void> {
    let paintedAt = -Infinity;
    for (const [index, statement] of statements.entries()) {
      run(statement);
      onProgress?.((index + 1) / statements.length);
      // On a phone SQLite has a thread of its own. Here it must let a progress bar be drawn.
      if (onProgress && performance.now() - paintedAt > PAINT_EVERY_MS) {
        await nextTask();
        paintedAt = performance.now();
      }
    }
  }

  return {
    query: (sql, params) => inTurn(async () => run({ sql, params })),
    batch: (statements, onProgress) =>
      inTurn(async () => {
        sqlite.run('BEGIN');
        try {
          await runAll(statements, onProgress);
          await persist?.(statements);
          sqlite.run('COMMIT');
        } catch (error) {
          // A full disk has already rolled back. The savepoint gives ROLLBACK something to undo.
          sqlite.run('SAVEPOINT failed; ROLLBACK');
          throw error;
        }
      }),
  };
}

function nextTask(): Promise<void> {
  const { port1, port2 } = new MessageChannel();
  return new Promise(resolve => {
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
}
