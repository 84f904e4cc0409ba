import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { labelOf, type ListedQuestion } from '../../domain/bank/question';
import type { Standing } from '../../domain/progress/progress';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { TappableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ProgressMark } from './ProgressMark';
import { RightAnswerOf } from './RightAnswer';
import { StarButton } from './StarButton';

interface Props {
  question: ListedQuestion;
  standing: Standing;
  isBeyondExam: boolean;
  isStarred: boolean;
  note: string | undefined;
  showsAnswer: boolean;
  onOpen(questionId: string): void;
  onStar(questionId: string, isStarred: boolean): void;
}

export function QuestionRow(props: Props): ReactElement {
  const { question, standing, isBeyondExam, isStarred, note, showsAnswer, onOpen, onStar } = props;
  const { t } = useTexts();
  const { id } = question;
  return (
    <View testID={`question-${id}`}>
      <TappableCard subject={id} onPress={() => onOpen(id)}>
        <View style={[layout.tightRow, styles.number]}>
          <Text variant="tag" color="muted" style={layout.shrink}>
            {t(isBeyondExam ? 'question.extraNumber' : 'question.number', {
              label: labelOf(question),
            })}
          </Text>
          <ProgressMark progress={standing} size={16} />
        </View>
        <Text numberOfLines={showsAnswer ? undefined : 3}>{question.text}</Text>
        {showsAnswer && <RightAnswerOf id={id} wording="plain" />}
        {note !== undefined && (
          <View style={layout.tightRow}>
            <Icon name="note" color="muted" size={16} />
            <Text isVerbatim variant="caption" color="muted" numberOfLines={2} style={layout.fill}>
              {note}
            </Text>
          </View>
        )}
      </TappableCard>
      <View style={styles.corner}>
        <StarButton isStarred={isStarred} questionId={id} onChange={onStar} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  number: { marginRight: space.xl },
  corner: { position: 'absolute', top: 1, right: 2 },
});
