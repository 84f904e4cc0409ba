import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import type { Database } from '../db/database';
import { prepareDatabase } from '../db/open';
import type { InstalledBank } from '../domain/bank/installed';
import type { CrashReporter } from '../platform/crashReporter';
import type { Services } from '../platform/services';
import { installBundledBank } from '../services/bank/installBundledBank';
import { createOverlayStore, type OverlayStore } from './overlay';
import { createQueryCache, invalidate } from './queryCache';
import { attemptInProgress, createQuizStore, type QuizStore } from './quiz';
import type { SettingsStore } from './settings';
import { createStopwatchStore, type StopwatchStore } from './stopwatch';
import { createUpdateStore, type UpdateStore } from './update';

/** The open database and the stores of one run of the app. */
export interface Runtime {
  services: Services;
  db: Database;
  queries: QueryClient;
  bank: StoreApi<InstalledBank>;
  settings: SettingsStore;
  connection: StoreApi<{ isOnline: boolean }>;
  stopwatch: StopwatchStore;
  quiz: QuizStore;
  update: UpdateStore;
  overlay: OverlayStore;
  /** Whether the bank that came with an app update ended the paused attempt at this launch. */
  hasAbandonedAttempt: boolean;
}

async function restoreQuiz(
  quiz: QuizStore,
  settings: SettingsStore,
  reporter: CrashReporter,
): Promise<void> {
  const report = (error: unknown): void => reporter.report(error, 'storage');
  let marked = settings.getState().resumeAttemptId;
  quiz.subscribe(state => {
    const attemptId = attemptInProgress(state)?.id ?? null;
    if (attemptId !== marked) {
      marked = attemptId;
      settings.save('resumeAttemptId', attemptId).catch(report);
    }
  });
  // The first tick ends an overdue attempt. The marker says whether Home should wait for that.
  const checking = quiz.tick().catch(report);
  if (settings.getState().resumeAttemptId !== null) {
    await checking;
  }
}

export async function launchRuntime(
  services: Services,
  settings: SettingsStore,
  onInstallProgress: (share: number) => void,
): Promise<Runtime> {
  // Settings name the database, so the app must not go on without them.
  await settings.load();
  const driver = await services.openDatabase(settings.getState().database ?? undefined);
  const queries = createQueryCache(services.crashReporter);
  const db = await prepareDatabase(driver, subjects => invalidate(queries, subjects));
  const installed = await installBundledBank(db, services, onInstallProgress);
  const bank = createStore(() => installed.bank);
  const stopwatch = createStopwatchStore(services.clock);
  const quiz = createQuizStore(db, stopwatch, services);
  await restoreQuiz(quiz, settings, services.crashReporter);
  return {
    services,
    db,
    queries,
    stopwatch,
    bank,
    settings,
    quiz,
    connection: createStore(() => ({ isOnline: true })),
    update: createUpdateStore({ db, services, bank, quiz, settings }),
    overlay: createOverlayStore(),
    hasAbandonedAttempt: installed.hasAbandonedAttempt,
  };
}
