import { startOfLastDays, type Instant } from '../time';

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

export function rangeStart(range: Range, now: Instant): Instant | null {
  return range === 'all' ? null : startOfLastDays(now, range === 'week' ? 7 : 30);
}

export function passRate({ exams }: Statistics): number | null {
  const passed = exams.filter(exam => exam.passed).length;
  return exams.length > 0 ? percent({ correct: passed, total: exams.length }) : null;
}

export function answerCount({ topics }: Statistics): number {
  return topics.reduce((sum, topic) => sum + topic.total, 0);
}
