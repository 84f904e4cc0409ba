import type { UseQueryResult } from '@tanstack/react-query';
import { deleteEndedAttempts } from '../../db/attempts';
import { readStatistics } from '../../db/statistics';
import { periodOf, type Range, type Statistics } from '../../domain/progress/statistics';
import { useRead, useWrite } from './cache';

export function useStatistics(range: Range): UseQueryResult<Statistics> {
  return useRead({
    key: ['statistics', range],
    dependsOn: range === 'all' ? ['attempts'] : ['attempts', 'time'],
    run: ({ db, categoryId, now }) => readStatistics(db, categoryId, periodOf(range, now)),
  });
}

export function useResetStatistics(): () => Promise<boolean> {
  const commit = useWrite();
  return () => commit(deleteEndedAttempts);
}
