import { putAttempt, putPicks, putPlan } from '../../db/attempts';
import type { Database, Write } from '../../db/database';
import { readProgress } from '../../db/progress';
import { countAnswer } from '../../domain/progress/progress';
import { isDueForCounting, wordingIn, type Attempt } from '../../domain/quiz/attempt';

interface AttemptWrite {
  /** The attempt as it is once the writes have run. */
  attempt: Attempt;
  writes: Write[];
}

/** Prepares the one batch that stores a change to an attempt and counts the answers now due. */
export async function prepareAttemptWrite(
  db: Database,
  before: Attempt,
  after: Attempt,
): Promise<AttemptWrite> {
  const answers = [...after.answers.values()];
  const due = answers.filter(answer => isDueForCounting(after, answer));
  const stored = await readProgress(
    db,
    due.map(answer => answer.questionId),
  );
  const storedById = new Map(stored.map(question => [question.id, question]));

  const picks = answers
    .map(answer => {
      const earlier = storedById.get(answer.questionId);
      if (!earlier) {
        return { answer };
      }
      const wording = wordingIn(after, earlier.id);
      const { progress, effect } = countAnswer(earlier.progress, answer, wording);
      return { answer: { ...answer, topicId: earlier.topicId, effect }, progress };
    })
    .filter(({ answer }) => answer !== before.answers.get(answer.questionId));

  const counted = new Map(after.answers);
  picks.forEach(({ answer }) => counted.set(answer.questionId, answer));
  const isOnlyPicks = picks.length > 0 && after.state === 'inProgress';
  return {
    attempt: { ...after, answers: picks.length > 0 ? counted : after.answers },
    writes: [
      ...(isOnlyPicks ? [] : putAttempt(after)),
      ...(after.questionIds === before.questionIds ? [] : putPlan(after)),
      ...putPicks(after, picks),
    ],
  };
}
