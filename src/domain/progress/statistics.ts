import type { BankHeader } from '../bank/schema';
import { startOfDay, type Instant } from '../time';

export const RANGES = ['week', 'month', 'all'] as const;
export type Range = (typeof RANGES)[number];

interface Tally {
  correct: number;
  total: number;
}

export interface ExamScore extends Tally {
  finishedAt: Instant;
  passed: boolean;
}

export interface TopicAccuracy extends Tally {
  topicId: string;
  title: string;
  /** An exam's blanks are in `total`, as wrong answers, but were not answered. */
  answered: number;
  /** False once an update has taken the topic away. */
  isOffered: boolean;
}

export interface Statistics {
  attemptCount: number;
  exams: ExamScore[];
  topics: TopicAccuracy[];
}

/** Multiplies first: 23 / 40 × 100 falls just short of 57.5 in floating point. */
export function percent({ correct, total }: Tally): number {
  return Math.round((correct * 100) / total);
}

export const TREND_SPAN = 10;

/** Each score averaged with those just before it. */
export function movingAverage(scores: number[]): number[] {
  return scores.map((_, index) => {
    const recent = scores.slice(Math.max(0, index + 1 - TREND_SPAN), index + 1);
    return recent.reduce((sum, score) => sum + score) / recent.length;
  });
}

/** From its first instant up to, but not including, its second. */
export type Period = [Instant, Instant];

export function periodOf(range: Range, now: Instant): Period | null {
  const days = range === 'week' ? 7 : 30;
  return range === 'all' ? null : [startOfDay(now, 1 - days), startOfDay(now, 1)];
}

/** The lowest score that passes. */
export function passMark({ examQuestionCount, examMaxErrors }: BankHeader): number {
  return percent({ correct: examQuestionCount - examMaxErrors, total: examQuestionCount });
}

export function countPasses({ exams }: Statistics): number {
  return exams.filter(exam => exam.passed).length;
}

export function passRate(statistics: Statistics): number | null {
  const total = statistics.exams.length;
  return total > 0 ? percent({ correct: countPasses(statistics), total }) : null;
}
