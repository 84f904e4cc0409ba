import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isHard, STREAK_TO_CLEAR } from '../../domain/progress/progress';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { StreakDots } from './StreakDots';

/** Where a mistake stands: its streak, and how often it has been missed. */
export function StreakLine({ streak, misses }: { streak: number; misses: number }): ReactElement {
  const { t } = useTexts();
  return (
    <View style={layout.spread}>
      <StreakDots streak={streak} />
      <Text aria-hidden variant="caption" color="muted" style={layout.grow}>
        {t('common.outOf', { part: streak, whole: STREAK_TO_CLEAR })}
      </Text>
      {isHard(misses) && <Tag kind="danger">{t('mistakes.hard')}</Tag>}
      <Text variant="caption" color="muted">
        {t('mistakes.missed', { count: misses })}
      </Text>
    </View>
  );
}
