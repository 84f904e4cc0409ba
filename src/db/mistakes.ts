import type { Wording } from '../domain/bank/schema';
import type { Mistake } from '../domain/progress/mistakes';
import { recheckCutoffs } from '../domain/progress/recheck';
import type { Instant } from '../domain/time';
import type { Database, Write } from './database';
import { IS_OFFERED } from './questions';
import { fromJson, queryCountsBy, queryIds, write } from './sql';

// CROSS JOIN makes SQLite start from the user's few rows, not from the whole bank.
export const SEEN = `FROM questionProgress p CROSS JOIN questions q ON q.id = p.questionId
  WHERE ${IS_OFFERED}`;

/** The one source of the list and the round. The tile sums the same rows. */
const MISTAKES = `${SEEN} AND p.isInMistakes = 1`;

/** Holds for progress `p` whose re-check is due. It takes `dueParams`. */
export const IS_DUE = `p.clearedAt IS NOT NULL AND (
  (p.recheckedAt IS NULL AND p.clearedAt <= ?) OR COALESCE(p.recheckedAt <= ?, 0)
  OR COALESCE(p.recheckedAt, p.clearedAt) > ?)`;

export function dueParams(now: Instant): string[] {
  const { first, second, horizon } = recheckCutoffs(now);
  return [first, second, horizon];
}

export async function readMistakes(db: Database, categoryId: string): Promise<Mistake[]> {
  const rows = await db.query<Mistake & { missedWording: string | null }>(
    `SELECT q.id, q.text, q.topicId, q.provisionId, q.position, p.correctStreak, p.lastWrongText,
       p.lastWrongWording, p.timesSeen - p.timesCorrect - p.forgivenMisses AS misses,
       CASE p.lastWrongWording WHEN 'exam' THEN q.examWording END AS missedWording
     ${MISTAKES}`,
    [categoryId],
  );
  return rows.map(row =>
    row.missedWording === null ? row : { ...row, text: fromJson<Wording>(row.missedWording).text },
  );
}

export function readMistakeIds(db: Database, categoryId: string): Promise<string[]> {
  return queryIds(db, `SELECT q.id ${MISTAKES}`, [categoryId]);
}

export function countMistakesBy(
  db: Database,
  categoryId: string,
  column: 'lawRefId' | 'provisionId',
): Promise<Map<string, number>> {
  return queryCountsBy(db, `q.${column}`, MISTAKES, [categoryId]);
}

/** Those that have waited longest come first. */
export function readDueRechecks(db: Database, categoryId: string, now: Instant): Promise<string[]> {
  return queryIds(db, `SELECT q.id ${SEEN} AND ${IS_DUE} ORDER BY p.clearedAt`, [
    categoryId,
    ...dueParams(now),
  ]);
}

export function removeMistake({ id }: Pick<Mistake, 'id'>): Write[] {
  const sql =
    'UPDATE questionProgress SET isInMistakes = 0, correctStreak = 0 WHERE questionId = ?';
  return [write('progress', sql, [id])];
}

/** Does nothing to a question that a new miss has already brought back. */
export function restoreMistake({
  id,
  correctStreak,
}: Pick<Mistake, 'id' | 'correctStreak'>): Write[] {
  const sql = `UPDATE questionProgress
    SET isInMistakes = 1, correctStreak = ?, clearedAt = NULL, recheckedAt = NULL
    WHERE questionId = ? AND isInMistakes = 0`;
  return [write('progress', sql, [correctStreak, id])];
}

export function resetMistakes(): Write[] {
  const sql = `UPDATE questionProgress SET isInMistakes = 0, correctStreak = 0,
    clearedAt = NULL, recheckedAt = NULL, forgivenMisses = timesSeen - timesCorrect`;
  return [write('progress', sql)];
}
