import SQLite from 'react-native-sqlite-storage';
import type { SqlDriver } from '../../db/database';
import { createSqlDriver } from './sqlDriver';

// On callbacks, because in the library's promise mode a failed open resolves.
export function openDatabase(name = 'desyatka'): Promise<SqlDriver> {
  return new Promise((resolve, reject) => {
    SQLite.openDatabase(
      // iOS leaves the default location out of backups.
      { name: `${name}.db`, location: 'Library' },
      connection => resolve(createSqlDriver(connection)),
      reject,
    );
  });
}
