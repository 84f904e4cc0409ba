import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { Later } from './Later';

/** Most reads end sooner, and a spinner that flashes only looks slow. */
const SHOW_AFTER_MS = 300;

/** The label is on a View, since a phone drops that of an ActivityIndicator. */
export function Wheel({ label, size }: { label: string; size?: 'large' }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={layout.grow}>
      <ActivityIndicator aria-hidden color={colors.text} size={size} style={layout.grow} />
    </View>
  );
}

export function Spinner(): ReactElement {
  const { t } = useTexts();
  return (
    <Later delayMs={SHOW_AFTER_MS}>
      <Wheel label={t('common.loading')} size="large" />
    </Later>
  );
}
