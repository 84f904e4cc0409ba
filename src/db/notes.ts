import { isBlank } from '../domain/progress/note';
import type { Instant } from '../domain/time';
import type { Database, Write } from './database';
import { putRows, write } from './sql';

/** Each note's text by its question's id. */
export async function readNotes(db: Database): Promise<Map<string, string>> {
  const rows = await db.query<{ questionId: string; text: string }>(
    'SELECT questionId, text FROM notes',
  );
  return new Map(rows.map(({ questionId, text }) => [questionId, text]));
}

/** Blank text deletes the note. */
export function saveNote(questionId: string, text: string, updatedAt: Instant): Write[] {
  return isBlank(text)
    ? [write('marks', 'DELETE FROM notes WHERE questionId = ?', [questionId])]
    : putRows('notes', [{ questionId, text, updatedAt }]);
}
