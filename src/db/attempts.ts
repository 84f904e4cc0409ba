import type { Answer, Attempt } from '../domain/quiz/attempt';
import type { QuizRequest } from '../domain/quiz/quizRequest';
import type { AnsweredQuestion } from '../domain/quiz/result';
import type { Database, Statement } from './database';
import {
  REFERENCE_COLUMNS,
  REFERENCE_JOINS,
  toReference,
  type ReferenceRow,
} from './lawReferences';
import { putRows, queryIds, queryOne, type Row } from './sql';

export async function readAttempt(db: Database, id: string): Promise<Attempt> {
  const [row, answers] = await Promise.all([
    queryOne<Row<Omit<Attempt, 'answers'>>>(
      db,
      `SELECT attempts.*, request, questionIds
       FROM attempts JOIN attemptPlans ON attemptId = id WHERE id = ?`,
      [id],
    ),
    db.query<Row<Answer>>(
      `SELECT questionId, topicId, chosenIndex, chosenText, isCorrect, answeredAt, effect
       FROM attemptAnswers WHERE attemptId = ?`,
      [id],
    ),
  ]);

  return {
    ...row,
    passed: row.passed === null ? null : row.passed === 1,
    request: JSON.parse(row.request) as QuizRequest,
    questionIds: JSON.parse(row.questionIds) as string[],
    answers: new Map(
      answers.map(answer => [answer.questionId, { ...answer, isCorrect: answer.isCorrect === 1 }]),
    ),
  };
}

export async function readAttemptInProgress(db: Database): Promise<Attempt | null> {
  const [id] = await queryIds(db, "SELECT id FROM attempts WHERE state = 'inProgress'");
  return id === undefined ? null : readAttempt(db, id);
}

/** In the order they were asked. */
export async function readAnsweredQuestions(
  db: Database,
  attempt: Attempt,
): Promise<AnsweredQuestion[]> {
  const rows = await db.query<ReferenceRow & { id: string; text: string }>(
    `SELECT q.id, q.text, ${REFERENCE_COLUMNS}
     FROM attemptAnswers a JOIN questions q ON q.id = a.questionId ${REFERENCE_JOINS}
     WHERE a.attemptId = ?`,
    [attempt.id],
  );
  const byId = new Map(rows.map(row => [row.id, row]));
  return attempt.questionIds.flatMap(id => {
    const [row, answer] = [byId.get(id), attempt.answers.get(id)];
    return row && answer ? { id, text: row.text, law: toReference(row), answer } : [];
  });
}

export function putAttempt({ request, questionIds, answers, ...row }: Attempt): Statement[] {
  return putRows('attempts', [row]);
}

export function putPlan({ id, request, questionIds }: Attempt): Statement[] {
  return putRows('attemptPlans', [{ attemptId: id, request, questionIds }]);
}

export function putAnswers(attemptId: string, answers: Answer[]): Statement[] {
  return putRows(
    'attemptAnswers',
    answers.map(answer => ({ ...answer, attemptId })),
  );
}

export function deleteEndedAttempts(): Statement[] {
  const ended = "FROM attempts WHERE state <> 'inProgress'";
  return [
    { sql: `DELETE FROM attemptAnswers WHERE attemptId IN (SELECT id ${ended})` },
    { sql: `DELETE FROM attemptPlans WHERE attemptId IN (SELECT id ${ended})` },
    { sql: `DELETE ${ended}` },
  ];
}
