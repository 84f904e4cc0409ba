import { createStore, type StoreApi } from 'zustand';
import type { InstalledBank } from '../db/bank';
import type { Database } from '../db/database';
import { prepareDatabase } from '../db/open';
import type { Services } from '../platform/services';
import { installBundledBank } from '../services/bank/installBundledBank';
import { hasResumeMarker, setResumeMarker } from '../services/quiz/resumeMarker';
import { createOverlayStore, type OverlayStore } from './overlay';
import { attemptInProgress, createQuizStore, type QuizStore } from './quiz';
import type { SettingsStore } from './settings';
import { createUpdateStore, type UpdateStore } from './update';

/** The open database and the stores of one run of the app. */
export interface Runtime {
  services: Services;
  db: Database;
  bank: StoreApi<InstalledBank>;
  settings: SettingsStore;
  connection: StoreApi<{ isOnline: boolean }>;
  quiz: QuizStore;
  update: UpdateStore;
  overlay: OverlayStore;
  /** Whether the bank that came with an app update ended the paused attempt at this launch. */
  hasAbandonedAttempt: boolean;
}

async function restoreQuiz(db: Database, services: Services): Promise<QuizStore> {
  const quiz = createQuizStore(db, services);
  quiz.subscribe((state, previous) => {
    const attemptId = attemptInProgress(state)?.id;
    if (attemptId !== attemptInProgress(previous)?.id) {
      setResumeMarker(services.keyValues, attemptId ?? null);
    }
  });
  // The first tick ends an overdue attempt. The marker says whether Home should wait for that.
  const checking = quiz.tick().catch(error => services.crashReporter.report(error, 'storage'));
  if (await hasResumeMarker(services.keyValues)) {
    await checking;
  }
  return quiz;
}

export async function launchRuntime(
  services: Services,
  settings: SettingsStore,
  onInstallProgress: (share: number) => void,
): Promise<Runtime> {
  const [db] = await Promise.all([services.openDatabase().then(prepareDatabase), settings.load()]);
  const installed = await installBundledBank(db, services, onInstallProgress);
  const bank = createStore(() => installed.bank);
  const quiz = await restoreQuiz(db, services);
  return {
    services,
    db,
    bank,
    settings,
    quiz,
    connection: createStore(() => ({ isOnline: true })),
    update: createUpdateStore({ db, services, bank, quiz, settings }),
    overlay: createOverlayStore(),
    hasAbandonedAttempt: installed.hasAbandonedAttempt,
  };
}
