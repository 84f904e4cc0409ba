import type { UseQueryResult } from '@tanstack/react-query';
import { readResult } from '../../db/result';
import type { AttemptResult } from '../../domain/quiz/result';
import { useRead } from './cache';

export function useResult(attemptId: string): UseQueryResult<AttemptResult> {
  return useRead({
    key: ['result', attemptId],
    dependsOn: ['progress'],
    run: ({ db }) => readResult(db, attemptId),
  });
}
