import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { countFavourites } from '../../db/favourites';
import { countHalfCleared, countMistakes, readDueRechecks } from '../../db/mistakes';
import { readStages } from '../../db/progress';
import type { Stage } from '../../domain/question';
import { useRead } from './cache';

const RECHECK_POLL_MS = 60_000;

export interface HomeSummary {
  mistakes: number;
  halfCleared: number;
  favourites: number;
  rechecks: number;
  /** Read only when there are no mistakes, since the banner offers those first. */
  stages: Stage[];
}

export function useHomeSummary(): UseQueryResult<HomeSummary> {
  const query = useRead(['progress', 'home'], async ({ db, categoryId, now }) => {
    const [mistakes, halfCleared, favourites, due] = await Promise.all([
      countMistakes(db, categoryId),
      countHalfCleared(db, categoryId),
      countFavourites(db, categoryId),
      readDueRechecks(db, categoryId, now),
    ]);
    const stages = mistakes === 0 ? await readStages(db, categoryId) : [];
    return { mistakes, halfCleared, favourites, rechecks: due.length, stages };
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
