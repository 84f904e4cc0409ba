import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import type { ListedQuestion } from '../../domain/bank/question';
import { trainingOver } from '../../domain/quiz/quizRequest';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';

interface Props {
  found: ListedQuestion[];
  canStudy: boolean;
  showsAnswers: boolean;
  onShowAnswers(showsAnswers: boolean): void;
}

export function ListActions({ found, canStudy, showsAnswers, onShowAnswers }: Props): ReactElement {
  const { t } = useTexts();
  const startQuiz = useStartQuiz();
  return (
    <View style={styles.actions}>
      <View aria-live="polite" style={layout.grow}>
        <Text testID="found" variant="caption" color="muted">
          {t('common.questions', { count: found.length })}
        </Text>
      </View>
      <Button
        testID="show-answers"
        role="switch"
        aria-checked={showsAnswers}
        kind="secondary"
        isSmall
        icon={showsAnswers ? 'conceal' : 'reveal'}
        label={t('questions.answers')}
        onPress={() => onShowAnswers(!showsAnswers)}
      />
      <Button
        testID="start"
        isSmall
        label={t('questions.study')}
        disabled={!canStudy || found.length === 0}
        onPress={() => startQuiz(trainingOver(found))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
