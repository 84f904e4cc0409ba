import { createQueue } from '../utils/queue';
import type { Database, SqlDriver, Subject } from './database';
import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {}

/** Brings the schema up to date in one transaction. A newer app's database is left untouched. */
export async function prepareDatabase(
  driver: SqlDriver,
  onCommit?: (subjects: Subject[]) => void,
): Promise<Database> {
  const [stored] = await driver.query<{ user_version: number }>('PRAGMA user_version');
  const version = stored?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`The database has version ${version}`);
  }
  if (version < MIGRATIONS.length) {
    const steps = [
      ...MIGRATIONS.slice(version).flat(),
      `PRAGMA user_version = ${MIGRATIONS.length}`,
    ];
    await driver.batch(steps.map(sql => ({ sql })));
  }
  return {
    query: (sql, params) => driver.query(sql, params),
    async batch(writes, onProgress) {
      await driver.batch(writes, onProgress);
      onCommit?.([...new Set(writes.flatMap(write => write.subjects))]);
    },
    exclusively: createQueue(),
  };
}
