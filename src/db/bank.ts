import type { InstalledBank } from '../domain/bank/installed';
import type { TopicSummary } from '../domain/bank/question';
import type { Category, GuideSection } from '../domain/bank/schema';
import type { Database } from './database';
import type { Row } from './sql';

/** Holds for a topic `t` that a category offers today. It takes the category's id. */
export const IS_TOPIC_OFFERED =
  't.questionCount > 0 AND (t.categoryId IS NULL OR t.categoryId = ?)';

export async function readInstalledBank(db: Database): Promise<InstalledBank | null> {
  const [[header], categories] = await Promise.all([
    db.query<Omit<InstalledBank, 'categories'>>(
      'SELECT * FROM bankVersions ORDER BY version DESC LIMIT 1',
    ),
    db.query<Category>('SELECT * FROM categories ORDER BY sortOrder, rowid'),
  ]);
  return header ? { ...header, categories } : null;
}

export async function readTopics(db: Database, categoryId: string): Promise<TopicSummary[]> {
  const rows = await db.query<Row<TopicSummary>>(
    `SELECT id, title, extra, questionCount FROM topics t WHERE ${IS_TOPIC_OFFERED} ORDER BY position`,
    [categoryId],
  );
  return rows.map(row => ({ ...row, extra: row.extra === 1 }));
}

export function readGuide(db: Database): Promise<GuideSection[]> {
  return db.query('SELECT title, text, topicId FROM guide ORDER BY position');
}
