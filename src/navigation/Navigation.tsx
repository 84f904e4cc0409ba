import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { OverlayHost } from '../components/Overlay/OverlayHost';
import { catchUp } from '../hooks/queries/cache';
import { useRuntime } from '../hooks/runtime';
import { useAppEvents } from '../hooks/useAppEvents';
import { useTheme } from '../theme/theme';
import { RootStack } from './RootStack';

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
