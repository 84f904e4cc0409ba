import type { Stage } from '../domain/bank/question';
import { UNSEEN, type Progress } from '../domain/progress/progress';
import { readTopics } from './bank';
import type { Database, Statement } from './database';
import { IS_OFFERED } from './questions';
import { putRows, queryCountsBy, queryWithIds, withIds, type Row } from './sql';

/** Joins a question `q` to its progress `p`, which an unseen question lacks. */
export const PROGRESS_JOIN = 'LEFT JOIN questionProgress p ON p.questionId = q.id';

export type ProgressRow = Row<Progress> & { questionId: string | null };

export interface Standing {
  questionId: string;
  topicId: string;
  progress: Progress;
}

export function toProgress(row: ProgressRow): Progress {
  const { timesSeen, timesCorrect, lastResult, correctStreak, lastWrongText, clearedAt } = row;
  const isInMistakes = row.isInMistakes === 1;
  return row.questionId === null
    ? UNSEEN
    : {
        timesSeen,
        timesCorrect,
        lastResult,
        isInMistakes,
        correctStreak,
        lastWrongText,
        clearedAt,
      };
}

export async function readStandings(db: Database, questionIds: string[]): Promise<Standing[]> {
  const rows = await queryWithIds<ProgressRow & { id: string; topicId: string }>(
    db,
    `SELECT q.id, q.topicId, p.* FROM questions q ${PROGRESS_JOIN} WHERE q.id IN`,
    questionIds,
  );
  return rows.map(row => ({ questionId: row.id, topicId: row.topicId, progress: toProgress(row) }));
}

export async function readStages(db: Database, categoryId: string): Promise<Stage[]> {
  const learned = `FROM questions q JOIN questionProgress p ON p.questionId = q.id
    WHERE ${IS_OFFERED} AND p.lastResult = 'correct'`;
  const [topics, counts] = await Promise.all([
    readTopics(db, categoryId),
    queryCountsBy(db, 'q.topicId', learned, [categoryId]),
  ]);
  return topics.map(topic => ({ ...topic, learnedCount: counts.get(topic.id) ?? 0 }));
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

export function putProgress(entries: Omit<Standing, 'topicId'>[]): Statement[] {
  return putRows(
    'questionProgress',
    entries.map(({ questionId, progress }) => ({ questionId, ...progress })),
  );
}

/** For questions whose answer has a new meaning. Their place in My Mistakes stays. */
export function learnAfresh(questionIds: string[]): Statement[] {
  return withIds(
    `UPDATE questionProgress SET correctStreak = 0, lastResult = 'none', lastWrongText = NULL
     WHERE questionId IN`,
    questionIds,
  );
}
