import { createStore, type StoreApi } from 'zustand';
import { putAttempt, putPlan, readAttemptInProgress } from '../db/attempts';
import type { Database } from '../db/database';
import type { BankHeader, Question } from '../domain/bank/schema';
import {
  endAttempt,
  finishAttempt,
  isUnderWay,
  openAttempt,
  overdueEnding,
  toNextBlank,
  withPick,
  type Attempt,
} from '../domain/quiz/attempt';
import type { QuizRequest } from '../domain/quiz/quizRequest';
import { timed } from '../domain/quiz/stopwatch';
import { drawSeed } from '../domain/random';
import { toInstant, type Instant } from '../domain/time';
import type { Services } from '../platform/services';
import { prepareAttemptWrite } from '../services/quiz/attemptWrite';
import { drawQuestions, withoutDropped } from '../services/quiz/drawQuestions';
import type { StopwatchStore } from './stopwatch';

/** Leaves room for a late tick, so that a kill costs the clock no more than five seconds. */
const SAVE_CLOCK_AFTER_MS = 3_500;

interface QuizState {
  /** The attempt in progress, or the one that has just ended, exactly as it is stored. */
  attempt: Attempt | null;
  /** Whether it was abandoned for standing too long, and not by the user's wish. */
  hasExpired: boolean;
}

export interface QuizStore extends StoreApi<QuizState> {
  /** Abandons any attempt in progress, then draws. It gives null when there is nothing to ask. */
  start(request: QuizRequest, categoryId: string, bank: BankHeader): Promise<Attempt | null>;
  resume(): Promise<void>;
  pick(question: Question, optionIndex: number): Promise<void>;
  goTo(position: number): Promise<void>;
  next(): Promise<void>;
  finish(): Promise<void>;
  /** Moves the clock on, saves it now and then, and ends an attempt that is overdue. */
  tick(): Promise<void>;
  /** Pauses the attempt or, if it has no answers, abandons it. */
  leave(attemptId: string): Promise<void>;
}

type Change<Result = Attempt> = (attempt: Attempt, now: Instant) => Result | Promise<Result>;

const abandon: Change = (attempt, now) => endAttempt(attempt, 'abandoned', now);

export function createQuizStore(
  db: Database,
  stopwatch: StopwatchStore,
  { clock, random, newId }: Pick<Services, 'clock' | 'random' | 'newId'>,
): QuizStore {
  let isLoaded = false;
  const store = createStore<QuizState>(() => ({ attempt: null, hasExpired: false }));

  function seat(attempt: Attempt | null): void {
    if (attempt) {
      stopwatch.load(attempt);
      store.setState({ attempt, hasExpired: false });
    }
  }

  /** Runs jobs one at a time. The first takes up the attempt that the database has in progress. */
  function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    return db.exclusively(async () => {
      if (!isLoaded) {
        seat(await readAttemptInProgress(db));
        isLoaded = true;
      }
      return job();
    });
  }

  /** Stores a change before anything shows it. Time has the first say; null changes nothing. */
  async function apply(change: Change<Attempt | null>): Promise<void> {
    const stored = attemptInProgress(store.getState());
    if (!stored) {
      return;
    }
    const current = timed(stored, stopwatch.read());
    const now = toInstant(clock.now());
    const ending = overdueEnding(current, now);
    const changed = ending ? endAttempt(current, ending, now) : await change(current, now);
    if (changed) {
      const { attempt, writes } = await prepareAttemptWrite(db, stored, changed);
      await db.batch(writes);
      store.setState({ attempt, hasExpired: ending === 'abandoned' });
    }
  }

  function act(change: Change): Promise<void> {
    return inTurn(() =>
      apply((attempt, now) => {
        stopwatch.setState({ idleMs: 0 });
        return change({ ...attempt, lastActionAt: now }, now);
      }),
    );
  }

  return {
    ...store,

    start: (request, categoryId, bank) =>
      inTurn(async () => {
        await apply(abandon);
        const now = toInstant(clock.now());
        const drawn = await drawQuestions(request, { db, bank, categoryId, random, now });
        if (drawn.questionIds.length === 0) {
          return null;
        }
        const opening = {
          ...drawn,
          id: newId(),
          request,
          categoryId,
          bank,
          seed: drawSeed(random),
        };
        const attempt = openAttempt(opening, now);
        await db.batch([...putAttempt(attempt), ...putPlan(attempt)]);
        seat(attempt);
        return attempt;
      }),

    resume: () =>
      act(async (paused, now) => {
        const attempt = await withoutDropped(db, paused);
        return attempt.total > 0 ? attempt : abandon(paused, now);
      }),
    pick: (question, optionIndex) =>
      act((attempt, now) => withPick(attempt, question, optionIndex, now)),
    goTo: position => act(attempt => ({ ...attempt, position })),
    next: () => act(toNextBlank),
    finish: () => act(finishAttempt),
    tick: () =>
      inTurn(() => {
        const saveAfterMs = (store.getState().attempt?.elapsedMs ?? 0) + SAVE_CLOCK_AFTER_MS;
        return apply(attempt => (attempt.elapsedMs > saveAfterMs ? attempt : null));
      }),

    async leave(attemptId) {
      const { attempt: left } = store.getState();
      if (left?.id !== attemptId) {
        return;
      }
      const { lastActionAt } = timed(left, stopwatch.read());
      stopwatch.setPresence('closed');
      await inTurn(() =>
        apply((attempt, now) =>
          isUnderWay(attempt) ? { ...attempt, lastActionAt } : abandon(attempt, now),
        ),
      );
    },
  };
}

export function attemptInProgress({ attempt }: QuizState): Attempt | null {
  return attempt?.state === 'inProgress' ? attempt : null;
}
