import type { ListedQuestion } from '../domain/bank/question';
import type { Question, Wording } from '../domain/bank/schema';
import type { Worded } from '../domain/bank/wording';
import type { Database } from './database';
import { fromJson, queryIds, type Row } from './sql';

/** Holds for a question `q` that a category offers today. It takes the category's id. */
export const IS_OFFERED = 'q.retired = 0 AND (q.categoryId IS NULL OR q.categoryId = ?)';

export const LISTED_COLUMNS = 'q.id, q.topicId, q.number, q.label, q.text';

export function toWorded(row: Row<Worded>): Worded {
  return {
    text: row.text,
    options: fromJson(row.options),
    correctIndex: row.correctIndex,
    fixedOrder: row.fixedOrder === 1,
    examWording: fromJson<Wording | null>(row.examWording),
  };
}

export function toQuestion(row: Row<Question>): Question {
  return { ...row, ...toWorded(row), termIds: fromJson(row.termIds) };
}

/** Every question ever installed, retired ones too. */
export async function readStoredQuestions(
  db: Database,
): Promise<(Question & { retired: boolean })[]> {
  const rows = await db.query<Row<Question & { retired: boolean }>>(
    `SELECT id, categoryId, topicId, number, label, text, imageUrl, options, correctIndex,
       explanation, lawRefId, provisionId, fixedOrder, formerAnswer, revision, examWording, termIds,
       retired
     FROM questions`,
  );
  return rows.map(row => ({ ...toQuestion(row), retired: row.retired === 1 }));
}

/** In list order. */
export function readOfferedQuestions(
  db: Database,
  categoryId: string,
): Promise<Pick<Question, 'id' | 'topicId'>[]> {
  return db.query(
    `SELECT q.id, q.topicId FROM questions q WHERE ${IS_OFFERED} ORDER BY q.position`,
    [categoryId],
  );
}

export function readExamPool(db: Database, categoryId: string): Promise<string[]> {
  return queryIds(
    db,
    `SELECT q.id FROM questions q
     WHERE ${IS_OFFERED} AND q.topicId NOT IN (SELECT id FROM topics WHERE extra = 1)
     ORDER BY q.position`,
    [categoryId],
  );
}

/** What the search looks in, for every question ever installed, by its id. */
export async function readSearchTexts(db: Database): Promise<Map<string, string>> {
  const rows = await db.query<{ id: string; searchText: string }>(
    'SELECT id, searchText FROM questions',
  );
  return new Map(rows.map(row => [row.id, row.searchText]));
}

export function readQuestionList(db: Database, categoryId: string): Promise<ListedQuestion[]> {
  return db.query(
    `SELECT ${LISTED_COLUMNS} FROM questions q WHERE ${IS_OFFERED} ORDER BY q.position`,
    [categoryId],
  );
}

/** Retired questions that the user has touched. Those of a category that is gone show in all. */
export function readArchive(db: Database, categoryId: string): Promise<ListedQuestion[]> {
  return db.query(
    `SELECT ${LISTED_COLUMNS} FROM questions q
     WHERE q.retired = 1
       AND NOT EXISTS (SELECT 1 FROM categories c WHERE c.id = q.categoryId AND c.id <> ?)
       AND (q.id IN (SELECT questionId FROM favourites)
         OR q.id IN (SELECT questionId FROM notes)
         OR q.id IN (SELECT questionId FROM questionProgress))
     ORDER BY q.position`,
    [categoryId],
  );
}
