import { useMemo } from 'react';
import type { Question } from '../../domain/bank/schema';
import { createTapGate } from '../../domain/tapGate';
import { useRuntime } from '../../hooks/runtime';
import { useSafely } from '../../hooks/useSafely';
import { useTexts } from '../../i18n/texts';
import { describeBlanks } from './describeBlanks';

export interface QuizControls {
  pick(question: Question, optionIndex: number): void;
  next(): void;
  finish(): void;
}

export function useQuizControls(): QuizControls {
  const { quiz, overlay, services } = useRuntime();
  const safely = useSafely();
  const { t } = useTexts();

  return useMemo(() => {
    const accepts = createTapGate();
    function tap(job: () => Promise<void>): void {
      if (accepts(services.clock.uptime())) {
        void safely(job);
      }
    }

    async function mayFinish(): Promise<boolean> {
      // Waits for picks that are still being stored, so that the count of blanks is true.
      await quiz.tick();
      const message = describeBlanks(quiz, t);
      if (!message) {
        return true;
      }
      const choices = { confirm: t('quiz.finish'), dismiss: t('quiz.keepGoing') };
      return (
        (await overlay.ask({ icon: 'finish', title: t('quiz.finishTitle'), message, choices })) ===
        'confirm'
      );
    }

    return {
      pick: (question, optionIndex) => tap(() => quiz.pick(question, optionIndex)),
      next: () => tap(quiz.next),
      finish: () =>
        tap(async () => {
          if (await mayFinish()) {
            await quiz.finish();
          }
        }),
    };
  }, [quiz, overlay, services, safely, t]);
}
