import type { ReactElement, ReactNode } from 'react';
import { Footer } from '../../components/layout/Bar';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { retryRequest } from '../../domain/quiz/attempt';
import { roundOver } from '../../domain/quiz/quizRequest';
import { questionsWith, type AttemptResult } from '../../domain/quiz/result';
import { useStack } from '../../hooks/routes';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useTexts } from '../../i18n/texts';

export function ResultActions({ result }: { result: AttemptResult }): ReactElement {
  const { t } = useTexts();
  const stack = useStack();
  const startQuiz = useStartQuiz('replace');
  const { attempt, remainingIds, mistakeCount } = result;
  const isRound = attempt.mode === 'mistakes';
  const wrongIds = questionsWith(result, 'wrong')
    .map(({ id }) => id)
    .filter(id => remainingIds.includes(id));

  function renderAgain(): ReactNode {
    if (!isRound) {
      const kind = wrongIds.length > 0 ? 'secondary' : 'primary';
      return (
        <Button
          testID="retry"
          kind={kind}
          label={t('result.retry')}
          onPress={() => startQuiz(retryRequest(attempt))}
        />
      );
    }
    if (remainingIds.length > 0) {
      const label = t('result.nextRound', { left: remainingIds.length });
      return (
        <Button
          testID="next-round"
          label={label}
          onPress={() => startQuiz(roundOver(remainingIds))}
        />
      );
    }
    return (
      mistakeCount > 0 && (
        <Button
          testID="other-mistakes"
          label={t('result.otherMistakes', { left: mistakeCount })}
          onPress={() => stack.popTo('Mistakes')}
        />
      )
    );
  }

  return (
    <Footer>
      {!isRound && wrongIds.length > 0 && (
        <Button
          testID="work-on-mistakes"
          label={t('result.workOn', { count: wrongIds.length })}
          onPress={() => startQuiz(roundOver(wrongIds))}
        />
      )}
      <ButtonRow>
        <Button
          testID="go-home"
          kind="secondary"
          label={t('result.home')}
          onPress={() => stack.popTo('Tabs', { screen: 'Home' })}
        />
        {renderAgain()}
      </ButtonRow>
    </Footer>
  );
}
