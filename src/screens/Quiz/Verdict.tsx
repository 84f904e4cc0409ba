import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { StreakDots } from '../../components/question/StreakDots';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { STREAK_AFTER } from '../../domain/progress/progress';
import type { Answer } from '../../domain/quiz/attempt';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEntrance } from '../../hooks/useEntrance';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';

interface Props {
  answer: Answer;
  rightText: string;
}

/** Says what an answer did, to the eye and to a screen reader. */
export function Verdict({ answer, rightText }: Props): ReactElement {
  const { t } = useTexts();
  const effect = answer.effect ?? 'none';
  const streak = STREAK_AFTER[effect];
  const verdict = t(answer.isCorrect ? 'question.right' : 'question.wrong');
  const consequence = effect === 'none' ? null : t(`streak.${effect}`);
  const correction = answer.isCorrect ? null : t('question.rightAnswerIs', { text: rightText });
  useAnnouncement([verdict, consequence, correction].filter(Boolean).join('. '));
  const scale = useEntrance(400).interpolate({ inputRange: [0, 0.6, 1], outputRange: [1, 1.4, 1] });

  return (
    <View testID="verdict" role="alert" style={layout.row}>
      <Animated.View testID="verdict-mark" style={{ transform: [{ scale }] }}>
        {streak === null ? (
          <Icon name="right" color="success" size={24} />
        ) : (
          <StreakDots streak={streak} />
        )}
      </Animated.View>
      <View style={layout.fill}>
        <Text variant="strong" color={answer.isCorrect ? 'success' : 'danger'}>
          {verdict}
        </Text>
        {consequence !== null && <Text variant="label">{consequence}</Text>}
      </View>
    </View>
  );
}
