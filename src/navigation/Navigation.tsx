import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { catchUp } from '../hooks/queries/cache';
import { useRuntime } from '../hooks/runtime';
import { useTheme } from '../theme/theme';
import { OverlayHost } from './OverlayHost';
import { RootStack } from './RootStack';
import { useAppEvents } from './useAppEvents';

export function Navigation(): ReactElement {
  const { overlay } = useRuntime();
  const client = useQueryClient();
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  useAppEvents();

  function onScreenChange(): void {
    overlay.shield();
    Keyboard.dismiss();
    catchUp(client);
  }

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={onScreenChange}
    >
      <RootStack />
      <OverlayHost />
    </NavigationContainer>
  );
}
