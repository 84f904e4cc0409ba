import { useCallback, useEffect, useState } from 'react';
import { NewerDatabaseError } from '../db/open';
import type { Services } from '../platform/services';
import { launchRuntime, type Runtime } from '../store/runtime';
import type { SettingsStore } from '../store/settings';

export type Launch =
  | { kind: 'opening' | 'failed' | 'needsNewerApp' }
  | { kind: 'installing'; share: number }
  | { kind: 'ready'; runtime: Runtime };

export function useLaunch(
  services: Services,
  settings: SettingsStore,
): [Launch, retry: () => void] {
  const [launch, setLaunch] = useState<Launch>({ kind: 'opening' });

  const run = useCallback(() => {
    launchRuntime(services, settings, share => setLaunch({ kind: 'installing', share })).then(
      runtime => setLaunch({ kind: 'ready', runtime }),
      error => {
        services.crashReporter.report(error, 'launch');
        setLaunch({ kind: error instanceof NewerDatabaseError ? 'needsNewerApp' : 'failed' });
      },
    );
  }, [services, settings]);
  useEffect(run, [run]);

  return [
    launch,
    () => {
      setLaunch({ kind: 'opening' });
      run();
    },
  ];
}
