import type { TFunction } from 'i18next';
import { blankCount, isUnderWay, type Attempt } from '../../domain/quiz/attempt';
import type { Prompt } from '../../store/overlay';

function describeBlanks(attempt: Attempt, t: TFunction): string {
  const blanks = t('quiz.blanks', { count: blankCount(attempt) });
  return attempt.mode === 'exam' ? `${blanks} ${t('quiz.blanksInExam')}` : blanks;
}

/** For an attempt with blanks. Its alternative is to leave an exam that was opened by mistake. */
export function finishPrompt(attempt: Attempt, t: TFunction): Prompt {
  const isUntouchedExam = attempt.mode === 'exam' && !isUnderWay(attempt);
  return {
    icon: 'finish',
    title: t('quiz.finishTitle'),
    message: describeBlanks(attempt, t),
    choices: {
      confirm: t('quiz.finish'),
      alternative: isUntouchedExam ? t('quiz.walkAway') : undefined,
      dismiss: t('quiz.keepGoing'),
    },
    advised: isUntouchedExam ? 'alternative' : 'confirm',
  };
}

/** For Back. To confirm is to pause, and the alternative is to finish. */
export function leavePrompt(attempt: Attempt, t: TFunction): Prompt {
  const isComplete = blankCount(attempt) === 0;
  const clock = attempt.timeLimitMs === null ? '' : ` ${t('quiz.clockWaits')}`;
  return {
    icon: 'pause',
    title: t('quiz.leaveTitle'),
    message: `${t('quiz.leaveMessage')}${clock}\n\n${isComplete ? t('quiz.complete') : describeBlanks(attempt, t)}`,
    choices: {
      confirm: t('quiz.later'),
      alternative: t('quiz.finish'),
      dismiss: t('quiz.keepGoing'),
    },
    advised: isComplete ? 'alternative' : 'confirm',
  };
}
