import type { FullQuestion } from '../domain/bank/question';
import type { Database } from './database';
import {
  REFERENCE_COLUMNS,
  REFERENCE_JOINS,
  toReference,
  type ReferenceRow,
} from './lawReferences';
import { toQuestion } from './questions';
import { firstOf, type Row } from './sql';

type FullRow = Row<Omit<FullQuestion, 'law' | 'terms'>> &
  ReferenceRow & { term: string | null; meaning: string };

export async function readFullQuestion(db: Database, id: string): Promise<FullQuestion> {
  // A row for each of its terms, so that the whole question is one read.
  const rows = await db.query<FullRow>(
    `SELECT q.*, t.title AS topicTitle, i.dataUrl AS image, g.term, g.meaning, ${REFERENCE_COLUMNS}
     FROM questions q
     LEFT JOIN topics t ON t.id = q.topicId
     LEFT JOIN images i ON i.key = q.imageUrl
     LEFT JOIN glossary g ON instr(q.termIds, '"' || g.id || '"') > 0
     ${REFERENCE_JOINS}
     WHERE q.id = ?`,
    [id],
  );
  const row = firstOf(rows);
  return {
    ...toQuestion(row),
    retired: row.retired === 1,
    topicTitle: row.topicTitle,
    image: row.image,
    law: toReference(row),
    terms: rows.flatMap(({ term, meaning }) => (term === null ? [] : { term, meaning })),
  };
}
