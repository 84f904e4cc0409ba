import { countQuestions, type TopicSummary } from '../bank/question';
import { sumOf } from '../lists';

export const PASSES_TO_BE_READY = 3;

/** A topic, with how many of its questions are in each state. */
export interface Stage extends TopicSummary {
  /** Last answered correctly. */
  learned: number;
  mistakes: number;
  halfCleared: number;
  dueRechecks: number;
  /** In My Mistakes, due for a re-check, or last answered wrongly. */
  shaky: number;
  /** Learned, and not shaky. */
  known: number;
}

export interface MarkedTicket {
  number: number;
  /** Null until it has been sat. */
  passed: boolean | null;
}

/** Where the user stands in one category. */
export interface Overview {
  stages: Stage[];
  tickets: MarkedTicket[];
  /** The latest exams and tickets that were all passed, up to PASSES_TO_BE_READY. */
  passesInARow: number;
  /** Of the must-read provisions. */
  unreadCount: number;
  firstUnreadId: string | null;
  favourites: number;
}

export interface Readiness {
  total: number;
  known: number;
  shaky: number;
  unseen: number;
  conditions: Record<'seen' | 'firm' | 'passed', boolean>;
  passes: number;
  isReady: boolean;
  /** Whether nothing but due re-checks is in the way. */
  isNearlyReady: boolean;
}

export function examStages(stages: Stage[]): Stage[] {
  return stages.filter(stage => !stage.extra);
}

export function isUnfinished({ learned, questionCount }: Stage): boolean {
  return learned < questionCount;
}

export function unseenIn(stages: Stage[]): number {
  return countQuestions(stages) - sumOf(stages, 'known') - sumOf(stages, 'shaky');
}

export function readinessOf({ stages, passesInARow }: Overview): Readiness {
  const pool = examStages(stages);
  const [shaky, unseen] = [sumOf(pool, 'shaky'), unseenIn(pool)];
  const conditions = {
    seen: unseen === 0,
    firm: shaky === 0,
    passed: passesInARow >= PASSES_TO_BE_READY,
  };
  return {
    total: countQuestions(pool),
    known: sumOf(pool, 'known'),
    shaky,
    unseen,
    conditions,
    passes: passesInARow,
    isNearlyReady: conditions.seen && conditions.passed && shaky === sumOf(pool, 'dueRechecks'),
    isReady: Object.values(conditions).every(Boolean),
  };
}
