import type { SqlDriver } from '../db/database';
import type { Random } from '../domain/random';
import type { BankApi } from './bankApi';
import type { CrashReporter } from './crashReporter';

export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Clock {
  /** The wall clock in milliseconds since 1970. The user can set it back. */
  now(): number;
  /** Milliseconds on a clock that only moves forward. */
  uptime(): number;
}

export interface BundledBank {
  /** Known without reading the file, which most launches never need. */
  version: number;
  read(): unknown;
}

/** Everything that the app needs from the world outside. An entry point hands it to App. */
export interface Services {
  /** Opens the app's first database, or the one of this name that a repair has made. */
  openDatabase(name?: string): Promise<SqlDriver>;
  keyValues: KeyValueStorage;
  bundledBank: BundledBank;
  bankApi: BankApi;
  crashReporter: CrashReporter;
  /** Tells the listener the state now and on each change (null: unknown) until it is stopped. */
  watchConnection(listener: (isConnected: boolean | null) => void): () => void;
  openLink(url: string): Promise<void>;
  /** A language code such as "ru". */
  deviceLanguage(): string;
  /** The text size chosen in the system's settings, where 1 is the default. */
  fontScale(): number;
  appVersion: string;
  clock: Clock;
  random: Random;
  newId(): string;
}
