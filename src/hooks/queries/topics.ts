import type { UseQueryResult } from '@tanstack/react-query';
import { readTopics } from '../../db/bank';
import { readStages } from '../../db/progress';
import type { Stage, TopicSummary } from '../../domain/bank/question';
import { useRead } from './cache';

export function useTopics(): UseQueryResult<TopicSummary[]> {
  return useRead(['bank', 'topics'], ({ db, categoryId }) => readTopics(db, categoryId));
}

export function useStages(): UseQueryResult<Stage[]> {
  return useRead(['progress', 'stages'], ({ db, categoryId }) => readStages(db, categoryId));
}
