import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Footer } from '../../components/layout/Bar';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { blankCount, currentIdOf } from '../../domain/quiz/attempt';
import { isStudyMode } from '../../domain/quiz/quizRequest';
import { useStack } from '../../hooks/routes';
import { useRuntime } from '../../hooks/runtime';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSafely } from '../../hooks/useSafely';
import { useTexts } from '../../i18n/texts';
import { attemptInProgress } from '../../store/quiz';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { Countdown } from './Countdown';
import { finishPrompt } from './prompts';
import { useAttempt } from './useAttempt';

function useFinish(): () => Promise<boolean> {
  const { quiz, overlay } = useRuntime();
  const stack = useStack();
  const safely = useSafely();
  const { t } = useTexts();
  return () =>
    safely(async () => {
      // Waits for picks that are still being stored, so that the count of blanks is true.
      await quiz.tick();
      const attempt = attemptInProgress(quiz.getState());
      const hasBlanks = attempt !== null && blankCount(attempt) > 0;
      const choice = hasBlanks ? await overlay.ask(finishPrompt(attempt, t)) : 'confirm';
      if (choice === 'confirm') {
        await quiz.finish();
      } else if (choice === 'alternative') {
        stack.goBack();
      }
    });
}

function Complete({ isTimed }: { isTimed: boolean }): ReactElement {
  const { t } = useTexts();
  const text = isTimed ? t('quiz.completeInTime') : t('quiz.complete');
  useAnnouncement(text);
  return (
    <View testID="all-answered">
      {isTimed ? (
        <Notice icon="finish">{text}</Notice>
      ) : (
        <Text variant="label" style={layout.centredText}>
          {text}
        </Text>
      )}
    </View>
  );
}

export function QuizFooter(): ReactElement {
  const { t } = useTexts();
  const { quiz } = useRuntime();
  const safely = useSafely();
  const finish = useFinish();
  const { timeLimitMs, isStudy, isAnswered, isComplete } = useAttempt(attempt => ({
    timeLimitMs: attempt.timeLimitMs,
    isStudy: isStudyMode(attempt.mode),
    isAnswered: attempt.answers.has(currentIdOf(attempt)),
    isComplete: blankCount(attempt) === 0,
  }));
  const hasNext = isStudy && !isComplete;
  return (
    <Footer>
      {isComplete && <Complete isTimed={timeLimitMs !== null} />}
      <View style={styles.row}>
        {timeLimitMs !== null && <Countdown limitMs={timeLimitMs} />}
        <Button
          testID="finish"
          kind={isComplete ? 'primary' : 'secondary'}
          label={t('quiz.finish')}
          onPress={finish}
          style={layout.grow}
        />
        {hasNext && (
          <Button
            testID="next"
            label={t('quiz.next')}
            disabled={!isAnswered}
            onPress={() => safely(quiz.next)}
            style={styles.next}
          />
        )}
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gap, rowGap: space.sm },
  next: { flexGrow: 100 },
});
