import type { Database } from '../../db/database';
import { readFullQuestion } from '../../db/fullQuestion';
import type { FullQuestion } from '../../domain/bank/question';
import { toNextBlank, type Attempt } from '../../domain/quiz/attempt';

interface QuestionReader {
  /** The question at the attempt's position. */
  read(attempt: Attempt): Promise<FullQuestion>;
  /** Reads the likely next question while the user thinks, so that a tap waits only for its write. */
  readAhead(attempt: Attempt): Promise<void>;
}

export function createQuestionReader(db: Database): QuestionReader {
  let ahead: { attempt: Attempt; question: FullQuestion } | undefined;

  async function read({ id, position, questionIds }: Attempt): Promise<FullQuestion> {
    return ahead?.attempt.id === id && ahead.attempt.position === position
      ? ahead.question
      : readFullQuestion(db, questionIds[position] ?? '');
  }

  return {
    read,
    async readAhead(current) {
      const attempt = toNextBlank(current);
      ahead = undefined;
      // If it fails, the tap reads again and tells the user.
      ahead = await read(attempt).then(
        question => ({ attempt, question }),
        () => undefined,
      );
    },
  };
}
