import type { UseQueryResult } from '@tanstack/react-query';
import { readAnsweredQuestions, readAttempt } from '../../db/attempts';
import { countMistakes, readMistakesAmong } from '../../db/mistakes';
import type { AttemptResult } from '../../domain/quiz/result';
import { useRead } from './cache';

export function useResult(attemptId: string): UseQueryResult<AttemptResult> {
  return useRead(['progress', 'result', attemptId], async ({ db, categoryId }) => {
    const attempt = await readAttempt(db, attemptId);
    const [questions, remainingIds, { mistakes }] = await Promise.all([
      readAnsweredQuestions(db, attempt),
      readMistakesAmong(db, attempt.questionIds),
      countMistakes(db, categoryId),
    ]);
    return { attempt, questions, remainingIds, mistakeCount: mistakes };
  });
}
