import { idsOf } from '../domain/lists';
import type { SqlDriver, SqlValue, Statement, Subject, Write } from './database';
import { SUBJECTS_OF, type Tables } from './tables';

const MAX_PARAMETERS = 999;

type Reader = Pick<SqlDriver, 'query'>;

type Column<Value> = Value extends boolean ? 0 | 1 : Value extends object ? string : Value;

/** A record as SQLite holds it: a boolean is 0 or 1, and a list or an object is JSON. */
export type Row<Fields> = { [Name in keyof Fields]: Column<Fields[Name]> };

function toColumn(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') {
    return value;
  }
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

/** Reads back a list or an object that a column holds as JSON. */
export function fromJson<Value>(column: string | NoInfer<Value & null>): Value {
  try {
    return JSON.parse(column ?? 'null') as Value;
  } catch {
    // SQLite does not notice damage in the tail of a long row.
    throw new Error('A row of the database is malformed');
  }
}

function chunks<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

function placeholders(values: unknown[]): string {
  return `(${values.map(() => '?').join()})`;
}

export function write(subject: Subject, sql: string, params?: SqlValue[]): Write {
  return { subjects: [subject], sql, params };
}

/** Completes an INSERT with records of one shape, whose field names are the column names. */
export function insertions(insertInto: string, records: object[]): Statement[] {
  const columns = Object.keys(records[0] ?? {});
  return chunks(records, Math.floor(MAX_PARAMETERS / columns.length)).map(chunk => ({
    sql: `${insertInto} (${columns.join()})
      VALUES ${Array(chunk.length).fill(placeholders(columns)).join()}`,
    params: chunk.flatMap(record => columns.map(column => toColumn(Reflect.get(record, column)))),
  }));
}

/** Inserts or replaces whole rows. */
export function putRows<Table extends keyof Tables>(table: Table, rows: Tables[Table][]): Write[] {
  const subjects = SUBJECTS_OF[table];
  return insertions(`INSERT OR REPLACE INTO ${table}`, rows).map(each => ({ ...each, subjects }));
}

/** Completes SQL that ends in "IN" with any number of ids, in as many statements as that takes. */
export function withIds(sql: string, ids: string[]): { sql: string; params: string[] }[] {
  return chunks(ids, MAX_PARAMETERS).map(params => ({
    sql: `${sql} ${placeholders(params)}`,
    params,
  }));
}

export async function queryWithIds<Found>(
  db: Reader,
  sql: string,
  ids: string[],
): Promise<Found[]> {
  const pages = await Promise.all(
    withIds(sql, ids).map(page => db.query<Found>(page.sql, page.params)),
  );
  return pages.flat();
}

export async function queryIds(db: Reader, sql: string, params: string[] = []): Promise<string[]> {
  return idsOf(await db.query(sql, params));
}

/** For a row that must be there. */
export function firstOf<Found>([row]: Found[]): Found {
  if (!row) {
    throw new Error('A row is missing from the database');
  }
  return row;
}

export async function queryCount(db: Reader, source: string, params: string[]): Promise<number> {
  const rows = await db.query<{ count: number }>(`SELECT COUNT(*) AS count ${source}`, params);
  return firstOf(rows).count;
}

export async function queryCountsBy(
  db: Reader,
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
