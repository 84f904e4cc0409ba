import type { AnsweredQuestion, AttemptResult } from '../domain/quiz/result';
import { readAttempt } from './attempts';
import type { Database } from './database';
import {
  REFERENCE_COLUMNS,
  REFERENCE_JOINS,
  toReference,
  type ReferenceRow,
} from './lawReferences';
import { readMistakeIds } from './mistakes';
import { toWorded } from './questions';
import type { Row } from './sql';

async function readAnsweredQuestions(
  db: Database,
  attemptId: string,
): Promise<Map<string, AnsweredQuestion>> {
  const rows = await db.query<Row<Omit<AnsweredQuestion, 'law'>> & ReferenceRow & { id: string }>(
    `SELECT q.id, q.text, q.options, q.correctIndex, q.fixedOrder, q.examWording, q.formerAnswer,
       ${REFERENCE_COLUMNS}
     FROM attemptAnswers a JOIN questions q ON q.id = a.questionId ${REFERENCE_JOINS}
     WHERE a.attemptId = ?`,
    [attemptId],
  );
  return new Map(
    rows.map(row => [
      row.id,
      { ...toWorded(row), formerAnswer: row.formerAnswer, law: toReference(row) },
    ]),
  );
}

export async function readResult(db: Database, attemptId: string): Promise<AttemptResult> {
  const attempt = await readAttempt(db, attemptId);
  const [answered, mistakeIds] = await Promise.all([
    readAnsweredQuestions(db, attemptId),
    readMistakeIds(db, attempt.categoryId),
  ]);
  const listed = new Set(mistakeIds);
  return {
    attempt,
    questions: attempt.questionIds.map(id => ({
      id,
      isInMistakes: listed.has(id),
      content: answered.get(id),
    })),
  };
}
