import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { LawToday, type AnswerProps } from '../../components/question/LawToday';
import { StreakDots } from '../../components/question/StreakDots';
import { WrongPick } from '../../components/question/WrongPick';
import { Aside } from '../../components/ui/Aside';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { rightTextOf, wordingOf } from '../../domain/bank/wording';
import {
  leavesInMistakes,
  STREAK_AFTER,
  STREAK_TO_CLEAR,
  type StreakEffect,
} from '../../domain/progress/progress';
import type { Answer } from '../../domain/quiz/attempt';
import { useIsOutOfMistakes } from '../../hooks/queries/progress';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEntrance } from '../../hooks/useEntrance';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';

interface Props extends AnswerProps {
  answer: Answer;
  repeatsRight: boolean;
}

/** What the answer did to My Mistakes, unless a removal or a reset has since made that untrue. */
function useEffectOf({ questionId, effect }: Answer): StreakEffect {
  const isOut = useIsOutOfMistakes(questionId);
  return effect === null || (isOut && leavesInMistakes(effect)) ? 'none' : effect;
}

/** Says what an answer did, to the eye and to a screen reader. */
export function Verdict({ question, wording, answer, repeatsRight }: Props): ReactElement {
  const rightText = rightTextOf(wordingOf(question, wording));
  const { t } = useTexts();
  const effect = useEffectOf(answer);
  const streak = STREAK_AFTER[effect];
  const [verdict, color] = answer.isCorrect
    ? (['right', 'success'] as const)
    : (['wrong', 'danger'] as const);
  const consequence = effect === 'none' ? null : t(`streak.${effect}`);
  const correction = answer.isCorrect ? null : t('question.rightAnswerIs', { text: rightText });
  useAnnouncement([t(`question.${verdict}`), correction, consequence].filter(Boolean).join('. '));
  const scale = useEntrance(400).interpolate({ inputRange: [0, 0.6, 1], outputRange: [1, 1.4, 1] });

  return (
    <View testID="verdict" role="alert" style={styles.verdict}>
      <View style={layout.tightRow}>
        <Text variant="strong" color={color} style={layout.fill}>
          {t(`question.${verdict}`)}
        </Text>
        {streak !== null && (
          <Text aria-hidden variant="caption" color="muted">
            {t('common.outOf', { part: streak, whole: STREAK_TO_CLEAR })}
          </Text>
        )}
        <Animated.View testID="verdict-mark" style={{ transform: [{ scale }] }}>
          {streak === null ? <Icon name={verdict} color={color} /> : <StreakDots streak={streak} />}
        </Animated.View>
      </View>
      {repeatsRight && (
        <Aside testID="right-answer" label={t('question.rightAnswer')} isRight>
          {rightText}
        </Aside>
      )}
      <LawToday question={question} wording={wording} />
      {repeatsRight && !answer.isCorrect && <WrongPick text={answer.chosenText} />}
      {consequence !== null && <Text variant="label">{consequence}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { gap: space.sm },
});
