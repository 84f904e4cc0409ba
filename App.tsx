import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CrashBoundary } from './src/components/layout/CrashBoundary';
import { TapGuardContext } from './src/components/ui/Tappable';
import { prefetchOverview } from './src/hooks/queries/overview';
import { LauncherContext, RuntimeContext } from './src/hooks/runtime';
import { useI18n } from './src/hooks/useI18n';
import { TextsProvider } from './src/i18n/texts';
import { Navigation } from './src/navigation/Navigation';
import type { Services } from './src/platform/services';
import { LaunchScreen } from './src/screens/Launch/LaunchScreen';
import { startLauncher, type Launcher } from './src/store/launcher';
import { SystemTheme } from './src/theme/theme';
import { createTapGuard } from './src/utils/tapGuard';

/** Opens the database and reads Home's figures. An entry point can call it before React runs. */
export function launchApp(services: Services): Launcher {
  return startLauncher(services, prefetchOverview);
}

interface Props {
  services: Services;
  /** A launch that the entry point has already begun. */
  launcher?: Launcher;
}

export function App({ services, launcher: begun }: Props): ReactElement {
  const [launcher] = useState(() => begun ?? launchApp(services));
  const [tapGuard] = useState(() => createTapGuard(() => services.clock.uptime()));
  const { launch } = useStore(launcher);
  const i18n = useI18n(launcher.settings, services.deviceLanguage());
  return (
    <LauncherContext value={launcher}>
      <TapGuardContext value={tapGuard}>
        <TextsProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <SystemTheme readFontScale={services.fontScale}>
              <CrashBoundary reporter={services.crashReporter}>
                {launch.kind === 'ready' ? (
                  <RuntimeContext value={launch.runtime}>
                    <QueryClientProvider client={launch.runtime.queries}>
                      <Navigation />
                    </QueryClientProvider>
                  </RuntimeContext>
                ) : (
                  <LaunchScreen launch={launch} />
                )}
              </CrashBoundary>
            </SystemTheme>
          </SafeAreaProvider>
        </TextsProvider>
      </TapGuardContext>
    </LauncherContext>
  );
}
