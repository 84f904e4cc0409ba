import { readResult } from '../../db/result';
import type { AttemptResult } from '../../domain/quiz/result';
import { useRead, type Loadable } from './cache';

export function useResult(attemptId: string): Loadable<AttemptResult> {
  return useRead({
    key: ['result', attemptId],
    dependsOn: ['progress'],
    run: ({ db }) => readResult(db, attemptId),
  });
}
