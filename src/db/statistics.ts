import type { ExamScore, Statistics, TopicAccuracy } from '../domain/progress/statistics';
import type { Instant } from '../domain/time';
import { IS_TOPIC_OFFERED } from './bank';
import type { Database } from './database';
import { queryCount, type Row } from './sql';

const COMPLETED = `FROM attempts
  WHERE state IN ('finished', 'timedOut') AND categoryId = ? AND finishedAt >= ?`;

export async function readStatistics(
  db: Database,
  categoryId: string,
  since: Instant | null,
): Promise<Statistics> {
  const params = [categoryId, since ?? ''];
  const [attemptCount, exams, topics] = await Promise.all([
    queryCount(db, COMPLETED, params),
    db.query<Row<ExamScore>>(
      `SELECT finishedAt, correct, total, passed ${COMPLETED} AND mode = 'exam' ORDER BY finishedAt`,
      params,
    ),
    // Today's topics even with no answers, and any topic that has gone but was answered.
    db.query<TopicAccuracy>(
      `SELECT t.id AS topicId, t.title, COALESCE(a.correct, 0) AS correct, COALESCE(a.total, 0) AS total
       FROM topics t LEFT JOIN (
         SELECT topicId, SUM(isCorrect) AS correct, COUNT(*) AS total
         FROM attemptAnswers INDEXED BY answersByTopic
         WHERE attemptId IN (SELECT id ${COMPLETED}) GROUP BY topicId
       ) a ON a.topicId = t.id
       WHERE a.total > 0 OR ${IS_TOPIC_OFFERED}
       ORDER BY t.questionCount = 0, t.position`,
      [...params, categoryId],
    ),
  ]);
  return {
    attemptCount,
    topics,
    exams: exams.map(exam => ({ ...exam, passed: exam.passed === 1 })),
  };
}
