import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/layout/CrashBoundary';
import { createQueryClient } from './src/hooks/queries/cache';
import { RuntimeContext } from './src/hooks/runtime';
import { useI18n } from './src/hooks/useI18n';
import { useLaunch } from './src/hooks/useLaunch';
import { TextsProvider } from './src/i18n/texts';
import { Navigation } from './src/navigation/Navigation';
import type { Services } from './src/platform/services';
import { LaunchScreen } from './src/screens/LaunchScreen';
import { createSettingsStore } from './src/store/settings';
import { SystemTheme } from './src/theme/theme';

export function App({ services }: { services: Services }): ReactElement {
  const [settings] = useState(() => createSettingsStore(services.keyValues));
  const [queryClient] = useState(createQueryClient);
  const i18n = useI18n(settings, services.deviceLanguage());
  const [launch, retry] = useLaunch(services, settings);
  return (
    <TextsProvider i18n={i18n}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SystemTheme readFontScale={services.fontScale}>
          <CrashBoundary reporter={services.crashReporter}>
            {launch.kind === 'ready' ? (
              <RuntimeContext value={launch.runtime}>
                <QueryClientProvider client={queryClient}>
                  <Navigation />
                </QueryClientProvider>
              </RuntimeContext>
            ) : (
              <LaunchScreen launch={launch} onRetry={retry} />
            )}
          </CrashBoundary>
        </SystemTheme>
      </SafeAreaProvider>
    </TextsProvider>
  );
}
