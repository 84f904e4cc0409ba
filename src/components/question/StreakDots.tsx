import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STREAK_TO_CLEAR } from '../../domain/progress/progress';
import { useTexts } from '../../i18n/texts';
import { themedStyles } from '../../theme/theme';
import { radius } from '../../theme/tokens';

export function StreakDots({ streak }: { streak: number }): ReactElement {
  const { t } = useTexts();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('streak.label', { part: streak, whole: STREAK_TO_CLEAR })}
      style={styles.dots}
    >
      {Array.from({ length: STREAK_TO_CLEAR }, (_, index) => (
        <View key={index} style={[styles.dot, index < streak && styles.earned]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dots: { flexDirection: 'row', gap: 3 },
  dot: {
    width: 13,
    height: 13,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  earned: { borderColor: colors.success, backgroundColor: colors.success },
}));
