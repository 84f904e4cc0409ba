import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { RightAnswerOf } from '../../components/question/RightAnswer';
import { StreakLine } from '../../components/question/StreakLine';
import { WrongPick } from '../../components/question/WrongPick';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Tappable } from '../../components/ui/Tappable';
import { Text } from '../../components/ui/Text';
import type { Mistake } from '../../domain/progress/mistakes';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { space } from '../../theme/tokens';

interface Props {
  mistake: Mistake;
  onOpen(questionId: string): void;
  onRemove(mistake: Mistake): void;
}

export function MistakeRow({ mistake, onOpen, onRemove }: Props): ReactElement {
  const { t } = useTexts();
  const styles = useStyles();
  const { id, text, lastWrongText, lastWrongWording, correctStreak, misses } = mistake;
  // By id, since the list hands a row on to another mistake.
  const [revealedId, setRevealedId] = useState<string>();
  const isRevealed = revealedId === id;
  const toggle = isRevealed ? 'conceal' : 'reveal';
  return (
    <Card isFlush testID={`mistake-${id}`}>
      <Tappable subject={id} onPress={() => onOpen(id)} style={styles.summary}>
        <Text variant="label">{text}</Text>
        {lastWrongText !== null && <WrongPick text={lastWrongText} />}
        {isRevealed && <RightAnswerOf id={id} wording={lastWrongWording} />}
        <StreakLine streak={correctStreak} misses={misses} />
      </Tappable>
      <View style={styles.actions}>
        <Tappable
          testID="reveal"
          aria-expanded={isRevealed}
          onPress={() => setRevealedId(isRevealed ? undefined : id)}
          style={[layout.tightRow, layout.grow]}
        >
          <Icon name={toggle} />
          <Text variant="label" style={layout.shrink}>
            {t(`mistakes.${toggle}`)}
          </Text>
        </Tappable>
        <IconButton
          testID="remove"
          subject={id}
          icon="delete"
          color="muted"
          label={t('mistakes.remove')}
          onPress={() => onRemove(mistake)}
        />
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  summary: { padding: space.card, gap: space.sm },
  actions: {
    flexDirection: 'row',
    paddingLeft: space.card,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
