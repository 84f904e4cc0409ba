import type { TFunction } from 'i18next';
import { blankCount } from '../../domain/quiz/attempt';
import { isStudyMode } from '../../domain/quiz/quizRequest';
import { attemptInProgress, type QuizStore } from '../../store/quiz';

/** What the user should know before finishing, or null when there is nothing to warn of. */
export function describeBlanks(quiz: QuizStore, t: TFunction): string | null {
  const attempt = attemptInProgress(quiz.getState());
  if (!attempt || blankCount(attempt) === 0 || isStudyMode(attempt.mode)) {
    return null;
  }
  const blanks = t('quiz.blanks', { count: blankCount(attempt) });
  return attempt.mode === 'exam' ? `${blanks} ${t('quiz.blanksInExam')}` : blanks;
}
