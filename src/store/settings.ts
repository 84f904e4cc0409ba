import { createStore, type StoreApi } from 'zustand';
import type { Instant } from '../domain/time';
import type { KeyValueStorage } from '../platform/services';

/** Each is stored as plain text under its own name, and is null until it has been set. */
interface Settings {
  categoryId: string | null;
  language: string | null;
  lastUpdateCheck: Instant | null;
  /** Hints that launch should wait for a paused attempt. The database is the truth. */
  resumeAttemptId: string | null;
  /** The file that a repair has put in the place of the first one. */
  database: string | null;
}

export interface SettingsStore extends StoreApi<Settings> {
  load(): Promise<void>;
  save(name: keyof Settings, value: string | null): Promise<void>;
}

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  const store = createStore<Settings>(() => ({
    categoryId: null,
    language: null,
    lastUpdateCheck: null,
    resumeAttemptId: null,
    database: null,
  }));
  return {
    ...store,
    async load() {
      store.setState(await storage.getMany(Object.keys(store.getState())));
    },
    async save(name, value) {
      await (value === null ? storage.removeItem(name) : storage.setItem(name, value));
      store.setState({ [name]: value });
    },
  };
}
