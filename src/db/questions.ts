import type { SearchableQuestion } from '../domain/bank/question';
import type { Question } from '../domain/bank/schema';
import type { Database } from './database';
import { queryIds, type Row } from './sql';

/** Holds for a question `q` that a category offers today. It takes the category's id. */
export const IS_OFFERED = 'q.retired = 0 AND (q.categoryId IS NULL OR q.categoryId = ?)';

export const LISTED_COLUMNS = 'q.id, q.topicId, q.number, q.label, q.text';

export function toQuestion(row: Row<Question>): Question {
  return { ...row, options: JSON.parse(row.options) as string[], fixedOrder: row.fixedOrder === 1 };
}

/** Every question ever installed, retired ones too. */
export async function readStoredQuestions(
  db: Database,
): Promise<(Question & { retired: boolean })[]> {
  const rows = await db.query<Row<Question & { retired: boolean }>>(
    `SELECT id, categoryId, topicId, number, label, text, imageUrl, options, correctIndex,
       explanation, lawRefId, provisionId, fixedOrder, formerAnswer, revision, retired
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

export function readQuestionList(db: Database, categoryId: string): Promise<SearchableQuestion[]> {
  return db.query(
    `SELECT ${LISTED_COLUMNS}, q.searchText FROM questions q WHERE ${IS_OFFERED} ORDER BY q.position`,
    [categoryId],
  );
}

/** Retired questions that the user has touched. Those of a category that is gone show in all. */
export function readArchive(db: Database, categoryId: string): Promise<SearchableQuestion[]> {
  return db.query(
    `SELECT ${LISTED_COLUMNS}, q.searchText FROM questions q
     WHERE q.retired = 1
       AND NOT EXISTS (SELECT 1 FROM categories c WHERE c.id = q.categoryId AND c.id <> ?)
       AND (q.id IN (SELECT questionId FROM favourites)
         OR q.id IN (SELECT questionId FROM notes)
         OR q.id IN (SELECT questionId FROM questionProgress))
     ORDER BY q.position`,
    [categoryId],
  );
}
