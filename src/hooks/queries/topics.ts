import { readTopics } from '../../db/bank';
import type { TopicSummary } from '../../domain/bank/question';
import { useRead, type Loadable } from './cache';

export function useTopics(): Loadable<TopicSummary[]> {
  return useRead({ key: ['topics'], run: ({ db, categoryId }) => readTopics(db, categoryId) });
}
