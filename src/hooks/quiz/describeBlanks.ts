import type { TFunction } from 'i18next';
import { blankCount, type Attempt } from '../../domain/attempt';
import { isStudyMode } from '../../domain/quizRequest';

/** What the user should know before finishing, or null when there is nothing to warn of. */
export function describeBlanks(attempt: Attempt, t: TFunction): string | null {
  const count = blankCount(attempt);
  if (count === 0 || isStudyMode(attempt.mode)) {
    return null;
  }
  const blanks = t('quiz.blanks', { count });
  return attempt.mode === 'exam' ? `${blanks} ${t('quiz.blanksInExam')}` : blanks;
}
