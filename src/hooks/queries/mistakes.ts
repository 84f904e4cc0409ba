import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { readTopics } from '../../db/bank';
import { readReferences } from '../../db/lawReferences';
import { readMistakes, removeMistake, resetMistakes, restoreMistake } from '../../db/mistakes';
import type { Mistake, MistakeBook } from '../../domain/progress/mistakes';
import { useStack } from '../routes';
import { useRead, useWrite } from './cache';

const NONE: Mistake[] = [];

interface Removals {
  /** The mistakes that Undo can still bring back, as they were. */
  removed: Mistake[];
  remove(mistake: Mistake): void;
  undo(mistake: Mistake): void;
}

export function useMistakeBook(): UseQueryResult<MistakeBook> {
  return useRead(['progress', 'mistakes'], async ({ db, categoryId }) => {
    const [mistakes, topics, references] = await Promise.all([
      readMistakes(db, categoryId),
      readTopics(db, categoryId),
      readReferences(db),
    ]);
    return { mistakes, topics, references };
  });
}

/** Removals that can be undone until the user leaves the screen. */
export function useRemovals(): Removals {
  const [removed, setRemoved] = useState(NONE);
  const write = useWrite();
  const stack = useStack();
  useEffect(() => stack.addListener('blur', () => setRemoved(NONE)), [stack]);

  const remove = useCallback(
    (mistake: Mistake) => {
      // Noted first, so that the row never leaves the list between the write and its Undo.
      setRemoved(others => [...others.filter(({ id }) => id !== mistake.id), mistake]);
      return write(() => removeMistake(mistake));
    },
    [write],
  );
  const undo = useCallback((mistake: Mistake) => write(() => restoreMistake(mistake)), [write]);
  return { removed, remove, undo };
}

export function useResetMistakes(): () => Promise<boolean> {
  const write = useWrite();
  return () => write(resetMistakes);
}
