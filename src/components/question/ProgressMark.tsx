import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Standing } from '../../domain/progress/progress';
import { useTexts } from '../../i18n/texts';
import { Icon } from '../ui/Icon';
import { StreakDots } from './StreakDots';

const MARKS = {
  correct: { name: 'right', color: 'success' },
  wrong: { name: 'wrong', color: 'danger' },
  none: { name: 'open', color: 'outline' },
} as const;

/** The user's state on a question: its streak while it is a mistake, else its last result. */
export function ProgressMark({
  progress,
  size = 24,
}: {
  progress: Standing;
  size?: number;
}): ReactElement {
  const { t } = useTexts();
  return progress.isInMistakes ? (
    <StreakDots streak={progress.correctStreak} />
  ) : (
    <View accessible role="img" aria-label={t(`law.states.${progress.lastResult}`)}>
      <Icon {...MARKS[progress.lastResult]} size={size} />
    </View>
  );
}
