import { openDB, type DBSchema } from 'idb';
import initSqlJs from 'sql.js';
import type { SqlDriver, Statement } from '../../src/db/database';
import { createRunner, createSqlJsDriver } from './sqlJsDriver';

/** Past this many logged values, replaying the log costs more than writing a new snapshot. */
const COMPACT_AFTER_VALUES = 2_000;

interface Shelf extends DBSchema {
  snapshot: { key: 'file'; value: Uint8Array };
  log: { key: number; value: Statement[] };
}

/**
 * SQLite that outlives a reload. Saving the whole file on each write would make a tap slower as
 * the file grows, so each batch goes to a log, which is folded into the file on opening.
 */
export async function openBrowserDatabase(name: string): Promise<SqlDriver> {
  const [sqlJs, shelf] = await Promise.all([
    initSqlJs({ locateFile: () => '/sqlite.wasm' }),
    openDB<Shelf>(name, 1, {
      upgrade(created) {
        created.createObjectStore('snapshot');
        created.createObjectStore('log', { autoIncrement: true });
      },
    }),
  ]);

  const opening = shelf.transaction(['snapshot', 'log'], 'readwrite');
  const [snapshot, log] = [opening.objectStore('snapshot'), opening.objectStore('log')];
  const sqlite = new sqlJs.Database(await snapshot.get('file'));
  const logged = (await log.getAll()).flat();
  [{ sql: 'BEGIN' }, ...logged, { sql: 'COMMIT' }].forEach(createRunner(sqlite));
  if (logged.flatMap(statement => statement.params).length > COMPACT_AFTER_VALUES) {
    await Promise.all([snapshot.put(sqlite.export(), 'file'), log.clear()]);
  }
  await opening.done;

  return createSqlJsDriver(sqlite, statements => shelf.add('log', statements));
}
