import { isBlank } from '../domain/progress/note';
import type { Instant } from '../domain/time';
import type { Database, Statement } from './database';
import { putRows } from './sql';

/** Each note's text by its question's id. */
export async function readNotes(db: Database): Promise<Map<string, string>> {
  const rows = await db.query<{ questionId: string; text: string }>(
    'SELECT questionId, text FROM notes',
  );
  return new Map(rows.map(({ questionId, text }) => [questionId, text]));
}

/** Blank text deletes the note. */
export function saveNote(questionId: string, text: string, updatedAt: Instant): Statement[] {
  return isBlank(text)
    ? [{ sql: 'DELETE FROM notes WHERE questionId = ?', params: [questionId] }]
    : putRows('notes', [{ questionId, text, updatedAt }]);
}
