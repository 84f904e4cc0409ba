import type { KeyValueStorage } from '../../src/platform/services';

export function createBrowserStorage(name: string): KeyValueStorage {
  return {
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, localStorage.getItem(`${name}/${key}`)])),
    setItem: async (key, value) => localStorage.setItem(`${name}/${key}`, value),
    removeItem: async key => localStorage.removeItem(`${name}/${key}`),
  };
}
