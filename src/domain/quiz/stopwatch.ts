export interface Stopwatch {
  elapsedMs: number;
  /** The wall clock's last reading, or null while the stopwatch stands. */
  readAt: number | null;
}

/** Sums only the wall clock's forward steps, so that setting the clock back gains nothing. */
export function advance(stopwatch: Stopwatch, now: number): Stopwatch {
  const { elapsedMs, readAt } = stopwatch;
  return readAt === null
    ? stopwatch
    : { elapsedMs: elapsedMs + Math.max(0, now - readAt), readAt: now };
}
