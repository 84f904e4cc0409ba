import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RightAnswer } from '../../components/question/RightAnswer';
import { StreakDots } from '../../components/question/StreakDots';
import { WrongPick } from '../../components/question/WrongPick';
import { TappableCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { wordingOf } from '../../domain/bank/wording';
import { STREAK_AFTER } from '../../domain/progress/progress';
import { wordingIn, type Answer, type Attempt } from '../../domain/quiz/attempt';
import type { AskedQuestion } from '../../domain/quiz/result';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';

function Mark({ answer, showsStreak }: { answer?: Answer; showsStreak: boolean }): ReactElement {
  if (!answer) {
    return <Icon name="blank" color="outline" size={24} />;
  }
  if (showsStreak) {
    return <StreakDots streak={STREAK_AFTER[answer.effect ?? 'none'] ?? 0} />;
  }
  return answer.isCorrect ? (
    <Icon name="right" color="success" size={24} />
  ) : (
    <Icon name="wrong" color="danger" size={24} />
  );
}

interface Props {
  attempt: Attempt;
  question: AskedQuestion;
  onPress(): void;
}

export function ResultRow({ attempt, question, onPress }: Props): ReactElement {
  const answer = attempt.answers.get(question.id);
  const wording = wordingIn(attempt, question.id);
  return (
    <TappableCard testID={`review-${question.id}`} onPress={onPress}>
      <View style={styles.question}>
        <Text variant="small" style={layout.fill}>
          {wordingOf(question, wording).text}
        </Text>
        <Mark answer={answer} showsStreak={attempt.mode === 'mistakes' && question.isInMistakes} />
      </View>
      {answer?.isCorrect === false && <WrongPick text={answer.chosenText} />}
      {answer && <RightAnswer question={question} wording={wording} />}
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  question: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
});
