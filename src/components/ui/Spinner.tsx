import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { Later } from './Later';

/** Most reads end sooner, and a spinner that flashes only looks slow. */
const SHOW_AFTER_MS = 300;

export function Spinner(): ReactNode {
  const { t } = useTexts();
  const { colors } = useTheme();
  return (
    <Later delayMs={SHOW_AFTER_MS}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.text}
        size="large"
        style={layout.grow}
      />
    </Later>
  );
}
