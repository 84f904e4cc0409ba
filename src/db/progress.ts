import type { Question } from '../domain/bank/schema';
import type { WordingKind } from '../domain/bank/wording';
import { UNSEEN, type Progress, type Standing } from '../domain/progress/progress';
import type { Database, Write } from './database';
import { IS_OFFERED } from './questions';
import { queryWithIds, withIds, write, type Row } from './sql';

/** Joins a question `q` to its progress `p`, which an unseen question lacks. */
export const PROGRESS_JOIN = 'LEFT JOIN questionProgress p ON p.questionId = q.id';

export type ProgressRow = Row<Progress> & { questionId: string | null };

interface QuestionProgress extends Pick<Question, 'id' | 'topicId'> {
  progress: Progress;
}

export interface ListedStanding extends Standing {
  wasMissed: boolean;
}

export function toProgress(row: ProgressRow): Progress {
  if (row.questionId === null) {
    return UNSEEN;
  }
  return {
    timesSeen: row.timesSeen,
    timesCorrect: row.timesCorrect,
    forgivenMisses: row.forgivenMisses,
    lastResult: row.lastResult,
    lastWording: row.lastWording,
    isInMistakes: row.isInMistakes === 1,
    correctStreak: row.correctStreak,
    lastWrongText: row.lastWrongText,
    lastWrongWording: row.lastWrongWording,
    clearedAt: row.clearedAt,
    recheckedAt: row.recheckedAt,
  };
}

export async function readProgress(
  db: Database,
  questionIds: string[],
): Promise<QuestionProgress[]> {
  const rows = await queryWithIds<ProgressRow & Pick<Question, 'id' | 'topicId'>>(
    db,
    `SELECT q.id, q.topicId, p.* FROM questions q ${PROGRESS_JOIN} WHERE q.id IN`,
    questionIds,
  );
  return rows.map(row => ({ id: row.id, topicId: row.topicId, progress: toProgress(row) }));
}

/** For every question that has been answered, by its id. */
export async function readStandings(db: Database): Promise<Map<string, ListedStanding>> {
  const rows = await db.query<Row<ListedStanding> & { questionId: string }>(
    `SELECT questionId, lastResult, correctStreak, timesSeen > timesCorrect AS wasMissed,
       isInMistakes AND questionId NOT IN (SELECT id FROM questions WHERE retired = 1) AS isInMistakes
     FROM questionProgress`,
  );
  return new Map(
    rows.map(row => [
      row.questionId,
      { ...row, isInMistakes: row.isInMistakes === 1, wasMissed: row.wasMissed === 1 },
    ]),
  );
}

/** For those of the questions that have two wordings: the one last answered, if any. */
export async function readLastWordings(
  db: Database,
  questionIds: string[],
): Promise<Map<string, WordingKind | null>> {
  const rows = await queryWithIds<{ id: string; lastWording: WordingKind | null }>(
    db,
    `SELECT q.id, p.lastWording FROM questions q ${PROGRESS_JOIN}
     WHERE q.examWording IS NOT NULL AND q.id IN`,
    questionIds,
  );
  return new Map(rows.map(row => [row.id, row.lastWording]));
}

export function readStageQuestions(
  db: Database,
  categoryId: string,
  topicId: string,
): Promise<{ id: string; lastResult: Progress['lastResult'] | null }[]> {
  return db.query(
    `SELECT q.id, p.lastResult FROM questions q ${PROGRESS_JOIN}
     WHERE ${IS_OFFERED} AND q.topicId = ? ORDER BY q.position`,
    [categoryId, topicId],
  );
}

/** For questions whose answer has a new meaning. Their place in My Mistakes stays. */
export function learnAfresh(questionIds: string[]): Write[] {
  return withIds(
    `UPDATE questionProgress SET correctStreak = 0, lastResult = 'none', lastWrongText = NULL
     WHERE questionId IN`,
    questionIds,
  ).map(({ sql, params }) => write('progress', sql, params));
}
