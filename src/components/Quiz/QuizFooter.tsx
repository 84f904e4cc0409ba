import type { ReactElement } from 'react';
import { blankCount } from '../../domain/attempt';
import { isStudyMode } from '../../domain/quizRequest';
import type { QuizControls } from '../../hooks/quiz/useQuizControls';
import { useSitting } from '../../hooks/quiz/useSitting';
import { useTexts } from '../../i18n/texts';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Footer } from '../Screen/Bar';
import { Countdown } from './Countdown';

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
