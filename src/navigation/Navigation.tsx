import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useTheme } from '../theme/theme';
import { OverlayHost } from './OverlayHost';
import { RootStack } from './RootStack';
import { useAppEvents } from './useAppEvents';

export function Navigation(): ReactElement {
  const { colors, isDark } = useTheme();
  useAppEvents();
  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
      documentTitle={{ enabled: false }}
      onStateChange={() => Keyboard.dismiss()}
    >
      <RootStack />
      <OverlayHost />
    </NavigationContainer>
  );
}
