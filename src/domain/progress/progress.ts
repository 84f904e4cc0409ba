import type { WordingKind } from '../bank/wording';
import type { Instant } from '../time';
import { isRecheckDue, NO_RECHECK, type Recheck } from './recheck';

export const STREAK_TO_CLEAR = 2;
const HARD_FROM_MISSES = 3;

/** The text of an answer that was not given. No option can be blank. */
export const LEFT_BLANK = '';

export interface Progress extends Recheck {
  timesSeen: number;
  timesCorrect: number;
  /** The misses made before the last Reset mistakes. */
  forgivenMisses: number;
  lastResult: 'correct' | 'wrong' | 'none';
  lastWording: WordingKind | null;
  isInMistakes: boolean;
  correctStreak: number;
  lastWrongText: string | null;
  lastWrongWording: WordingKind;
}

export const UNSEEN: Progress = {
  ...NO_RECHECK,
  timesSeen: 0,
  timesCorrect: 0,
  forgivenMisses: 0,
  lastResult: 'none',
  lastWording: null,
  isInMistakes: false,
  correctStreak: 0,
  lastWrongText: null,
  lastWrongWording: 'plain',
};

/** What a row of a list shows of a question's progress. */
export type Standing = Pick<Progress, 'lastResult' | 'isInMistakes' | 'correctStreak'>;

/** What an answer can do to a question's place in My Mistakes, and the streak that it leaves. */
export const STREAK_AFTER = {
  entered: 0,
  reset: 0,
  /** Missed while a re-check was pending. */
  returned: 0,
  halfway: STREAK_TO_CLEAR - 1,
  cleared: STREAK_TO_CLEAR,
  /** Passed a re-check, with one more to come. */
  rechecked: STREAK_TO_CLEAR,
  settled: STREAK_TO_CLEAR,
  none: null,
};

export type StreakEffect = keyof typeof STREAK_AFTER;

export interface GradedAnswer {
  chosenText: string;
  isCorrect: boolean;
  answeredAt: Instant;
}

interface Counted {
  progress: Progress;
  effect: StreakEffect;
}

export function missesOf({ timesSeen, timesCorrect, forgivenMisses }: Progress): number {
  return timesSeen - timesCorrect - forgivenMisses;
}

export function isHard(misses: number): boolean {
  return misses >= HARD_FROM_MISSES;
}

export function leavesInMistakes(effect: StreakEffect): boolean {
  return (STREAK_AFTER[effect] ?? STREAK_TO_CLEAR) < STREAK_TO_CLEAR;
}

function countMiss(before: Progress, { chosenText }: GradedAnswer, wording: WordingKind): Counted {
  const entry = before.clearedAt ? 'returned' : 'entered';
  return {
    effect: before.isInMistakes ? 'reset' : entry,
    progress: {
      ...before,
      ...NO_RECHECK,
      lastResult: 'wrong',
      isInMistakes: true,
      correctStreak: 0,
      lastWrongText: chosenText,
      lastWrongWording: wording,
    },
  };
}

function countHit(before: Progress, { answeredAt }: GradedAnswer): Counted {
  const progress: Progress = {
    ...before,
    timesCorrect: before.timesCorrect + 1,
    lastResult: 'correct',
    correctStreak: before.correctStreak + 1,
  };
  if (before.isInMistakes) {
    return progress.correctStreak < STREAK_TO_CLEAR
      ? { effect: 'halfway', progress }
      : {
          effect: 'cleared',
          progress: { ...progress, isInMistakes: false, clearedAt: answeredAt },
        };
  }
  if (!isRecheckDue(before, answeredAt)) {
    return { effect: 'none', progress };
  }
  return isHard(missesOf(progress)) && !before.recheckedAt
    ? { effect: 'rechecked', progress: { ...progress, recheckedAt: answeredAt } }
    : { effect: 'settled', progress: { ...progress, ...NO_RECHECK } };
}

export function countAnswer(before: Progress, answer: GradedAnswer, wording: WordingKind): Counted {
  const seen = { ...before, timesSeen: before.timesSeen + 1, lastWording: wording };
  return answer.isCorrect ? countHit(seen, answer) : countMiss(seen, answer, wording);
}
