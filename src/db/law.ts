import type { LawChange, LawDoc, Provision, Question, Term } from '../domain/bank/schema';
import type { LawLibrary } from '../domain/law/law';
import type { Progress } from '../domain/progress/progress';
import type { Instant } from '../domain/time';
import { readGuide } from './bank';
import type { Database, Write } from './database';
import { PROGRESS_JOIN, toProgress, type ProgressRow } from './progress';
import { IS_OFFERED, toQuestion } from './questions';
import { fromJson, putRows, queryIds, write, type Row } from './sql';

export interface ProvisionQuestion extends Pick<Question, 'id' | 'text'> {
  progress: Progress;
}

function toProvision(row: Row<Provision>): Provision {
  return {
    ...row,
    mustRead: row.mustRead === 1,
    change: fromJson<LawChange | null>(row.change),
    keywords: fromJson(row.keywords),
    relatedIds: fromJson(row.relatedIds),
  };
}

export async function readLawLibrary(db: Database): Promise<LawLibrary> {
  const [docRows, provisionRows, glossary, guide] = await Promise.all([
    db.query<Row<LawDoc>>('SELECT * FROM lawDocs ORDER BY position'),
    db.query<Row<Provision>>('SELECT * FROM provisions ORDER BY position'),
    db.query<Term>('SELECT * FROM glossary ORDER BY position'),
    readGuide(db),
  ]);
  const docs = docRows.map((row): LawDoc => ({ ...row, aliases: fromJson(row.aliases) }));
  const provisions = provisionRows.flatMap(row => {
    const doc = docs.find(({ id }) => id === row.lawDocId);
    return doc ? { ...toProvision(row), doc } : [];
  });
  return { docs, provisions, glossary, guide };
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

/** The ids of the provisions whose summary is still the one that the user read. */
export const READ_IDS = `SELECT v.id FROM provisionReads r CROSS JOIN provisions v
  ON v.id = r.provisionId AND v.summary = r.summary`;

export async function readReadMarks(db: Database): Promise<Set<string>> {
  return new Set(await queryIds(db, READ_IDS));
}

/** Those that were read before an update changed their summary. */
export async function readOutdatedMarks(db: Database): Promise<Set<string>> {
  return new Set(
    await queryIds(db, `SELECT provisionId AS id FROM provisionReads EXCEPT ${READ_IDS}`),
  );
}

/** A mark keeps the summary that was read, so that a change to it shows. */
export function setReadMark({ id, summary }: Provision, isRead: boolean, readAt: Instant): Write[] {
  return isRead
    ? putRows('provisionReads', [{ provisionId: id, summary, readAt }])
    : [write('readMarks', 'DELETE FROM provisionReads WHERE provisionId = ?', [id])];
}
