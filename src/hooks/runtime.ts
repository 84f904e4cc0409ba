import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { InstalledBank } from '../db/bank';
import type { Category } from '../domain/bank/schema';
import type { Runtime } from '../store/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('The runtime is used before launch has finished');
  }
  return runtime;
}

export function useBank(): InstalledBank {
  return useStore(useRuntime().bank);
}

export function useCategoryId(): string {
  return useStore(useRuntime().settings, ({ categoryId }) => categoryId ?? '');
}

/** Undefined until one is chosen, and again if an update takes it away. */
export function useCategory(): Category | undefined {
  const categoryId = useCategoryId();
  return useBank().categories.find(({ id }) => id === categoryId);
}
