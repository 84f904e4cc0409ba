import { toInstant } from '../time';
import type { Attempt } from './attempt';

export type Presence = 'onScreen' | 'inBackground' | 'closed';

export interface ClockReading {
  wall: number;
  uptime: number;
}

export interface Stopwatch {
  presence: Presence;
  reading: ClockReading;
  /** Whether it runs in the background too, as an exam's does. */
  isTimed: boolean;
  elapsedMs: number;
  /** Since the user's last action. */
  idleMs: number;
  /** How far the wall clock has been set back, and not yet right again. */
  setBackMs: number;
}

/**
 * Goes by the monotonic clock, which no setting moves. In the background that clock may sleep,
 * so there the wall clock's gain on it counts too, unless the gain only undoes a setting back.
 */
export function advance(stopwatch: Stopwatch, reading: ClockReading): Stopwatch {
  const { presence, isTimed, elapsedMs, idleMs, setBackMs } = stopwatch;
  const awake = reading.uptime - stopwatch.reading.uptime;
  const gain = reading.wall - stopwatch.reading.wall - awake;
  const unexplained = Math.max(0, gain - setBackMs);
  const passed = awake + (presence === 'inBackground' ? unexplained : 0);
  const isRunning = presence === 'onScreen' || (presence === 'inBackground' && isTimed);
  return {
    ...stopwatch,
    reading,
    elapsedMs: elapsedMs + (isRunning ? passed : 0),
    idleMs: idleMs + passed,
    setBackMs: Math.max(0, setBackMs - gain),
  };
}

/** The attempt as time has left it. While it is open, setting the clock cannot age it either. */
export function timed(attempt: Attempt, stopwatch: Stopwatch): Attempt {
  const { presence, reading, elapsedMs, idleMs } = stopwatch;
  return {
    ...attempt,
    elapsedMs: Math.round(elapsedMs),
    lastActionAt: presence === 'closed' ? attempt.lastActionAt : toInstant(reading.wall - idleMs),
  };
}
