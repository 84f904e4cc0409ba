import { PASSES_TO_BE_READY, type Overview, type Stage } from '../domain/progress/readiness';
import type { Instant } from '../domain/time';
import { IS_TOPIC_OFFERED } from './bank';
import type { Database } from './database';
import { FAVOURITES } from './favourites';
import { READ_IDS } from './law';
import { dueParams, IS_DUE, SEEN } from './mistakes';
import { firstOf, type Row } from './sql';
import { readMarkedTickets } from './tickets';

async function readStages(db: Database, categoryId: string, now: Instant): Promise<Stage[]> {
  const rows = await db.query<Row<Stage>>(
    `SELECT t.id, t.title, t.extra, t.questionCount,
       TOTAL(size * isLearned) AS learned,
       TOTAL(size * isInMistakes) AS mistakes,
       TOTAL(size * isHalfCleared) AS halfCleared,
       TOTAL(size * isDue) AS dueRechecks,
       TOTAL(size * (isInMistakes OR isDue OR isWrong)) AS shaky,
       TOTAL(size * (isLearned AND NOT isInMistakes AND NOT isDue)) AS known
     FROM topics t LEFT JOIN (
       SELECT q.topicId, p.lastResult = 'correct' AS isLearned, p.lastResult = 'wrong' AS isWrong,
         p.isInMistakes, p.isInMistakes AND p.correctStreak > 0 AS isHalfCleared,
         ${IS_DUE} AS isDue, COUNT(*) AS size
       ${SEEN} GROUP BY 1, 2, 3, 4, 5, 6
     ) s ON s.topicId = t.id
     WHERE ${IS_TOPIC_OFFERED} GROUP BY t.id ORDER BY t.position`,
    [...dueParams(now), categoryId, categoryId],
  );
  return rows.map(row => ({ ...row, extra: row.extra === 1 }));
}

/** An exam of another category counts when neither category has exam topics of its own. */
const LATEST_EXAMS = `SELECT a.rowid AS turn, passed FROM attempts a
  WHERE passed IS NOT NULL AND (a.categoryId = ?1 OR NOT EXISTS (
    SELECT 1 FROM topics t
    WHERE t.extra = 0 AND t.questionCount > 0 AND t.categoryId IN (a.categoryId, ?1)))
  ORDER BY a.rowid DESC LIMIT ${PASSES_TO_BE_READY}`;

const UNREAD = `FROM provisions
  WHERE mustRead = 1 AND id NOT IN (${READ_IDS})`;

type Figures = Omit<Overview, 'stages' | 'tickets'>;

async function readFigures(db: Database, categoryId: string): Promise<Figures> {
  const rows = await db.query<Figures>(
    `SELECT
       (SELECT COUNT(*) ${FAVOURITES}) AS favourites,
       (SELECT COUNT(*) ${UNREAD}) AS unreadCount,
       (SELECT id ${UNREAD} ORDER BY position LIMIT 1) AS firstUnreadId,
       (SELECT COUNT(*) FROM (${LATEST_EXAMS}) WHERE turn >
         (SELECT COALESCE(MAX(turn), 0) FROM (${LATEST_EXAMS}) WHERE passed = 0)) AS passesInARow`,
    [categoryId],
  );
  return firstOf(rows);
}

export async function readOverview(
  db: Database,
  categoryId: string,
  now: Instant,
): Promise<Overview> {
  const [stages, tickets, figures] = await Promise.all([
    readStages(db, categoryId, now),
    readMarkedTickets(db),
    readFigures(db, categoryId),
  ]);
  return { stages, tickets, ...figures };
}
