import type { Database, SqlValue, Statement } from './database';

const MAX_PARAMETERS = 999;

type Column<Value> = Value extends boolean ? 0 | 1 : Value extends object ? string : Value;

/** A record as SQLite holds it: a boolean is 0 or 1, and a list or an object is JSON. */
export type Row<Fields> = { [Name in keyof Fields]: Column<Fields[Name]> };

function toColumn(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') {
    return value;
  }
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

function chunks<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

function placeholders(values: unknown[]): string {
  return `(${values.map(() => '?').join()})`;
}

/** Inserts or replaces records of one shape, whose field names are the table's column names. */
export function putRows(table: string, records: object[]): Statement[] {
  const columns = Object.keys(records[0] ?? {});
  return chunks(records, Math.floor(MAX_PARAMETERS / columns.length)).map(chunk => ({
    sql: `INSERT OR REPLACE INTO ${table} (${columns.join()})
      VALUES ${Array(chunk.length).fill(placeholders(columns)).join()}`,
    params: chunk.flatMap(record => columns.map(column => toColumn(Reflect.get(record, column)))),
  }));
}

/** Completes SQL that ends in "IN" with any number of ids, in as many statements as that takes. */
export function withIds(sql: string, ids: string[]): { sql: string; params: string[] }[] {
  return chunks(ids, MAX_PARAMETERS).map(params => ({
    sql: `${sql} ${placeholders(params)}`,
    params,
  }));
}

export async function queryWithIds<Found>(
  db: Database,
  sql: string,
  ids: string[],
): Promise<Found[]> {
  const pages = await Promise.all(
    withIds(sql, ids).map(page => db.query<Found>(page.sql, page.params)),
  );
  return pages.flat();
}

export async function queryIds(
  db: Database,
  sql: string,
  params: string[] = [],
): Promise<string[]> {
  const rows = await db.query<{ id: string }>(sql, params);
  return rows.map(row => row.id);
}

/** For a row that must be there. */
export async function queryOne<Found>(db: Database, sql: string, params: string[]): Promise<Found> {
  const [row] = await db.query<Found>(sql, params);
  if (!row) {
    throw new Error('A row is missing from the database');
  }
  return row;
}

export async function queryCount(db: Database, source: string, params: string[]): Promise<number> {
  const row = await queryOne<{ count: number }>(db, `SELECT COUNT(*) AS count ${source}`, params);
  return row.count;
}

export async function queryCountsBy(
  db: Database,
  column: string,
  source: string,
  params: string[],
): Promise<Map<string, number>> {
  const rows = await db.query<{ value: string; count: number }>(
    `SELECT ${column} AS value, COUNT(*) AS count ${source} GROUP BY ${column}`,
    params,
  );
  return new Map(rows.map(({ value, count }) => [value, count]));
}
