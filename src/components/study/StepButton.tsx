import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import type { NextStep } from '../../domain/progress/nextStep';
import { useStack } from '../../hooks/routes';
import { useResumeQuiz, useStartQuiz, type Opening } from '../../hooks/useStartQuiz';
import { useTexts } from '../../i18n/texts';
import { Button } from '../ui/Button';

function actionOf(step: NextStep, t: TFunction): string {
  switch (step.kind) {
    case 'recheck':
    case 'mistakes':
      return t(`step.${step.kind}.action`, { count: step.count });
    case 'stage':
      return step.isFirstEver
        ? t('step.stage.begin')
        : t('step.stage.action', { number: step.number });
    case 'ticket':
      return t('step.ticket.action', { number: step.number });
    default:
      return t(`step.${step.kind}.action`);
  }
}

interface Props {
  step: NextStep;
  how?: Opening;
  testID?: string;
}

/** Names the next step, and starts it. */
export function StepButton({ step, how = 'navigate', testID = 'take-step' }: Props): ReactElement {
  const { t } = useTexts();
  const stack = useStack();
  const startQuiz = useStartQuiz(how);
  const resume = useResumeQuiz(how);

  function take(): void {
    if (step.kind === 'resume') {
      void resume();
    } else if (step.kind === 'reading') {
      stack[how === 'replace' ? how : 'push']('Provision', {
        provisionId: step.provisionId,
        isReading: true,
      });
    } else {
      void startQuiz(step.request);
    }
  }

  return (
    <Button
      testID={step.kind === 'resume' ? 'resume' : testID}
      label={actionOf(step, t)}
      onPress={take}
    />
  );
}
