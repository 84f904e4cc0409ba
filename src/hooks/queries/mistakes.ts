import { useState } from 'react';
import { readTopics } from '../../db/bank';
import { readReferences } from '../../db/lawReferences';
import { readMistakes, removeMistake, resetMistakes, restoreMistake } from '../../db/mistakes';
import type { Mistake, MistakeBook } from '../../domain/progress/mistakes';
import { useRead, useWrite, type Loadable } from './cache';

interface Removals {
  /** The latest removal that Undo can still bring back, as it was. */
  undoable: Mistake | undefined;
  remove(mistake: Mistake): void;
  undo(mistake: Mistake): void;
}

export function useMistakeBook(): Loadable<MistakeBook> {
  return useRead({
    key: ['mistakes'],
    dependsOn: ['progress'],
    async run({ db, categoryId }) {
      const [mistakes, topics, references] = await Promise.all([
        readMistakes(db, categoryId),
        readTopics(db, categoryId),
        readReferences(db),
      ]);
      return { mistakes, topics, references };
    },
  });
}

/** Removals that can be undone, the latest first, for as long as the screen stays open. */
export function useRemovals(listed: Mistake[]): Removals {
  const [removed, setRemoved] = useState<Mistake[]>([]);
  const commit = useWrite();
  const forget = (all: Mistake[], { id }: Mistake): Mistake[] => all.filter(each => each.id !== id);
  return {
    undoable: removed.find(({ id }) => !listed.some(mistake => mistake.id === id)),
    async remove(mistake) {
      if (await commit(() => removeMistake(mistake))) {
        setRemoved(all => [mistake, ...forget(all, mistake)]);
      }
    },
    async undo(mistake) {
      if (await commit(() => restoreMistake(mistake))) {
        setRemoved(all => forget(all, mistake));
      }
    },
  };
}

export function useResetMistakes(): () => Promise<boolean> {
  const commit = useWrite();
  return () => commit(resetMistakes);
}
