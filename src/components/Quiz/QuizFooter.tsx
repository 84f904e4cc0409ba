import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuizControls } from '../../hooks/quiz/useQuizControls';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Footer } from '../Screen/Bar';
import { Countdown } from './Countdown';

interface Props {
  controls: QuizControls;
  timeLimitMs: number | null;
  isStudy: boolean;
  isAnswered: boolean;
  isComplete: boolean;
}

export const QuizFooter = memo(
  ({ controls, timeLimitMs, isStudy, isAnswered, isComplete }: Props): ReactElement => {
    const { t } = useTranslation();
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
  },
);
