import type { UseQueryResult } from '@tanstack/react-query';
import { readTopics } from '../../db/bank';
import { readFullQuestion } from '../../db/fullQuestion';
import { readArchive, readQuestionList } from '../../db/questions';
import type { FullQuestion, SearchableQuestion, TopicSummary } from '../../domain/bank/question';
import { useRead } from './cache';

export interface Catalogue {
  topics: TopicSummary[];
  questions: SearchableQuestion[];
}

export function useQuestion(id: string): UseQueryResult<FullQuestion> {
  return useRead(['progress', 'question', id], ({ db }) => readFullQuestion(db, id));
}

export function useCatalogue(): UseQueryResult<Catalogue> {
  return useRead(['bank', 'catalogue'], async ({ db, categoryId }) => {
    const [topics, questions] = await Promise.all([
      readTopics(db, categoryId),
      readQuestionList(db, categoryId),
    ]);
    return { topics, questions };
  });
}

export function useArchive(): UseQueryResult<SearchableQuestion[]> {
  return useRead(['progress', 'archive'], ({ db, categoryId }) => readArchive(db, categoryId));
}
