import type { FullQuestion } from '../domain/bank/question';
import type { Database } from './database';
import {
  REFERENCE_COLUMNS,
  REFERENCE_JOINS,
  toReference,
  type ReferenceRow,
} from './lawReferences';
import { PROGRESS_JOIN, toProgress, type ProgressRow } from './progress';
import { toQuestion } from './questions';
import { queryOne, type Row } from './sql';

type FullRow = Row<Omit<FullQuestion, 'law' | 'progress'>> & ReferenceRow & ProgressRow;

export async function readFullQuestion(db: Database, id: string): Promise<FullQuestion> {
  const row = await queryOne<FullRow>(
    db,
    `SELECT q.*, p.*, t.title AS topicTitle, i.dataUrl AS image, ${REFERENCE_COLUMNS}
     FROM questions q
     JOIN topics t ON t.id = q.topicId
     LEFT JOIN images i ON i.key = q.imageUrl
     ${PROGRESS_JOIN} ${REFERENCE_JOINS}
     WHERE q.id = ?`,
    [id],
  );

  return {
    ...toQuestion(row),
    retired: row.retired === 1,
    topicTitle: row.topicTitle,
    image: row.image,
    law: toReference(row),
    progress: toProgress(row),
  };
}
