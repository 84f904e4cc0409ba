import { createStore, type StoreApi } from 'zustand';
import type { Services } from '../platform/services';
import { repairDatabase, type RepairReport } from '../services/repair/repairDatabase';
import { launchRuntime, type Runtime } from './runtime';
import { createSettingsStore, type SettingsStore } from './settings';

export type Launch =
  | { kind: 'opening' | 'repairing' }
  | { kind: 'installing'; share: number }
  | { kind: 'failed'; cause: unknown }
  | { kind: 'repaired'; report: RepairReport }
  | { kind: 'ready'; runtime: Runtime };

export interface Launcher extends StoreApi<{ launch: Launch }> {
  settings: SettingsStore;
  open(): Promise<void>;
  /** Leaves a damaged database for a fresh one, and stops at the report. */
  repair(): Promise<void>;
}

/** `prepare` reads what the first screen needs, so that it is drawn once. */
export function startLauncher(
  services: Services,
  prepare: (runtime: Runtime) => Promise<void>,
): Launcher {
  const store = createStore<{ launch: Launch }>(() => ({ launch: { kind: 'opening' } }));
  const settings = createSettingsStore(services.keyValues);
  const show = (launch: Launch): void => store.setState({ launch });

  async function run(kind: 'opening' | 'repairing', job: () => Promise<Launch>): Promise<void> {
    show({ kind });
    try {
      show(await job());
    } catch (cause) {
      services.crashReporter.report(cause, 'launch');
      show({ kind: 'failed', cause });
    }
  }

  const open = (): Promise<void> =>
    run('opening', async () => {
      const runtime = await launchRuntime(services, settings, share =>
        show({ kind: 'installing', share }),
      );
      await prepare(runtime);
      return { kind: 'ready', runtime };
    });

  const repair = (): Promise<void> =>
    run('repairing', async () => {
      // Always a new file, which counts only once it is whole, so a kill midway changes nothing.
      const name = `repaired-${services.newId()}`;
      const report = await repairDatabase(
        services,
        settings.getState().database ?? undefined,
        name,
      );
      await settings.save('database', name);
      return { kind: 'repaired', report };
    });

  void open();
  return { ...store, settings, open, repair };
}
