import { usePreventRemove } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { isUnderWay } from '../../domain/quiz/attempt';
import { refresh } from '../../hooks/queries/cache';
import { useStack } from '../../hooks/routes';
import { useRuntime } from '../../hooks/runtime';
import { useSafely } from '../../hooks/useSafely';
import { useTexts } from '../../i18n/texts';
import { attemptInProgress } from '../../store/quiz';
import { describeBlanks } from './describeBlanks';
import { useSitting } from './useSitting';

/** The ways out of a quiz: Back, which asks first, and the end of the attempt. */
export function useQuizExit(): void {
  const { quiz, overlay } = useRuntime();
  const client = useQueryClient();
  const stack = useStack();
  const safely = useSafely();
  const { t } = useTexts();

  const { attemptId, state, hasAnswers } = useSitting(({ attempt }) => ({
    attemptId: attempt.id,
    state: attempt.state,
    hasAnswers: isUnderWay(attempt),
  }));

  usePreventRemove(hasAnswers, async ({ data }) => {
    const choice = await overlay.ask({
      icon: 'pause',
      title: t('quiz.leaveTitle'),
      message: [t('quiz.leaveMessage'), describeBlanks(quiz, t)].filter(Boolean).join('\n\n'),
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

  // Other screens catch up once, when the user pauses, and not on every answer.
  useEffect(
    () => () => {
      if (attemptInProgress(quiz.getState())) {
        void refresh(client, 'progress');
      }
    },
    [quiz, client],
  );

  const leave = useEffectEvent(() => {
    // Time can end an attempt under a question about it, which then has no meaning.
    overlay.dismissPrompts();
    if (state === 'abandoned') {
      overlay.toast(t('quiz.expired'));
      stack.popTo('Tabs', { screen: 'Home' });
    } else {
      stack.replace('Result', { attemptId });
    }
  });
  const hasEnded = state !== 'inProgress';
  useLayoutEffect(() => {
    if (hasEnded) {
      leave();
    }
  }, [hasEnded]);
}
