import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { readFavourites, readStarredIds, setStar } from '../../db/favourites';
import { readNotes, saveNote } from '../../db/notes';
import type { ListedQuestion } from '../../domain/bank/question';
import { useRead, useWrite } from './cache';

export interface Marks {
  starredIds: ReadonlySet<string>;
  notes: ReadonlyMap<string, string>;
}

/** Every star and note at once, so that moving between questions needs no further read. */
export function useMarks(): UseQueryResult<Marks> {
  return useRead(['marks'], async ({ db }) => {
    const [starredIds, notes] = await Promise.all([readStarredIds(db), readNotes(db)]);
    return { starredIds, notes };
  });
}

export function useFavourites(): UseQueryResult<ListedQuestion[]> {
  return useRead(['progress', 'favourites'], ({ db, categoryId }) =>
    readFavourites(db, categoryId),
  );
}

export function useSetStar(): (questionId: string, isStarred: boolean) => void {
  const write = useWrite('marks');
  return useCallback(
    (questionId, isStarred) => write(now => setStar(questionId, isStarred, now)),
    [write],
  );
}

export function useSaveNote(questionId: string): (text: string) => Promise<boolean> {
  const write = useWrite('marks');
  return text => write(now => saveNote(questionId, text, now));
}
