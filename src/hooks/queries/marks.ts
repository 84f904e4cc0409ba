import type { Write } from '../../db/database';
import { readFavourites, readStarredIds, setStar } from '../../db/favourites';
import { readNotes, saveNote } from '../../db/notes';
import type { ListedQuestion } from '../../domain/bank/question';
import { isBlank } from '../../domain/progress/note';
import { toInstant, type Instant } from '../../domain/time';
import { useTexts } from '../../i18n/texts';
import { useRuntime } from '../runtime';
import { useRead, useWrite, type Loadable } from './cache';

export interface Marks {
  starredIds: ReadonlySet<string>;
  notes: ReadonlyMap<string, string>;
}

/** Every star and note at once, so that moving between questions needs no further read. */
export function useMarks(): Loadable<Marks> {
  return useRead({
    key: ['marks'],
    dependsOn: ['marks'],
    async run({ db }) {
      const [starredIds, notes] = await Promise.all([readStarredIds(db), readNotes(db)]);
      return { starredIds, notes };
    },
  });
}

export function useFavourites(): Loadable<ListedQuestion[]> {
  return useRead({
    key: ['favourites'],
    dependsOn: ['marks'],
    run: ({ db, categoryId }) => readFavourites(db, categoryId),
  });
}

function useUndoToast(): (message: string, undo: (now: Instant) => Write[]) => void {
  const { overlay, services } = useRuntime();
  return (message, undo) => overlay.toast(message, undo(toInstant(services.clock.now())));
}

/** `offersUndo` is for where a question can vanish with its star, so that no second tap helps. */
export function useSetStar(offersUndo: boolean): (questionId: string, isStarred: boolean) => void {
  const { t } = useTexts();
  const commit = useWrite();
  const offerUndo = useUndoToast();
  return async (questionId, isStarred) => {
    if ((await commit(now => setStar(questionId, isStarred, now))) && offersUndo && !isStarred) {
      offerUndo(t('question.unstarred'), now => setStar(questionId, true, now));
    }
  };
}

export function useSaveNote(
  questionId: string,
  stored: string,
): (text: string) => Promise<boolean> {
  const { t } = useTexts();
  const { overlay } = useRuntime();
  const commit = useWrite();
  const offerUndo = useUndoToast();
  return async text => {
    const isSaved = await commit(now => saveNote(questionId, text, now));
    if (isSaved && !isBlank(text)) {
      overlay.toast(t('note.saved'));
    } else if (isSaved && !isBlank(stored)) {
      offerUndo(t('note.deleted'), now => saveNote(questionId, stored, now));
    }
    return isSaved;
  };
}
