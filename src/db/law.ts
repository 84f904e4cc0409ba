import type { LawChange, LawDoc, Provision, Question } from '../domain/bank/schema';
import type { LawLibrary } from '../domain/law/law';
import type { Progress } from '../domain/progress/progress';
import type { Instant } from '../domain/time';
import type { Database, Statement } from './database';
import { PROGRESS_JOIN, toProgress, type ProgressRow } from './progress';
import { IS_OFFERED, toQuestion } from './questions';
import { putRows, queryIds, type Row } from './sql';

export interface ProvisionQuestion extends Pick<Question, 'id' | 'text'> {
  progress: Progress;
}

export async function readLawLibrary(db: Database): Promise<LawLibrary> {
  const [docs, rows] = await Promise.all([
    db.query<LawDoc>('SELECT * FROM lawDocs ORDER BY position'),
    db.query<Row<Provision>>('SELECT * FROM provisions ORDER BY position'),
  ]);
  const provisions = rows.flatMap(row => {
    const doc = docs.find(({ id }) => id === row.lawDocId);
    const change = row.change === null ? null : (JSON.parse(row.change) as LawChange);
    return doc ? { ...row, doc, change, mustRead: row.mustRead === 1 } : [];
  });
  return { docs, provisions };
}

export async function readProvisionQuestions(
  db: Database,
  categoryId: string,
  provisionId: string,
): Promise<ProvisionQuestion[]> {
  const rows = await db.query<ProgressRow & Pick<Question, 'id' | 'text'>>(
    `SELECT q.id, q.text, p.* FROM questions q ${PROGRESS_JOIN}
     WHERE ${IS_OFFERED} AND q.provisionId = ? ORDER BY q.position`,
    [categoryId, provisionId],
  );
  return rows.map(row => ({ id: row.id, text: row.text, progress: toProgress(row) }));
}

/** The questions whose answer a change of law has overtaken. */
export async function readOvertakenQuestions(
  db: Database,
  categoryId: string,
): Promise<Question[]> {
  const rows = await db.query<Row<Question>>(
    `SELECT * FROM questions q WHERE ${IS_OFFERED} AND q.formerAnswer IS NOT NULL ORDER BY q.position`,
    [categoryId],
  );
  return rows.map(toQuestion);
}

export async function readReadMarks(db: Database): Promise<Set<string>> {
  return new Set(await queryIds(db, 'SELECT provisionId AS id FROM provisionReads'));
}

/** A mark keeps the summary that was read, so that an install can tell when it is out of date. */
export function setReadMark(
  { id, summary }: Provision,
  isRead: boolean,
  readAt: Instant,
): Statement[] {
  return isRead
    ? putRows('provisionReads', [{ provisionId: id, summary, readAt }])
    : [{ sql: 'DELETE FROM provisionReads WHERE provisionId = ?', params: [id] }];
}

export function clearOutdatedReadMarks(): Statement[] {
  const sql = `DELETE FROM provisionReads
    WHERE summary <> (SELECT v.summary FROM provisions v WHERE v.id = provisionId)`;
  return [{ sql }];
}
