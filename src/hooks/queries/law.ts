import type { UseQueryResult } from '@tanstack/react-query';
import {
  readLawLibrary,
  readOvertakenQuestions,
  readProvisionQuestions,
  readReadMarks,
  setReadMark,
  type ProvisionQuestion,
} from '../../db/law';
import { countMistakesBy } from '../../db/mistakes';
import type { Provision, Question } from '../../domain/bank/schema';
import type { LawLibrary } from '../../domain/law/law';
import { useRead, useWrite } from './cache';

export function useLawLibrary(): UseQueryResult<LawLibrary> {
  return useRead(['bank', 'law'], ({ db }) => readLawLibrary(db));
}

export function useOvertakenQuestions(): UseQueryResult<Question[]> {
  return useRead(['bank', 'overtaken'], ({ db, categoryId }) =>
    readOvertakenQuestions(db, categoryId),
  );
}

export function useProvisionQuestions(provisionId: string): UseQueryResult<ProvisionQuestion[]> {
  return useRead(['progress', 'provision', provisionId], ({ db, categoryId }) =>
    readProvisionQuestions(db, categoryId, provisionId),
  );
}

/** The number of the user's mistakes in each document, or in each provision. */
export function useLawMistakes(
  by: 'lawRefId' | 'provisionId',
): UseQueryResult<Map<string, number>> {
  return useRead(['progress', 'lawMistakes', by], ({ db, categoryId }) =>
    countMistakesBy(db, categoryId, by),
  );
}

export function useReadMarks(): UseQueryResult<Set<string>> {
  return useRead(['progress', 'readMarks'], ({ db }) => readReadMarks(db));
}

export function useSetReadMark(provision: Provision): (isRead: boolean) => void {
  const write = useWrite();
  return isRead => write(now => setReadMark(provision, isRead, now));
}
