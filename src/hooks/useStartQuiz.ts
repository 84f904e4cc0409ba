import { useCallback, useRef } from 'react';
import { isUnderWay } from '../domain/quiz/attempt';
import type { QuizRequest } from '../domain/quiz/quizRequest';
import { useTexts } from '../i18n/texts';
import { attemptInProgress } from '../store/quiz';
import { useStack } from './routes';
import { useCategoryId, useRuntime } from './runtime';
import { useSafely } from './useSafely';

/** With "replace" the quiz takes this screen's place, so that Back does not return here. */
export function useStartQuiz(
  how: 'push' | 'replace' = 'push',
): (request: QuizRequest) => Promise<void> {
  const { quiz, bank, overlay } = useRuntime();
  const categoryId = useCategoryId();
  const stack = useStack();
  const safely = useSafely();
  const { t } = useTexts();
  const isStarting = useRef(false);

  return useCallback(
    async request => {
      async function mayReplacePaused(): Promise<boolean> {
        await quiz.tick();
        const paused = attemptInProgress(quiz.getState());
        if (!paused || !isUnderWay(paused)) {
          return true;
        }
        const choice = await overlay.ask({
          icon: 'pause',
          title: t('quiz.replaceTitle'),
          message: t('quiz.replaceMessage', { mode: t(`modes.${paused.mode}`) }),
          choices: { confirm: t('quiz.replace'), dismiss: t('common.cancel') },
        });
        return choice === 'confirm';
      }

      if (isStarting.current || !stack.isFocused()) {
        return;
      }
      isStarting.current = true;
      await safely(async () => {
        if (!(await mayReplacePaused())) {
          return;
        }
        if (await quiz.start(request, categoryId, bank.getState())) {
          stack[how]('Quiz');
        } else {
          overlay.toast(t('quiz.nothingToAsk'));
        }
      });
      isStarting.current = false;
    },
    [quiz, bank, overlay, categoryId, stack, safely, t, how],
  );
}
