import { readProgress, readStandings, type ListedStanding } from '../../db/progress';
import { firstOf } from '../../db/sql';
import type { Progress } from '../../domain/progress/progress';
import type { Runtime } from '../../store/runtime';
import { prefetch, useRead, useReadQuery, type Loadable, type Read } from './cache';

function progressRead(questionId: string): Read<Progress> {
  return {
    key: ['progress', questionId],
    dependsOn: ['progress'],
    run: async ({ db }) => firstOf(await readProgress(db, [questionId])).progress,
  };
}

/** Undefined until it has been read for this very question. */
export function useProgress(questionId: string): Progress | undefined {
  const { data, isPlaceholderData } = useReadQuery(progressRead(questionId));
  return isPlaceholderData ? undefined : data;
}

/** Whether the question is out of My Mistakes, as far as every stored change has been read. */
export function useIsOutOfMistakes(questionId: string): boolean {
  const { data, isFetching } = useReadQuery(progressRead(questionId));
  return !isFetching && data?.isInMistakes === false;
}

export function prefetchProgress(runtime: Runtime, questionId: string): Promise<void> {
  return prefetch(runtime, progressRead(questionId));
}

export function useStandings(): Loadable<Map<string, ListedStanding>> {
  return useRead({
    key: ['standings'],
    dependsOn: ['progress'],
    run: ({ db }) => readStandings(db),
  });
}
