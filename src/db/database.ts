export type SqlValue = string | number | null;

export interface Statement {
  sql: string;
  params?: SqlValue[];
}

/** A connection to SQLite, handed in by the entry point. */
export interface SqlDriver {
  /** Parameters are strings because Android binds those of a SELECT as strings anyway. */
  query<Row>(sql: string, params?: string[]): Promise<Row[]>;
  /** Runs every statement or none. `onProgress` gets the share that has run, from 0 to 1. */
  batch(statements: Statement[], onProgress?: (share: number) => void): Promise<void>;
}

/** What a write changes, and a read depends on. Marks are stars and notes. */
export type Subject = 'bank' | 'attempts' | 'progress' | 'marks' | 'readMarks';

export interface Write extends Statement {
  subjects: Subject[];
}

export interface Database extends Pick<SqlDriver, 'query'> {
  /** Commits the writes together, and then tells the listener their subjects. */
  batch(writes: Write[], onProgress?: (share: number) => void): Promise<void>;
  /** Runs jobs one at a time, so that what a job has read still holds when it writes. */
  exclusively<Result>(job: () => Promise<Result>): Promise<Result>;
}

/** Whether SQLite found the file itself broken, which no retry can mend. */
export function isDamage(error: unknown): boolean {
  return /malformed|corrupt|not a database|unsupported file format/i.test(String(error));
}
