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

export interface Database extends SqlDriver {
  /** Runs jobs one at a time, so that what a job has read still holds when it writes. */
  exclusively<Result>(job: () => Promise<Result>): Promise<Result>;
}
