import type { UseQueryResult } from '@tanstack/react-query';
import { readTopics } from '../../db/bank';
import type { TopicSummary } from '../../domain/bank/question';
import { useRead } from './cache';

export function useTopics(): UseQueryResult<TopicSummary[]> {
  return useRead({ key: ['topics'], run: ({ db, categoryId }) => readTopics(db, categoryId) });
}
