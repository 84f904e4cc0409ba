import type { Mistake } from '../domain/progress/mistakes';
import { recheckCutoff } from '../domain/progress/progress';
import type { Instant } from '../domain/time';
import type { Database, Statement } from './database';
import { IS_OFFERED } from './questions';
import { queryCountsBy, queryIds, queryOne, queryWithIds } from './sql';

// CROSS JOIN makes SQLite start from the user's few rows, not from the whole bank.
const SEEN = `FROM questionProgress p CROSS JOIN questions q ON q.id = p.questionId
  WHERE ${IS_OFFERED}`;

/** The one source of the tile, the list and the round. */
const MISTAKES = `${SEEN} AND p.isInMistakes = 1`;

export interface MistakeCounts {
  mistakes: number;
  halfCleared: number;
}

export function readMistakes(db: Database, categoryId: string): Promise<Mistake[]> {
  return db.query(
    `SELECT q.id, q.text, q.topicId, q.provisionId, q.position, p.correctStreak, p.lastWrongText,
       p.timesSeen - p.timesCorrect AS misses
     ${MISTAKES}`,
    [categoryId],
  );
}

export function readMistakeIds(db: Database, categoryId: string): Promise<string[]> {
  return queryIds(db, `SELECT q.id ${MISTAKES}`, [categoryId]);
}

export async function readMistakesAmong(db: Database, questionIds: string[]): Promise<string[]> {
  const rows = await queryWithIds<{ questionId: string }>(
    db,
    'SELECT questionId FROM questionProgress WHERE isInMistakes = 1 AND questionId IN',
    questionIds,
  );
  return rows.map(row => row.questionId);
}

export function countMistakes(db: Database, categoryId: string): Promise<MistakeCounts> {
  return queryOne(
    db,
    `SELECT COUNT(*) AS mistakes, COUNT(NULLIF(p.correctStreak, 0)) AS halfCleared ${MISTAKES}`,
    [categoryId],
  );
}

export function countMistakesBy(
  db: Database,
  categoryId: string,
  column: 'lawRefId' | 'provisionId',
): Promise<Map<string, number>> {
  return queryCountsBy(db, `q.${column}`, MISTAKES, [categoryId]);
}

export function readDueRechecks(db: Database, categoryId: string, now: Instant): Promise<string[]> {
  return queryIds(db, `SELECT q.id ${SEEN} AND p.clearedAt <= ?`, [categoryId, recheckCutoff(now)]);
}

export function removeMistake({ id }: Pick<Mistake, 'id'>): Statement[] {
  const sql =
    'UPDATE questionProgress SET isInMistakes = 0, correctStreak = 0 WHERE questionId = ?';
  return [{ sql, params: [id] }];
}

/** Does nothing to a question that a new miss has already brought back. */
export function restoreMistake({
  id,
  correctStreak,
}: Pick<Mistake, 'id' | 'correctStreak'>): Statement[] {
  const sql = `UPDATE questionProgress SET isInMistakes = 1, correctStreak = ?
    WHERE questionId = ? AND isInMistakes = 0`;
  return [{ sql, params: [correctStreak, id] }];
}

export function resetMistakes(): Statement[] {
  return [
    { sql: 'UPDATE questionProgress SET isInMistakes = 0, correctStreak = 0, clearedAt = NULL' },
  ];
}
