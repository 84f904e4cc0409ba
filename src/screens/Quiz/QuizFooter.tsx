import type { ReactElement } from 'react';
import { Footer } from '../../components/layout/Bar';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { blankCount } from '../../domain/quiz/attempt';
import { isStudyMode } from '../../domain/quiz/quizRequest';
import { useTexts } from '../../i18n/texts';
import { Countdown } from './Countdown';
import type { QuizControls } from './useQuizControls';
import { useSitting } from './useSitting';

export function QuizFooter({ controls }: { controls: QuizControls }): ReactElement {
  const { t } = useTexts();
  const { timeLimitMs, isStudy, isAnswered, isComplete } = useSitting(({ attempt, question }) => ({
    timeLimitMs: attempt.timeLimitMs,
    isStudy: isStudyMode(attempt.mode),
    isAnswered: attempt.answers.has(question.id),
    isComplete: blankCount(attempt) === 0,
  }));
  return (
    <Footer>
      <ButtonRow>
        {timeLimitMs !== null && <Countdown limitMs={timeLimitMs} />}
        <Button
          testID="finish"
          kind={isComplete ? 'primary' : 'secondary'}
          label={t('quiz.finish')}
          onPress={controls.finish}
        />
        {isStudy && !isComplete && (
          <Button
            testID="next"
            label={t('quiz.next')}
            disabled={!isAnswered}
            onPress={controls.next}
          />
        )}
      </ButtonRow>
    </Footer>
  );
}
