import { readOverview } from '../../db/overview';
import type { Overview } from '../../domain/progress/readiness';
import type { Runtime } from '../../store/runtime';
import { prefetch, useRead, type Loadable, type Read } from './cache';

const OVERVIEW: Read<Overview> = {
  key: ['overview'],
  dependsOn: ['attempts', 'progress', 'marks', 'readMarks', 'time'],
  run: ({ db, categoryId, now }) => readOverview(db, categoryId, now),
};

export function useOverview(): Loadable<Overview> {
  return useRead(OVERVIEW);
}

export function prefetchOverview(runtime: Runtime): Promise<void> {
  return prefetch(runtime, OVERVIEW);
}
