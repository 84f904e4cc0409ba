import { DatabaseError } from 'pg';
import type { Queryable } from './pool';

export interface Lock {
  statement: string;
  /** The condition that finds it in pg_locks. */
  match: string;
}

export interface Patience {
  /** A holder that makes no progress for this long is disconnected. */
  stallMs: number;
  totalMs: number;
}

const PATIENCE: Patience = { stallMs: 10_000, totalMs: 120_000 };
const ATTEMPTS_PER_STALL = 10;
const LOCK_NOT_AVAILABLE = '55P03';

async function tryLock(db: Queryable, lock: Lock, waitMs: number): Promise<boolean> {
  try {
    await db.query(`
      SAVEPOINT attempt;
      SET LOCAL lock_timeout = ${waitMs};
      ${lock.statement};
      SET LOCAL lock_timeout TO DEFAULT;
      RELEASE attempt`);
    return true;
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === LOCK_NOT_AVAILABLE)) {
      throw error;
    }
    await db.query('ROLLBACK TO attempt; RELEASE attempt');
    return false;
  }
}

/** PostgreSQL's own time-outs do not end a session that froze halfway through a message. */
async function disconnectStalledHolder(db: Queryable, lock: Lock, stallMs: number): Promise<void> {
  // Or this transaction would go on seeing the activity that it saw first.
  await db.query('SELECT pg_stat_clear_snapshot()');
  await db.query(
    `SELECT pg_terminate_backend(pid) FROM pg_locks JOIN pg_stat_activity USING (pid)
     WHERE ${lock.match} AND mode = 'ExclusiveLock' AND granted AND datname = current_database()
       AND pg_has_role(usesysid, 'USAGE') AND wait_event_type = 'Client'
       AND clock_timestamp() - greatest(state_change, transaction_timestamp()) > $1`,
    [`${stallMs} ms`],
  );
}

/** Holds the lock until the transaction ends. It waits for a holder at work, not for a frozen one. */
export async function takeLock(
  db: Queryable,
  lock: Lock,
  { stallMs, totalMs }: Patience = PATIENCE,
): Promise<void> {
  const deadline = performance.now() + totalMs;
  while (!(await tryLock(db, lock, stallMs / ATTEMPTS_PER_STALL))) {
    if (performance.now() > deadline) {
      throw new Error(
        `Another session has kept the bank's tables locked for ${totalMs / 1000} seconds. ` +
          "Nothing was changed. Try again, or ask the database's administrator to end that session.",
      );
    }
    await disconnectStalledHolder(db, lock, stallMs);
  }
}
