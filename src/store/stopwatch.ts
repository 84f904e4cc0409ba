import { createStore, type StoreApi } from 'zustand';
import type { Attempt } from '../domain/quiz/attempt';
import {
  advance,
  type ClockReading,
  type Presence,
  type Stopwatch,
} from '../domain/quiz/stopwatch';
import type { Clock } from '../platform/services';

export interface StopwatchStore extends StoreApi<Stopwatch> {
  /** Moves it on to this moment. */
  read(): Stopwatch;
  /** Stands it at an attempt's saved time. */
  load(attempt: Attempt): void;
  setPresence(presence: Presence): void;
}

export function createStopwatchStore(clock: Clock): StopwatchStore {
  const readClocks = (): ClockReading => ({ wall: clock.now(), uptime: clock.uptime() });
  const store = createStore<Stopwatch>(() => ({
    presence: 'closed',
    reading: readClocks(),
    isTimed: false,
    elapsedMs: 0,
    idleMs: 0,
    setBackMs: 0,
  }));

  function moveOn(change?: Partial<Stopwatch>): Stopwatch {
    store.setState(stopwatch => ({ ...advance(stopwatch, readClocks()), ...change }));
    return store.getState();
  }

  return {
    ...store,
    read: () => moveOn(),
    load({ startedAt, elapsedMs, timeLimitMs }) {
      const setBackMs = Math.max(0, Date.parse(startedAt) + elapsedMs - clock.now());
      moveOn({
        presence: 'closed',
        isTimed: timeLimitMs !== null,
        elapsedMs,
        idleMs: 0,
        setBackMs,
      });
    },
    setPresence: presence => moveOn({ presence }),
  };
}
