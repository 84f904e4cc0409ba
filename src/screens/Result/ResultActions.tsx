import type { ReactElement } from 'react';
import { Footer } from '../../components/layout/Bar';
import { StepButton } from '../../components/study/StepButton';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import type { NextStep } from '../../domain/progress/nextStep';
import { retryRequest } from '../../domain/quiz/attempt';
import { roundOver } from '../../domain/quiz/quizRequest';
import { mistakesLeftBy, type AttemptResult } from '../../domain/quiz/result';
import { useStack } from '../../hooks/routes';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useTexts } from '../../i18n/texts';

interface Props {
  result: AttemptResult;
  step: NextStep;
}

/** Whether the next step is exactly this attempt's mistakes, so that one button serves for both. */
export function isOwnStep({ result, step }: Props): boolean {
  return step.kind === 'mistakes' && step.count === mistakesLeftBy(result).length;
}

export function OwnMistakesButton({ result, step }: Props): ReactElement {
  const { t } = useTexts();
  const startQuiz = useStartQuiz('replace');
  const ids = mistakesLeftBy(result);
  const isRound = result.attempt.mode === 'mistakes';
  const isMain = isOwnStep({ result, step });
  return (
    <Button
      testID={isRound ? 'next-round' : 'work-on-mistakes'}
      kind={isMain ? 'primary' : 'secondary'}
      label={
        isMain && !isRound
          ? t('step.mistakes.action', { count: ids.length })
          : t(isRound ? 'result.nextRound' : 'result.workOn', { left: ids.length })
      }
      onPress={() => startQuiz(roundOver(ids))}
    />
  );
}

export function ResultActions({ result, step }: Props): ReactElement {
  const { t } = useTexts();
  const stack = useStack();
  const startQuiz = useStartQuiz('replace');
  return (
    <Footer>
      {isOwnStep({ result, step }) ? (
        <OwnMistakesButton result={result} step={step} />
      ) : (
        <StepButton
          step={step}
          how="replace"
          testID={step.kind === 'mistakes' ? 'other-mistakes' : undefined}
        />
      )}
      <ButtonRow>
        <Button
          testID="go-home"
          kind="secondary"
          label={t('result.home')}
          onPress={() => stack.popTo('Tabs', { screen: 'Home' })}
        />
        {result.attempt.mode !== 'mistakes' && (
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
