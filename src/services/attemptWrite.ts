import { putAnswers, putAttempt } from '../db/attempts';
import type { Database, Statement } from '../db/database';
import { putProgress, readStandings, type Standing } from '../db/progress';
import { isDueForCounting, type Answer, type Attempt } from '../domain/attempt';
import { countAnswer } from '../domain/progress';

interface AttemptWrite {
  /** The attempt as it is once the statements have run. */
  attempt: Attempt;
  statements: Statement[];
}

/** Prepares the one write that stores a change to an attempt and counts the answers now due. */
export async function prepareAttemptWrite(
  db: Database,
  before: Attempt,
  after: Attempt,
): Promise<AttemptWrite> {
  const touchedIds = [...after.answers.values()]
    .filter(
      answer => answer !== before.answers.get(answer.questionId) || isDueForCounting(after, answer),
    )
    .map(answer => answer.questionId);
  if (touchedIds.length === 0) {
    return { attempt: after, statements: putAttempt(after) };
  }

  const answers = new Map(after.answers);
  const answerRows: (Answer & { topicId: string })[] = [];
  const standings: Standing[] = [];
  for (const standing of await readStandings(db, touchedIds)) {
    let answer = answers.get(standing.questionId) as Answer;
    if (isDueForCounting(after, answer)) {
      const { progress, effect } = countAnswer(standing.progress, answer);
      answer = { ...answer, effect };
      answers.set(answer.questionId, answer);
      standings.push({ ...standing, progress });
    }
    answerRows.push({ ...answer, topicId: standing.topicId });
  }
  return {
    attempt: { ...after, answers },
    statements: [
      ...putAttempt(after),
      ...putAnswers(after.id, answerRows),
      ...putProgress(standings),
    ],
  };
}
