import { putAnswers, putAttempt } from '../../db/attempts';
import type { Database, Statement } from '../../db/database';
import { putProgress, readStandings } from '../../db/progress';
import { countAnswer } from '../../domain/progress/progress';
import { isDueForCounting, type Answer, type Attempt } from '../../domain/quiz/attempt';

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
  const due = [...after.answers.values()].filter(answer => isDueForCounting(after, answer));
  const standings = await readStandings(
    db,
    due.map(answer => answer.questionId),
  );
  const counted = standings.map(({ questionId, topicId, progress: earlier }) => {
    const answer = after.answers.get(questionId) as Answer;
    const { progress, effect } = countAnswer(earlier, answer);
    return { questionId, progress, answer: { ...answer, topicId, effect } };
  });

  const answers = new Map(after.answers);
  counted.forEach(({ questionId, answer }) => answers.set(questionId, answer));
  const changed = [...answers.values()].filter(
    answer => answer !== before.answers.get(answer.questionId),
  );
  return {
    attempt: { ...after, answers },
    statements: [...putAttempt(after), ...putAnswers(after.id, changed), ...putProgress(counted)],
  };
}
