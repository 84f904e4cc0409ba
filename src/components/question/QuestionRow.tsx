import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { labelOf, type ListedQuestion } from '../../domain/bank/question';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { TappableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { StarButton } from './StarButton';

interface Props {
  question: ListedQuestion;
  isStarred: boolean;
  note: string | undefined;
  onOpen(questionId: string): void;
  onStar(questionId: string, isStarred: boolean): void;
}

export const QuestionRow = memo(
  ({ question, isStarred, note, onOpen, onStar }: Props): ReactElement => {
    const { t } = useTexts();
    return (
      <View testID={`question-${question.id}`}>
        <TappableCard onPress={() => onOpen(question.id)}>
          <Text variant="tag" color="muted" style={styles.number}>
            {t('question.number', { label: labelOf(question) })}
          </Text>
          <Text>{question.text}</Text>
          {note !== undefined && (
            <View style={layout.tightRow}>
              <Icon name="note" color="muted" size={16} />
              <Text variant="caption" color="muted" numberOfLines={2} style={layout.fill}>
                {note}
              </Text>
            </View>
          )}
        </TappableCard>
        <View style={styles.corner}>
          <StarButton isStarred={isStarred} onChange={value => onStar(question.id, value)} />
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  number: { marginRight: space.xl },
  corner: { position: 'absolute', top: 1, right: 2 },
});
