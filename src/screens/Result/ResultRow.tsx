import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RightAnswer } from '../../components/question/RightAnswer';
import { StreakDots } from '../../components/question/StreakDots';
import { WrongPick } from '../../components/question/WrongPick';
import { TappableCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { wordingOf, type Worded, type WordingKind } from '../../domain/bank/wording';
import { STREAK_AFTER } from '../../domain/progress/progress';
import { wordingIn, type Answer, type Attempt } from '../../domain/quiz/attempt';
import type { AskedQuestion } from '../../domain/quiz/result';
import { useQuestion } from '../../hooks/queries/questions';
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

function Stem({
  question,
  wording,
}: {
  question: Worded | undefined;
  wording: WordingKind;
}): ReactElement {
  return (
    <Text variant="small" style={layout.fill}>
      {question && wordingOf(question, wording).text}
    </Text>
  );
}

function SkippedStem({ id, wording }: { id: string; wording: WordingKind }): ReactElement {
  return <Stem question={useQuestion(id).data} wording={wording} />;
}

interface Props {
  attempt: Attempt;
  question: AskedQuestion;
  onPress(): void;
}

export function ResultRow({ attempt, question, onPress }: Props): ReactElement {
  const { id, content } = question;
  const answer = attempt.answers.get(id);
  const wording = wordingIn(attempt, id);
  return (
    <TappableCard testID={`review-${id}`} onPress={onPress}>
      <View style={styles.question}>
        {content ? (
          <Stem question={content} wording={wording} />
        ) : (
          <SkippedStem id={id} wording={wording} />
        )}
        <Mark answer={answer} showsStreak={attempt.mode === 'mistakes' && question.isInMistakes} />
      </View>
      {answer?.isCorrect === false && <WrongPick text={answer.chosenText} />}
      {content && <RightAnswer question={content} wording={wording} />}
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  question: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
});
