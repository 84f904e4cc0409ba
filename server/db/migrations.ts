import type { Pool } from 'pg';
import { takeLock, type Lock } from './locks';
import { inTransaction, type Queryable } from './pool';

/** Add to the end, and never edit one that has been released. */
const MIGRATIONS = [
  {
    number: 1,
    // The file is bytea, because jsonb would reformat it and break its checksum.
    sql: `
      CREATE TABLE bank_versions (
        version   integer PRIMARY KEY CHECK (version > 0),
        header    json NOT NULL,
        file      bytea NOT NULL,
        file_gzip bytea NOT NULL,
        checksum  text NOT NULL UNIQUE GENERATED ALWAYS AS (encode(sha256(file), 'hex')) STORED,
        stored_at timestamptz NOT NULL DEFAULT now()
      )`,
  },
];

const MIGRATING: Lock = {
  statement: "SELECT pg_advisory_xact_lock(hashtext('bank_migrations'))",
  match: "locktype = 'advisory' AND objid = hashtext('bank_migrations')::oid",
};

export async function hasTable(db: Queryable, name: string): Promise<boolean> {
  const { rowCount } = await db.query('SELECT 1 WHERE to_regclass($1) IS NOT NULL', [name]);
  return rowCount === 1;
}

async function findPending(db: Queryable): Promise<typeof MIGRATIONS> {
  const { rows } = await db.query<{ number: number }>('SELECT number FROM bank_migrations');
  return MIGRATIONS.filter(({ number }) => !rows.some(applied => applied.number === number));
}

export async function migrate(pool: Pool): Promise<void> {
  // With nothing to do it takes no lock, so an ordinary start waits for nobody.
  if ((await hasTable(pool, 'bank_migrations')) && (await findPending(pool)).length === 0) {
    return;
  }
  await inTransaction(pool, async client => {
    // Servers that start together take turns: even CREATE TABLE IF NOT EXISTS can collide.
    await takeLock(client, MIGRATING);
    await client.query(`
      CREATE TABLE IF NOT EXISTS bank_migrations (
        number     integer PRIMARY KEY,
        applied_at timestamptz NOT NULL DEFAULT now()
      )`);
    for (const { number, sql } of await findPending(client)) {
      await client.query(sql);
      await client.query('INSERT INTO bank_migrations (number) VALUES ($1)', [number]);
    }
  });
}
