import type { Pool } from 'pg';
import { migrate } from './migrations';
import { createPool, type Queryable } from './pool';

/** With the time to connect, well short of the 15 seconds that the app waits. */
const QUERY_TIMEOUT_MS = 5_000;

export class DatabaseUnavailableError extends Error {}

/** PostgreSQL for a process that outlives it: it may be down at the start or at any time after. */
export class Database {
  private readonly pool: Pool;
  private migration?: Promise<void>;

  constructor(databaseUrl: string) {
    this.pool = createPool(databaseUrl, { query_timeout: QUERY_TIMEOUT_MS });
  }

  async read<Result>(query: (db: Queryable) => Promise<Result>): Promise<Result> {
    try {
      await (this.migration ??= migrate(this.pool));
      return await query(this.pool);
    } catch (cause) {
      // Migrate again next time: the database that comes back may be a new, empty one.
      this.migration = undefined;
      throw new DatabaseUnavailableError('The database is unavailable', { cause });
    }
  }

  async check(): Promise<void> {
    await this.read(db => db.query('SELECT 1'));
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}
