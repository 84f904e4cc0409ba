import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';

/** Most reads end sooner, and a spinner that flashes only looks slow. */
const SHOW_AFTER_MS = 300;

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), SHOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isShown && (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.text}
        size="large"
        style={layout.grow}
      />
    )
  );
}
