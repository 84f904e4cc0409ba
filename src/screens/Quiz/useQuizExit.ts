import { usePreventRemove } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect } from 'react';
import { isUnderWay } from '../../domain/quiz/attempt';
import { useStack } from '../../hooks/routes';
import { useRuntime } from '../../hooks/runtime';
import { useSafely } from '../../hooks/useSafely';
import { useTexts } from '../../i18n/texts';
import { attemptInProgress } from '../../store/quiz';
import { leavePrompt } from './prompts';
import { useAttempt } from './useAttempt';

/** The ways out of a quiz: Back, which asks first, and the end of the attempt. */
export function useQuizExit(): void {
  const { quiz, overlay } = useRuntime();
  const stack = useStack();
  const safely = useSafely();
  const { t } = useTexts();
  const { attemptId, state, hasAnswers } = useAttempt(attempt => ({
    attemptId: attempt.id,
    state: attempt.state,
    hasAnswers: isUnderWay(attempt),
  }));

  usePreventRemove(hasAnswers, async ({ data }) => {
    const attempt = attemptInProgress(quiz.getState());
    const choice = attempt && (await overlay.ask(leavePrompt(attempt, t)));
    if (choice === 'confirm') {
      stack.dispatch(data.action);
    } else if (choice === 'alternative') {
      await safely(quiz.finish);
    }
  });

  const leave = useEffectEvent(() => {
    // Time can end an attempt under a question about it, which then has no meaning.
    overlay.dismissPrompts();
    if (state === 'abandoned') {
      stack.goBack();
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
