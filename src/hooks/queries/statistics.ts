import type { UseQueryResult } from '@tanstack/react-query';
import { deleteEndedAttempts } from '../../db/attempts';
import { readStatistics } from '../../db/statistics';
import { rangeStart, type Range, type Statistics } from '../../domain/progress/statistics';
import { useRead, useWrite } from './cache';

export function useStatistics(range: Range): UseQueryResult<Statistics> {
  return useRead(['progress', 'statistics', range], ({ db, categoryId, now }) =>
    readStatistics(db, categoryId, rangeStart(range, now)),
  );
}

export function useResetStatistics(): () => Promise<boolean> {
  const write = useWrite();
  return () => write(deleteEndedAttempts);
}
