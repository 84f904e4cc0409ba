import { usePreventRemove } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnderWay, type Attempt } from '../../domain/attempt';
import { useStack } from '../../navigation/routes';
import { useRuntime } from '../runtime';
import { useSafely } from '../useSafely';
import { describeBlanks } from './describeBlanks';

/** The ways out of a quiz: Back, which asks first, and the end of the attempt. */
export function useQuizExit(attempt: Attempt): void {
  const { quiz, overlay } = useRuntime();
  const stack = useStack();
  const safely = useSafely();
  const { t } = useTranslation();

  usePreventRemove(isUnderWay(attempt), async ({ data }) => {
    const choice = await overlay.ask({
      icon: 'pause',
      title: t('quiz.leaveTitle'),
      message: [t('quiz.leaveMessage'), describeBlanks(attempt, t)].filter(Boolean).join('\n\n'),
      choices: {
        confirm: t('quiz.later'),
        alternative: t('quiz.finish'),
        dismiss: t('quiz.keepGoing'),
      },
    });
    if (choice === 'confirm') {
      stack.dispatch(data.action);
    } else if (choice === 'alternative') {
      await safely(quiz.finish);
    }
  });

  const leave = useEffectEvent(() => {
    // Time can end an attempt under a question about it, which then has no meaning.
    overlay.dismissPrompts();
    if (attempt.state === 'abandoned') {
      overlay.toast(t('quiz.expired'));
      stack.popTo('Tabs', { screen: 'Home' });
    } else {
      stack.replace('Result', { attemptId: attempt.id });
    }
  });
  const hasEnded = attempt.state !== 'inProgress';
  useLayoutEffect(() => {
    if (hasEnded) {
      leave();
    }
  }, [hasEnded]);
}
