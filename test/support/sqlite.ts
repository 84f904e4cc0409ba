import initSqlJs from 'sql.js';
import oldSqlJs from 'sql.js-3.11';
import { createSqlJsDriver } from '../../dev/standIns/sqlJsDriver';
import { bindAsAndroid } from '../phone/native/sqlite';

export async function openCurrentSqlite(file) {
  return createSqlJsDriver(new (await initSqlJs()).Database(file));
}

// The old build has a fixed heap, which only closing a database frees.
const oldDatabases = [];
globalThis.afterEach?.(() => oldDatabases.splice(0).forEach(database => database.close()));

async function openOldAndroidSqlite(file) {
  oldDatabases.push(new oldSqlJs.Database(file));
  const driver = createSqlJsDriver(oldDatabases.at(-1));
  return {
    query: (sql, params) => driver.query(sql, bindAsAndroid({ sql, params }).params),
    batch: (statements, onProgress) => driver.batch(statements.map(bindAsAndroid), onProgress),
  };
}

export const ENGINES = [
  ["today's SQLite", openCurrentSqlite],
  ["SQLite 3.11 with Android's binding", openOldAndroidSqlite],
];
