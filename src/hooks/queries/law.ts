import {
  readLawLibrary,
  readOutdatedMarks,
  readOvertakenQuestions,
  readProvisionQuestions,
  readReadMarks,
  setReadMark,
  type ProvisionQuestion,
} from '../../db/law';
import { countMistakesBy } from '../../db/mistakes';
import type { Provision, Question } from '../../domain/bank/schema';
import type { LawLibrary } from '../../domain/law/law';
import { useRead, useWrite, type Loadable } from './cache';

export function useLawLibrary(): Loadable<LawLibrary> {
  return useRead({ key: ['law'], run: ({ db }) => readLawLibrary(db) });
}

export function useOvertakenQuestions(): Loadable<Question[]> {
  return useRead({
    key: ['overtaken'],
    run: ({ db, categoryId }) => readOvertakenQuestions(db, categoryId),
  });
}

export function useProvisionQuestions(provisionId: string): Loadable<ProvisionQuestion[]> {
  return useRead({
    key: ['provisionQuestions', provisionId],
    dependsOn: ['progress'],
    run: ({ db, categoryId }) => readProvisionQuestions(db, categoryId, provisionId),
  });
}

/** The number of the user's mistakes in each document, or in each provision. */
export function useLawMistakes(by: 'lawRefId' | 'provisionId'): Loadable<Map<string, number>> {
  return useRead({
    key: ['lawMistakes', by],
    dependsOn: ['progress'],
    run: ({ db, categoryId }) => countMistakesBy(db, categoryId, by),
  });
}

export function useReadMarks(): Loadable<Set<string>> {
  return useRead({
    key: ['readMarks'],
    dependsOn: ['readMarks'],
    run: ({ db }) => readReadMarks(db),
  });
}

export function useSetReadMark(provision: Provision): (isRead: boolean) => Promise<boolean> {
  const commit = useWrite();
  return isRead => commit(now => setReadMark(provision, isRead, now));
}

export function useOutdatedMarks(): Loadable<Set<string>> {
  return useRead({
    key: ['outdatedMarks'],
    dependsOn: ['readMarks'],
    run: ({ db }) => readOutdatedMarks(db),
  });
}
