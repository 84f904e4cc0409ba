import type { Pool } from 'pg';
import { inTransaction } from './pool';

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

export async function migrate(pool: Pool): Promise<void> {
  await inTransaction(pool, async client => {
    // Servers that start together take turns: even CREATE TABLE IF NOT EXISTS can collide.
    await client.query("SELECT pg_advisory_xact_lock(hashtext('bank_migrations'))");
    await client.query(`
      CREATE TABLE IF NOT EXISTS bank_migrations (
        number     integer PRIMARY KEY,
        applied_at timestamptz NOT NULL DEFAULT now()
      )`);
    const { rows } = await client.query<{ number: number }>('SELECT number FROM bank_migrations');
    const applied = new Set(rows.map(row => row.number));
    for (const { number, sql } of MIGRATIONS.filter(each => !applied.has(each.number))) {
      await client.query(sql);
      await client.query('INSERT INTO bank_migrations (number) VALUES ($1)', [number]);
    }
  });
}
