import { readTopics } from '../../db/bank';
import { readFullQuestion } from '../../db/fullQuestion';
import { readArchive, readQuestionList, readSearchTexts } from '../../db/questions';
import type { FullQuestion, ListedQuestion, TopicSummary } from '../../domain/bank/question';
import type { Runtime } from '../../store/runtime';
import { prefetch, useRead, type Loadable, type Read } from './cache';

export interface Catalogue {
  topics: TopicSummary[];
  questions: ListedQuestion[];
}

function questionRead(id: string): Read<FullQuestion> {
  return { key: ['question', id], run: ({ db }) => readFullQuestion(db, id) };
}

export function useQuestion(id: string): Loadable<FullQuestion> {
  return useRead(questionRead(id));
}

export function prefetchQuestion(runtime: Runtime, id: string): Promise<void> {
  return prefetch(runtime, questionRead(id));
}

export function useCatalogue(): Loadable<Catalogue> {
  return useRead({
    key: ['catalogue'],
    async run({ db, categoryId }) {
      const [topics, questions] = await Promise.all([
        readTopics(db, categoryId),
        readQuestionList(db, categoryId),
      ]);
      return { topics, questions };
    },
  });
}

/** They are most of the bank's text, so they are read only once the user turns to the search. */
export function useSearchTexts(isWanted: boolean): Loadable<Map<string, string>> {
  return useRead({ key: ['searchTexts'], run: ({ db }) => readSearchTexts(db) }, isWanted);
}

export function useArchive(): Loadable<ListedQuestion[]> {
  return useRead({
    key: ['archive'],
    dependsOn: ['marks', 'progress'],
    run: ({ db, categoryId }) => readArchive(db, categoryId),
  });
}
