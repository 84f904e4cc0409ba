import type { KeyValueStorage } from '../../platform/services';

const KEY = 'resumeAttemptId';

// The marker only hints that launch should wait for a paused attempt. The database is the truth,
// so failing to read or write the marker loses nothing.

export async function hasResumeMarker(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.getItem(KEY).catch(() => null)) !== null;
}

export function setResumeMarker(storage: KeyValueStorage, attemptId: string | null): void {
  const write = attemptId === null ? storage.removeItem(KEY) : storage.setItem(KEY, attemptId);
  write.catch(() => undefined);
}
