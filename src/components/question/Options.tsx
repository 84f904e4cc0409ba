import type { TFunction } from 'i18next';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import type { ShownOption } from '../../domain/quiz/options';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { TappableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { RadioRing } from '../ui/RadioRing';
import { Text } from '../ui/Text';

interface Props {
  questionId: string;
  options: ShownOption[];
  /** Gets the upper of the picked option and the right one. */
  markedRef?: Ref<View>;
  /** Left out once the verdict is shown. */
  onPick?(index: number): void;
}

interface Verdict {
  icon: 'right' | 'wrong';
  color: 'success' | 'danger';
  word: string;
}

function verdictOn({ isCorrect, isChosen }: ShownOption, t: TFunction): Verdict | null {
  if (isCorrect) {
    return {
      icon: 'right',
      color: 'success',
      word: t(isChosen ? 'question.yourRightAnswer' : 'question.rightAnswer'),
    };
  }
  return isChosen ? { icon: 'wrong', color: 'danger', word: t('question.yourAnswer') } : null;
}

export function Options({ questionId, options, markedRef, onPick }: Props): ReactElement {
  const { t } = useTexts();
  const styles = useStyles();
  const firstMarked = options.find(option => option.isChosen || option.isCorrect);
  return (
    <View role="radiogroup" aria-label={t('question.options')} style={layout.stack}>
      {options.map((option, place) => {
        const verdict = onPick ? null : verdictOn(option, t);
        return (
          <TappableCard
            key={place}
            ref={option === firstMarked ? markedRef : undefined}
            subject={questionId}
            role="radio"
            aria-checked={option.isChosen}
            aria-label={option.text}
            accessibilityHint={verdict?.word}
            onPress={() => onPick?.(option.index)}
            style={[
              styles.option,
              option.isChosen && styles.chosen,
              verdict && styles[verdict.icon],
            ]}
            pressedStyle={onPick ? styles.chosen : null}
          >
            {verdict ? (
              <>
                <Icon name={verdict.icon} color={verdict.color} size={24} />
                <View style={styles.words}>
                  <Text>{option.text}</Text>
                  <Text variant="tag" color={verdict.color}>
                    {verdict.word}
                  </Text>
                </View>
              </>
            ) : (
              <>
                <RadioRing isChosen={option.isChosen} />
                <Text color={onPick ? 'text' : 'muted'} style={styles.words}>
                  {option.text}
                </Text>
              </>
            )}
          </TappableCard>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, isCramped }) => ({
  option: isCramped ? {} : { ...layout.row },
  words: isCramped ? {} : { flex: 1 },
  chosen: { borderColor: colors.selected, backgroundColor: colors.highlight },
  right: { borderColor: colors.success, backgroundColor: colors.successSoft },
  wrong: { borderColor: colors.danger, backgroundColor: colors.dangerSoft },
}));
