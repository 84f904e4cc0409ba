import { hoursBefore, type Instant } from '../time';

export const STREAK_TO_CLEAR = 2;
const RECHECK_AFTER_HOURS = 24;

/** The text of an answer that was not given. No option can be blank. */
export const LEFT_BLANK = '';

export interface Progress {
  timesSeen: number;
  timesCorrect: number;
  lastResult: 'correct' | 'wrong' | 'none';
  isInMistakes: boolean;
  correctStreak: number;
  lastWrongText: string | null;
  /** When the question left My Mistakes. It is kept only while a re-check is pending. */
  clearedAt: Instant | null;
}

export const UNSEEN: Progress = {
  timesSeen: 0,
  timesCorrect: 0,
  lastResult: 'none',
  isInMistakes: false,
  correctStreak: 0,
  lastWrongText: null,
  clearedAt: null,
};

/** What an answer did to the question's place in My Mistakes. */
export type StreakEffect = 'entered' | 'reset' | 'halfway' | 'cleared' | 'settled' | 'none';

export const STREAK_AFTER: Record<StreakEffect, number | null> = {
  entered: 0,
  reset: 0,
  halfway: STREAK_TO_CLEAR - 1,
  cleared: STREAK_TO_CLEAR,
  settled: STREAK_TO_CLEAR,
  none: null,
};

export interface GradedAnswer {
  chosenText: string;
  isCorrect: boolean;
  answeredAt: Instant;
}

interface Counted {
  progress: Progress;
  effect: StreakEffect;
}

/** A question that cleared at this time or earlier is due for its re-check. */
export function recheckCutoff(now: Instant): Instant {
  return hoursBefore(now, RECHECK_AFTER_HOURS);
}

function countMiss(before: Progress, { chosenText }: GradedAnswer): Counted {
  return {
    effect: before.isInMistakes || before.clearedAt ? 'reset' : 'entered',
    progress: {
      ...before,
      timesSeen: before.timesSeen + 1,
      lastResult: 'wrong',
      isInMistakes: true,
      correctStreak: 0,
      lastWrongText: chosenText,
      clearedAt: null,
    },
  };
}

function countHit(before: Progress, { answeredAt }: GradedAnswer): Counted {
  const progress: Progress = {
    ...before,
    timesSeen: before.timesSeen + 1,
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
  return before.clearedAt && before.clearedAt <= recheckCutoff(answeredAt)
    ? { effect: 'settled', progress: { ...progress, clearedAt: null } }
    : { effect: 'none', progress };
}

export function countAnswer(before: Progress, answer: GradedAnswer): Counted {
  return answer.isCorrect ? countHit(before, answer) : countMiss(before, answer);
}
