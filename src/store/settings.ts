import { createStore, type StoreApi } from 'zustand';
import type { Instant } from '../domain/time';
import type { KeyValueStorage } from '../platform/services';

/** Each is stored as plain text under its own name, and is null until it has been set. */
interface Settings {
  categoryId: string | null;
  language: string | null;
  lastUpdateCheck: Instant | null;
}

export interface SettingsStore extends StoreApi<Settings> {
  /** A setting that cannot be read stays unset, and the user is asked again. */
  load(): Promise<void>;
  save(name: keyof Settings, value: string): Promise<void>;
}

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  const store = createStore<Settings>(() => ({
    categoryId: null,
    language: null,
    lastUpdateCheck: null,
  }));
  return {
    ...store,
    async load() {
      await Promise.all(
        Object.keys(store.getState()).map(async name =>
          store.setState({ [name]: await storage.getItem(name).catch(() => null) }),
        ),
      );
    },
    async save(name, value) {
      await storage.setItem(name, value);
      store.setState({ [name]: value });
    },
  };
}
