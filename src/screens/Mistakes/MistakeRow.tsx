import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Loaded } from '../../components/layout/Loaded';
import { StreakLine } from '../../components/question/StreakLine';
import { WrongPick } from '../../components/question/WrongPick';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Tappable } from '../../components/ui/Tappable';
import { Text } from '../../components/ui/Text';
import { rightTextOf } from '../../domain/bank/question';
import type { Mistake } from '../../domain/progress/mistakes';
import { useQuestion } from '../../hooks/queries/questions';
import { useStack } from '../../hooks/routes';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { space } from '../../theme/tokens';

function RightAnswer({ questionId }: { questionId: string }): ReactElement {
  const { t } = useTexts();
  return (
    <Loaded query={useQuestion(questionId)}>
      {question => (
        <Text variant="small" color="success">
          {t('question.rightAnswerIs', { text: rightTextOf(question) })}
        </Text>
      )}
    </Loaded>
  );
}

interface Props {
  mistake: Mistake;
  onRemove(mistake: Mistake): void;
}

export const MistakeRow = memo(({ mistake, onRemove }: Props): ReactElement => {
  const { t } = useTexts();
  const stack = useStack();
  const styles = useStyles();
  const [isRevealed, setRevealed] = useState(false);
  const { id, text, lastWrongText, correctStreak, misses } = mistake;
  const toggle = isRevealed ? 'conceal' : 'reveal';
  return (
    <Card isFlush testID={`mistake-${id}`}>
      <Tappable
        onPress={() => stack.navigate('QuestionDetail', { questionId: id })}
        style={styles.summary}
      >
        <Text variant="label">{text}</Text>
        {lastWrongText !== null && <WrongPick text={lastWrongText} />}
        {isRevealed && <RightAnswer questionId={id} />}
        <StreakLine streak={correctStreak} misses={misses} />
      </Tappable>
      <View style={styles.actions}>
        <Tappable
          testID="reveal"
          aria-expanded={isRevealed}
          onPress={() => setRevealed(!isRevealed)}
          style={[layout.tightRow, layout.grow]}
        >
          <Icon name={toggle} />
          <Text variant="label" style={layout.shrink}>
            {t(`mistakes.${toggle}`)}
          </Text>
        </Tappable>
        <IconButton
          testID="remove"
          icon="delete"
          color="muted"
          label={t('mistakes.remove')}
          onPress={() => onRemove(mistake)}
        />
      </View>
    </Card>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  summary: { padding: space.card, gap: space.sm },
  actions: {
    flexDirection: 'row',
    paddingLeft: space.card,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
