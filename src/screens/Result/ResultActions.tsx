import type { ReactElement } from 'react';
import { Footer } from '../../components/layout/Bar';
import { StepButton } from '../../components/study/StepButton';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { nextStepOf } from '../../domain/progress/nextStep';
import type { Overview } from '../../domain/progress/readiness';
import { retryRequest } from '../../domain/quiz/attempt';
import { roundOver } from '../../domain/quiz/quizRequest';
import { mistakesLeftBy, type AttemptResult } from '../../domain/quiz/result';
import { useStack } from '../../hooks/routes';
import { usePausedAttempt } from '../../hooks/runtime';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useTexts } from '../../i18n/texts';

interface Props {
  result: AttemptResult;
  overview: Overview;
}

export function ResultActions({ result, overview }: Props): ReactElement {
  const { t } = useTexts();
  const stack = useStack();
  const startQuiz = useStartQuiz('replace');
  const step = nextStepOf(overview, usePausedAttempt());
  const isRound = result.attempt.mode === 'mistakes';
  const ownIds = mistakesLeftBy(result);
  // Where the next step is exactly this attempt's mistakes, one button serves for both.
  const isOwnStep = step.kind === 'mistakes' && step.count === ownIds.length;

  return (
    <Footer>
      {!isOwnStep && (
        <StepButton
          step={step}
          how="replace"
          testID={step.kind === 'mistakes' ? 'other-mistakes' : undefined}
        />
      )}
      {ownIds.length > 0 && (
        <Button
          testID={isRound ? 'next-round' : 'work-on-mistakes'}
          kind={isOwnStep ? 'primary' : 'secondary'}
          label={
            isRound
              ? t('result.nextRound', { left: ownIds.length })
              : t(isOwnStep ? 'step.mistakes.action' : 'result.workOn', { count: ownIds.length })
          }
          onPress={() => startQuiz(roundOver(ownIds))}
        />
      )}
      <ButtonRow>
        <Button
          testID="go-home"
          kind="secondary"
          label={t('result.home')}
          onPress={() => stack.popTo('Tabs', { screen: 'Home' })}
        />
        {!isRound && (
          <Button
            testID="retry"
            kind="secondary"
            label={t('result.retry')}
            onPress={() => startQuiz(retryRequest(result.attempt))}
          />
        )}
      </ButtonRow>
    </Footer>
  );
}
