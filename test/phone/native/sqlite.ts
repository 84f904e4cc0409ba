// react-native-sqlite-storage's native half, after SQLitePlugin.java and SQLite.m as we patch them.
import { createRunner } from '../../../dev/standIns/sqlJsDriver';

/** Android binds real types only in a write. Anywhere else it binds strings, and null as "". */
export function bindAsAndroid({ sql, params = [] }) {
  const isWrite = /^\s*(INSERT|UPDATE|DELETE)\s/i.test(sql);
  return { sql, params: isWrite ? params : params.map(value => String(value ?? '')) };
}

/** Every number reaches iOS as a double, where sql.js would bind a whole one as an integer. */
function bindAsIos({ sql, params }) {
  let count = 0;
  const asDouble = (mark, number) => {
    const place = Number(number) || count + 1;
    count = Math.max(count, place);
    return typeof params[place - 1] === 'number' ? `(${mark} + 0.0)` : mark;
  };
  return { sql: sql.replace(/\?(\d*)/g, asDouble), params };
}

const PLATFORMS = {
  android: {
    bind: bindAsAndroid,
    // The system's first statement that needs the schema.
    probe: 'PRAGMA journal_mode',
    openFailure: message =>
      `Can't open database.android.database.sqlite.SQLiteException: ${message}`,
    success: rows => (rows.length > 0 ? { rows } : {}),
    failure: message => ({ message }),
  },
  ios: {
    bind: bindAsIos,
    probe: 'SELECT count(*) FROM sqlite_master',
    openFailure: message => `Unable to open database: ${message}`,
    success: rows => ({ rows }),
    failure: message => ({ code: 0, message }),
  },
};

/** `fileOf` gives the sql.js database that stands for the file of that name. */
export function sqliteModule({ platform, later, fileOf }) {
  const { bind, probe, openFailure, success, failure } = PLATFORMS[platform];
  const connections = new Map();

  return {
    open: ({ name }, onOpened, onFailed) =>
      later(() => {
        const run = createRunner(fileOf(name));
        try {
          run({ sql: probe });
        } catch (error) {
          return onFailed(openFailure(error.message));
        }
        connections.set(name, run);
        onOpened('Database opened');
      }),

    close: ({ path }, onClosed) => later(() => onClosed(connections.delete(path))),

    // Both carry on after a statement has failed.
    backgroundExecuteSqlBatch: ({ dbargs, executes }, onDone) =>
      later(() => {
        const run = connections.get(dbargs.dbname);
        const results = executes.map(statement => {
          try {
            return { type: 'success', result: success(run(bind(statement))) };
          } catch (error) {
            return { type: 'error', result: failure(error.message) };
          }
        });
        onDone(results);
      }),
  };
}
