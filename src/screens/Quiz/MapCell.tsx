import type { ReactElement } from 'react';
import { Icon } from '../../components/ui/Icon';
import { Tappable } from '../../components/ui/Tappable';
import { Text } from '../../components/ui/Text';
import { answerAt, type Attempt } from '../../domain/quiz/attempt';
import { isStudyMode } from '../../domain/quiz/quizRequest';
import { useTexts } from '../../i18n/texts';
import { themedStyles } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import { useAttempt } from './useAttempt';

export const CELL_GAP = 6;

type CellState = 'blank' | 'answered' | 'right' | 'wrong';

function stateAt(attempt: Attempt, position: number): CellState {
  const answer = answerAt(attempt, position);
  if (!answer) {
    return 'blank';
  }
  if (!isStudyMode(attempt.mode)) {
    return 'answered';
  }
  return answer.isCorrect ? 'right' : 'wrong';
}

interface Props {
  position: number;
  width: number;
  onPress(position: number): void;
}

/** Each cell watches the quiz by itself, so that an answer redraws two cells and not the strip. */
export function MapCell({ position, width, onPress }: Props): ReactElement {
  const { t } = useTexts();
  const styles = useStyles();
  const { state, isCurrent } = useAttempt(attempt => ({
    state: stateAt(attempt, position),
    isCurrent: attempt.position === position,
  }));
  const number = position + 1;
  return (
    <Tappable
      testID={`map-${number}`}
      aria-label={t(`quiz.cell.${state}`, { number })}
      accessibilityHint={isCurrent ? t('quiz.currentCell') : undefined}
      onPress={() => onPress(position)}
      style={[styles.cell, styles[state], isCurrent && styles.current, { width }]}
    >
      {state === 'right' && <Icon name="check" color="success" />}
      {state === 'wrong' && <Icon name="close" color="danger" />}
      {(state === 'blank' || state === 'answered') && (
        <Text variant="label" color={state === 'answered' && !isCurrent ? 'onDisc' : 'text'}>
          {number}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cell: {
    marginRight: CELL_GAP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
  },
  blank: { backgroundColor: colors.card },
  answered: { backgroundColor: colors.discNavy, borderColor: colors.discNavy },
  right: { backgroundColor: colors.successSoft },
  wrong: { backgroundColor: colors.dangerSoft },
  current: { borderWidth: 2, borderColor: colors.selected, backgroundColor: colors.card },
}));
