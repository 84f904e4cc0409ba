import type { ExamScore, Period, Statistics, TopicAccuracy } from '../domain/progress/statistics';
import { IS_TOPIC_OFFERED } from './bank';
import type { Database } from './database';
import { queryCount, type Row } from './sql';

/** Exams come in the order they were stored, whatever the clock said. */
export async function readStatistics(
  db: Database,
  categoryId: string,
  period: Period | null,
): Promise<Statistics> {
  const isCounted = `state IN ('finished', 'timedOut') AND categoryId = ?
    ${period ? 'AND finishedAt >= ? AND finishedAt < ?' : ''}`;
  const completed = `FROM attempts WHERE ${isCounted}`;
  const params = [categoryId, ...(period ?? [])];
  const [attemptCount, exams, topics] = await Promise.all([
    queryCount(db, completed, params),
    db.query<Row<ExamScore>>(
      `SELECT finishedAt, correct, total, passed ${completed} AND mode = 'exam' ORDER BY rowid`,
      params,
    ),
    // Today's topics even with no answers, and any topic that has gone but was answered.
    db.query<Row<TopicAccuracy>>(
      `SELECT t.id AS topicId, t.title, ${IS_TOPIC_OFFERED} AS isOffered,
         COALESCE(a.correct, 0) AS correct, COALESCE(a.total, 0) AS total,
         COALESCE(a.answered, 0) AS answered
       FROM topics t LEFT JOIN (
         SELECT topicId, SUM(isCorrect) AS correct, COUNT(*) AS total, COUNT(chosenIndex) AS answered
         FROM attemptAnswers INDEXED BY answersByTopic
         WHERE attemptId NOT IN (SELECT id FROM attempts WHERE NOT (${isCounted})) GROUP BY topicId
       ) a ON a.topicId = t.id
       WHERE a.total > 0 OR isOffered
       ORDER BY t.questionCount = 0, t.position`,
      [categoryId, ...params],
    ),
  ]);
  return {
    attemptCount,
    topics: topics.map(topic => ({ ...topic, isOffered: topic.isOffered === 1 })),
    exams: exams.map(exam => ({ ...exam, passed: exam.passed === 1 })),
  };
}
