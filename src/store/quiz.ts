import { createStore, type StoreApi } from 'zustand';
import { putAttempt, putPlan, readAttemptInProgress } from '../db/attempts';
import type { Database } from '../db/database';
import type { FullQuestion } from '../domain/bank/question';
import type { BankHeader, Question } from '../domain/bank/schema';
import {
  endAttempt,
  isWorthResuming,
  openAttempt,
  overdueEnding,
  toNextBlank,
  withPick,
  type Attempt,
} from '../domain/quiz/attempt';
import type { QuizRequest } from '../domain/quiz/quizRequest';
import { advance, type Stopwatch } from '../domain/quiz/stopwatch';
import { drawSeed } from '../domain/random';
import { toInstant, type Instant } from '../domain/time';
import type { Services } from '../platform/services';
import { prepareAttemptWrite } from '../services/quiz/attemptWrite';
import { drawQuestions } from '../services/quiz/drawQuestions';
import { createQuestionReader } from '../services/quiz/questionReader';

/** Leaves room for a late tick, so that a kill costs the clock no more than five seconds. */
const SAVE_CLOCK_AFTER_MS = 3_500;

type Presence = 'onScreen' | 'inBackground' | 'closed';

/** The attempt in progress, or the one that has just ended, exactly as it is stored. */
export interface Sitting {
  attempt: Attempt;
  question: FullQuestion;
}

interface QuizState {
  sitting: Sitting | null;
  stopwatch: Stopwatch;
}

export interface QuizStore extends StoreApi<QuizState> {
  /** Abandons any attempt in progress, then draws. It gives false when there is nothing to ask. */
  start(request: QuizRequest, categoryId: string, bank: BankHeader): Promise<boolean>;
  readAhead(): void;
  resume(): Promise<void>;
  pick(question: Question, optionIndex: number): Promise<void>;
  goTo(position: number): Promise<void>;
  next(): Promise<void>;
  finish(): Promise<void>;
  /** Moves the clock on, saves it now and then, and ends an attempt that is overdue. */
  tick(): Promise<void>;
  setPresence(presence: Presence): Promise<void>;
}

type Change = (attempt: Attempt, now: Instant) => Attempt;

export function createQuizStore(
  db: Database,
  { clock, random, newId }: Pick<Services, 'clock' | 'random' | 'newId'>,
): QuizStore {
  let isLoaded = false;
  const reader = createQuestionReader(db);
  const store = createStore<QuizState>(() => ({
    sitting: null,
    stopwatch: { elapsedMs: 0, readAt: null },
  }));

  function seat(sitting: Sitting | null): void {
    store.setState({
      sitting,
      stopwatch: { elapsedMs: sitting?.attempt.elapsedMs ?? 0, readAt: null },
    });
  }

  /** Runs jobs one at a time. The first takes up the attempt that the database has in progress. */
  function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    return db.exclusively(async () => {
      if (!isLoaded) {
        const attempt = await readAttemptInProgress(db);
        seat(attempt && { attempt, question: await reader.read(attempt) });
        isLoaded = true;
      }
      return job();
    });
  }

  /** Stores a change before anything shows it. Time has the first say; null changes nothing. */
  async function apply(change: (...args: Parameters<Change>) => Attempt | null): Promise<void> {
    const { sitting } = store.getState();
    if (sitting?.attempt.state !== 'inProgress') {
      return;
    }
    const now = toInstant(clock.now());
    const stopwatch = advance(store.getState().stopwatch, clock.now());
    store.setState({ stopwatch });

    const timed = { ...sitting.attempt, elapsedMs: stopwatch.elapsedMs };
    const ending = overdueEnding(timed, now);
    const changed = ending ? endAttempt(timed, ending, now) : change(timed, now);
    if (changed) {
      const [{ attempt, statements }, question] = await Promise.all([
        prepareAttemptWrite(db, sitting.attempt, changed),
        changed.position === timed.position ? sitting.question : reader.read(changed),
      ]);
      await db.batch(statements);
      store.setState({ sitting: { attempt, question } });
    }
  }

  function act(change: Change): Promise<void> {
    return inTurn(() => apply((attempt, now) => ({ ...change(attempt, now), lastActionAt: now })));
  }

  function saveClockIfAhead(byMs: number): Promise<void> {
    return inTurn(() => {
      const savedMs = store.getState().sitting?.attempt.elapsedMs ?? 0;
      return apply(attempt => (attempt.elapsedMs - savedMs > byMs ? attempt : null));
    });
  }

  function leave(): Promise<void> {
    return inTurn(() =>
      apply((attempt, now) =>
        isWorthResuming(attempt) ? attempt : endAttempt(attempt, 'abandoned', now),
      ),
    );
  }

  return {
    ...store,

    start: (request, categoryId, bank) =>
      inTurn(async () => {
        const now = toInstant(clock.now());
        await apply(attempt => endAttempt(attempt, 'abandoned', now));
        const questionIds = await drawQuestions(request, { db, bank, categoryId, random, now });
        if (questionIds.length === 0) {
          return false;
        }
        const seed = drawSeed(random);
        const attempt = openAttempt(
          { id: newId(), request, categoryId, questionIds, bank, seed },
          now,
        );
        const question = await reader.read(attempt);
        await db.batch([...putAttempt(attempt), ...putPlan(attempt)]);
        seat({ attempt, question });
        return true;
      }),

    readAhead() {
      const attempt = attemptInProgress(store.getState());
      if (attempt) {
        void reader.readAhead(attempt);
      }
    },

    resume: () => act(attempt => attempt),
    pick: (question, optionIndex) =>
      act((attempt, now) => withPick(attempt, question, optionIndex, now)),
    goTo: position => act(attempt => ({ ...attempt, position })),
    next: () => act(toNextBlank),
    finish: () => act((attempt, now) => endAttempt(attempt, 'finished', now)),
    tick: () => saveClockIfAhead(SAVE_CLOCK_AFTER_MS),

    setPresence(presence) {
      const { sitting, stopwatch } = store.getState();
      const isExam = sitting?.attempt.mode === 'exam';
      const isRunning = presence === 'onScreen' || (presence === 'inBackground' && isExam);
      const now = clock.now();
      store.setState({ stopwatch: { ...advance(stopwatch, now), readAt: isRunning ? now : null } });
      return presence === 'closed' ? leave() : saveClockIfAhead(0);
    },
  };
}

export function attemptInProgress({ sitting }: QuizState): Attempt | null {
  return sitting?.attempt.state === 'inProgress' ? sitting.attempt : null;
}
