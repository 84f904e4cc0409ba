import { useIsFocused } from '@react-navigation/native';
import { createContext } from 'react';
import { useStore } from 'zustand';
import type { InstalledBank } from '../domain/bank/installed';
import type { Category } from '../domain/bank/schema';
import type { Attempt } from '../domain/quiz/attempt';
import type { Launcher } from '../store/launcher';
import { attemptInProgress } from '../store/quiz';
import type { Runtime } from '../store/runtime';
import { useProvided } from '../utils/useProvided';
import { useHeldWhileCovered } from './useHeldWhileCovered';

export const RuntimeContext = createContext<Runtime | null>(null);

export const LauncherContext = createContext<Launcher | null>(null);

export function useRuntime(): Runtime {
  return useProvided(RuntimeContext);
}

export function useLauncher(): Launcher {
  return useProvided(LauncherContext);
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

/** The attempt that Resume would open. A covered screen ignores it, since every tap changes it. */
export function usePausedAttempt(): Attempt | null {
  const isFocused = useIsFocused();
  const live = useStore(useRuntime().quiz, state => (isFocused ? attemptInProgress(state) : null));
  return useHeldWhileCovered(live);
}
