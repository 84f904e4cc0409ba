import { deleteEndedAttempts } from '../../db/attempts';
import { readStatistics } from '../../db/statistics';
import { periodOf, type Range, type Statistics } from '../../domain/progress/statistics';
import { useRead, useWrite, type Loadable } from './cache';

export function useStatistics(range: Range): Loadable<Statistics> {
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
