import { createStore, type StoreApi } from 'zustand';
import type { Database } from '../db/database';
import type { InstalledBank } from '../domain/bank/installed';
import { toInstant } from '../domain/time';
import type { Services } from '../platform/services';
import { fetchUpdate, type FetchedUpdate } from '../services/bank/fetchUpdate';
import { installBank, type InstallReport } from '../services/bank/installBank';
import type { QuizStore } from './quiz';
import type { SettingsStore } from './settings';

interface UpdateStep {
  kind: 'checking' | 'downloading' | 'installing';
  /** From 0 to 1, or null when it cannot be known. */
  share: number | null;
}

export type UpdateOutcome =
  | { kind: Exclude<FetchedUpdate['kind'], 'verified'> }
  | { kind: 'notSaved'; cause: unknown }
  | { kind: 'updated'; report: InstallReport };

export interface UpdateStore extends StoreApi<{ step: UpdateStep | null }> {
  /** Checks for a newer bank and installs it. It gives null when cancelled. */
  check(): Promise<UpdateOutcome | null>;
  /** Has no effect once the install has begun. */
  cancel(): void;
}

interface Dependencies {
  db: Database;
  services: Services;
  bank: StoreApi<InstalledBank>;
  quiz: QuizStore;
  settings: SettingsStore;
}

export function createUpdateStore({
  db,
  services,
  bank,
  quiz,
  settings,
}: Dependencies): UpdateStore {
  const store = createStore<{ step: UpdateStep | null }>(() => ({ step: null }));
  let transfer: AbortController | undefined;

  const show = (kind: UpdateStep['kind'], share: number | null): void =>
    store.setState({ step: { kind, share } });
  const report = (error: unknown): void => services.crashReporter.report(error, 'update');

  async function update(signal: AbortSignal): Promise<UpdateOutcome | null> {
    const fetched = await fetchUpdate(services.bankApi, {
      installed: bank.getState(),
      signal,
      onProgress: share => show('downloading', share),
    });
    if (signal.aborted) {
      return null;
    }
    if ('cause' in fetched) {
      report(fetched.cause);
    }
    if (fetched.kind !== 'verified') {
      return { kind: fetched.kind };
    }
    try {
      show('installing', 0);
      const installed = await installBank(db, fetched.bank, {
        checksum: fetched.checksum,
        now: toInstant(services.clock.now()),
        onProgress: share => show('installing', share),
      });
      return { kind: 'updated', report: installed };
    } catch (error) {
      report(error);
      return { kind: 'notSaved', cause: error };
    }
  }

  return {
    ...store,
    cancel: () => transfer?.abort(),
    async check() {
      show('checking', null);
      transfer = new AbortController();
      const outcome = await update(transfer.signal);
      if (outcome?.kind === 'updated') {
        bank.setState(outcome.report.bank);
        if (outcome.report.hasAbandonedAttempt) {
          quiz.setState({ attempt: null });
        }
      }
      if (outcome?.kind === 'updated' || outcome?.kind === 'upToDate') {
        await settings.save('lastUpdateCheck', toInstant(services.clock.now())).catch(report);
      }
      store.setState({ step: null });
      return outcome;
    },
  };
}
