import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useRuntime } from '../../hooks/runtime';
import { useDuration } from '../../hooks/useDuration';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';

const URGENT_SECONDS = 60;

export function Countdown({ limitMs }: { limitMs: number }): ReactElement {
  const { t } = useTexts();
  const secondsLeft = useStore(useRuntime().stopwatch, ({ elapsedMs }) =>
    Math.max(0, Math.ceil((limitMs - elapsedMs) / 1000)),
  );
  const time = useDuration(secondsLeft);
  const color = secondsLeft <= URGENT_SECONDS ? 'danger' : 'text';
  const parts = [Math.floor(secondsLeft / 60), secondsLeft % 60];
  return (
    <View accessible role="timer" aria-label={t('quiz.timeLeft', { time })} style={layout.tightRow}>
      <Icon name="exam" color={color} size={24} />
      <Text testID="timer" variant="heading" color={color} style={styles.digits}>
        {parts.map(part => String(part).padStart(2, '0')).join(':')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
