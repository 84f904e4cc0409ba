import type { AskedQuestion, AttemptResult } from '../domain/quiz/result';
import { readAttempt } from './attempts';
import type { Database } from './database';
import {
  REFERENCE_COLUMNS,
  REFERENCE_JOINS,
  toReference,
  type ReferenceRow,
} from './lawReferences';
import { PROGRESS_JOIN } from './progress';
import { toWorded } from './questions';
import { queryWithIds, type Row } from './sql';

type AskedRow = Row<Omit<AskedQuestion, 'law'>> & ReferenceRow;

export async function readResult(db: Database, attemptId: string): Promise<AttemptResult> {
  const attempt = await readAttempt(db, attemptId);
  const rows = await queryWithIds<AskedRow>(
    db,
    `SELECT q.id, q.text, q.options, q.correctIndex, q.fixedOrder, q.examWording, q.formerAnswer,
       p.isInMistakes, ${REFERENCE_COLUMNS}
     FROM questions q ${PROGRESS_JOIN} ${REFERENCE_JOINS} WHERE q.id IN`,
    attempt.questionIds,
  );
  const byId = new Map(rows.map(row => [row.id, row]));
  const questions = attempt.questionIds
    .flatMap(id => byId.get(id) ?? [])
    .map(row => ({
      ...toWorded(row),
      id: row.id,
      formerAnswer: row.formerAnswer,
      isInMistakes: row.isInMistakes === 1,
      law: toReference(row),
    }));
  return { attempt, questions };
}
