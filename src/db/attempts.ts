import { UNSEEN, type Progress } from '../domain/progress/progress';
import { ticketOf, type Answer, type Attempt } from '../domain/quiz/attempt';
import { mapValues } from '../utils/mapValues';
import type { Database, Write } from './database';
import { firstOf, fromJson, putRows, write, type Row } from './sql';
import type { Tables } from './tables';

const NOT_COUNTED = mapValues(UNSEEN, () => null);

const WITH_PLAN = `SELECT attempts.*, request, questionIds, wordings
  FROM attempts JOIN attemptPlans ON attemptId = id`;

type AttemptRow = Row<Omit<Attempt, 'answers'> & Tables['attempts']>;

async function withAnswers(db: Database, { ticketNumber, ...row }: AttemptRow): Promise<Attempt> {
  const answers = await db.query<Row<Answer>>(
    `SELECT questionId, topicId, chosenIndex, chosenText, isCorrect, answeredAt, effect
     FROM attemptAnswers WHERE attemptId = ?`,
    [row.id],
  );
  return {
    ...row,
    passed: row.passed === null ? null : row.passed === 1,
    request: fromJson(row.request),
    questionIds: fromJson(row.questionIds),
    wordings: fromJson(row.wordings),
    answers: new Map(
      answers.map(answer => [answer.questionId, { ...answer, isCorrect: answer.isCorrect === 1 }]),
    ),
  };
}

export async function readAttempt(db: Database, id: string): Promise<Attempt> {
  return withAnswers(db, firstOf(await db.query(`${WITH_PLAN} WHERE id = ?`, [id])));
}

export async function readAttemptInProgress(db: Database): Promise<Attempt | null> {
  const [row] = await db.query<AttemptRow>(`${WITH_PLAN} WHERE state = 'inProgress'`);
  return row ? withAnswers(db, row) : null;
}

export function putAttempt(attempt: Attempt): Write[] {
  const { request, questionIds, wordings, answers, ...row } = attempt;
  return putRows('attempts', [{ ...row, ticketNumber: ticketOf(attempt) }]);
}

export function putPlan({ id, request, questionIds, wordings }: Attempt): Write[] {
  return putRows('attemptPlans', [{ attemptId: id, request, questionIds, wordings }]);
}

/** Stores answers, the progress of those that were counted, and the attempt's place and time. */
export function putPicks(
  { id: attemptId, position, elapsedMs, lastActionAt }: Attempt,
  picks: { answer: Answer; progress?: Progress }[],
): Write[] {
  const place = { attemptId, position, elapsedMs, lastActionAt };
  return putRows(
    'picks',
    picks.map(({ answer, progress = NOT_COUNTED }) => ({ ...place, ...answer, ...progress })),
  );
}

export function deleteEndedAttempts(): Write[] {
  const ended = "FROM attempts WHERE state <> 'inProgress'";
  return [
    `DELETE FROM attemptAnswers WHERE attemptId IN (SELECT id ${ended})`,
    `DELETE FROM attemptPlans WHERE attemptId IN (SELECT id ${ended})`,
    `DELETE ${ended}`,
  ].map(sql => write('attempts', sql));
}
