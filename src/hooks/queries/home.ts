import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { readAttemptInProgress } from '../../db/attempts';
import { countFavourites } from '../../db/favourites';
import { countMistakes, readDueRechecks, type MistakeCounts } from '../../db/mistakes';
import { readStages } from '../../db/progress';
import type { Stage } from '../../domain/bank/question';
import type { Attempt } from '../../domain/quiz/attempt';
import { useRead } from './cache';

const RECHECK_POLL_MS = 60_000;

export interface HomeSummary extends MistakeCounts {
  paused: Attempt | null;
  favourites: number;
  rechecks: number;
  /** Read only when there are no mistakes, since the banner offers those first. */
  stages: Stage[];
}

export function useHomeSummary(): UseQueryResult<HomeSummary> {
  const query = useRead(['progress', 'home'], async ({ db, categoryId, now }) => {
    const [paused, counts, favourites, due] = await Promise.all([
      readAttemptInProgress(db),
      countMistakes(db, categoryId),
      countFavourites(db, categoryId),
      readDueRechecks(db, categoryId, now),
    ]);
    const stages = counts.mistakes === 0 ? await readStages(db, categoryId) : [];
    return { ...counts, paused, favourites, rechecks: due.length, stages };
  });

  // A re-check falls due with no write to announce it.
  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      const poll = setInterval(refetch, RECHECK_POLL_MS);
      return () => clearInterval(poll);
    }, [refetch]),
  );
  return query;
}
