import { horizonOf, hoursBefore, startOfDay, toInstant, type Instant } from '../time';

const LEAST_WAIT_HOURS = 6;
const SECOND_WAIT_DAYS = 3;

export interface Recheck {
  /** When the question left My Mistakes. It is kept only while a re-check is pending. */
  clearedAt: Instant | null;
  /** When a hard question passed the first of its two re-checks. */
  recheckedAt: Instant | null;
}

export const NO_RECHECK: Recheck = { clearedAt: null, recheckedAt: null };

/** A wait is over if it began no later than its cutoff, or beyond the horizon. */
export function recheckCutoffs(now: Instant): Record<'first' | 'second' | 'horizon', Instant> {
  const endOfDay = (day: number): Instant => toInstant(Date.parse(startOfDay(now, day + 1)) - 1);
  const [yesterday, rested] = [endOfDay(-1), hoursBefore(now, LEAST_WAIT_HOURS)];
  return {
    first: rested < yesterday ? rested : yesterday,
    second: endOfDay(-SECOND_WAIT_DAYS),
    horizon: horizonOf(now),
  };
}

export function isRecheckDue({ clearedAt, recheckedAt }: Recheck, now: Instant): boolean {
  const since = recheckedAt ?? clearedAt;
  if (since === null) {
    return false;
  }
  const { first, second, horizon } = recheckCutoffs(now);
  return since <= (recheckedAt ? second : first) || since > horizon;
}
